import { type Attempt, examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { notifyManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { getQueryKey, listCachedResponses } from '@/lib/api/query-keys';
import { useApiQuery } from '@/lib/api/use-api-query';

/** Also updates the attempt's course, so that it offers Resume after a relaunch without a connection. */
export function cacheAttempt(queryClient: QueryClient, attempt: Attempt): void {
  const openAttemptId = attempt.status === 'open' ? attempt.id : null;
  queryClient.setQueryData(getQueryKey(examsApi.getAttempt, { params: { id: attempt.id } }), attempt);
  queryClient.setQueryData(
    getQueryKey(learningApi.getCourse, { params: { id: attempt.courseId } }),
    (course) => (course?.exam ? { ...course, exam: { ...course.exam, openAttemptId } } : undefined),
  );
}

/** Returns an attempt that was open when this device last read it, and refetches it in case it has ended. */
export function useCachedOpenAttempt(): Attempt | undefined {
  const queryClient = useQueryClient();
  const subscribeToCache = useCallback(
    (onChange: () => void) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient],
  );
  const attempt = useSyncExternalStore(subscribeToCache, () =>
    listCachedResponses(queryClient, examsApi.getAttempt).findLast(({ status }) => status === 'open'),
  );
  useApiQuery(
    examsApi.getAttempt,
    { params: { id: attempt?.id ?? '' } },
    { isEnabled: attempt !== undefined },
  );
  return attempt;
}
