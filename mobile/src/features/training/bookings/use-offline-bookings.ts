import { type BookingSummary, trainingApi } from '@sonbit/contract/training';
import { hasSessionEnded } from '@sonbit/contract/training-rules';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';
import { buildQueryOptions } from '@/lib/api/use-api-query';
import { getCurrentTime } from '@/lib/clock';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import { useSession } from '@/lib/session/session-provider';
import { listTrackedBookingIds, trackAttachmentAccess } from '../notices/attachment-access';
import { useBookingList } from '../queries';

async function refreshOfflineCopies(session: Session, upcomingBookings: BookingSummary[]): Promise<void> {
  // A tracked booking that is no longer upcoming may have been rejected, or cancelled on another device.
  const bookingIds = new Set([
    ...upcomingBookings.map(({ id }) => id),
    ...(await listTrackedBookingIds(session)),
  ]);
  for (const id of bookingIds) {
    await session.queryClient.prefetchQuery({
      ...buildQueryOptions(session.api, trainingApi.getBooking, { params: { id } }),
      staleTime: ({ state: { data } }) =>
        data && hasSessionEnded(data.session, getCurrentTime()) ? millisecondsInDay : 0,
    });
  }
}

/** Stores the upcoming bookings with their notices for offline reading, each time their list is fetched. */
export function useOfflineBookings(): void {
  const session = useSession();
  const { data, isSuccess, fetchStatus } = useBookingList('upcoming');
  const isUpToDate = isSuccess && fetchStatus === 'idle';
  // Once a session has ended, the past list is the way to its saved files, so it is stored too.
  useBookingList('past');

  useEffect(() => trackAttachmentAccess(session), [session]);
  useEffect(() => {
    if (isUpToDate) refreshOfflineCopies(session, data).catch(logFailure('Booking prefetch'));
  }, [session, data, isUpToDate]);
}
