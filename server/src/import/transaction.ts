import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { ADVISORY_LOCKS, type Database, type Executor } from '../database/connection';
import { isConnectionError, TransactionQueueTimeoutError, UnconfirmedCommitError } from '../database/errors';
import { getOnlyRow } from '../database/queries';

const LOCK_TIMEOUT_MS = 600_000;
const LOCK_POLL_INTERVAL_MS = 200;

/** Polls, because another import can outlast the connection's lock and query timeouts. */
async function acquireImportLock(tx: Executor): Promise<void> {
  const deadlineMs = performance.now() + LOCK_TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const { rows } = await tx.execute(
      sql`select pg_try_advisory_xact_lock(${ADVISORY_LOCKS.import}) as acquired`,
    );
    if (getOnlyRow(rows).acquired) return;
    await delay(LOCK_POLL_INTERVAL_MS);
  }
  throw new TransactionQueueTimeoutError();
}

async function isKnownCommitted(db: Database, transactionId: unknown): Promise<boolean> {
  try {
    const { rows } = await db.execute(sql`select pg_xact_status(${transactionId}) as status`);
    return getOnlyRow(rows).status === 'committed';
  } catch (error) {
    if (isConnectionError(error)) return false;
    throw error;
  }
}

/**
 * Runs `action` while no other import does. If the reply to `COMMIT` is lost, it asks the database for the
 * outcome, because the temporary passwords of a committed import cannot be shown by running it again.
 */
export async function runImportTransaction(
  db: Database,
  action: (tx: Executor) => Promise<void>,
): Promise<void> {
  let transactionId: unknown;
  try {
    await db.transaction(async (tx) => {
      await acquireImportLock(tx);
      await action(tx);
      transactionId = getOnlyRow((await tx.execute(sql`select pg_current_xact_id() as id`)).rows).id;
    });
  } catch (error) {
    if (!(error instanceof UnconfirmedCommitError && (await isKnownCommitted(db, transactionId))))
      throw error;
  }
}
