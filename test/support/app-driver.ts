import { join } from 'node:path';
import { expect, type Locator, type Page, type Request, type Route } from '@playwright/test';
import type { Credentials } from '@sonbit/contract/auth';
import { WEB_BUILD_DIRECTORY } from '../../dev/scripts/preview-server';

type Name = string | RegExp;

// Chromium logs every 4xx response and every offline request as an error of its own.
const BROWSER_NETWORK_LOG = /^Failed to load resource/;

/** A phone detaches a preloaded or visited tab that is not selected. A browser keeps it behind the selected one. */
export const INACTIVE_TAB_SELECTOR = '[style*="z-index: -1"]';

/** A page of the app's origin that runs no script. */
export const BLANK_PAGE_PATH = '/metadata.json';

/** The `localStorage` of an app that is past the first-launch disclaimer, and signed in if there is a `user`. */
export function buildLaunchEntries(user?: Credentials): Record<string, string> {
  return {
    preferences: JSON.stringify({ state: { hasAcceptedDisclaimer: true }, version: 0 }),
    'preview/manual-preload': 'true',
    ...(user && { 'secret/token': user.token, 'signed-in-account': JSON.stringify(user.account) }),
  };
}

function serveBuildFile(route: Route): Promise<void> {
  const request = route.request();
  const filePath = request.isNavigationRequest() ? 'index.html' : new URL(request.url()).pathname;
  return route.fulfill({ path: join(WEB_BUILD_DIRECTORY, filePath) });
}

/** Drives the web build in one browser page. String names match exactly, and only visible elements match. */
export class AppDriver {
  /** Console errors, uncaught exceptions, and requests to any other host. */
  readonly problems: string[] = [];
  /** API requests as `METHOD /path`, in order. */
  readonly apiRequests: string[] = [];
  private readonly pendingRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    readonly baseUrl: string,
  ) {
    page.on('pageerror', (error) => this.problems.push(`Uncaught: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error' && !BROWSER_NETWORK_LOG.test(message.text()))
        this.problems.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, origin, pathname } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== baseUrl) this.problems.push(`Request to ${origin}`);
      if (pathname.startsWith('/api/'))
        this.apiRequests.push(`${request.method()} ${pathname.slice('/api'.length)}`);
      if (request.isNavigationRequest()) this.pendingRequests.clear();
      if (request.resourceType() === 'xhr') this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  /** Starts the app past the first-launch disclaimer, signed in as `user` if one is given. */
  async open(path: string, user?: Credentials, storedEntries?: Record<string, string>): Promise<void> {
    const entries = { ...storedEntries, ...buildLaunchEntries(user) };
    const blankUrl = this.baseUrl + BLANK_PAGE_PATH;
    if (this.page.url() !== blankUrl) await this.page.goto(blankUrl);
    await this.page.evaluate((values) => void Object.assign(localStorage, values), entries);
    await this.page.goto(this.baseUrl + path);
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getByRole('button', name);
  }

  getText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  getField(label: string): Locator {
    return this.getByRole('textbox', label);
  }

  pressButton(name: Name): Promise<void> {
    return this.getButton(name).click();
  }

  selectTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getField(label).fill(value);
  }

  /** Signs in through the form. */
  async signIn({ account, password }: { account: { authSubject: string }; password: string }): Promise<void> {
    const [organizationCode = '', staffId] = account.authSubject.split('/');
    await this.getByRole('radio', staffId ? 'Staff' : 'Member').click();
    await this.fillFields(
      staffId
        ? { 'Organization code': organizationCode, 'Staff ID': staffId }
        : { 'E-mail': account.authSubject },
    );
    await this.fillFields({ Password: password });
    await this.pressButton('Sign in');
  }

  async goOffline(): Promise<void> {
    await this.page.evaluate('sonbitPreview.preloadLazyModules()');
    await this.setOnline(false);
  }

  goOnline(): Promise<void> {
    return this.setOnline(true);
  }

  /** Resolves once the app has detected the change. */
  private async setOnline(isOnline: boolean): Promise<void> {
    await this.page.context().setOffline(!isOnline);
    // The headless shell omits this event in a page that was loaded offline.
    await this.page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
    await expect.poll(() => this.page.evaluate('sonbitPreview.isDeviceOnline()')).toBe(isOnline);
  }

  /** Kills the app and starts it at `path` with the data that it stored. The connection stays as it is. */
  async relaunch(path = '/'): Promise<void> {
    // A phone holds the app's code, so an offline page reads the build from disk.
    if (await this.page.evaluate(() => !navigator.onLine)) {
      await this.page.route(
        ({ origin, pathname }) => origin === this.baseUrl && !pathname.startsWith('/api/'),
        serveBuildFile,
      );
    }
    await this.page.goto(this.baseUrl + path);
  }

  /** A refresh joins a request that is still running, so wait for this before changing data on the server. */
  async waitForIdleNetwork(): Promise<void> {
    await expect.poll(() => [...this.pendingRequests].map((request) => request.url())).toEqual([]);
  }

  /** Returns every stored key and value, and the path of every saved file, as one text. */
  readStoredData(): Promise<string> {
    return this.page.evaluate(async () => {
      const fileRequests = await (await caches.open('files')).keys();
      return JSON.stringify([localStorage, fileRequests.map(({ url }) => url)]);
    });
  }

  /** Sends the app to the background and brings it back. */
  async returnToForeground(): Promise<void> {
    for (const state of ['hidden', 'visible']) {
      await this.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
      }, state);
    }
  }

  /** Presses the button that opens a system picker, and picks `file`. */
  async pickFile(buttonName: Name, file: { name: string; mimeType: string; buffer: Buffer }): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles(file, { timeout: 60_000 });
  }
}
