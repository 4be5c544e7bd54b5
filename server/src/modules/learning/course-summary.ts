import type { CourseSummary } from '@sonbit/contract/learning';
import { computeCompletionPercent, isCounted } from '@sonbit/contract/learning-rules';
import { and, eq, max, not, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { buildJsonObject, type JsonRow, selectValue, toJsonArray, toScalar } from '../../database/subqueries';
import { formatIsoTimestamp, keepJsonTimestamp } from '../../database/timestamps';
import { IS_LESSON_OF_COURSE } from '../catalog/course-progress';
import { courseLessons, courses, lessonProgress } from '../catalog/tables';
import { buildGradedCondition } from '../exams/attempt-status';
import { examAttempts, exams } from '../exams/tables';
import { getFileUrl } from '../files/urls';
import { ACCOUNT_ID, NOW } from './catalog-sql';
import { type AssignedStudy, findAssignment } from './study-plan';

export const IS_EXAM_OF_COURSE = and(eq(exams.courseId, courses.id), not(exams.archived));

const LESSON_COMPLETED_AT = toScalar(
  selectValue(keepJsonTimestamp(lessonProgress.completedAt))
    .from(lessonProgress)
    .where(
      and(eq(lessonProgress.accountId, ACCOUNT_ID), eq(lessonProgress.materialId, courseLessons.materialId)),
    ),
);

// An array, because a list of courses holds hundreds of them.
const LESSON_JSON = sql<
  [id: string, completedAt: string | null]
>`json_build_array(${courseLessons.materialId}, ${LESSON_COMPLETED_AT})`;

const LAST_PASS_STARTED_AT = toScalar(
  selectValue(max(examAttempts.startedAt))
    .from(examAttempts)
    .where(
      and(
        eq(examAttempts.accountId, ACCOUNT_ID),
        eq(examAttempts.courseId, courses.id),
        examAttempts.passed,
        buildGradedCondition(NOW),
      ),
    ),
);

const COURSE_FIELDS = {
  id: courses.id,
  orgId: courses.orgId,
  title: courses.title,
  fieldTag: courses.fieldTag,
  coverFileId: courses.coverFileId,
  lessons: toJsonArray(
    selectValue(LESSON_JSON).from(courseLessons).where(IS_LESSON_OF_COURSE).orderBy(courseLessons.position),
  ),
  examId: toScalar(selectValue(exams.id).from(exams).where(IS_EXAM_OF_COURSE)),
  lastPassStartedAt: formatIsoTimestamp(LAST_PASS_STARTED_AT),
};
export type CourseRow = JsonRow<typeof COURSE_FIELDS>;

export const COURSE_JSON = buildJsonObject(COURSE_FIELDS);

export function toCourseSummary(
  { id, orgId, title, fieldTag, examId, coverFileId, lessons, lastPassStartedAt }: CourseRow,
  plan: AssignedStudy,
  { settings }: AppContext,
): CourseSummary {
  const assignment = findAssignment(plan, id);
  const completedLessons = lessons.filter(([, completedAt]) =>
    isCounted(completedAt, assignment?.countsFrom),
  );
  return {
    id,
    orgId,
    title,
    fieldTag,
    examId,
    assignment,
    coverUrl: coverFileId && getFileUrl(settings, coverFileId),
    lessonIds: lessons.map(([lessonId]) => lessonId),
    completedLessonIds: completedLessons.map(([lessonId]) => lessonId),
    completedLessonCount: completedLessons.length,
    completionPercent: computeCompletionPercent(completedLessons.length, lessons.length),
    examPassed: isCounted(lastPassStartedAt, assignment?.countsFrom),
  };
}
