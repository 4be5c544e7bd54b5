import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/scripts/chromium';

export default defineConfig({
  testDir: 'test',
  globalSetup: './server/test/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testMatch: ['journeys/**/*.spec.ts', 'screens/accessibility.spec.ts'] },
    { name: 'screenshots', testMatch: 'screens/screenshots.spec.ts' },
    { name: 'bundle-export', testMatch: 'bundles/export.setup.ts' },
    { name: 'bundles', testMatch: 'bundles/*.spec.ts', dependencies: ['bundle-export'] },
  ],
});
