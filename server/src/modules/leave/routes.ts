import { leaveApi } from '@sonbit/contract/leave';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { getLocale } from '../../http/request-headers';
import { addRoute } from '../../http/route';
import { listBalances } from './balances';
import { getLeaveCalendar } from './calendar';
import { getLeaveRequest, listLeaveRequests } from './request-reads';
import { cancelLeaveRequest, createLeaveRequest } from './request-writes';

export function registerLeaveRoutes(app: FastifyInstance, context: AppContext): void {
  const { db } = context;
  addRoute(app, leaveApi.listBalances, ({ account, query }) => listBalances(db, account.id, query));
  addRoute(app, leaveApi.getCalendar, ({ account, query, request }) =>
    getLeaveCalendar(db, account.id, query.startYear, getLocale(request)),
  );
  addRoute(app, leaveApi.listRequests, ({ account, query }) => listLeaveRequests(db, account.id, query));
  addRoute(app, leaveApi.getRequest, ({ account, params }) => getLeaveRequest(db, account.id, params.id));
  addRoute(app, leaveApi.createRequest, ({ account, body }) => createLeaveRequest(context, account, body));
  addRoute(app, leaveApi.cancelRequest, ({ account, params }) =>
    cancelLeaveRequest(db, account.id, params.id),
  );
}
