import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativeNotifications } from './notifications';

const library = jest.mocked(Notifications);
// Read before the first test clears the calls that were made at import.
const [foregroundHandler] = library.setNotificationHandler.mock.lastCall;
const TARGET = { targetRoute: '/bookings/1', alertId: 'alert-1' };
const DATE = new Date('2030-01-07T00:00:00Z');

let scheduledRequests: Notifications.NotificationRequestInput[];
let lastResponse: object | null;

const createResponse = (data) => ({ notification: { request: { content: { data } } } });
const createReminder = (title) => ({ title, body: 'Body', target: TARGET, date: DATE });

beforeEach(() => {
  scheduledRequests = [];
  lastResponse = null;
  library.scheduleNotificationAsync.mockImplementation(async (request) =>
    String(scheduledRequests.push(request)),
  );
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledRequests = [];
  });
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
});

test('shows a banner while the app is in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('requests the permission, after creating the channel on Android', async () => {
  library.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Platform.OS === 'ios' || library.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await nativeNotifications.permission.request()).toEqual({ granted: true });
});

test('shows a notification immediately, with its target', async () => {
  await nativeNotifications.showNotification({ title: 'Title', body: 'Body', target: TARGET });

  expect(scheduledRequests).toEqual([
    {
      content: { title: 'Title', body: 'Body', data: TARGET },
      trigger: Platform.OS === 'android' ? { channelId: 'default' } : null,
    },
  ]);
});

test('schedules a reminder for its date', async () => {
  await nativeNotifications.replaceReminders([createReminder('Review')]);

  expect(scheduledRequests).toMatchObject([
    { content: { title: 'Review' }, trigger: { type: 'date', date: DATE } },
  ]);
});

test('keeps only the last of two concurrent replacements', async () => {
  await Promise.all([
    nativeNotifications.replaceReminders([createReminder('Old 1'), createReminder('Old 2')]),
    nativeNotifications.replaceReminders([createReminder('New')]),
  ]);

  expect(scheduledRequests.map(({ content }) => content.title)).toEqual(['New']);
});

test('reports the tap that launched the app, once', () => {
  lastResponse = createResponse(TARGET);
  const handleTap = jest.fn();

  nativeNotifications.onTap(handleTap);
  nativeNotifications.onTap(handleTap);

  expect(handleTap.mock.calls).toEqual([[TARGET]]);
});

test('reports a tap while the app is running', () => {
  const handleTap = jest.fn();
  nativeNotifications.onTap(handleTap);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(createResponse(TARGET));

  expect(handleTap.mock.calls).toEqual([[TARGET]]);
});

test('ignores a tap on a notification without a target', () => {
  lastResponse = createResponse({ targetRoute: 42 });
  const handleTap = jest.fn();

  nativeNotifications.onTap(handleTap);

  expect(handleTap).not.toHaveBeenCalled();
});
