import type { ReviewItem, ReviewResult } from '@sonbit/contract/review';

const SITTING_SIZE = 20;

export interface Sitting {
  /** The first answer to each item, which is the only one that changes its schedule. */
  grades: { itemId: string; result: ReviewResult }[];
  /** The items answered Again, in the order in which they come back. */
  repeats: ReviewItem[];
  /** Counts every answer, so that an item which follows itself is still a new card. */
  answerCount: number;
}

type SittingEvent =
  | { type: 'graded' | 'repeated'; item: ReviewItem; result: ReviewResult }
  | { type: 'gradeFailed' | 'removed'; item: ReviewItem }
  | { type: 'restarted' };

export interface SittingCard {
  item: ReviewItem;
  isRepeat: boolean;
}

export const NEW_SITTING: Sitting = { grades: [], repeats: [], answerCount: 0 };

export function reduceSitting(sitting: Sitting, event: SittingEvent): Sitting {
  if (event.type === 'restarted') return NEW_SITTING;
  const { item } = event;
  const otherRepeats = sitting.repeats.filter(({ id }) => id !== item.id);
  switch (event.type) {
    case 'graded':
    case 'repeated': {
      const { type, result } = event;
      return {
        grades: type === 'graded' ? [...sitting.grades, { itemId: item.id, result }] : sitting.grades,
        repeats: result === 'again' ? [...otherRepeats, item] : otherRepeats,
        answerCount: sitting.answerCount + 1,
      };
    }
    case 'gradeFailed':
      return {
        ...sitting,
        grades: sitting.grades.filter(({ itemId }) => itemId !== item.id),
        repeats: otherRepeats,
      };
    case 'removed':
      return { ...sitting, repeats: otherRepeats };
  }
}

/** Returns the card to answer, or undefined when the sitting is over. `dueItems` are those not yet graded. */
export function getCurrentCard(
  { grades, repeats }: Sitting,
  dueItems: ReviewItem[],
): SittingCard | undefined {
  const [dueItem] = dueItems;
  if (dueItem && grades.length < SITTING_SIZE) return { item: dueItem, isRepeat: false };
  return repeats[0] && { item: repeats[0], isRepeat: true };
}

/** Returns the fraction of the sitting's cards that will not be shown again. */
export function computeSittingProgress({ grades, repeats }: Sitting, dueCount: number): number {
  const cardCount = Math.min(SITTING_SIZE, grades.length + dueCount);
  return cardCount === 0 ? 0 : (grades.length - repeats.length) / cardCount;
}

export function countGrades({ grades }: Sitting, result: ReviewResult): number {
  return grades.filter((grade) => grade.result === result).length;
}
