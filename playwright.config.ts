import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/scripts/chromium';

// A test's page lives for seconds, too short for V8's optimizing compilers to repay their CPU time.
const V8_FLAGS = '--max-lazy --no-opt --no-maglev --single-threaded-gc --min-semi-space-size=32';

export default defineConfig({
  testDir: 'test',
  globalSetup: './server/test/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  // Each worker loads the server and the app anew, and keeps about two cores busy.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions([`--js-flags=${V8_FLAGS}`]),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  // Projects run at the same time, and each run empties its output directory.
  projects: [
    { name: 'journeys', testMatch: ['journeys/**/*.spec.ts', 'screens/accessibility.spec.ts'] },
    { name: 'screenshots', testMatch: 'screens/screenshots.spec.ts' },
    { name: 'bundle-export', testMatch: 'bundles/export.setup.ts' },
    { name: 'bundles', testMatch: 'bundles/*.spec.ts', dependencies: ['bundle-export'] },
  ].map((project) => ({ ...project, outputDir: `test-results/${project.name}` })),
});
