import { canUseFeature } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import type { Program, ProgramQuestion } from '@sonbit/contract/training';
import { and, eq, exists, ne, not, or, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { getFileUrl } from '../files/urls';
import { isSessionListed, toSessionTime } from './sessions';
import { bookings, programQuestions, programSessions, programs } from './tables';

export function listQuestions(db: Executor, programId: string): Promise<ProgramQuestion[]> {
  const { id, text, options, required } = programQuestions;
  return db
    .select({ id, text, options, required })
    .from(programQuestions)
    .where(and(eq(programQuestions.programId, programId), not(programQuestions.archived)))
    .orderBy(programQuestions.position);
}

async function listSessions(
  db: Executor,
  accountId: string,
  programId: string,
): Promise<Program['sessions']> {
  const isOwnBooking = and(eq(bookings.accountId, accountId), ne(bookings.status, 'cancelled'));
  const rows = await db
    .select({ session: programSessions, booking: { id: bookings.id, status: bookings.status } })
    .from(programSessions)
    .leftJoin(bookings, and(eq(bookings.sessionId, programSessions.id), isOwnBooking))
    .where(and(eq(programSessions.programId, programId), isSessionListed))
    .orderBy(programSessions.startsAt, programSessions.id);
  return rows.map(({ session, booking }) => ({ ...session, ...toSessionTime(session), booking }));
}

/** An archived program stays readable, without sessions, for the members who booked it. */
function isProgramReadable(db: Executor, accountId: string): SQL | undefined {
  const ownBookings = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.programId, programs.id), eq(bookings.accountId, accountId)));
  return or(not(programs.archived), exists(ownBookings));
}

export async function getProgram(
  { db, settings }: AppContext,
  accountId: string,
  programId: string,
): Promise<Program> {
  const [[row], sessions, questions] = await Promise.all([
    db
      .select()
      .from(programs)
      .where(and(eq(programs.id, programId), isProgramReadable(db, accountId))),
    listSessions(db, accountId, programId),
    listQuestions(db, programId),
  ]);
  const program = requireFound(row);
  return {
    ...program,
    coverUrl: program.coverFileId && getFileUrl(settings, program.coverFileId),
    sessions: program.archived ? [] : sessions,
    questions,
  };
}

export async function canReadCover(db: Executor, account: Account, fileId: string): Promise<boolean> {
  if (!canUseFeature(account, 'training')) return false;
  return (
    (await db.$count(programs, and(eq(programs.coverFileId, fileId), isProgramReadable(db, account.id)))) > 0
  );
}
