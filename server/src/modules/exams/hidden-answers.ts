import { and, eq, notExists, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { buildCountedCondition, selectCourseCountsFrom } from '../catalog/assignments';
import { buildGradedCondition } from './attempt-status';
import { examAttempts, exams } from './tables';

/**
 * A condition on `exams`: true if the exam has `hideAnswersUntilPassed` and the account has not passed it.
 * A pass from before a renewed assignment does not count.
 */
export function buildAnswersHiddenCondition(db: Executor, accountId: string, now: Date): SQL<boolean> {
  const passedAttempts = db
    .select({ id: examAttempts.id })
    .from(examAttempts)
    .where(
      and(
        eq(examAttempts.accountId, accountId),
        eq(examAttempts.examId, exams.id),
        eq(examAttempts.passed, true),
        buildGradedCondition(now),
        buildCountedCondition(examAttempts.startedAt, selectCourseCountsFrom(accountId, exams.courseId)),
      ),
    );
  return sql`(${exams.hideAnswersUntilPassed} is true and ${notExists(passedAttempts)})`;
}

export async function areAnswersHidden(
  db: Executor,
  { accountId, examId }: { accountId: string; examId: string },
  now: Date,
): Promise<boolean> {
  const isHidden = buildAnswersHiddenCondition(db, accountId, now);
  return (await db.$count(exams, and(eq(exams.id, examId), isHidden))) > 0;
}
