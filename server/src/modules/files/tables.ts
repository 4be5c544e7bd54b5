import { FILE_MIME_TYPES } from '@sonbit/contract/files';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { accounts } from '../auth/tables';

/** A file's bytes never change, so clients may cache them by id. */
export const files = pgTable(
  'files',
  {
    id: createIdColumn(),
    name: text().notNull(),
    mime: text({ enum: FILE_MIME_TYPES }).notNull(),
    sizeBytes: integer().notNull(),
    pageCount: integer(),
    /** Set for imported files, so that importing the same file again reuses the row. */
    sourceHash: text(),
    /** Set for uploads. */
    uploaderId: uuid().references(() => accounts.id, { onDelete: 'cascade' }),
    isAttached: boolean().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.sourceHash), index().on(table.uploaderId)],
);
export type FileRow = typeof files.$inferSelect;
