import { and, count, eq, exists, isNotNull, not, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { buildJsonObject, selectValue, toScalar } from '../../database/subqueries';
import { accounts } from '../auth/tables';
import { isInAudience } from '../catalog/access';
import { buildCountedCondition, selectCourseCountsFrom } from '../catalog/assignments';
import { IS_ACTIVE_LESSON } from '../catalog/course-progress';
import { courseCompletions, courseLessons, courses, lessonProgress } from '../catalog/tables';
import { buildGradedCondition } from './attempt-status';
import { examAttempts, exams } from './tables';

export interface CompletionScope {
  courseIds: string[];
  /** Defaults to every account. */
  accountIds?: string[];
}

/** How far one account is in one course. */
export interface CourseStanding {
  accountId: string;
  courseId: string;
  title: string;
  isArchived: boolean;
  hasExam: boolean;
  lessonCount: number;
  /** These three include the lessons that were completed before `countsFrom`. */
  completedLessonCount: number;
  firstLessonAt: Date;
  lastLessonAt: Date;
  countsFrom: Date | null;
  /** The first passed attempt that counts. */
  pass: { score: number; startedAt: string; submittedAt: string | null; deadline: string | null } | null;
  /** Whether a completion that counts is already stored. */
  isRecorded: boolean;
}

const COUNTS_FROM = selectCourseCountsFrom(accounts.id, courses.id);

const LESSON_COUNT = toScalar(
  selectValue(count())
    .from(courseLessons)
    .where(and(eq(courseLessons.courseId, courses.id), IS_ACTIVE_LESSON)),
).mapWith(Number);

const IS_RECORDED = exists(
  selectValue(courseCompletions.id)
    .from(courseCompletions)
    .where(
      and(
        eq(courseCompletions.accountId, accounts.id),
        eq(courseCompletions.courseId, courses.id),
        buildCountedCondition(courseCompletions.startedAt, COUNTS_FROM),
      ),
    ),
).mapWith(Boolean);

/** Returns a standing for each account and course in which at least one lesson is completed. */
export function listCourseStandings(
  tx: Executor,
  { courseIds, accountIds }: CompletionScope,
  now: Date,
): Promise<CourseStanding[]> {
  const { score, startedAt, submittedAt, deadline } = examAttempts;
  const firstPass = selectValue(buildJsonObject({ score, startedAt, submittedAt, deadline }))
    .from(examAttempts)
    .where(
      and(
        eq(examAttempts.accountId, accounts.id),
        eq(examAttempts.courseId, courses.id),
        examAttempts.passed,
        buildGradedCondition(now),
        buildCountedCondition(startedAt, COUNTS_FROM),
      ),
    )
    .orderBy(startedAt)
    .limit(1);

  return tx
    .select({
      accountId: accounts.id,
      courseId: courses.id,
      title: courses.title,
      isArchived: courses.archived,
      hasExam: isNotNull(exams.id).mapWith(Boolean),
      lessonCount: LESSON_COUNT,
      completedLessonCount: count(),
      firstLessonAt: sql`min(${lessonProgress.completedAt})`.mapWith(lessonProgress.completedAt),
      lastLessonAt: sql`max(${lessonProgress.completedAt})`.mapWith(lessonProgress.completedAt),
      countsFrom: sql`${COUNTS_FROM}`.mapWith(lessonProgress.completedAt),
      pass: toScalar(firstPass),
      isRecorded: IS_RECORDED,
    })
    .from(courses)
    .innerJoin(courseLessons, and(eq(courseLessons.courseId, courses.id), IS_ACTIVE_LESSON))
    .innerJoin(lessonProgress, eq(lessonProgress.materialId, courseLessons.materialId))
    .innerJoin(accounts, eq(accounts.id, lessonProgress.accountId))
    .leftJoin(exams, and(eq(exams.courseId, courses.id), not(exams.archived)))
    .where(
      and(
        equalsAny(courses.id, courseIds),
        accountIds && equalsAny(lessonProgress.accountId, accountIds),
        isNotNull(lessonProgress.completedAt),
        isInAudience(courses, accounts),
      ),
    )
    .groupBy(accounts.id, courses.id, exams.id);
}
