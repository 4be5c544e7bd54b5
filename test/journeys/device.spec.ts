import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { expect, test } from '@playwright/test';
import { build } from 'esbuild';

// mobile/ is a CommonJS package, whose named exports an ES module cannot import.
const { buildFileResponse, FILE_SERVER_ORIGIN } = createRequire(import.meta.url)(
  '../../mobile/test/device/file-server',
);

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

async function bundleDriver() {
  const { outputFiles } = await build({
    entryPoints: [resolvePath('../support/browser-device-driver.ts')],
    tsconfig: resolvePath('../../dev/tsconfig.json'),
    bundle: true,
    write: false,
    globalName: 'deviceDriver',
    // These three resolve Expo's modules as Metro does for the web.
    resolveExtensions: ['.web.ts', '.web.tsx', '.web.js', '.ts', '.tsx', '.js'],
    alias: { 'react-native': 'react-native-web' },
    define: { __DEV__: 'false', global: 'globalThis', 'process.env': '{"EXPO_OS":"web"}' },
  });
  return outputFiles[0].text;
}

async function serveDriverPage(page) {
  const script = await bundleDriver();
  await page.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: '<body></body>' }));
  await page.route(`${FILE_SERVER_ORIGIN}/files/**`, (route, request) => {
    const { isInterrupted, ...response } = buildFileResponse(request.url(), request.headers().authorization);
    return isInterrupted ? route.abort('connectionreset') : route.fulfill(response);
  });
  await page.goto(FILE_SERVER_ORIGIN);
  await page.addScriptTag({ content: script });
}

test('the browser’s stand-ins pass the cases that the phone’s implementation passes', async ({ page }) => {
  await serveDriverPage(page);

  const results = await page.evaluate('deviceDriver.runCases()');

  expect(results).not.toHaveLength(0);
  for (const { title, actual, expected } of results) expect.soft(actual, title).toEqual(expected);
});
