import { LOCALES } from '@sonbit/contract/locale';
import { openScreen, SCREENS, test } from './catalog';

const SETTLE_DELAY_MS = 300;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
  { width: 1280, height: 844 },
];

for (const locale of LOCALES) {
  test.describe(() => {
    test.use({ locale });
    for (const screen of SCREENS) {
      test(`${locale}/${screen.name}`, async ({ app, page, server }) => {
        await openScreen(app, server, screen, locale);
        for (const viewport of VIEWPORTS) {
          await page.setViewportSize(viewport);
          for (const colorScheme of ['light', 'dark'] as const) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(SETTLE_DELAY_MS);
            const directory = `screenshots/${locale}-${colorScheme}-${viewport.width}`;
            await page.screenshot({ path: `${directory}/${screen.name}.png` });
          }
        }
      });
    }
  });
}
