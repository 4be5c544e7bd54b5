import { SEAT_HOLDING_STATUSES } from '@sonbit/contract/training-rules';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { trainingErrors } from './errors';
import { bookings, programSessions } from './tables';

export const isHoldingSeat = inArray(bookings.status, SEAT_HOLDING_STATUSES);

/** One conditional update, which PostgreSQL re-evaluates after waiting for a concurrent one. */
export async function takeSeat(tx: Executor, sessionId: string): Promise<void> {
  const { id, booked, capacity } = programSessions;
  const { rowCount } = await tx
    .update(programSessions)
    .set({ booked: sql`${booked} + 1` })
    .where(and(eq(id, sessionId), lt(booked, capacity)));
  if (rowCount === 0) throw trainingErrors.create('session_full');
}

export async function releaseSeat(tx: Executor, sessionId: string): Promise<void> {
  await tx
    .update(programSessions)
    .set({ booked: sql`${programSessions.booked} - 1` })
    .where(eq(programSessions.id, sessionId));
}

export async function releaseAccountSeats(tx: Executor, accountId: string): Promise<void> {
  // Deleting locks the bookings, so a concurrent cancellation cannot release the same seat.
  const deletedRows = await tx
    .delete(bookings)
    .where(and(eq(bookings.accountId, accountId), isHoldingSeat))
    .returning({ sessionId: bookings.sessionId });
  // A fixed lock order keeps two account deletions from deadlocking.
  for (const sessionId of deletedRows.map((row) => row.sessionId).sort()) await releaseSeat(tx, sessionId);
}
