import { getVisibleTabs, type Tab } from '@sonbit/contract/access';
import { startTransition, useEffect, useState } from 'react';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { useDeferredFocus } from '@/lib/use-deferred-focus';
import { prefetchTabs } from './tab-prefetch';

const IDLE_CHECK_INTERVAL_MS = 1000;

/**
 * Returns the tabs to mount before their first visit. While a tab is showing and no query is loading, their
 * data is requested first, and they are then rendered in a transition, which a tap interrupts.
 */
export function usePreloadedTabs(): Tab[] {
  const session = useSession();
  const account = useAccount();
  const isFocused = useDeferredFocus();
  const [isPreloaded, setIsPreloaded] = useState(false);

  useEffect(() => {
    if (!isFocused || isPreloaded) return;
    let hasPrefetched = false;
    const timer = setInterval(() => {
      if (session.queryClient.isFetching() > 0) return;
      if (hasPrefetched) {
        startTransition(() => setIsPreloaded(true));
      } else {
        prefetchTabs(session, account);
        hasPrefetched = true;
      }
    }, IDLE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session, account, isFocused, isPreloaded]);

  return isPreloaded ? getVisibleTabs(account) : [];
}
