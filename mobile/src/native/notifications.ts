import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import * as z from 'zod';
import type { LocalNotification, LocalNotifications } from '@/lib/device';

const CHANNEL_ID = 'default';
// iOS truncates a date to seconds, and throws unless it is then still ahead of the device's clock.
const MIN_REMINDER_DELAY_MS = 2000;
const targetSchema = z.object({ targetRoute: z.string(), alertId: z.string().optional() });

// Serialized, so that two replacements cannot interleave and schedule a reminder twice.
const enqueueTask = pLimit(1);

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Sonbit',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification(
  { title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({ content: { title, body, data: { ...target } }, trigger });
}

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const nativeNotifications: LocalNotifications = {
  permission: {
    getStatus: () => Notifications.getPermissionsAsync(),
    async request() {
      // Android 13 and later show the prompt only once a channel exists.
      await createAndroidChannel();
      return Notifications.requestPermissionsAsync();
    },
  },

  showNotification: (notification) =>
    scheduleNotification(notification, Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null),

  replaceReminders: (reminders) =>
    enqueueTask(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const reminder of reminders) {
        if (reminder.date.getTime() - Date.now() < MIN_REMINDER_DELAY_MS) continue;
        const type = Notifications.SchedulableTriggerInputTypes.DATE;
        await scheduleNotification(reminder, { type, date: reminder.date, channelId: CHANNEL_ID });
      }
    }),

  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const target = targetSchema.safeParse(response?.notification.request.content.data);
      if (!target.success) return;
      Notifications.clearLastNotificationResponse();
      handler(target.data);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
