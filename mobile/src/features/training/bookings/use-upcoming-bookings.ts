import { canUseFeature } from '@sonbit/contract/access';
import { type BookingSummary, trainingApi } from '@sonbit/contract/training';
import { hasSessionEnded } from '@sonbit/contract/training-rules';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';
import { buildQueryOptions } from '@/lib/api/use-api-query';
import { getCurrentTime } from '@/lib/clock';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { listTrackedBookingIds, trackAttachmentAccess } from '../notices/attachment-access';
import { getNoticeReadOutbox } from '../notices/notice-read-outbox';
import { useBookingList } from '../queries';

async function refreshOfflineCopies(session: Session, upcomingBookings: BookingSummary[]): Promise<void> {
  await getNoticeReadOutbox(session).flush();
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

/**
 * The account's upcoming bookings. Each fetch of the list also stores them, with their notices,
 * for offline reading. Mount this once per session.
 */
export function useUpcomingBookings(): BookingSummary[] | undefined {
  const session = useSession();
  const { data, isSuccess, fetchStatus } = useBookingList(
    'upcoming',
    canUseFeature(useAccount(), 'training'),
  );
  const isUpToDate = isSuccess && fetchStatus === 'idle';

  useEffect(() => trackAttachmentAccess(session), [session]);
  useEffect(() => {
    if (isUpToDate) refreshOfflineCopies(session, data).catch(logFailure('Booking prefetch'));
  }, [session, data, isUpToDate]);
  return data;
}
