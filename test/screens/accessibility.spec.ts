import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { openScreen, SCREENS, test } from './catalog';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SURFACE_COLORS = { light: 'rgb(233, 239, 247)', dark: 'rgb(10, 24, 44)' };

for (const screen of SCREENS) {
  test(`${screen.name} has no WCAG A or AA violation in either theme`, async ({ page, sampleServer }) => {
    const app = await openScreen(page, sampleServer, screen, 'en');
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('body')).toHaveCSS('background-color', SURFACE_COLORS[colorScheme]);
      // Legacy mode analyzes in the page itself, which has no frames, instead of opening a second page.
      const axe = new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS);
      // The screen behind a sheet is inactive, and its dimmed text would count as low contrast.
      if (await page.getByRole('dialog').count()) axe.include('[role=dialog]');
      const { violations } = await axe.analyze();
      expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
    }
    expect(app.problems).toEqual([]);
  });
}
