import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { expect, type Page, test } from '@playwright/test';
import { createPdf as createLatinPdf } from '@sonbit/server/test/files';
import { FILE_ACCESS_FLAG, getLaunchOptions } from '../../dev/scripts/chromium';
import { createPdf } from './create-pdf';
import { openPdfViewer } from './webview-host';

const BYTES_PER_MB = 1024 ** 2;
// pdf.js keeps at most this many pages drawn.
const PAGE_BUFFER_SIZE = 10;
const LONG_PDF = createPdf(Array.from({ length: 300 }, (_, index) => `제${index + 1}장`));

test.use({
  offline: true,
  isMobile: true,
  hasTouch: true,
  launchOptions: getLaunchOptions([FILE_ACCESS_FLAG]),
});

const getPdfPage = (page: Page, pageNumber: number) =>
  page.locator(`.page[data-page-number="${pageNumber}"]`);
const getPageWidth = (page: Page) => getPdfPage(page, 1).evaluate(({ clientWidth }) => clientWidth);

const createFindProps = (query: string, sequence = 0, isBackward = false) => ({
  encodedFindRequest: { query: encodeURIComponent(query), sequence, isBackward },
});

function recordRequestedFileNames(page: Page) {
  const fileNames: string[] = [];
  page.on('request', (request) => fileNames.push(basename(request.url())));
  return fileNames;
}

function countDarkPixels(page: Page) {
  return page.locator('canvas:visible').evaluate((canvas: HTMLCanvasElement) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((value, index) => index % 4 === 0 && value < 128 && data[index + 3] > 0).length;
  });
}

