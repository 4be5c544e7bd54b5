import { alertsApi } from '@sonbit/contract/alerts';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { getLocale } from '../../http/request-headers';
import { addRoute } from '../../http/route';
import { countUnreadAlerts, listAlerts, markAlertRead, markAllAlertsRead } from './alerts';

export function registerAlertRoutes(app: FastifyInstance, { db }: AppContext): void {
  addRoute(app, alertsApi.listAlerts, ({ account, query, request }) =>
    listAlerts(db, account, query, getLocale(request)),
  );
  addRoute(app, alertsApi.getUnreadCount, async ({ account }) => ({
    unreadCount: await countUnreadAlerts(db, account),
  }));
  addRoute(app, alertsApi.markRead, ({ account, params, request }) =>
    markAlertRead(db, account, params.id, getLocale(request)),
  );
  addRoute(app, alertsApi.markAllRead, ({ account }) => markAllAlertsRead(db, account));
}
