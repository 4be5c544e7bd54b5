import { getServiceDate } from '@sonbit/contract/dates';
import { jobsApi } from '@sonbit/contract/jobs';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { addRoute } from '../../http/route';
import { createApplication, getApplication, listApplications, withdrawApplication } from './applications';
import { listJobs } from './job-list';
import { getJob } from './jobs';

export function registerJobRoutes(app: FastifyInstance, context: AppContext): void {
  const { db, clock } = context;
  addRoute(app, jobsApi.listJobs, ({ account, query }) =>
    listJobs(db, account.id, query, getServiceDate(clock.now())),
  );
  addRoute(app, jobsApi.getJob, ({ account, params }) => getJob(db, account.id, params.id));
  addRoute(app, jobsApi.listApplications, ({ account, query }) => listApplications(db, account.id, query));
  addRoute(app, jobsApi.getApplication, ({ account, params }) => getApplication(db, account.id, params.id));
  addRoute(app, jobsApi.createApplication, ({ account, body }) => createApplication(context, account, body));
  addRoute(app, jobsApi.withdrawApplication, ({ account, params }) =>
    withdrawApplication(context, account.id, params.id),
  );
}
