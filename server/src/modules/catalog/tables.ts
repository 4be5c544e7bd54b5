import { FIELD_TAGS } from '@sonbit/contract/common';
import { MATERIAL_TYPES } from '@sonbit/contract/learning';
import { LOCALES } from '@sonbit/contract/locale';
import type { PlayedRange } from '@sonbit/contract/video';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  foreignKey,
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
import { buildPassageNgrams } from '../../database/passage-search';
import { createSearchIndex } from '../../database/text-search';
import { accounts, createAccountIdColumn, organizations } from '../auth/tables';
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

/** Whether some account of its audience cannot open a row of `materials`. */
export const IS_RESTRICTED_MATERIAL = sql`(archived or requires_verified)`;

export const materials = pgTable(
  'materials',
  {
    ...createCatalogColumns(),
    type: text({ enum: MATERIAL_TYPES }).notNull(),
    requiresVerified: boolean().notNull().default(false),
    /** The number of cards, pages or seconds. */
    length: integer().notNull().default(0),
    fileId: uuid().references(() => files.id),
    /** True until the material's `passages` have been written, and a video's `length` has been read from its file. */
    needsIndexing: boolean().notNull().default(true),
  },
  (table) => [
    unique('materials_key_unique').on(table.key, table.orgId).nullsNotDistinct(),
    index().on(table.orgId, table.sortIndex).where(sql`not archived`),
    index().on(table.orgId, table.type, table.sortIndex).where(sql`not archived`),
    unique('materials_archived_unique').on(table.id, table.archived),
    createSearchIndex('materials', table.searchText),
    index().on(table.fileId),
    index('materials_restricted_index').on(table.id).where(IS_RESTRICTED_MATERIAL),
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
  (table) => [
    unique('cards_key_unique').on(table.materialId, table.key),
    index().on(table.materialId, table.position).where(sql`not archived`),
    index().on(table.imageFileId),
  ],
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

export const PASSAGE_SEARCH_INDEX = 'passages_search_index';

/** The searchable text of each card, PDF page and subtitle cue. */
export const passages = pgTable(
  'passages',
  {
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    materialId: createMaterialIdColumn(),
    /** The zero-based index among the material's passages, by ascending `position`. */
    ordinal: integer().notNull(),
    // These three copy the material's columns, so that one index range gives a search's rows in order.
    orgId: uuid(),
    type: text({ enum: MATERIAL_TYPES }).notNull(),
    sortIndex: integer().notNull(),
    /** The zero-based card or page, or the second at which the cue starts. */
    position: integer().notNull(),
    cardId: uuid(),
    language: text({ enum: LOCALES }),
    text: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.materialId, table.ordinal] }),
    index().on(table.orgId, table.sortIndex, table.ordinal),
    index().on(table.orgId, table.type, table.sortIndex, table.ordinal),
    index(PASSAGE_SEARCH_INDEX).using('gin', buildPassageNgrams(table.searchText)),
  ],
);

export const courses = pgTable(
  'courses',
  {
    ...createCatalogColumns(),
    description: text().notNull().default(''),
    coverFileId: uuid().references(() => files.id),
    /** Set by an import that changes what the course requires, and cleared before that import commits. */
    completionCheckPending: boolean().notNull().default(false),
  },
  (table) => [
    unique('courses_key_unique').on(table.key, table.orgId).nullsNotDistinct(),
    index().on(table.orgId, table.sortIndex).where(sql`not archived`),
    createSearchIndex('courses', table.searchText),
    index().on(table.coverFileId),
  ],
);

export type CatalogTable = typeof materials | typeof courses;

function createCourseIdColumn() {
  return uuid()
    .notNull()
    .references(() => courses.id);
}

export const courseLessons = pgTable(
  'course_lessons',
  {
    courseId: createCourseIdColumn(),
    materialId: uuid().notNull(),
    position: integer().notNull(),
    /** The material's own flag, which the foreign key keeps current. */
    archived: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.courseId, table.position] }),
    foreignKey({
      name: 'course_lessons_material_fk',
      columns: [table.materialId, table.archived],
      foreignColumns: [materials.id, materials.archived],
    }).onUpdate('cascade'),
    index().on(table.materialId),
  ],
);

