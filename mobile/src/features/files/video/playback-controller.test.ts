import { mergeRanges } from '@sonbit/contract/video-rules';
import { EventEmitter } from 'expo';
import { createPlaybackController } from './playback-controller';

const RENEWED_URL = 'https://api.example.com/files/video?signature=new';

class FakePlayer extends EventEmitter {
  status = 'loading';
  playing = false;
  currentTime = 0;
  duration = 700.4;
  playbackRate = 1;
  play = jest.fn();
  pause = jest.fn();
  replaceAsync = jest.fn(async () => {
    this.currentTime = 0;
    this.playing = false;
    this.setStatus('loading');
  });

  setStatus(status) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  reportTime(currentTime = this.currentTime) {
    this.currentTime = currentTime;
    this.emit('timeUpdate', { currentTime });
  }
}

function openVideo() {
  const player = new FakePlayer();
  const handlers = {
    renewSource: jest.fn(async () => RENEWED_URL),
    onPositionChange: jest.fn(),
    onTimeChange: jest.fn(),
    onFailure: jest.fn(),
  };
  return { player, handlers, controller: createPlaybackController(player, () => handlers) };
}

function openVideoAt(seconds, { isPlaying = true } = {}) {
  const video = openVideo();
  video.controller.seekTo(seconds);
  video.player.setStatus('readyToPlay');
  video.player.playing = isPlaying;
  video.player.reportTime(seconds);
  return video;
}

function getPositions({ onPositionChange }) {
  return onPositionChange.mock.calls.map(([position]) => position);
}

function getPlayedRanges({ onPositionChange }) {
  return mergeRanges(onPositionChange.mock.calls.flatMap(([, { playedRange }]) => playedRange ?? []));
}

async function failPlayback(player) {
  player.setStatus('error');
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saved at 125 s and ready 2 s late: plays from 125, and never reports the early 0', () => {
  const { player, handlers, controller } = openVideo();
  setInterval(() => player.reportTime(), 500);
  setTimeout(() => player.setStatus('readyToPlay'), 2000);

  controller.seekTo(125);
  jest.advanceTimersByTime(3000);

  expect(player.currentTime).toBe(125);
  expect(getPositions(handlers)).not.toContain(0);
});

test('ignores a 0 that the player reports before the first seek completes', () => {
  const { player, handlers, controller } = openVideo();
  controller.seekTo(125);
  player.setStatus('readyToPlay');

  for (const seconds of [0, 126]) player.reportTime(seconds);

  expect(getPositions(handlers)).toEqual([126]);
});

test('reports each whole second once', () => {
  const { player, handlers } = openVideoAt(10.2);

  for (const seconds of [10.7, 11.2, 11.7, 12.2]) player.reportTime(seconds);

  expect(getPositions(handlers)).toEqual([11, 12]);
});

test('does not seek again when buffering ends', () => {
  const { player } = openVideoAt(10);

  player.currentTime = 300;
  player.setStatus('loading');
  player.setStatus('readyToPlay');

  expect(player.currentTime).toBe(300);
});

test('ignores the end event of a source that has not loaded', () => {
  const { player, handlers } = openVideo();

  player.emit('playToEnd');

  expect(getPositions(handlers)).toEqual([]);
});

test('a paused video stays paused when its speed changes', () => {
  const { player, controller } = openVideoAt(10, { isPlaying: false });

  controller.setPlaybackRate(0.75);

  expect(player.playbackRate).toBe(0.75);
  expect(player.pause).toHaveBeenCalled();
});

describe('played ranges', () => {
  test('omit the seconds that a seek skips', () => {
    const { player, handlers, controller } = openVideoAt(10.8);

    player.reportTime(11.1);
    controller.seekTo(118.8);
    player.reportTime(119.1);

    expect(getPlayedRanges(handlers)).toEqual([
      { start: 10, end: 11 },
      { start: 118, end: 119 },
    ]);
  });

  test('omit them when the player reports its old time once more after the seek', () => {
    const { player, handlers, controller } = openVideoAt(10.2);

    controller.seekTo(20);
    for (const seconds of [10.4, 20.1]) player.reportTime(seconds);

    expect(getPlayedRanges(handlers)).toEqual([]);
  });

  test('include the seconds that played while no event was delivered', () => {
    const { player, handlers, controller } = openVideoAt(10);
    controller.setPlaybackRate(2);

    jest.advanceTimersByTime(4000);
    player.reportTime(18);

    expect(getPlayedRanges(handlers)).toEqual([{ start: 10, end: 18 }]);
  });

  test('include the last second', () => {
    const { player, handlers } = openVideoAt(700.2);

    player.playing = false;
    player.emit('playToEnd');

    expect(getPlayedRanges(handlers)).toEqual([{ start: 700, end: 701 }]);
  });
});

describe('when the signed URL expires', () => {
  test('playback continues from the same position with a new URL', async () => {
    const { player } = openVideoAt(640);

    await failPlayback(player);
    player.reportTime(0);
    player.setStatus('readyToPlay');

    expect(player.replaceAsync).toHaveBeenCalledWith(RENEWED_URL);
    expect(player.currentTime).toBe(640);
    expect(player.play).toHaveBeenCalled();
  });

  test('a paused video stays paused', async () => {
    const { player } = openVideoAt(640, { isPlaying: false });

    await failPlayback(player);
    player.setStatus('readyToPlay');

    expect(player.pause).toHaveBeenCalled();
    expect(player.play).not.toHaveBeenCalled();
  });

  test('a later expiry is renewed too', async () => {
    const { player, handlers } = openVideoAt(640);
    await failPlayback(player);
    player.setStatus('readyToPlay');

    await failPlayback(player);

    expect(handlers.renewSource).toHaveBeenCalledTimes(2);
  });

  test('a new URL that also fails is reported with the position, and not renewed again', async () => {
    const { player, handlers } = openVideoAt(640);

    await failPlayback(player);
    await failPlayback(player);

    expect(handlers.onFailure).toHaveBeenCalledWith(expect.any(Error), 640);
    expect(handlers.renewSource).toHaveBeenCalledTimes(1);
  });

  test('a refused renewal is reported with its error', async () => {
    const { player, handlers } = openVideoAt(640);
    const error = new Error('Request rejected with 403');
    handlers.renewSource.mockRejectedValue(error);

    await failPlayback(player);

    expect(handlers.onFailure).toHaveBeenCalledWith(error, 640);
  });
});
