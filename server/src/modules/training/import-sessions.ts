import * as z from 'zod';
import { equalsAny } from '../../database/queries';
import { instantSchema, keySchema } from '../../import/field-schemas';
import type { ImportRun } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { type ChildRow, checkRequiredFields, createChildLookup } from './import-rows';
import { programSessions, type SessionRow } from './tables';

const MAX_CAPACITY = 100_000;

export const sessionRowSchema = z.strictObject({
  key: keySchema,
  start: instantSchema.optional(),
  end: instantSchema.optional(),
  capacity: z.int().min(0).max(MAX_CAPACITY).optional(),
  archived: z.boolean().optional(),
});
type ImportedSession = ChildRow<z.infer<typeof sessionRowSchema>>;

/** Reports what is wrong with `row` once it is merged over `stored`, and returns whether it is valid. */
function checkSession(run: ImportRun, row: ImportedSession, stored: SessionRow | undefined): boolean {
  const { start = stored?.startsAt, end = stored?.endsAt, capacity = stored?.capacity } = row.value;
  if (!start || !end || capacity === undefined)
    return checkRequiredFields(run, row, ['start', 'end', 'capacity']);

  const booked = stored?.booked ?? 0;
  if (end <= start) run.reportError(row, ['end'], 'A session must end after it starts');
  if (capacity < booked)
    run.reportError(row, ['capacity'], `Capacity ${capacity} is below the number of seats taken, ${booked}`);
  return end > start && capacity >= booked;
}

export async function importSessions(run: ImportRun, rows: ImportedSession[]): Promise<void> {
  const programIds = rows.map(({ programId }) => programId);
  // The lock keeps `booked` from passing a lowered capacity before the import commits.
  const storedRows = await run.tx
    .select()
    .from(programSessions)
    .where(equalsAny(programSessions.programId, programIds))
    .orderBy(programSessions.id)
    .for('no key update');
  const findSession = createChildLookup(storedRows);
  const records = rows
    .filter((row) => checkSession(run, row, findSession(row.programId, row.value.key)))
    .map((row) => {
      const { start, end, ...values } = row.value;
      return { source: row, values: { ...values, programId: row.programId, startsAt: start, endsAt: end } };
    });
  await upsertRecords(run, programSessions, {
    label: 'sessions',
    keyColumns: ['programId', 'key'],
    records,
    storedRows,
  });
}
