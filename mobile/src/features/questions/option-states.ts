import {
  type Answer,
  listChosenIndexes,
  OPTION_LETTERS,
  type QuestionPrompt,
} from '@sonbit/contract/questions';

export interface OptionState {
  index: number;
  letter: string;
  text: string;
  isChosen: boolean;
  /** Set on the correct options and on wrongly chosen ones, once the answer key is revealed. */
  mark: 'correct' | 'wrong' | undefined;
}

export function listOptionStates(
  question: QuestionPrompt,
  answer: Answer,
  revealedKey?: number[],
): OptionState[] {
  const chosenIndexes = listChosenIndexes(answer);
  return question.options.map((text, index) => {
    const option = {
      index,
      letter: OPTION_LETTERS.charAt(index),
      text,
      isChosen: chosenIndexes.includes(index),
    };
    if (revealedKey?.includes(index)) return { ...option, mark: 'correct' };
    return { ...option, mark: revealedKey && option.isChosen ? 'wrong' : undefined };
  });
}

export function isAnswerComplete({ selectCount }: QuestionPrompt, answer: Answer | undefined): boolean {
  return answer !== undefined && listChosenIndexes(answer).length === selectCount;
}
