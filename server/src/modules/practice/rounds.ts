import type { Account } from '@sonbit/contract/auth';
import type { PracticeFilter, RoundQuery } from '@sonbit/contract/practice';
import type { SolvedQuestion } from '@sonbit/contract/questions';
import { and, eq, isNull, notInArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { materials } from '../catalog/tables';
import {
  IS_QUESTION_LESSON,
  isActiveQuestion,
  QUESTION_COLUMNS,
  toQuestion,
  toSolution,
} from '../questions/question-content';
import { questions } from '../questions/tables';
import { assertCourseVisible } from './access';
import { isLatestAnswerOf } from './answers';
import { practiceAnswers } from './tables';

/** Questions by the account's latest answer. An index gives each order, so no read sorts the whole bank. */
interface QuestionGroup {
  condition: SQL;
  order: PgColumn[];
}

const OLDEST_ANSWER_FIRST = [practiceAnswers.answeredAt, questions.position];
const WRONG: QuestionGroup = { condition: eq(practiceAnswers.correct, false), order: OLDEST_ANSWER_FIRST };
const CORRECT: QuestionGroup = { condition: eq(practiceAnswers.correct, true), order: OLDEST_ANSWER_FIRST };
const UNSEEN: QuestionGroup = { condition: isNull(practiceAnswers.questionId), order: [questions.position] };

const GROUPS_BY_FILTER: Record<PracticeFilter, QuestionGroup[]> = {
  weakest: [WRONG, UNSEEN, CORRECT],
  wrong: [WRONG],
  unseen: [UNSEEN],
};

/** Takes questions from each group of `filter` in turn, until there are `limit`. */
export async function listRoundQuestions(
  { db, settings }: AppContext,
  account: Account,
  courseId: string,
  { topic, filter, limit }: RoundQuery,
): Promise<SolvedQuestion[]> {
  await assertCourseVisible(db, account, courseId);
  const isCandidate = and(
    eq(questions.courseId, courseId),
    isActiveQuestion('practice'),
    topic ? eq(questions.topic, topic.normalize('NFC')) : undefined,
  );
  const round: SolvedQuestion[] = [];
  for (const { condition, order } of GROUPS_BY_FILTER[filter]) {
    // An answer that arrives between two queries moves its question to another group.
    const isNotChosen = notInArray(
      questions.id,
      round.map(({ id }) => id),
    );
    const rows = await db
      .select(QUESTION_COLUMNS)
      .from(questions)
      .leftJoin(
        practiceAnswers,
        and(eq(practiceAnswers.questionId, questions.id), isLatestAnswerOf(account.id)),
      )
      .leftJoin(materials, IS_QUESTION_LESSON)
      .where(and(isCandidate, condition, isNotChosen))
      .orderBy(...order)
      .limit(limit - round.length);
    round.push(...rows.map((row) => ({ ...toQuestion(settings, row), ...toSolution(row) })));
    if (round.length === limit) break;
  }
  return round;
}
