import type { Resume } from '@sonbit/contract/career';
import { EMPLOYMENT_TYPES, REGIONS, SHIFTS } from '@sonbit/contract/career-conditions';
import { FIELD_TAGS } from '@sonbit/contract/common';
import { APPLICATION_STATUSES } from '@sonbit/contract/jobs';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createSearchIndex } from '../../database/text-search';
import { accounts, createAccountIdColumn } from '../auth/tables';

export const jobs = pgTable(
  'jobs',
  {
    id: createIdColumn(),
    key: text().notNull().unique(),
    /** An operator account. Owning a job lets it read the profiles that are visible to employers. */
    ownerId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    title: text().notNull(),
    employerName: text().notNull(),
    searchText: text().notNull(),
    description: text().notNull().default(''),
    fieldTag: text({ enum: FIELD_TAGS }),
    region: text({ enum: REGIONS }).notNull(),
    employment: text({ enum: EMPLOYMENT_TYPES }).notNull(),
    shift: text({ enum: SHIFTS }),
    salaryKrw: integer(),
    closesOn: date().notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.closesOn, table.id).where(sql`not archived`),
    index().on(table.region, table.closesOn, table.id).where(sql`not archived`),
    index().on(table.employment),
    index().on(table.shift),
    index().on(table.salaryKrw),
    index().on(table.ownerId),
    createSearchIndex('jobs', table.searchText),
  ],
);

export const applications = pgTable(
  'applications',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    status: text({ enum: APPLICATION_STATUSES }).notNull().default('submitted'),
    decisionReason: text(),
    /** A copy of the résumé as it was when the member applied. */
    resume: jsonb().$type<Resume>().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    unique('applications_job_unique').on(table.accountId, table.jobId),
    index().on(table.accountId, table.createdAt, table.id),
    index().on(table.status, table.createdAt),
  ],
);
