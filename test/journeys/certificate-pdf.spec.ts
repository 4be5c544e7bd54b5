import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from '@playwright/test';
import { LOCALES } from '@sonbit/contract/locale';

// mobile/ is a CommonJS package, whose named exports an ES module cannot import.
const { buildCertificateHtml } = createRequire(import.meta.url)(
  '../../mobile/src/features/certificates/certificate-html',
);

// iOS prints a CSS pixel as 0.8 points, where Chromium and Android print it as 0.75.
const IOS_PRINT_SCALE = 0.8 / 0.75;

/** Wide characters, in words that wrap early. */
const buildWideText = (length) => '가나다라마바사아자차카타파하 '.repeat(length).slice(0, length);

function buildHtml(locale, { holderName, title, issuer }) {
  const texts = JSON.parse(
    readFileSync(new URL(`../../mobile/src/locales/${locale}/certificates.json`, import.meta.url), 'utf8'),
  );
  const { heading, date, duration } = texts.kinds.course;
  const fields = [
    { label: date, value: 'Jan 6, 2027' },
    { label: duration, value: '1 h' },
    { label: texts.score, value: '90' },
    { label: texts.issuer, value: issuer },
    { label: texts.number, value: '7KQ2-M9XD-41PB' },
  ];
  return buildCertificateHtml({ heading, holderName, title, fields, disclaimer: texts.disclaimer }, locale);
}

async function countPages(page, html) {
  await page.setContent(html);
  const pdf = await page.pdf({ format: 'A4', scale: IOS_PRINT_SCALE });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

for (const { layout, nameLength, titleLength, issuerLength } of [
  { layout: 'full-size', nameLength: 30, titleLength: 59, issuerLength: 1 },
  { layout: 'compact', nameLength: 80, titleLength: 200, issuerLength: 200 },
]) {
  test(`a ${layout} certificate with the most text has one page in every language`, async ({ page }) => {
    const [holderName, title, issuer] = [nameLength, titleLength, issuerLength].map(buildWideText);

    for (const locale of LOCALES)
      expect(await countPages(page, buildHtml(locale, { holderName, title, issuer })), locale).toBe(1);
    await expect(page.locator('body')).toHaveClass(layout);
  });
}

test('markup in a certificate’s name, title and issuer stays text', async ({ page }) => {
  const markup = `</p><img src=x> &amp; O'Neil "김"`;

  await page.setContent(buildHtml('en', { holderName: markup, title: markup, issuer: markup }));

  await expect(page.getByText(markup, { exact: true })).toHaveCount(3);
});
