import type { Account } from '@sonbit/contract/auth';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { commonErrors } from '../../http/common-errors';
import { isVisibleTo } from './access';
import { buildCountedCondition, selectCourseCountsFrom } from './assignments';
import { courseLessons, courses, lessonProgress } from './tables';

export const IS_ACTIVE_LESSON = not(courseLessons.archived);

export const IS_LESSON_OF_COURSE = and(eq(courseLessons.courseId, courses.id), IS_ACTIVE_LESSON);

/**
 * A course whose lessons are all archived cannot be completed, so it is hidden like an archived course.
 * `exists` would let the planner read the lessons of every course, in place of one lesson for each listed course.
 */
export const HAS_LESSONS = sql`(select true from ${courseLessons} where ${IS_LESSON_OF_COURSE} limit 1)`;

/** After a renewal, only lessons completed since then count. Throws `not_found` unless `account` can see the course. */
export async function hasCompletedAllLessons(
  db: Executor,
  account: Account,
  courseId: string,
): Promise<boolean> {
  const countsFrom = selectCourseCountsFrom(account.id, courseId);
  const lessons = await db
    .select({ isCompleted: buildCountedCondition(lessonProgress.completedAt, countsFrom) })
    .from(courseLessons)
    .innerJoin(courses, eq(courses.id, courseLessons.courseId))
    .leftJoin(
      lessonProgress,
      and(eq(lessonProgress.accountId, account.id), eq(lessonProgress.materialId, courseLessons.materialId)),
    )
    .where(and(eq(courses.id, courseId), isVisibleTo(courses, account), IS_ACTIVE_LESSON));
  if (lessons.length === 0) throw commonErrors.create('not_found');
  return lessons.every(({ isCompleted }) => isCompleted);
}
