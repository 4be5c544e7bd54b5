import { idSchema } from '@sonbit/contract/common';
import { dateSchema, type IsoDate } from '@sonbit/contract/dates';
import { isJobOpen, type JobFilters, type JobQuery, type JobSummary } from '@sonbit/contract/jobs';
import type { Page } from '@sonbit/contract/pagination';
import { and, asc, desc, isNull, not, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { toUnqualifiedNames } from '../../database/columns';
import type { Database } from '../../database/connection';
import { parseTextSearch, selectFirstRows, type TextSearch } from '../../database/text-search';
import { buildPage, decodeCursor } from '../../http/pagination';
import { isApplicationOf, JOB_SUMMARY_COLUMNS } from './jobs';
import { buildFilterCondition } from './search';
import { applications, jobs } from './tables';

const MATCHING_JOB_COUNT = 3;
// With today's date, this id sorts after every closed job and before every open one.
const MIN_ID = '00000000-0000-0000-0000-000000000000';

const DIRECTIONS = {
  asc: { operator: sql`>`, buildOrder: asc },
  desc: { operator: sql`<`, buildOrder: desc },
};

/** The date of the first page, then the last job's sort key. With that date, no job is listed twice at midnight. */
const cursorSchema = z.tuple([dateSchema, dateSchema, idSchema]);

interface JobRange {
  direction: keyof typeof DIRECTIONS;
  /** The sort key at which the range starts, exclusive. */
  start: { closesOn: IsoDate; id: string };
  limit: number;
  filters: JobFilters;
  search?: TextSearch;
  excludesApplied?: boolean;
}

/** Selects the first `limit` jobs that satisfy `condition` and match the statement's `TextSearch`. */
function buildFirstMatchesCondition(condition: SQL | undefined, { direction, limit }: JobRange): SQL {
  const { buildOrder } = DIRECTIONS[direction];
  const id = toUnqualifiedNames(jobs.id);
  const order = sql`${buildOrder(toUnqualifiedNames(jobs.closesOn))}, ${buildOrder(id)}`;
  const matches = selectFirstRows({ table: jobs, condition, order, limit: sql`${limit}`, isSearch: true });
  return sql`${jobs.id} = any(array(select ${id} from (${matches}) matches))`;
}

function selectJobRange(db: Database, accountId: string, range: JobRange): Promise<JobSummary[]> {
  const { direction, start, limit, filters, search, excludesApplied } = range;
  const { operator, buildOrder } = DIRECTIONS[direction];
  const condition = and(
    not(jobs.archived),
    sql`(${jobs.closesOn}, ${jobs.id}) ${operator} (${start.closesOn}, ${start.id})`,
    buildFilterCondition(filters),
  );
  const isInRange = search ? buildFirstMatchesCondition(condition, range) : condition;
  return db
    .select(JOB_SUMMARY_COLUMNS)
    .from(jobs)
    .leftJoin(applications, isApplicationOf(accountId))
    .where(and(isInRange, excludesApplied ? isNull(applications.jobId) : undefined))
    .orderBy(buildOrder(jobs.closesOn), buildOrder(jobs.id))
    .limit(limit)
    .execute({ ...search });
}

/** Lists open jobs by closing date, then closed jobs in the opposite order. */
export async function listJobs(
  db: Database,
  accountId: string,
  { cursor, limit, q, ...filters }: JobQuery,
  today: IsoDate,
): Promise<Page<JobSummary>> {
  const [listDate, closesOn, id] = cursor ? decodeCursor(cursor, cursorSchema) : [today, today, MIN_ID];
  const startsAtOpenJob = isJobOpen({ closesOn }, listDate);
  const criteria = { filters, search: parseTextSearch(q) };

  const rows = await selectJobRange(db, accountId, {
    ...criteria,
    direction: startsAtOpenJob ? 'asc' : 'desc',
    start: { closesOn, id },
    limit: limit + 1,
  });
  if (startsAtOpenJob && rows.length <= limit) {
    const closedRows = await selectJobRange(db, accountId, {
      ...criteria,
      direction: 'desc',
      start: { closesOn: listDate, id: MIN_ID },
      limit: limit + 1 - rows.length,
    });
    rows.push(...closedRows);
  }
  return buildPage(rows, {
    limit,
    getSortKey: (job) => [listDate, job.closesOn, job.id],
    toItem: (job) => job,
  });
}

/** Lists the first open jobs that pass `filters` and that the member has not applied for. */
export function listMatchingJobs(
  db: Database,
  accountId: string,
  filters: JobFilters,
  today: IsoDate,
): Promise<JobSummary[]> {
  return selectJobRange(db, accountId, {
    direction: 'asc',
    start: { closesOn: today, id: MIN_ID },
    limit: MATCHING_JOB_COUNT,
    filters,
    excludesApplied: true,
  });
}
