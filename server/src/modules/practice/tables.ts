import type { Answer } from '@sonbit/contract/questions';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../database/columns';
import { createAccountIdColumn } from '../auth/tables';
import { courses } from '../catalog/tables';
import { questions } from '../questions/tables';

/** The import rewrites a course's rows, so that no read has to count its questions. */
export const practiceTopics = pgTable(
  'practice_topics',
  {
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    position: integer().notNull(),
    /** Null for the questions that have no topic. */
    name: text(),
    questionCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.position] })],
);

export const practiceAnswers = pgTable(
  'practice_answers',
  {
    id: createIdColumn(),
    accountId: createAccountIdColumn(),
    questionId: uuid()
      .notNull()
      .references(() => questions.id),
    answer: jsonb().$type<Answer>().notNull(),
    correct: boolean().notNull(),
    /** False once the account has answered the question again. */
    isLatest: boolean().notNull().default(true),
    answeredAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex('practice_answers_latest_unique').on(table.questionId, table.accountId).where(sql`is_latest`),
    index().on(table.accountId, table.isLatest, table.correct, table.answeredAt),
  ],
);
