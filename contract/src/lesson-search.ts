import * as z from 'zod';
import { idSchema } from './common';
import { defineEndpoint } from './endpoint';
import { MATERIAL_TYPES } from './learning';
import { localeSchema } from './locale';
import { createPageSchema, pageQuerySchema } from './pagination';
import { searchQuerySchema } from './text';

const resultTypeSchema = z.enum(['course', ...MATERIAL_TYPES, 'note']);

const searchResultSchema = z.object({
  type: resultTypeSchema,
  /** The id of the course, material or note. A material has one result for each matching card, page or cue. */
  id: idSchema,
  /** For a note, the title of its lesson, or empty. */
  title: z.string(),
  /** A zero-based card or page, or a second. Null for a match in a title, and for a note that has none. */
  position: z.int().nullable(),
  /** The words in context, as plain text. Null for a match in a title. */
  excerpt: z.string().nullable(),
  /** Locates the matching card after its deck is reordered. */
  cardId: idSchema.optional(),
  /** The language of the matching cue. */
  language: localeSchema.optional(),
  /** Set on the title of a lesson. True if the account must be verified to open it. */
  locked: z.boolean().optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

const lessonSearchQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema.optional(),
  type: resultTypeSchema.optional(),
});
export type LessonSearchQuery = z.infer<typeof lessonSearchQuerySchema>;

export const searchApi = {
  listResults: defineEndpoint({
    method: 'GET',
    path: '/search',
    summary: 'Search course and lesson titles, then notes, then the text of cards, PDF pages and subtitles',
    access: 'learning',
    query: lessonSearchQuerySchema,
    response: createPageSchema(searchResultSchema),
  }),
};
