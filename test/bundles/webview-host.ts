import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import { findExportedFile } from './exported-files';

// Stands in for the native side of Expo's DOM component bridge, with the same messages.

type ActionName =
  'readBase64' | 'onPageChange' | 'onZoomChange' | 'onOutlineLoad' | 'onFindResult' | 'onFailure';

interface WebViewHost {
  /** The arguments of each call that the page made across the bridge. */
  calls: Record<ActionName, unknown[][]>;
  updateProps(changedProps: object): Promise<void>;
}

/** Loads the exported PDF viewer from file://, as a release build does, and serves it `pdf`. */
export async function openPdfViewer(
  page: Page,
  pdf: Buffer,
  initialProps: object = {},
): Promise<WebViewHost> {
  const calls: WebViewHost['calls'] = {
    readBase64: [],
    onPageChange: [],
    onZoomChange: [],
    onOutlineLoad: [],
    onFindResult: [],
    onFailure: [],
  };
  const names = Object.keys(calls);
  const props = {
    mode: 'reader',
    usesSystemFonts: false,
    encodedFindRequest: { query: '', sequence: 0, isBackward: false },
    encodedLabel: 'guide.pdf',
    backgroundColor: 'silver',
    sizeBytes: pdf.length,
    zoom: 1,
    seekRequest: { position: 0, sequence: 0 },
    ...initialProps,
  };

  async function sendMessage(type: string, data: object): Promise<void> {
    await page.evaluate((detail) => dispatchEvent(new CustomEvent('$$dom_event', { detail })), {
      type,
      data,
    });
  }

  function readBase64([offset, length]: [number, number]): string {
    return pdf.toString('base64', offset, offset + length);
  }

  await page.exposeFunction('postMessageToHost', async (json: string) => {
    const { type, data } = JSON.parse(json);
    if (type !== '$$native_action') return;
    const { uid, actionId, args } = data;
    calls[actionId as ActionName].push(args);
    const result = actionId === 'readBase64' ? readBase64(args) : undefined;
    await sendMessage('$$native_action_result', { uid, actionId, result });
  });
  // react-native-webview pastes the JSON into a template literal in the same way.
  await page.addInitScript(`window.ReactNativeWebView = {
    postMessage: (json) => postMessageToHost(json),
    injectedObjectJson: () => \`${JSON.stringify({ EXPO_DOM_HOST_OS: 'ios', initialProps: { names, props } })}\`,
  }`);
  await page.goto(pathToFileURL(findExportedFile('www.bundle', '.html')).href);

  return {
    calls,
    updateProps: (changedProps) =>
      sendMessage('$$props', { names, props: Object.assign(props, changedProps) }),
  };
}
