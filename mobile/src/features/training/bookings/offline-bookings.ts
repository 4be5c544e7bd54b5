import { alertsApi } from '@sonbit/contract/alerts';
import { type Booking, type BookingSummary, trainingApi } from '@sonbit/contract/training';
import { canReadNotices, hasSessionEnded } from '@sonbit/contract/training-rules';
import type { QueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { getQueryKey, invalidateEndpoints, listCachedPages, listCachedResponses } from '@/lib/api/query-keys';
import { buildQueryOptions } from '@/lib/api/use-api-query';
import { getCurrentTime } from '@/lib/clock';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import type { RetainedResponse } from '@/lib/storage/retained-responses';
import { listTrackedBookingIds, syncHandouts } from '../notices/saved-handouts';

const { getBooking, getOverview, listBookings } = trainingApi;

export const retainedBookingList: RetainedResponse = { endpoint: listBookings };
export const retainedBooking: RetainedResponse<typeof getBooking> = {
  endpoint: getBooking,
  isRetained: canReadNotices,
};

/** Compares what reminders and the lists show of a booking. */
function isSamePlan(left: BookingSummary, right: BookingSummary): boolean {
  const serializePlan = ({ status, session, program }: BookingSummary): string =>
    JSON.stringify([status, session, program]);
  return serializePlan(left) === serializePlan(right);
}

function findListedBooking(queryClient: QueryClient, bookingId: string): BookingSummary | undefined {
  return listCachedPages(queryClient, listBookings)
    .flatMap(({ items }) => items)
    .find(({ id }) => id === bookingId);
}

/** A booking whose session has ended is refreshed daily, or sooner if its entry in the list shows a change. */
function getStaleTime(queryClient: QueryClient, booking: Booking | undefined): number {
  if (!booking || !hasSessionEnded(booking.session, getCurrentTime())) return 0;
  const listed = findListedBooking(queryClient, booking.id) ?? booking;
  return isSamePlan(listed, booking) && listed.unreadNoticeCount === booking.unreadNoticeCount
    ? millisecondsInDay
    : 0;
}

export async function refreshOfflineBookings(
  session: Session,
  upcomingBookings: BookingSummary[],
): Promise<void> {
  const { api, queryClient } = session;
  // A tracked booking that is no longer upcoming may have been rejected, called off, or cancelled on another device.
  const bookingIds = new Set([
    ...upcomingBookings.map(({ id }) => id),
    ...(await listTrackedBookingIds(session)),
  ]);
  for (const id of bookingIds) {
    await queryClient.prefetchQuery({
      ...buildQueryOptions(api, getBooking, { params: { id } }),
      staleTime: ({ state }) => getStaleTime(queryClient, state.data),
    });
  }
}

function getInboxState(queryClient: QueryClient): { unreadCount?: number; latestTrainingAlertId?: string } {
  const alerts = listCachedPages(queryClient, alertsApi.listAlerts).flatMap(({ items }) => items);
  return {
    unreadCount: queryClient.getQueryData(getQueryKey(alertsApi.getUnreadCount, {}))?.unreadCount,
    latestTrainingAlertId: alerts.find(({ category }) => category === 'training')?.id,
  };
}

/**
 * Keeps the saved handouts in line with the cached bookings. Reminders come from the lists, so it also
 * refetches those when a booking or the inbox shows a change. Returns a function that stops tracking.
 */
export function trackBookingChanges(session: Session): () => void {
  const { queryClient } = session;
  let inboxState = getInboxState(queryClient);
  const refreshLists = (): void => void invalidateEndpoints(queryClient, [listBookings, getOverview]);

  function handleBooking(booking: Booking): void {
    syncHandouts(session, booking).catch(logFailure('Handout sync'));
    if (!isSamePlan(findListedBooking(queryClient, booking.id) ?? booking, booking)) refreshLists();
  }

  function handleInbox(): void {
    const previous = inboxState;
    inboxState = getInboxState(queryClient);
    const hasMoreUnread = (inboxState.unreadCount ?? 0) > (previous.unreadCount ?? Infinity);
    if (hasMoreUnread || inboxState.latestTrainingAlertId !== previous.latestTrainingAlertId) refreshLists();
  }

  for (const booking of listCachedResponses(queryClient, getBooking)) handleBooking(booking);
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const [path] = event.query.queryKey;
    if (path === getBooking.path) handleBooking(event.query.state.data);
    if (path === alertsApi.listAlerts.path || path === alertsApi.getUnreadCount.path) handleInbox();
  });
}
