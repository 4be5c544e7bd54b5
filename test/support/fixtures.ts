import { test as baseTest, expect } from '@playwright/test';
import { startTestServer, type TestServer } from '@sonbit/server/test/test-server';
import { startPreviewServer } from '../../dev/scripts/preview-server';
import { AppDriver } from './app-driver';

/** Gives each test its own server and database, and fails it on a console error or a request to another host. */
export const test = baseTest.extend<{ server: TestServer; app: AppDriver }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern
  async server({}, use) {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },
  async app({ page, server }, use) {
    const previewServer = await startPreviewServer(server.app.routing);
    const app = new AppDriver(page, previewServer.url);
    await use(app);
    const problems = [...app.problems];
    await previewServer.stop();
    expect(problems).toEqual([]);
  },
});

export { expect };
