import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/samples/logins';
import { API_URL, findExportedFile } from './exported-files';

// The dev and server workspaces, and test code in any workspace.
const NON_PRODUCT_SOURCE = /^\/(dev|server)\/|\/test\/|\.test\.tsx?$/;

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

  test(`the ${platform} bytecode holds the API URL and no sample login`, async () => {
    const bytecode = await readFile(findExportedFile(bundleDirectory, '.hbc'));
    const sampleTexts = [
      SAMPLE_PASSWORD,
      ...Object.values(SAMPLE_LOGINS).map(({ authSubject }) => authSubject),
    ];

    expect([API_URL, ...sampleTexts].filter((text) => bytecode.includes(text))).toEqual([API_URL]);
  });
}

test('the WebView bundle holds no module from dev/, the server or the tests', async () => {
  const sources = await listProjectSources('www.bundle');

  expect(sources).toContain('/mobile/src/features/files/pdf/webview/pdf-controller.ts');
  expect(sources.filter((source) => NON_PRODUCT_SOURCE.test(source))).toEqual([]);
});
