import { OPTION_LETTERS } from '@sonbit/contract/questions';
import { createTextSchema } from '@sonbit/contract/text';
import { normalizeName } from '../../import/text-values';
import { type ImportedQuestion, MIN_OPTIONS, optionSchema, questionBaseSchema } from './question-schema';

const LETTERS = [...OPTION_LETTERS];

const optionColumns = Object.fromEntries(
  LETTERS.map((letter, index) => [letter, index < MIN_OPTIONS ? optionSchema : optionSchema.optional()]),
);

type OptionCells = (string | undefined)[];

/** Returns the option cells up to the last one that is filled. */
function listOptionCells(cellsByLetter: Record<string, string | undefined>): OptionCells {
  const cells = LETTERS.map((letter) => cellsByLetter[letter]);
  return cells.slice(0, cells.findLastIndex(Boolean) + 1);
}

/** Returns the option indexes of `B`, `A,C` or `AC`, with -1 for a character that is not an option's letter. */
function parseAnswerCell(answer: string): number[] {
  return [...normalizeName(answer).toUpperCase()].map((letter) => LETTERS.indexOf(letter));
}

function findAnswerCellError(answer: string, optionCells: OptionCells): string | undefined {
  const indexes = parseAnswerCell(answer);
  if (indexes.length === 0 || indexes.includes(-1) || new Set(indexes).size < indexes.length)
    return `Found "${answer}", expected the letters of the correct options, such as B or A,C, or circled digits such as ②`;
  if (indexes.length > 1 && optionCells.some((cell) => cell?.toUpperCase() === answer.toUpperCase()))
    return `"${answer}" is also the text of an option. Give that option’s letter, or several letters as A/C`;
  const emptyIndex = indexes.find((index) => index >= optionCells.length);
  return emptyIndex === undefined
    ? undefined
    : `The answer is ${LETTERS[emptyIndex]}, but that option is empty`;
}

/** A question in a spreadsheet has one column per option, and letters as its answer. */
export const spreadsheetQuestionSchema = questionBaseSchema
  .extend({ ...optionColumns, answer: createTextSchema({ min: 1, max: 60 }) })
  .transform((row, context): ImportedQuestion => {
    const { key, text, explanation, picture, topic, lesson, archived, answer, ...cellsByLetter } = row;
    const optionCells = listOptionCells(cellsByLetter);
    const skippedLetter = LETTERS[optionCells.indexOf(undefined)];
    if (skippedLetter)
      context.addIssue({
        code: 'custom',
        path: [skippedLetter],
        message: 'This option is empty, but a later one is not',
      });
    const answerError = findAnswerCellError(answer, optionCells);
    if (answerError) context.addIssue({ code: 'custom', path: ['answer'], message: answerError });

    const options = optionCells.filter((cell) => cell !== undefined);
    const answerIndexes = parseAnswerCell(answer);
    return { key, text, explanation, picture, topic, lesson, archived, options, answerIndexes };
  });
