import type { GradedQuestion } from '@sonbit/contract/exams';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createAccountIdColumn } from '../auth/tables';
import { courses } from '../catalog/tables';

export const exams = pgTable('exams', {
  id: createIdColumn(),
  courseId: uuid()
    .notNull()
    .unique('exams_course_unique')
    .references(() => courses.id),
  title: text().notNull(),
  passScore: integer().notNull(),
  timeLimitMin: integer(),
  archived: boolean().notNull().default(false),
});

export const examQuestions = pgTable(
  'exam_questions',
  {
    id: createIdColumn(),
    examId: uuid()
      .notNull()
      .references(() => exams.id),
    key: text().notNull(),
    position: integer().notNull(),
    text: text().notNull(),
    options: jsonb().$type<string[]>().notNull(),
    answerIndex: integer().notNull(),
    explanation: text().notNull().default(''),
    archived: boolean().notNull().default(false),
  },
  (table) => [unique('exam_questions_key_unique').on(table.examId, table.key)],
);

/** An attempt copies its exam, so that a later import cannot change it. */
export const examAttempts = pgTable(
  'exam_attempts',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    examId: uuid()
      .notNull()
      .references(() => exams.id),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    title: text().notNull(),
    passScore: integer().notNull(),
    questions: jsonb().$type<GradedQuestion[]>().notNull(),
    answers: jsonb().$type<number[]>().notNull(),
    /** `score` and `passed` always reflect `answers`. They are revealed only once the attempt is graded. */
    score: integer().notNull(),
    passed: boolean().notNull(),
    startedAt: createTimestampColumn().notNull(),
    deadline: createTimestampColumn(),
    submittedAt: createTimestampColumn(),
  },
  (table) => [index().on(table.accountId, table.examId, table.startedAt)],
);
export type AttemptRow = typeof examAttempts.$inferSelect;
