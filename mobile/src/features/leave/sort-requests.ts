import type { IsoDate } from '@sonbit/contract/dates';
import type { LeaveRequest } from '@sonbit/contract/leave';

/**
 * Puts pending and coming leave first, earliest first, and cancelled requests last.
 * `requests` must be in the API's order, latest start first.
 */
export function sortByRelevance(requests: LeaveRequest[], today: IsoDate): LeaveRequest[] {
  const isActive = ({ status, end }: LeaveRequest): boolean =>
    status === 'pending' || (status === 'approved' && end >= today);
  const inactiveRequests = requests.filter((request) => !isActive(request));
  return [
    ...requests.filter(isActive).reverse(),
    ...inactiveRequests.filter(({ status }) => status !== 'cancelled'),
    ...inactiveRequests.filter(({ status }) => status === 'cancelled'),
  ];
}
