import { OPEN_STATUSES, SEAT_HOLDING_STATUSES } from '@sonbit/contract/training-rules';
import { and, eq, inArray, lt, not, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { trainingErrors } from './errors';
import { bookings, programSessions } from './tables';

export const isHoldingSeat = inArray(bookings.status, SEAT_HOLDING_STATUSES);
export const isBookingOpen = inArray(bookings.status, OPEN_STATUSES);

/** One conditional update, which PostgreSQL re-evaluates after waiting for a concurrent one. */
export async function takeSeat(tx: Executor, sessionId: string): Promise<void> {
  const { id, booked, capacity, calledOff } = programSessions;
  const { rowCount } = await tx
    .update(programSessions)
    .set({ booked: sql`${booked} + 1` })
    .where(and(eq(id, sessionId), lt(booked, capacity), not(calledOff)));
  if (rowCount === 1) return;
  const isCalledOff = (await tx.$count(programSessions, and(eq(id, sessionId), calledOff))) === 1;
  throw trainingErrors.create(isCalledOff ? 'session_called_off' : 'session_full');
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
  // Sorted to follow the order in locks.ts.
  for (const sessionId of deletedRows.map((row) => row.sessionId).sort()) await releaseSeat(tx, sessionId);
}
