import type { Page, PageQuery } from '@sonbit/contract/pagination';
import type { Booking, BookingOverview, BookingPeriod, BookingSummary } from '@sonbit/contract/training';
import { holdsSeat } from '@sonbit/contract/training-rules';
import { and, asc, countDistinct, desc, eq, gt, min, not, type SQL, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { findAttendanceCertificateId } from './attendance-certificates';
import { isNoticeUnread, listNotices } from './notices';
import { isHoldingSeat } from './seats';
import { sessionVenueColumns, toSessionTime } from './sessions';
import { bookings, programNotices, programSessions, programs } from './tables';

interface SummaryQuery {
  condition: SQL | undefined;
  direction?: 'asc' | 'desc';
  limit: number;
}

function isUpcoming(now: Date): SQL {
  return sql`(${isHoldingSeat} and ${gt(programSessions.endsAt, now)})`;
}

async function selectSummaries(
  db: Executor,
  { condition, direction, limit }: SummaryQuery,
): Promise<BookingSummary[]> {
  const { title, fieldTag, costKrw, contact } = programs;
  const buildOrder = direction === 'desc' ? desc : asc;
  const rows = await db
    .select({
      booking: bookings,
      program: { title, fieldTag, costKrw, contact, ...sessionVenueColumns },
      session: programSessions,
      unreadNoticeCount: db.$count(programNotices, isNoticeUnread),
    })
    .from(bookings)
    .innerJoin(programs, eq(programs.id, bookings.programId))
    .innerJoin(programSessions, eq(programSessions.id, bookings.sessionId))
    .where(condition)
    .orderBy(buildOrder(programSessions.startsAt), buildOrder(bookings.id))
    .limit(limit);
  return rows.map(({ booking, program, session, unreadNoticeCount }) => ({
    ...booking,
    calledOff: booking.statusBeforeCallOff !== null,
    createdAt: booking.createdAt.toISOString(),
    program: { ...program, ...booking.finalVenue },
    session: toSessionTime(session),
    unreadNoticeCount,
  }));
}

export async function listBookings(
  { db, clock }: AppContext,
  accountId: string,
  { cursor, limit, period }: PageQuery & { period?: BookingPeriod },
): Promise<Page<BookingSummary>> {
  const upcoming = isUpcoming(clock.now());
  const periodConditions = { upcoming, past: not(upcoming) };
  const direction = period === 'upcoming' ? 'asc' : 'desc';
  const condition = and(
    eq(bookings.accountId, accountId),
    period && periodConditions[period],
    buildCursorCondition(cursor, { columns: [programSessions.startsAt, bookings.id], direction }),
  );
  return buildPage(await selectSummaries(db, { condition, direction, limit: limit + 1 }), {
    limit,
    getSortKey: ({ session, id }) => [session.start, id],
    toItem: (summary) => summary,
  });
}

/** Prefers a booking of the same session, and then the newest. */
async function findReplacementId(db: Executor, booking: BookingSummary): Promise<string | null> {
  if (holdsSeat(booking.status)) return null;
  const [replacement] = await db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.accountId, booking.accountId),
        eq(bookings.programId, booking.programId),
        isHoldingSeat,
      ),
    )
    .orderBy(desc(eq(bookings.sessionId, booking.sessionId)), desc(bookings.createdAt))
    .limit(1);
  return replacement?.id ?? null;
}

export async function getBooking(
  context: AppContext,
  accountId: string,
  bookingId: string,
): Promise<Booking> {
  const condition = and(eq(bookings.id, bookingId), eq(bookings.accountId, accountId));
  const [row] = await selectSummaries(context.db, { condition, limit: 1 });
  const summary = requireFound(row);
  return {
    ...summary,
    notices: await listNotices(context, bookingId),
    replacementId: await findReplacementId(context.db, summary),
    certificateId: await findAttendanceCertificateId(context.db, bookingId),
  };
}

export async function getBookingOverview(
  { db, clock }: AppContext,
  accountId: string,
): Promise<BookingOverview> {
  const { startsAt } = programSessions;
  const nextStart: SQL<Date | null> = sql`${min(startsAt)} filter (where ${isUpcoming(clock.now())})`.mapWith(
    startsAt,
  );
  const overview = getOnlyRow(
    await db
      .select({ nextStart, unreadNoticeCount: countDistinct(programNotices.id) })
      .from(bookings)
      .innerJoin(programSessions, eq(programSessions.id, bookings.sessionId))
      .leftJoin(programNotices, isNoticeUnread)
      .where(eq(bookings.accountId, accountId)),
  );
  return {
    nextSessionStart: overview.nextStart?.toISOString() ?? null,
    unreadNoticeCount: overview.unreadNoticeCount,
  };
}
