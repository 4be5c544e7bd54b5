import type { Assignment } from '@sonbit/contract/learning';
import { and, type Column, desc, eq, isNotNull, not, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/queries';
import {
  buildJsonObject,
  type JsonRow,
  queryBuilder,
  selectValue,
  toAggregate,
  toJsonArray,
} from '../../database/subqueries';
import { formatIsoTimestamp } from '../../database/timestamps';
import { requireFound } from '../../http/common-errors';
import { ASSIGNMENT_ORDER, COUNTS_FROM } from '../catalog/assignments';
import { assignees, assignments, courseLessons, courseProgress, courses, materials } from '../catalog/tables';
import { ACCOUNT_ID, getViewerValues, VIEWERS, type Viewer } from './catalog-sql';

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

const orderedAssignments = queryBuilder
  .select({
    json: buildJsonObject(ASSIGNMENT_FIELDS).as('json'),
    courseId: assignments.courseId,
    materialId: assignments.materialId,
  })
  .from(assignees)
  .innerJoin(assignments, eq(assignments.id, assignees.assignmentId))
  .where(and(eq(assignees.accountId, ACCOUNT_ID), not(assignments.archived)))
  .orderBy(ASSIGNMENT_ORDER, ITEM_SORT_INDEX)
  .as('ordered_assignments');

const startedCourseIds = selectValue(courseProgress.courseId)
  .from(courseProgress)
  .where(and(eq(courseProgress.accountId, ACCOUNT_ID), isNotNull(courseProgress.lastStudiedAt)))
  .orderBy(desc(courseProgress.lastStudiedAt), courseProgress.courseId);

function aggregateIds(id: Column): SQL {
  return sql`coalesce(array_remove(array_agg(${id}), null), '{}')`;
}

/** A subquery of one row. */
export const studyPlan = queryBuilder
  .select({
    assignments: sql`coalesce(json_agg(${orderedAssignments.json}), '[]')`.as('assignment_rows'),
    startedCourseIds: sql`array${startedCourseIds}`.as('started_course_ids'),
    assignedCourseIds: aggregateIds(orderedAssignments.courseId).as('assigned_course_ids'),
    assignedMaterialIds: aggregateIds(orderedAssignments.materialId).as('assigned_material_ids'),
  })
  .from(orderedAssignments)
  .as('study_plan');

/** For a query that selects from `studyPlan`. */
export const STUDY_PLAN_FIELDS = {
  assignments: sql<AssignmentRow[]>`${studyPlan.assignments}`,
  /** The courses in progress, most recently studied first. */
  startedCourseIds: sql<string[]>`${studyPlan.startedCourseIds}`,
  /** The rows that lead the lists. An id can repeat. */
  pinnedCourseIds: sql<string[]>`(${studyPlan.assignedCourseIds} || ${studyPlan.startedCourseIds})`,
  pinnedMaterialIds: sql<string[]>`${studyPlan.assignedMaterialIds}`,
};

/** What one account has been assigned and has started. It orders the lists, and decides which study counts. */
export type StudyPlan = JsonRow<typeof STUDY_PLAN_FIELDS>;
/** The part of a plan that a summary needs. */
export type AssignedStudy = Pick<StudyPlan, 'assignments'>;

export const STUDY_PLAN_JSON = toAggregate(selectValue(buildJsonObject(STUDY_PLAN_FIELDS)).from(studyPlan));

const getPlanQuery = definePreparedQuery((db) =>
  db.select({ plan: STUDY_PLAN_JSON }).from(VIEWERS).prepare('study_plan'),
);

export async function getStudyPlan(db: Database, viewer: Viewer): Promise<StudyPlan> {
  const [row] = await getPlanQuery(db).execute(getViewerValues(viewer));
  return requireFound(row).plan;
}

function findCurrentAssignment(plan: AssignedStudy, itemId: string | null): AssignmentRow | undefined {
  return plan.assignments.find(({ courseId, materialId }) => (courseId ?? materialId) === itemId);
}

/** Returns the current assignment of a course or a material. */
export function findAssignment(plan: AssignedStudy, itemId: string): Assignment | null {
  const row = findCurrentAssignment(plan, itemId);
  return row ? { dueDate: row.dueDate, countsFrom: row.countsFrom, completedAt: row.completedAt } : null;
}

/** Returns the latest time from which a current assignment, of the material or of a course, asks for it again. */
export function getLessonCountsFrom(plan: AssignedStudy, lessonId: string): string | null {
  const times = plan.assignments
    .filter(
      ({ materialId, renewedLessonIds }) => materialId === lessonId || renewedLessonIds.includes(lessonId),
    )
    .filter((row) => row === findCurrentAssignment(plan, row.courseId ?? row.materialId))
    .flatMap(({ countsFrom }) => countsFrom ?? []);
  return times.sort().at(-1) ?? null;
}

/** Returns which of `courseIds` the account is taking: the one last studied, an assigned one, or the first. */
export function chooseCourseId(plan: StudyPlan, courseIds: string[]): string | null {
  const preferredIds = [...plan.startedCourseIds, ...plan.pinnedCourseIds];
  return preferredIds.find((id) => courseIds.includes(id)) ?? courseIds[0] ?? null;
}
