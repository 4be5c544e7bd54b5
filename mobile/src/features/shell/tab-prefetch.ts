import { canUseFeature, type Feature } from '@sonbit/contract/access';
import { alertsApi } from '@sonbit/contract/alerts';
import type { Account } from '@sonbit/contract/auth';
import { careerApi } from '@sonbit/contract/career';
import { careerHomeApi } from '@sonbit/contract/career-home';
import { documentsApi } from '@sonbit/contract/documents';
import { learningApi } from '@sonbit/contract/learning';
import { leaveApi } from '@sonbit/contract/leave';
import { recordsApi } from '@sonbit/contract/records';
import { trainingApi } from '@sonbit/contract/training';
import type { QueryKey } from '@tanstack/react-query';
import { buildListOptions, buildQueryOptions } from '@/lib/api/use-api-query';
import type { Session } from '@/lib/session/session';

const TAB_RESPONSES = [
  learningApi.getHome,
  trainingApi.getOverview,
  careerHomeApi.getHome,
  careerApi.getProfile,
];
const TAB_LISTS = [
  trainingApi.listPrograms,
  leaveApi.listBalances,
  leaveApi.listRequests,
  documentsApi.listDocuments,
  alertsApi.listAlerts,
];
// Records opens at the first of these that the account can use.
const RECORD_LISTS = [
  recordsApi.listConductRecords,
  recordsApi.listMissions,
  recordsApi.listFeedback,
  recordsApi.listReports,
];

/** Requests the responses that the tabs of `account` open with. */
export function prefetchTabs({ api, queryClient }: Session, account: Account): void {
  const isAllowed = ({ access }: { access: Feature }): boolean => canUseFeature(account, access);
  // A tab refetches when it is opened, so a cached response of any age will do. Repeating a failed request would
  // replace its screen's error and Retry button with the skeleton.
  function needsPrefetch(queryKey: QueryKey): boolean {
    return (queryClient.getQueryState(queryKey)?.status ?? 'pending') === 'pending';
  }

  for (const endpoint of TAB_RESPONSES.filter(isAllowed)) {
    const options = buildQueryOptions(api, endpoint, {});
    if (needsPrefetch(options.queryKey)) void queryClient.prefetchQuery(options);
  }
  for (const endpoint of [...TAB_LISTS.filter(isAllowed), ...RECORD_LISTS.filter(isAllowed).slice(0, 1)]) {
    const options = buildListOptions(api, endpoint, { query: {} });
    if (needsPrefetch(options.queryKey)) void queryClient.prefetchInfiniteQuery(options);
  }
}
