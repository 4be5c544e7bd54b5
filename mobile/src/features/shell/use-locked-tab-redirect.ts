import { getVisibleTabs, TAB_FEATURES } from '@sonbit/contract/access';
import { router, usePathname } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useAccount } from '@/lib/session/session-provider';
import { showToast } from '@/lib/toast';

/** Leaves a tab that the account cannot use, such as after a flag was turned off, for its first tab. */
export function useLockedTabRedirect(): void {
  const routeName = usePathname().slice(1);
  const visibleTabs: string[] = getVisibleTabs(useAccount());
  const isLocked = Object.hasOwn(TAB_FEATURES, routeName) && !visibleTabs.includes(routeName);
  const [firstTab = 'me'] = visibleTabs;

  useEffect(() => {
    if (!isLocked) return;
    showToast(t('common.notAvailable'), 'primary');
    router.replace(`/${firstTab}`);
  }, [isLocked, firstTab]);
}
