import type { Cue } from '@sonbit/contract/video';
import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { FIXED_COLORS } from '@/theme/palettes';
import { RADIUS, SPACING } from '@/theme/tokens';
import { CueOverlay } from './cue-overlay';
import { SeekBar } from './seek-bar';
import type { FullScreen } from './use-full-screen';

const HIDE_DELAY_MS = 3000;
const END_TOLERANCE_SECONDS = 0.1;

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  top: { padding: SPACING.md },
  middle: { flex: 1, zIndex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  button: { alignItems: 'center', justifyContent: 'center' },
  playButton: { width: 56, height: 56, borderRadius: RADIUS.full, backgroundColor: FIXED_COLORS.videoScrim },
  bar: { paddingLeft: SPACING.lg, backgroundColor: FIXED_COLORS.videoScrim },
});

interface VideoOverlayProps {
  player: VideoPlayer;
  cues: Cue[] | undefined;
  fullScreen: FullScreen;
  onSeek(timeSec: number): void;
  onSkip(direction: 1 | -1): void;
  /** More controls, at the top. */
  children: ReactNode;
}

/** The subtitles and controls over a video. The controls hide during playback, and a tap brings them back. */
export function VideoOverlay({
  player,
  cues,
  fullScreen,
  onSeek,
  onSkip,
  children,
}: VideoOverlayProps): ReactNode {
  const { t } = useTranslation();
  // As a style, the insets offset the absolute layer from the window's edges.
  const insets = useSafeAreaInsets();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [dragTimeSec, setDragTimeSec] = useState<number>();
  const [lastTouchAtMs, setLastTouchAtMs] = useState<number>();
  useEffect(() => {
    if (lastTouchAtMs === undefined) return;
    const timer = setTimeout(() => setLastTouchAtMs(undefined), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [lastTouchAtMs]);

  const hasControls = !isPlaying || lastTouchAtMs !== undefined || dragTimeSec !== undefined;
  const showControls = (): void => setLastTouchAtMs(performance.now());
  const PlaybackIcon = isPlaying ? Pause : Play;
  const FullScreenIcon = fullScreen.isActive ? Minimize : Maximize;

  function togglePlayback(): void {
    showControls();
    if (!isPlaying && player.duration > 0 && player.currentTime >= player.duration - END_TOLERANCE_SECONDS)
      onSeek(0);
    if (isPlaying) player.pause();
    else player.play();
  }

  return (
    <>
      {isPlaying && (
        <Pressable
          role="button"
          aria-label={t('files.playerControls')}
          aria-expanded={hasControls}
          onPress={hasControls ? () => setLastTouchAtMs(undefined) : showControls}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View onTouchEnd={showControls} style={[styles.layer, fullScreen.isActive && insets]}>
        {hasControls && children ? <View style={styles.top}>{children}</View> : null}
        {hasControls && (
          <View style={styles.middle}>
            <Touchable
              aria-label={t(isPlaying ? 'files.pause' : 'files.play')}
              feedback="fade"
              onPress={togglePlayback}
              style={[styles.button, styles.playButton]}
            >
              {status === 'loading' ? (
                <ActivityIndicator aria-hidden color={FIXED_COLORS.onVideo} />
              ) : (
                <PlaybackIcon color={FIXED_COLORS.onVideo} />
              )}
            </Touchable>
          </View>
        )}
        {cues && <CueOverlay cues={cues} isLarge={fullScreen.isActive} />}
        {hasControls && (
          <Row justify="flex-end" style={styles.bar}>
            {player.duration > 0 && (
              <SeekBar
                durationSec={player.duration}
                dragTimeSec={dragTimeSec}
                onDragTimeChange={setDragTimeSec}
                onSeek={onSeek}
                onSkip={onSkip}
              />
            )}
            <Touchable
              aria-label={t(fullScreen.isActive ? 'files.exitFullScreen' : 'files.fullScreen')}
              feedback="fade"
              onPress={fullScreen.toggle}
              style={styles.button}
            >
              <FullScreenIcon size={20} color={FIXED_COLORS.onVideo} />
            </Touchable>
          </Row>
        )}
      </View>
    </>
  );
}
