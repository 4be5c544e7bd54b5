import { fieldTagSchema } from '@sonbit/contract/common';
import { IMAGE_MIME_TYPES } from '@sonbit/contract/files';
import { createTextSchema, titleSchema } from '@sonbit/contract/text';
import { PROGRAM_KINDS } from '@sonbit/contract/training';
import { and, count, gt, not } from 'drizzle-orm';
import * as z from 'zod';
import { equalsAny } from '../../database/queries';
import { keySchema, PUBLIC_AUDIENCE } from '../../import/field-schemas';
import { getNestedSource, type ImportRow, type ImportRun, type ImportSection } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { filePathSchema, importOptionalFile } from '../files/import-file';
import { warnOfOpenBookings } from './archive-warnings';
import { sendChangeAlerts } from './change-alerts';
import { importNotices, noticeRowSchema } from './import-notices';
import { importQuestions, questionRowSchema } from './import-questions';
import { type ChildRow, checkRequiredFields } from './import-rows';
import {
  importSessions,
  listEditedSessionIds,
  sessionRowSchema,
  venueAddressSchema,
} from './import-sessions';
import { lockSessionsWithBookings } from './locks';
import { applySessionChanges, listSessionChanges, listSessionPlans } from './session-changes';
import { programNotices, programSessions, programs } from './tables';

const MAX_COST_KRW = 1_000_000_000;
/** Per program, not counting archived rows. A program or a booking returns these lists whole. */
const MAX_CHILD_COUNTS = { sessions: 200, questions: 20, notices: 200 };

// Only `key` is always required, so that a later import can add one notice without restating the program.
const rowSchema = z
  .strictObject({
    audience: z.literal(PUBLIC_AUDIENCE),
    kind: z.enum(PROGRAM_KINDS),
    title: titleSchema,
    fieldTag: fieldTagSchema,
    conditions: createTextSchema({ max: 2000 }),
    description: createTextSchema({ max: 5000 }),
    cover: filePathSchema.nullable(),
    costKrw: z.int().min(0).max(MAX_COST_KRW),
    venueName: titleSchema,
    venueAddress: venueAddressSchema,
    contact: createTextSchema({ max: 300 }),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    archived: z.boolean(),
    sessions: z.array(sessionRowSchema).min(1).max(MAX_CHILD_COUNTS.sessions),
    questions: z.array(questionRowSchema).max(MAX_CHILD_COUNTS.questions),
    notices: z.array(noticeRowSchema).max(MAX_CHILD_COUNTS.notices),
  })
  .partial()
  .extend({ key: keySchema });
type ProgramRow = z.infer<typeof rowSchema>;

const REQUIRED_FIELDS: (keyof ProgramRow)[] = [
  'kind',
  'title',
  'fieldTag',
  'conditions',
  'costKrw',
  'venueName',
  'lat',
  'lng',
  'sessions',
];

interface ImportedProgram {
  id: string;
  source: ImportRow<ProgramRow>;
}

async function upsertPrograms(run: ImportRun, rows: ImportRow<ProgramRow>[]): Promise<ImportedProgram[]> {
  const keys = rows.map(({ value }) => value.key);
  const storedRows = await run.tx.select().from(programs).where(equalsAny(programs.key, keys));
  const storedKeys = new Set(storedRows.map(({ key }) => key));
  const records = [];
  for (const row of rows) {
    if (!storedKeys.has(row.value.key) && !checkRequiredFields(run, row, REQUIRED_FIELDS)) continue;
    const { audience, cover, sessions, questions, notices, ...values } = row.value;
    const coverFileId = await importOptionalFile(run, {
      source: row,
      fieldPath: ['cover'],
      path: cover,
      allowedTypes: IMAGE_MIME_TYPES,
    });
    records.push({ source: row, values: { ...values, coverFileId } });
  }
  return upsertRecords(run, programs, { label: 'programs', keyColumns: ['key'], records, storedRows });
}

function getChildRows<Field extends keyof typeof MAX_CHILD_COUNTS>(
  importedPrograms: ImportedProgram[],
  field: Field,
): ChildRow<NonNullable<ProgramRow[Field]>[number]>[] {
  return importedPrograms.flatMap(({ id, source }) =>
    (source.value[field] ?? []).map((value, position) => ({
      ...getNestedSource(source, [field, position]),
      value,
      programId: id,
      position,
    })),
  );
}

/** Sessions and notices accumulate over imports, so their limits are checked on the stored rows too. */
async function checkChildCount(
  run: ImportRun,
  importedPrograms: ImportedProgram[],
  field: 'sessions' | 'notices',
): Promise<void> {
  const table = field === 'sessions' ? programSessions : programNotices;
  const maximum = MAX_CHILD_COUNTS[field];
  const programIds = importedPrograms.map(({ id }) => id);
  const rowsOverLimit = await run.tx
    .select({ programId: table.programId })
    .from(table)
    .where(and(equalsAny(table.programId, programIds), not(table.archived)))
    .groupBy(table.programId)
    .having(gt(count(), maximum));
  const idsOverLimit = new Set(rowsOverLimit.map(({ programId }) => programId));
  for (const { source } of importedPrograms.filter(({ id }) => idsOverLimit.has(id))) {
    run.reportError(source, [field], `A program may have at most ${maximum} ${field}. Archive older ones.`);
  }
}

async function importPrograms(run: ImportRun, rows: ImportRow<ProgramRow>[]): Promise<void> {
  const previousPlans = await listSessionPlans(
    run.tx,
    equalsAny(
      programs.key,
      rows.map(({ value }) => value.key),
    ),
  );
  const importedPrograms = await upsertPrograms(run, rows);
  const idsWithQuestions = importedPrograms
    .filter(({ source }) => source.value.questions)
    .map(({ id }) => id);
  await importQuestions(run, idsWithQuestions, getChildRows(importedPrograms, 'questions'));

  // A session changes through its own row, or through the venue of its program.
  const sessionRows = getChildRows(importedPrograms, 'sessions');
  const editedIds = await listEditedSessionIds(run, sessionRows);
  const relocatedIds = (await listSessionChanges(run.tx, previousPlans)).map(({ sessionId }) => sessionId);
  await lockSessionsWithBookings(run.tx, [...editedIds, ...relocatedIds]);
  await importSessions(run, sessionRows);
  const affectedBookings = await applySessionChanges(run, await listSessionChanges(run.tx, previousPlans));

  const noticeRecipients = await importNotices(run, getChildRows(importedPrograms, 'notices'));
  await sendChangeAlerts(run, affectedBookings, noticeRecipients);
  await warnOfOpenBookings(run, importedPrograms, sessionRows);
  await checkChildCount(run, importedPrograms, 'sessions');
  await checkChildCount(run, importedPrograms, 'notices');
}

export const programsSection: ImportSection<ProgramRow> = {
  name: 'programs',
  roles: ['publisher'],
  rowSchema,
  importRows: importPrograms,
};
