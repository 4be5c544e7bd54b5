import { VISIBILITY_LEVELS } from '@sonbit/contract/career';
import { EMPLOYMENT_TYPES, PREFERRED_SHIFTS, REGIONS } from '@sonbit/contract/career-conditions';
import { VERIFY_STATUSES } from '@sonbit/contract/career-entries';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createAccountIdColumn } from '../auth/tables';
import { files } from '../files/tables';

/** A member has a row only after the first edit. The name is `accounts.displayName`. */
export const profiles = pgTable(
  'profiles',
  {
    accountId: createAccountIdColumn().primaryKey(),
    photoFileId: uuid().references(() => files.id),
    headline: text().notNull(),
    visibility: text({ enum: VISIBILITY_LEVELS }).notNull(),
  },
  (table) => [index().on(table.photoFileId)],
);

export const workPositions = pgTable(
  'work_positions',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    employer: text().notNull(),
    role: text().notNull(),
    startDate: date().notNull(),
    endDate: date(),
  },
  (table) => [index().on(table.accountId, table.startDate, table.id)],
);

export const skills = pgTable(
  'skills',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    name: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.accountId, table.createdAt, table.id)],
);

export const qualifications = pgTable(
  'qualifications',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    name: text().notNull(),
    issuer: text().notNull(),
    issuedOn: date().notNull(),
    proofFileId: uuid().references(() => files.id),
    verifyStatus: text({ enum: VERIFY_STATUSES }).notNull(),
    decisionReason: text(),
    /** Identifies this version to an operator. It starts as `id`, and is replaced when a proved version changes. */
    requestId: uuid().notNull().defaultRandom().unique('qualifications_request_id_unique'),
    /** The member's last change, which orders the operator's queue. */
    editedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.accountId, table.issuedOn, table.id),
    index().on(table.proofFileId),
    index('qualifications_pending_index').on(table.editedAt).where(sql`verify_status = 'pending'`),
  ],
);

/** The request ids of proved versions that were since changed or deleted. None of them is used again. */
export const supersededRequests = pgTable(
  'superseded_qualification_requests',
  { id: createIdColumn(), accountId: createAccountIdColumn() },
  (table) => [index().on(table.accountId)],
);

export const resumes = pgTable('resumes', {
  accountId: createAccountIdColumn().primaryKey(),
  summary: text().notNull(),
  prefRegion: text({ enum: REGIONS }),
  prefEmployment: text({ enum: EMPLOYMENT_TYPES }),
  prefMinSalaryKrw: integer(),
  prefShift: text({ enum: PREFERRED_SHIFTS }).notNull(),
  savedAt: createTimestampColumn().notNull(),
});
