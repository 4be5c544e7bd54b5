import type { Page } from '@playwright/test';
import { learningApi } from '@sonbit/contract/learning';
import { createMember } from '@sonbit/server/test/accounts';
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
