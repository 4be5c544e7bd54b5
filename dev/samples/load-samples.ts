import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import type { AppContext } from '@sonbit/server/context';
import { createSampleAccounts } from './accounts/create-accounts';
import { runWithSampleContext } from './sample-context';
import type { SampleLanguage } from './translation';

/** Creates the sample logins, then runs the default export of each feature's `load.ts`. */
export async function loadSamples(context: AppContext, language: SampleLanguage = 'en'): Promise<void> {
  const paths = await readdir(new URL('.', import.meta.url), { recursive: true });
  await runWithSampleContext(
    context,
    async (samples) => {
      await createSampleAccounts(samples);
      for (const loaderPath of paths.filter((path) => basename(path) === 'load.ts').sort()) {
        const { default: loadFeatureSamples } = await import(new URL(loaderPath, import.meta.url).href);
        await loadFeatureSamples(samples);
      }
    },
    language,
  );
}
