import { OPEN_STATUSES, SEAT_HOLDING_STATUSES } from '@sonbit/contract/training-rules';
import { and, eq, inArray, lte, not, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { trainingErrors } from './errors';
import { lockSessions } from './locks';
import { bookings, programSessions } from './tables';

export const isHoldingSeat = inArray(bookings.status, SEAT_HOLDING_STATUSES);
export const isBookingOpen = inArray(bookings.status, OPEN_STATUSES);

// `sessionIds` has one entry for each seat. A caller that passes several sessions must have locked them.

function countSeats(sessionIds: string[]): SQL {
  return sql`cardinality(array_positions(${sql.param(sessionIds)}::uuid[], ${programSessions.id}))`;
}

/** One conditional update, which PostgreSQL re-evaluates after waiting for a concurrent one. */
export async function takeSeats(tx: Executor, sessionIds: string[]): Promise<void> {
  const { id, booked, capacity, calledOff } = programSessions;
  const newCount = sql`${booked} + ${countSeats(sessionIds)}`;
  const { rowCount } = await tx
    .update(programSessions)
    .set({ booked: newCount })
    .where(and(equalsAny(id, sessionIds), lte(newCount, capacity), not(calledOff)));
  if (rowCount === new Set(sessionIds).size) return;
  const isCalledOff = (await tx.$count(programSessions, and(equalsAny(id, sessionIds), calledOff))) > 0;
  throw trainingErrors.create(isCalledOff ? 'session_called_off' : 'session_full');
}

export async function releaseSeats(tx: Executor, sessionIds: string[]): Promise<void> {
  await tx
    .update(programSessions)
    .set({ booked: sql`${programSessions.booked} - ${countSeats(sessionIds)}` })
    .where(equalsAny(programSessions.id, sessionIds));
}

export async function releaseAccountSeats(tx: Executor, accountId: string): Promise<void> {
  // Deleting locks the bookings, so a concurrent cancellation cannot release the same seat.
  const deletedRows = await tx
    .delete(bookings)
    .where(and(eq(bookings.accountId, accountId), isHoldingSeat))
    .returning({ sessionId: bookings.sessionId });
  const sessionIds = deletedRows.map(({ sessionId }) => sessionId);
  await lockSessions(tx, sessionIds);
  await releaseSeats(tx, sessionIds);
}
