import { leaveApi } from '@sonbit/contract/leave';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { Row } from '@/components/layout';
import { LiveText } from '@/components/live-text';
import { getVisibleData } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { VirtualList } from '@/components/virtual-list';
import { useApiList } from '@/lib/api/use-api-query';
import { useFormatter } from '@/lib/format';
import { BalanceCard } from './balance-card';
import { LeaveRequestRow } from './leave-request-row';
import { getCurrentLeaveYear, useLeaveBalance } from './queries';

function YearStepper({ year, onChange }: { year: number; onChange(year: number): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDateWith } = useFormatter();
  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t('common.calendar.previousYear')}
        isPlain
        onPress={() => onChange(year - 1)}
      />
      <LiveText variant="section">{formatDateWith(`${year}-01-01`, { year: 'numeric' })}</LiveText>
      <IconButton
        icon={ChevronRight}
        label={t('common.calendar.nextYear')}
        isPlain
        onPress={() => onChange(year + 1)}
      />
    </Row>
  );
}

export function LeaveHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [year, setYear] = useState(getCurrentLeaveYear);
  const balanceQuery = useLeaveBalance(year);
  const requestsQuery = useApiList(leaveApi.listRequests, { query: { year } });
  const newRequestAction = {
    label: t('leave.newRequest'),
    onPress: () => router.navigate('/leave-requests/new'),
  };
  const refetch = (): Promise<unknown> => Promise.all([balanceQuery.refetch(), requestsQuery.refetch()]);

  return (
    <Screen
      layout="list"
      header={<DetailHeader title={t('leave.history')} parentHref="/work" />}
      footer={Boolean(requestsQuery.data?.length) && <Button icon={Plus} {...newRequestAction} />}
    >
      <VirtualList
        query={{ ...requestsQuery, refetch }}
        variant="rows"
        toolbar={<YearStepper year={year} onChange={setYear} />}
        header={getVisibleData(requestsQuery) && <BalanceCard year={year} query={balanceQuery} />}
        skeleton={['card', 'rows']}
        scrollResetKey={String(year)}
        renderItem={(request) => <LeaveRequestRow request={request} />}
        empty={{ icon: CalendarPlus, title: t('leave.emptyYear', { year }), action: newRequestAction }}
      />
    </Screen>
  );
}
