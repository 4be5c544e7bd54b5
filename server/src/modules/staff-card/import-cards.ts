import { dateSchema } from '@sonbit/contract/dates';
import { IMAGE_MIME_TYPES } from '@sonbit/contract/files';
import { createTextSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import type { ImportRow, ImportRun } from '../../import/section';
import { type UpsertRecord, upsertRecords } from '../../import/upsert';
import { filePathSchema, importOptionalFile } from '../files/import-file';
import { staffCards } from './tables';

/** The card's fields in a `staff` row. An omitted field keeps its stored value, and null clears it. */
export const cardFieldsSchema = z.object({
  role: createTextSchema({ min: 1, max: 80 }).nullish(),
  staffNumber: createTextSchema({ min: 1, max: 40 }).nullish(),
  validUntil: dateSchema.nullish(),
  photo: filePathSchema.nullish(),
});

interface ImportedStaff {
  /** The account id. */
  id: string;
  source: ImportRow<z.infer<typeof cardFieldsSchema>>;
}

export async function importStaffCards(run: ImportRun, importedStaff: ImportedStaff[]): Promise<void> {
  const records: UpsertRecord<typeof staffCards>[] = [];
  for (const { id: accountId, source } of importedStaff) {
    const { role, staffNumber, validUntil, photo } = source.value;
    if ([role, staffNumber, validUntil, photo].every((field) => field === undefined)) continue;
    const photoFileId = await importOptionalFile(run, {
      source,
      fieldPath: ['photo'],
      path: photo,
      allowedTypes: IMAGE_MIME_TYPES,
    });
    records.push({ source, values: { accountId, role, staffNumber, validUntil, photoFileId } });
  }
  await upsertRecords(run, staffCards, { label: 'staff cards', keyColumns: ['accountId'], records });
}