/** Whether a row of `lessonProgress` was never completed, or has been started again since. */
export const IS_LESSON_IN_PROGRESS = sql`(completed_at is null or completed_at < started_at)`;

export const lessonProgress = pgTable(
  'lesson_progress',
  {
    accountId: createAccountIdColumn(),
    materialId: createMaterialIdColumn(),
    /** When the lesson was started, or started again after a renewal. Null if that is not known. */
    startedAt: createTimestampColumn(),
    /** The latest completion. Only a renewal lets a lesson be completed again. */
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
      .where(IS_LESSON_IN_PROGRESS),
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
    /** The lesson that was open. */
    materialId: uuid().references(() => materials.id),
    /** The course whose exam or practice was open. */
    courseId: uuid().references(() => courses.id),
    /** When the first report with this id arrived. Null if that is not known. */
    reportedAt: createTimestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] }), index().on(table.accountId, table.date)],
);

/** The completions that `lessonProgress` held before a renewed lesson was completed again. */
export const earlierLessonCompletions = pgTable(
  'earlier_lesson_completions',
  {
    accountId: createAccountIdColumn(),
    materialId: createMaterialIdColumn(),
    completedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'earlier_lesson_completions_pk',
      columns: [table.accountId, table.completedAt, table.materialId],
    }),
  ],
);

export const courseProgress = pgTable(
  'course_progress',
  {
    accountId: createAccountIdColumn(),
    courseId: createCourseIdColumn(),
    /** When a lesson was last studied as part of this course. Null unless the course is in progress. */
    lastStudiedAt: createTimestampColumn(),
    /** When the course first reached 100%. */
    lessonsCompletedAt: createTimestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.courseId] })],
);

/** A course's lessons were completed and its exam, if any, passed. A row never changes; a renewal adds one. */
export const courseCompletions = pgTable(
  'course_completions',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    courseId: createCourseIdColumn(),
    /** The course's title at the time. */
    title: text().notNull(),
    /** When the first of its lessons was completed. It counts for assignments that count from then or earlier. */
    startedAt: createTimestampColumn().notNull(),
    completedAt: createTimestampColumn().notNull(),
    /** The score of the first passed attempt. Null without an exam. */
    score: integer(),
  },
  (table) => [unique('course_completions_unique').on(table.accountId, table.courseId, table.startedAt)],
);

/** An assignment is for `accountId`, or else for `groupName`, or else for all staff of the organization. */
export const assignments = pgTable(
  'assignments',
  {
    id: createIdColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    key: text().notNull(),
    accountId: uuid().references(() => accounts.id, { onDelete: 'cascade' }),
    groupName: text(),
    courseId: uuid().references(() => courses.id),
    materialId: uuid().references(() => materials.id),
    dueDate: date(),
    /** Overrides the `renewedAt` of every assignee. */
    countsFrom: createTimestampColumn(),
    /** When an import last set the content or the people, or restored the assignment. */
    assignedAt: createTimestampColumn().notNull().defaultNow(),
    archived: boolean().notNull().default(false),
  },
  (table) => [unique('assignments_key_unique').on(table.key, table.orgId), index().on(table.accountId)],
);

/** One person's part in an assignment. */
export const assignees = pgTable(
  'assignees',
  {
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id, { onDelete: 'cascade' }),
    accountId: createAccountIdColumn(),
    /** Set if the person had finished an earlier assignment of the content. Only study from then on counts. */
    renewedAt: createTimestampColumn(),
    completedAt: createTimestampColumn(),
    /** The completion that finished the assignment of a course. */
    completionId: uuid().references(() => courseCompletions.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.assignmentId] }),
    index().on(table.assignmentId),
    index().on(table.completionId),
  ],
);
