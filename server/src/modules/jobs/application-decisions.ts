import type { ApplicationStatus } from '@sonbit/contract/jobs';
import { and, eq, inArray } from 'drizzle-orm';
import { equalsAny } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import { listRowOwners } from '../auth/accounts';
import { accounts } from '../auth/tables';
import type { DecisionKind } from '../decision-kind';
import { getApplication } from './applications';
import { applications, jobs } from './tables';

const PENDING_STATUSES: ApplicationStatus[] = ['submitted', 'viewed', 'interview'];

interface LockedApplication {
  id: string;
  accountId: string;
  status: ApplicationStatus;
  job: { title: string; employerName: string };
}

export const applicationDecisions: DecisionKind<
  LockedApplication,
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
  listOwners: (db, ids) => listRowOwners(db, applications, ids),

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

  async getDetails({ db }, id) {
    const [owner] = await listRowOwners(db, applications, [id]);
    return getApplication(db, requireFound(owner).accountId, id);
  },

  // Every write to an application holds its account's lock.
  lockRequests(tx, ids) {
    const { id, accountId, status } = applications;
    return tx
      .select({ id, accountId, status, job: { title: jobs.title, employerName: jobs.employerName } })
      .from(applications)
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .where(equalsAny(id, ids));
  },

  async applyDecision(tx, requests, { status, reason, now }) {
    const ids = requests.map(({ id }) => id);
    await tx
      .update(applications)
      .set({ status, decisionReason: reason })
      .where(equalsAny(applications.id, ids));
    const newAlerts = requests.map(
      ({ id, accountId, job }): NewAlert => ({
        accountId,
        kind: `application_${status}`,
        body: `${job.title} · ${job.employerName}`,
        targetRoute: `/applications/${id}`,
      }),
    );
    await createAlerts(tx, now, newAlerts);
  },
};
