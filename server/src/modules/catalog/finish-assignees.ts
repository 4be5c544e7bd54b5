import { and, desc, eq, isNotNull, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { selectValue, toScalar } from '../../database/subqueries';
import { buildCountedCondition, COUNTS_FROM } from './assignments';
import { assignees, assignments, courseCompletions, lessonProgress } from './tables';

const IS_UNFINISHED = and(
  eq(assignments.id, assignees.assignmentId),
  not(assignments.archived),
  isNull(assignees.completedAt),
);

const IS_COUNTED_COMPLETION = and(
  eq(courseCompletions.accountId, assignees.accountId),
  eq(courseCompletions.courseId, assignments.courseId),
  buildCountedCondition(courseCompletions.startedAt, COUNTS_FROM),
);

const IS_COUNTED_LESSON = and(
  eq(lessonProgress.accountId, assignees.accountId),
  eq(lessonProgress.materialId, assignments.materialId),
  buildCountedCondition(lessonProgress.completedAt, COUNTS_FROM),
);

/** Finishes the course assignees within `scope` that have a completion which counts. */
export async function finishCourseAssignees(tx: Executor, scope: SQL | undefined): Promise<void> {
  const selectLatest = (column: typeof courseCompletions.id | typeof courseCompletions.completedAt): SQL =>
    toScalar(
      selectValue(column)
        .from(courseCompletions)
        .where(IS_COUNTED_COMPLETION)
        .orderBy(desc(courseCompletions.startedAt))
        .limit(1),
    );
  const completionId = selectLatest(courseCompletions.id);
  await tx
    .update(assignees)
    .set({ completionId, completedAt: selectLatest(courseCompletions.completedAt) })
    .from(assignments)
    .where(and(IS_UNFINISHED, scope, isNotNull(completionId)));
}

/** Finishes the material assignees within `scope` that have a completion which counts. */
export async function finishMaterialAssignees(tx: Executor, scope: SQL | undefined): Promise<void> {
  const completedAt = toScalar(
    selectValue(lessonProgress.completedAt).from(lessonProgress).where(IS_COUNTED_LESSON),
  );
  await tx
    .update(assignees)
    .set({ completedAt })
    .from(assignments)
    .where(and(IS_UNFINISHED, scope, isNotNull(completedAt)));
}

/** Call after `countsFrom` changes. The completions themselves stay. */
export async function reopenOutdatedAssignees(tx: Executor, assignmentIds: string[]): Promise<void> {
  const courseStartedAt = selectValue(courseCompletions.startedAt)
    .from(courseCompletions)
    .where(eq(courseCompletions.id, assignees.completionId));
  const isCounted = buildCountedCondition(
    sql`coalesce(${courseStartedAt}, ${assignees.completedAt})`,
    COUNTS_FROM,
  );
  await tx
    .update(assignees)
    .set({ completedAt: null, completionId: null })
    .from(assignments)
    .where(
      and(
        eq(assignments.id, assignees.assignmentId),
        equalsAny(assignments.id, assignmentIds),
        not(isCounted),
      ),
    );
}
