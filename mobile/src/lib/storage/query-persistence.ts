import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { isPermanentFailure } from '../api/request-error';
import type { Session } from '../session/session';
import type { AccountStorage } from './account-storage';
import { createMeasuredArea } from './measured-area';
import { isPagedList, isRetainedResponse, upgradeRetainedResponse } from './retained-responses';
import { countUtf8Bytes } from './storage-area';

// Android's AsyncStorage holds about 2 MB per key and 6 MB in all, shared with notes and the outbox.
const CACHE_BUDGET_BYTES = 2 * 1024 ** 2;
const RETAINED_BUDGET_BYTES = 1024 ** 2;
export const MAX_ENTRY_BYTES = 768 * 1024;
const MAX_STORED_PAGES = 3;
export const QUERY_KEY_PREFIX = 'query/';

interface StoredQuery {
  appVersion: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

function limitPages(data: unknown): unknown {
  if (!isPagedList(data)) return data;
  const { pages, pageParams } = data;
  return { pages: pages.slice(0, MAX_STORED_PAGES), pageParams: pageParams.slice(0, MAX_STORED_PAGES) };
}

/**
 * Loads stored responses into `queryClient`, then stores each new one. Retained responses go to `storage.state`
 * while they fit their budget. The rest go to `storage.cache`, which evicts the least recently updated.
 */
export async function persistQueries(
  queryClient: QueryClient,
  storage: AccountStorage,
  appVersion: string,
): Promise<void> {
  const areas = { cache: createMeasuredArea(storage.cache), state: createMeasuredArea(storage.state) };

  function removeEntry(key: string): void {
    areas.cache.removeEntry(key);
    areas.state.removeEntry(key);
  }

  function writeEntry(key: string, entry: StoredQuery): void {
    const sizeBytes = countUtf8Bytes(JSON.stringify(entry));
    const retainedBytes = areas.state.getTotalBytes() - areas.state.getSizeBytes(key) + sizeBytes;
    if (isRetainedResponse(entry.queryKey, entry.data) && retainedBytes <= RETAINED_BUDGET_BYTES) {
      areas.state.writeEntry(key, entry, sizeBytes);
      areas.cache.removeEntry(key);
    } else if (sizeBytes <= MAX_ENTRY_BYTES) {
      areas.cache.writeEntry(key, entry, sizeBytes);
      areas.cache.evictEntries(CACHE_BUDGET_BYTES);
      areas.state.removeEntry(key);
    } else {
      removeEntry(key);
    }
  }

  function restoreEntry(key: string, entry: StoredQuery): void {
    const isCurrent = entry.appVersion === appVersion;
    const data = isCurrent ? entry.data : upgradeRetainedResponse(entry.queryKey, entry.data);
    if (data === undefined) {
      removeEntry(key);
      return;
    }
    if (!isCurrent) writeEntry(key, { ...entry, appVersion, data });
    // After the device clock is set back, a future `updatedAt` would count as fresh and block refetching.
    queryClient.setQueryData(entry.queryKey, data, { updatedAt: Math.min(entry.updatedAt, Date.now()) });
  }

  for (const areaName of ['state', 'cache'] as const) {
    const entries = await storage[areaName].readEntries<StoredQuery>(QUERY_KEY_PREFIX);
    entries.sort((a, b) => a.value.updatedAt - b.value.updatedAt);
    for (const { key, value, sizeBytes } of entries) {
      areas[areaName].recordSize(key, sizeBytes);
      restoreEntry(key, value);
    }
  }

  queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryHash, queryKey, state } = event.query;
    if (meta?.isTransient) return;
    const key = QUERY_KEY_PREFIX + queryHash;
    if (event.type === 'removed') removeEntry(key);
    if (event.type !== 'updated') return;
    if (event.action.type === 'success')
      writeEntry(key, { appVersion, queryKey, data: limitPages(state.data), updatedAt: state.dataUpdatedAt });
    // Content that the server now refuses must not stay readable offline.
    if (event.action.type === 'error' && isPermanentFailure(event.action.error)) removeEntry(key);
  });
}

/** Removes every response that is not retained. One that is on screen stays in memory. */
export async function clearCachedResponses({ queryClient, storage }: Session): Promise<void> {
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ queryKey, state }) => !isRetainedResponse(queryKey, state.data),
  });
  await storage.cache.clear(QUERY_KEY_PREFIX);
}
