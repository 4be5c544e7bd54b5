import { expect } from '@playwright/test';
import { startTestServer, type TestServer } from '@sonbit/server/test/test-server';
import { type PreviewServer, startPreviewServer } from '../../dev/scripts/preview-server';
import { AppDriver } from './app-driver';
import { test as baseTest } from './reused-page';

interface TestFixtures {
  server: TestServer;
  app: AppDriver;
}

interface WorkerFixtures {
  previewServer: PreviewServer;
  /** By language. It is declared here, because Playwright restarts its workers for a file with other worker fixtures. */
  sampleServers: Map<string, TestServer>;
}

/** Gives each test its own server and database, and fails it on a console error or a request to another host. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  sampleServers: [
    async ({}, use) => {
      const servers = new Map<string, TestServer>();
      await use(servers);
      for (const server of servers.values()) await server.stop();
    },
    { scope: 'worker' },
  ],
  previewServer: [
    async ({}, use) => {
      const previewServer = await startPreviewServer();
      await use(previewServer);
      await previewServer.stop();
    },
    { scope: 'worker' },
  ],
  async server({}, use) {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },
  async app({ server, previewServer, page }, use) {
    previewServer.setApiHandler(server.app.routing);
    const app = new AppDriver(page, previewServer.url);
    await use(app);
    expect(app.problems).toEqual([]);
  },
});

export { expect };
