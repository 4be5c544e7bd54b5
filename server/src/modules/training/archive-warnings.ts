import { and, count, eq, gt } from 'drizzle-orm';
import { equalsAny } from '../../database/queries';
import { groupBy } from '../../import/group-by';
import type { ImportRow, ImportRun } from '../../import/section';
import { createChildLookup } from './import-rows';
import type { ImportedSession } from './import-sessions';
import { isBookingOpen } from './seats';
import { bookings, programSessions } from './tables';

type ArchivableRow = ImportRow<{ archived?: boolean }>;

function warnIfArchived(run: ImportRun, row: ArchivableRow, bookingCount: number): void {
  if (!row.value.archived || bookingCount === 0) return;
  const subject = bookingCount === 1 ? '1 booking stands' : `${bookingCount} bookings stand`;
  run.reportWarning(
    row,
    ['archived'],
    `${subject}, because archiving only closes applications. To cancel a session's bookings and tell the members, give it calledOff: true`,
  );
}

/** Warns of each archived program or session that still has upcoming bookings. */
export async function warnOfOpenBookings(
  run: ImportRun,
  importedPrograms: { id: string; source: ArchivableRow }[],
  sessionRows: ImportedSession[],
): Promise<void> {
  const { id, programId, key, endsAt } = programSessions;
  const programIds = importedPrograms.map((program) => program.id);
  const sessions = await run.tx
    .select({ programId, key, bookingCount: count() })
    .from(programSessions)
    .innerJoin(bookings, and(eq(bookings.sessionId, id), isBookingOpen))
    .where(and(equalsAny(programId, programIds), gt(endsAt, run.now)))
    .groupBy(id);

  const sessionsByProgramId = groupBy(sessions, (session) => session.programId);
  for (const program of importedPrograms) {
    const bookedSessions = sessionsByProgramId.get(program.id) ?? [];
    const bookingCount = bookedSessions.reduce((sum, session) => sum + session.bookingCount, 0);
    warnIfArchived(run, program.source, bookingCount);
  }
  const findSession = createChildLookup(sessions);
  for (const row of sessionRows)
    warnIfArchived(run, row, findSession(row.programId, row.value.key)?.bookingCount ?? 0);
}
