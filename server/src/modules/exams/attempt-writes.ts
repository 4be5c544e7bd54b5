import type { Attempt } from '@sonbit/contract/exams';
import { type Answer, isValidAnswer, normalizeAnswer } from '@sonbit/contract/questions';
import { and, eq, not } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { requireFound } from '../../http/common-errors';
import { type AskedQuestion, gradeAttempt, listAskedQuestions, selectVersions } from './asked-questions';
import { getAttempt, isOwnAttempt } from './attempt-reads';
import { buildGradedCondition, getGradedAt } from './attempt-status';
import { closeAttempts } from './close-attempts';
import { examErrors } from './errors';
import { examAttempts } from './tables';

/** One entry per question. A null or missing entry keeps the saved answer. */
type AnswerChanges = (Answer | null)[];

function applyChanges(askedQuestions: AskedQuestion[], changes: AnswerChanges): Answer[] {
  const questionCount = askedQuestions.length;
  if (changes.length > questionCount) throw examErrors.create('invalid_answers', { questionCount });
  return askedQuestions.map(({ options, answerIndexes, answer: savedAnswer }, index) => {
    const question = { options, selectCount: answerIndexes.length };
    const answer = changes[index] ?? savedAnswer;
    if (!isValidAnswer(question, answer)) throw examErrors.create('invalid_answers', { questionCount });
    return normalizeAnswer(question, answer);
  });
}

/** Returns all saved answers. */
export function saveAnswers(
  { db, clock }: AppContext,
  accountId: string,
  attemptId: string,
  changes: AnswerChanges,
): Promise<{ answers: Answer[] }> {
  // Read before the lock, so that waiting for a regrading import cannot make an answer late.
  const receivedAt = clock.now();
  return db.transaction(async (tx) => {
    const [row] = await tx
      .select()
      .from(examAttempts)
      .where(isOwnAttempt(accountId, attemptId))
      .for('update');
    const attempt = requireFound(row);
    if (getGradedAt(attempt, receivedAt)) throw examErrors.create('attempt_closed');

    const versions = await selectVersions(tx, attempt.questionVersionIds);
    const answers = applyChanges(listAskedQuestions(attempt, versions), changes);
    await tx
      .update(examAttempts)
      .set({ answers, ...gradeAttempt({ ...attempt, answers }, versions) })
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
  await closeAttempts(
    context.db,
    and(isOwnAttempt(accountId, attemptId), not(buildGradedCondition(now))),
    now,
  );
  return getAttempt(context, accountId, attemptId);
}
