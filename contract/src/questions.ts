import * as z from 'zod';
import { idSchema } from './common';
import { materialTypeSchema } from './learning';

export const UNANSWERED = -1;
export const MAX_QUESTIONS = 10_000;
export const OPTION_LETTERS = 'ABCDEFGHIJ';

/** An option index, or a list of them for a question whose `selectCount` is above 1, or `UNANSWERED`. */
export const answerSchema = z.union([
  z.int().min(UNANSWERED),
  z.array(z.int().min(0)).max(OPTION_LETTERS.length),
]);
export type Answer = z.infer<typeof answerSchema>;

/** What is needed to answer a question. It has no field for the answer key, so serialization cannot leak it. */
export const questionPromptSchema = z.object({
  id: idSchema,
  text: z.string(),
  options: z.array(z.string()),
  imageUrl: z.string().nullable(),
  /** How many options must be chosen. */
  selectCount: z.int(),
});
export type QuestionPrompt = z.infer<typeof questionPromptSchema>;

const solutionSchema = z.object({
  answerIndexes: z.array(z.int()),
  /** The first of `answerIndexes`. */
  answerIndex: z.int(),
  /** Markdown. */
  explanation: z.string(),
});
export type Solution = z.infer<typeof solutionSchema>;

/** The fields of `Solution` are absent while an exam hides its answers from the account. */
export const questionSchema = questionPromptSchema.extend({
  topic: z.string().nullable(),
  /** The lesson that teaches the question. */
  lesson: z.object({ id: idSchema, title: z.string(), type: materialTypeSchema }).nullable(),
  ...solutionSchema.partial().shape,
});
export type Question = z.infer<typeof questionSchema>;

export const solvedQuestionSchema = questionSchema.extend(solutionSchema.shape);
export type SolvedQuestion = z.infer<typeof solvedQuestionSchema>;

export function listChosenIndexes(answer: Answer): number[] {
  if (Array.isArray(answer)) return answer;
  return answer === UNANSWERED ? [] : [answer];
}

/** Returns the one form in which `answer` is stored and sent. */
export function normalizeAnswer({ selectCount }: Pick<Question, 'selectCount'>, answer: Answer): Answer {
  const indexes = [...listChosenIndexes(answer)].sort((left, right) => left - right);
  return selectCount > 1 && indexes.length > 0 ? indexes : (indexes[0] ?? UNANSWERED);
}

/** Whether `answer` names at most `selectCount` of the options, each once. */
export function isValidAnswer(
  { options, selectCount }: Pick<Question, 'options' | 'selectCount'>,
  answer: Answer,
): boolean {
  const indexes = listChosenIndexes(answer);
  return (
    indexes.length <= selectCount &&
    new Set(indexes).size === indexes.length &&
    indexes.every((index) => index < options.length)
  );
}

/** Returns true if `answer` has every correct option and no other. */
export function gradeQuestion({ answerIndexes }: Pick<Solution, 'answerIndexes'>, answer: Answer): boolean {
  const indexes = listChosenIndexes(answer);
  return indexes.length === answerIndexes.length && answerIndexes.every((index) => indexes.includes(index));
}
