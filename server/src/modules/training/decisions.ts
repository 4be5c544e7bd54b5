import { hasSessionStarted } from '@sonbit/contract/training-rules';
import { millisecondsInDay } from 'date-fns/constants';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, eq, gt, lte, or } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import { listRowOwners } from '../auth/accounts';
import { accounts } from '../auth/tables';
import type { DecisionKind } from '../decision-kind';
import { issueAttendanceCertificates, withdrawAttendanceCertificates } from './attendance-certificates';
import { changeBookingStatuses, type LockedBooking, selectBookingsForUpdate } from './booking-writes';
import { trainingErrors } from './errors';
import { listRoster } from './roster';
import { bookings, programSessions, programs } from './tables';

// No status records an absence, so a confirmed booking stops waiting this long after its session.
const ATTENDANCE_WINDOW_MS = 30 * millisecondsInDay;

// The return type is inferred: Drizzle derives the row type from the builder's type.
function selectBookings(db: Executor) {
  return db
    .select({
      summary: {
        id: bookings.id,
        status: bookings.status,
        program: programs.title,
        session: programSessions.startsAt,
        member: accounts.displayName,
        email: accounts.email,
        appliedAt: bookings.createdAt,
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
    .innerJoin(accounts, eq(accounts.id, bookings.accountId));
}

export const bookingDecisions: DecisionKind<LockedBooking, 'confirmed' | 'rejected' | 'attended'> = {
  name: 'booking',
  transitions: {
    confirmed: ['applied', 'rejected', 'attended'],
    rejected: ['applied', 'confirmed'],
    attended: ['confirmed'],
  },
  listOwners: (db, ids) => listRowOwners(db, bookings, ids),

  async listPending({ db, clock }, scope, { cursor, limit }) {
    const now = clock.now();
    const awaitsAttendance = and(
      eq(bookings.status, 'confirmed'),
      lte(programSessions.startsAt, now),
      gt(programSessions.endsAt, subMilliseconds(now, ATTENDANCE_WINDOW_MS)),
    );
    const afterCursor = buildCursorCondition(cursor, {
      columns: [bookings.createdAt, bookings.id],
      direction: 'asc',
    });
    const rows = await selectBookings(db)
      .where(and(or(eq(bookings.status, 'applied'), awaitsAttendance), scope, afterCursor))
      .orderBy(bookings.createdAt, bookings.id)
      .limit(limit + 1);
    return buildPage(rows, {
      limit,
      getSortKey: ({ summary }) => [summary.appliedAt, summary.id],
      toItem: ({ summary }) => summary,
    });
  },

  listByProgram: listRoster,

  async getDetails({ db }, id) {
    const [row] = await selectBookings(db).where(eq(bookings.id, id));
    const { summary, details } = requireFound(row);
    return { ...summary, ...details };
  },

  lockRequests: (tx, ids) => selectBookingsForUpdate(tx, equalsAny(bookings.id, ids)),

  async applyDecision(tx, requests, { status, reason, now }) {
    for (const { id, session, isSessionCalledOff } of requests) {
      if (isSessionCalledOff) throw trainingErrors.create('session_called_off');
      if (status === 'attended' && !hasSessionStarted(session, now))
        throw trainingErrors.create('session_not_started', { id });
    }

    const ids = requests.map(({ id }) => id);
    await changeBookingStatuses(tx, requests, { status, decisionReason: reason });
    if (status === 'attended') await issueAttendanceCertificates(tx, requests, now);
    else await withdrawAttendanceCertificates(tx, ids);
    const newAlerts = requests.map(
      (booking): NewAlert => ({
        accountId: booking.accountId,
        kind: booking.status === 'attended' ? 'attendance_withdrawn' : `booking_${status}`,
        body: booking.programTitle,
        dates: { type: 'session', ...booking.session },
        targetRoute: `/bookings/${booking.id}`,
      }),
    );
    await createAlerts(tx, now, newAlerts);
  },
};
