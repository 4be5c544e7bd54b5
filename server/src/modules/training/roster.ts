import type { Page, PageQuery } from '@sonbit/contract/pagination';
import type { BookingAnswer, BookingStatus } from '@sonbit/contract/training';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { accounts } from '../auth/tables';
import { trainingErrors } from './errors';
import { isNoticeUnread } from './notices';
import { bookings, programNotices, programSessions, programs } from './tables';

interface RosterRow {
  id: string;
  status: BookingStatus;
  calledOff: boolean;
  program: string;
  sessionKey: string;
  /** The session's start. */
  session: Date;
  member: string;
  email: string | null;
  appliedAt: Date;
  answers: BookingAnswer[];
  unreadNoticeCount: number;
}

/** Lists a program's bookings of every status, by session start. `scope` is a condition on `accounts`. */
export async function listRoster(
  { db }: AppContext,
  scope: SQL | undefined,
  { programKey, cursor, limit }: PageQuery & { programKey: string },
): Promise<Page<RosterRow>> {
  const isProgram = eq(programs.key, programKey);
  if ((await db.$count(programs, isProgram)) === 0)
    throw trainingErrors.create('unknown_program', { programKey });
  const afterCursor = buildCursorCondition(cursor, {
    columns: [programSessions.startsAt, bookings.id],
    direction: 'asc',
  });
  const rows = await db
    .select({
      id: bookings.id,
      status: bookings.status,
      calledOff: isNotNull(bookings.statusBeforeCallOff).mapWith(Boolean),
      program: programs.title,
      sessionKey: programSessions.key,
      session: programSessions.startsAt,
      member: accounts.displayName,
      email: accounts.email,
      appliedAt: bookings.createdAt,
      answers: bookings.answers,
      unreadNoticeCount: db.$count(programNotices, isNoticeUnread),
    })
    .from(bookings)
    .innerJoin(programs, eq(programs.id, bookings.programId))
    .innerJoin(programSessions, eq(programSessions.id, bookings.sessionId))
    .innerJoin(accounts, eq(accounts.id, bookings.accountId))
    .where(and(isProgram, scope, afterCursor))
    .orderBy(programSessions.startsAt, bookings.id)
    .limit(limit + 1);
  return buildPage(rows, { limit, getSortKey: (row) => [row.session, row.id], toItem: (row) => row });
}
