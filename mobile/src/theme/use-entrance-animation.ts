import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { MOTION_DURATION_MS } from './tokens';

/** Returns a value that goes from 0 to 1 on mount, at once under "reduce motion". */
export function useEntranceAnimation(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isMotionReduced ? 0 : MOTION_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [progress]);
  return progress;
}
