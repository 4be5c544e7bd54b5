import type { Page } from '@playwright/test';
import { createMember } from '@sonbit/server/test/accounts';
import { createImage, createPdf, sendUpload } from '@sonbit/server/test/files';
import { buildMaterial, importCatalog } from '@sonbit/server/test/learning';
import { expect, test } from '../support/fixtures';
import { getServerProgress, importBasicsCourse } from '../support/lessons';

async function swipeHorizontally(page: Page, fromX: number, toX: number) {
  await page.mouse.move(fromX, 400);
  await page.mouse.down();
  await page.mouse.move(toX, 400, { steps: 8 });
  await page.mouse.up();
}

test('swiping turns cards in both directions', async ({ app, page, server }) => {
  const ids = await importBasicsCourse(server);
  await app.open(`/materials/${ids.Deck}`, await createMember(server));
  // The gesture handler loads lazily, and sets this style once it is attached.
  await expect(page.locator('[style*="touch-action: pan-y"]')).toContainText('Deck card 1');

  await swipeHorizontally(page, 320, 80);
  await expect(app.getText('Deck card 2')).toBeInViewport({ ratio: 1 });

  await swipeHorizontally(page, 80, 320);
  await expect(app.getText('Deck card 1')).toBeInViewport({ ratio: 1 });
});

test('a deck reopens from Continue at the card where it was left', async ({ app, server }) => {
  const ids = await importBasicsCourse(server);
  await app.open(`/materials/${ids.Deck}`, await createMember(server));
  await app.pressButton('Next card');
  await expect(app.getText('Deck card 2')).toBeVisible();

  await app.relaunch();
  await app.pressButton(/^Deck Cards · 2 \/ 3/);

  await expect(app.getText('Deck card 2')).toBeVisible();
});

test('a document reopens at the page where it was left', async ({ app, page, server }) => {
  const materials = [buildMaterial('Manual', { type: 'document', file: 'manual.pdf' })];
  const ids = await importCatalog(server, { materials }, { 'manual.pdf': await createPdf(12) });
  const member = await createMember(server);
  await app.open(`/materials/${ids.Manual}`, member);
  await expect(app.getText('Test page 1')).toBeVisible();
  await page.locator('[data-page-number="7"]').evaluate((element) => element.scrollIntoView());
  await expect(app.getText('Page 7 of 12')).toBeVisible();

  await app.relaunch(`/materials/${ids.Manual}`);

  await expect(app.getText('Test page 7')).toBeInViewport();
  await expect
    .poll(() => getServerProgress(member, ids.Manual))
    .toMatchObject({ pageIndex: 6, completed: false });
});

test('on a narrow screen, a document marked complete links to the next lesson', async ({
  app,
  page,
  server,
}) => {
  const ids = await importBasicsCourse(server);
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open(`/materials/${ids.Handbook}`, await createMember(server));

  await app.pressButton('Mark complete');
  await app.pressButton('Up next');

  await expect(app.getByRole('heading', 'Clip')).toBeVisible();
});

test('a password-protected PDF says so, and can still be marked complete', async ({ app, server }) => {
  const materials = [buildMaterial('Manual', { type: 'document', file: 'manual.pdf' })];
  const ids = await importCatalog(
    server,
    { materials },
    { 'manual.pdf': await createPdf(2, { password: 'secret' }) },
  );
  const member = await createMember(server);

  await app.open(`/materials/${ids.Manual}`, member);
  await expect(app.getText('This PDF is password-protected')).toBeVisible();
  await app.pressButton('Mark complete');

  await expect.poll(() => getServerProgress(member, ids.Manual)).toMatchObject({ completed: true });
});

test('the image viewer shows a picture and zooms it', async ({ app, server }) => {
  const member = await createMember(server);
  const upload = await sendUpload(member, await createImage({ width: 400, height: 300 }), 'licence.png');
  const image = app.getByRole('img', 'licence.png');
  const measureWidth = () => image.evaluate((element) => element.getBoundingClientRect().width);
  await app.open(`/files/${upload.json().id}`, member);
  await expect(image).toHaveJSProperty('naturalWidth', 400);
  const fittedWidth = await measureWidth();

  await app.pressButton('Zoom in');

  await expect.poll(measureWidth).toBeCloseTo(fittedWidth * 1.5, 0);
});
