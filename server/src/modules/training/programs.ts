import type { Program, ProgramQuestion, ProgramSession, SessionTime } from '@sonbit/contract/training';
import { and, eq, exists, ne, not, or } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { bookings, programQuestions, programSessions, programs, type SessionRow } from './tables';

export function toSessionTime({ startsAt, endsAt }: SessionRow): SessionTime {
  return { start: startsAt.toISOString(), end: endsAt.toISOString() };
}

function toProgramSession(row: SessionRow): ProgramSession {
  return { id: row.id, ...toSessionTime(row), capacity: row.capacity, booked: row.booked };
}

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
    .where(and(eq(programSessions.programId, programId), not(programSessions.archived)))
    .orderBy(programSessions.startsAt, programSessions.id);
  return rows.map(({ session, booking }) => ({ ...toProgramSession(session), booking }));
}

/** An archived program stays readable, without sessions, for the members who booked it. */
export async function getProgram(db: Executor, accountId: string, programId: string): Promise<Program> {
  const ownBookings = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.programId, programId), eq(bookings.accountId, accountId)));
  const [[row], sessions, questions] = await Promise.all([
    db
      .select()
      .from(programs)
      .where(and(eq(programs.id, programId), or(not(programs.archived), exists(ownBookings)))),
    listSessions(db, accountId, programId),
    listQuestions(db, programId),
  ]);
  const program = requireFound(row);
  return { ...program, sessions: program.archived ? [] : sessions, questions };
}
