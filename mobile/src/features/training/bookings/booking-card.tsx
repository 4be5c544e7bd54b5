import type { BookingSummary } from '@sonbit/contract/training';
import { type Href, router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconCaption } from '@/components/icon-caption';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useTrainingFormatter } from '../use-training-formatter';

interface BookingCardProps {
  booking: BookingSummary;
  href: Href;
  children?: ReactNode;
}

export function BookingCard({ booking: { program, session }, href, children }: BookingCardProps): ReactNode {
  const { formatSession } = useTrainingFormatter();
  return (
    <Card onPress={() => router.navigate(href)}>
      <Row>
        <Column gap="xs" isFlexible>
          <Text variant="section" numberOfLines={3}>
            {program.title}
          </Text>
          <IconCaption icon={CalendarDays} text={formatSession(session)} />
          <IconCaption icon={MapPin} text={program.venueName} />
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
      {children}
    </Card>
  );
}
