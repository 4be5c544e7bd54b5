import { useCallback, useEffect } from 'react';
import { logFailure } from '@/lib/log';
import { useSession } from '@/lib/session/session-provider';
import { useBackgroundSync } from '@/lib/use-background-sync';
import { resumeHandoutDownloads } from '../notices/saved-handouts';
import { useBookingList } from '../queries';
import { refreshOfflineBookings, trackBookingChanges } from './offline-bookings';

/** Stores the upcoming bookings with their notices and handouts, each time their list is fetched. */
export function useOfflineBookings(): void {
  const session = useSession();
  const { data, isSuccess, fetchStatus } = useBookingList('upcoming');
  const isUpToDate = isSuccess && fetchStatus === 'idle';
  // Once a session has ended, the past list is the way to its saved files, so it is stored too.
  useBookingList('past');

  useEffect(() => trackBookingChanges(session), [session]);
  useEffect(() => {
    if (isUpToDate) refreshOfflineBookings(session, data).catch(logFailure('Booking prefetch'));
  }, [session, data, isUpToDate]);
  useBackgroundSync(
    useCallback(() => resumeHandoutDownloads(session).catch(logFailure('Handout download')), [session]),
  );
}
