import { learningApi } from '@sonbit/contract/learning';
import { MAX_DUE_PAGE_SIZE, type ReviewItem, type ReviewResult, reviewApi } from '@sonbit/contract/review';
import { useState } from 'react';
import type { QueryResult } from '@/components/query-state';
import type { ApiClient } from '@/lib/api/client';
import { getQueryKey, invalidateEndpoints } from '@/lib/api/query-keys';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useCanUseFeature, useSession } from '@/lib/session/session-provider';

// The next page is requested while this many loaded items remain.
const REFILL_THRESHOLD = 20;
const FIRST_PAGE = { query: { limit: MAX_DUE_PAGE_SIZE } };
const QUERY_KEY = getQueryKey(reviewApi.listDueItems, FIRST_PAGE);

interface DueItems {
  query: QueryResult<ReviewItem[]>;
  dueCount: number;
  /** Takes `item` out of the list at once. If the server has not graded it, puts it back and rejects. */
  gradeItem(item: ReviewItem, result: ReviewResult): Promise<void>;
  /** Call once the server no longer lists `item` as due. */
  dropItem(item: ReviewItem): Promise<void>;
}

/** A failed request counts as sent if the item is no longer due, as when only the response was lost. */
async function sendGrade(api: ApiClient, { id }: ReviewItem, result: ReviewResult): Promise<void> {
  try {
    await api.call(reviewApi.gradeItem, { params: { id }, body: { result } });
  } catch (error) {
    const { items } = await api.call(reviewApi.listDueItems, FIRST_PAGE);
    if (items.some((item) => item.id === id)) throw error;
  }
}

/** Keeps the due items cached, so that they can be read offline without Review having been opened. */
export function useDueItemsPrefetch(): void {
  useApiQuery(reviewApi.listDueItems, FIRST_PAGE, { isEnabled: useCanUseFeature('learning') });
}

export function useDueItems(): DueItems {
  const { api, queryClient } = useSession();
  const { data: page, error, refetch } = useApiQuery(reviewApi.listDueItems, FIRST_PAGE);
  const [pendingIds, setPendingIds] = useState<string[]>([]);
  const items = page?.items.filter(({ id }) => !pendingIds.includes(id));
  const dueCount = page && items ? page.dueCount - (page.items.length - items.length) : 0;

  async function dropItem(item: ReviewItem): Promise<void> {
    // A response that is in flight can still list the item.
    const wasFetching = queryClient.isFetching({ queryKey: QUERY_KEY }) > 0;
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    const updatedPage = queryClient.setQueryData(QUERY_KEY, (cached) => {
      if (!cached?.items.some(({ id }) => id === item.id)) return cached;
      return {
        ...cached,
        items: cached.items.filter(({ id }) => id !== item.id),
        dueCount: cached.dueCount - 1,
      };
    });
    const needsRefill = updatedPage?.nextCursor && updatedPage.items.length <= REFILL_THRESHOLD;
    if (wasFetching || needsRefill) void refetch();
    void invalidateEndpoints(queryClient, [reviewApi.getSchedule, reviewApi.listItems, learningApi.getHome]);
  }

  async function gradeItem(item: ReviewItem, result: ReviewResult): Promise<void> {
    setPendingIds((ids) => [...ids, item.id]);
    try {
      await sendGrade(api, item, result);
      await dropItem(item);
    } finally {
      setPendingIds((ids) => ids.filter((id) => id !== item.id));
    }
  }

  const isRefilling = items?.length === 0 && Boolean(page?.nextCursor);
  return { query: { data: isRefilling ? undefined : items, error, refetch }, dueCount, gradeItem, dropItem };
}
