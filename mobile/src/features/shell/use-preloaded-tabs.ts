import { getVisibleTabs, type Tab } from '@sonbit/contract/access';
import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';
import { logFailure } from '@/lib/log';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { prefetchTabs } from './tab-prefetch';
import { loadViewerScreens } from './viewer-screens';

const IDLE_CHECK_INTERVAL_MS = 1000;

/**
 * Returns the tabs to mount before their first visit. While a tab is showing and no query is loading, their
 * data and the viewers' code load first, and the tabs are then rendered in a transition, which a tap interrupts.
 */
export function usePreloadedTabs(): Tab[] {
  const session = useSession();
  const account = useAccount();
  const navigation = useNavigation();
  const [isPreloaded, setIsPreloaded] = useState(false);

  useEffect(() => {
    if (isPreloaded) return;
    let hasPrefetched = false;
    const timer = setInterval(() => {
      // Subscribing to the focus would render the tab navigator again whenever a screen opens over it.
      if (!navigation.isFocused() || session.queryClient.isFetching() > 0) return;
      if (hasPrefetched) {
        startTransition(() => setIsPreloaded(true));
      } else {
        prefetchTabs(session, account);
        loadViewerScreens().catch(logFailure('Viewer preload'));
        hasPrefetched = true;
      }
    }, IDLE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session, account, navigation, isPreloaded]);

  return isPreloaded ? getVisibleTabs(account) : [];
}
