import { and, eq } from 'drizzle-orm';
import { insertInBatches } from '../../database/batches';
import { updateStatistics } from '../../database/planner';
import { equalsAny } from '../../database/queries';
import { selectValue, toJsonArray } from '../../database/subqueries';
import type { ImportRun } from '../../import/section';
import { runCompletionCheck } from '../catalog/completion-checks';
import { courseLessons, courses, materials } from '../catalog/tables';
import { recordCourseCompletions } from '../exams/course-completions';

type LessonLookup = (key: string, orgId: string | null) => string[] | undefined;

/** The lookup returns the stored lesson ids of a course, in order. */
export async function createLessonLookup(run: ImportRun, courseKeys: string[]): Promise<LessonLookup> {
  const lessonIds = toJsonArray(
    selectValue(courseLessons.materialId)
      .from(courseLessons)
      .where(eq(courseLessons.courseId, courses.id))
      .orderBy(courseLessons.position),
  );
  const rows = await run.tx
    .select({ key: courses.key, orgId: courses.orgId, lessonIds })
    .from(courses)
    .where(equalsAny(courses.key, courseKeys));
  const lessonIdsByScopedKey = new Map(rows.map((row) => [`${row.orgId}/${row.key}`, row.lessonIds]));
  return (key, orgId) => lessonIdsByScopedKey.get(`${orgId}/${key}`);
}

export async function replaceLessons(
  run: ImportRun,
  lessonLists: { courseId: string; lessonIds: string[] }[],
): Promise<void> {
  const courseIds = lessonLists.map(({ courseId }) => courseId);
  await run.tx.delete(courseLessons).where(equalsAny(courseLessons.courseId, courseIds));
  const archivedLessons = await run.tx
    .select({ id: materials.id })
    .from(materials)
    .where(
      and(
        materials.archived,
        equalsAny(
          materials.id,
          lessonLists.flatMap(({ lessonIds }) => lessonIds),
        ),
      ),
    );
  const archivedIds = new Set(archivedLessons.map(({ id }) => id));
  const rows = lessonLists.flatMap(({ courseId, lessonIds }) =>
    lessonIds.map((materialId, position) => ({
      courseId,
      materialId,
      position,
      archived: archivedIds.has(materialId),
    })),
  );
  await insertInBatches(run.tx, courseLessons, rows);
  await updateStatistics(run.tx, courseLessons, ['courseId', 'materialId', 'archived']);
}

/** Runs after all sections, so that archiving a lesson and adding its replacement completes nothing. */
export async function recordPendingCompletions(run: ImportRun): Promise<void> {
  const changedCourses = await run.tx
    .update(courses)
    .set({ completionCheckPending: false })
    .where(eq(courses.completionCheckPending, true))
    .returning({ id: courses.id });
  if (changedCourses.length === 0) return;
  const courseIds = changedCourses.map(({ id }) => id);
  await runCompletionCheck(run, (tx, now) => recordCourseCompletions(tx, { courseIds }, now));
}
