import { alertsApi } from '@sonbit/contract/alerts';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getDevice } from '@/lib/device';
import type { Session } from '@/lib/session/session';

export const ALERT_READS = [alertsApi.listAlerts, alertsApi.getUnreadCount];

export function useUnreadAlertCount(): number {
  return useApiQuery(alertsApi.getUnreadCount, {}).data?.unreadCount ?? 0;
}

export function refreshUnreadAlertCount({ queryClient }: Session): Promise<void> {
  return queryClient.refetchQueries({ queryKey: [alertsApi.getUnreadCount.path] }, { cancelRefetch: false });
}

/** Whether notifications are allowed. Checked again when the app returns from Settings. */
export function useNotificationPermission(): UseQueryResult<boolean> {
  return useQuery({
    queryKey: ['notification-permission'],
    queryFn: async () => (await getDevice().notifications.permission.getStatus()).granted,
    networkMode: 'always',
    meta: { isTransient: true },
  });
}
