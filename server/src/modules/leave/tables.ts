import type { IsoDate } from '@sonbit/contract/dates';
import { HALF_DAY_PARTS, LEAVE_STATUSES, LEAVE_TYPES } from '@sonbit/contract/leave';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createAccountIdColumn, organizations } from '../auth/tables';

/** Used and pending days are summed from the requests on each read, so they cannot disagree with them. */
export const leaveBalances = pgTable(
  'leave_balances',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    year: integer().notNull(),
    grantedDays: doublePrecision().notNull(),
    /** Days that were taken without a request in the app. */
    importedUsedDays: doublePrecision().notNull().default(0),
  },
  (table) => [unique('leave_balances_year_unique').on(table.accountId, table.year)],
);

export const leaveRequests = pgTable(
  'leave_requests',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    type: text({ enum: LEAVE_TYPES }).notNull(),
    start: date().notNull(),
    end: date().notNull(),
    halfDay: boolean().notNull(),
    halfDayPart: text({ enum: HALF_DAY_PARTS }),
    workingDates: jsonb().$type<IsoDate[]>(),
    days: doublePrecision().notNull(),
    daysByYear: jsonb().$type<Record<string, number>>().notNull(),
    reason: text().notNull(),
    status: text({ enum: LEAVE_STATUSES }).notNull().default('pending'),
    decisionReason: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.accountId, table.start, table.id),
    index('leave_requests_pending_index').on(table.start).where(sql`status = 'pending'`),
  ],
);
export type LeaveRequestRow = typeof leaveRequests.$inferSelect;

/** Imported holidays, which add to the built-in public ones. */
export const holidays = pgTable(
  'holidays',
  {
    id: createIdColumn(),
    key: text().notNull(),
    /** Null for a public holiday; otherwise the organization that is closed. */
    orgId: uuid().references(() => organizations.id),
    date: date().notNull(),
    name: text(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    unique('holidays_key_unique').on(table.key, table.orgId).nullsNotDistinct(),
    index().on(table.orgId, table.date),
  ],
);
