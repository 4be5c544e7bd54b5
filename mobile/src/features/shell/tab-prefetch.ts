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
import { buildListOptions, buildQueryOptions } from '@/lib/api/use-api-query';
import type { Session } from '@/lib/session/session';

// A tab refetches when it is opened, so a cached response of any age will do.
const UNLESS_CACHED = { staleTime: 'static' } as const;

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
  for (const endpoint of TAB_RESPONSES.filter(isAllowed))
    void queryClient.prefetchQuery({ ...buildQueryOptions(api, endpoint, {}), ...UNLESS_CACHED });
  for (const endpoint of [...TAB_LISTS.filter(isAllowed), ...RECORD_LISTS.filter(isAllowed).slice(0, 1)])
    void queryClient.prefetchInfiniteQuery({
      ...buildListOptions(api, endpoint, { query: {} }),
      ...UNLESS_CACHED,
    });
}
