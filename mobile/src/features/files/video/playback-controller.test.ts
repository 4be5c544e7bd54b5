import { EventEmitter } from 'expo';
import { createPlaybackController } from './playback-controller';

const RENEWED_URL = 'https://api.example.com/files/video?signature=new';

class FakePlayer extends EventEmitter {
  status = 'loading';
  playing = false;
  currentTime = 0;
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
    renewUrl: jest.fn(async () => RENEWED_URL),
    onPositionChange: jest.fn(),
    onPlayingChange: jest.fn(),
    onEnd: jest.fn(),
    onFailure: jest.fn(),
  };
  return { player, handlers, controller: createPlaybackController(player, () => handlers) };
}

function openVideoAt(seconds, { isPlaying = true } = {}) {
  const video = openVideo();
  video.player.setStatus('readyToPlay');
  video.player.playing = isPlaying;
  video.player.reportTime(seconds);
  return video;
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
  expect(handlers.onPositionChange).not.toHaveBeenCalledWith(0);
});

test('ignores a 0 that the player reports before the first seek completes', () => {
  const { player, handlers, controller } = openVideo();
  controller.seekTo(125);
  player.setStatus('readyToPlay');

  for (const seconds of [0, 126]) player.reportTime(seconds);

  expect(handlers.onPositionChange.mock.calls).toEqual([[126]]);
});

test('reports each whole second once', () => {
  const { player, handlers } = openVideoAt(10.2);

  for (const seconds of [10.7, 11.2, 11.7]) player.reportTime(seconds);

  expect(handlers.onPositionChange.mock.calls).toEqual([[10], [11]]);
});

test('keeps a seek made with the native controls when buffering ends', () => {
  const { player } = openVideoAt(10);

  player.currentTime = 300;
  player.setStatus('loading');
  player.setStatus('readyToPlay');

  expect(player.currentTime).toBe(300);
});

test('ignores the end event of a source that has not loaded', () => {
  const { player, handlers } = openVideo();

  player.emit('playToEnd');

  expect(handlers.onEnd).not.toHaveBeenCalled();
});

test('reports that playback stopped when a playing player is disposed', () => {
  const { player, handlers, controller } = openVideo();
  player.emit('playingChange', { isPlaying: true });

  controller.dispose();

  expect(handlers.onPlayingChange.mock.calls).toEqual([[true], [false]]);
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

    expect(handlers.renewUrl).toHaveBeenCalledTimes(2);
  });

  test('a new URL that also fails is reported with the position, and not renewed again', async () => {
    const { player, handlers } = openVideoAt(640);

    await failPlayback(player);
    await failPlayback(player);

    expect(handlers.onFailure).toHaveBeenCalledWith(expect.any(Error), 640);
    expect(handlers.renewUrl).toHaveBeenCalledTimes(1);
  });

  test('a refused renewal is reported with its error', async () => {
    const { player, handlers } = openVideoAt(640);
    const error = new Error('Request rejected with 403');
    handlers.renewUrl.mockRejectedValue(error);

    await failPlayback(player);

    expect(handlers.onFailure).toHaveBeenCalledWith(error, 640);
  });
});
