import { leaveApi } from '@sonbit/contract/leave';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationSheet } from '@/components/mutation-sheet';
import { cacheLeaveRequest, LEAVE_READS } from './queries';

export function CancelRequestSheet({
  requestId,
  onClose,
}: {
  requestId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <MutationSheet
      title={t('leave.cancel.title')}
      message={t('leave.cancel.message')}
      confirmLabel={t('leave.cancel.action')}
      cancelLabel={t('leave.cancel.keep')}
      successMessage={t('leave.cancel.done')}
      endpoint={leaveApi.cancelRequest}
      input={{ params: { id: requestId } }}
      invalidates={LEAVE_READS}
      onSuccess={(request) => cacheLeaveRequest(queryClient, request)}
      onClose={onClose}
    />
  );
}
