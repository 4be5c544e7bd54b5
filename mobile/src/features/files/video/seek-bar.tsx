import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { formatDuration } from '@/lib/format';
import { FIXED_COLORS } from '@/theme/palettes';
import { RADIUS, SIZE } from '@/theme/tokens';
import { usePlaybackTime } from './playback-time';

const THUMB_SIZE = 14;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const styles = StyleSheet.create({
  time: { color: FIXED_COLORS.onVideo, userSelect: 'none' },
  target: { flex: 1, height: SIZE.touchTarget, justifyContent: 'center' },
  track: {
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.videoTrack,
    pointerEvents: 'none',
  },
  fill: { alignItems: 'flex-end', justifyContent: 'center', backgroundColor: FIXED_COLORS.onVideo },
  thumb: {
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.onVideo,
  },
});

interface SeekBarProps {
  durationSec: number;
  /** The time under the finger during a drag. */
  dragTimeSec: number | undefined;
  onDragTimeChange(timeSec: number | undefined): void;
  onSeek(timeSec: number): void;
  onSkip(direction: 1 | -1): void;
}

/** The elapsed time and a slider, for a row. It seeks when the finger lifts. */
export function SeekBar({
  durationSec,
  dragTimeSec,
  onDragTimeChange,
  onSeek,
  onSkip,
}: SeekBarProps): ReactNode {
  const { t } = useTranslation();
  const playbackTimeSec = usePlaybackTime(Math.floor);
  const [width, setWidth] = useState(1);
  // `locationX` is relative to the view under the finger, so it is used only at the start of a drag.
  const leftEdge = useRef(0);
  const timeSec = Math.min(dragTimeSec ?? playbackTimeSec, durationSec);
  const timeText = `${formatDuration(timeSec)} / ${formatDuration(durationSec)}`;

  function getTouchTime({ nativeEvent }: GestureResponderEvent): number {
    return Math.min(Math.max((nativeEvent.pageX - leftEdge.current) / width, 0), 1) * durationSec;
  }

  function startDrag(event: GestureResponderEvent): void {
    leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    onDragTimeChange(getTouchTime(event));
  }

  function finishDrag(event: GestureResponderEvent): void {
    onSeek(getTouchTime(event));
    onDragTimeChange(undefined);
  }

  return (
    <>
      <View
        accessible
        role="slider"
        aria-label={t('files.playbackPosition')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(timeSec)}
        aria-valuetext={timeText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onSkip(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={(event) => onDragTimeChange(getTouchTime(event))}
        onResponderRelease={finishDrag}
        onResponderTerminate={() => onDragTimeChange(undefined)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.track, styles.fill, { width: `${(timeSec / durationSec) * 100}%` }]}>
            <View style={styles.thumb} />
          </View>
        </View>
      </View>
      <Text variant="pill" style={styles.time}>
        {timeText}
      </Text>
    </>
  );
}
