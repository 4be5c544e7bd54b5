import type { Application, ApplicationStatus } from '@sonbit/contract/jobs';
import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { createAlerts } from '../alerts/alerts';
import { getRowOwnerId } from '../auth/accounts';
import { accounts } from '../auth/tables';
import type { DecisionKind } from '../decision-kind';
import { getApplication } from './applications';
import { applications, jobs } from './tables';

const PENDING_STATUSES: ApplicationStatus[] = ['submitted', 'viewed', 'interview'];

async function getApplicationById(db: Executor, id: string): Promise<Application> {
  return getApplication(db, await getRowOwnerId(db, applications, id), id);
}

export const applicationDecisions: DecisionKind<
  Application,
  'viewed' | 'interview' | 'offered' | 'declined'
> = {
  name: 'application',
  // An application only moves forward, and may skip steps.
  transitions: {
    viewed: ['submitted'],
    interview: ['submitted', 'viewed'],
    offered: PENDING_STATUSES,
    declined: PENDING_STATUSES,
  },
  getOwnerId: (db, id) => getRowOwnerId(db, applications, id),

  async listPending({ db }, scope, { cursor, limit }) {
    const { id, status, createdAt } = applications;
    const afterCursor = buildCursorCondition(cursor, { columns: [createdAt, id], direction: 'asc' });
    const rows = await db
      .select({
        id,
        member: accounts.displayName,
        email: accounts.email,
        job: jobs.title,
        employerName: jobs.employerName,
        status,
        createdAt,
      })
      .from(applications)
      .innerJoin(accounts, eq(accounts.id, applications.accountId))
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .where(and(inArray(status, PENDING_STATUSES), scope, afterCursor))
      .orderBy(createdAt, id)
      .limit(limit + 1);
    return buildPage(rows, { limit, getSortKey: (row) => [row.createdAt, row.id], toItem: (row) => row });
  },

  getDetails: ({ db }, id) => getApplicationById(db, id),
  // Every write to an application holds its account's lock.
  lockRequest: getApplicationById,

  async applyDecision(tx, { id, accountId, job }, { status, reason, now }) {
    await tx.update(applications).set({ status, decisionReason: reason }).where(eq(applications.id, id));
    const body = `${job.title} · ${job.employerName}`;
    await createAlerts(tx, now, [
      { accountId, kind: `application_${status}`, body, targetRoute: `/applications/${id}` },
    ]);
  },
};
