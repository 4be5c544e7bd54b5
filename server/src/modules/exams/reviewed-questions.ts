import type { Account } from '@sonbit/contract/auth';
import { type Question, UNANSWERED } from '@sonbit/contract/questions';
import { and, eq, isNotNull, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { commonErrors } from '../../http/common-errors';
import { isVisibleTo } from '../catalog/access';
import { HAS_LESSONS } from '../catalog/course-progress';
import { courses, materials } from '../catalog/tables';
import { IS_QUESTION_LESSON, QUESTION_COLUMNS, toQuestion, toSolution } from '../questions/question-content';
import { questions } from '../questions/tables';
import { closeExpiredAttempts, getAttempt } from './attempt-reads';
import { examErrors } from './errors';
import { buildAnswersHiddenCondition } from './hidden-answers';
import { buildAskedCondition } from './question-access';
import { examAttempts, exams } from './tables';

// What review may show of a question. An exam decides that for its questions; practice questions are open.

const IS_QUESTION_EXAM = and(eq(questions.purpose, 'exam'), eq(exams.courseId, questions.courseId));
// Practice closes with its course. An exam question stays readable, like the attempts that asked it.
const IS_PRACTICE_CLOSED = and(
  eq(questions.purpose, 'practice'),
  sql`(${courses.archived} or ${HAS_LESSONS} is not true)`,
);
const IS_WITHDRAWN = sql<boolean>`(${questions.archived} or ${exams.archived} is true or ${IS_PRACTICE_CLOSED})`;

/** True if `questionId` is archived, belongs to an archived exam, or is a practice question of a hidden course. */
export function buildWithdrawnCondition(questionId: SQLWrapper): SQL {
  return sql`exists (
    select from ${questions}
    join ${courses} on ${courses.id} = ${questions.courseId}
    left join ${exams} on ${IS_QUESTION_EXAM}
    where ${questions.id} = ${questionId} and ${IS_WITHDRAWN}
  )`;
}

/**
 * Throws unless each of `questionIds` is a practice question that `account` can see, or was in one of its
 * graded attempts and has a visible answer key. Returns those that are not withdrawn.
 */
export async function assertQuestionsReviewable(
  db: Executor,
  account: Account,
  questionIds: string[],
  now: Date,
): Promise<{ id: string; courseId: string }[]> {
  await closeExpiredAttempts(db, [account.id], now);
  const isOwnAttempt = eq(examAttempts.accountId, account.id);
  const wasGraded = buildAskedCondition(questions.id, and(isOwnAttempt, isNotNull(examAttempts.submittedAt)));
  const rows = await db
    .select({
      question: { id: questions.id, courseId: questions.courseId },
      isWithdrawn: IS_WITHDRAWN,
      isKeyHidden: buildAnswersHiddenCondition(db, account.id, now),
    })
    .from(questions)
    .innerJoin(courses, eq(courses.id, questions.courseId))
    .leftJoin(exams, IS_QUESTION_EXAM)
    .where(
      and(
        equalsAny(questions.id, questionIds),
        sql`case ${questions.purpose} when 'practice' then ${isVisibleTo(courses, account)} else ${wasGraded} end`,
      ),
    );
  if (rows.length < new Set(questionIds).size) throw commonErrors.create('not_found');
  if (rows.some(({ isKeyHidden }) => isKeyHidden)) throw examErrors.create('answers_hidden');
  return rows.filter(({ isWithdrawn }) => !isWithdrawn).map(({ question }) => question);
}

export async function listWrongQuestionIds(
  context: AppContext,
  accountId: string,
  attemptId: string,
  { includeUnanswered }: { includeUnanswered: boolean },
): Promise<string[]> {
  const attempt = await getAttempt(context, accountId, attemptId);
  if (attempt.status === 'open') throw examErrors.create('attempt_open');
  return attempt.questions
    .filter(({ correct }, index) => !correct && (includeUnanswered || attempt.answers[index] !== UNANSWERED))
    .map(({ id }) => id);
}

/** Returns questions as they now stand, by id. One whose exam hides its answers has no solution. */
export async function selectReviewedQuestions(
  { db, clock, settings }: AppContext,
  accountId: string,
  questionIds: string[],
): Promise<Map<string, Question>> {
  const rows = await db
    .select({ ...QUESTION_COLUMNS, isKeyHidden: buildAnswersHiddenCondition(db, accountId, clock.now()) })
    .from(questions)
    .leftJoin(materials, IS_QUESTION_LESSON)
    .leftJoin(exams, IS_QUESTION_EXAM)
    .where(equalsAny(questions.id, questionIds));
  return new Map(
    rows.map((row) => [row.id, { ...toQuestion(settings, row), ...(!row.isKeyHidden && toSolution(row)) }]),
  );
}
