import { createMember } from '@sonbit/server/test/accounts';
import { readTestVideo } from '@sonbit/server/test/files';
import {
  buildCards,
  buildCourse,
  buildMaterial,
  buildVideo,
  importCatalog,
} from '@sonbit/server/test/learning';
import { createPdf } from '../bundles/create-pdf';
import { expect, test } from '../support/fixtures';

async function importLongCourse(server) {
  const cards = buildCards('Deck', 320).with(149, { title: 'Fluence', text: 'Energy per **unit area**.' });
  const pageTexts = Array.from({ length: 120 }, (_, index) => `기구 세척 ${index + 1}`).with(
    106,
    '고압 증기 멸균',
  );
  const content = {
    materials: [
      buildMaterial('Deck', { type: 'card', cards }),
      buildMaterial('Manual', { type: 'document', file: 'manual.pdf' }),
      buildVideo('Clip', { subtitles: { en: 'en.srt', ko: 'ko.srt' } }),
    ],
    courses: [buildCourse('Basics', ['Deck', 'Manual', 'Clip'])],
  };
  return importCatalog(server, content, {
    'manual.pdf': createPdf(pageTexts.with(3, '멸균 준비')),
    'video.mp4': await readTestVideo(),
    'en.srt': '1\n00:01:12,000 --> 00:01:18,000\nEyewear must match the wavelength.\n',
    'ko.srt': '1\n00:01:12,000 --> 00:01:18,000\n보안경은 파장에 맞아야 합니다.\n',
  });
}

test('a result opens at its page, card or second', async ({ app, page, server }) => {
  await importLongCourse(server);
  await app.open('/search', await createMember(server));

  await app.getByRole('searchbox').fill('멸균');
  await app.pressButton(/Manual · p. 107/);
  await expect(app.getText('2 / 2')).toBeVisible();
  await expect(app.getText('107 / 120')).toBeVisible();
  await expect(page.locator('.highlight.selected')).toHaveText('멸균');
  await app.pressButton('Close');
  await app.pressButton('Back');

  await app.getByRole('searchbox').fill('area energy');
  await app.pressButton(/Deck · card 150/);
  await expect(app.getByRole('heading', 'Fluence')).toBeVisible();
  await app.pressButton('Back');

  await app.getByRole('searchbox').fill('파장');
  await app.pressButton(/Clip · 1:12/);
  await expect(page.locator('video')).toHaveJSProperty('currentTime', 72);
  await expect(app.getButton(/^1:12 보안경은/)).toBeVisible();
});

test('a saved course is searchable offline, and holds its whole deck', async ({ app, server }) => {
  const ids = await importLongCourse(server);
  await app.open(`/courses/${ids.Basics}`, await createMember(server));
  await app.pressButton(/^Save · /);
  await expect(app.getButton('Saved')).toBeVisible();
  await app.goOffline();
  await app.relaunch('/offline-data');
  await app.pressButton('Clear recently opened');
  await app.pressButton('Clear');
  await expect.poll(() => app.readStoredData()).not.toContain('Deck text 300');
  await app.relaunch('/search');

  await app.getByRole('searchbox').fill('wavelength');
  await expect(app.getButton(/Clip · 1:12/)).toBeVisible();
  await app.getByRole('searchbox').fill('text 300');
  await app.pressButton(/Deck · card 300/);
  await expect(app.getByRole('heading', 'Deck card 300')).toBeVisible();
  await app.pressButton('Next card');

  await expect(app.getByRole('heading', 'Deck card 301')).toBeVisible();
});
