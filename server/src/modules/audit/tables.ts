import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { accounts, organizations } from '../auth/tables';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: createIdColumn(),
    actorName: text().notNull(),
    action: text({ enum: ['import', 'decide', 'reset-password', 'disable', 'enable'] }).notNull(),
    /** The organization that the action concerned, if it was one. */
    orgId: uuid().references(() => organizations.id),
    /** The account that the action concerned. The entry outlives it. */
    accountId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    /** Holds no personal data, because deleting an account does not reach it. */
    details: jsonb().$type<Record<string, unknown>>().notNull().default({}),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.orgId, table.createdAt, table.id),
    index().on(table.createdAt, table.id),
    index().on(table.accountId),
  ],
);
