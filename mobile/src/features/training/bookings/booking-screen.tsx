import { type Booking, trainingApi } from '@sonbit/contract/training';
import { canCancelBooking, canReadNotices } from '@sonbit/contract/training-rules';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '@/components/button';
import { Card } from '@/components/card';
import { DetailHeader } from '@/components/header';
import { LabeledText } from '@/components/labeled-text';
import { Row } from '@/components/layout';
import { ListCard, ListRow } from '@/components/list-card';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { NotificationPermissionBanner } from '@/features/alerts/notification-permission-banner';
import { CertificateButton } from '@/features/certificates/certificate-links';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getCurrentTime } from '@/lib/clock';
import { useDisclosure } from '@/lib/use-disclosure';
import { SPACING } from '@/theme/tokens';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';
import { BookingStatusPill, getDisplayStatus } from '../booking-status';
import { CONTACT_ICONS, openContactLink } from '../contact-actions';
import { findContactLinks } from '../contact-links';
import { MaterialsSection } from '../notices/materials-section';
import { NoticesSection } from '../notices/notices-section';
import { VenueSection } from '../venue-section';
import { BookingBanners } from './booking-banners';
import { BookingSummaryText } from './booking-summary';
import { CancelBookingSheet } from './cancel-booking-sheet';
import { getReminderTime } from './use-session-reminders';

// The buttons' touch targets supply the spacing around them, unless large text fills the targets.
const CONTACT_ROW_STYLE = { marginVertical: -SPACING.md, rowGap: 0 };

function BookingContent({
  booking,
  linkedNoticeId,
}: {
  booking: Booking;
  linkedNoticeId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { status, decisionReason, answers, program } = booking;
  const isVeryNarrow = useIsVeryNarrow();
  const contactLinks = findContactLinks(program.contact);
  const hasReminder = status === 'confirmed' && getReminderTime(booking.session) > getCurrentTime();
  return (
    <>
      <BookingBanners booking={booking} />
      <Card>
        <BookingSummaryText booking={booking} />
        {contactLinks.length > 0 && (
          <Row isWrapping style={!isVeryNarrow && CONTACT_ROW_STYLE}>
            {contactLinks.map((link) => (
              <TextButton
                key={link.text}
                icon={CONTACT_ICONS[link.type]}
                label={link.text}
                onPress={() => openContactLink(link)}
              />
            ))}
          </Row>
        )}
      </Card>
      {decisionReason ? (
        <Card>
          <LabeledText label={t('training.booking.decisionReason')} text={decisionReason} />
        </Card>
      ) : null}
      {canReadNotices(booking) && <NoticesSection booking={booking} linkedNoticeId={linkedNoticeId} />}
      <MaterialsSection booking={booking} />
      <VenueSection program={program} />
      {answers.length > 0 && (
        <Section title={t('training.booking.answers')}>
          <Card>
            {answers.map(({ questionId, question, answer }) => (
              <LabeledText key={questionId} label={question} text={answer} />
            ))}
          </Card>
        </Section>
      )}
      <ListCard>
        <ListRow
          icon={Info}
          title={t('training.booking.viewProgram')}
          onPress={() => router.navigate(`/programs/${booking.programId}`)}
        />
      </ListCard>
      {hasReminder && <NotificationPermissionBanner message={t('training.reminder.offer')} />}
    </>
  );
}

export function BookingScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, notice: linkedNoticeId } = useLocalSearchParams<{ id: string; notice?: string }>();
  const bookingQuery = useApiQuery(trainingApi.getBooking, { params: { id } });
  const booking = getVisibleData(bookingQuery);
  const cancelSheet = useDisclosure();

  // A notice's alert can name a booking that the member has since cancelled and made again.
  if (linkedNoticeId && booking?.replacementId && !canReadNotices(booking))
    return <Redirect href={`/bookings/${booking.replacementId}?notice=${linkedNoticeId}`} />;

  function renderMainAction({ certificateId, calledOff, programId }: Booking): ReactNode {
    if (certificateId) return <CertificateButton id={certificateId} />;
    if (!calledOff) return null;
    return (
      <Button
        icon={CalendarDays}
        label={t('training.booking.otherDates')}
        onPress={() => router.navigate(`/programs/${programId}`)}
      />
    );
  }

  const canCancel = booking && canCancelBooking(booking, getCurrentTime());
  const statusPill = booking && <BookingStatusPill status={getDisplayStatus(booking)} />;
  return (
    <Screen
      header={
        <DetailHeader title={t('training.booking.title')} parentHref="/bookings" trailing={statusPill} />
      }
      footer={booking && renderMainAction(booking)}
      onRefresh={bookingQuery.refetch}
    >
      <QueryState query={bookingQuery} skeleton={['card', 'heading', 'card', 'heading', 'rows']}>
        {(data) => <BookingContent booking={data} linkedNoticeId={linkedNoticeId} />}
      </QueryState>
      {canCancel && (
        <TextButton tone="danger" label={t('training.cancel.button')} onPress={cancelSheet.open} />
      )}
      {cancelSheet.isOpen && <CancelBookingSheet bookingId={id} onClose={cancelSheet.close} />}
    </Screen>
  );
}
