import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { expect, test } from '@playwright/test';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/samples/logins';
import { API_URL, findExportedFile } from './exported-files';

// The dev and server workspaces, and test code in any workspace.
const NON_PRODUCT_SOURCE = /^\/(dev|server)\/|\/test\/|\.test\.tsx?$/;
const HERMES_PLATFORM = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMES_COMPILER = fileURLToPath(
  import.meta.resolve(`hermes-compiler/hermesc/${HERMES_PLATFORM}-bin/hermesc`),
);

async function listProjectSources(bundleDirectory: string) {
  const { sources } = JSON.parse(await readFile(findExportedFile(bundleDirectory, '.map'), 'utf8'));
  return sources.filter((source) => !source.includes('/node_modules/'));
}

for (const platform of ['ios', 'android']) {
  const bundleDirectory = `_expo/static/js/${platform}`;

  test(`the ${platform} bundle holds no module from dev/, the server or the tests`, async () => {
    const sources = await listProjectSources(bundleDirectory);

    expect(sources).toContain('/mobile/src/native/device.ts');
    expect(sources.filter((source) => NON_PRODUCT_SOURCE.test(source))).toEqual([]);
  });

  test(`the ${platform} bundle holds the API URL and no sample login`, async () => {
    const script = await readFile(findExportedFile(bundleDirectory, '.js'));
    const sampleTexts = [
      SAMPLE_PASSWORD,
      ...Object.values(SAMPLE_LOGINS).map(({ authSubject }) => authSubject),
    ];

    expect([API_URL, ...sampleTexts].filter((text) => script.includes(text))).toEqual([API_URL]);
  });

  test(`Hermes compiles the ${platform} bundle`, () => {
    test.slow();
    const args = [
      '-O0',
      '-w',
      '-emit-binary',
      '-out',
      test.info().outputPath('index.hbc'),
      findExportedFile(bundleDirectory, '.js'),
    ];

    expect(spawnSync(HERMES_COMPILER, args, { encoding: 'utf8' })).toMatchObject({ status: 0, stderr: '' });
  });
}

test('the WebView bundle holds no module from dev/, the server or the tests', async () => {
  const sources = await listProjectSources('www.bundle');

  expect(sources).toContain('/mobile/src/features/files/pdf/webview/pdf-controller.ts');
  expect(sources.filter((source) => NON_PRODUCT_SOURCE.test(source))).toEqual([]);
});
