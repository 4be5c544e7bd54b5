import { max as getLatestDate } from 'date-fns/max';
import { min as getEarliestDate } from 'date-fns/min';
import { and, sql } from 'drizzle-orm';
import { splitIntoBatches } from '../../database/batches';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { finishCourseAssignees } from '../catalog/finish-assignees';
import { assignees, assignments, courseCompletions, courseProgress } from '../catalog/tables';
import { issueCourseCertificates } from './course-certificates';
import { type CompletionScope, type CourseStanding, listCourseStandings } from './course-standings';

/** An attempt starts only at 100%, so a pass stands even if the course has since gained a lesson or been archived. */
function hasReachedLastLesson({
  pass,
  isArchived,
  completedLessonCount,
  lessonCount,
}: CourseStanding): boolean {
  return pass !== null || (!isArchived && completedLessonCount === lessonCount);
}

function isFinished({ pass, hasExam, firstLessonAt, countsFrom }: CourseStanding): boolean {
  return (pass !== null || !hasExam) && (countsFrom === null || firstLessonAt >= countsFrom);
}

function buildCompletion(standing: CourseStanding): typeof courseCompletions.$inferInsert {
  const { accountId, courseId, title, firstLessonAt, lastLessonAt, pass } = standing;
  return {
    accountId,
    courseId,
    title,
    startedAt: getEarliestDate([firstLessonAt, pass?.startedAt ?? firstLessonAt]),
    completedAt: getLatestDate([lastLessonAt, pass?.submittedAt ?? pass?.deadline ?? lastLessonAt]),
    score: pass?.score,
  };
}

async function saveCourseProgress(
  tx: Executor,
  standings: CourseStanding[],
  changes: { lastStudiedAt?: null } = {},
): Promise<void> {
  const lessonsCompletedAt = sql`coalesce(${courseProgress.lessonsCompletedAt}, excluded.lessons_completed_at)`;
  for (const batch of splitIntoBatches(standings)) {
    await tx
      .insert(courseProgress)
      .values(
        batch.map(({ accountId, courseId, lastLessonAt }) => ({
          accountId,
          courseId,
          lessonsCompletedAt: lastLessonAt,
        })),
      )
      .onConflictDoUpdate({
        target: [courseProgress.accountId, courseProgress.courseId],
        set: { ...changes, lessonsCompletedAt },
      });
  }
}

/**
 * Stores, for each account and course of `scope`, that it reached 100%, that it was completed (its exam, if any,
 * is also passed) with its certificate, and which assignments that finishes. Idempotent. Call after anything that can
 * complete a course: a completed lesson, a graded attempt, or a change of its content.
 */
export async function recordCourseCompletions(
  tx: Executor,
  scope: CompletionScope,
  now: Date,
): Promise<void> {
  const { courseIds, accountIds } = scope;
  if (courseIds.length === 0) return;
  const standings = (await listCourseStandings(tx, scope, now)).filter(hasReachedLastLesson);
  await saveCourseProgress(
    tx,
    standings.filter((standing) => !isFinished(standing)),
  );

  const finishedStandings = standings.filter(isFinished);
  if (finishedStandings.length === 0) return;
  await saveCourseProgress(tx, finishedStandings, { lastStudiedAt: null });
  const completions = finishedStandings.filter(({ isRecorded }) => !isRecorded).map(buildCompletion);
  for (const batch of splitIntoBatches(completions)) {
    const insertedRows = await tx
      .insert(courseCompletions)
      .values(batch)
      .onConflictDoNothing()
      .returning({ id: courseCompletions.id });
    const completionIds = insertedRows.map(({ id }) => id);
    await issueCourseCertificates(tx, completionIds, now);
  }
  await finishCourseAssignees(
    tx,
    and(equalsAny(assignments.courseId, courseIds), accountIds && equalsAny(assignees.accountId, accountIds)),
  );
}
