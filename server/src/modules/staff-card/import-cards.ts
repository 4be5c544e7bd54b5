import { dateSchema } from '@sonbit/contract/dates';
import { IMAGE_MIME_TYPES } from '@sonbit/contract/files';
import { createTextSchema } from '@sonbit/contract/text';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { equalsAny } from '../../database/queries';
import { groupBy } from '../../import/group-by';
import type { ImportRow, ImportRun, ImportSource } from '../../import/section';
import { type UpsertRecord, upsertRecords } from '../../import/upsert';
import { accounts } from '../auth/tables';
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

interface NumberedCard {
  id: string;
  staffNumber: string;
  source: ImportSource;
}

/**
 * Reports each of the cards whose number a colleague also has. It is not a unique constraint, because a database
 * can hold duplicates from before this check, and those must stay importable.
 */
async function reportDuplicateNumbers(run: ImportRun, cards: NumberedCard[]): Promise<void> {
  const sourcesByCardId = new Map(cards.map(({ id, source }) => [id, source]));
  const staffNumbers = cards.map(({ staffNumber }) => staffNumber);
  const holders = await run.tx
    .select({
      id: staffCards.id,
      staffNumber: staffCards.staffNumber,
      orgId: accounts.orgId,
      staffId: accounts.staffId,
    })
    .from(staffCards)
    .innerJoin(accounts, eq(accounts.id, staffCards.accountId))
    .where(equalsAny(staffCards.staffNumber, staffNumbers));
  for (const group of groupBy(holders, ({ orgId, staffNumber }) => `${orgId}/${staffNumber}`).values()) {
    for (const { id, staffNumber } of group) {
      const source = sourcesByCardId.get(id);
      const colleague = group.find((holder) => holder.id !== id);
      if (source && colleague)
        run.reportError(
          source,
          ['staffNumber'],
          `"${staffNumber}" is also the staff number of "${colleague.staffId}"`,
        );
    }
  }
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
  const results = await upsertRecords(run, staffCards, {
    label: 'staff cards',
    keyColumns: ['accountId'],
    records,
  });
  const renumberedCards = results.flatMap(({ id, source, values: { staffNumber }, previous }) =>
    staffNumber && staffNumber !== previous?.staffNumber ? [{ id, source, staffNumber }] : [],
  );
  await reportDuplicateNumbers(run, renumberedCards);
}
