import { subMilliseconds } from 'date-fns/subMilliseconds';
import { lte } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { IDLE_TIMEOUT_MS } from './sessions';
import { sessions, throttledAttempts, verificationCodes } from './tables';
import { LONGEST_WINDOW_MS } from './throttle';

// Each function returns the number of rows that it deleted.

export async function pruneSessions({ db, clock }: AppContext): Promise<number> {
  const cutoff = subMilliseconds(clock.now(), IDLE_TIMEOUT_MS);
  const { rowCount } = await db.delete(sessions).where(lte(sessions.lastUsedAt, cutoff));
  return rowCount ?? 0;
}

export async function pruneCodes({ db, clock }: AppContext): Promise<number> {
  const { rowCount } = await db
    .delete(verificationCodes)
    .where(lte(verificationCodes.expiresAt, clock.now()));
  return rowCount ?? 0;
}

export async function pruneThrottledAttempts({ db, clock }: AppContext): Promise<number> {
  const cutoff = subMilliseconds(clock.now(), LONGEST_WINDOW_MS);
  const { rowCount } = await db.delete(throttledAttempts).where(lte(throttledAttempts.attemptedAt, cutoff));
  return rowCount ?? 0;
}
