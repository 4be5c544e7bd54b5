import { and, inArray, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { accounts } from '../auth/tables';
import { bookings, programSessions } from './tables';

// Every transaction locks accounts, then bookings, then sessions, each in id order, so none can deadlock.

/** Blocks only the deletion of the selected accounts. Returns the ids of those that still exist. */
export async function lockAccountsAgainstDeletion(tx: Executor, condition: SQL): Promise<string[]> {
  const rows = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(condition)
    .orderBy(accounts.id)
    .for('key share');
  return rows.map(({ id }) => id);
}

export function lockBookings(
  tx: Executor,
  condition: SQL | undefined,
): Promise<{ id: string; sessionId: string }[]> {
  return tx
    .select({ id: bookings.id, sessionId: bookings.sessionId })
    .from(bookings)
    .where(condition)
    .orderBy(bookings.id)
    .for('update');
}

export async function lockSessions(tx: Executor, sessionIds: string[]): Promise<void> {
  await tx
    .select({ id: programSessions.id })
    .from(programSessions)
    .where(equalsAny(programSessions.id, sessionIds))
    .orderBy(programSessions.id)
    .for('no key update');
}

/** Locks the sessions, all of their bookings, and the accounts that have booked their programs. */
export async function lockSessionsWithBookings(tx: Executor, sessionIds: string[]): Promise<void> {
  const isInSessions = equalsAny(bookings.sessionId, sessionIds);
  const programIds = tx
    .select({ id: programSessions.programId })
    .from(programSessions)
    .where(equalsAny(programSessions.id, sessionIds));
  const memberIds = tx
    .select({ id: bookings.accountId })
    .from(bookings)
    .where(inArray(bookings.programId, programIds));

  await tx.execute(sql`savepoint session_locks`);
  while (true) {
    const accountIds = await lockAccountsAgainstDeletion(tx, inArray(accounts.id, memberIds));
    const lockedBookings = await lockBookings(
      tx,
      and(isInSessions, equalsAny(bookings.accountId, accountIds)),
    );
    await lockSessions(tx, sessionIds);
    if ((await tx.$count(bookings, isInSessions)) === lockedBookings.length) break;
    // A member applied before the session was locked. Locking that booking now would break the order.
    await tx.execute(sql`rollback to savepoint session_locks`);
  }
  await tx.execute(sql`release savepoint session_locks`);
}
