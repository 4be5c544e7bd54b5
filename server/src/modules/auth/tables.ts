import { ACCOUNT_TYPES, type FeatureFlags } from '@sonbit/contract/access';
import type { Weekday } from '@sonbit/contract/dates';
import { LOCALES } from '@sonbit/contract/locale';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';

export const organizations = pgTable('organizations', {
  id: createIdColumn(),
  code: text().notNull().unique(),
  name: text().notNull(),
  featureFlags: jsonb().$type<FeatureFlags>().notNull().default({}),
  workWeek: jsonb().$type<Weekday[]>().notNull().default(['mon', 'tue', 'wed', 'thu', 'fri']),
});

export const accounts = pgTable(
  'accounts',
  {
    id: createIdColumn(),
    /** The lower-case login name: an e-mail address, or `organizationCode/staffId`. */
    authSubject: text().notNull().unique('accounts_auth_subject_unique'),
    type: text({ enum: ACCOUNT_TYPES }).notNull(),
    orgId: uuid().references(() => organizations.id),
    email: text(),
    staffId: text(),
    displayName: text().notNull(),
    /** Null until a password is issued; such an account cannot sign in. */
    passwordHash: text(),
    mustChangePassword: boolean().notNull().default(false),
    locale: text({ enum: LOCALES }).notNull().default('ko'),
    verified: boolean().notNull().default(false),
    disabled: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.orgId)],
);

/** A reference to the owning account. Deleting the account deletes the row. */
export function createAccountIdColumn() {
  return uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    lastUsedAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const verificationCodes = pgTable(
  'verification_codes',
  {
    accountId: createAccountIdColumn(),
    purpose: text({ enum: ['verify-email', 'reset-password'] }).notNull(),
    codeHash: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.purpose] })],
);

/** Kept apart from the codes, so that issuing a new code does not reset the count. */
export const failedCodeAttempts = pgTable(
  'failed_code_attempts',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    attemptedAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.accountId, table.attemptedAt)],
);
