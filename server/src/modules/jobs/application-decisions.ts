import type { ApplicationStatus } from '@sonbit/contract/jobs';
import { eq } from 'drizzle-orm';

import { equalsAny } from '../../database/queries';
import { createAlerts } from '../alerts/alerts';
import { accounts } from '../auth/tables';
import { getOwnerId, runCareerTransaction } from '../career/career-transaction';
import { type DecisionKind, StatusTransitionError } from '../decision-kind';
import { getApplication } from './applications';
import { applications, jobs } from './tables';

const DECISIONS = ['viewed', 'interview', 'offered', 'declined'] as const;
type Decision = (typeof DECISIONS)[number];

const PENDING_STATUSES: ApplicationStatus[] = ['submitted', 'viewed', 'interview'];

/** An application only moves forward, and may skip steps. */
const SOURCE_STATUSES: Record<Decision, ApplicationStatus[]> = {
  viewed: ['submitted'],
  interview: ['submitted', 'viewed'],
  offered: PENDING_STATUSES,
  declined: PENDING_STATUSES,
};

export const applicationDecisions: DecisionKind<Decision> = {
  name: 'application',
  statuses: DECISIONS,

  async listPending({ db }) {
    const rows = await db
      .select({
        id: applications.id,
        member: accounts.displayName,
        email: accounts.email,
        job: jobs.title,
        employerName: jobs.employerName,
        status: applications.status,
        createdAt: applications.createdAt,
      })
      .from(applications)
      .innerJoin(accounts, eq(accounts.id, applications.accountId))
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .where(equalsAny(applications.status, PENDING_STATUSES))
      .orderBy(applications.createdAt);
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  },

  getDetails: async ({ db }, id) => getApplication(db, await getOwnerId(db, applications, id), id),

  async applyDecision(context, { id, status, reason = null }) {
    const accountId = await getOwnerId(context.db, applications, id);
    await runCareerTransaction(context, accountId, async ({ tx, now }) => {
      const { job, status: currentStatus } = await getApplication(tx, accountId, id);
      if (!SOURCE_STATUSES[status].includes(currentStatus))
        throw new StatusTransitionError(currentStatus, status);
      await tx.update(applications).set({ status, decisionReason: reason }).where(eq(applications.id, id));
      const body = `${job.title} · ${job.employerName}`;
      await createAlerts(tx, now, [
        { accountId, kind: `application_${status}`, body, targetRoute: `/applications/${id}` },
      ]);
    });
  },
};
