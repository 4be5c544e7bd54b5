import type { Assignment } from '@sonbit/contract/learning';
import { and, desc, eq, isNotNull, not, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/queries';
import { buildJsonObject, type JsonRow, selectValue, toJsonArray } from '../../database/subqueries';
import { formatIsoTimestamp } from '../../database/timestamps';
import { requireFound } from '../../http/common-errors';
import { accounts } from '../auth/tables';
import { ASSIGNMENT_ORDER, COUNTS_FROM } from '../catalog/assignments';
import { assignees, assignments, courseLessons, courseProgress, courses, materials } from '../catalog/tables';
import { ACCOUNT_ID } from './catalog-sql';

const ASSIGNMENT_FIELDS = {
  courseId: assignments.courseId,
  materialId: assignments.materialId,
  dueDate: assignments.dueDate,
  countsFrom: formatIsoTimestamp(COUNTS_FROM),
  completedAt: assignees.completedAt,
  renewedLessonIds: toJsonArray(
    selectValue(courseLessons.materialId)
      .from(courseLessons)
      .where(and(eq(courseLessons.courseId, assignments.courseId), isNotNull(COUNTS_FROM))),
  ),
};
type AssignmentRow = JsonRow<typeof ASSIGNMENT_FIELDS>;

const ITEM_SORT_INDEX = sql`coalesce(
  ${selectValue(courses.sortIndex).from(courses).where(eq(courses.id, assignments.courseId))},
  ${selectValue(materials.sortIndex).from(materials).where(eq(materials.id, assignments.materialId))}
)`;

export const STUDY_PLAN_FIELDS = {
  assignments: toJsonArray(
    selectValue(buildJsonObject(ASSIGNMENT_FIELDS))
      .from(assignees)
      .innerJoin(assignments, eq(assignments.id, assignees.assignmentId))
      .where(and(eq(assignees.accountId, ACCOUNT_ID), not(assignments.archived)))
      .orderBy(ASSIGNMENT_ORDER, ITEM_SORT_INDEX),
  ),
  /** The courses in progress, most recently studied first. */
  startedCourseIds: toJsonArray(
    selectValue(courseProgress.courseId)
      .from(courseProgress)
      .where(and(eq(courseProgress.accountId, ACCOUNT_ID), isNotNull(courseProgress.lastStudiedAt)))
      .orderBy(desc(courseProgress.lastStudiedAt), courseProgress.courseId),
  ),
};

/** What one account has been assigned and has started. It orders the lists, and decides which study counts. */
export type StudyPlan = JsonRow<typeof STUDY_PLAN_FIELDS>;

const getPlanQuery = definePreparedQuery((db) =>
  db.select(STUDY_PLAN_FIELDS).from(accounts).where(eq(accounts.id, ACCOUNT_ID)).prepare('study_plan'),
);

export async function getStudyPlan(db: Database, accountId: string): Promise<StudyPlan> {
  const [plan] = await getPlanQuery(db).execute({ accountId });
  return requireFound(plan);
}

function findCurrentAssignment(plan: StudyPlan, itemId: string | null): AssignmentRow | undefined {
  return plan.assignments.find(({ courseId, materialId }) => (courseId ?? materialId) === itemId);
}

/** Returns the current assignment of a course or a material. */
export function findAssignment(plan: StudyPlan, itemId: string): Assignment | null {
  const row = findCurrentAssignment(plan, itemId);
  return row ? { dueDate: row.dueDate, countsFrom: row.countsFrom, completedAt: row.completedAt } : null;
}

/** Returns the latest time from which a current assignment, of the material or of a course, asks for it again. */
export function getLessonCountsFrom(plan: StudyPlan, lessonId: string): string | null {
  const times = plan.assignments
    .filter(
      ({ materialId, renewedLessonIds }) => materialId === lessonId || renewedLessonIds.includes(lessonId),
    )
    .filter((row) => row === findCurrentAssignment(plan, row.courseId ?? row.materialId))
    .flatMap(({ countsFrom }) => countsFrom ?? []);
  return times.sort().at(-1) ?? null;
}

/** The courses that lead the list: assigned ones, and then those in progress. */
export function listPinnedCourseIds(plan: StudyPlan): string[] {
  return [
    ...new Set([...plan.assignments.flatMap(({ courseId }) => courseId ?? []), ...plan.startedCourseIds]),
  ];
}

export function listPinnedMaterialIds(plan: StudyPlan): string[] {
  return [...new Set(plan.assignments.flatMap(({ materialId }) => materialId ?? []))];
}

/** Returns which of `courseIds` the account is taking: the one last studied, an assigned one, or the first. */
export function chooseCourseId(plan: StudyPlan, courseIds: string[]): string | null {
  const preferredIds = [...plan.startedCourseIds, ...listPinnedCourseIds(plan)];
  return preferredIds.find((id) => courseIds.includes(id)) ?? courseIds[0] ?? null;
}
