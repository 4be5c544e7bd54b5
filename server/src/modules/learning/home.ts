import type { Account } from '@sonbit/contract/auth';
import { getWeekStart, type IsoDate } from '@sonbit/contract/dates';
import type { LearnHome, MaterialSummary } from '@sonbit/contract/learning';
import { toStudyMinutes } from '@sonbit/contract/learning-rules';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { defineBatchedSqlQuery } from '../../database/batched-queries';
import { selectAssignedFirst } from './catalog-order';
import { ACCOUNT_ID, getViewerValues, IS_ITEM_VISIBLE } from './catalog-sql';
import { COURSE_CATALOG, COURSE_SUMMARY_JSON, type CourseSummaryRow, toCourseSummary } from './courses';
import { MATERIAL_CATALOG, MATERIAL_SUMMARY_JSON } from './materials';
import { PASSED_EXAM_COUNT } from './study-progress';

// Literals, not parameters, so that PostgreSQL can reuse one plan.
const CONTINUE_LIMIT = sql`6`;
const COURSE_LIMIT = sql`3`;
const MATERIAL_LIMIT = sql`5`;

interface HomeRow {
  unfinished: MaterialSummary[] | null;
  courses: CourseSummaryRow[] | null;
  materials: MaterialSummary[] | null;
  reviewDueCount: number;
  secondsThisWeek: number;
  examsPassed: number;
}

const selectHome = defineBatchedSqlQuery<HomeRow>(
  'learn_home',
  { accountId: 'uuid', orgId: 'uuid', now: 'timestamptz', today: 'date', weekStart: 'date' },
  sql`select
    (
      select json_agg(${MATERIAL_SUMMARY_JSON} order by last_read_at desc)
      from (
        select item.*, updated_at as last_read_at
        from lesson_progress join materials item on item.id = material_id
        where account_id = ${ACCOUNT_ID} and completed_at is null and ${IS_ITEM_VISIBLE}
        order by updated_at desc limit ${CONTINUE_LIMIT}
      ) item
    ) as unfinished,
    (
      select json_agg(${COURSE_SUMMARY_JSON} order by sort_date, sort_index)
      from (${selectAssignedFirst(COURSE_CATALOG, { limit: COURSE_LIMIT })}) item
    ) as courses,
    (
      select json_agg(${MATERIAL_SUMMARY_JSON} order by sort_date, sort_index)
      from (${selectAssignedFirst(MATERIAL_CATALOG, { limit: MATERIAL_LIMIT })}) item
    ) as materials,
    (
      select count(*)::int from review_items
      where account_id = ${ACCOUNT_ID} and due_date <= ${sql.placeholder('today')}
    ) as "reviewDueCount",
    (
      select coalesce(sum(seconds), 0)::float from study_sessions
      where account_id = ${ACCOUNT_ID}
        and date >= ${sql.placeholder('weekStart')} and date < ${sql.placeholder('weekStart')}::date + 7
    ) as "secondsThisWeek",
    ${PASSED_EXAM_COUNT} as "examsPassed"`,
);

export async function getLearnHome(
  { db, clock, settings }: AppContext,
  account: Account,
  today: IsoDate,
): Promise<LearnHome> {
  const weekStart = getWeekStart(today);
  const row = await selectHome(db, { ...getViewerValues(account, clock.now()), today, weekStart });
  return {
    summary: {
      reviewDueCount: row.reviewDueCount,
      minutesThisWeek: toStudyMinutes(row.secondsThisWeek),
      examsPassed: row.examsPassed,
    },
    continue: row.unfinished ?? [],
    courses: (row.courses ?? []).map((course) => toCourseSummary(settings, course)),
    materials: row.materials ?? [],
  };
}
