import { useVideoPlayer, type VideoSource, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/lib/connectivity';
import { FIXED_COLORS } from '@/theme/palettes';
import { RADIUS } from '@/theme/tokens';
import { createPlaybackController, type PlaybackHandlers } from './playback-controller';
import { useVideoSource } from './use-video-source';

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: FIXED_COLORS.video,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
});

interface PausedVideoProps extends Pick<PlaybackHandlers, 'renewSource' | 'onFailure'> {
  source: VideoSource;
  timeSec: number;
  onFrameRender(): void;
}

function PausedVideo({ source, timeSec, onFrameRender, ...handlers }: PausedVideoProps): ReactNode {
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.muted = true;
    // The player never plays, so it needs no data past the frame.
    newPlayer.bufferOptions = { preferredForwardBufferDuration: 1 };
  });
  const getHandlers = useEffectEvent(() => handlers);
  useEffect(() => {
    const controller = createPlaybackController(player, () => getHandlers());
    controller.seekTo(timeSec);
    return controller.dispose;
  }, [player, timeSec]);
  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default SurfaceView is not clipped to rounded corners.
      surfaceType="textureView"
      onFirstFrameRender={onFrameRender}
      style={styles.video}
    />
  );
}

/** The frame of a video at `timeSec`, or nothing if the video cannot be loaded. Key it by `fileId`. */
export function VideoFramePreview({ fileId, timeSec }: { fileId: string; timeSec: number }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: source, error, renewSource } = useVideoSource(fileId, undefined);
  const [status, setStatus] = useState<'loading' | 'rendered' | 'failed'>('loading');
  if (status === 'failed' || (!source && (error || !isOnline))) return null;
  return (
    <View style={styles.frame}>
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={FIXED_COLORS.onVideo} />
      )}
      {source && (
        <PausedVideo
          source={source}
          timeSec={timeSec}
          renewSource={renewSource}
          onFrameRender={() => setStatus('rendered')}
          onFailure={() => setStatus('failed')}
        />
      )}
    </View>
  );
}
