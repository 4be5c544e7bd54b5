import type { Cue } from '@sonbit/contract/video';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useVideoPlayer, type VideoSource, VideoView, type VideoViewProps } from 'expo-video';
import { memo, type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePreferences } from '@/lib/preferences';
import { CompactFontScale } from '@/theme/font-scale';
import { FIXED_COLORS } from '@/theme/palettes';
import { DarkThemeProvider } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import type { SeekRequest } from '../seek-request';
import { PlaybackChips, SKIP_SECONDS } from './playback-chips';
import {
  createPlaybackController,
  type PlaybackController,
  type PlaybackHandlers,
} from './playback-controller';
import { PlaybackTimeContext } from './playback-time';
import type { FullScreen } from './use-full-screen';
import { VideoOverlay } from './video-overlay';

// Leaves room for the transcript on a tablet on its side.
const MAX_WINDOW_HEIGHT_FRACTION = 0.36;

const styles = StyleSheet.create({
  inline: { gap: SPACING.sm, paddingHorizontal: SIZE.gutter, paddingTop: SPACING.md },
  inlineFrame: {
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.video,
  },
  fullScreen: { flex: 1, backgroundColor: FIXED_COLORS.print },
  video: { position: 'absolute', width: '100%', height: '100%' },
});

// Memoized, because the lesson renders every second, and on the web a render reloads a replaced source.
const VideoSurface = memo(function VideoSurface({ player }: Pick<VideoViewProps, 'player'>): ReactNode {
  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.video}
    />
  );
});

export interface PlaybackProps extends Pick<PlaybackHandlers, 'onPositionChange'> {
  seekRequest: SeekRequest;
  /** Shown over the video. */
  cues?: Cue[];
  /** Follows the speed chip. */
  subtitleChip?: ReactNode;
  /** Pauses playback when it becomes true. */
  shouldPause?: boolean;
}

interface VideoPlayerProps extends PlaybackProps, Pick<PlaybackHandlers, 'renewSource' | 'onFailure'> {
  initialSource: VideoSource;
  fullScreen: FullScreen;
}

export function VideoPlayer({
  initialSource,
  seekRequest,
  cues,
  subtitleChip,
  shouldPause,
  fullScreen,
  ...handlers
}: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(initialSource, (newPlayer) => {
    newPlayer.preservesPitch = true;
  });
  const isFocused = useIsFocused();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const playbackRate = usePreferences((preferences) => preferences.playbackRate);
  const timeStore = use(PlaybackTimeContext);
  const controller = useRef<PlaybackController>(null);
  const getHandlers = useEffectEvent(() => ({ ...handlers, onTimeChange: timeStore.setState }));

  useEffect(() => {
    controller.current = createPlaybackController(player, () => getHandlers());
    return controller.current.dispose;
  }, [player]);
  useEffect(() => controller.current?.seekTo(seekRequest.position), [seekRequest]);
  useEffect(() => controller.current?.setPlaybackRate(playbackRate), [playbackRate]);
  useEffect(() => {
    if (shouldPause || !isFocused) player.pause();
  }, [shouldPause, isFocused, player]);

  const seekTo = (timeSec: number): void => controller.current?.seekTo(timeSec);
  function skipSeconds(direction: 1 | -1): void {
    const timeSec = Math.max(timeStore.getState() + direction * SKIP_SECONDS, 0);
    // The duration is unknown until the source has loaded.
    seekTo(player.duration > 0 ? Math.min(timeSec, player.duration) : timeSec);
  }

  const chips = <PlaybackChips onSkip={skipSeconds}>{subtitleChip}</PlaybackChips>;
  return (
    <View style={fullScreen.isActive ? styles.fullScreen : styles.inline}>
      <CompactFontScale>
        <View style={fullScreen.isActive ? styles.fullScreen : [styles.inlineFrame, { maxHeight }]}>
          <VideoSurface player={player} />
          <VideoOverlay
            player={player}
            cues={cues}
            fullScreen={fullScreen}
            onSeek={seekTo}
            onSkip={skipSeconds}
          >
            {fullScreen.isActive && <DarkThemeProvider>{chips}</DarkThemeProvider>}
          </VideoOverlay>
        </View>
        {fullScreen.isActive ? <StatusBar hidden={isFocused} /> : chips}
      </CompactFontScale>
    </View>
  );
}
