import { test as baseTest, type Page } from '@playwright/test';

function hasMockedClock(page: Page): Promise<boolean> {
  return page.evaluate(() => !String(Date).includes('[native code]'));
}

async function resetPage(page: Page): Promise<void> {
  const context = page.context();
  const { origin } = new URL(page.url());
  page.removeAllListeners();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.emulateMedia({ colorScheme: 'light' });
  await context.clearPermissions();
  await context.setOffline(false);
  // The app must stop before its storage is cleared. Leaving the origin would discard the compiled code.
  await page.goto(`${origin}/metadata.json`);
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'local_storage,cache_storage' });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/** Resets each page for a later test with the same options, because it then starts the app four times faster. */
export const test = baseTest.extend<object, { idlePages: Map<string, Page> }>({
  idlePages: [({}, use) => use(new Map()), { scope: 'worker' }],
  async page({ browser, idlePages, contextOptions, viewport, locale, timezoneId }, use) {
    const options = { ...contextOptions, viewport, locale, timezoneId };
    const optionsKey = JSON.stringify(options);
    const page = idlePages.get(optionsKey) ?? (await browser.newPage(options));
    idlePages.delete(optionsKey);

    await use(page);

    // Playwright cannot uninstall its clock.
    if (await hasMockedClock(page)) return page.close();
    await resetPage(page);
    await page.setViewportSize(viewport);
    idlePages.set(optionsKey, page);
  },
  context: ({ page }, use) => use(page.context()),
});
