import { IMAGE_MIME_TYPES } from '@sonbit/contract/files';
import { createTextSchema, titleSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { equalsAny } from '../../database/queries';
import { archiveUnlistedChildren, isActiveChild } from '../../import/child-rows';
import { keySchema } from '../../import/field-schemas';
import { createKeyMatcher } from '../../import/generated-keys';
import type { ImportRow, ImportRun } from '../../import/section';
import { type UpsertRecord, upsertRecords } from '../../import/upsert';
import { filePathSchema, importOptionalFile } from '../files/import-file';
import { cards } from './tables';

const MAX_CARDS = 10_000;

export const cardRowSchema = z.strictObject({
  key: keySchema.optional(),
  title: titleSchema,
  text: createTextSchema({ min: 1, max: 4000 }),
  picture: filePathSchema.nullish(),
  archived: z.boolean().optional(),
});
export const cardListSchema = z
  .array(cardRowSchema)
  .min(1, { abort: true })
  .max(MAX_CARDS)
  .refine((rows) => rows.some(isActiveChild), 'Every card is archived. Archive the material instead');

interface Deck {
  materialId: string;
  cardRows: ImportRow<z.infer<typeof cardRowSchema>>[];
}

type CardContent = Pick<typeof cards.$inferSelect, 'materialId' | 'title' | 'text'>;

export async function importCards(run: ImportRun, decks: Deck[]): Promise<void> {
  const materialIds = decks.map(({ materialId }) => materialId);
  const listedRows = decks.flatMap(({ materialId, cardRows }) =>
    cardRows
      .filter(({ value }) => isActiveChild(value))
      .map((source, position) => ({ ...source.value, source, materialId, position })),
  );
  const storedRows = await run.tx.select().from(cards).where(equalsAny(cards.materialId, materialIds));
  const getKey = createKeyMatcher<CardContent>({
    listedRows,
    storedRows,
    getIdentity: ({ materialId, text, title }) => ({ parentId: materialId, text, variant: title }),
  });

  const records: UpsertRecord<typeof cards>[] = [];
  for (const { source, picture, ...card } of listedRows) {
    const imageFileId = await importOptionalFile(run, {
      source,
      fieldPath: ['picture'],
      path: picture,
      allowedTypes: IMAGE_MIME_TYPES,
    });
    records.push({ source, values: { ...card, key: getKey(card), imageFileId, archived: false } });
  }
  const results = await upsertRecords(run, cards, {
    label: 'cards',
    keyColumns: ['materialId', 'key'],
    records,
    storedRows,
  });
  await archiveUnlistedChildren(run, {
    label: 'cards',
    table: cards,
    parentColumn: cards.materialId,
    parentIds: materialIds,
    listedIds: results.map(({ id }) => id),
  });
}
