import type { Account } from '@sonbit/contract/auth';
import type { Course, CourseExam, CourseSummary, MaterialSummary } from '@sonbit/contract/learning';
import { computeCompletionPercent } from '@sonbit/contract/learning-rules';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { defineSqlQuery } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import type { Settings } from '../../settings';
import { buildGradedCondition } from '../exams/attempt-status';
import { getFileUrl } from '../files/urls';
import { defineCatalogList } from './catalog-list';
import {
  ACCOUNT_ID,
  type Catalog,
  getViewerValues,
  IS_ITEM_VISIBLE,
  NOW,
  selectAssignment,
} from './catalog-sql';
import { MATERIAL_SUMMARY_JSON } from './materials';

// A course whose lessons are all archived cannot be completed, so it is hidden like an archived course.
const COURSES_WITH_LESSONS = sql`(select * from courses where active_lesson_ids <> '{}')`;

const COMPLETED_LESSON_COUNT = sql`(
  select count(completed_at) from lesson_progress
  where account_id = ${ACCOUNT_ID} and material_id = any(item.active_lesson_ids)
)`;
const EXAM_ID = sql`(select id from exams where course_id = item.id and not archived)`;
const IS_EXAM_PASSED = sql`exists (
  select from exam_attempts
  where account_id = ${ACCOUNT_ID} and course_id = item.id and passed and ${buildGradedCondition(NOW)}
)`;

export const COURSE_CATALOG: Catalog = {
  table: COURSES_WITH_LESSONS,
  assignmentColumn: sql`course_id`,
  isFinished: sql`${COMPLETED_LESSON_COUNT} = cardinality(item.active_lesson_ids)
    and (${EXAM_ID} is null or ${IS_EXAM_PASSED})`,
};

export type CourseSummaryRow = Omit<CourseSummary, 'coverUrl' | 'completionPercent'> & {
  coverFileId: string | null;
};

/** A `CourseSummaryRow` of the row aliased `item`. */
export const COURSE_SUMMARY_JSON = sql`json_build_object(
  'id', item.id, 'orgId', item.org_id, 'title', item.title, 'fieldTag', item.field_tag,
  'coverFileId', item.cover_file_id, 'lessonIds', item.active_lesson_ids,
  'assignment', ${selectAssignment(COURSE_CATALOG)},
  'completedLessonCount', ${COMPLETED_LESSON_COUNT}, 'examId', ${EXAM_ID}, 'examPassed', ${IS_EXAM_PASSED}
)`;

export function toCourseSummary(
  settings: Settings,
  { coverFileId, ...row }: CourseSummaryRow,
): CourseSummary {
  return {
    ...row,
    coverUrl: coverFileId && getFileUrl(settings, coverFileId),
    completionPercent: computeCompletionPercent(row.completedLessonCount, row.lessonIds.length),
  };
}

const listCourseRows = defineCatalogList<CourseSummaryRow>('courses', {
  catalog: COURSE_CATALOG,
  summaryJson: COURSE_SUMMARY_JSON,
});

export async function listCourses(
  context: AppContext,
  account: Account,
  query: PageQuery & { q?: string },
): Promise<Page<CourseSummary>> {
  const { items, nextCursor } = await listCourseRows(context, account, query);
  return { items: items.map((row) => toCourseSummary(context.settings, row)), nextCursor };
}

interface CourseRow {
  summary: CourseSummaryRow;
  description: string;
  lessons: MaterialSummary[] | null;
  exam: Omit<CourseExam, 'unlocked'> | null;
}

const selectCourse = defineSqlQuery<CourseRow>(
  'get_course',
  sql`with course as (
      select item.*, ${COURSE_SUMMARY_JSON} as summary from ${COURSES_WITH_LESSONS} item
      where item.id = ${sql.placeholder('courseId')} and ${IS_ITEM_VISIBLE}
    )
    select
      summary,
      description,
      (
        select json_agg(${MATERIAL_SUMMARY_JSON} order by array_position(course.active_lesson_ids, item.id))
        from materials item where item.id = any(course.active_lesson_ids)
      ) as lessons,
      (
        select json_build_object(
          'id', id, 'title', title, 'passScore', pass_score, 'timeLimitMin', time_limit_min,
          'questionCount', question_count,
          'openAttemptId', (
            select id from exam_attempts
            where account_id = ${ACCOUNT_ID} and exam_id = exams.id and not ${buildGradedCondition(NOW)}
            limit 1
          )
        )
        from exams where course_id = course.id and not archived
      ) as exam
    from course`,
);

export async function getCourse(
  { db, clock, settings }: AppContext,
  account: Account,
  courseId: string,
): Promise<Course> {
  const [row] = await selectCourse(db, { ...getViewerValues(account, clock.now()), courseId });
  const { summary: summaryRow, description, lessons, exam } = requireFound(row);
  const summary = toCourseSummary(settings, summaryRow);
  return {
    ...summary,
    description,
    lessons: lessons ?? [],
    exam: exam && { ...exam, unlocked: summary.completionPercent === 100 },
  };
}
