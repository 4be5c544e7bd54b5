import { isDeepStrictEqual } from 'node:util';
import { gradeQuestion } from '@sonbit/contract/questions';
import { and, eq } from 'drizzle-orm';
import { equalsAny } from '../../database/queries';
import { updateInBatches } from '../../import/bulk-update';
import type { ImportRun } from '../../import/section';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import { courses } from '../catalog/tables';
import { hasSameWording } from '../questions/question-content';
import { type QuestionRow, questions } from '../questions/tables';
import { practiceAnswers } from './tables';

function listCorrectedIds(previousQuestions: QuestionRow[], currentQuestions: QuestionRow[]): string[] {
  const previousById = new Map(previousQuestions.map((question) => [question.id, question]));
  return currentQuestions.flatMap((question) => {
    const previous = previousById.get(question.id);
    const isCorrected =
      previous &&
      hasSameWording(previous, question) &&
      !isDeepStrictEqual(previous.answerIndexes, question.answerIndexes);
    return isCorrected ? question.id : [];
  });
}

/**
 * Regrades the latest answers to questions whose key was corrected, and alerts their accounts. Unlike in an
 * exam, only the new key counts, so that whoever learned the old one is asked again.
 */
export async function regradePracticeAnswers(
  run: ImportRun,
  previousQuestions: QuestionRow[],
  currentQuestions: QuestionRow[],
): Promise<void> {
  const correctedIds = listCorrectedIds(previousQuestions, currentQuestions);
  const answers = await run.tx
    .select({
      id: practiceAnswers.id,
      accountId: practiceAnswers.accountId,
      answer: practiceAnswers.answer,
      question: { answerIndexes: questions.answerIndexes },
      course: { id: courses.id, title: courses.title },
    })
    .from(practiceAnswers)
    .innerJoin(questions, eq(questions.id, practiceAnswers.questionId))
    .innerJoin(courses, eq(courses.id, questions.courseId))
    .where(and(equalsAny(practiceAnswers.questionId, correctedIds), eq(practiceAnswers.isLatest, true)));
  const updates = answers.map(({ id, question, answer }) => ({
    id,
    correct: gradeQuestion(question, answer),
  }));
  await updateInBatches(run.tx, practiceAnswers, updates);

  const alertsByRecipient = new Map<string, NewAlert>(
    answers.map(({ accountId, course }) => [
      `${accountId}/${course.id}`,
      {
        accountId,
        kind: 'practice_corrected',
        body: course.title,
        targetRoute: `/courses/${course.id}/practice`,
      },
    ]),
  );
  await createAlerts(run.tx, run.now, [...alertsByRecipient.values()]);
  run.reportEffect('answer keys corrected', correctedIds.length);
  run.reportEffect('people told of a corrected answer', alertsByRecipient.size);
}
