import { addSeconds } from 'date-fns/addSeconds';
import { type SQL, sql } from 'drizzle-orm';
import { type AttemptRow, examAttempts } from './tables';

// An attempt is graded once it is submitted, or once its deadline and the grace period have passed.
// That depends only on the time, so no job has to close abandoned attempts.

const GRACE_PERIOD_SECONDS = 10;

/** Returns when the attempt ended, or null while it is open. */
export function getGradedAt(
  { submittedAt, deadline }: Pick<AttemptRow, 'submittedAt' | 'deadline'>,
  now: Date,
): Date | null {
  if (submittedAt) return submittedAt;
  return deadline && addSeconds(deadline, GRACE_PERIOD_SECONDS) < now ? deadline : null;
}

/** `getGradedAt(...) !== null` as a condition on `exam_attempts`. */
export function buildGradedCondition(now: SQL | Date): SQL {
  const gracePeriod = sql.raw(`interval '${GRACE_PERIOD_SECONDS} seconds'`);
  const { submittedAt, deadline } = examAttempts;
  return sql`(${submittedAt} is not null or coalesce(${deadline} + ${gracePeriod} < ${now}, false))`;
}
