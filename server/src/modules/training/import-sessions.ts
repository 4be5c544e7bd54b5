import { createTextSchema, titleSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { equalsAny } from '../../database/queries';
import { instantSchema, keySchema } from '../../import/field-schemas';
import type { ImportRun } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { type ChildRow, checkRequiredFields, createChildLookup, hasChangedValue } from './import-rows';
import { programSessions, type SessionRow } from './tables';

const MAX_CAPACITY = 100_000;

export const venueAddressSchema = createTextSchema({ max: 300 });

export const sessionRowSchema = z.strictObject({
  key: keySchema,
  start: instantSchema.optional(),
  end: instantSchema.optional(),
  capacity: z.int().min(0).max(MAX_CAPACITY).optional(),
  venueName: titleSchema.nullish(),
  venueAddress: venueAddressSchema.nullish(),
  calledOff: z.boolean().optional(),
  archived: z.boolean().optional(),
});
export type ImportedSession = ChildRow<z.infer<typeof sessionRowSchema>>;

/** Reports what is wrong with `row` once it is merged over `stored`, and returns whether it is valid. */
function checkSession(run: ImportRun, row: ImportedSession, stored: SessionRow | undefined): boolean {
  const { start = stored?.startsAt, end = stored?.endsAt, capacity = stored?.capacity } = row.value;
  if (!start || !end || capacity === undefined)
    return checkRequiredFields(run, row, ['start', 'end', 'capacity']);

  const booked = stored?.booked ?? 0;
  const isCallOffUndone = stored?.calledOff && row.value.calledOff === false;
  if (isCallOffUndone)
    run.reportError(
      row,
      ['calledOff'],
      'Calling a session off cannot be undone. Add a session with a new key.',
    );
  if (end <= start) run.reportError(row, ['end'], 'A session must end after it starts');
  if (capacity < booked)
    run.reportError(row, ['capacity'], `Capacity ${capacity} is below the number of seats taken, ${booked}`);
  return !isCallOffUndone && end > start && capacity >= booked;
}

function toSessionValues({
  programId,
  value: { start, end, ...values },
}: ImportedSession): Partial<SessionRow> {
  return { ...values, programId, startsAt: start, endsAt: end };
}

function listStoredSessions({ tx }: ImportRun, rows: ImportedSession[]): Promise<SessionRow[]> {
  const programIds = rows.map(({ programId }) => programId);
  return tx.select().from(programSessions).where(equalsAny(programSessions.programId, programIds));
}

/** Returns the ids of the stored sessions that `rows` would change. */
export async function listEditedSessionIds(run: ImportRun, rows: ImportedSession[]): Promise<string[]> {
  const findSession = createChildLookup(await listStoredSessions(run, rows));
  return rows.flatMap((row) => {
    const stored = findSession(row.programId, row.value.key);
    return stored && hasChangedValue(stored, toSessionValues(row)) ? [stored.id] : [];
  });
}

/** The edited sessions must be locked, so that `booked` cannot pass a lowered capacity before the commit. */
export async function importSessions(run: ImportRun, rows: ImportedSession[]): Promise<void> {
  const storedRows = await listStoredSessions(run, rows);
  const findSession = createChildLookup(storedRows);
  const records = rows
    .filter((row) => checkSession(run, row, findSession(row.programId, row.value.key)))
    .map((row) => ({ source: row, values: toSessionValues(row) }));
  await upsertRecords(run, programSessions, {
    label: 'sessions',
    keyColumns: ['programId', 'key'],
    records,
    storedRows,
  });
}
