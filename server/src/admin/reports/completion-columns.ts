// What the completions report derives for a row of `assignees` joined to `assignments`.
import { SERVICE_TIME_ZONE } from '@sonbit/contract/dates';
import { and, count, eq, isNotNull, isNull, lte, max, or, type SQL, sql, sum } from 'drizzle-orm';
import { selectValue, toAggregate, toScalar } from '../../database/subqueries';
import { buildCountedCondition, COUNTS_FROM } from '../../modules/catalog/assignments';
import {
  assignees,
  assignments,
  courseLessons,
  lessonProgress,
  studySessions,
} from '../../modules/catalog/tables';
import { examAttempts } from '../../modules/exams/tables';

const COURSE_LESSON_IDS = selectValue(courseLessons.materialId)
  .from(courseLessons)
  .where(eq(courseLessons.courseId, assignments.courseId));
const ASSIGNED_LESSON_IDS = sql`array_append(array${COURSE_LESSON_IDS}, ${assignments.materialId})`;

const IS_UNFINISHED = isNull(assignees.completedAt);
const COMPLETION_DATE = sql`(${assignees.completedAt} at time zone ${SERVICE_TIME_ZONE})::date`;

/** The study time on the assigned content, through the day on which the assignment was finished. */
export const STUDY_SECONDS = toAggregate(
  selectValue(sum(studySessions.seconds))
    .from(studySessions)
    .where(
      and(
        eq(studySessions.accountId, assignees.accountId),
        or(
          eq(studySessions.courseId, assignments.courseId),
          sql`${studySessions.materialId} = any(${ASSIGNED_LESSON_IDS})`,
        ),
        buildCountedCondition(studySessions.reportedAt, COUNTS_FROM),
        or(IS_UNFINISHED, lte(studySessions.date, COMPLETION_DATE)),
      ),
    ),
);

/** True, or null if no assigned lesson has been opened. */
export const HAS_OPENED_LESSON = toScalar(
  selectValue(sql<boolean>`true`)
    .from(lessonProgress)
    .where(
      and(
        eq(lessonProgress.accountId, assignees.accountId),
        sql`${lessonProgress.materialId} = any(${ASSIGNED_LESSON_IDS})`,
        buildCountedCondition(lessonProgress.updatedAt, COUNTS_FROM),
      ),
    )
    .limit(1),
);

function aggregateCountedAttempts<Value>(aggregate: SQL<Value>): SQL<Value> {
  const isCountedAttempt = and(
    eq(examAttempts.accountId, assignees.accountId),
    eq(examAttempts.courseId, assignments.courseId),
    isNotNull(examAttempts.submittedAt),
    buildCountedCondition(examAttempts.startedAt, COUNTS_FROM),
    or(IS_UNFINISHED, lte(examAttempts.startedAt, assignees.completedAt)),
  );
  return sql`${selectValue(aggregate).from(examAttempts).where(isCountedAttempt)}`;
}

export const ATTEMPT_COUNT = aggregateCountedAttempts(count()).mapWith(Number);
export const BEST_SCORE = aggregateCountedAttempts(max(examAttempts.score));
