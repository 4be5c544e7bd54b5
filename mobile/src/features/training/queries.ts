import { MAX_PAGE_SIZE } from '@sonbit/contract/pagination';
import {
  type Booking,
  type BookingPeriod,
  type BookingSummary,
  trainingApi,
} from '@sonbit/contract/training';
import type { QueryClient, UseInfiniteQueryResult } from '@tanstack/react-query';
import { getQueryKey } from '@/lib/api/query-keys';
import { useApiList } from '@/lib/api/use-api-query';
import { useCanUseFeature } from '@/lib/session/session-provider';

const { listPrograms, getProgram, listBookings, getOverview, getBooking } = trainingApi;

/** The reads that change when the account takes or releases a seat. */
export const SEAT_READS = [listPrograms, getProgram, listBookings, getOverview];

export function cacheBooking(queryClient: QueryClient, booking: Booking): void {
  queryClient.setQueryData(getQueryKey(getBooking, { params: { id: booking.id } }), booking);
}

/** Pages are as large as possible, because reminders and offline copies come from the first one. */
export function useBookingList(period: BookingPeriod): UseInfiniteQueryResult<BookingSummary[]> {
  const isEnabled = useCanUseFeature('training');
  return useApiList(listBookings, { query: { period, limit: MAX_PAGE_SIZE } }, { isEnabled });
}
