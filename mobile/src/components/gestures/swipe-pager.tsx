import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '@/theme/tokens';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 70;
// Seconds of release velocity that count toward the distance, so that a short flick turns the page.
const FLICK_PROJECTION_SECONDS = 0.1;
const EDGE_RESISTANCE = 0.2;
const TIMING = { duration: MOTION_DURATION_MS };

interface SwipePagerProps {
  pageIndex: number;
  pageCount: number;
  onPageChange(pageIndex: number): void;
  /** The current page. */
  children: ReactNode;
}

export function SwipePager({ pageIndex, pageCount, onPageChange, children }: SwipePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const shownIndex = useRef(pageIndex);

  useLayoutEffect(() => {
    const direction = Math.sign(pageIndex - shownIndex.current);
    shownIndex.current = pageIndex;
    if (direction !== 0)
      offset.set(withSequence(withTiming((direction * width) / 2, { duration: 0 }), withTiming(0, TIMING)));
  }, [pageIndex, offset, width]);

  function findTargetIndex(distance: number): number | undefined {
    'worklet';
    const targetIndex = pageIndex - Math.sign(distance);
    return targetIndex >= 0 && targetIndex < pageCount ? targetIndex : undefined;
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) =>
      offset.set(translationX * (findTargetIndex(translationX) === undefined ? EDGE_RESISTANCE : 1)),
    )
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      const isSwipe = isReleased && Math.abs(distance) >= SWIPE_DISTANCE;
      const targetIndex = isSwipe ? findTargetIndex(distance) : undefined;
      if (targetIndex === undefined) offset.set(withTiming(0, TIMING));
      else scheduleOnRN(onPageChange, targetIndex);
    });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[{ flex: 1 }, offsetStyle]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
