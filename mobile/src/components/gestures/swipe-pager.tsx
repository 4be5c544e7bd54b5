import { type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type PanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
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
  /** `step` is 1 for the next page, and -1 for the previous one. A new function rebuilds the gesture. */
  onStep(step: number): void;
  /** The current page. */
  children: ReactNode;
}

function createSwipeGesture(
  offset: SharedValue<number>,
  { isFirst, isLast }: { isFirst: boolean; isLast: boolean },
  onStep: SwipePagerProps['onStep'],
): PanGesture {
  function isBlocked(distance: number): boolean {
    'worklet';
    return distance > 0 ? isFirst : isLast;
  }

  return Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) =>
      offset.set(translationX * (isBlocked(translationX) ? EDGE_RESISTANCE : 1)),
    )
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      const isSwipe = isReleased && Math.abs(distance) >= SWIPE_DISTANCE;
      if (isSwipe && !isBlocked(distance)) scheduleOnRN(onStep, -Math.sign(distance));
      offset.set(withTiming(0, TIMING));
    });
}

export function SwipePager({ pageIndex, pageCount, onStep, children }: SwipePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const shownIndex = useRef(pageIndex);

  useLayoutEffect(() => {
    const direction = Math.sign(pageIndex - shownIndex.current);
    shownIndex.current = pageIndex;
    if (direction !== 0)
      offset.set(withSequence(withTiming((direction * width) / 2, { duration: 0 }), withTiming(0, TIMING)));
  }, [pageIndex, offset, width]);

  const isFirst = pageIndex === 0;
  const isLast = pageIndex === pageCount - 1;
  const swipe = useMemo(
    () => createSwipeGesture(offset, { isFirst, isLast }, onStep),
    [offset, isFirst, isLast, onStep],
  );
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[{ flex: 1 }, offsetStyle]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
