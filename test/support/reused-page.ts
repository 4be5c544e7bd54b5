import { type Page, test } from '@playwright/test';

async function resetPage(page: Page): Promise<void> {
  const context = page.context();
  const { origin } = new URL(page.url());
  page.removeAllListeners();
  await page.unrouteAll();
  await page.emulateMedia({ colorScheme: 'light' });
  await context.clearPermissions();
  await context.setOffline(false);
  // The app must stop before its storage is cleared. Leaving the origin would discard the compiled code.
  await page.goto(`${origin}/metadata.json`);
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'local_storage,cache_storage' });
  await session.detach();
}

/**
 * Runs a worker's tests in one page, which starts the app four times faster once it has compiled it.
 * The page has the project's options, so neither `test.use` nor `page.clock` can be used.
 */
export const testWithReusedPage = test.extend<object, { workerPage: Page }>({
  workerPage: [
    async ({ browser }, use, { project }) => {
      const { viewport, locale, timezoneId, contextOptions } = project.use;
      const page = await browser.newPage({ viewport, locale, timezoneId, ...contextOptions });
      await use(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  async page({ workerPage }, use) {
    await use(workerPage);
    await resetPage(workerPage);
  },
});
