import type { LocalNotifications } from '@/lib/device';
import type { DeviceCase } from './device-driver';

const NOTIFICATION = {
  title: 'Title',
  body: 'Body',
  target: { targetRoute: '/bookings/1', alertId: 'alert-1' },
};
const FUTURE_DATE = new Date('2999-01-07T00:00:00Z');
const PAST_DATE = new Date('2020-01-07T00:00:00Z');

const createReminder = (title, date = FUTURE_DATE) => ({ ...NOTIFICATION, title, date });

async function showPermittedNotification(notifications: LocalNotifications) {
  await notifications.permission.request();
  await notifications.showNotification(NOTIFICATION);
}

export const NOTIFICATION_CASES: DeviceCase[] = [
  {
    title: 'can ask for the permission at first',
    getActual: ({ device: { notifications } }) => notifications.permission.getStatus(),
    expected: { granted: false, canAskAgain: true },
  },
  {
    title: 'has the permission after requesting it',
    async getActual({ device: { notifications } }) {
      await notifications.permission.request();
      return (await notifications.permission.getStatus()).granted;
    },
    expected: true,
  },
  {
    title: 'shows a notification immediately',
    async getActual({ device: { notifications }, listShownNotifications }) {
      await showPermittedNotification(notifications);
      return listShownNotifications();
    },
    expected: [{ title: 'Title', body: 'Body' }],
  },
  {
    title: 'shows nothing without the permission',
    async getActual({ device: { notifications }, listShownNotifications }) {
      await notifications.showNotification(NOTIFICATION);
      return listShownNotifications();
    },
    expected: [],
  },
  {
    title: 'dismisses the shown notifications',
    async getActual({ device: { notifications }, listShownNotifications }) {
      await showPermittedNotification(notifications);
      await notifications.dismissNotifications();
      return listShownNotifications();
    },
    expected: [],
  },
  {
    title: 'reports the target of a tap to each handler that is still subscribed',
    async getActual({ device: { notifications }, tapNotification }) {
      const targets = { subscribed: [], unsubscribed: [] };
      notifications.onTap((target) => targets.subscribed.push(target));
      const unsubscribe = notifications.onTap((target) => targets.unsubscribed.push(target));
      unsubscribe();
      await showPermittedNotification(notifications);
      tapNotification();
      return targets;
    },
    expected: { subscribed: [NOTIFICATION.target], unsubscribed: [] },
  },
  {
    title: 'schedules a reminder for its date',
    async getActual({ device: { notifications }, listReminders }) {
      await notifications.replaceReminders([createReminder('Review')]);
      return listReminders();
    },
    expected: [{ title: 'Review', date: FUTURE_DATE }],
  },
  {
    title: 'keeps only the last of two concurrent replacements',
    async getActual({ device: { notifications }, listReminders }) {
      await Promise.all([
        notifications.replaceReminders([createReminder('Old 1'), createReminder('Old 2')]),
        notifications.replaceReminders([createReminder('New')]),
      ]);
      return listReminders();
    },
    expected: [{ title: 'New', date: FUTURE_DATE }],
  },
  {
    title: 'skips a reminder that is already past, and schedules the rest',
    async getActual({ device: { notifications }, listReminders }) {
      await notifications.replaceReminders([createReminder('Past', PAST_DATE), createReminder('Future')]);
      return listReminders();
    },
    expected: [{ title: 'Future', date: FUTURE_DATE }],
  },
];
