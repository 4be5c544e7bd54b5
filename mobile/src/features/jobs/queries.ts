import { type Application, jobsApi } from '@sonbit/contract/jobs';
import type { QueryClient } from '@tanstack/react-query';
import { getQueryKey } from '@/lib/api/query-keys';

const { listJobs, getJob, listApplications, getApplication } = jobsApi;

/** The reads that a new or withdrawn application changes. */
export const APPLICATION_READS = [listJobs, getJob, listApplications, getApplication];

export function cacheApplication(queryClient: QueryClient, application: Application): void {
  queryClient.setQueryData(getQueryKey(getApplication, { params: { id: application.id } }), application);
}
