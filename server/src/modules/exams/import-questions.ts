import { MAX_QUESTIONS, OPTION_LETTERS } from '@sonbit/contract/exams';
import { createTextSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { type ChildList, importChildLists, isActiveChild } from '../../import/child-rows';
import { keySchema } from '../../import/field-schemas';
import type { ImportRun } from '../../import/section';
import { examQuestions } from './tables';

const MIN_OPTIONS = 2;
const LETTERS = [...OPTION_LETTERS];

const optionSchema = createTextSchema({ min: 1, max: 500 });
const questionBaseSchema = z.strictObject({
  key: keySchema.optional(),
  text: createTextSchema({ min: 1, max: 2000 }),
  explanation: createTextSchema({ max: 2000 })
    .nullable()
    .transform((text) => text ?? '')
    .optional(),
  archived: z.boolean().optional(),
});

const questionSchema = questionBaseSchema
  .extend({
    options: z.array(optionSchema).min(MIN_OPTIONS).max(LETTERS.length),
    answerIndex: z.int().min(0),
  })
  .refine(({ options, answerIndex }) => answerIndex < options.length, {
    path: ['answerIndex'],
    error: 'The answer is not one of the options. The first option is 0',
  });
type Question = z.infer<typeof questionSchema>;

export const questionListSchema = z
  .array(questionSchema)
  .min(1, { abort: true })
  .max(MAX_QUESTIONS)
  .refine((rows) => rows.some(isActiveChild), 'Every question is archived. Archive the exam instead');

const optionColumns = Object.fromEntries(
  LETTERS.map((letter, index) => [letter, index < MIN_OPTIONS ? optionSchema : optionSchema.optional()]),
);

/** Returns the option cells up to the last one that is filled. */
function listOptionCells(cellsByLetter: Record<string, string | undefined>): (string | undefined)[] {
  const cells = LETTERS.map((letter) => cellsByLetter[letter]);
  return cells.slice(0, cells.findLastIndex(Boolean) + 1);
}

/** A question in a spreadsheet has one column per option, and a letter as its answer. */
export const spreadsheetQuestionSchema = questionBaseSchema
  .extend({ ...optionColumns, answer: z.enum(LETTERS) })
  .transform((row, context): Question => {
    const { key, text, explanation, archived, answer, ...cellsByLetter } = row;
    const optionCells = listOptionCells(cellsByLetter);
    const answerIndex = LETTERS.indexOf(answer);
    const skippedLetter = LETTERS[optionCells.indexOf(undefined)];
    if (skippedLetter)
      context.addIssue({
        code: 'custom',
        path: [skippedLetter],
        message: 'This option is empty, but a later one is not',
      });
    if (answerIndex >= optionCells.length)
      context.addIssue({
        code: 'custom',
        path: ['answer'],
        message: `The answer is ${answer}, but that option is empty`,
      });
    return {
      key,
      text,
      explanation,
      archived,
      answerIndex,
      options: optionCells.filter((cell) => cell !== undefined),
    };
  });

export function importQuestions(run: ImportRun, lists: ChildList<Question>[]): Promise<void> {
  return importChildLists(run, examQuestions, {
    label: 'questions',
    parentColumnName: 'examId',
    lists,
    getVariant: ({ options }) => JSON.stringify(options.toSorted()),
    toValues: async ({ value }) => value,
  });
}
