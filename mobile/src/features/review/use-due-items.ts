import { learningApi } from '@sonbit/contract/learning';
import {
  computeSchedule,
  MAX_DUE_PAGE_SIZE,
  type ReviewItem,
  type ReviewResult,
  reviewApi,
} from '@sonbit/contract/review';
import { useState } from 'react';
import type { QueryResult } from '@/components/query-state';
import type { ApiClient } from '@/lib/api/client';
import { getQueryKey, invalidateEndpoints } from '@/lib/api/query-keys';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getLocalToday } from '@/lib/clock';
import { useCanUseFeature, useSession } from '@/lib/session/session-provider';

// The next page is requested while this many loaded items remain.
const REFILL_THRESHOLD = 20;
// The next days' items are cached too, in case the device is offline when they become due.
const FIRST_PAGE = { query: { limit: MAX_DUE_PAGE_SIZE, daysAhead: 2 } };
const QUERY_KEY = getQueryKey(reviewApi.listDueItems, FIRST_PAGE);

interface DueItems {
  query: QueryResult<ReviewItem[]>;
  dueCount: number;
  /** Takes `item` out of the list at once. If the server has not graded it, puts it back and rejects. */
  gradeItem(item: ReviewItem, result: ReviewResult): Promise<void>;
  /** Call once the server has removed `item`. */
  dropItem(item: ReviewItem): Promise<void>;
}

function filterDueItems(items: ReviewItem[]): ReviewItem[] {
  const today = getLocalToday();
  return items.filter(({ dueDate }) => dueDate <= today);
}

/** A failed request counts as sent if the item is no longer due, as when only the response was lost. */
async function sendGrade(api: ApiClient, { id }: ReviewItem, result: ReviewResult): Promise<void> {
  try {
    await api.call(reviewApi.gradeItem, { params: { id }, body: { result } });
  } catch (error) {
    const { items } = await api.call(reviewApi.listDueItems, FIRST_PAGE);
    if (filterDueItems(items).some((item) => item.id === id)) throw error;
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
  const loadedItems = filterDueItems(page?.items ?? []);
  const items = loadedItems.filter(({ id }) => !pendingIds.includes(id));
  const unloadedCount = page?.nextCursor ? Math.max(page.dueCount - loadedItems.length, 0) : 0;

  /** Removes the due item `id` from the cached page, and appends `replacements`, which are not due. */
  async function replaceCachedItem(id: string, replacements: ReviewItem[]): Promise<void> {
    // A response that is in flight can still list the item as due.
    const wasFetching = queryClient.isFetching({ queryKey: QUERY_KEY }) > 0;
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, (cached) => {
      if (!cached || !filterDueItems(cached.items).some((item) => item.id === id)) return cached;
      const otherItems = cached.items.filter((item) => item.id !== id);
      return { ...cached, items: [...otherItems, ...replacements], dueCount: cached.dueCount - 1 };
    });
    if (wasFetching || (unloadedCount > 0 && items.length <= REFILL_THRESHOLD)) void refetch();
    void invalidateEndpoints(queryClient, [reviewApi.getSchedule, reviewApi.listItems, learningApi.getHome]);
  }

  async function gradeItem(item: ReviewItem, result: ReviewResult): Promise<void> {
    setPendingIds((ids) => [...ids, item.id]);
    try {
      await sendGrade(api, item, result);
      await replaceCachedItem(item.id, [{ ...item, ...computeSchedule(item, result, getLocalToday()) }]);
    } finally {
      setPendingIds((ids) => ids.filter((id) => id !== item.id));
    }
  }

  const isLoading = !page || (items.length === 0 && unloadedCount > 0);
  return {
    query: { data: isLoading ? undefined : items, error, refetch },
    dueCount: items.length + unloadedCount,
    gradeItem,
    dropItem: ({ id }) => replaceCachedItem(id, []),
  };
}
