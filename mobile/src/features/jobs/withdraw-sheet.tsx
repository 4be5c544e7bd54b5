import { jobsApi } from '@sonbit/contract/jobs';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationSheet } from '@/components/mutation-sheet';
import { APPLICATION_READS, cacheApplication } from './queries';

export function WithdrawSheet({
  applicationId,
  onClose,
}: {
  applicationId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <MutationSheet
      title={t('jobs.withdraw.title')}
      message={t('jobs.withdraw.message')}
      confirmLabel={t('jobs.withdraw.confirm')}
      cancelLabel={t('jobs.withdraw.cancel')}
      successMessage={t('jobs.statuses.withdrawn.hint')}
      endpoint={jobsApi.withdrawApplication}
      input={{ params: { id: applicationId } }}
      invalidates={APPLICATION_READS}
      onSuccess={(application) => cacheApplication(queryClient, application)}
      onClose={onClose}
    />
  );
}
