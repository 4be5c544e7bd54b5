import { IMAGE_MIME_TYPES } from '@sonbit/contract/files';
import { createTextSchema, titleSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { type ChildList, importChildLists, isActiveChild } from '../../import/child-rows';
import { keySchema } from '../../import/field-schemas';
import type { ImportRun } from '../../import/section';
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

export function importCards(
  run: ImportRun,
  decks: ChildList<z.infer<typeof cardRowSchema>>[],
): Promise<void> {
  return importChildLists(run, cards, {
    label: 'cards',
    parentColumnName: 'materialId',
    lists: decks,
    getVariant: ({ title }) => title,
    // Otherwise a corrected text would make a new card, and review would keep showing the old one.
    identifyingFields: ['text', 'variant'],
    async toValues(source) {
      const { title, text, picture } = source.value;
      const imageFileId = await importOptionalFile(run, {
        source,
        fieldPath: ['picture'],
        path: picture,
        allowedTypes: IMAGE_MIME_TYPES,
      });
      return { title, text, imageFileId };
    },
  });
}
