import { learningApi } from '@sonbit/contract/learning';
import { createMember } from '@sonbit/server/test/accounts';
import { createImage, createPdf, readTestVideo } from '@sonbit/server/test/files';
import { buildCourse, buildMaterial, buildVideo, importCatalog } from '@sonbit/server/test/learning';
import type { TestServer } from '@sonbit/server/test/test-server';
import { expect, test } from '../support/fixtures';

const VIDEO_PADDING_BYTES = 9 * 1024 ** 2;
const SECOND_CHUNK_RANGE = 'bytes=4194304-8388607';

/** The test video with a "free" box at its end, which makes it three chunks long. */
async function createLargeVideo() {
  const padding = Buffer.alloc(VIDEO_PADDING_BYTES);
  padding.writeUInt32BE(VIDEO_PADDING_BYTES);
  padding.write('free', 4);
  return Buffer.concat([await readTestVideo(), padding]);
}

async function importCourse(server: TestServer) {
  const cards = [
    { title: 'Dermis', text: 'The middle layer', picture: 'skin.png' },
    { title: 'Fat', text: 'The deepest layer' },
  ];
  const materials = [
    buildMaterial('Deck', { cards }),
    buildMaterial('Handbook', { type: 'document', file: 'handbook.pdf' }),
    buildVideo('Clip', { subtitles: { en: 'video.vtt' } }),
  ];
  return importCatalog(
    server,
    { materials, courses: [buildCourse('Basics', ['Deck', 'Handbook', 'Clip'])] },
    {
      'skin.png': await createImage(),
      'handbook.pdf': await createPdf(3),
      'video.mp4': await createLargeVideo(),
      'video.vtt': 'WEBVTT\n\n00:00.000 --> 00:05.000\nWash your hands first\n',
    },
  );
}

test('a saved course is finished after a restart with no connection and an empty cache', async ({
  app,
  page,
  server,
}) => {
  const ids = await importCourse(server);
  const member = await createMember(server);
  await member.call(learningApi.saveProgress, {
    params: { id: ids.Clip },
    body: { playedRanges: [{ start: 22, end: 200 }] },
  });
  await app.open(`/courses/${ids.Basics}`, member);

  await app.pressButton(/^Save · 9(\.\d)? MB$/);
  await expect(app.getButton('Saved')).toBeVisible();
  await app.goOffline();
  await app.relaunch('/offline-data');
  await app.pressButton('Clear recently opened');
  await app.pressButton('Clear');
  await expect(app.getText('0 KB')).toBeVisible();
  await app.relaunch('/offline-data');
  await app.pressButton(/^Basics Course · 9/);

  await test.step('cards', async () => {
    await app.pressButton(/^1\. Deck.*Saved offline/);
    await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 40);
    await app.pressButton('Next card');
    await expect(app.getText('Lesson complete')).toBeVisible();
    await app.pressButton('Back');
  });
  await test.step('document', async () => {
    await app.pressButton(/^2\. Handbook/);
    await expect(app.getText('Test page 1')).toBeVisible();
    await app.pressButton('Contents');
    await app.pressButton('Mark complete');
    await app.pressButton('Back');
  });
  await test.step('video', async () => {
    await app.pressButton(/^3\. Clip/);
    await expect(app.getText('Wash your hands first').first()).toBeVisible();
    await app.pressButton('Play');
    await expect
      .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
      .toBeGreaterThan(4);
    await app.pressButton('Back');
  });

  await expect(app.getText('3 of 3 lessons done')).toBeVisible();
  await app.goOnline();
  await expect
    .poll(() => member.call(learningApi.getCourse, { params: { id: ids.Basics } }))
    .toMatchObject({ completionPercent: 100 });
});

test('saving continues after a restart without fetching a chunk twice, and Me removes the course', async ({
  app,
  page,
  server,
}) => {
  const ids = await importCourse(server);
  const ranges: string[] = [];
  await page.route('**/api/files/*', async (route) => {
    const { range } = route.request().headers();
    const isStalled = range === SECOND_CHUNK_RANGE && !ranges.includes(range);
    if (range) ranges.push(range);
    if (!isStalled) await route.continue();
  });
  await app.open(`/courses/${ids.Basics}`, await createMember(server));
  await app.pressButton(/^Save · /);
  await expect(app.getButton(/^Saving · 4\d%/)).toBeVisible();
  await expect.poll(() => ranges).toContain(SECOND_CHUNK_RANGE);

  await app.relaunch('/me');
  await app.pressButton(/^Offline data 9/);
  await expect(app.getButton(/^Basics Course · [\d.]+ MB$/)).toBeVisible();
  expect(ranges.filter((range) => range.startsWith('bytes=0-'))).toHaveLength(1);

  await app.pressButton('Remove from this device: Basics');
  await app.pressButton('Remove');
  await expect(app.getText('Nothing saved yet')).toBeVisible();
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('files')).keys()).length))
    .toBe(0);
});
