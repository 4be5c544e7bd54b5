import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { and, count, eq, gt, max } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { insertInBatches } from '../../database/batches';
import type { Executor } from '../../database/connection';
import { getOnlyRow, lockKey } from '../../database/queries';
import type { ApiError } from '../../http/api-error';
import type { Settings } from '../../settings';
import { computeSignature } from '../../signature';
import { authErrors } from './errors';
import { throttledAttempts } from './tables';

export const LONGEST_WINDOW_MS = millisecondsInDay;
const HOURLY_LIMIT = { maximum: 10 };
const PASSWORD_BACKOFF = { freeAttempts: 5, firstDelayMs: 5000, maxDelayMs: 15 * millisecondsInMinute };

type Action = typeof throttledAttempts.$inferSelect.action;

interface Policy {
  windowMs: number;
  findError(attemptCount: number, elapsedMs: number): ApiError | false;
}

function findBackoffError(attemptCount: number, elapsedMs: number): ApiError | false {
  const { freeAttempts, firstDelayMs, maxDelayMs } = PASSWORD_BACKOFF;
  if (attemptCount < freeAttempts) return false;
  const remainingMs = Math.min(firstDelayMs * 2 ** (attemptCount - freeAttempts), maxDelayMs) - elapsedMs;
  return (
    remainingMs > 0 &&
    authErrors.create('too_many_password_attempts', { seconds: Math.ceil(remainingMs / 1000) })
  );
}

function createHourlyPolicy(errorCode: 'too_many_code_attempts' | 'too_many_codes'): Policy {
  return {
    windowMs: millisecondsInHour,
    findError: (attemptCount) =>
      attemptCount >= HOURLY_LIMIT.maximum && authErrors.create(errorCode, HOURLY_LIMIT),
  };
}

const POLICIES: Record<Action, Policy> = {
  'check-password': { windowMs: LONGEST_WINDOW_MS, findError: findBackoffError },
  'check-code': createHourlyPolicy('too_many_code_attempts'),
  'send-code': createHourlyPolicy('too_many_codes'),
};

function hashSubject(settings: Settings, authSubject: string): string {
  return computeSignature(settings, ['throttle', authSubject]);
}

/** Runs `attempt` unless the subject is over its limit. An `undefined` result counts against the limit. */
export function runThrottled<Result>(
  { db, clock, settings }: AppContext,
  { action, authSubject }: { action: Action; authSubject: string },
  attempt: (tx: Executor) => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const subjectHash = hashSubject(settings, authSubject);
  const { windowMs, findError } = POLICIES[action];
  return db.transaction(async (tx) => {
    await lockKey(tx, subjectHash);
    const now = clock.now();
    const { attemptCount, lastAttemptAt } = getOnlyRow(
      await tx
        .select({ attemptCount: count(), lastAttemptAt: max(throttledAttempts.attemptedAt) })
        .from(throttledAttempts)
        .where(
          and(
            eq(throttledAttempts.subjectHash, subjectHash),
            eq(throttledAttempts.action, action),
            gt(throttledAttempts.attemptedAt, new Date(now.getTime() - windowMs)),
          ),
        ),
    );
    const error = findError(attemptCount, now.getTime() - (lastAttemptAt?.getTime() ?? 0));
    if (error) throw error;

    const result = await attempt(tx);
    if (result === undefined)
      await tx.insert(throttledAttempts).values({ subjectHash, action, attemptedAt: now });
    return result;
  });
}

export async function countCodeRequest(context: AppContext, authSubject: string): Promise<void> {
  await runThrottled(context, { action: 'send-code', authSubject }, async () => undefined);
}

/** Gives an account's new address the wrong codes of its previous one, so that a change resets no count. */
export async function copyCodeAttempts(
  tx: Executor,
  settings: Settings,
  { previousSubject, newSubject }: { previousSubject: string; newSubject: string },
): Promise<void> {
  const { subjectHash, action, attemptedAt } = throttledAttempts;
  const selectAttempts = (authSubject: string) =>
    tx
      .select({ action, attemptedAt })
      .from(throttledAttempts)
      .where(and(eq(subjectHash, hashSubject(settings, authSubject)), eq(action, 'check-code')));
  // After a change back, the new address already has some of them.
  const attempts = await selectAttempts(previousSubject).exceptAll(selectAttempts(newSubject));
  const copies = attempts.map((attempt) => ({ ...attempt, subjectHash: hashSubject(settings, newSubject) }));
  await insertInBatches(tx, throttledAttempts, copies);
}

/** Clears one action's count, or every count when `action` is omitted. */
export async function clearAttempts(
  tx: Executor,
  settings: Settings,
  authSubject: string,
  action?: Action,
): Promise<void> {
  await tx
    .delete(throttledAttempts)
    .where(
      and(
        eq(throttledAttempts.subjectHash, hashSubject(settings, authSubject)),
        action && eq(throttledAttempts.action, action),
      ),
    );
}
