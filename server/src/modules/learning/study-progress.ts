import type { Account } from '@sonbit/contract/auth';
import { addDaysToDate, getWeekStart, type IsoDate } from '@sonbit/contract/dates';
import type { StudyProgress, StudyReport } from '@sonbit/contract/learning';
import { toStudyMinutes } from '@sonbit/contract/learning-rules';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { defineSqlQuery, getOnlyRow } from '../../database/queries';
import { studySessions } from '../catalog/tables';
import { buildGradedCondition } from '../exams/attempt-status';
import { ACCOUNT_ID, getViewerValues, IS_ITEM_VISIBLE, NOW } from './catalog-sql';
import { learningErrors } from './errors';

const CHART_WEEK_COUNT = 8;

export const PASSED_EXAM_COUNT = sql`(
  select count(distinct exam_id)::int from exam_attempts
  where account_id = ${ACCOUNT_ID} and passed and ${buildGradedCondition(NOW)}
)`;

const selectStudyProgress = defineSqlQuery<
  Omit<StudyProgress, 'weeks'> & { secondsByWeek: Record<IsoDate, number> | null }
>(
  'study_progress',
  sql`with completed as (
      select array_agg(material_id) as material_ids from lesson_progress
      where account_id = ${ACCOUNT_ID} and completed_at is not null
    )
    select
      (
        select json_object_agg(week_start, seconds) from (
          select date_trunc('week', date::timestamp)::date as week_start, sum(seconds) as seconds
          from study_sessions
          where account_id = ${ACCOUNT_ID} and date >= ${sql.placeholder('firstWeekStart')}
          group by 1
        ) weeks
      ) as "secondsByWeek",
      (
        select count(*)::int from courses item
        where ${IS_ITEM_VISIBLE}
          and active_lesson_ids[1] = any(material_ids) and active_lesson_ids <@ material_ids
      ) as "coursesCompleted",
      ${PASSED_EXAM_COUNT} as "examsPassed"
    from completed`,
);

export async function getStudyProgress(
  { db, clock }: AppContext,
  account: Account,
  today: IsoDate,
): Promise<StudyProgress> {
  const firstWeekStart = addDaysToDate(getWeekStart(today), -7 * (CHART_WEEK_COUNT - 1));
  const rows = await selectStudyProgress(db, { ...getViewerValues(account, clock.now()), firstWeekStart });
  const { secondsByWeek, ...totals } = getOnlyRow(rows);
  const weeks = Array.from({ length: CHART_WEEK_COUNT }, (_, index) => {
    const weekStart = addDaysToDate(firstWeekStart, 7 * index);
    return { weekStart, minutes: toStudyMinutes(secondsByWeek?.[weekStart] ?? 0) };
  });
  return { weeks, ...totals };
}

export async function recordStudyTime(
  db: Executor,
  accountId: string,
  report: StudyReport,
  today: IsoDate,
): Promise<void> {
  const { id, date = today, minutes = 0, seconds = minutes * 60 } = report;
  // One day of tolerance covers a report that was recorded in another time zone.
  if (date > addDaysToDate(today, 1)) throw learningErrors.create('future_study_date');
  await db
    .insert(studySessions)
    .values({ accountId, id, date, seconds })
    .onConflictDoUpdate({
      target: [studySessions.accountId, studySessions.id],
      set: { seconds: sql`greatest(${studySessions.seconds}, excluded.seconds)` },
    });
}
