import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createAccountIdColumn } from '../auth/tables';
import { files } from '../files/tables';

export const staffDocuments = pgTable(
  'staff_documents',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    title: text().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    uploadedAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.accountId, table.uploadedAt, table.id), index().on(table.fileId)],
);
