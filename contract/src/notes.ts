import * as z from 'zod';
import { idParamsSchema, idSchema } from './common';
import { timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { materialTypeSchema, positionSchema } from './learning';
import { createPageSchema, pageQuerySchema } from './pagination';
import { createUntrimmedTextSchema, searchQuerySchema } from './text';
import { withMessage } from './validation';
import { VALIDATION_MESSAGES } from './validation-messages';

export const MAX_NOTE_LENGTH = 5000;

export const noteTextSchema = createUntrimmedTextSchema({ max: MAX_NOTE_LENGTH }).refine(
  (text) => text.trim() !== '',
  withMessage(VALIDATION_MESSAGES.required),
);

export const noteAnswerSchema = createUntrimmedTextSchema({ max: MAX_NOTE_LENGTH });

const noteSchema = z.object({
  id: idSchema,
  /** Empty in a tombstone. */
  text: z.string(),
  /** The back of a flash card, or null. It is absent only from what version 1.0.0 stored on a device. */
  answer: z.string().nullish(),
  deleted: z.boolean(),
  updatedAt: timestampSchema,
  materialId: idSchema.nullable(),
  material: z.object({ title: z.string(), type: materialTypeSchema }).nullable(),
  position: z.int().nullable(),
  /** Locates the card after its deck is reordered. */
  cardId: idSchema.nullable(),
});
export type Note = z.infer<typeof noteSchema>;

const storedNoteSchema = noteSchema.extend({ accountId: idSchema });
export type StoredNote = z.infer<typeof storedNoteSchema>;

const noteEditSchema = z.object({
  text: noteTextSchema,
  /** Null or blank removes the stored answer. Omitting it keeps the stored answer. */
  answer: noteAnswerSchema.nullish(),
  updatedAt: timestampSchema,
  materialId: idSchema.nullish(),
  position: positionSchema.nullish(),
  cardId: idSchema.nullish(),
});
export type NoteEdit = z.infer<typeof noteEditSchema>;

/** The stored note after a write. `superseded` means that the write lost to a later version. */
const noteWriteResultSchema = storedNoteSchema.extend({ superseded: z.boolean() });
export type NoteWriteResult = z.infer<typeof noteWriteResultSchema>;

const noteChangesSchema = z.object({
  items: z.array(storedNoteSchema),
  revision: z.int(),
  hasMore: z.boolean(),
});
export type NoteChanges = z.infer<typeof noteChangesSchema>;

export const notesApi = {
  listNotes: defineEndpoint({
    method: 'GET',
    path: '/notes',
    summary: 'List notes, most recently edited first',
    access: 'learning',
    query: pageQuerySchema.extend({ q: searchQuerySchema.optional(), materialId: idSchema.optional() }),
    response: createPageSchema(storedNoteSchema),
  }),
  listChanges: defineEndpoint({
    method: 'GET',
    path: '/notes/changes',
    summary: 'List up to 200 notes and tombstones written after a revision',
    access: 'learning',
    query: z.object({ afterRevision: z.coerce.number<number>().int().min(0).default(0) }),
    response: noteChangesSchema,
  }),
  saveNote: defineEndpoint({
    method: 'PUT',
    path: '/notes/:id',
    summary: 'Create or edit a note. The latest updatedAt wins.',
    access: 'learning',
    params: idParamsSchema,
    body: noteEditSchema,
    response: noteWriteResultSchema,
  }),
  deleteNote: defineEndpoint({
    method: 'DELETE',
    path: '/notes/:id',
    summary: 'Replace a note with a tombstone. The latest updatedAt wins.',
    access: 'learning',
    params: idParamsSchema,
    query: z.object({ updatedAt: timestampSchema.optional() }),
    response: noteWriteResultSchema,
  }),
};
