import { alertsApi } from '@sonbit/contract/alerts';
import type { QueryClient } from '@tanstack/react-query';
import { updateCachedPages } from '@/lib/api/cache-updates';
import { getQueryKey, invalidateEndpoints, listCachedPages } from '@/lib/api/query-keys';
import { logFailure } from '@/lib/log';
import { queueWrite } from '@/lib/outbox/outbox';
import type { OutboxKind } from '@/lib/outbox/outbox-kind';
import type { Session } from '@/lib/session/session';
import { ALERT_READS } from './queries';

const { getUnreadCount, listAlerts, markRead } = alertsApi;

function markCachedAlertRead(queryClient: QueryClient, id: string): void {
  const isUnread = listCachedPages(queryClient, listAlerts).some(({ items }) =>
    items.some((alert) => alert.id === id && !alert.read),
  );
  if (!isUnread) return;
  updateCachedPages(queryClient, listAlerts, (page) => ({
    ...page,
    items: page.items.map((alert) => (alert.id === id ? { ...alert, read: true } : alert)),
  }));
  queryClient.setQueryData(
    getQueryKey(getUnreadCount, {}),
    (response) => response && { ...response, unreadCount: Math.max(response.unreadCount - 1, 0) },
  );
}

export const alertReadKind: OutboxKind<true> = {
  name: 'alert-read',
  version: 1,
  applyToCache: markCachedAlertRead,
  async sendPayload({ api, queryClient }, id) {
    await api.call(markRead, { params: { id } });
    void invalidateEndpoints(queryClient, ALERT_READS);
  },
};

/** Marks the alert read on the device, and reports it now or on reconnect. */
export function markAlertRead(session: Session, id: string): void {
  queueWrite(session, alertReadKind, id, true).catch(logFailure('Alert read write'));
}
