import type { Attempt, AttemptSummary, GradedQuestion } from '@sonbit/contract/exams';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, desc, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import type { Settings } from '../../settings';
import { toQuestion, toSolution } from '../questions/question-content';
import { type AskedQuestion, getLatestKey, listAskedQuestions, selectVersions } from './asked-questions';
import { buildGradedCondition, getGradedAt } from './attempt-status';
import { closeAttempts } from './close-attempts';
import { findAttemptCertificateId } from './course-certificates';
import { areAnswersHidden } from './hidden-answers';
import { type AttemptRow, examAttempts } from './tables';

function toAttemptSummary(
  row: Omit<AttemptRow, 'questionVersionIds' | 'answers'>,
  now: Date,
): AttemptSummary {
  const gradedAt = getGradedAt(row, now);
  return {
    id: row.id,
    examId: row.examId,
    accountId: row.accountId,
    startedAt: row.startedAt.toISOString(),
    deadline: row.deadline?.toISOString() ?? null,
    submittedAt: gradedAt?.toISOString() ?? null,
    score: gradedAt && row.score,
    passed: gradedAt && row.passed,
  };
}

function toGradedQuestion(settings: Settings, asked: AskedQuestion, isKeyHidden: boolean): GradedQuestion {
  return {
    ...toQuestion(settings, asked),
    ...(!isKeyHidden && toSolution({ ...asked, answerIndexes: getLatestKey(asked) })),
    correct: asked.isCorrect,
    keyCorrected: asked.correctedKeys.length > 0,
  };
}

/** Adds the attempt's questions, with their solutions only if its account may see them. */
export async function buildAttempt(
  { db, settings }: AppContext,
  row: AttemptRow,
  now: Date,
): Promise<Attempt> {
  const { courseId, title, passScore, answers, score, passed } = row;
  const attempt = { ...toAttemptSummary(row, now), courseId, title, passScore, answers };
  const { submittedAt } = attempt;
  const askedQuestions = listAskedQuestions(row, await selectVersions(db, row.questionVersionIds));
  if (!submittedAt)
    return {
      ...attempt,
      status: 'open',
      questions: askedQuestions.map((asked) => toQuestion(settings, asked)),
    };

  const answersHidden = await areAnswersHidden(db, row, now);
  const questions = askedQuestions.map((asked) => toGradedQuestion(settings, asked, answersHidden));
  const certificateId = await findAttemptCertificateId(db, row);
  return {
    ...attempt,
    status: 'graded',
    submittedAt,
    score,
    passed,
    answersHidden,
    certificateId,
    questions,
  };
}

export function isOwnAttempt(accountId: string, attemptId: string): SQL | undefined {
  return and(eq(examAttempts.id, attemptId), eq(examAttempts.accountId, accountId));
}

/**
 * Stores the end of the expired attempts of `accountIds`. Call before revealing their answer keys.
 * Otherwise a concurrent request, or a server process whose clock is behind, could still save an answer.
 */
export function closeExpiredAttempts(db: Executor, accountIds: string[], now: Date): Promise<void> {
  const isExpired = and(
    equalsAny(examAttempts.accountId, accountIds),
    isNull(examAttempts.submittedAt),
    buildGradedCondition(now),
  );
  return closeAttempts(db, isExpired, now);
}

export async function getAttempt(
  context: AppContext,
  accountId: string,
  attemptId: string,
): Promise<Attempt> {
  const now = context.clock.now();
  await closeExpiredAttempts(context.db, [accountId], now);
  const [row] = await context.db.select().from(examAttempts).where(isOwnAttempt(accountId, attemptId));
  return buildAttempt(context, requireFound(row), now);
}

export async function listAttempts(
  { db, clock }: AppContext,
  accountId: string,
  examId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AttemptSummary>> {
  const {
    questionVersionIds: _versionIds,
    answers: _answers,
    ...summaryColumns
  } = getTableColumns(examAttempts);
  const afterCursor = buildCursorCondition(cursor, {
    columns: [examAttempts.startedAt, examAttempts.id],
    direction: 'desc',
  });
  const rows = await db
    .select(summaryColumns)
    .from(examAttempts)
    .where(and(eq(examAttempts.accountId, accountId), eq(examAttempts.examId, examId), afterCursor))
    .orderBy(desc(examAttempts.startedAt), desc(examAttempts.id))
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: (row) => [row.startedAt, row.id],
    toItem: (row) => toAttemptSummary(row, clock.now()),
  });
}
