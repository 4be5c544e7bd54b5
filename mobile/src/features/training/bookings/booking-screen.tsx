import { type Booking, trainingApi } from '@sonbit/contract/training';
import { canCancelBooking, holdsSeat } from '@sonbit/contract/training-rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DetailHeader } from '@/components/header';
import { LabeledText } from '@/components/labeled-text';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { NotificationPermissionBanner } from '@/features/alerts/notification-permission-banner';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getCurrentTime } from '@/lib/clock';
import { useDisclosure } from '@/lib/use-disclosure';
import { BOOKING_STATUS_STYLES, BookingStatusPill } from '../booking-status';
import { MaterialsSection } from '../notices/materials-section';
import { NoticesSection } from '../notices/notices-section';
import { VenueSection } from '../venue-section';
import { BookingCard } from './booking-card';
import { CancelBookingSheet } from './cancel-booking-sheet';
import { getReminderTime } from './use-session-reminders';

function BookingContent({
  booking,
  linkedNoticeId,
}: {
  booking: Booking;
  linkedNoticeId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { status, decisionReason, notices, answers } = booking;
  const isAccepted = status === 'confirmed' || status === 'attended';
  const hasReminder = status === 'confirmed' && getReminderTime(booking.session) > getCurrentTime();
  return (
    <>
      <BookingCard booking={booking} href={`/programs/${booking.programId}`} />
      {!isAccepted && (
        <Banner {...BOOKING_STATUS_STYLES[status]} message={t(`training.booking.explanations.${status}`)} />
      )}
      {decisionReason ? (
        <Card>
          <LabeledText label={t('training.booking.decisionReason')} text={decisionReason} />
        </Card>
      ) : null}
      {holdsSeat(status) && <NoticesSection notices={notices} linkedNoticeId={linkedNoticeId} />}
      <MaterialsSection notices={notices} />
      <VenueSection program={booking.program} />
      {answers.length > 0 && (
        <Section title={t('training.booking.answers')}>
          <Card>
            {answers.map(({ questionId, question, answer }) => (
              <LabeledText key={questionId} label={question} text={answer} />
            ))}
          </Card>
        </Section>
      )}
      {hasReminder && <NotificationPermissionBanner message={t('training.reminder.offer')} />}
    </>
  );
}

export function BookingScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, notice } = useLocalSearchParams<{ id: string; notice?: string }>();
  const bookingQuery = useApiQuery(trainingApi.getBooking, { params: { id } });
  const booking = getVisibleData(bookingQuery);
  const cancelSheet = useDisclosure();
  const canCancel = booking && canCancelBooking(booking, getCurrentTime());
  const statusPill = booking && <BookingStatusPill status={booking.status} />;
  return (
    <Screen
      header={
        <DetailHeader title={t('training.booking.title')} parentHref="/bookings" trailing={statusPill} />
      }
      footer={
        canCancel && (
          <Button
            variant="secondary"
            tone="danger"
            label={t('training.cancel.button')}
            onPress={cancelSheet.open}
          />
        )
      }
      onRefresh={bookingQuery.refetch}
    >
      <QueryState query={bookingQuery} skeleton={['card', 'heading', 'card', 'heading', 'rows']}>
        {(data) => <BookingContent booking={data} linkedNoticeId={notice} />}
      </QueryState>
      {cancelSheet.isOpen && <CancelBookingSheet bookingId={id} onClose={cancelSheet.close} />}
    </Screen>
  );
}
