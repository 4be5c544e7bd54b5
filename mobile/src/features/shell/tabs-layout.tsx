import { getVisibleTabs } from '@sonbit/contract/access';
import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { refreshUnreadAlertCount } from '@/features/alerts/queries';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { CompactFontScale } from '@/theme/font-scale';
import { TabBar } from './tab-bar';
import { usePreloadedTabs } from './use-preloaded-tabs';

export function TabsLayout(): ReactNode {
  const session = useSession();
  const preloadedTabs: string[] = usePreloadedTabs();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset, so the screens above it must not pad for it again.
  const sceneInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={sceneInsets}>
      <Tabs
        backBehavior="history"
        screenOptions={({ route }) => ({ headerShown: false, lazy: !preloadedTabs.includes(route.name) })}
        screenListeners={{ focus: () => refreshUnreadAlertCount(session) }}
        tabBar={(props) => (
          <CompactFontScale>
            <TabBar {...props} insets={insets} />
          </CompactFontScale>
        )}
      />
    </SafeAreaInsetsContext>
  );
}

export function FirstTabRedirect(): ReactNode {
  const [firstTab = 'me'] = getVisibleTabs(useAccount());
  return <Redirect href={`/${firstTab}`} />;
}
