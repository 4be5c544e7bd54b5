import type { SessionTime } from '@sonbit/contract/training';
import { millisecondsInDay } from 'date-fns/constants';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reminder } from '@/lib/device';
import { joinCaption } from '@/lib/format';
import { useBookingList } from '../queries';
import { useTrainingFormatter } from '../use-training-formatter';

export function getReminderTime({ start }: SessionTime): Date {
  return new Date(Date.parse(start) - millisecondsInDay);
}

/** One reminder on the day before each confirmed session. */
export function useSessionReminders(isEnabled: boolean): Reminder[] {
  const bookings = useBookingList('upcoming').data;
  const { t } = useTranslation();
  const { formatSession } = useTrainingFormatter();
  return useMemo(() => {
    if (!isEnabled || !bookings) return [];
    return bookings
      .filter(({ status }) => status === 'confirmed')
      .map(({ id, program, session }) => ({
        title: t('training.reminder.title', { title: program.title }),
        body: joinCaption(formatSession(session), program.venueName),
        date: getReminderTime(session),
        target: { targetRoute: `/bookings/${id}` },
      }));
  }, [bookings, isEnabled, formatSession, t]);
}
