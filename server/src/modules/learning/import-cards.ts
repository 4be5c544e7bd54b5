import { IMAGE_MIME_TYPES } from '@sonbit/contract/files';
import { createTextSchema, titleSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { archiveUnlistedChildren, deriveKey } from '../../import/child-rows';
import { keySchema } from '../../import/references';
import { getNestedSource, type ImportRun, type ImportSource } from '../../import/section';
import { type UpsertRecord, upsertRecords } from '../../import/upsert';
import { filePathSchema, importOptionalFile } from '../files/import-file';
import { cards } from './tables';

const MAX_CARDS = 10_000;

export const cardListSchema = z
  .array(
    z.strictObject({
      key: keySchema.optional(),
      title: titleSchema,
      text: createTextSchema({ min: 1, max: 4000 }),
      picture: filePathSchema.nullish(),
    }),
  )
  .min(1)
  .max(MAX_CARDS);

interface Deck {
  source: ImportSource;
  materialId: string;
  cardList: z.infer<typeof cardListSchema>;
}

export async function importCards(run: ImportRun, decks: Deck[]): Promise<void> {
  const records: UpsertRecord<typeof cards>[] = [];
  for (const { materialId, cardList, source: deckSource } of decks) {
    for (const [position, { key, title, text, picture }] of cardList.entries()) {
      const source = getNestedSource(deckSource, ['cards', position]);
      const imageFileId = await importOptionalFile(run, {
        source,
        fieldPath: ['picture'],
        path: picture,
        allowedTypes: IMAGE_MIME_TYPES,
      });
      records.push({
        source,
        values: {
          materialId,
          key: key ?? deriveKey(text),
          position,
          title,
          text,
          imageFileId,
          archived: false,
        },
      });
    }
  }
  const results = await upsertRecords(run, cards, {
    label: 'cards',
    keyColumns: ['materialId', 'key'],
    records,
  });
  await archiveUnlistedChildren(run, {
    label: 'cards',
    table: cards,
    parentColumn: cards.materialId,
    parentIds: decks.map(({ materialId }) => materialId),
    listedIds: results.map(({ id }) => id),
  });
}
