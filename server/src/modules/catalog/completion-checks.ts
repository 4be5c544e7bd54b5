// A learner's transaction and an import can each check for completions before the other's rows are committed,
// and then neither finds one. So the import repeats its check when both have committed.
import { sql } from 'drizzle-orm';
import { ADVISORY_LOCKS, type Executor } from '../../database/connection';
import type { ImportRun, TransactionAction } from '../../import/section';

/** Call before a learner's transaction reads courses or assignments to check what its study completes. */
export async function acquireCompletionLock(tx: Executor): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${ADVISORY_LOCKS.completion})`);
}

/** `tx` must hold no row lock, because a holder of the completion lock could be waiting for it. */
async function waitForCompletionLockHolders(tx: Executor): Promise<void> {
  await tx.execute(sql`select pg_advisory_lock(${ADVISORY_LOCKS.completion})`);
  await tx.execute(sql`select pg_advisory_unlock(${ADVISORY_LOCKS.completion})`);
}

/** Runs the idempotent `checkCompletions` in the import's transaction, and again after its commit. */
export async function runCompletionCheck(run: ImportRun, checkCompletions: TransactionAction): Promise<void> {
  await checkCompletions(run.tx, run.now);
  run.runAfterCommit(async (tx, now) => {
    await waitForCompletionLockHolders(tx);
    await checkCompletions(tx, now);
  });
}
