import { trainingApi } from '@sonbit/contract/training';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { addRoute } from '../../http/route';
import { getBooking, getBookingOverview, listBookings } from './booking-reads';
import { cancelBooking, createBooking } from './booking-writes';
import { markNoticeRead } from './notices';
import { listPrograms } from './program-list';
import { getProgram } from './programs';

export function registerTrainingRoutes(app: FastifyInstance, context: AppContext): void {
  const { db } = context;
  addRoute(app, trainingApi.listPrograms, ({ query }) => listPrograms(context, query));
  addRoute(app, trainingApi.getProgram, ({ account, params }) => getProgram(context, account.id, params.id));
  addRoute(app, trainingApi.listBookings, ({ account, query }) => listBookings(context, account.id, query));
  addRoute(app, trainingApi.getOverview, ({ account }) => getBookingOverview(context, account.id));
  addRoute(app, trainingApi.getBooking, ({ account, params }) => getBooking(context, account.id, params.id));
  addRoute(app, trainingApi.createBooking, ({ account, body }) => createBooking(context, account.id, body));
  addRoute(app, trainingApi.cancelBooking, ({ account, params }) =>
    cancelBooking(context, account.id, params.id),
  );
  addRoute(app, trainingApi.markNoticeRead, ({ account, params, query }) =>
    markNoticeRead(db, account.id, { noticeId: params.id, revision: query.revision }),
  );
}
