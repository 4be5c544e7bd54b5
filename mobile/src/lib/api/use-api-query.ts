import type { Endpoint, EndpointInput, EndpointResponse, UntypedInput } from '@sonbit/contract/endpoint';
import type { Page } from '@sonbit/contract/pagination';
import {
  type FetchQueryOptions,
  type InfiniteData,
  onlineManager,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useApi } from './api-provider';
import type { ApiClient } from './client';
import { getListKey, getQueryKey } from './query-keys';
import { useScreenQueryOptions } from './use-screen-query-options';

// A refetch requests every loaded page in turn, so a list scrolled this far is refetched less often.
const LONG_LIST = { pageCount: 5, staleTimeMs: 300_000 };
const TRANSIENT_QUERY = {
  meta: { isTransient: true },
  gcTime: 60_000,
  // Offline, no response would replace the previous result, which would then pass for this input's.
  placeholderData: <Data>(previousData: Data | undefined): Data | undefined =>
    onlineManager.isOnline() ? previousData : undefined,
};

interface QueryOptions {
  isEnabled?: boolean;
  /** For search results and previews: not stored on the device, and the previous result shows while loading. */
  isTransient?: boolean;
}

type PageItem<E extends Endpoint> = EndpointResponse<E> extends Page<infer Item> ? Item : never;
type Cursor = string | null;

interface ListOptions<Item> {
  queryKey: QueryKey;
  queryFn(context: { pageParam: Cursor }): Promise<Page<Item>>;
  initialPageParam: Cursor;
  getNextPageParam(page: Page<Item>): Cursor;
}

export function buildQueryOptions<E extends Endpoint>(
  api: ApiClient,
  endpoint: E,
  input: EndpointInput<E>,
): FetchQueryOptions<EndpointResponse<E>> {
  return { queryKey: getQueryKey(endpoint, input), queryFn: () => api.call(endpoint, input) };
}

export function buildListOptions<E extends Endpoint>(
  api: ApiClient,
  endpoint: E,
  input: EndpointInput<E>,
): ListOptions<PageItem<E>> {
  return {
    queryKey: getListKey(endpoint, input),
    queryFn({ pageParam }) {
      const query = { ...(input as UntypedInput).query, cursor: pageParam ?? undefined };
      return api.call(endpoint, { ...input, query }) as Promise<Page<PageItem<E>>>;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Shows the cached response at once, and refetches when the screen or the app regains focus. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { isEnabled = true, isTransient = false }: QueryOptions = {},
): UseQueryResult<EndpointResponse<E>> {
  return useQuery<EndpointResponse<E>>({
    ...buildQueryOptions(useApi(), endpoint, input),
    ...useScreenQueryOptions(isEnabled),
    ...(isTransient && TRANSIENT_QUERY),
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Like `useApiQuery`, for a paged endpoint. `data` holds the items of all loaded pages. */
export function useApiList<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { isEnabled = true, isTransient = false }: QueryOptions = {},
): UseInfiniteQueryResult<PageItem<E>[]> {
  return useInfiniteQuery<Page<PageItem<E>>, Error, PageItem<E>[], QueryKey, Cursor>({
    ...buildListOptions(useApi(), endpoint, input),
    select: flattenPages,
    staleTime: ({ state }) =>
      (state.data?.pages.length ?? 0) > LONG_LIST.pageCount ? LONG_LIST.staleTimeMs : 0,
    ...useScreenQueryOptions(isEnabled),
    ...(isTransient && TRANSIENT_QUERY),
  });
}
