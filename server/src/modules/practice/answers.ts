import type { Account } from '@sonbit/contract/auth';
import type { NewPracticeAnswer, PracticeAnswer } from '@sonbit/contract/practice';
import { gradeQuestion, isValidAnswer, normalizeAnswer } from '@sonbit/contract/questions';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { findPreviousCreate } from '../../database/idempotency';
import { getOnlyRow } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { lockAccount } from '../auth/accounts';
import { questions } from '../questions/tables';
import { isOpenForPractice } from './access';
import { practiceErrors } from './errors';
import { practiceAnswers } from './tables';

export function isLatestAnswerOf(accountId: string): SQL {
  return sql`(${practiceAnswers.accountId} = ${accountId} and ${practiceAnswers.isLatest})`;
}

export function savePracticeAnswer(
  { db, clock }: AppContext,
  account: Account,
  { id, questionId, answer }: NewPracticeAnswer,
): Promise<PracticeAnswer> {
  return db.transaction(async (tx) => {
    const previous = await findPreviousCreate(tx, practiceAnswers, { id, accountId: account.id });
    if (previous) return previous;

    const [row] = await tx
      .select()
      .from(questions)
      .where(and(eq(questions.id, questionId), isOpenForPractice(account)));
    const { options, answerIndexes } = requireFound(row);
    const selectCount = answerIndexes.length;
    if (!isValidAnswer({ options, selectCount }, answer))
      throw practiceErrors.create('invalid_answer', { selectCount });

    await lockAccount(tx, account.id);
    await tx
      .update(practiceAnswers)
      .set({ isLatest: false })
      .where(and(isLatestAnswerOf(account.id), eq(practiceAnswers.questionId, questionId)));
    const rows = await tx
      .insert(practiceAnswers)
      .values({
        id,
        accountId: account.id,
        questionId,
        answer: normalizeAnswer({ selectCount }, answer),
        correct: gradeQuestion({ answerIndexes }, answer),
        answeredAt: clock.now(),
      })
      .returning();
    return getOnlyRow(rows);
  });
}
