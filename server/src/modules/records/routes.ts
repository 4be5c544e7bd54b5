import { dateSchema } from '@sonbit/contract/dates';
import { recordsApi } from '@sonbit/contract/records';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { AppContext } from '../../context';
import { addRoute } from '../../http/route';
import { listRecords, listReports, markMissionDone } from './records';
import { conductRecords, feedback, missions } from './tables';

const CONDUCT_LIST = { table: conductRecords, sortColumn: conductRecords.date, valueSchema: dateSchema };
const MISSION_LIST = { table: missions, sortColumn: missions.priority, valueSchema: z.int32() };
const FEEDBACK_LIST = { table: feedback, sortColumn: feedback.date, valueSchema: dateSchema };

export function registerRecordRoutes(app: FastifyInstance, context: AppContext): void {
  const { db } = context;
  addRoute(app, recordsApi.listConductRecords, ({ account, query }) =>
    listRecords(db, CONDUCT_LIST, account.id, query),
  );
  addRoute(app, recordsApi.listMissions, ({ account, query }) =>
    listRecords(db, MISSION_LIST, account.id, query),
  );
  addRoute(app, recordsApi.listFeedback, ({ account, query }) =>
    listRecords(db, FEEDBACK_LIST, account.id, query),
  );
  addRoute(app, recordsApi.listReports, ({ account, query }) => listReports(context, account.id, query));
  addRoute(app, recordsApi.markMissionDone, ({ account, params }) =>
    markMissionDone(db, account.id, params.id),
  );
}
