import { BOOKING_PERIODS, type BookingPeriod, type BookingSummary } from '@sonbit/contract/training';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { DetailHeader } from '@/components/header';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { Segments } from '@/components/segments';
import { VirtualList } from '@/components/virtual-list';
import { joinCaption } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { BookingStatusPill, getDisplayStatus } from '../booking-status';
import { useBookingList } from '../queries';
import { BookingSummaryText } from './booking-summary';

function BookingListItem({ booking }: { booking: BookingSummary }): ReactNode {
  const { t } = useTranslation();
  const count = booking.unreadNoticeCount;
  return (
    <Card onPress={() => router.navigate(`/bookings/${booking.id}`)}>
      <Row>
        <Column isFlexible>
          <BookingSummaryText booking={booking} />
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
      <Row gap="sm" isWrapping>
        <BookingStatusPill status={getDisplayStatus(booking)} />
        {count > 0 && <Pill tone="primary" label={t('training.notices.unreadCount', { count })} />}
      </Row>
    </Card>
  );
}

export function BookingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');
  const bookingsQuery = useBookingList(period);
  // The Training tab's unread count includes past bookings, so their segment shows where to look.
  const hasUnreadPastNotice = useBookingList('past').data?.some((booking) => booking.unreadNoticeCount > 0);
  const title = t('training.bookings.title');
  const periodOptions = BOOKING_PERIODS.map((value) => ({
    value,
    label: joinCaption(
      t(`training.bookings.periods.${value}`),
      value === 'past' && hasUnreadPastNotice && t('training.notices.new'),
    ),
  }));
  return (
    <Screen layout="list" header={<DetailHeader title={title} parentHref="/training" />}>
      <VirtualList
        query={bookingsQuery}
        variant="cards"
        scrollResetKey={period}
        toolbar={<Segments label={title} options={periodOptions} value={period} onChange={setPeriod} />}
        renderItem={(booking) => <BookingListItem booking={booking} />}
        empty={{
          icon: Ticket,
          title: t(`training.bookings.empty.${period}`),
          action: { label: t('training.bookings.browse'), onPress: () => navigateBack('/training') },
        }}
      />
    </Screen>
  );
}
