import type { IsoDate } from '@sonbit/contract/dates';
import { type LeaveBalance, type LeaveCalendar, type LeaveRequest, leaveApi } from '@sonbit/contract/leave';
import { getYearOfDate } from '@sonbit/contract/leave-rules';
import type { QueryClient } from '@tanstack/react-query';
import type { QueryResult } from '@/components/query-state';
import { getQueryKey } from '@/lib/api/query-keys';
import { useApiList, useApiQuery } from '@/lib/api/use-api-query';
import { getServiceToday } from '@/lib/clock';

/** The reads that a new or cancelled request changes. */
export const LEAVE_READS = [leaveApi.listBalances, leaveApi.listRequests, leaveApi.getRequest];

export function cacheLeaveRequest(queryClient: QueryClient, request: LeaveRequest): void {
  queryClient.setQueryData(getQueryKey(leaveApi.getRequest, { params: { id: request.id } }), request);
}

export function getCurrentLeaveYear(): number {
  return getYearOfDate(getServiceToday());
}

/** `data` is null for a year without a grant. */
export function useLeaveBalance(year: number): QueryResult<LeaveBalance | null> {
  const { data: balances, error, refetch } = useApiList(leaveApi.listBalances, { query: {} });
  const balance = balances?.find((candidate) => candidate.year === year) ?? null;
  return { data: balances && balance, error, refetch };
}

/** Covers every request that starts in the year of `date`, or in this year when `date` is empty. */
export function useLeaveCalendar(date: IsoDate | undefined): QueryResult<LeaveCalendar> {
  const startYear = date ? getYearOfDate(date) : getCurrentLeaveYear();
  return useApiQuery(leaveApi.getCalendar, { query: { startYear } });
}
