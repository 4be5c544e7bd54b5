import { reviewApi } from '@sonbit/contract/review';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { getQueryKey, invalidateEndpoints } from './query-keys';

test('invalidation restarts a query whose first request is still in flight', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = getQueryKey(reviewApi.getSchedule, {});
  const queryFn = jest.fn().mockResolvedValueOnce('before the change').mockResolvedValue('after the change');
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  await invalidateEndpoints(queryClient, [reviewApi.getSchedule]);

  expect(queryClient.getQueryData(queryKey)).toBe('after the change');
});
