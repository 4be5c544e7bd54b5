import { canUseFeature } from '@sonbit/contract/access';
import { useEffect } from 'react';
import { useNotificationPermission } from '@/features/alerts/queries';
import { useAssignmentReminders } from '@/features/learning/use-assignment-reminders';
import { useReviewReminders } from '@/features/review/use-review-reminders';
import { useSessionReminders } from '@/features/training/bookings/use-session-reminders';
import { getCurrentTime } from '@/lib/clock';
import { getDevice } from '@/lib/device';
import { logFailure } from '@/lib/log';
import { useAccount } from '@/lib/session/session-provider';

// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDERS = 60;

/** Keeps the phone's scheduled reminders equal to those that the account's data calls for. */
export function useReminderSchedule(): void {
  const account = useAccount();
  const isPermitted = useNotificationPermission().data ?? false;
  const isEnabled = (category: 'learning' | 'training'): boolean =>
    isPermitted && canUseFeature(account, category) && !account.mutedCategories.includes(category);
  const reviewReminders = useReviewReminders(isEnabled('learning'));
  const assignmentReminders = useAssignmentReminders(isEnabled('learning') && account.type === 'staff');
  const sessionReminders = useSessionReminders(isEnabled('training'));

  useEffect(() => {
    if (!isPermitted) return;
    const now = getCurrentTime();
    const reminders = [...reviewReminders, ...assignmentReminders, ...sessionReminders]
      .filter(({ date }) => date > now)
      .sort((a, b) => a.date.getTime() - b.date.getTime());
    getDevice()
      .notifications.replaceReminders(reminders.slice(0, MAX_REMINDERS))
      .catch(logFailure('Reminder scheduling'));
  }, [isPermitted, reviewReminders, assignmentReminders, sessionReminders]);
}
