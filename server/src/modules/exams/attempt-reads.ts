import type { Attempt, AttemptSummary } from '@sonbit/contract/exams';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, desc, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { buildGradedCondition, getGradedAt } from './attempt-status';
import { type AttemptRow, examAttempts } from './tables';

function toAttemptSummary(row: Omit<AttemptRow, 'questions' | 'answers'>, now: Date): AttemptSummary {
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

export function toAttempt(row: AttemptRow, now: Date): Attempt {
  const { courseId, title, passScore, answers, questions, score, passed } = row;
  const attempt = { ...toAttemptSummary(row, now), courseId, title, passScore, answers };
  if (attempt.submittedAt)
    return { ...attempt, status: 'graded', submittedAt: attempt.submittedAt, score, passed, questions };
  return {
    ...attempt,
    status: 'open',
    questions: questions.map(({ id, text, options }) => ({ id, text, options })),
  };
}

export function isOwnAttempt(accountId: string, attemptId: string): SQL | undefined {
  return and(eq(examAttempts.id, attemptId), eq(examAttempts.accountId, accountId));
}

/**
 * Stores the end of an expired attempt before revealing its answer keys. Otherwise a concurrent request, or a
 * server process whose clock is behind, could still save an answer.
 */
export async function getAttempt(
  db: Executor,
  accountId: string,
  attemptId: string,
  now: Date,
): Promise<Attempt> {
  await db
    .update(examAttempts)
    .set({ submittedAt: examAttempts.deadline })
    .where(
      and(isOwnAttempt(accountId, attemptId), isNull(examAttempts.submittedAt), buildGradedCondition(now)),
    );
  const [row] = await db.select().from(examAttempts).where(isOwnAttempt(accountId, attemptId));
  return toAttempt(requireFound(row), now);
}

export async function listAttempts(
  { db, clock }: AppContext,
  accountId: string,
  examId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AttemptSummary>> {
  const { questions: _questions, answers: _answers, ...summaryColumns } = getTableColumns(examAttempts);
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
