import type {
  Booking,
  BookingAnswer,
  BookingStatus,
  NewBooking,
  ProgramQuestion,
  SessionTime,
} from '@sonbit/contract/training';
import {
  canCancelBooking,
  createAnswerSchema,
  hasSessionStarted,
  holdsSeat,
} from '@sonbit/contract/training-rules';
import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { findPreviousCreate } from '../../database/idempotency';
import { equalsAny } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { getBooking } from './booking-reads';
import { trainingErrors } from './errors';
import { lockBookings, lockSessions } from './locks';
import { listQuestions } from './programs';
import { releaseSeats, takeSeats } from './seats';
import { toSessionTime } from './sessions';
import { type BookingRow, bookings, programSessions, programs } from './tables';

export type LockedBooking = BookingRow & {
  session: SessionTime;
  isSessionCalledOff: boolean;
  programTitle: string;
};

function parseAnswers(questions: ProgramQuestion[], answersById: NewBooking['answers']): BookingAnswer[] {
  const questionIds = new Set(questions.map(({ id }) => id));
  if (Object.keys(answersById).some((id) => !questionIds.has(id)))
    throw trainingErrors.create('unknown_question');
  return questions.flatMap((question) => {
    const { success, data: answer } = createAnswerSchema(question).safeParse(answersById[question.id]);
    if (!success) throw trainingErrors.create('invalid_answer', { question: question.text });
    return answer ? [{ questionId: question.id, question: question.text, answer }] : [];
  });
}

async function assertSessionOpen(
  tx: Executor,
  { programId, sessionId }: NewBooking,
  now: Date,
): Promise<void> {
  const [row] = await tx
    .select({ session: programSessions, isProgramArchived: programs.archived })
    .from(programSessions)
    .innerJoin(programs, eq(programs.id, programSessions.programId))
    .where(and(eq(programSessions.id, sessionId), eq(programs.id, programId)));
  const { session, isProgramArchived } = requireFound(row);
  if (session.calledOff) throw trainingErrors.create('session_called_off');
  if (session.archived || isProgramArchived) throw trainingErrors.create('session_closed');
  if (hasSessionStarted(toSessionTime(session), now)) throw trainingErrors.create('session_started');
}

/** Returns the new booking's id. */
async function insertBooking(tx: Executor, values: typeof bookings.$inferInsert): Promise<string> {
  const [booking] = await tx
    .insert(bookings)
    .values(values)
    .onConflictDoNothing()
    .returning({ id: bookings.id });
  if (booking) return booking.id;
  const rejectionCount = await tx.$count(
    bookings,
    and(
      eq(bookings.accountId, values.accountId),
      eq(bookings.sessionId, values.sessionId),
      eq(bookings.status, 'rejected'),
    ),
  );
  throw trainingErrors.create(rejectionCount > 0 ? 'booking_rejected' : 'duplicate_booking');
}

export async function createBooking(
  context: AppContext,
  accountId: string,
  input: NewBooking,
): Promise<Booking> {
  const now = context.clock.now();
  const bookingId = await context.db.transaction(async (tx) => {
    const previous = await findPreviousCreate(tx, bookings, { id: input.id, accountId });
    if (previous) return previous.id;
    await assertSessionOpen(tx, input, now);
    const answers = parseAnswers(await listQuestions(tx, input.programId), input.answers);
    // The insert comes first, so that a duplicate is reported as one even when the session is full.
    const id = await insertBooking(tx, { ...input, accountId, answers, status: 'applied', createdAt: now });
    await takeSeats(tx, [input.sessionId]);
    return id;
  });
  return getBooking(context, accountId, bookingId);
}

/** Locks the bookings that `condition` selects and their sessions, and then reads them. */
export async function selectBookingsForUpdate(
  tx: Executor,
  condition: SQL | undefined,
): Promise<LockedBooking[]> {
  const lockedRows = await lockBookings(tx, condition);
  const bookingIds = lockedRows.map(({ id }) => id);
  const sessionIds = lockedRows.map(({ sessionId }) => sessionId);
  await lockSessions(tx, sessionIds);
  const rows = await tx
    .select({ booking: bookings, session: programSessions, programTitle: programs.title })
    .from(bookings)
    .innerJoin(programSessions, eq(programSessions.id, bookings.sessionId))
    .innerJoin(programs, eq(programs.id, bookings.programId))
    .where(equalsAny(bookings.id, bookingIds));
  return rows.map(({ booking, session, programTitle }) => ({
    ...booking,
    session: toSessionTime(session),
    isSessionCalledOff: session.calledOff,
    programTitle,
  }));
}

export async function changeBookingStatuses(
  tx: Executor,
  lockedBookings: LockedBooking[],
  change: { status: BookingStatus; decisionReason: string | null },
): Promise<void> {
  const ids = lockedBookings.map(({ id }) => id);
  await tx.update(bookings).set(change).where(equalsAny(bookings.id, ids));
  const sessionIds = lockedBookings
    .filter(({ status }) => holdsSeat(status) !== holdsSeat(change.status))
    .map(({ sessionId }) => sessionId);
  if (holdsSeat(change.status)) await takeSeats(tx, sessionIds);
  else await releaseSeats(tx, sessionIds);
}

export async function cancelBooking(
  context: AppContext,
  accountId: string,
  bookingId: string,
): Promise<Booking> {
  await context.db.transaction(async (tx) => {
    const [row] = await selectBookingsForUpdate(
      tx,
      and(eq(bookings.id, bookingId), eq(bookings.accountId, accountId)),
    );
    const booking = requireFound(row);
    if (booking.status === 'cancelled') return;
    if (!canCancelBooking(booking, context.clock.now()))
      throw trainingErrors.create('booking_not_cancellable');
    await changeBookingStatuses(tx, [booking], { status: 'cancelled', decisionReason: null });
  });
  return getBooking(context, accountId, bookingId);
}
