// jest-expo has no mock of this library's Android modules, so the real one throws at import.

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const cancelAllScheduledNotificationsAsync = jest.fn(async () => undefined);
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);
export const getLastNotificationResponse = jest.fn(() => null);
export const getPermissionsAsync = jest.fn(async () => ({ granted: false, canAskAgain: true }));
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
