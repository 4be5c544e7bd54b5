import type { Page } from '@playwright/test';
import { learningApi } from '@sonbit/contract/learning';
import { createMember } from '@sonbit/server/test/accounts';
import { readTestVideo } from '@sonbit/server/test/files';
import { buildVideo, importCatalog } from '@sonbit/server/test/learning';
import type { TestServer } from '@sonbit/server/test/test-server';
import { expect, test } from '../support/fixtures';
import { getServerProgress, importBasicsCourse } from '../support/lessons';
import { pauseRequests } from '../support/network';

const isVideoRequest = (path: string) => /^\/files\/[^/]+$/.test(path);

async function setUpVideo(server: TestServer, positionSec: number) {
  const { Clip: id } = await importBasicsCourse(server);
  const member = await createMember(server);
  await member.call(learningApi.saveProgress, { params: { id }, body: { positionSec } });
  return { id, member };
}

/** The video has 5,000 English cues of 40 ms, and two Korean ones. */
async function importSubtitledVideo(server: TestServer) {
  const formatTime = (timeMs) => new Date(timeMs).toISOString().slice(11, 23);
  const formatCue = (startMs, endMs, text) => `${formatTime(startMs)} --> ${formatTime(endMs)}\n${text}\n`;
  const cues = Array.from({ length: 5000 }, (_, index) =>
    formatCue(index * 40, index * 40 + 40, `Line ${index}`),
  );
  const materials = [buildVideo('Clip', { subtitles: { en: 'en.srt', ko: 'ko.srt' } })];
  const files = {
    'video.mp4': await readTestVideo(),
    'en.srt': cues.join('\n'),
    'ko.srt': [formatCue(0, 5000, '손을 씻습니다'), formatCue(150_500, 160_000, '손을 말립니다')].join('\n'),
  };
  return (await importCatalog(server, { materials }, files)).Clip;
}

async function expectPlayerReadyAt(page: Page, seconds: number) {
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  // A replaced source can play for an instant before it is paused.
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => Math.floor(video.currentTime)))
    .toBe(seconds);
}

test('a video saved at 125 s resumes there when its player is 2 s late, and never saves 0', async ({
  app,
  page,
  server,
}) => {
  const { id, member } = await setUpVideo(server, 125);
  const requests = await pauseRequests(page, isVideoRequest);
  await page.clock.install();
  await app.open(`/materials/${id}`, member);
  await expect(page.locator('video')).toHaveJSProperty('readyState', 0);

  await page.clock.runFor(2000);
  await app.returnToForeground();
  requests.resume();

  await expectPlayerReadyAt(page, 125);
  expect(app.apiRequests).not.toContain(`PUT /materials/${id}/progress`);
});

test('leaving a video saves the second that was reached', async ({ app, page, server }) => {
  const { id, member } = await setUpVideo(server, 125);
  await page.clock.install();
  await app.open(`/materials/${id}`, member);
  await expectPlayerReadyAt(page, 125);

  await page.locator('video').evaluate((video: HTMLVideoElement) => {
    video.currentTime = 127;
  });
  await expectPlayerReadyAt(page, 127);
  await page.clock.runFor(1000);
  await app.pressButton('Back');

  await expect.poll(() => getServerProgress(member, id)).toMatchObject({ positionSec: 127 });
});

test('an expired video URL is renewed, and playback keeps the same position and speed', async ({
  app,
  page,
  server,
}) => {
  const { id, member } = await setUpVideo(server, 125);
  const requests = await pauseRequests(page, isVideoRequest);
  await app.open(`/materials/${id}`, member);
  await app.pressButton('Speed: 1×');
  await app.getByRole('radio', '1.5×').click();

  server.clock.advanceTime({ hours: 1 });
  requests.resume();

  await expectPlayerReadyAt(page, 125);
  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 1.5);
  expect(app.apiRequests.filter((request) => request.endsWith('/signed-url'))).toHaveLength(1);
});

test('a video that loses its connection says so, and returns at its position on reconnect', async ({
  app,
  page,
  server,
}) => {
  const { id, member } = await setUpVideo(server, 125);
  let isPausing = true;
  const { routes } = await pauseRequests(page, (path) => isPausing && isVideoRequest(path));
  await app.open(`/materials/${id}`, member);
  await expect.poll(() => routes).not.toHaveLength(0);

  await app.goOffline();
  isPausing = false;
  await Promise.all(routes.map((route) => route.abort()));
  await expect(app.getText('Video needs a connection')).toBeVisible();
  await app.goOnline();

  await expectPlayerReadyAt(page, 125);
});

test('a transcript line seeks to its cue, which shows over the video in full screen', async ({
  app,
  page,
  server,
}) => {
  await app.open(`/materials/${await importSubtitledVideo(server)}`, await createMember(server));
  await app.pressButton('Subtitles: English');
  await app.getByRole('radio', '한국어').click();

  await app.pressButton('2:30 손을 말립니다');
  await app.pressButton('Full screen');

  await expectPlayerReadyAt(page, 150);
  await expect(app.getText('손을 말립니다')).toBeVisible();
  expect(await page.locator('video').boundingBox()).toMatchObject(page.viewportSize());
});

test('a transcript of 5,000 lines follows a seek, and mounts only nearby lines', async ({
  app,
  page,
  server,
}) => {
  await app.open(`/materials/${await importSubtitledVideo(server)}?position=100`, await createMember(server));
  await expect(app.getButton('1:40 Line 2501')).toBeInViewport();
  await expectPlayerReadyAt(page, 100);

  await app.pressButton('Forward 10 seconds');

  await expect(app.getButton('1:50 Line 2751')).toBeInViewport();
  expect(await app.getButton(/ Line \d+$/).count()).toBeLessThan(36);
});

test('a video completes offline once 90% has been played, and not by a drag to its end', async ({
  app,
  page,
  server,
}) => {
  const { id, member } = await setUpVideo(server, 178);
  await member.call(learningApi.saveProgress, {
    params: { id },
    body: { playedRanges: [{ start: 0, end: 178 }] },
  });
  await app.open(`/materials/${id}`, member);
  await expectPlayerReadyAt(page, 178);
  const slider = app.getByRole('slider', 'Playback position');

  await slider.click({ position: { x: (await slider.boundingBox()).width * 0.97, y: 20 } });
  await expect.poll(async () => (await getServerProgress(member, id)).positionSec).toBeGreaterThan(190);
  await expect(app.getText('89% · completes at 90%')).toBeVisible();

  await app.goOffline();
  await app.pressButton('Play');
  await expect(app.getText(/% · Lesson complete$/)).toBeVisible();
  await app.goOnline();
  await expect.poll(() => getServerProgress(member, id)).toMatchObject({ completed: true });
});

test('adding a note pauses the video', async ({ app, page, server }) => {
  const { id, member } = await setUpVideo(server, 0);
  await app.open(`/materials/${id}`, member);
  await expectPlayerReadyAt(page, 0);
  await app.pressButton('Play');
  await expect(page.locator('video')).toHaveJSProperty('paused', false);

  await app.pressButton('Add note');

  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('the speed is remembered after a relaunch', async ({ app, page, server }) => {
  const { id, member } = await setUpVideo(server, 0);
  await app.open(`/materials/${id}`, member);
  await app.pressButton('Speed: 1×');
  await app.getByRole('radio', '0.75×').click();

  await app.relaunch(`/materials/${id}`);

  await expectPlayerReadyAt(page, 0);
  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 0.75);
});
