import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

// In order of preference. The headless shell has no browser interface, and runs the tests a fifth faster.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

const DISABLED_FEATURES = [
  // Each new window would load hidden browser pages, which cost about as much as a short test.
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's own, so it repeats the features that contact other hosts or drop input.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

// The equivalent of `allowFileAccessFromFileURLs`, which Expo sets on both phones' WebViews.
export const FILE_ACCESS_FLAG = '--allow-file-access-from-files';

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM to its executable.');
  return executablePath;
}

export function getLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      ...extraArgs,
      '--disable-gpu',
      '--font-render-hinting=none',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  };
}
