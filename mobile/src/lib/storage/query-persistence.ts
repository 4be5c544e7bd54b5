import { staffCardApi } from '@sonbit/contract/staff-card';
import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { isPermanentFailure } from '../api/request-error';
import { logFailure } from '../log';
import { countUtf8Bytes, type StorageArea } from './storage-area';

// Android's AsyncStorage holds about 2 MB per key and 6 MB in all, shared with notes and their queue.
const BUDGET_BYTES = 2 * 1024 ** 2;
const MAX_ENTRY_BYTES = 768 * 1024;
const MAX_STORED_PAGES = 3;
export const QUERY_KEY_PREFIX = 'query/';
// The ID card must show offline however much else has been read, so it is never evicted.
const ID_CARD_KEY_PREFIX = `${QUERY_KEY_PREFIX}["${staffCardApi.getCard.path}"`;

interface StoredQuery {
  appVersion: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

function limitPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, MAX_STORED_PAGES), pageParams: pageParams.slice(0, MAX_STORED_PAGES) };
}

/**
 * Loads stored responses into `queryClient`, then stores each new one, evicting the least recently updated.
 * Responses stored by another `appVersion` are dropped, because their shape may differ.
 */
export async function persistQueries(
  queryClient: QueryClient,
  storage: StorageArea,
  appVersion: string,
): Promise<void> {
  // Insertion order is eviction order.
  const sizesByKey = new Map<string, number>();
  let totalBytes = 0;

  function recordSize(key: string, sizeBytes: number): void {
    totalBytes += sizeBytes - (sizesByKey.get(key) ?? 0);
    sizesByKey.delete(key);
    if (sizeBytes > 0) sizesByKey.set(key, sizeBytes);
  }

  function removeEntry(key: string): void {
    recordSize(key, 0);
    storage.removeItem(key).catch(logFailure('Query cache eviction'));
  }

  function writeEntry(key: string, { queryKey, state }: Query): void {
    const entry: StoredQuery = {
      appVersion,
      queryKey,
      data: limitPages(state.data),
      updatedAt: state.dataUpdatedAt,
    };
    const sizeBytes = countUtf8Bytes(JSON.stringify(entry));
    if (sizeBytes > MAX_ENTRY_BYTES) {
      removeEntry(key);
      return;
    }
    recordSize(key, sizeBytes);
    for (const oldestKey of sizesByKey.keys()) {
      if (totalBytes <= BUDGET_BYTES) break;
      if (!oldestKey.startsWith(ID_CARD_KEY_PREFIX)) removeEntry(oldestKey);
    }
    storage.writeItem(key, entry).catch(logFailure('Query cache write'));
  }

  const entries = await storage.readEntries<StoredQuery>(QUERY_KEY_PREFIX);
  entries.sort((a, b) => a.value.updatedAt - b.value.updatedAt);
  for (const { key, value, sizeBytes } of entries) {
    if (value.appVersion === appVersion) {
      recordSize(key, sizeBytes);
      // After the device clock is set back, a future `updatedAt` would count as fresh and block refetching.
      queryClient.setQueryData(value.queryKey, value.data, {
        updatedAt: Math.min(value.updatedAt, Date.now()),
      });
    } else {
      removeEntry(key);
    }
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (event.query.meta?.isTransient) return;
    const key = QUERY_KEY_PREFIX + event.query.queryHash;
    if (event.type === 'removed') removeEntry(key);
    if (event.type !== 'updated') return;
    if (event.action.type === 'success') writeEntry(key, event.query);
    // Content that the server now refuses must not stay readable offline.
    if (event.action.type === 'error' && isPermanentFailure(event.action.error)) removeEntry(key);
  });
}
