import { createHash } from 'node:crypto';
import { createTextSchema, titleSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { archiveUnlistedChildren, isActiveChild } from '../../import/child-rows';
import { keySchema } from '../../import/field-schemas';
import type { ImportRun } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import type { ChildRow } from './import-rows';
import { programQuestions } from './tables';

const MAX_OPTIONS = 20;
const SUMMARY_LABEL = 'program questions';

export const questionRowSchema = z.strictObject({
  key: keySchema.optional(),
  text: createTextSchema({ min: 1, max: 500 }),
  options: z
    .array(titleSchema)
    .min(2)
    .max(MAX_OPTIONS)
    .refine((options) => new Set(options).size === options.length, 'An option is listed twice')
    .nullish(),
  required: z.boolean().optional(),
  archived: z.boolean().optional(),
});

/** The key of a question that has none, so that reordering keeps its id. */
function deriveKey(text: string): string {
  return `text:${createHash('sha256').update(text.normalize('NFC')).digest('base64url')}`;
}

/** Replaces the questions of each of `programIds` with its entries in `rows`. */
export async function importQuestions(
  run: ImportRun,
  programIds: string[],
  rows: ChildRow<z.infer<typeof questionRowSchema>>[],
): Promise<void> {
  const activeRows = rows.filter(({ value }) => isActiveChild(value));
  const records = activeRows.map((row) => {
    const { programId, position, value } = row;
    return {
      source: row,
      values: { ...value, programId, position, key: value.key ?? deriveKey(value.text), archived: false },
    };
  });
  const results = await upsertRecords(run, programQuestions, {
    label: SUMMARY_LABEL,
    keyColumns: ['programId', 'key'],
    records,
  });
  await archiveUnlistedChildren(run, {
    label: SUMMARY_LABEL,
    table: programQuestions,
    parentColumn: programQuestions.programId,
    parentIds: programIds,
    listedIds: results.map(({ id }) => id),
  });
}
