import { learningApi } from '@sonbit/contract/learning';
import { reviewItems } from '@sonbit/server/modules/review/tables';
import { createMember } from '@sonbit/server/test/accounts';
import { readTestVideo } from '@sonbit/server/test/files';
import { buildVideo, importCatalog } from '@sonbit/server/test/learning';
import { markSource } from '@sonbit/server/test/review';
import { expect, test } from '../support/fixtures';
import { importBasicsCourse } from '../support/lessons';
import { markNewNoteForReview } from '../support/notes';

test('acceptance check 5: Got it at interval 4 gives interval 8, due in 8 days', async ({ app, server }) => {
  const { db } = server.context;
  server.clock.setTime('2027-03-02T00:30:00+09:00');
  const member = await createMember(server);
  await markNewNoteForReview(member, 'Marked note');
  await db.update(reviewItems).set({ intervalDays: 4 });
  await app.open('/review', member);
  await expect(app.getText('In 8 days')).toBeVisible();

  await app.pressButton('Got it');

  await expect(app.getText('1 item is due on Wed, Mar 10.')).toBeVisible();
  expect(await db.select().from(reviewItems)).toMatchObject([{ intervalDays: 8, dueDate: '2027-03-10' }]);
});

test('a marked card shows its answer on a tap, and links to its position in the deck', async ({
  app,
  server,
}) => {
  const ids = await importBasicsCourse(server);
  const member = await createMember(server);
  await app.open(`/materials/${ids.Deck}?position=1`, member);
  await app.pressButton('Mark for review');
  await expect.poll(() => member.call(learningApi.getHome)).toMatchObject({ summary: { reviewDueCount: 1 } });
  await app.pressButton('Back');
  await app.pressButton(/To review/);

  await expect(app.getText('Deck card 2')).toBeVisible();
  await expect(app.getText('Deck text 2')).toBeHidden();
  await app.pressButton('Show answer');
  await expect(app.getText('Deck text 2')).toBeVisible();

  await app.pressButton('Deck · card 2');
  await expect(app.getText('2 / 3')).toBeVisible();
});

test('a marked page of a document is drawn on its card', async ({ app, page, server }) => {
  const ids = await importBasicsCourse(server);
  const member = await createMember(server);
  await markSource(member, 'card', ids.Handbook, { position: 1 });
  const hasBlackPixel = (canvas: HTMLCanvasElement) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return new Uint32Array(data.buffer).includes(0xff_00_00_00);
  };

  await app.open('/review', member);

  await expect(app.getButton('Handbook · p. 2')).toBeVisible();
  await expect.poll(() => page.locator('canvas').evaluate(hasBlackPixel)).toBe(true);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
});

test('a marked second of a video without subtitles shows its frame', async ({ app, page, server }) => {
  const ids = await importCatalog(
    server,
    { materials: [buildVideo('Clip')] },
    { 'video.mp4': await readTestVideo() },
  );
  const member = await createMember(server);
  await markSource(member, 'card', ids.Clip, { position: 3 });

  await app.open('/review', member);

  await expect(page.locator('video')).toHaveJSProperty('currentTime', 3);
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
});

test('a whole deck is added from its card list, and one of its items is removed from the list', async ({
  app,
  server,
}) => {
  const ids = await importBasicsCourse(server);
  await app.open(`/materials/${ids.Deck}`, await createMember(server));
  await app.pressButton(/^All cards/);
  await app.pressButton('Add all cards to review');
  await app.pressButton('Add to review');
  await app.pressButton('Back');
  await app.pressButton(/To review/);
  await expect(app.getText('3 left today')).toBeVisible();

  await app.pressButton('All review items');
  await app.getButton('Remove from review').last().click();
  await app.pressButton('Remove');
  await app.pressButton('Back');

  await expect(app.getText('2 left today')).toBeVisible();
});
