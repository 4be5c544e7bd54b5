import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useIsAppActive } from '@/lib/connectivity';
import { getDevice } from '@/lib/device';
import { logFailure } from '@/lib/log';

/** Holds full brightness while `isEnabled`, and restores it on leaving the screen or the app. */
export function useBrightnessBoost(isEnabled: boolean): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isBoosted = isEnabled && isFocused && isAppActive;
  useEffect(() => {
    if (!isBoosted) return;
    const { brightness } = getDevice();
    brightness.maximizeBrightness().catch(logFailure('Brightness boost'));
    return () => {
      brightness.restoreBrightness().catch(logFailure('Brightness restoration'));
    };
  }, [isBoosted]);
}
