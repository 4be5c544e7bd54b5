import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { test as setup } from '@playwright/test';
import { API_URL, copyPdfjsBesidePage, EXPORT_DIRECTORY, MOBILE_DIRECTORY } from './exported-files';

const COLD_EXPORT_TIMEOUT_MS = 45 * 60_000;

setup('export the iOS and Android bundles', async () => {
  setup.setTimeout(COLD_EXPORT_TIMEOUT_MS);
  await promisify(execFile)(
    'npm',
    // Optimizing takes minutes, so contents.spec.ts compiles the bytecode without it.
    [
      'run',
      'build',
      '--',
      '--no-bytecode',
      '--no-minify',
      '--source-maps',
      '--max-workers',
      '1',
      '--output-dir',
      EXPORT_DIRECTORY,
    ],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL },
    },
  );
  await copyPdfjsBesidePage(EXPORT_DIRECTORY);
});
