import { computeScore } from '@sonbit/contract/exams';
import { type Answer, gradeQuestion, UNANSWERED } from '@sonbit/contract/questions';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { materials } from '../catalog/tables';
import { IS_QUESTION_LESSON, QUESTION_COLUMNS, type QuestionContent } from '../questions/question-content';
import { questions } from '../questions/tables';
import { type AttemptRow, type QuestionVersionRow, questionVersions } from './tables';

type AnswerKeys = Pick<QuestionVersionRow, 'answerIndexes' | 'correctedKeys'>;
type AnswerSheet = Pick<AttemptRow, 'questionVersionIds' | 'answers' | 'passScore'>;

/** By version id: the version's wording and keys, with its question's id, topic and lesson. */
type VersionsById = Map<number, QuestionContent & AnswerKeys>;

export interface AskedQuestion extends QuestionContent, AnswerKeys {
  answer: Answer;
  isCorrect: boolean;
}

export async function selectVersions(db: Executor, versionIds: number[]): Promise<VersionsById> {
  const { id: versionId, questionId, ...versionColumns } = getTableColumns(questionVersions);
  const rows = await db
    .select({ ...QUESTION_COLUMNS, ...versionColumns, versionId })
    .from(questionVersions)
    .innerJoin(questions, eq(questions.id, questionId))
    .leftJoin(materials, IS_QUESTION_LESSON)
    .where(equalsAny(versionId, versionIds));
  return new Map(rows.map((row) => [row.versionId, row]));
}

export function getLatestKey({ answerIndexes, correctedKeys }: AnswerKeys): number[] {
  return correctedKeys.at(-1) ?? answerIndexes;
}

/** An answer is correct under any key that its version has had, so a correction lowers no score. */
export function isCorrectUnderAnyKey({ answerIndexes, correctedKeys }: AnswerKeys, answer: Answer): boolean {
  return [answerIndexes, ...correctedKeys].some((key) => gradeQuestion({ answerIndexes: key }, answer));
}

export function listAskedQuestions(attempt: AnswerSheet, versions: VersionsById): AskedQuestion[] {
  return attempt.questionVersionIds.map((versionId, index) => {
    const version = versions.get(versionId);
    if (!version) throw new Error(`versions has no entry for version id ${versionId}`);
    const answer = attempt.answers[index] ?? UNANSWERED;
    return { ...version, answer, isCorrect: isCorrectUnderAnyKey(version, answer) };
  });
}

export function gradeAttempt(
  attempt: AnswerSheet,
  versions: VersionsById,
): Pick<AttemptRow, 'score' | 'passed'> {
  const askedQuestions = listAskedQuestions(attempt, versions);
  const score = computeScore(
    askedQuestions.filter(({ isCorrect }) => isCorrect).length,
    askedQuestions.length,
  );
  return { score, passed: score >= attempt.passScore };
}
