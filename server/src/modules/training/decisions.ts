import { SERVICE_TIME_ZONE } from '@sonbit/contract/dates';
import { canChangeStatus } from '@sonbit/contract/training-rules';
import { millisecondsInDay } from 'date-fns/constants';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, type Column, eq, gt, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { createAlerts } from '../alerts/alerts';
import { accounts } from '../auth/tables';
import { type DecisionKind, StatusTransitionError } from '../decision-kind';
import { changeBookingStatus, lockBooking } from './booking-writes';
import { bookings, programSessions, programs } from './tables';

// No status records an absence, so a confirmed booking leaves `admin list` this long after its session.
const ATTENDANCE_WINDOW_MS = 30 * millisecondsInDay;

interface DecisionRow {
  /** The columns of `admin list`. */
  summary: Record<string, string | null>;
  /** What `admin show` adds. */
  details: object;
}

function formatServiceTime(column: Column): SQL<string> {
  return sql`to_char(${column} at time zone ${SERVICE_TIME_ZONE}, 'YYYY-MM-DD HH24:MI "KST"')`;
}

function selectDecisionRows(db: Executor, condition: SQL | undefined): Promise<DecisionRow[]> {
  return db
    .select({
      summary: {
        id: bookings.id,
        status: bookings.status,
        program: programs.title,
        session: formatServiceTime(programSessions.startsAt),
        member: accounts.displayName,
        email: accounts.email,
        appliedAt: formatServiceTime(bookings.createdAt),
      },
      details: {
        decisionReason: bookings.decisionReason,
        emailVerified: accounts.verified,
        conditions: programs.conditions,
        capacity: programSessions.capacity,
        booked: programSessions.booked,
        answers: bookings.answers,
      },
    })
    .from(bookings)
    .innerJoin(programs, eq(programs.id, bookings.programId))
    .innerJoin(programSessions, eq(programSessions.id, bookings.sessionId))
    .innerJoin(accounts, eq(accounts.id, bookings.accountId))
    .where(condition)
    .orderBy(bookings.createdAt, bookings.id);
}

export const bookingDecisions: DecisionKind<'confirmed' | 'rejected' | 'attended'> = {
  name: 'booking',
  statuses: ['confirmed', 'rejected', 'attended'],

  async listPending({ db, clock }) {
    const now = clock.now();
    const awaitsAttendance = and(
      eq(bookings.status, 'confirmed'),
      lte(programSessions.startsAt, now),
      gt(programSessions.endsAt, subMilliseconds(now, ATTENDANCE_WINDOW_MS)),
    );
    const rows = await selectDecisionRows(db, or(eq(bookings.status, 'applied'), awaitsAttendance));
    return rows.map(({ summary }) => summary);
  },

  async getDetails({ db }, id) {
    const [row] = await selectDecisionRows(db, eq(bookings.id, id));
    const { summary, details } = requireFound(row);
    return { ...summary, ...details };
  },

  applyDecision: ({ db, clock }, { id, status, reason }) =>
    db.transaction(async (tx) => {
      const booking = await lockBooking(tx, eq(bookings.id, id));
      if (!canChangeStatus(booking.status, status)) {
        throw new StatusTransitionError(booking.status, status);
      }
      await changeBookingStatus(tx, booking, { status, decisionReason: reason ?? null });
      await createAlerts(tx, clock.now(), [
        {
          accountId: booking.accountId,
          kind: `booking_${status}`,
          body: booking.programTitle,
          targetRoute: `/bookings/${id}`,
        },
      ]);
    }),
};
