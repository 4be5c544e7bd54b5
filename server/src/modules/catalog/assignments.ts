import { and, eq, not, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { selectValue, toScalar } from '../../database/subqueries';
import { assignees, assignments } from './tables';

// The fragments below apply to `assignees` joined to `assignments`.

/** The time from which study counts for the assignee. Null if all study counts. */
export const COUNTS_FROM = sql<Date | null>`coalesce(${assignments.countsFrom}, ${assignees.renewedAt})`;

/**
 * Unfinished assignments by due date, and then finished ones, latest first.
 * Of a person's assignments of the same content, the first in this order is the current one.
 */
export const ASSIGNMENT_ORDER = sql`${assignees.completedAt} desc nulls first,
  case when ${assignees.completedAt} is null then ${assignments.dueDate} end,
  ${assignments.dueDate} desc nulls last,
  ${COUNTS_FROM} nulls first`;

/** Whether study at `studiedAt` counts, given a `countsFrom` that may be null. */
export function buildCountedCondition(studiedAt: SQLWrapper, countsFrom: SQLWrapper): SQL<boolean> {
  return sql`${studiedAt} >= coalesce(${countsFrom}, '-infinity')`;
}

/** `COUNTS_FROM` of the account's current assignment of the course. */
export function selectCourseCountsFrom(
  accountId: SQLWrapper | string,
  courseId: SQLWrapper | string,
): SQL<Date | null> {
  return toScalar(
    selectValue(COUNTS_FROM)
      .from(assignees)
      .innerJoin(assignments, eq(assignments.id, assignees.assignmentId))
      .where(
        and(
          eq(assignees.accountId, accountId),
          eq(assignments.courseId, courseId),
          not(assignments.archived),
        ),
      )
      .orderBy(ASSIGNMENT_ORDER)
      .limit(1),
  );
}
