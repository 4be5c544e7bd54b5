import type { Endpoint, EndpointResponse } from '@sonbit/contract/endpoint';
import { type InfiniteData, type QueryClient, type QueryKey, replaceEqualDeep } from '@tanstack/react-query';

/** Skips a query whose data would not change, because every write is also stored on the device. */
function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  queryClient.setQueriesData<Data>({ queryKey }, (data) => {
    const newData = data && replaceEqualDeep(data, update(data));
    return newData === data ? undefined : newData;
  });
}

/** Updates what `useApiQuery` has cached for `endpoint`, for any input. */
export function updateCachedResponses<E extends Endpoint>(
  queryClient: QueryClient,
  endpoint: E,
  update: (response: EndpointResponse<E>) => EndpointResponse<E>,
): void {
  updateQueries(queryClient, [endpoint.path], update);
}

/** Updates the pages that `useApiList` has cached for `endpoint`, for any input. */
export function updateCachedPages<E extends Endpoint>(
  queryClient: QueryClient,
  endpoint: E,
  update: (page: EndpointResponse<E>) => EndpointResponse<E>,
): void {
  updateQueries<InfiniteData<EndpointResponse<E>>>(queryClient, [endpoint.path, 'pages'], (list) => ({
    ...list,
    pages: list.pages.map(update),
  }));
}
