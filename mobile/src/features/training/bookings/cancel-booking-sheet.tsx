import { trainingApi } from '@sonbit/contract/training';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationSheet } from '@/components/mutation-sheet';
import { cacheBooking, SEAT_READS } from '../queries';

export function CancelBookingSheet({
  bookingId,
  onClose,
}: {
  bookingId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <MutationSheet
      title={t('training.cancel.title')}
      message={t('training.cancel.message')}
      confirmLabel={t('training.cancel.button')}
      cancelLabel={t('training.cancel.keep')}
      successMessage={t('training.cancel.done')}
      endpoint={trainingApi.cancelBooking}
      input={{ params: { id: bookingId } }}
      invalidates={[...SEAT_READS, trainingApi.getBooking]}
      onSuccess={(booking) => cacheBooking(queryClient, booking)}
      onClose={onClose}
    />
  );
}
