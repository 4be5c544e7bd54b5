import * as z from 'zod';
import { idParamsSchema, idSchema, noContentSchema } from './common';
import { timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { FILE_MIME_TYPES, fileDetailsSchema, uploadUrlSchema } from './files';
import { createPageSchema, pageQuerySchema } from './pagination';
import { titleSchema } from './text';

export const MAX_DOCUMENT_COUNT = 500;

const staffDocumentSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  title: z.string(),
  fileUrl: z.string(),
  mime: z.enum(FILE_MIME_TYPES),
  sizeBytes: z.int(),
  uploadedAt: timestampSchema,
  /** What a viewer needs to open `fileUrl`. */
  file: fileDetailsSchema,
});
export type StaffDocument = z.infer<typeof staffDocumentSchema>;

export const newDocumentSchema = z.object({
  id: idSchema.optional(),
  title: titleSchema,
  fileUrl: uploadUrlSchema,
});
export type NewDocument = z.infer<typeof newDocumentSchema>;

export const documentsApi = {
  listDocuments: defineEndpoint({
    method: 'GET',
    path: '/documents',
    summary: 'List the account’s own documents, newest first',
    access: 'documents',
    query: pageQuerySchema,
    response: createPageSchema(staffDocumentSchema),
  }),
  createDocument: defineEndpoint({
    method: 'POST',
    path: '/documents',
    summary: `Keep an upload as a document. An account holds at most ${MAX_DOCUMENT_COUNT}.`,
    access: 'documents',
    body: newDocumentSchema,
    response: staffDocumentSchema,
    status: 201,
  }),
  deleteDocument: defineEndpoint({
    method: 'DELETE',
    path: '/documents/:id',
    summary: 'Delete a document and its file',
    access: 'documents',
    params: idParamsSchema,
    response: noContentSchema,
  }),
};
