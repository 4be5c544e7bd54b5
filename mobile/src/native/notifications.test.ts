import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativeNotifications } from './notifications';

const library = jest.mocked(Notifications);
// Read before the first test clears the calls that were made at import.
const [foregroundHandler] = library.setNotificationHandler.mock.lastCall;
const TARGET = { targetRoute: '/bookings/1', alertId: 'alert-1' };

let lastResponse: object | null;

const createResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => {
  lastResponse = null;
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
});

test('shows a banner while the app is in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('posts to the app’s channel on Android', async () => {
  await nativeNotifications.showNotification({ title: 'Title', body: 'Body', target: TARGET });

  const [{ trigger }] = library.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual(Platform.OS === 'android' ? { channelId: 'default' } : null);
});

test('reports the tap that launched the app, once', () => {
  lastResponse = createResponse(TARGET);
  const handleTap = jest.fn();

  nativeNotifications.onTap(handleTap);
  nativeNotifications.onTap(handleTap);

  expect(handleTap.mock.calls).toEqual([[TARGET]]);
});

test('ignores a tap on a notification without a target', () => {
  lastResponse = createResponse({ targetRoute: 42 });
  const handleTap = jest.fn();

  nativeNotifications.onTap(handleTap);

  expect(handleTap).not.toHaveBeenCalled();
});
