import { idSchema } from '@sonbit/contract/common';
import { dateSchema, type IsoDate } from '@sonbit/contract/dates';
import { isJobOpen, type Job, type JobFilters, type JobQuery, type JobSummary } from '@sonbit/contract/jobs';
import type { Page } from '@sonbit/contract/pagination';
import { and, asc, desc, eq, gte, isNotNull, isNull, lt, not, or, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { buildPage, decodeCursor } from '../../http/pagination';
import { buildSearchCondition } from './search';
import { applications, jobs } from './tables';

const MATCHING_JOB_COUNT = 3;

const sortKeySchema = z.tuple([z.boolean(), dateSchema, idSchema]);

const summaryColumns = {
  id: jobs.id,
  title: jobs.title,
  employerName: jobs.employerName,
  region: jobs.region,
  employment: jobs.employment,
  shift: jobs.shift,
  salaryKrw: jobs.salaryKrw,
  closesOn: jobs.closesOn,
  application: { id: applications.id, status: applications.status },
};

function isApplicationOf(accountId: string): SQL | undefined {
  return and(eq(applications.jobId, jobs.id), eq(applications.accountId, accountId));
}

interface SummarySelection {
  conditions: (SQL | undefined)[];
  buildOrder: typeof asc;
  limit: number;
}

function selectJobSummaries(
  db: Executor,
  accountId: string,
  { conditions, buildOrder, limit }: SummarySelection,
): Promise<JobSummary[]> {
  return db
    .select(summaryColumns)
    .from(jobs)
    .leftJoin(applications, isApplicationOf(accountId))
    .where(and(not(jobs.archived), ...conditions))
    .orderBy(buildOrder(jobs.closesOn), buildOrder(jobs.id))
    .limit(limit);
}

/** Lists open jobs by closing date, then closed jobs in the opposite order. Each part is one index range. */
export async function listJobs(
  db: Executor,
  accountId: string,
  { cursor, limit, ...search }: JobQuery,
  today: IsoDate,
): Promise<Page<JobSummary>> {
  const isMatch = buildSearchCondition(search);
  const [isCursorInOpenPart, cursorDate, cursorId] = cursor ? decodeCursor(cursor, sortKeySchema) : [true];
  const sortKey = sql`(${jobs.closesOn}, ${jobs.id})`;
  const cursorKey = sql`(${cursorDate}, ${cursorId})`;

  const rows: JobSummary[] = [];
  if (isCursorInOpenPart) {
    const afterCursor = cursor ? sql`${sortKey} > ${cursorKey}` : undefined;
    const conditions = [gte(jobs.closesOn, today), isMatch, afterCursor];
    rows.push(
      ...(await selectJobSummaries(db, accountId, { conditions, buildOrder: asc, limit: limit + 1 })),
    );
  }
  const missingRowCount = limit + 1 - rows.length;
  if (missingRowCount > 0) {
    const afterCursor = isCursorInOpenPart ? undefined : sql`${sortKey} < ${cursorKey}`;
    const conditions = [lt(jobs.closesOn, today), isMatch, afterCursor];
    rows.push(
      ...(await selectJobSummaries(db, accountId, { conditions, buildOrder: desc, limit: missingRowCount })),
    );
  }
  return buildPage(rows, {
    limit,
    getSortKey: (job) => [isJobOpen(job, today), job.closesOn, job.id],
    toItem: (job) => job,
  });
}

export function listMatchingJobs(
  db: Executor,
  accountId: string,
  filters: JobFilters,
  today: IsoDate,
): Promise<JobSummary[]> {
  const conditions = [gte(jobs.closesOn, today), buildSearchCondition(filters), isNull(applications.id)];
  return selectJobSummaries(db, accountId, { conditions, buildOrder: asc, limit: MATCHING_JOB_COUNT });
}

export async function countOpenJobs(db: Executor, today: IsoDate): Promise<number> {
  return db.$count(jobs, and(not(jobs.archived), gte(jobs.closesOn, today)));
}

/** An archived job stays readable for the members who applied for it. */
export async function getJob(db: Executor, accountId: string, jobId: string): Promise<Job> {
  const [job] = await db
    .select({ ...summaryColumns, description: jobs.description, fieldTag: jobs.fieldTag })
    .from(jobs)
    .leftJoin(applications, isApplicationOf(accountId))
    .where(and(eq(jobs.id, jobId), or(not(jobs.archived), isNotNull(applications.id))));
  return requireFound(job);
}
