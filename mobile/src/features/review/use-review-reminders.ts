import { addDaysToDate } from '@sonbit/contract/dates';
import { reviewApi } from '@sonbit/contract/review';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getLocalToday } from '@/lib/clock';
import type { Reminder } from '@/lib/device';

const REMINDER_TIME = '19:00:00';
// Reminders stop this many days after items first become due, unless the app is opened again.
const MAX_REMINDER_DAYS = 7;

/** One evening reminder on each coming day that will have items due. */
export function useReviewReminders(isEnabled: boolean): Reminder[] {
  const { t } = useTranslation();
  const schedule = useApiQuery(reviewApi.getSchedule, {}, { isEnabled }).data;
  const today = getLocalToday();

  return useMemo(() => {
    if (!isEnabled || !schedule) return [];
    const firstDate = schedule.dueCount > 0 ? today : schedule.upcoming[0]?.dueDate;
    if (!firstDate) return [];
    return Array.from({ length: MAX_REMINDER_DAYS }, (_, dayOffset) => {
      const date = addDaysToDate(firstDate, dayOffset);
      const count = schedule.upcoming
        .filter(({ dueDate }) => dueDate <= date)
        .reduce((sum, { itemCount }) => sum + itemCount, schedule.dueCount);
      // A date-time without an offset parses in the device's time zone.
      return {
        title: t('review.reminderTitle'),
        body: t('review.reminderBody', { count }),
        date: new Date(`${date}T${REMINDER_TIME}`),
        target: { targetRoute: '/review' },
      };
    });
  }, [isEnabled, schedule, today, t]);
}
