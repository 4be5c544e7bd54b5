import { canUseFeature } from '@sonbit/contract/access';
import { documentsApi } from '@sonbit/contract/documents';
import { staffCardApi } from '@sonbit/contract/staff-card';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { DocumentsSection } from '@/features/documents/documents-section';
import { LeaveSection } from '@/features/leave/leave-section';
import { LEAVE_READS } from '@/features/leave/queries';
import { StaffCardButton } from '@/features/staff-card/staff-card-button';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { useAccount } from '@/lib/session/session-provider';

const WORK_READS = [staffCardApi.getCard, ...LEAVE_READS, documentsApi.listDocuments];

export function WorkScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const queryClient = useQueryClient();
  return (
    <Screen
      header={<TabHeader overline={account.organizationName ?? ''} title={t('common.tabs.work')} />}
      onRefresh={() => invalidateEndpoints(queryClient, WORK_READS)}
    >
      {canUseFeature(account, 'idCard') && <StaffCardButton />}
      {canUseFeature(account, 'leave') && <LeaveSection />}
      {canUseFeature(account, 'documents') && <DocumentsSection />}
    </Screen>
  );
}
