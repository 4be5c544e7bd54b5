import type { Page, PageQuery } from '@sonbit/contract/pagination';
import type { Booking, BookingOverview, BookingPeriod, BookingSummary } from '@sonbit/contract/training';
import { and, asc, countDistinct, desc, eq, gt, min, not, type SQL, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { isNoticeUnread, listNotices } from './notices';
import { toSessionTime } from './programs';
import { isHoldingSeat } from './seats';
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
  const { title, fieldTag, costKrw, venueName, venueAddress, contact } = programs;
  const buildOrder = direction === 'desc' ? desc : asc;
  const rows = await db
    .select({
      booking: bookings,
      program: { title, fieldTag, costKrw, venueName, venueAddress, contact },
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
    createdAt: booking.createdAt.toISOString(),
    program,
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

export async function getBooking(
  context: AppContext,
  accountId: string,
  bookingId: string,
): Promise<Booking> {
  const condition = and(eq(bookings.id, bookingId), eq(bookings.accountId, accountId));
  const [summary] = await selectSummaries(context.db, { condition, limit: 1 });
  return { ...requireFound(summary), notices: await listNotices(context, bookingId) };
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
