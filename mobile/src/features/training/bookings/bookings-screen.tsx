import { BOOKING_PERIODS, type BookingPeriod, type BookingSummary } from '@sonbit/contract/training';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { Segments } from '@/components/segments';
import { VirtualList } from '@/components/virtual-list';
import { joinCaption } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { BookingStatusPill } from '../booking-status';
import { useBookingList } from '../queries';
import { BookingCard } from './booking-card';

function BookingListItem({ booking }: { booking: BookingSummary }): ReactNode {
  const { t } = useTranslation();
  const count = booking.unreadNoticeCount;
  return (
    <BookingCard booking={booking} href={`/bookings/${booking.id}`}>
      <Row gap="sm" isWrapping>
        <BookingStatusPill status={booking.status} />
        {count > 0 && <Pill tone="primary" label={t('training.notices.unreadCount', { count })} />}
      </Row>
    </BookingCard>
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
