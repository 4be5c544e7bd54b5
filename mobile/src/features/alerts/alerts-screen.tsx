import { type Alert, alertsApi } from '@sonbit/contract/alerts';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Circle from 'lucide-react-native/icons/circle';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { TabHeader } from '@/components/header';
import { type IconComponent, LabeledIcon } from '@/components/icon';
import { ListRow } from '@/components/list-card';
import { Screen } from '@/components/screen';
import { VirtualList } from '@/components/virtual-list';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useApiList } from '@/lib/api/use-api-query';
import { joinCaption, useFormatter } from '@/lib/format';
import { useSession } from '@/lib/session/session-provider';
import { CATEGORY_STYLES } from './category-styles';
import { ALERT_READS, markAlertRead, refreshUnreadAlertCount, useUnreadAlertCount } from './queries';

const KIND_ICONS: Record<string, IconComponent> = { notice_published: Megaphone, booking_confirmed: Ticket };

function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const session = useSession();
  const { icon, tone } = CATEGORY_STYLES[alert.category];

  function openAlert(): void {
    if (!alert.read) markAlertRead(session, alert.id);
    router.navigate(alert.targetRoute);
  }

  const unreadMark = (
    <LabeledIcon icon={Circle} label={t('alerts.unread')} color="primary" size={10} isFilled />
  );
  return (
    <ListRow
      icon={KIND_ICONS[alert.kind] ?? icon}
      tone={tone}
      title={alert.title}
      caption={joinCaption(alert.body, formatTime(alert.createdAt))}
      trailing={!alert.read && unreadMark}
      onPress={openAlert}
    />
  );
}

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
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
        getGroupTitle={(alert) => formatRelativeDay(alert.createdAt)}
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
