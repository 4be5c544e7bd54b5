import type { AlertDates } from '@sonbit/contract/alerts';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createAccountIdColumn } from '../auth/tables';
import type { AlertKind } from './kinds';

export const alerts = pgTable(
  'alerts',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    kind: text().$type<AlertKind>().notNull(),
    body: text().notNull(),
    dates: jsonb().$type<AlertDates>(),
    itemCount: integer().notNull().default(1),
    targetRoute: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.accountId, table.createdAt, table.id),
    index('alerts_unread_index').on(table.accountId).where(sql`not read`),
  ],
);
