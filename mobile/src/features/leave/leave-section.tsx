import { leaveApi } from '@sonbit/contract/leave';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PreviewList } from '@/components/preview-list';
import { QueryState } from '@/components/query-state';
import { Section } from '@/components/section';
import { useApiList } from '@/lib/api/use-api-query';
import { getServiceToday } from '@/lib/clock';
import { BalanceCard } from './balance-card';
import { LeaveRequestRow } from './leave-request-row';
import { getCurrentLeaveYear, useLeaveBalance } from './queries';
import { sortByRelevance } from './sort-requests';

export function LeaveSection(): ReactNode {
  const { t } = useTranslation();
  const year = getCurrentLeaveYear();
  const balanceQuery = useLeaveBalance(year);
  const requestsQuery = useApiList(leaveApi.listRequests, { query: {} });
  const openForm = (): void => router.navigate('/leave-requests/new');
  return (
    <Section title={t('leave.title')} action={{ label: t('leave.newRequest'), onPress: openForm }}>
      <QueryState query={requestsQuery} skeleton={['card', 'rows']}>
        {(requests) => (
          <>
            <BalanceCard year={year} query={balanceQuery} />
            <PreviewList
              items={sortByRelevance(requests, getServiceToday())}
              renderItem={(request) => <LeaveRequestRow request={request} />}
              emptyRow={{
                icon: CalendarPlus,
                title: t('leave.empty'),
                caption: t('leave.emptyHint'),
                onPress: openForm,
              }}
              action={{ label: t('leave.history'), onPress: () => router.navigate('/leave-requests') }}
            />
          </>
        )}
      </QueryState>
    </Section>
  );
}
