import { CONDUCT_KINDS, MISSION_STATUSES } from '@sonbit/contract/records';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  type PgColumn,
  type PgTable,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createAccountIdColumn, organizations } from '../auth/tables';
import { files } from '../files/tables';

// The return type is inferred, because Drizzle derives row types from it.
function createRecordColumns() {
  return {
    id: createIdColumn(),
    key: text().notNull(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    accountId: createAccountIdColumn(),
    archived: boolean().notNull().default(false),
    /** Shared by the rows that one import added for one account. The alert may no longer exist. */
    alertId: uuid(),
  };
}

/** A table of rows that an organization imports about one of its staff. */
export type RecordTable = PgTable & Record<keyof ReturnType<typeof createRecordColumns>, PgColumn>;

export const conductRecords = pgTable(
  'conduct_records',
  {
    ...createRecordColumns(),
    kind: text({ enum: CONDUCT_KINDS }).notNull(),
    note: text().notNull(),
    date: date().notNull(),
  },
  (table) => [
    unique('conduct_records_key_unique').on(table.key, table.orgId),
    index().on(table.accountId, table.date, table.id),
  ],
);

export const missions = pgTable(
  'missions',
  {
    ...createRecordColumns(),
    title: text().notNull(),
    due: date().notNull(),
    status: text({ enum: MISSION_STATUSES }).notNull().default('open'),
    /**
     * One sort key for the list, in descending order. It is positive for open missions, highest for the
     * earliest due, and negative for done ones, highest for the latest due.
     */
    priority: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`case status when 'open' then date '3000-01-01' - due else due - date '3000-01-01' end`,
      ),
  },
  (table) => [
    unique('missions_key_unique').on(table.key, table.orgId),
    index().on(table.accountId, table.priority, table.id),
  ],
);

export const feedback = pgTable(
  'feedback',
  {
    ...createRecordColumns(),
    rating: integer().notNull(),
    comment: text().notNull().default(''),
    date: date().notNull(),
  },
  (table) => [
    unique('feedback_key_unique').on(table.key, table.orgId),
    index().on(table.accountId, table.date, table.id),
  ],
);

export const reports = pgTable(
  'reports',
  {
    ...createRecordColumns(),
    title: text().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    publishedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    unique('reports_key_unique').on(table.key, table.orgId),
    index().on(table.accountId, table.publishedAt, table.id),
  ],
);
