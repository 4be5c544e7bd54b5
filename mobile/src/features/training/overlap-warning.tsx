import type { ProgramSession, SessionTime } from '@sonbit/contract/training';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { useBookingList } from './queries';
import { useTrainingFormatter } from './use-training-formatter';

function isOverlapping(left: SessionTime, right: SessionTime): boolean {
  return new Date(left.start) < new Date(right.end) && new Date(right.start) < new Date(left.end);
}

/** Names the account's first other booking at the time of `session`, if there is one. */
export function OverlapWarning({ session }: { session: ProgramSession }): ReactNode {
  const { t } = useTranslation();
  const { formatSession } = useTrainingFormatter();
  const booking = useBookingList('upcoming').data?.find(
    (other) => other.sessionId !== session.id && isOverlapping(other.session, session),
  );
  if (!booking) return null;
  const message = t('training.apply.overlap', {
    title: booking.program.title,
    time: formatSession(booking.session),
  });
  return <Banner icon={CalendarClock} tone="warning" message={message} />;
}
