import type { Answer } from '@sonbit/contract/questions';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createAccountIdColumn } from '../auth/tables';
import { courses } from '../catalog/tables';
import { createQuestionContentColumns, questions } from '../questions/tables';

export const exams = pgTable('exams', {
  id: createIdColumn(),
  courseId: uuid()
    .notNull()
    .unique('exams_course_unique')
    .references(() => courses.id),
  title: text().notNull(),
  passScore: integer().notNull(),
  timeLimitMin: integer(),
  /** The current version of each active question, in list order. The import maintains it. */
  questionVersionIds: integer().array().notNull().default([]),
  /** How many questions an attempt draws at random. Null asks all of them, in order. */
  drawCount: integer(),
  /** How many questions an attempt asks. */
  questionCount: integer()
    .notNull()
    .generatedAlwaysAs(sql`least(draw_count, cardinality(question_version_ids))`),
  hideAnswersUntilPassed: boolean().notNull().default(false),
  archived: boolean().notNull().default(false),
});

/** An exam question as it was asked. Its wording and `answerIndexes` never change. */
export const questionVersions = pgTable(
  'question_versions',
  {
    // An attempt stores one id per question, and an integer is a quarter the size of a UUID.
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    questionId: uuid()
      .notNull()
      .references(() => questions.id),
    ...createQuestionContentColumns(),
    /** The answer keys that have replaced `answerIndexes`, oldest first. */
    correctedKeys: jsonb().$type<number[][]>().notNull().default([]),
  },
  (table) => [index().on(table.questionId), index().on(table.imageFileId)],
);
export type QuestionVersionRow = typeof questionVersions.$inferSelect;

/** An attempt keeps the title, pass score and question versions of its start, whatever is imported later. */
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
    questionVersionIds: integer().array().notNull(),
    /** One entry for each of `questionVersionIds`. */
    answers: jsonb().$type<Answer[]>().notNull(),
    /** `score` and `passed` always reflect `answers`. They are revealed only once the attempt is graded. */
    score: integer().notNull(),
    passed: boolean().notNull(),
    startedAt: createTimestampColumn().notNull(),
    deadline: createTimestampColumn(),
    submittedAt: createTimestampColumn(),
  },
  (table) => [index().on(table.accountId, table.examId, table.startedAt), index().on(table.examId)],
);
export type AttemptRow = typeof examAttempts.$inferSelect;
