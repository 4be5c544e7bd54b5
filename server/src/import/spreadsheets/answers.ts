import { OPTION_LETTERS } from '@sonbit/contract/questions';
import type { Column } from './columns';

const CIRCLED_DIGITS = ['①②③④⑤⑥⑦⑧⑨⑩', '➀➁➂➃➄➅➆➇➈➉', '❶❷❸❹❺❻❼❽❾❿'];
// Any text between separators, with each circled digit as a token of its own.
const ANSWER_TOKEN = /\p{No}|[^\p{No}\s,;/()，、；（）・·번番]+/gu;

/** Whether every option's heading has that option's number, counted from 1. */
export function hasNumberedOptions(columns: Column[]): boolean {
  return columns.every(({ heading, fields: [field] }) => {
    const optionIndex = [...OPTION_LETTERS].indexOf(field?.name ?? '');
    return optionIndex < 0 || Number(heading.normalize('NFKC').match(/\d+/)?.[0]) === optionIndex + 1;
  });
}

/**
 * Converts `②` to `B`, and `1, 3` to `A/C`. A plain number could count from 0 or from 1, so it needs
 * `allowsPlainNumbers`. Any other answer is returned unchanged.
 */
export function convertAnswerNumbers(answer: string, allowsPlainNumbers: boolean): string {
  const letters = answer.match(ANSWER_TOKEN)?.map((token) => {
    const circledDigits = CIRCLED_DIGITS.find((digits) => digits.includes(token));
    if (circledDigits) return OPTION_LETTERS[circledDigits.indexOf(token)];
    return allowsPlainNumbers ? OPTION_LETTERS[Number(token.normalize('NFKC')) - 1] : undefined;
  });
  return !letters || letters.includes(undefined) ? answer : letters.join('/');
}
