import type { Account } from '@sonbit/contract/auth';
import { type Attempt, gradeAnswers, UNANSWERED } from '@sonbit/contract/exams';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, not, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { lockAccount } from '../auth/accounts';
import { hasCompletedAllLessons } from '../catalog/course-progress';
import { getAttempt, isOwnAttempt, toAttempt } from './attempt-reads';
import { buildGradedCondition, getGradedAt } from './attempt-status';
import { examErrors } from './errors';
import { type AttemptRow, examAttempts, examQuestions, exams } from './tables';

async function insertAttempt(
  tx: Executor,
  exam: typeof exams.$inferSelect,
  accountId: string,
  startedAt: Date,
): Promise<AttemptRow> {
  const { id, text, options, answerIndex, explanation } = examQuestions;
  const questions = await tx
    .select({ id, text, options, answerIndex, explanation })
    .from(examQuestions)
    .where(and(eq(examQuestions.examId, exam.id), not(examQuestions.archived)))
    .orderBy(examQuestions.position);
  const answerSheet = { questions, answers: questions.map(() => UNANSWERED), passScore: exam.passScore };
  const deadline = exam.timeLimitMin ? addMinutes(startedAt, exam.timeLimitMin) : null;
  const rows = await tx
    .insert(examAttempts)
    .values({
      accountId,
      examId: exam.id,
      courseId: exam.courseId,
      title: exam.title,
      ...answerSheet,
      ...gradeAnswers(answerSheet),
      startedAt,
      deadline,
    })
    .returning();
  return getOnlyRow(rows);
}

/** Resumes the open attempt if there is one, even when a new lesson has since locked the exam. */
export async function startAttempt(context: AppContext, account: Account, examId: string): Promise<Attempt> {
  const [examRow] = await context.db
    .select()
    .from(exams)
    .where(and(eq(exams.id, examId), not(exams.archived)));
  const exam = requireFound(examRow);
  const isUnlocked = await hasCompletedAllLessons(context.db, account, exam.courseId);

  return context.db.transaction(async (tx) => {
    await lockAccount(tx, account.id);
    const now = context.clock.now();
    const [openAttempt] = await tx
      .select()
      .from(examAttempts)
      .where(
        and(
          eq(examAttempts.accountId, account.id),
          eq(examAttempts.examId, examId),
          not(buildGradedCondition(now)),
        ),
      );
    if (!openAttempt && !isUnlocked) throw examErrors.create('exam_locked');
    return toAttempt(openAttempt ?? (await insertAttempt(tx, exam, account.id, now)), now);
  });
}

/** A null or missing entry of `changes` keeps the saved answer. Returns all saved answers. */
export function saveAnswers(
  { db, clock }: AppContext,
  accountId: string,
  attemptId: string,
  changes: (number | null)[],
): Promise<{ answers: number[] }> {
  return db.transaction(async (tx) => {
    const [row] = await tx
      .select()
      .from(examAttempts)
      .where(isOwnAttempt(accountId, attemptId))
      .for('update');
    const attempt = requireFound(row);
    if (getGradedAt(attempt, clock.now())) throw examErrors.create('attempt_closed');

    const { questions } = attempt;
    const hasUnknownOption = questions.some(
      ({ options }, index) => (changes[index] ?? UNANSWERED) >= options.length,
    );
    if (hasUnknownOption || changes.length > questions.length)
      throw examErrors.create('invalid_answers', { questionCount: questions.length });

    const answers = attempt.answers.map((savedAnswer, index) => changes[index] ?? savedAnswer);
    await tx
      .update(examAttempts)
      .set({ answers, ...gradeAnswers({ ...attempt, answers }) })
      .where(eq(examAttempts.id, attemptId));
    return { answers };
  });
}

export async function submitAttempt(
  context: AppContext,
  accountId: string,
  attemptId: string,
): Promise<Attempt> {
  const now = context.clock.now();
  await context.db
    .update(examAttempts)
    .set({ submittedAt: sql`least(${now}, ${examAttempts.deadline})` })
    .where(and(isOwnAttempt(accountId, attemptId), not(buildGradedCondition(now))));
  return getAttempt(context.db, accountId, attemptId, now);
}
