import type { Account } from '@sonbit/contract/auth';
import type { Course } from '@sonbit/contract/learning';
import { and, eq, not, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../database/queries';
import { buildJsonObject, selectValue, toJsonArray, toScalar } from '../../database/subqueries';
import { requireFound } from '../../http/common-errors';
import { isVisibleTo } from '../catalog/access';
import { buildCountedCondition, selectCourseCountsFrom } from '../catalog/assignments';
import { HAS_LESSONS } from '../catalog/course-progress';
import { courseCompletions, courseLessons, courses, materials } from '../catalog/tables';
import { buildGradedCondition } from '../exams/attempt-status';
import { selectCourseCertificateId } from '../exams/course-certificates';
import { examAttempts, exams } from '../exams/tables';
import { defineCatalogList } from './catalog-list';
import { ACCOUNT_ID, getViewerValues, NOW, VIEWER, VIEWERS } from './catalog-sql';
import { COURSE_JSON, IS_EXAM_OF_COURSE, toCourseSummary } from './course-summary';
import { MATERIAL_JSON, toLessonSummary } from './material-summary';
import { STUDY_PLAN_JSON } from './study-plan';

export const listCourses = defineCatalogList('courses', {
  table: courses,
  rowJson: COURSE_JSON,
  filter: HAS_LESSONS,
  listPinnedIds: (plan) => plan.pinnedCourseIds,
  toSummary: toCourseSummary,
});

const EXAM_JSON = buildJsonObject({
  id: exams.id,
  title: exams.title,
  passScore: exams.passScore,
  timeLimitMin: exams.timeLimitMin,
  questionCount: exams.questionCount,
  openAttemptId: toScalar(
    selectValue(examAttempts.id)
      .from(examAttempts)
      .where(
        and(
          eq(examAttempts.accountId, ACCOUNT_ID),
          eq(examAttempts.examId, exams.id),
          not(buildGradedCondition(NOW)),
        ),
      )
      .limit(1),
  ),
});

const CERTIFICATE_ID = selectCourseCertificateId(
  and(
    eq(courseCompletions.accountId, ACCOUNT_ID),
    eq(courseCompletions.courseId, courses.id),
    buildCountedCondition(
      courseCompletions.startedAt,
      selectCourseCountsFrom(courseCompletions.accountId, courseCompletions.courseId),
    ),
  ),
);

const getCourseQuery = definePreparedQuery((db) =>
  db
    .select({
      plan: STUDY_PLAN_JSON,
      course: COURSE_JSON,
      description: courses.description,
      lessons: toJsonArray(
        selectValue(MATERIAL_JSON)
          .from(courseLessons)
          .innerJoin(materials, eq(materials.id, courseLessons.materialId))
          .where(and(eq(courseLessons.courseId, courses.id), not(materials.archived)))
          .orderBy(courseLessons.position),
      ),
      exam: toScalar(selectValue(EXAM_JSON).from(exams).where(IS_EXAM_OF_COURSE)),
      certificateId: CERTIFICATE_ID,
    })
    .from(courses)
    .crossJoin(VIEWERS)
    .where(and(eq(courses.id, sql.placeholder('courseId')), isVisibleTo(courses, VIEWER), HAS_LESSONS))
    .prepare('get_course'),
);

export async function getCourse(context: AppContext, account: Account, courseId: string): Promise<Course> {
  const [row] = await getCourseQuery(context.db).execute({
    ...getViewerValues({ account, now: context.clock.now() }),
    courseId,
  });
  const { plan, course, description, lessons, exam, certificateId } = requireFound(row);
  const summary = toCourseSummary(course, plan, context);
  return {
    ...summary,
    description,
    certificateId,
    lessons: lessons.map((lesson) => toLessonSummary(lesson, plan, courseId)),
    exam: exam && { ...exam, unlocked: summary.completionPercent === 100 },
  };
}
