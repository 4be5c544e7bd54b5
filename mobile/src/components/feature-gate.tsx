import { canUseFeature, type Feature } from '@sonbit/contract/access';
import type { ComponentType, ReactNode } from 'react';
import { useAccount } from '@/lib/session/session-provider';
import { GatedState } from './query-state';
import { Screen } from './screen';

/** Wraps a route's screen. It shows the gated state unless the account can use one of `features`. */
export function withFeatureGate(features: Feature | Feature[], GatedScreen: ComponentType): ComponentType {
  return function FeatureGate(): ReactNode {
    const account = useAccount();
    if ([features].flat().some((feature) => canUseFeature(account, feature))) return <GatedScreen />;
    return (
      <Screen>
        <GatedState />
      </Screen>
    );
  };
}
