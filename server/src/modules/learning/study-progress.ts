import type { Account } from '@sonbit/contract/auth';
import { addDaysToDate, getWeekStart, type IsoDate } from '@sonbit/contract/dates';
import type { StudyProgress } from '@sonbit/contract/learning';
import { toStudyMinutes } from '@sonbit/contract/learning-rules';
import { and, count, countDistinct, eq, gte, sql, sum } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../database/queries';
import { buildJsonObject, selectValue, toAggregate, toJsonArray } from '../../database/subqueries';
import { requireFound } from '../../http/common-errors';
import { courseProgress, studySessions } from '../catalog/tables';
import { buildGradedCondition } from '../exams/attempt-status';
import { examAttempts } from '../exams/tables';
import { ACCOUNT_ID, getViewerValues, NOW, VIEWERS } from './catalog-sql';

const CHART_WEEK_COUNT = 8;

export const PASSED_EXAM_COUNT = toAggregate(
  selectValue(countDistinct(examAttempts.examId))
    .from(examAttempts)
    .where(and(eq(examAttempts.accountId, ACCOUNT_ID), examAttempts.passed, buildGradedCondition(NOW))),
);

const COMPLETED_COURSE_COUNT = toAggregate(
  selectValue(count(courseProgress.lessonsCompletedAt))
    .from(courseProgress)
    .where(eq(courseProgress.accountId, ACCOUNT_ID)),
);

const getProgressQuery = definePreparedQuery((db) =>
  db
    .select({
      totals: buildJsonObject({ coursesCompleted: COMPLETED_COURSE_COUNT, examsPassed: PASSED_EXAM_COUNT }),
      days: toJsonArray(
        selectValue(
          buildJsonObject({ date: studySessions.date, seconds: sum(studySessions.seconds).mapWith(Number) }),
        )
          .from(studySessions)
          .where(
            and(
              eq(studySessions.accountId, ACCOUNT_ID),
              gte(studySessions.date, sql.placeholder('firstWeekStart')),
            ),
          )
          .groupBy(studySessions.date),
      ),
    })
    .from(VIEWERS)
    .prepare('study_progress'),
);

export async function getStudyProgress(
  { db, clock }: AppContext,
  account: Account,
  today: IsoDate,
): Promise<StudyProgress> {
  const firstWeekStart = addDaysToDate(getWeekStart(today), -7 * (CHART_WEEK_COUNT - 1));
  const [row] = await getProgressQuery(db).execute({
    ...getViewerValues({ account, now: clock.now() }),
    firstWeekStart,
  });
  const { totals, days } = requireFound(row);
  const weeks = Array.from({ length: CHART_WEEK_COUNT }, (_, index) => {
    const weekStart = addDaysToDate(firstWeekStart, 7 * index);
    const daysOfWeek = days.filter(({ date }) => getWeekStart(date) === weekStart);
    return {
      weekStart,
      minutes: toStudyMinutes(daysOfWeek.reduce((total, { seconds }) => total + seconds, 0)),
    };
  });
  return { weeks, ...totals };
}
