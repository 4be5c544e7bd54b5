import { expect } from '@playwright/test';
import { LOCALES, type Locale } from '@sonbit/contract/locale';
import { openScreen, SCREENS, test } from './catalog';

const SETTLE_DELAY_MS = 300;

type Variant = [colorScheme: 'light' | 'dark', width: number, height: number];

const VARIANTS: Record<Locale, Variant[]> = {
  en: [
    ['light', 390, 844],
    ['dark', 390, 844],
    ['light', 320, 640],
    ['light', 1280, 844],
  ],
  ko: [
    ['light', 390, 844],
    ['dark', 390, 844],
    ['light', 320, 640],
  ],
  ja: [['light', 320, 640]],
  'zh-Hans': [['light', 390, 844]],
  'zh-Hant': [['dark', 390, 844]],
};

for (const locale of LOCALES) {
  test.describe(() => {
    test.use({ locale });
    for (const screen of SCREENS) {
      test(`${locale}/${screen.name}`, async ({ page, sampleServer }) => {
        const app = await openScreen(page, sampleServer, screen, locale);
        for (const [colorScheme, width, height] of VARIANTS[locale]) {
          await page.emulateMedia({ colorScheme });
          await page.setViewportSize({ width, height });
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({ path: `screenshots/${locale}-${colorScheme}-${width}/${screen.name}.png` });
        }
        expect(app.problems).toEqual([]);
      });
    }
  });
}
