import { REVIEW_SOURCE_TYPES } from '@sonbit/contract/review';
import { date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../../database/columns';
import { createAccountIdColumn } from '../auth/tables';
import { courses, materials } from '../catalog/tables';

export const reviewItems = pgTable(
  'review_items',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    sourceType: text({ enum: REVIEW_SOURCE_TYPES }).notNull(),
    sourceId: uuid().notNull(),
    intervalDays: integer().notNull(),
    dueDate: date().notNull(),
    materialId: uuid().references(() => materials.id),
    /** The marked page or second, when the source is a material. Null for every other source. */
    position: integer(),
    courseId: uuid().references(() => courses.id),
  },
  (table) => [
    unique('review_items_source_unique')
      .on(table.accountId, table.sourceType, table.sourceId, table.position)
      .nullsNotDistinct(),
    index().on(table.accountId, table.dueDate, table.id),
  ],
);
