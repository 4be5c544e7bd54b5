import { learningApi } from '@sonbit/contract/learning';
import { type ReviewItem, type ReviewResult, reviewApi } from '@sonbit/contract/review';
import { useState } from 'react';
import type { QueryResult } from '@/components/query-state';
import { getQueryKey, invalidateEndpoints } from '@/lib/api/query-keys';
import { isPermanentFailure } from '@/lib/api/request-error';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useSession } from '@/lib/session/session-provider';
import { showErrorToast } from '@/lib/toast';

// The next page is requested while this many loaded items remain.
const REFILL_THRESHOLD = 5;
const FIRST_PAGE = { query: {} };

interface ReviewQueue {
  query: QueryResult<ReviewItem[]>;
  remainingCount: number;
  finishedCount: number;
  gradeItem(item: ReviewItem, result: ReviewResult): void;
  removeItem(item: ReviewItem): void;
}

/** The items due today. Grading and removal are optimistic, and are rolled back if the request fails. */
export function useReviewQueue(): ReviewQueue {
  const { api, queryClient } = useSession();
  const { data: page, error, refetch } = useApiQuery(reviewApi.listDueItems, FIRST_PAGE);
  const [finishedItems, setFinishedItems] = useState<ReviewItem[]>([]);
  const isFinished = (item: ReviewItem): boolean =>
    finishedItems.some(({ id, dueDate }) => id === item.id && dueDate === item.dueDate);
  const items = page?.items.filter((item) => !isFinished(item));
  const remainingCount = page && items ? page.dueCount - (page.items.length - items.length) : 0;

  async function finishItem(item: ReviewItem, request: Promise<unknown>): Promise<void> {
    setFinishedItems((current) => [...current, item]);
    try {
      await request;
    } catch (requestError) {
      setFinishedItems((current) => current.filter((finished) => finished !== item));
      showErrorToast(requestError);
      // An item deleted on another device would otherwise stay first in the queue and block it.
      if (isPermanentFailure(requestError)) void refetch();
      return;
    }
    const updatedPage = queryClient.setQueryData(
      getQueryKey(reviewApi.listDueItems, FIRST_PAGE),
      (cached) => {
        if (!cached?.items.some(({ id }) => id === item.id)) return cached;
        return {
          ...cached,
          items: cached.items.filter(({ id }) => id !== item.id),
          dueCount: cached.dueCount - 1,
        };
      },
    );
    if (updatedPage?.nextCursor && updatedPage.items.length <= REFILL_THRESHOLD) void refetch();
    void invalidateEndpoints(queryClient, [reviewApi.getSchedule, learningApi.getHome]);
  }

  const isRefilling = items?.length === 0 && remainingCount > 0;
  return {
    query: { data: isRefilling ? undefined : items, error, refetch },
    remainingCount,
    finishedCount: finishedItems.length,
    gradeItem: (item, result) =>
      void finishItem(item, api.call(reviewApi.gradeItem, { params: { id: item.id }, body: { result } })),
    removeItem: (item) => void finishItem(item, api.call(reviewApi.removeItem, { params: { id: item.id } })),
  };
}
