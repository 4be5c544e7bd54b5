import { isDeepStrictEqual } from 'node:util';
import type { Question, Solution } from '@sonbit/contract/questions';
import { and, eq, not, type SQL } from 'drizzle-orm';
import type { Settings } from '../../settings';
import { materials } from '../catalog/tables';
import { getFileUrl } from '../files/urls';
import { type QuestionRow, questions } from './tables';

type Wording = Pick<QuestionRow, 'text' | 'options' | 'imageFileId'>;

/** A row selected with `QUESTION_COLUMNS`. */
export type QuestionContent = Wording &
  Pick<QuestionRow, 'id' | 'topic' | 'answerIndexes' | 'explanation'> &
  Pick<Question, 'lesson'>;

/** Needs a left join of `materials` on `IS_QUESTION_LESSON`. */
export const QUESTION_COLUMNS = {
  id: questions.id,
  text: questions.text,
  options: questions.options,
  imageFileId: questions.imageFileId,
  answerIndexes: questions.answerIndexes,
  explanation: questions.explanation,
  topic: questions.topic,
  lesson: { id: materials.id, title: materials.title, type: materials.type },
};

export const IS_QUESTION_LESSON = and(eq(materials.id, questions.lessonId), not(materials.archived));

export function isActiveQuestion(purpose: QuestionRow['purpose']): SQL | undefined {
  return and(eq(questions.purpose, purpose), not(questions.archived));
}

/** A new answer key under the same wording is a correction. Under other wording it belongs to another question. */
export function hasSameWording(left: Wording, right: Wording): boolean {
  return (
    left.text === right.text &&
    left.imageFileId === right.imageFileId &&
    isDeepStrictEqual(left.options, right.options)
  );
}

/** Returns the question without its solution. */
export function toQuestion(settings: Settings, content: QuestionContent): Question {
  const { id, text, options, imageFileId, answerIndexes, topic, lesson } = content;
  const imageUrl = imageFileId && getFileUrl(settings, imageFileId);
  return { id, text, options, imageUrl, selectCount: answerIndexes.length, topic, lesson };
}

export function toSolution({ answerIndexes, explanation }: Omit<Solution, 'answerIndex'>): Solution {
  return { answerIndexes, answerIndex: Math.min(...answerIndexes), explanation };
}
