import { jobsApi } from '@sonbit/contract/jobs';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { getQueryKey } from '@/lib/api/query-keys';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useDisclosure } from '@/lib/use-disclosure';

export function WithdrawButton({ applicationId }: { applicationId: string }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const confirmSheet = useDisclosure();
  const withdrawMutation = useApiMutation(jobsApi.withdrawApplication, {
    invalidates: [jobsApi.getApplication, jobsApi.listApplications, jobsApi.listJobs],
    onSuccess: (application, input) =>
      queryClient.setQueryData(getQueryKey(jobsApi.getApplication, input), application),
  });

  function withdrawApplication(): void {
    confirmSheet.close();
    withdrawMutation.mutate({ params: { id: applicationId } });
  }

  return (
    <>
      <Button
        variant="secondary"
        tone="danger"
        label={t('jobs.withdraw.action')}
        isBusy={withdrawMutation.isPending}
        onPress={confirmSheet.open}
      />
      {confirmSheet.isOpen && (
        <ConfirmSheet
          title={t('jobs.withdraw.title')}
          message={t('jobs.withdraw.message')}
          cancelLabel={t('jobs.withdraw.cancel')}
          confirmLabel={t('jobs.withdraw.confirm')}
          onConfirm={withdrawApplication}
          onClose={confirmSheet.close}
        />
      )}
    </>
  );
}
