import { fieldTagSchema } from '@sonbit/contract/common';
import { createTextSchema, titleSchema } from '@sonbit/contract/text';
import { PROGRAM_KINDS } from '@sonbit/contract/training';
import { and, count, gt, not } from 'drizzle-orm';
import * as z from 'zod';
import { equalsAny } from '../../database/queries';
import { keySchema, PUBLIC_AUDIENCE } from '../../import/field-schemas';
import { getNestedSource, type ImportRow, type ImportRun, type ImportSection } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { importNotices, noticeRowSchema } from './import-notices';
import { importQuestions, questionRowSchema } from './import-questions';
import { type ChildRow, checkRequiredFields } from './import-rows';
import { importSessions, sessionRowSchema } from './import-sessions';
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
    costKrw: z.int().min(0).max(MAX_COST_KRW),
    venueName: titleSchema,
    venueAddress: createTextSchema({ max: 300 }),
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
  const records = rows
    .filter((row) => storedKeys.has(row.value.key) || checkRequiredFields(run, row, REQUIRED_FIELDS))
    .map((row) => {
      const { audience, sessions, questions, notices, ...values } = row.value;
      return { source: row, values };
    });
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

export const programsSection: ImportSection<ProgramRow> = {
  name: 'programs',
  roles: ['publisher'],
  rowSchema,
  async importRows(run, rows) {
    const importedPrograms = await upsertPrograms(run, rows);
    const idsWithQuestions = importedPrograms
      .filter(({ source }) => source.value.questions)
      .map(({ id }) => id);
    await importQuestions(run, idsWithQuestions, getChildRows(importedPrograms, 'questions'));
    await importSessions(run, getChildRows(importedPrograms, 'sessions'));
    await importNotices(run, getChildRows(importedPrograms, 'notices'));
    await checkChildCount(run, importedPrograms, 'sessions');
    await checkChildCount(run, importedPrograms, 'notices');
  },
};
