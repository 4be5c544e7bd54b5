import type { Account } from '@sonbit/contract/auth';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { commonErrors } from '../../http/common-errors';
import { isVisibleTo } from './access';
import { courses, lessonProgress } from './tables';

/** Throws `not_found` unless `account` can see the course. */
export async function hasCompletedAllLessons(
  db: Executor,
  account: Account,
  courseId: string,
): Promise<boolean> {
  const [course] = await db
    .select({ lessonIds: courses.activeLessonIds })
    .from(courses)
    .where(and(eq(courses.id, courseId), isVisibleTo(courses, account)));
  if (!course || course.lessonIds.length === 0) throw commonErrors.create('not_found');
  const completedCount = await db.$count(
    lessonProgress,
    and(
      eq(lessonProgress.accountId, account.id),
      equalsAny(lessonProgress.materialId, course.lessonIds),
      isNotNull(lessonProgress.completedAt),
    ),
  );
  return completedCount === course.lessonIds.length;
}
