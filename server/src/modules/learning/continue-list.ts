import type { ContinueItem } from '@sonbit/contract/learning';
import { CONTINUE_LIMIT } from '@sonbit/contract/learning-rules';
import { and, desc, eq, sql } from 'drizzle-orm';
import { buildJsonObject, type JsonRow, selectValue, toJsonArray, toScalar } from '../../database/subqueries';
import { isVisibleTo } from '../catalog/access';
import { buildCountedCondition, selectCourseCountsFrom } from '../catalog/assignments';
import { IS_ACTIVE_LESSON } from '../catalog/course-progress';
import {
  courseLessons,
  courseProgress,
  courses,
  IS_LESSON_IN_PROGRESS,
  lessonProgress,
  materials,
} from '../catalog/tables';
import { ACCOUNT_ID, VIEWER } from './catalog-sql';
import { MATERIAL_JSON, STARTED_MATERIAL_JSON, toMaterialSummary } from './material-summary';
import type { AssignedStudy } from './study-plan';

const COUNTS_FROM = selectCourseCountsFrom(ACCOUNT_ID, courseProgress.courseId);

/** The lesson of a course that is in progress, or else its first unfinished one. */
const NEXT_LESSON_ID = selectValue(courseLessons.materialId)
  .from(courseLessons)
  .leftJoin(
    lessonProgress,
    and(eq(lessonProgress.accountId, ACCOUNT_ID), eq(lessonProgress.materialId, courseLessons.materialId)),
  )
  .where(
    and(
      eq(courseLessons.courseId, courseProgress.courseId),
      IS_ACTIVE_LESSON,
      sql`(${buildCountedCondition(lessonProgress.completedAt, COUNTS_FROM)}) is not true`,
    ),
  )
  .orderBy(
    sql`case when ${IS_LESSON_IN_PROGRESS} then ${lessonProgress.updatedAt} end desc nulls last`,
    courseLessons.position,
  )
  .limit(1);

export const CONTINUE_FIELDS = {
  startedLessons: toJsonArray(
    selectValue(STARTED_MATERIAL_JSON)
      .from(lessonProgress)
      .innerJoin(materials, eq(materials.id, lessonProgress.materialId))
      .where(
        and(eq(lessonProgress.accountId, ACCOUNT_ID), IS_LESSON_IN_PROGRESS, isVisibleTo(materials, VIEWER)),
      )
      .orderBy(desc(lessonProgress.updatedAt))
      .limit(CONTINUE_LIMIT),
  ),
  nextLessons: toJsonArray(
    selectValue(
      buildJsonObject({
        courseId: courseProgress.courseId,
        lastStudiedAt: courseProgress.lastStudiedAt,
        lesson: toScalar(selectValue(MATERIAL_JSON).from(materials).where(eq(materials.id, NEXT_LESSON_ID))),
      }),
    )
      .from(courseProgress)
      .where(
        and(
          eq(courseProgress.accountId, ACCOUNT_ID),
          // Skips the courses in which only the exam is left.
          sql`${courseProgress.lastStudiedAt} > coalesce(${courseProgress.lessonsCompletedAt}, '-infinity')`,
          selectValue(isVisibleTo(courses, VIEWER))
            .from(courses)
            .where(eq(courses.id, courseProgress.courseId)),
        ),
      )
      .orderBy(desc(courseProgress.lastStudiedAt))
      .limit(CONTINUE_LIMIT),
  ),
};

/** Lists the unfinished lessons and the next lesson of each course in progress, most recently studied first. */
export function buildContinueList(
  { startedLessons, nextLessons }: JsonRow<typeof CONTINUE_FIELDS>,
  plan: AssignedStudy,
): ContinueItem[] {
  const candidates = [
    ...nextLessons.flatMap(({ lesson, courseId, lastStudiedAt }) =>
      lesson ? [{ lesson, courseId, lastStudiedAt }] : [],
    ),
    ...startedLessons.map((lesson) => ({ lesson, courseId: null, lastStudiedAt: null })),
  ];
  return candidates
    .filter(({ lesson }, index) => index === candidates.findIndex((other) => other.lesson.id === lesson.id))
    .flatMap(({ lesson, courseId, lastStudiedAt }) => {
      const item = Object.assign(toMaterialSummary(lesson, plan), { courseId });
      // Neither time is set for a lesson that was started only before its renewal.
      const studiedAt = item.progress?.updatedAt ?? lastStudiedAt;
      return studiedAt ? [{ item, studiedAt }] : [];
    })
    .sort((a, b) => Date.parse(b.studiedAt) - Date.parse(a.studiedAt))
    .slice(0, CONTINUE_LIMIT)
    .map(({ item }) => item);
}
