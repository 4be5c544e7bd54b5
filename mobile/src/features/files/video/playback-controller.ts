import type { VideoPlayer } from 'expo-video';

const TIME_UPDATE_INTERVAL_SECONDS = 0.5;

export interface PlaybackListeners {
  onPositionChange?(seconds: number): void;
  onPlayingChange?(isPlaying: boolean): void;
  onEnd?(): void;
}

export interface PlaybackHandlers extends PlaybackListeners {
  /** Returns a new signed URL for the same video. */
  renewUrl(): Promise<string>;
  onFailure(error: unknown, position: number): void;
}

export interface PlaybackController {
  seekTo(seconds: number): void;
  dispose(): void;
}

/** Applies seeks once the player is ready, reports only real positions, and renews an expired URL. */
export function createPlaybackController(
  player: VideoPlayer,
  getHandlers: () => PlaybackHandlers,
): PlaybackController {
  let position = 0;
  // Until the source has loaded, the player's own time is not the viewer's position and must not be reported.
  let isLoaded = player.status === 'readyToPlay';
  let isRenewing = false;
  let wasPlaying = false;
  // A native seek is asynchronous, so the player can still report 0 just after it has loaded.
  let isResuming = false;
  let playbackRate = 1;

  function handleReady(): void {
    if (isLoaded) return;
    isLoaded = true;
    isResuming = position > 0;
    player.currentTime = position;
    if (!isRenewing) return;
    isRenewing = false;
    player.playbackRate = playbackRate;
    if (wasPlaying) player.play();
    else player.pause();
  }

  /** The player does not say why it failed, so every failure gets one attempt with a new URL. */
  async function handleError(): Promise<void> {
    if (isRenewing) throw new Error('Video playback failed after its URL was renewed');
    isRenewing = true;
    isLoaded = false;
    const url = await getHandlers().renewUrl();
    playbackRate = player.playbackRate;
    await player.replaceAsync(url);
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') handleReady();
      if (status === 'error')
        handleError().catch((error: unknown) => getHandlers().onFailure(error, position));
    }),
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (!isLoaded || player.status !== 'readyToPlay') return;
      if (isResuming && currentTime === 0) return;
      isResuming = false;
      wasPlaying = player.playing;
      if (Math.floor(currentTime) !== Math.floor(position))
        getHandlers().onPositionChange?.(Math.floor(currentTime));
      position = currentTime;
    }),
    player.addListener('playingChange', ({ isPlaying }) => getHandlers().onPlayingChange?.(isPlaying)),
    player.addListener('playToEnd', () => {
      if (isLoaded) getHandlers().onEnd?.();
    }),
  ];
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;

  return {
    seekTo(seconds) {
      position = seconds;
      if (isLoaded) player.currentTime = seconds;
    },
    dispose() {
      for (const subscription of subscriptions) subscription.remove();
      getHandlers().onPlayingChange?.(false);
    },
  };
}
