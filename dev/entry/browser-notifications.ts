import { getCurrentTime } from '@/lib/clock';
import type { LocalNotification, LocalNotifications, NotificationTarget, Reminder } from '@/lib/device';

const PERMISSION_KEY = 'preview/notifications-granted';
const DISPLAY_DURATION_MS = 8000;
const NOTIFICATION_STYLE =
  'position:fixed;inset:8px 8px auto;max-width:420px;margin:auto;padding:12px 16px;border:0;border-radius:16px;' +
  'background:#222;color:#fff;font:inherit;text-align:left;white-space:pre-line;cursor:pointer;pointer-events:auto';

const tapHandlers = new Set<(target: NotificationTarget) => void>();
let scheduledReminders: Reminder[] = [];

export function getScheduledReminders(): Reminder[] {
  return scheduledReminders;
}

function isPermissionGranted(): boolean {
  return localStorage.getItem(PERMISSION_KEY) !== null;
}

/** Draws the notification in the page, the way a phone shows a banner. */
async function showNotification({ title, body, target }: LocalNotification): Promise<void> {
  if (!isPermissionGranted()) return;
  const button = Object.assign(document.createElement('button'), { textContent: `${title}\n${body}` });
  button.dataset.testid = 'system-notification';
  button.style.cssText = NOTIFICATION_STYLE;
  button.addEventListener('click', () => {
    button.remove();
    for (const handler of tapHandlers) handler(target);
  });
  document.body.append(button);
  setTimeout(() => button.remove(), DISPLAY_DURATION_MS);
}

/** Reminders are recorded but never fire, because a closed page cannot deliver them. */
export const browserNotifications: LocalNotifications = {
  permission: {
    getStatus: async () => ({ granted: isPermissionGranted(), canAskAgain: true }),
    async request() {
      localStorage.setItem(PERMISSION_KEY, 'true');
      return { granted: true, canAskAgain: true };
    },
  },
  showNotification,
  async replaceReminders(reminders) {
    scheduledReminders = reminders.filter(({ date }) => date > getCurrentTime());
  },
  async dismissNotifications() {
    for (const element of document.querySelectorAll('[data-testid=system-notification]')) element.remove();
  },
  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
