import type { Answer } from '@sonbit/contract/questions';
import { and, count, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { equalsAny } from '../../database/queries';
import { accounts } from '../../modules/auth/tables';
import { isCorrectUnderAnyKey } from '../../modules/exams/asked-questions';
import { buildGradedCondition } from '../../modules/exams/attempt-status';
import { examAttempts, questionVersions } from '../../modules/exams/tables';
import { practiceAnswers } from '../../modules/practice/tables';
import { questions } from '../../modules/questions/tables';

/** How often a question was given one answer. */
export interface AnswerTally {
  questionId: string;
  answer: Answer;
  isCorrect: boolean;
  answerCount: number;
}

interface TallyScope {
  accountCondition: SQL | undefined;
  courseIds: string[];
  questionIds: string[];
}

/** One row for each question of each graded attempt. Drizzle derives the return type from the builder's. */
function selectExamAnswers({ db, clock }: AppContext, condition: SQL | undefined) {
  return db
    .select({
      versionId: sql<number>`unnest(${examAttempts.questionVersionIds})`.as('version_id'),
      answer: sql<Answer>`jsonb_array_elements(${examAttempts.answers})`.as('answer'),
    })
    .from(examAttempts)
    .innerJoin(accounts, eq(accounts.id, examAttempts.accountId))
    .where(and(buildGradedCondition(clock.now()), condition))
    .as('exam_answers');
}

/** A condition on `questions`: whether any account of `accountCondition` has been asked it. */
export function buildAskedCondition(context: AppContext, accountCondition: SQL | undefined): SQL | undefined {
  const examAnswers = selectExamAnswers(context, accountCondition);
  const examQuestionIds = context.db
    .select({ id: questionVersions.questionId })
    .from(examAnswers)
    .innerJoin(questionVersions, eq(questionVersions.id, examAnswers.versionId));
  const practiceQuestionIds = context.db
    .select({ id: practiceAnswers.questionId })
    .from(practiceAnswers)
    .innerJoin(accounts, eq(accounts.id, practiceAnswers.accountId))
    .where(accountCondition);
  return or(
    inArray(questions.id, examQuestionIds.groupBy(questionVersions.questionId)),
    inArray(questions.id, practiceQuestionIds.groupBy(practiceAnswers.questionId)),
  );
}

async function tallyExamAnswers(
  context: AppContext,
  { accountCondition, courseIds, questionIds }: TallyScope,
): Promise<AnswerTally[]> {
  const examAnswers = selectExamAnswers(
    context,
    and(accountCondition, equalsAny(examAttempts.courseId, courseIds)),
  );
  const { questionId, answerIndexes, correctedKeys } = questionVersions;
  // An answer is a list of indexes, which means something else once the options have changed.
  const hasCurrentOptions = eq(questionVersions.options, questions.options);
  const rows = await context.db
    .select({ questionId, answerIndexes, correctedKeys, answer: examAnswers.answer, answerCount: count() })
    .from(examAnswers)
    .innerJoin(questionVersions, eq(questionVersions.id, examAnswers.versionId))
    .innerJoin(questions, eq(questions.id, questionId))
    .where(and(equalsAny(questionId, questionIds), hasCurrentOptions))
    .groupBy(questionVersions.id, examAnswers.answer);
  return rows.map((row) => ({ ...row, isCorrect: isCorrectUnderAnyKey(row, row.answer) }));
}

function tallyPracticeAnswers(
  { db }: AppContext,
  { accountCondition, questionIds }: TallyScope,
): Promise<AnswerTally[]> {
  const { questionId, answer, correct, isLatest } = practiceAnswers;
  return db
    .select({ questionId, answer, isCorrect: correct, answerCount: count() })
    .from(practiceAnswers)
    .innerJoin(accounts, eq(accounts.id, practiceAnswers.accountId))
    .where(and(equalsAny(questionId, questionIds), isLatest, accountCondition))
    .groupBy(questionId, answer, correct);
}

/** Counts every graded exam attempt, and each person's latest practice answer. */
export async function tallyAnswers(context: AppContext, scope: TallyScope): Promise<AnswerTally[]> {
  return [...(await tallyExamAnswers(context, scope)), ...(await tallyPracticeAnswers(context, scope))];
}
