import type { Endpoint, EndpointInput, EndpointResponse } from '@sonbit/contract/endpoint';
import type { DataTag, InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

/** The key of `useApiQuery`. It carries the response type into `getQueryData` and `setQueryData`. */
export function getQueryKey<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): DataTag<QueryKey, EndpointResponse<E>> {
  const key: QueryKey = [endpoint.path, input];
  return key as DataTag<QueryKey, EndpointResponse<E>>;
}

/** The key of `useApiList`. */
export function getListKey<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): DataTag<QueryKey, InfiniteData<EndpointResponse<E>>> {
  const key: QueryKey = [endpoint.path, 'pages', input];
  return key as DataTag<QueryKey, InfiniteData<EndpointResponse<E>>>;
}

/** Returns what `useApiQuery` has cached for `endpoint`, for any input. */
export function listCachedResponses<E extends Endpoint>(
  queryClient: QueryClient,
  endpoint: E,
): EndpointResponse<E>[] {
  return queryClient
    .getQueriesData<EndpointResponse<E>>({ queryKey: [endpoint.path] })
    .flatMap(([, response]) => (response === undefined ? [] : [response]));
}

/** Returns the pages that `useApiList` has cached for `endpoint`, for any input. */
export function listCachedPages<E extends Endpoint>(
  queryClient: QueryClient,
  endpoint: E,
): EndpointResponse<E>[] {
  return queryClient
    .getQueriesData<InfiniteData<EndpointResponse<E>>>({ queryKey: [endpoint.path, 'pages'] })
    .flatMap(([, list]) => list?.pages ?? []);
}

/** Refetches the visible queries of `endpoints`. Other screens refetch when they regain focus. */
export async function invalidateEndpoints(queryClient: QueryClient, endpoints: Endpoint[]): Promise<void> {
  const predicate = ({ queryKey }: Query): boolean => endpoints.some(({ path }) => path === queryKey[0]);
  // Invalidation alone would join a query's first request, whose response can predate the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}
