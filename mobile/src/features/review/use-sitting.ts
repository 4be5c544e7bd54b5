import type { ReviewItem, ReviewResult } from '@sonbit/contract/review';
import { useReducer, useState } from 'react';
import { getVisibleData, type QueryResult } from '@/components/query-state';
import { useIsOnline } from '@/lib/connectivity';
import { showErrorToast } from '@/lib/toast';
import { useStableCallback } from '@/lib/use-stable-callback';
import type { CardPagerProps } from './card-pager';
import { getCurrentCard, NEW_SITTING, reduceSitting, type Sitting, type SittingCard } from './sitting';
import { useDueItems } from './use-due-items';

interface SittingController {
  query: QueryResult<ReviewItem[]>;
  sitting: Sitting;
  /** The due items that have not been graded, in this sitting and beyond it. */
  dueCount: number;
  card: SittingCard | undefined;
  /** Set while offline. All due cards can then be read, and none can be answered. */
  pager: CardPagerProps | undefined;
  answerCard(result: ReviewResult): void;
  /** Call once `item` has been removed from review. */
  forgetItem(item: ReviewItem): void;
  startNextSitting(): void;
}

export function useSitting(): SittingController {
  const { query, dueCount, gradeItem, dropItem } = useDueItems();
  const [sitting, dispatch] = useReducer(reduceSitting, NEW_SITTING);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const isOnline = useIsOnline();
  const dueItems = getVisibleData(query) ?? [];

  const readableItems = [...dueItems, ...sitting.repeats];
  const index = Math.min(requestedIndex, readableItems.length - 1);
  const readItem = readableItems[index];
  const card = isOnline ? getCurrentCard(sitting, dueItems) : readItem && { item: readItem, isRepeat: false };

  const answerCard = useStableCallback((result: ReviewResult) => {
    if (!card) return;
    const { item, isRepeat } = card;
    dispatch({ type: isRepeat ? 'repeated' : 'graded', item, result });
    if (isRepeat) return;
    gradeItem(item, result).catch((error: unknown) => {
      dispatch({ type: 'gradeFailed', item });
      showErrorToast(error);
    });
  });

  return {
    query,
    sitting,
    dueCount,
    card,
    pager: isOnline ? undefined : { index, cardCount: readableItems.length, onChange: setRequestedIndex },
    answerCard,
    forgetItem(item) {
      dispatch({ type: 'removed', item });
      void dropItem(item);
    },
    startNextSitting: () => dispatch({ type: 'restarted' }),
  };
}
