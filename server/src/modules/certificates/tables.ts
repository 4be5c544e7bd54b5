import { CERTIFICATE_KINDS } from '@sonbit/contract/certificates';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createAccountIdColumn } from '../auth/tables';

/** A row holds copies of all that it states, so that no import or rename changes it. */
export const certificates = pgTable(
  'certificates',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    kind: text({ enum: CERTIFICATE_KINDS }).notNull(),
    /** The source row, by `kind`. Both tables are of a higher layer, and lose a row only with its account. */
    completionId: uuid().unique('certificates_completion_unique'),
    bookingId: uuid().unique('certificates_booking_unique'),
    number: text().notNull().unique(),
    holderName: text().notNull(),
    title: text().notNull(),
    /** The organization that owns the course, or the service for public content. */
    issuer: text().notNull().default('Sonbit'),
    earnedAt: createTimestampColumn().notNull(),
    issuedAt: createTimestampColumn().notNull(),
    durationSec: integer(),
    score: integer(),
    onResume: boolean().notNull().default(false),
  },
  (table) => [index().on(table.accountId, table.earnedAt, table.id)],
);
export type CertificateRow = typeof certificates.$inferSelect;
