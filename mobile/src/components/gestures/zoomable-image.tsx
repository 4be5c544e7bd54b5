import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/zoom';
import { MOTION_DURATION_MS } from '@/theme/tokens';

interface ZoomableImageProps {
  uri: string;
  label: string;
  zoom: number;
  onZoomChange(zoom: number): void;
}

/** Limits a pan so that the scaled picture still covers the viewport. */
function clampOffset(offset: number, viewportLength: number, scale: number): number {
  'worklet';
  const limit = (viewportLength * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

export function ZoomableImage({ uri, label, zoom, onZoomChange }: ZoomableImageProps): ReactNode {
  const scale = useSharedValue(zoom);
  const offset = useSharedValue({ x: 0, y: 0 });
  const viewport = useSharedValue({ width: 0, height: 0 });

  useEffect(() => {
    scale.set(withTiming(zoom, { duration: MOTION_DURATION_MS }));
  }, [scale, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, MIN_ZOOM, MAX_ZOOM)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get()));
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) =>
    offset.set({
      x: clampOffset(offset.get().x + changeX, viewport.get().width, scale.get()),
      y: clampOffset(offset.get().y + changeY, viewport.get().height, scale.get()),
    }),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, viewport.get().width, scale.get()) },
      { translateY: clampOffset(offset.get().y, viewport.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => viewport.set(nativeEvent.layout)}
        >
          <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
            <Image
              source={{ uri }}
              accessibilityLabel={label}
              accessible
              draggable={false}
              contentFit="contain"
              cachePolicy="memory"
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
