import { isDeepStrictEqual } from 'node:util';
import type { SessionTime, Venue } from '@sonbit/contract/training';
import { hasSessionEnded, OPEN_STATUSES } from '@sonbit/contract/training-rules';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { type RowUpdate, updateInBatches } from '../../import/bulk-update';
import { groupBy } from '../../import/group-by';
import type { ImportRun } from '../../import/section';
import { isHoldingSeat } from './seats';
import { sessionVenueColumns, toSessionTime } from './sessions';
import { type BookingRow, bookings, programSessions, programs } from './tables';

/** What a member relies on: when and where a session takes place, and whether it does. */
interface SessionPlan {
  sessionId: string;
  programTitle: string;
  time: SessionTime;
  venue: Venue;
  isCalledOff: boolean;
}

/** A session's new plan, with the values that it replaced. */
export interface SessionChange extends SessionPlan {
  previousTime?: SessionTime;
  previousVenue?: Venue;
}

export interface AffectedBooking {
  booking: BookingRow;
  change: SessionChange;
}

export async function listSessionPlans(tx: Executor, condition: SQL): Promise<SessionPlan[]> {
  const rows = await tx
    .select({ session: programSessions, programTitle: programs.title, venue: sessionVenueColumns })
    .from(programSessions)
    .innerJoin(programs, eq(programs.id, programSessions.programId))
    .where(condition);
  return rows.map(({ session, programTitle, venue }) => ({
    sessionId: session.id,
    programTitle,
    time: toSessionTime(session),
    venue,
    isCalledOff: session.calledOff,
  }));
}

/** Compares `previousPlans` with the stored sessions. */
export async function listSessionChanges(
  tx: Executor,
  previousPlans: SessionPlan[],
): Promise<SessionChange[]> {
  const previousPlansById = new Map(previousPlans.map((plan) => [plan.sessionId, plan]));
  const plans = await listSessionPlans(tx, equalsAny(programSessions.id, [...previousPlansById.keys()]));
  return plans.flatMap((plan) => {
    const previous = previousPlansById.get(plan.sessionId) ?? plan;
    const isMoved = !isDeepStrictEqual(plan.time, previous.time);
    const isRelocated = !isDeepStrictEqual(plan.venue, previous.venue);
    if (!isMoved && !isRelocated && plan.isCalledOff === previous.isCalledOff) return [];
    return {
      ...plan,
      previousTime: isMoved ? previous.time : undefined,
      previousVenue: isRelocated ? previous.venue : undefined,
    };
  });
}

function isBookingAffected({ booking: { status }, change }: AffectedBooking, now: Date): boolean {
  if (change.isCalledOff) return OPEN_STATUSES.includes(status);
  // An edit to a session that was over before and after it only corrects the record.
  if (hasSessionEnded(change.time, now) && hasSessionEnded(change.previousTime ?? change.time, now))
    return false;
  // A rejected booking can still be confirmed, and must then show what changed since the application.
  return OPEN_STATUSES.includes(status) || status === 'rejected';
}

function buildBookingUpdate({ booking, change }: AffectedBooking): RowUpdate & Partial<BookingRow> {
  const { id, status } = booking;
  if (change.isCalledOff)
    return { id, status: 'cancelled', statusBeforeCallOff: status, decisionReason: null };
  return {
    id,
    previousTime: change.previousTime ?? booking.previousTime,
    previousVenue: change.previousVenue ?? booking.previousVenue,
    finalVenue: null,
  };
}

async function recountSeats(tx: Executor, sessionIds: string[]): Promise<void> {
  await tx
    .update(programSessions)
    .set({ booked: tx.$count(bookings, and(eq(bookings.sessionId, programSessions.id), isHoldingSeat)) })
    .where(equalsAny(programSessions.id, sessionIds));
}

/** Updates the locked bookings of the changed sessions, and returns those whose members must be told. */
export async function applySessionChanges(
  { tx, now }: ImportRun,
  changes: SessionChange[],
): Promise<AffectedBooking[]> {
  const sessionIds = changes.map(({ sessionId }) => sessionId);
  const rows = await tx.select().from(bookings).where(equalsAny(bookings.sessionId, sessionIds));
  const bookingsBySessionId = groupBy(rows, ({ sessionId }) => sessionId);

  const affectedBookings: AffectedBooking[] = [];
  const finalVenueUpdates: RowUpdate[] = [];
  for (const change of changes) {
    for (const booking of bookingsBySessionId.get(change.sessionId) ?? []) {
      if (isBookingAffected({ booking, change }, now)) affectedBookings.push({ booking, change });
      else if (change.previousVenue && !booking.finalVenue)
        finalVenueUpdates.push({ id: booking.id, finalVenue: change.previousVenue });
    }
  }
  await updateInBatches(tx, bookings, [...affectedBookings.map(buildBookingUpdate), ...finalVenueUpdates]);
  await recountSeats(tx, sessionIds);
  return affectedBookings.filter(({ booking }) => OPEN_STATUSES.includes(booking.status));
}
