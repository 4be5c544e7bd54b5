import type { BookingSummary } from '@sonbit/contract/training';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { IconCaption } from '@/components/icon-caption';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { useTrainingFormatter } from '../use-training-formatter';

/** The title, time and venue of a booking. */
export function BookingSummaryText({ booking }: { booking: BookingSummary }): ReactNode {
  const { formatSession } = useTrainingFormatter();
  const { program, session, calledOff, previousTime, previousVenue } = booking;
  return (
    <Column gap="xs">
      <Text variant="section" numberOfLines={3}>
        {program.title}
      </Text>
      <IconCaption
        icon={CalendarDays}
        text={formatSession(session)}
        isStrong={previousTime !== null && !calledOff}
        isStruckThrough={calledOff}
      />
      <IconCaption icon={MapPin} text={program.venueName} isStrong={previousVenue !== null && !calledOff} />
    </Column>
  );
}
