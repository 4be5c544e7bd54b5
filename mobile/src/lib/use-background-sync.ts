import { useEffect } from 'react';
import { useIsAppActive, useIsOnline } from './connectivity';

const RETRY_INTERVAL_MS = 30_000;

/** Calls `sync` at start, on reconnect, on return to the foreground, and periodically in between. */
export function useBackgroundSync(sync: () => unknown): void {
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!isOnline || !isAppActive) return;
    sync();
    const timer = setInterval(sync, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, isAppActive, sync]);
}
