import { idSchema } from '@sonbit/contract/common';
import { dateSchema, type IsoDate } from '@sonbit/contract/dates';
import { isJobOpen, type JobFilters, type JobQuery, type JobSummary } from '@sonbit/contract/jobs';
import type { Page } from '@sonbit/contract/pagination';
import { and, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Database } from '../../database/connection';
import { hideFromPlanner } from '../../database/planner';
import { defineSqlQuery } from '../../database/queries';
import { parseTextSearch, selectFirstRows, type TextSearch } from '../../database/text-search';
import { buildPage, decodeCursor } from '../../http/pagination';
import { buildSummaryColumns, hasApplicationOf } from './jobs';
import { buildFilterCondition } from './search';

const MATCHING_JOB_COUNT = 3;
// With today's date, this id sorts after every closed job and before every open one.
const MIN_ID = '00000000-0000-0000-0000-000000000000';
// PostgreSQL plans the statement with this name on every execution.
const UNNAMED_STATEMENT = '';

const DIRECTIONS = {
  asc: { operator: sql`>`, order: sql`closes_on, id` },
  desc: { operator: sql`<`, order: sql`closes_on desc, id desc` },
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

/** One plan serves every region. The best index for another filter depends on its value. */
function getStatementName({ direction, filters, search, excludesApplied }: JobRange): string {
  const { region, ...otherFilters } = filters;
  if (Object.values(otherFilters).some(Boolean)) return UNNAMED_STATEMENT;
  const variants = [direction, region && 'region', search && 'search', excludesApplied && 'unapplied'];
  return `jobs_${variants.filter(Boolean).join('_')}`;
}

function buildRangeStatement(accountId: string, range: JobRange): SQL {
  const { direction, start, filters, search, excludesApplied } = range;
  const { operator, order } = DIRECTIONS[direction];
  const startKey = sql`(${hideFromPlanner(start.closesOn, 'date')}, ${hideFromPlanner(start.id, 'uuid')})`;
  const condition = and(
    sql`not archived and (closes_on, id) ${operator} ${startKey}`,
    buildFilterCondition(filters),
    excludesApplied ? sql`not ${hasApplicationOf(accountId)}` : undefined,
  );
  const limit = hideFromPlanner(range.limit, 'int');
  const rows = selectFirstRows({ table: sql`jobs`, condition, order, limit, isSearch: search !== undefined });
  return sql`select ${buildSummaryColumns(accountId)} from (${rows}) jobs order by ${order}`;
}

function selectJobRange(db: Database, accountId: string, range: JobRange): Promise<JobSummary[]> {
  const selectRows = defineSqlQuery<JobSummary>(
    getStatementName(range),
    buildRangeStatement(accountId, range),
  );
  return selectRows(db, { ...range.search });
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
