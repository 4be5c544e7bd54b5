import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../../database/columns';
import { courses, materials } from '../catalog/tables';
import { files } from '../files/tables';

/** What a question asks and answers. An exam's versions of a question have the same columns. */
export function createQuestionContentColumns() {
  return {
    text: text().notNull(),
    options: jsonb().$type<string[]>().notNull(),
    imageFileId: uuid().references(() => files.id),
    /** In ascending order. */
    answerIndexes: jsonb().$type<number[]>().notNull(),
    explanation: text().notNull().default(''),
  };
}

/** Questions as they now stand. A course has two separate lists, so practice cannot reveal an exam's key. */
export const questions = pgTable(
  'questions',
  {
    id: createIdColumn(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    purpose: text({ enum: ['exam', 'practice'] }).notNull(),
    key: text().notNull(),
    position: integer().notNull(),
    ...createQuestionContentColumns(),
    topic: text(),
    lessonId: uuid().references(() => materials.id),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    unique('questions_key_unique').on(table.courseId, table.purpose, table.key),
    index().on(table.courseId, table.purpose, table.position).where(sql`not archived`),
    index().on(table.courseId, table.purpose, table.topic, table.position).where(sql`not archived`),
    index().on(table.imageFileId),
  ],
);
export type QuestionRow = typeof questions.$inferSelect;
