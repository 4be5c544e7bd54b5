import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ['{contract,server,dev,test}/**/*.test.ts'],
    globalSetup: ['server/test/global-setup.ts'],
    // Each file has its own database and no module is mocked, so workers can reuse loaded modules.
    isolate: false,
    // PostgreSQL needs the other cores, and each further worker compiles the server again.
    maxWorkers: '50%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Neither Seoul nor UTC, so a result that depends on the process time zone fails.
    env: { TZ: 'America/Los_Angeles' },
  },
});
