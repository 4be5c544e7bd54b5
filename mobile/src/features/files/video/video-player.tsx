import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView, type VideoViewProps } from 'expo-video';
import { memo, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { FIXED_COLORS } from '@/theme/palettes';
import { RADIUS } from '@/theme/tokens';
import type { SeekRequest } from '../seek-request';
import {
  createPlaybackController,
  type PlaybackController,
  type PlaybackHandlers,
} from './playback-controller';

const PLAYBACK_RATES = [1, 1.25, 1.5, 2];

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.video,
  },
  video: { width: '100%', height: '100%' },
});

// Memoized, because the lesson renders every second, and on the web a render reloads a replaced source.
const VideoSurface = memo(function VideoSurface({ player }: Pick<VideoViewProps, 'player'>): ReactNode {
  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        nativeControls
        playsInline
        fullscreenOptions={{ enable: true, orientation: 'landscape' }}
        style={styles.video}
      />
    </View>
  );
});

interface VideoPlayerProps extends PlaybackHandlers {
  initialUrl: string;
  seekRequest: SeekRequest;
  /** Shown between the video and the speed control. */
  children?: ReactNode;
}

export function VideoPlayer({ initialUrl, seekRequest, children, ...handlers }: VideoPlayerProps): ReactNode {
  const { t } = useTranslation();
  const player = useVideoPlayer(initialUrl, (newPlayer) => {
    newPlayer.preservesPitch = true;
  });
  const isFocused = useIsFocused();
  const controller = useRef<PlaybackController>(null);
  const [playbackRate, setPlaybackRate] = useState(1);
  const getHandlers = useEffectEvent(() => handlers);

  useEffect(() => {
    controller.current = createPlaybackController(player, () => getHandlers());
    return controller.current.dispose;
  }, [player]);
  useEffect(() => controller.current?.seekTo(seekRequest.position), [seekRequest]);
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);
  // The native controls have a speed menu of their own.
  useEventListener(player, 'playbackRateChange', (event) => setPlaybackRate(event.playbackRate));

  function changeRate(rate: number): void {
    const wasPlaying = player.playing;
    player.playbackRate = rate;
    // On iOS, setting the rate also starts playback.
    if (!wasPlaying) player.pause();
    setPlaybackRate(rate);
  }

  return (
    <>
      <VideoSurface player={player} />
      {children}
      <Row role="radiogroup" aria-label={t('files.speed')} gap="sm" isWrapping>
        <Text variant="label">{t('files.speed')}</Text>
        {PLAYBACK_RATES.map((rate) => (
          <Chip
            key={rate}
            role="radio"
            label={`${rate}×`}
            isSelected={rate === playbackRate}
            onPress={() => changeRate(rate)}
          />
        ))}
      </Row>
    </>
  );
}
