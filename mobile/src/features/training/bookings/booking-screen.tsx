import { type Booking, trainingApi } from '@sonbit/contract/training';
import { canCancelBooking, holdsSeat } from '@sonbit/contract/training-rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { DetailHeader } from '@/components/header';
import { Column } from '@/components/layout';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { NotificationPermissionBanner } from '@/features/alerts/notification-settings';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getCurrentTime } from '@/lib/clock';
import { BookingStatusPill, STATUS_STYLES } from '../booking-status-pill';
import { MaterialsSection } from '../notices/materials-section';
import { NoticesSection } from '../notices/notices-section';
import { VenueSection } from '../venue-section';
import { BookingCard } from './booking-card';
import { CancelBookingButton } from './cancel-booking-button';
import { getReminderTime } from './use-session-reminders';

function LabeledText({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Column gap="none">
      <Text variant="label">{label}</Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}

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
        <Banner {...STATUS_STYLES[status]} message={t(`training.booking.explanations.${status}`)} />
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
  const statusPill = booking && <BookingStatusPill status={booking.status} />;
  return (
    <Screen
      header={
        <DetailHeader title={t('training.booking.title')} parentHref="/bookings" trailing={statusPill} />
      }
      footer={
        booking && canCancelBooking(booking, getCurrentTime()) && <CancelBookingButton bookingId={id} />
      }
      onRefresh={bookingQuery.refetch}
    >
      <QueryState query={bookingQuery} skeleton={['card', 'heading', 'card', 'heading', 'rows']}>
        {(data) => <BookingContent booking={data} linkedNoticeId={notice} />}
      </QueryState>
    </Screen>
  );
}
