import { alertsApi } from '@sonbit/contract/alerts';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { TabHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { VirtualList } from '@/components/virtual-list';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useApiList } from '@/lib/api/use-api-query';
import { useSession } from '@/lib/session/session-provider';
import { AlertRow, isCreatedToday } from './alert-row';
import { ALERT_READS, refreshUnreadAlertCount, useUnreadAlertCount } from './queries';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const alertsQuery = useApiList(alertsApi.listAlerts, { query: {} });
  const unreadCount = useUnreadAlertCount();
  const markAllRead = useApiMutation(alertsApi.markAllRead, { invalidates: ALERT_READS });

  const header = (
    <TabHeader
      overline={unreadCount > 0 ? t('alerts.unreadCount', { count: unreadCount }) : t('alerts.overline')}
      title={t('common.tabs.alerts')}
      trailing={
        unreadCount > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('alerts.markAllRead')}
            onPress={() => markAllRead.mutate({})}
          />
        )
      }
    />
  );
  return (
    <Screen layout="list" header={header}>
      <VirtualList
        query={{
          ...alertsQuery,
          refetch: () => Promise.all([alertsQuery.refetch(), refreshUnreadAlertCount(session)]),
        }}
        variant="rows"
        getGroupTitle={(alert) => t(isCreatedToday(alert) ? 'common.today' : 'alerts.earlier')}
        renderItem={(alert) => <AlertRow alert={alert} />}
        empty={{
          icon: Bell,
          title: t('alerts.empty'),
          action: { label: t('alerts.openSettings'), onPress: () => router.navigate('/me') },
        }}
      />
    </Screen>
  );
}
