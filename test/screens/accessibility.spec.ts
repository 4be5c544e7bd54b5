import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { openScreen, SCREENS, test } from './catalog';

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SURFACE_COLORS = { light: 'rgb(233, 239, 247)', dark: 'rgb(10, 24, 44)' };

/** Runs in the page. */
async function findViolations(tags: string[]): Promise<string[]> {
  // The screen behind a sheet is inactive, and its dimmed text would count as low contrast.
  const context = document.querySelector('[role=dialog]') ? '[role=dialog]' : document;
  const { violations } = await window.axe.run(context, { runOnly: tags, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const screen of SCREENS) {
  test(`${screen.name} has no WCAG A or AA violation in either theme`, async ({ app, page, server }) => {
    await openScreen(app, server, screen, 'en');
    await page.evaluate(AXE_SOURCE);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('body')).toHaveCSS('background-color', SURFACE_COLORS[colorScheme]);
      expect(await page.evaluate(findViolations, WCAG_TAGS)).toEqual([]);
    }
  });
}
