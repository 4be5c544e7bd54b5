import type { Account } from '@sonbit/contract/auth';
import type { Attempt } from '@sonbit/contract/exams';
import { UNANSWERED } from '@sonbit/contract/questions';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { and, eq, getTableColumns, gt, not, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { lockAccount } from '../auth/accounts';
import { hasCompletedAllLessons } from '../catalog/course-progress';
import { buildAttempt } from './attempt-reads';
import { buildGradedCondition } from './attempt-status';
import { examErrors } from './errors';
import { type AttemptRow, examAttempts, exams } from './tables';

/** Per account and exam, in any 24 hours. */
const DAILY_ATTEMPT_LIMIT = 100;

const DRAWN_VERSION_IDS = sql<number[]>`case
  when draw_count is null then question_version_ids
  else array(select version_id from unnest(question_version_ids) version_id order by random() limit draw_count)
end`;

async function insertAttempt(
  tx: Executor,
  accountId: string,
  examId: string,
  startedAt: Date,
): Promise<AttemptRow> {
  const { courseId, title, passScore, timeLimitMin, questionVersionIds } = getOnlyRow(
    await tx
      .select({ ...getTableColumns(exams), questionVersionIds: DRAWN_VERSION_IDS })
      .from(exams)
      .where(eq(exams.id, examId)),
  );
  const rows = await tx
    .insert(examAttempts)
    .values({
      accountId,
      examId,
      courseId,
      title,
      passScore,
      questionVersionIds,
      answers: questionVersionIds.map(() => UNANSWERED),
      score: 0,
      passed: passScore === 0,
      startedAt,
      deadline: timeLimitMin ? addMinutes(startedAt, timeLimitMin) : null,
    })
    .returning();
  return getOnlyRow(rows);
}

/** Resumes the open attempt if there is one, even when a new lesson has since locked the exam. */
export async function startAttempt(context: AppContext, account: Account, examId: string): Promise<Attempt> {
  const [exam] = await context.db
    .select({ courseId: exams.courseId })
    .from(exams)
    .where(and(eq(exams.id, examId), not(exams.archived)));
  const isUnlocked = await hasCompletedAllLessons(context.db, account, requireFound(exam).courseId);
  const isAttemptAtExam = and(eq(examAttempts.accountId, account.id), eq(examAttempts.examId, examId));
  const now = context.clock.now();

  const attempt = await context.db.transaction(async (tx) => {
    await lockAccount(tx, account.id);
    const [openAttempt] = await tx
      .select()
      .from(examAttempts)
      .where(and(isAttemptAtExam, not(buildGradedCondition(now))));
    if (openAttempt) return openAttempt;
    if (!isUnlocked) throw examErrors.create('exam_locked');

    const isRecent = gt(examAttempts.startedAt, subHours(now, 24));
    if ((await tx.$count(examAttempts, and(isAttemptAtExam, isRecent))) >= DAILY_ATTEMPT_LIMIT)
      throw examErrors.create('attempt_limit', { limit: DAILY_ATTEMPT_LIMIT });
    return insertAttempt(tx, account.id, examId, now);
  });
  return buildAttempt(context, attempt, now);
}
