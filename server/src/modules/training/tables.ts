import { FIELD_TAGS } from '@sonbit/contract/common';
import {
  BOOKING_STATUSES,
  type BookingAnswer,
  PROGRAM_KINDS,
  type SessionTime,
  type Venue,
} from '@sonbit/contract/training';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createAccountIdColumn } from '../auth/tables';
import { files } from '../files/tables';

export const programs = pgTable(
  'programs',
  {
    id: createIdColumn(),
    key: text().notNull().unique(),
    kind: text({ enum: PROGRAM_KINDS }).notNull(),
    title: text().notNull(),
    fieldTag: text({ enum: FIELD_TAGS }).notNull(),
    conditions: text().notNull(),
    description: text().notNull().default(''),
    coverFileId: uuid().references(() => files.id),
    costKrw: integer().notNull(),
    venueName: text().notNull(),
    venueAddress: text().notNull().default(''),
    contact: text().notNull().default(''),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [index().on(table.coverFileId)],
);

/** The columns of a row that is imported under a program. */
function createChildColumns() {
  return {
    id: createIdColumn(),
    programId: uuid()
      .notNull()
      .references(() => programs.id),
    key: text().notNull(),
    archived: boolean().notNull().default(false),
  };
}

export const programSessions = pgTable(
  'program_sessions',
  {
    ...createChildColumns(),
    startsAt: createTimestampColumn().notNull(),
    endsAt: createTimestampColumn().notNull(),
    capacity: integer().notNull(),
    /** The number of bookings that hold a seat. */
    booked: integer().notNull().default(0),
    venueName: text(),
    venueAddress: text(),
    calledOff: boolean().notNull().default(false),
  },
  (table) => [
    unique('program_sessions_key_unique').on(table.programId, table.key),
    index().on(table.endsAt),
    check('program_sessions_booked_check', sql`booked between 0 and capacity`),
  ],
);
export type SessionRow = typeof programSessions.$inferSelect;

export const programQuestions = pgTable(
  'program_questions',
  {
    ...createChildColumns(),
    position: integer().notNull(),
    text: text().notNull(),
    options: text().array(),
    required: boolean().notNull().default(false),
  },
  (table) => [unique('program_questions_key_unique').on(table.programId, table.key)],
);

export const programNotices = pgTable(
  'program_notices',
  {
    ...createChildColumns(),
    /** Null when the notice is for every session. */
    sessionId: uuid().references(() => programSessions.id),
    title: text().notNull(),
    body: text().notNull().default(''),
    attachmentIds: uuid().array().notNull().default([]),
    confirmedOnly: boolean().notNull().default(false),
    publishedAt: createTimestampColumn().notNull(),
    updatedAt: createTimestampColumn(),
    revision: integer().notNull().default(1),
    /** Orders the notices of one import, which share `publishedAt`. */
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
  },
  (table) => [unique('program_notices_key_unique').on(table.programId, table.key)],
);

export const noticeReads = pgTable(
  'notice_reads',
  {
    accountId: createAccountIdColumn(),
    noticeId: uuid()
      .notNull()
      .references(() => programNotices.id),
    /** The latest revision that the account has read. */
    revision: integer().notNull().default(1),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.noticeId] })],
);

export const bookings = pgTable(
  'bookings',
  {
    id: createIdColumn(),
    programId: uuid()
      .notNull()
      .references(() => programs.id),
    sessionId: uuid()
      .notNull()
      .references(() => programSessions.id),
    accountId: createAccountIdColumn(),
    answers: jsonb().$type<BookingAnswer[]>().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    /** Set when the session is called off. It decides which notices the booking keeps. */
    statusBeforeCallOff: text({ enum: BOOKING_STATUSES }),
    decisionReason: text(),
    previousTime: jsonb().$type<SessionTime>(),
    previousVenue: jsonb().$type<Venue>(),
    /** Overrides the session's venue. Set when that changes after the booking was closed, or its session ended. */
    finalVenue: jsonb().$type<Venue>(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    // Only a cancellation lets the member apply for the same session again.
    uniqueIndex('bookings_session_unique')
      .on(table.sessionId, table.accountId)
      .where(sql`status <> 'cancelled'`),
    index().on(table.accountId),
    index().on(table.programId),
    index().on(table.sessionId),
    index('bookings_undecided_index').on(table.createdAt).where(sql`status in ('applied', 'confirmed')`),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;
