import { FIELD_TAGS } from '@sonbit/contract/common';
import { MATERIAL_TYPES } from '@sonbit/contract/learning';
import { LOCALES } from '@sonbit/contract/locale';
import type { PlayedRange } from '@sonbit/contract/video';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createSearchIndex } from '../../database/text-search';
import { createAccountIdColumn, organizations } from '../auth/tables';
import { files } from '../files/tables';

function createCatalogColumns() {
  return {
    id: createIdColumn(),
    /** Null for public content. */
    orgId: uuid().references(() => organizations.id),
    key: text().notNull(),
    title: text().notNull(),
    searchText: text().notNull(),
    fieldTag: text({ enum: FIELD_TAGS }).notNull(),
    /** Ascending list order: the latest import first. Within one, organizations' rows, then public ones. */
    sortIndex: integer().notNull(),
    archived: boolean().notNull().default(false),
  };
}

export const materials = pgTable(
  'materials',
  {
    ...createCatalogColumns(),
    type: text({ enum: MATERIAL_TYPES }).notNull(),
    requiresVerified: boolean().notNull().default(false),
    /** The number of cards, pages or seconds. */
    length: integer().notNull().default(0),
    fileId: uuid().references(() => files.id),
  },
  (table) => [
    unique('materials_key_unique').on(table.key, table.orgId).nullsNotDistinct(),
    index().on(table.orgId, table.sortIndex).where(sql`not archived`),
    index().on(table.orgId, table.type, table.sortIndex).where(sql`not archived`),
    createSearchIndex('materials'),
    index().on(table.fileId),
  ],
);

function createMaterialIdColumn() {
  return uuid()
    .notNull()
    .references(() => materials.id);
}

export const cards = pgTable(
  'cards',
  {
    id: createIdColumn(),
    materialId: createMaterialIdColumn(),
    key: text().notNull(),
    position: integer().notNull(),
    title: text().notNull(),
    text: text().notNull(),
    imageFileId: uuid().references(() => files.id),
    archived: boolean().notNull().default(false),
  },
  (table) => [unique('cards_key_unique').on(table.materialId, table.key), index().on(table.imageFileId)],
);

export const subtitleTracks = pgTable(
  'subtitle_tracks',
  {
    id: createIdColumn(),
    materialId: createMaterialIdColumn(),
    language: text({ enum: LOCALES }).notNull(),
    /** Lets an import keep the track, and so its id, when the cues are unchanged. */
    cuesHash: text().notNull(),
  },
  (table) => [unique('subtitle_tracks_language_unique').on(table.materialId, table.language)],
);

export const subtitleCues = pgTable(
  'subtitle_cues',
  {
    trackId: uuid()
      .notNull()
      .references(() => subtitleTracks.id, { onDelete: 'cascade' }),
    /** The zero-based index in the track, by ascending `startMs`. */
    position: integer().notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    text: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.trackId, table.position] })],
);

export const courses = pgTable(
  'courses',
  {
    ...createCatalogColumns(),
    description: text().notNull().default(''),
    coverFileId: uuid().references(() => files.id),
    lessonIds: uuid().array().notNull().default([]),
    /** `lessonIds` without archived materials. The import maintains it, so that reads need no join. */
    activeLessonIds: uuid().array().notNull().default([]),
  },
  (table) => [
    unique('courses_key_unique').on(table.key, table.orgId).nullsNotDistinct(),
    index().on(table.orgId, table.sortIndex).where(sql`not archived`),
    createSearchIndex('courses'),
    index().on(table.coverFileId),
    index().using('gin', table.activeLessonIds),
  ],
);

export type CatalogTable = typeof materials | typeof courses;

export const assignments = pgTable(
  'assignments',
  {
    id: createIdColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    key: text().notNull(),
    accountId: createAccountIdColumn(),
    courseId: uuid().references(() => courses.id),
    materialId: uuid().references(() => materials.id),
    dueDate: date(),
    archived: boolean().notNull().default(false),
  },
  (table) => [unique('assignments_key_unique').on(table.key, table.orgId), index().on(table.accountId)],
);

export const lessonProgress = pgTable(
  'lesson_progress',
  {
    accountId: createAccountIdColumn(),
    materialId: createMaterialIdColumn(),
    completedAt: createTimestampColumn(),
    positionSec: integer().notNull().default(0),
    pageIndex: integer().notNull().default(0),
    playedRanges: jsonb().$type<PlayedRange[]>().notNull().default([]),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.materialId] }),
    index('lesson_progress_unfinished_index')
      .on(table.accountId, table.updatedAt)
      .where(sql`completed_at is null`),
    index('lesson_progress_completed_index')
      .on(table.accountId, table.completedAt, table.materialId)
      .where(sql`completed_at is not null`),
  ],
);

export const studySessions = pgTable(
  'study_sessions',
  {
    accountId: createAccountIdColumn(),
    id: uuid().notNull().defaultRandom(),
    date: date().notNull(),
    seconds: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] }), index().on(table.accountId, table.date)],
);
