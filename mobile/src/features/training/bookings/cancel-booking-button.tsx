import { trainingApi } from '@sonbit/contract/training';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { showToast } from '@/lib/toast';
import { useDisclosure } from '@/lib/use-disclosure';
import { cacheBooking, SEAT_READS } from '../queries';

function CancelBookingSheet({ bookingId, onClose }: { bookingId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const cancelBooking = useApiMutation(trainingApi.cancelBooking, {
    invalidates: SEAT_READS,
    hasInlineError: true,
    onSuccess(booking) {
      onClose();
      cacheBooking(queryClient, booking);
      showToast(t('training.cancel.done'));
    },
  });
  return (
    <ConfirmSheet
      title={t('training.cancel.title')}
      message={t('training.cancel.message')}
      confirmLabel={t('training.cancel.button')}
      cancelLabel={t('training.cancel.keep')}
      isBusy={cancelBooking.isPending}
      error={cancelBooking.error}
      onConfirm={() => cancelBooking.mutate({ params: { id: bookingId } })}
      onClose={onClose}
    />
  );
}

export function CancelBookingButton({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Button variant="secondary" tone="danger" label={t('training.cancel.button')} onPress={sheet.open} />
      {sheet.isOpen && <CancelBookingSheet bookingId={bookingId} onClose={sheet.close} />}
    </>
  );
}
