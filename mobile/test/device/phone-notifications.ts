import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const library = jest.mocked(Notifications);

export function mockNotificationLibrary() {
  const responseListeners = new Set();
  let isGranted = false;
  let shownRequests = [];
  let scheduledRequests = [];

  const getStatus = async () => ({ granted: isGranted, canAskAgain: true });
  library.getPermissionsAsync.mockImplementation(getStatus);
  library.requestPermissionsAsync.mockImplementation(() => {
    // Android 13 and later show the prompt only once a channel exists.
    isGranted = Platform.OS === 'ios' || library.setNotificationChannelAsync.mock.calls.length > 0;
    return getStatus();
  });
  library.scheduleNotificationAsync.mockImplementation(async (request) => {
    if (request.trigger?.type !== 'date') {
      if (isGranted) shownRequests.push(request);
    } else if (request.trigger.date > new Date()) {
      scheduledRequests.push(request);
    } else if (Platform.OS === 'ios') {
      // `DateTriggerRecord` passes the interval until the date to iOS. Android drops such a request.
      throw new Error('Time interval must be greater than 0');
    }
  });
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledRequests = [];
  });
  library.dismissAllNotificationsAsync.mockImplementation(async () => {
    shownRequests = [];
  });
  library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });

  return {
    listShownNotifications: () => shownRequests.map(({ content: { title, body } }) => ({ title, body })),
    listReminders: () =>
      scheduledRequests.map(({ content, trigger }) => ({ title: content.title, date: trigger.date })),
    tapNotification() {
      const request = shownRequests.shift();
      for (const listener of responseListeners) listener({ notification: { request } });
    },
  };
}
