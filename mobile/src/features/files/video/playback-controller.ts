import type { PlayedRange } from '@sonbit/contract/video';
import type { VideoPlayer, VideoSource } from 'expo-video';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;
// How far the time may run ahead of the clock, through late events, and still count as played.
const PLAYED_TOLERANCE_SECONDS = 1;

export interface PlaybackHandlers {
  /** Returns a new source for the same video. */
  renewSource(): Promise<VideoSource>;
  onTimeChange?(timeSec: number): void;
  /** Called when the whole second changes. `playedRange` is absent if a seek changed it. */
  onPositionChange?(positionSec: number, movement: { playedRange?: PlayedRange }): void;
  onFailure(error: unknown, timeSec: number): void;
}

export interface PlaybackController {
  seekTo(timeSec: number): void;
  setPlaybackRate(rate: number): void;
  dispose(): void;
}

/** Applies seeks once the player is ready, reports only real positions, and renews a source that fails. */
export function createPlaybackController(
  player: VideoPlayer,
  getHandlers: () => PlaybackHandlers,
): PlaybackController {
  let timeSec = 0;
  let timeUpdatedAtMs = 0;
  // Until the source has loaded, the player's own time is not the viewer's position and must not be reported.
  let isLoaded = player.status === 'readyToPlay';
  let isRenewing = false;
  let wasPlaying = false;
  // A native seek is asynchronous, so the player can still report 0 just after it has loaded.
  let isResuming = false;
  let playbackRate = 1;

  function reportTime(newTimeSec: number, { isPlayed }: { isPlayed: boolean }): void {
    const range = { start: Math.floor(timeSec), end: Math.floor(newTimeSec) };
    timeSec = newTimeSec;
    timeUpdatedAtMs = performance.now();
    getHandlers().onTimeChange?.(timeSec);
    if (isLoaded && range.end !== range.start)
      getHandlers().onPositionChange?.(range.end, isPlayed ? { playedRange: range } : {});
  }

  /** A step counts as played only if playback could have covered it in the time that has elapsed. */
  function handleTimeUpdate(currentTime: number): void {
    const elapsedSec = (performance.now() - timeUpdatedAtMs) / 1000;
    const stepSec = currentTime - timeSec;
    const isContinuous =
      stepSec > 0 && stepSec <= (elapsedSec + PLAYED_TOLERANCE_SECONDS) * player.playbackRate;
    reportTime(currentTime, { isPlayed: isContinuous && (wasPlaying || player.playing) });
    wasPlaying = player.playing;
  }

  function applyPlaybackRate(shouldPlay: boolean): void {
    player.playbackRate = playbackRate;
    // On iOS, setting the rate also starts playback.
    if (shouldPlay) player.play();
    else player.pause();
  }

  function handleReady(): void {
    if (isLoaded) return;
    isLoaded = true;
    isResuming = timeSec > 0;
    player.currentTime = timeSec;
    if (isRenewing) applyPlaybackRate(wasPlaying);
    isRenewing = false;
  }

  /** The player does not say why it failed, so every failure gets one attempt with a new source. */
  async function handleError(): Promise<void> {
    if (isRenewing) throw new Error('Video playback failed after its source was renewed');
    isRenewing = true;
    isLoaded = false;
    await player.replaceAsync(await getHandlers().renewSource());
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') handleReady();
      if (status === 'error')
        handleError().catch((error: unknown) => getHandlers().onFailure(error, timeSec));
    }),
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (!isLoaded || player.status !== 'readyToPlay') return;
      if (isResuming && currentTime === 0) return;
      isResuming = false;
      handleTimeUpdate(currentTime);
    }),
    // Android is idle at the end, so no time update covers the last second.
    player.addListener('playToEnd', () => {
      if (isLoaded) handleTimeUpdate(Math.ceil(player.duration));
    }),
  ];
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;

  return {
    seekTo(newTimeSec) {
      reportTime(newTimeSec, { isPlayed: false });
      isResuming &&= newTimeSec > 0;
      if (isLoaded) player.currentTime = newTimeSec;
    },
    setPlaybackRate(rate) {
      playbackRate = rate;
      applyPlaybackRate(player.playing);
    },
    dispose() {
      for (const subscription of subscriptions) subscription.remove();
    },
  };
}
