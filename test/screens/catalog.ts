import { readdirSync, readFileSync } from 'node:fs';
import type { Locale } from '@sonbit/contract/locale';
import { type ApiClient, createApiClient } from '@sonbit/server/test/api-client';
import { startTestServer, type TestServer } from '@sonbit/server/test/test-server';
import { loadSamples } from '../../dev/samples/load-samples';
import type { SampleLogin } from '../../dev/samples/logins';
import { createSampleSession } from '../../dev/samples/sample-context';
import { createTranslator, type Translator, toSampleLanguage } from '../../dev/samples/translation';
import type { AppDriver } from '../support/app-driver';
import { test as baseTest, expect } from '../support/fixtures';

export interface ScreenContext {
  app: AppDriver;
  /** Signed in as the screen's `login`. */
  api: ApiClient;
  server: TestServer;
  /** Looks up a translation key, such as `notes.new`, in the language under test. */
  t(key: string): string;
  /** Maps an English sample text to the language of the loaded samples. */
  translateSample: Translator;
}

/** One screen, sheet or state. Screens share a database, so `prepare` must not change what another one shows. */
export interface ScreenSpec {
  name: string;
  login?: SampleLogin;
  path: string | ((context: Pick<ScreenContext, 'api' | 'server' | 'translateSample'>) => Promise<string>);
  /** A glob of the URLs whose requests fail. */
  blockedRequests?: string;
  /** Set when another screen has the same parts, so that axe need not check this one. */
  repeatsLayout?: boolean;
  prepare?(context: ScreenContext): Promise<unknown>;
}

const specFileNames = readdirSync(new URL('.', import.meta.url)).filter((name) =>
  name.endsWith('.screens.ts'),
);
const specModules = await Promise.all(specFileNames.map((name) => import(`./${name}`)));
export const SCREENS: ScreenSpec[] = specModules.flatMap((module) => module.default);

export const test = baseTest.extend({
  server: [
    async ({ sampleServers, locale }, use) => {
      const language = toSampleLanguage(locale);
      if (!sampleServers.has(language)) {
        const server = await startTestServer();
        sampleServers.set(language, server);
        await loadSamples(server.context, language);
      }
      await use(sampleServers.get(language));
    },
    { scope: 'test', timeout: 600_000 },
  ],
});

function translate(locale: Locale, key: string): string {
  const [namespace, ...path] = key.split('.');
  const fileName = namespace.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  const texts = JSON.parse(
    readFileSync(new URL(`../../mobile/src/locales/${locale}/${fileName}.json`, import.meta.url), 'utf8'),
  );
  return path.reduce((node, name) => node[name], texts);
}

export async function openScreen(
  app: AppDriver,
  server: TestServer,
  screen: ScreenSpec,
  locale: Locale,
): Promise<void> {
  const { page } = app;
  const user = screen.login && (await createSampleSession(server.context, screen.login));
  const context = {
    app,
    server,
    api: createApiClient(server.app, user?.token),
    t: (key: string) => translate(locale, key),
    translateSample: createTranslator(toSampleLanguage(locale)),
  };
  if (screen.blockedRequests) await page.route(screen.blockedRequests, (route) => route.abort());
  await app.open(typeof screen.path === 'string' ? screen.path : await screen.path(context), user);
  await expect(page.locator('[role=heading]').first()).toBeAttached();
  await screen.prepare?.(context);
  await expect(page.getByRole('progressbar', { name: context.t('common.loading'), exact: true })).toHaveCount(
    0,
  );
}
