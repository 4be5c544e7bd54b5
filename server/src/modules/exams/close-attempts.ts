import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { acquireCompletionLock } from '../catalog/completion-checks';
import { recordCourseCompletions } from './course-completions';
import { examAttempts } from './tables';

/** Ends the attempts that satisfy `condition` at `now` or their earlier deadline, and records what they complete. */
export function closeAttempts(db: Executor, condition: SQL | undefined, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    const { accountId, courseId, passed } = examAttempts;
    const closedAttempts = await tx
      .update(examAttempts)
      .set({ submittedAt: sql`least(${now}, ${examAttempts.deadline})` })
      .where(condition)
      .returning({ accountId, courseId, passed });
    const passes = closedAttempts.filter((attempt) => attempt.passed);
    if (passes.length === 0) return;
    await acquireCompletionLock(tx);
    const scope = {
      accountIds: passes.map((pass) => pass.accountId),
      courseIds: passes.map((pass) => pass.courseId),
    };
    await recordCourseCompletions(tx, scope, now);
  });
}
