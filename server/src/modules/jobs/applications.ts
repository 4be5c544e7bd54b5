import type { Account } from '@sonbit/contract/auth';
import { getServiceDate } from '@sonbit/contract/dates';
import {
  type Application,
  type ApplicationSummary,
  canWithdrawApplication,
  isJobOpen,
} from '@sonbit/contract/jobs';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { findPreviousCreate } from '../../database/idempotency';
import { getOnlyRow } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { runCareerTransaction } from '../career/career-transaction';
import { getResume } from '../career/resumes';
import { jobErrors } from './errors';
import { getJob } from './jobs';
import { applications, jobs } from './tables';

const summaryColumns = {
  id: applications.id,
  jobId: applications.jobId,
  accountId: applications.accountId,
  status: applications.status,
  createdAt: applications.createdAt,
  job: { title: jobs.title, employerName: jobs.employerName, region: jobs.region, archived: jobs.archived },
};

function isOwnApplication(accountId: string, applicationId: string): SQL | undefined {
  return and(eq(applications.id, applicationId), eq(applications.accountId, accountId));
}

export async function listApplications(
  db: Executor,
  accountId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ApplicationSummary>> {
  const afterCursor = buildCursorCondition(cursor, {
    columns: [applications.createdAt, applications.id],
    direction: 'desc',
  });
  const rows = await db
    .select(summaryColumns)
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .where(and(eq(applications.accountId, accountId), afterCursor))
    .orderBy(desc(applications.createdAt), desc(applications.id))
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: (row) => [row.createdAt, row.id],
    toItem: (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  });
}

export async function getApplication(
  db: Executor,
  accountId: string,
  applicationId: string,
): Promise<Application> {
  const [row] = await db
    .select({ ...summaryColumns, decisionReason: applications.decisionReason, resume: applications.resume })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .where(isOwnApplication(accountId, applicationId));
  const { createdAt, ...application } = requireFound(row);
  return { ...application, createdAt: createdAt.toISOString() };
}

export function createApplication(
  context: AppContext,
  account: Account,
  { id, jobId }: { id?: string; jobId: string },
): Promise<Application> {
  const accountId = account.id;
  return runCareerTransaction(context, accountId, async ({ tx, now }) => {
    const previous = await findPreviousCreate(tx, applications, { id, accountId });
    if (previous) return getApplication(tx, accountId, previous.id);

    const job = await getJob(tx, accountId, jobId);
    if (job.application) throw jobErrors.create('already_applied');
    if (!isJobOpen(job, getServiceDate(now))) throw jobErrors.create('job_closed');
    const resume = await getResume(tx, account);
    if (!resume.savedAt) throw jobErrors.create('resume_required');

    const rows = await tx
      .insert(applications)
      .values({ id, accountId, jobId, resume, createdAt: now })
      .returning({ id: applications.id });
    return getApplication(tx, accountId, getOnlyRow(rows).id);
  });
}

/** A withdrawn application is returned unchanged, so a retried request succeeds. */
export function withdrawApplication(
  context: AppContext,
  accountId: string,
  applicationId: string,
): Promise<Application> {
  return runCareerTransaction(context, accountId, async ({ tx }) => {
    const application = await getApplication(tx, accountId, applicationId);
    if (application.status === 'withdrawn') return application;
    if (!canWithdrawApplication(application)) throw jobErrors.create('not_withdrawable');
    const changes = { status: 'withdrawn', decisionReason: null } as const;
    await tx.update(applications).set(changes).where(isOwnApplication(accountId, applicationId));
    return { ...application, ...changes };
  });
}
