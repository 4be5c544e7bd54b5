import type { Page } from '@playwright/test';
import { EXPORT_DIRECTORY, getWebViewUrl } from './exported-files';

// Stands in for the native side of Expo's DOM component bridge, with the same messages.

const ACTION_NAMES = [
  'readBase64',
  'onPageChange',
  'onZoomChange',
  'onOutlineLoad',
  'onFindResult',
  'onFailure',
] as const;
type ActionName = (typeof ACTION_NAMES)[number];

interface WebViewHost {
  /** The arguments of each call that the page made across the bridge. */
  calls: Record<ActionName, unknown[][]>;
  updateProps(changedProps: object): Promise<void>;
}

export function buildReaderProps(pdf: Buffer, overrides: object): object {
  return {
    mode: 'reader',
    usesSystemFonts: false,
    encodedFindRequest: { query: '', sequence: 0, isBackward: false },
    encodedLabel: 'guide.pdf',
    backgroundColor: 'silver',
    sizeBytes: pdf.length,
    zoom: 1,
    seekRequest: { position: 0, sequence: 0 },
    ...overrides,
  };
}

/** The script answers the page's calls with a global `runHostAction(name, args)`, which the host defines. */
export function buildBridgeScript(props: object): string {
  const injectedObject = { EXPO_DOM_HOST_OS: 'ios', initialProps: { names: ACTION_NAMES, props } };
  // react-native-webview pastes the JSON into a template literal in the same way.
  return `
    globalThis.sendToPage = (type, data) => dispatchEvent(new CustomEvent('$$dom_event', { detail: { type, data } }));
    globalThis.ReactNativeWebView = {
      injectedObjectJson: () => \`${JSON.stringify(injectedObject)}\`,
      async postMessage(json) {
        const { type, data } = JSON.parse(json);
        if (type !== '$$native_action') return;
        const { uid, actionId, args } = data;
        sendToPage('$$native_action_result', { uid, actionId, result: await runHostAction(actionId, args) });
      },
    };`;
}

/** Loads the exported PDF viewer from file://, as a release build does, and serves it `pdf`. */
export async function openPdfViewer(
  page: Page,
  pdf: Buffer,
  initialProps: object = {},
): Promise<WebViewHost> {
  const calls = Object.fromEntries(
    ACTION_NAMES.map((name) => [name, [] as unknown[][]]),
  ) as WebViewHost['calls'];
  const props = buildReaderProps(pdf, initialProps);

  function readBase64([offset, length]: [number, number]): string {
    return pdf.toString('base64', offset, offset + length);
  }

  await page.exposeFunction('runHostAction', (name: ActionName, args: unknown[]) => {
    calls[name].push(args);
    return name === 'readBase64' ? readBase64(args as [number, number]) : undefined;
  });
  await page.addInitScript(buildBridgeScript(props));
  await page.goto(getWebViewUrl(EXPORT_DIRECTORY));

  return {
    calls,
    async updateProps(changedProps) {
      const message = { names: ACTION_NAMES, props: Object.assign(props, changedProps) };
      await page.evaluate(`sendToPage('$$props', ${JSON.stringify(message)})`);
    },
  };
}
