import type { Page } from '@playwright/test';
import { learningApi } from '@sonbit/contract/learning';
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

async function importDocument(server, pdf) {
  const materials = [buildMaterial('Manual', { type: 'document', file: 'manual.pdf' })];
  return (await importCatalog(server, { materials }, { 'manual.pdf': pdf })).Manual;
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
  const id = await importDocument(server, await createPdf(12));
  const member = await createMember(server);
  await app.open(`/materials/${id}`, member);
  await expect(app.getText('Test page 1')).toBeVisible();
  await page.locator('[data-page-number="7"]').evaluate((element) => element.scrollIntoView());
  await expect(app.getButton('Page 7 of 12')).toBeVisible();

  await app.relaunch(`/materials/${id}`);

  await expect(app.getText('Test page 7')).toBeInViewport();
  await expect.poll(() => getServerProgress(member, id)).toMatchObject({ pageIndex: 6, completed: false });
});

test('a landscape document left on page 5 of 6 reopens there, and completes only when scrolled on', async ({
  app,
  server,
}) => {
  const id = await importDocument(server, await createPdf(6, { isLandscape: true }));
  const member = await createMember(server);
  await member.call(learningApi.saveProgress, { params: { id }, body: { pageIndex: 4 } });

  await app.open(`/materials/${id}`, member);
  await expect(app.getText('Test page 6')).toBeInViewport();
  await expect(app.getButton('Page 5 of 6')).toBeVisible();
  expect(app.apiRequests).not.toContain(`PUT /materials/${id}/progress`);

  await app.getByRole('document', 'manual.pdf').press('End');
  await expect.poll(() => getServerProgress(member, id)).toMatchObject({ pageIndex: 5, completed: true });
});

test('going to the last page by its number or by find completes nothing', async ({ app, server }) => {
  const id = await importDocument(server, await createPdf(12));
  const member = await createMember(server);
  const expectSavedPage = (pageIndex) =>
    expect.poll(() => getServerProgress(member, id)).toMatchObject({ pageIndex, completed: false });
  await app.open(`/materials/${id}`, member);

  for (const pageNumber of [12, 3]) {
    await app.pressButton('Contents');
    await app.fillFields({ 'Page, 1 to 12': String(pageNumber) });
    await app.pressButton('Go');
    await expectSavedPage(pageNumber - 1);
  }
  await app.pressButton('Find');
  await app.getByRole('searchbox', 'Find').fill('PAGE12');

  await expect(app.getText('1 / 1')).toBeVisible();
  await expect(app.page.locator('.highlight.selected')).toBeInViewport();
  await expectSavedPage(11);
});

test('leaving a document while its pages load logs no error', async ({ app, page, server }) => {
  await importDocument(server, await createPdf(300));
  await app.open('/learn', await createMember(server));
  // Presses Back in the task that mounts pdf.js's viewer, before its worker can answer.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      if (!document.querySelector('.pdfViewer')) return;
      observer.disconnect();
      document.querySelector<HTMLElement>('[aria-label=Back]').click();
    });
    observer.observe(document, { childList: true, subtree: true });
  });

  const [worker] = await Promise.all([page.waitForEvent('worker'), app.pressButton(/^Manual/)]);

  await expect.poll(() => page.workers().includes(worker)).toBe(false);
  await expect(page).toHaveURL(/learn$/);
  expect(app.problems).toEqual([]);
});

test('on a narrow screen, a document marked complete links to the next lesson', async ({
  app,
  page,
  server,
}) => {
  const ids = await importBasicsCourse(server);
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open(`/materials/${ids.Handbook}`, await createMember(server));

  await app.pressButton('Contents');
  await app.pressButton('Mark complete');
  await app.pressButton('Up next');

  await expect(app.getByRole('heading', 'Clip')).toBeVisible();
});

test('a password-protected PDF says so, and can still be marked complete', async ({ app, server }) => {
  const id = await importDocument(server, await createPdf(2, { password: 'secret' }));
  const member = await createMember(server);

  await app.open(`/materials/${id}`, member);
  await expect(app.getText('This PDF is password-protected')).toBeVisible();
  await app.pressButton('Mark complete');

  await expect.poll(() => getServerProgress(member, id)).toMatchObject({ completed: true });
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
