import type { Account } from '@sonbit/contract/auth';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { definePreparedQuery } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { acquireCompletionLock } from '../catalog/completion-checks';
import { finishMaterialAssignees } from '../catalog/finish-assignees';
import {
  assignees,
  assignments,
  courseLessons,
  courseProgress,
  type lessonProgress,
  materials,
} from '../catalog/tables';
import { recordCourseCompletions } from '../exams/course-completions';
import { getViewerValues, VIEWERS } from './catalog-sql';
import { HOLDING_COURSE_IDS, IS_REQUESTED_MATERIAL } from './materials';
import { chooseCourseId, getLessonCountsFrom, STUDY_PLAN_JSON } from './study-plan';

/** How one lesson relates to an account's courses and assignments. */
interface LessonContext {
  /** Of the visible courses that hold the lesson, the one that the account is taking. */
  currentCourseId: string | null;
  /** Whether that course is started and unfinished. */
  isCourseInProgress: boolean;
  countsFrom: string | null;
}

const getContextQuery = definePreparedQuery((db) =>
  db
    .select({ plan: STUDY_PLAN_JSON, courseIds: HOLDING_COURSE_IDS })
    .from(materials)
    .crossJoin(VIEWERS)
    .where(IS_REQUESTED_MATERIAL)
    .prepare('lesson_context'),
);

/** `reportedCourseId` is ignored unless that course holds the lesson, which an offline report cannot know. */
export async function getLessonContext(
  { db, clock }: AppContext,
  account: Account,
  materialId: string,
  reportedCourseId: string | undefined,
): Promise<LessonContext> {
  const [row] = await getContextQuery(db).execute({
    ...getViewerValues({ account, now: clock.now() }),
    materialId,
  });
  const { plan, courseIds } = requireFound(row);
  const currentCourseId = courseIds.find((id) => id === reportedCourseId) ?? chooseCourseId(plan, courseIds);
  return {
    currentCourseId,
    isCourseInProgress: plan.startedCourseIds.some((id) => id === currentCourseId),
    countsFrom: getLessonCountsFrom(plan, materialId),
  };
}

/** Carries a lesson's saved progress over to its courses and assignments. */
export async function recordCourseStudy(
  tx: Executor,
  { accountId, materialId, completedAt, updatedAt }: typeof lessonProgress.$inferSelect,
  currentCourseId: string | null,
  now: Date,
): Promise<void> {
  if (currentCourseId) {
    await tx
      .insert(courseProgress)
      .values({ accountId, courseId: currentCourseId, lastStudiedAt: updatedAt })
      .onConflictDoUpdate({
        target: [courseProgress.accountId, courseProgress.courseId],
        set: { lastStudiedAt: sql`greatest(${courseProgress.lastStudiedAt}, excluded.last_studied_at)` },
      });
  }
  if (!completedAt) return;
  await acquireCompletionLock(tx);
  const holdingCourses = await tx
    .select({ id: courseLessons.courseId })
    .from(courseLessons)
    .where(eq(courseLessons.materialId, materialId));
  const courseIds = holdingCourses.map(({ id }) => id);
  await recordCourseCompletions(tx, { courseIds, accountIds: [accountId] }, now);
  await finishMaterialAssignees(
    tx,
    and(eq(assignees.accountId, accountId), eq(assignments.materialId, materialId)),
  );
}
