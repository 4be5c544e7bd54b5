import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { INACTIVE_TAB_SELECTOR } from '../support/app-driver';
import { openScreen, SCREENS, test } from './catalog';

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
// pdf.js gives a tagged link an `aria-owns` that matches no element, on whichever pages it has drawn so far.
const EXCLUDED_SELECTOR = `${INACTIVE_TAB_SELECTOR}, .pdfViewer .structTree`;
const THEMES = [
  {
    colorScheme: 'light',
    surfaceColor: 'rgb(233, 239, 247)',
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  },
  // The themes differ only in colour.
  { colorScheme: 'dark', surfaceColor: 'rgb(10, 24, 44)', runOnly: ['color-contrast'] },
] as const;

/** Runs in the page. `runOnly` lists axe's tags or rules, and `exclude` is a selector. */
async function findViolations({ runOnly, exclude }): Promise<string[]> {
  // The screen behind a sheet is inactive, and its dimmed text would count as low contrast.
  const context = document.querySelector('[role=dialog]') ? '[role=dialog]' : { exclude };
  const { violations } = await window.axe.run(context, {
    runOnly,
    resultTypes: ['violations'],
    selectors: false,
  });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const screen of SCREENS.filter(({ repeatsLayout }) => !repeatsLayout)) {
  test(`${screen.name} has no WCAG A or AA violation in either theme`, async ({ app, page, server }) => {
    await openScreen(app, server, screen, 'en');
    await page.evaluate(AXE_SOURCE);
    for (const { colorScheme, surfaceColor, runOnly } of THEMES) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('body')).toHaveCSS('background-color', surfaceColor);
      expect(await page.evaluate(findViolations, { runOnly, exclude: EXCLUDED_SELECTOR })).toEqual([]);
    }
  });
}