/** Moves two fingers apart horizontally, from `startDistance` to `endDistance` pixels. */
async function spreadFingers(page: Page, startDistance: number, endDistance: number) {
  const session = await page.context().newCDPSession(page);
  const createTouchPoints = (distance) =>
    [-1, 1].map((side, id) => ({ id, x: 195 + (side * distance) / 2, y: 300 }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: createTouchPoints(startDistance),
  });
  for (let distance = startDistance; distance <= endDistance; distance += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: createTouchPoints(distance),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

for (const [language, text] of [
  ['Korean', '감염관리지침'],
  ['Japanese', '感染対策の手引き'],
] as const) {
  test(`draws ${language} text whose font is not embedded, with no network request`, async ({ page }) => {
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    await openPdfViewer(page, createPdf([text], { language }));

    await expect(page.getByText(text)).toBeVisible();
    await expect.poll(() => countDarkPixels(page)).toBeGreaterThan(500);
    expect(requestedUrls.filter((url) => !/^(file|blob):/.test(url))).toEqual([]);
  });
}

test('a current WebView loads no legacy build', async ({ page }) => {
  const fileNames = recordRequestedFileNames(page);

  await openPdfViewer(page, await createLatinPdf());

  await expect(page.getByText('Test page 1')).toBeVisible();
  expect(fileNames.filter((name) => name.startsWith('legacy-'))).toEqual([]);
});

test('an older WebView draws and finds text with the legacy build', async ({ page }) => {
  const fileNames = recordRequestedFileNames(page);
  await page.addInitScript(() => {
    delete Map.prototype.getOrInsertComputed;
    delete Promise.try;
    delete Promise.withResolvers;
  });

  await openPdfViewer(page, await createLatinPdf(), createFindProps('page 1'));

  await expect(page.locator('.highlight.selected')).toHaveText('page 1');
  expect(fileNames).toEqual(expect.arrayContaining(['legacy-library.js', 'legacy-worker.js']));
});

for (const [usesSystemFonts, expectedPacks] of [
  [true, []],
  [false, ['fonts.json']],
] as const) {
  test(`with usesSystemFonts ${usesSystemFonts}, a Helvetica document loads the packs [${expectedPacks}]`, async ({
    page,
  }) => {
    const fileNames = recordRequestedFileNames(page);

    await openPdfViewer(page, await createLatinPdf(), { usesSystemFonts });

    await expect.poll(() => countDarkPixels(page)).toBeGreaterThan(100);
    expect(fileNames.filter((name) => name.endsWith('.json'))).toEqual(expectedPacks);
  });
}

for (const [language, text, query] of [
  ['Korean', '고압 증기 멸균', '증기멸균'],
  ['Japanese', 'ＥＯガス滅菌', 'eoｶﾞｽ'],
  ['Simplified Chinese', '消毒与灭菌', '灭'],
  ['Traditional Chinese', '消毒與滅菌', '滅菌'],
] as const) {
  test(`finds and highlights ${language} text on the last of 120 pages, as a jump`, async ({ page }) => {
    const { calls, updateProps } = await openPdfViewer(
      page,
      createPdf([...Array(119).fill('本文'), text], { language }),
    );
    await expect.poll(() => calls.onPageChange).toHaveLength(1);

    await updateProps(createFindProps(query));

    await expect(getPdfPage(page, 120).locator('.highlight.selected').first()).toBeInViewport();
    expect(calls.onFindResult.at(-1)).toEqual([{ matchNumber: 1, matchCount: 1 }]);
    expect(calls.onPageChange.at(-1)).toEqual([{ pageIndex: 119, pageCount: 120, jumped: true }]);
  });
}

test('steps back from the first match to the last', async ({ page }) => {
  const { calls, updateProps } = await openPdfViewer(page, await createLatinPdf(3), createFindProps('test'));
  await expect.poll(() => calls.onFindResult.at(-1)).toEqual([{ matchNumber: 1, matchCount: 3 }]);

  await updateProps(createFindProps('test', 1, true));

  await expect.poll(() => calls.onFindResult.at(-1)).toEqual([{ matchNumber: 3, matchCount: 3 }]);
});

test('reports that a word does not occur', async ({ page }) => {
  const { calls } = await openPdfViewer(page, await createLatinPdf(3), createFindProps('autoclave'));

  await expect.poll(() => calls.onFindResult).toEqual([[{ matchNumber: 0, matchCount: 0 }]]);
});

test('reports the outline with the page of each entry', async ({ page }) => {
  const { calls } = await openPdfViewer(page, createPdf(['세척', '멸균']));

  await expect
    .poll(() => calls.onOutlineLoad.flat(2))
    .toEqual([
      { title: '세척', depth: 0, pageIndex: 0 },
      { title: '멸균', depth: 0, pageIndex: 1 },
    ]);
});

test('a comment annotation has an icon, and a tap shows its whole text', async ({ page }) => {
  await openPdfViewer(page, createPdf(['세척'], { comment: '농도를 확인하세요' }));
  const icon = page.locator('.textAnnotation img');
  await expect(icon).not.toHaveJSProperty('naturalWidth', 0);

  await icon.tap();

  await expect(page.getByText('농도를 확인하세요')).toBeInViewport({ ratio: 1 });
});

test('a preview draws one page', async ({ page }) => {
  await openPdfViewer(page, createPdf(['', '감염관리지침']), { mode: 'preview', pageIndex: 1 });

  await expect.poll(() => countDarkPixels(page)).toBeGreaterThan(500);
});

test('a double tap doubles the page width, and another restores it', async ({ page }) => {
  await openPdfViewer(page, LONG_PDF);
  await expect(page.getByText('제1장')).toBeVisible();
  const fittedWidth = await getPageWidth(page);

  for (const expectedZoom of [2, 1]) {
    await Promise.all([page.touchscreen.tap(200, 300), page.touchscreen.tap(200, 300)]);
    await expect.poll(async () => (await getPageWidth(page)) / fittedWidth).toBeCloseTo(expectedZoom, 1);
  }
});

test('reads a large file across the bridge in chunks under 1 MB', async ({ page }) => {
  const pdf = createPdf(['감염관리지침'], { paddingBytes: 3 * BYTES_PER_MB });

  const { calls } = await openPdfViewer(page, pdf);

  await expect(page.getByText('감염관리지침')).toBeVisible();
  const chunkLengths = calls.readBase64.map(([, length]) => Number(length));
  expect(Math.max(...chunkLengths)).toBeLessThan(BYTES_PER_MB);
  expect(chunkLengths.reduce((total, length) => total + length)).toBe(pdf.length);
});

test('opens a file whose name holds quotes and template syntax', async ({ page }) => {
  const name = `"손 위생" \`\${1}\` \\.pdf`;

  await openPdfViewer(page, createPdf(['손위생']), { encodedLabel: encodeURIComponent(name) });

  await expect(page.getByRole('document', { name, exact: true })).toContainText('손위생');
});

test('a pinch enlarges the page and reports the zoom', async ({ page }) => {
  const { calls } = await openPdfViewer(page, LONG_PDF);
  await expect(page.getByText('제1장')).toBeVisible();
  const fittedWidth = await getPageWidth(page);

  await spreadFingers(page, 80, 280);

  await expect.poll(() => calls.onZoomChange).toHaveLength(1);
  const [[zoom]] = calls.onZoomChange;
  expect(zoom).toBeGreaterThan(1.5);
  expect((await getPageWidth(page)) / fittedWidth).toBeCloseTo(Number(zoom), 1);
});

test('opens at the saved page, and reports no earlier one', async ({ page }) => {
  const { calls } = await openPdfViewer(page, LONG_PDF, { seekRequest: { position: 149, sequence: 0 } });

  await expect(page.getByText('제150장')).toBeInViewport();
  expect(calls.onPageChange).toEqual([[{ pageIndex: 149, pageCount: 300, jumped: true }]]);
});

test('keeps only nearby pages of 300 drawn', async ({ page }) => {
  const { updateProps } = await openPdfViewer(page, LONG_PDF);
  await expect(getPdfPage(page, 1).locator('canvas')).toBeVisible();

  for (let pageNumber = 30; pageNumber <= 300; pageNumber += 30) {
    await updateProps({ seekRequest: { position: pageNumber - 1, sequence: pageNumber } });
    await expect(getPdfPage(page, pageNumber).locator('canvas')).toBeInViewport();
  }

  await expect(getPdfPage(page, 1).locator('canvas')).toHaveCount(0);
  expect(await page.locator('.page canvas').count()).toBeLessThanOrEqual(PAGE_BUFFER_SIZE);
});

test('reports a password-protected PDF', async ({ page }) => {
  const { calls } = await openPdfViewer(
    page,
    await readFile(new URL('password-protected.pdf', import.meta.url)),
  );

  await expect.poll(() => calls.onFailure).toEqual([['passwordProtected']]);
});

test('reports a truncated PDF as unreadable', async ({ page }) => {
  const { calls } = await openPdfViewer(page, LONG_PDF.subarray(0, 40));

  await expect.poll(() => calls.onFailure).toEqual([['unreadable']]);
});
