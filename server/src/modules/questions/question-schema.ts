import { MAX_TOPIC_LENGTH } from '@sonbit/contract/practice';
import { OPTION_LETTERS } from '@sonbit/contract/questions';
import { createTextSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { keySchema } from '../../import/field-schemas';
import { filePathSchema } from '../files/import-file';

export const MIN_OPTIONS = 2;

export const optionSchema = createTextSchema({ min: 1, max: 500 });

/** The fields that a question has both in YAML and in a spreadsheet. */
export const questionBaseSchema = z.strictObject({
  key: keySchema.optional(),
  text: createTextSchema({ min: 1, max: 2000 }),
  explanation: createTextSchema({ max: 2000 })
    .nullable()
    .transform((text) => text ?? '')
    .optional(),
  picture: filePathSchema.nullish(),
  topic: createTextSchema({ min: 1, max: MAX_TOPIC_LENGTH }).nullish(),
  lesson: keySchema.nullish(),
  archived: z.boolean().optional(),
});

function findAnswerKeyError(answerIndexes: number[], optionCount: number): string | undefined {
  if (answerIndexes.length === 0) return 'Give answerIndex, or answerIndexes if several options are correct';
  if (answerIndexes.some((index) => index >= optionCount))
    return 'The answer is not one of the options. The first option is 0';
  return new Set(answerIndexes).size < answerIndexes.length ? 'An option is listed twice' : undefined;
}

/** Its output has the answer key as `answerIndexes`, in ascending order. */
export const questionRowSchema = questionBaseSchema
  .extend({
    options: z.array(optionSchema).min(MIN_OPTIONS).max(OPTION_LETTERS.length),
    answerIndex: z.int().min(0).optional(),
    answerIndexes: z.array(z.int().min(0)).optional(),
  })
  .refine(({ answerIndex, answerIndexes }) => answerIndex === undefined || answerIndexes === undefined, {
    path: ['answerIndexes'],
    error: 'Give either answerIndex or answerIndexes, not both',
  })
  .transform(({ answerIndex, ...question }, context) => {
    const answerIndexes = question.answerIndexes ?? (answerIndex === undefined ? [] : [answerIndex]);
    const message = findAnswerKeyError(answerIndexes, question.options.length);
    const path = [question.answerIndexes ? 'answerIndexes' : 'answerIndex'];
    if (message) context.addIssue({ code: 'custom', path, message });
    return { ...question, answerIndexes: answerIndexes.toSorted((left, right) => left - right) };
  });
export type ImportedQuestion = z.infer<typeof questionRowSchema>;
