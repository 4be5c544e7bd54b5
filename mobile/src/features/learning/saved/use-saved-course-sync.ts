import { useCallback, useEffect } from 'react';
import { useIsAppActive, useIsOnline } from '@/lib/connectivity';
import { logFailure } from '@/lib/log';
import { useSession } from '@/lib/session/session-provider';
import { useBackgroundSync } from '@/lib/use-background-sync';
import { refreshSavedCourses, resumeCourseDownloads, trackSavedCourses } from './saved-courses';

/** Checks the saved courses at start, on reconnect and on return to the foreground, and retries their downloads. */
export function useSavedCourseSync(): void {
  const session = useSession();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  useEffect(() => trackSavedCourses(session), [session]);
  useEffect(() => {
    if (isOnline && isAppActive) refreshSavedCourses(session).catch(logFailure('Saved course refresh'));
  }, [session, isOnline, isAppActive]);
  useBackgroundSync(
    useCallback(() => resumeCourseDownloads(session).catch(logFailure('Course download')), [session]),
  );
}
