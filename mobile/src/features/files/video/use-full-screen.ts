import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SIZE } from '@/theme/tokens';
import { useIsPhoneLandscape } from '@/theme/use-is-narrow';

const PHONE_ORIENTATIONS = { automatic: 'default', entered: 'landscape', exited: 'portrait_up' } as const;

export interface FullScreen {
  isActive: boolean;
  toggle(): void;
}

/**
 * The app's own full screen, because the system's player cannot show the app's subtitles. It follows the phone's
 * orientation until the button is used, and the orientation then follows the button. Back leaves it.
 */
export function useFullScreen(isAvailable: boolean): FullScreen {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const isPhoneLandscape = useIsPhoneLandscape();
  const [mode, setMode] = useState<keyof typeof PHONE_ORIENTATIONS>('automatic');
  const isActive = isAvailable && (mode === 'automatic' ? isPhoneLandscape : mode === 'entered');
  const isPhone = Math.min(width, height) < SIZE.shortBreakpoint;
  const orientation = isPhone && isAvailable ? PHONE_ORIENTATIONS[mode] : 'default';

  useEffect(() => {
    navigation.setOptions({ orientation, autoHideHomeIndicator: isActive, navigationBarHidden: isActive });
  }, [navigation, orientation, isActive]);
  usePreventRemove(isActive, () => setMode('exited'));

  return { isActive, toggle: () => setMode(isActive ? 'exited' : 'entered') };
}
