import { ACCOUNT_TYPES, type FeatureFlags } from '@sonbit/contract/access';
import type { AlertCategory } from '@sonbit/contract/alerts';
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
  rostered: boolean().notNull().default(false),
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
    /** The branch or team of a staff account. */
    groupName: text(),
    displayName: text().notNull(),
    /** For `workWeek` and `rostered`, null means the organization's value. */
    workWeek: jsonb().$type<Weekday[]>(),
    rostered: boolean(),
    /** Null until a password is issued; such an account cannot sign in. */
    passwordHash: text(),
    mustChangePassword: boolean().notNull().default(false),
    /** Null until the person signs up in a language or chooses one. */
    locale: text({ enum: LOCALES }),
    mutedCategories: jsonb().$type<AlertCategory[]>().notNull().default([]),
    verified: boolean().notNull().default(false),
    /** Whether an operator may call the `/admin` routes. */
    canAdminister: boolean().notNull().default(false),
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
    purpose: text({ enum: ['verify-email', 'reset-password', 'change-email'] }).notNull(),
    codeHash: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.purpose] })],
);

/** Keyed by login name, not by account, so that an unknown name is throttled like a known one. */
export const throttledAttempts = pgTable(
  'throttled_attempts',
  {
    id: createIdColumn(),
    subjectHash: text().notNull(),
    action: text({ enum: ['check-password', 'check-code', 'send-code'] }).notNull(),
    attemptedAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.subjectHash, table.action, table.attemptedAt)],
);
