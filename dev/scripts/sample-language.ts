import { SetupError } from '@sonbit/server/test/postgres';
import { type SampleLanguage, toSampleLanguage } from '../samples/translation';

/** Returns `SAMPLE_LANGUAGE`, or if it is unset, `ko` for a Korean `systemLocale` and `en` for any other. */
export function getSampleLanguage(
  { SAMPLE_LANGUAGE }: Partial<NodeJS.ProcessEnv> = process.env,
  systemLocale: string = new Intl.DateTimeFormat().resolvedOptions().locale,
): SampleLanguage {
  if (!SAMPLE_LANGUAGE) return toSampleLanguage(systemLocale);
  if (SAMPLE_LANGUAGE === 'en' || SAMPLE_LANGUAGE === 'ko') return SAMPLE_LANGUAGE;
  throw new SetupError(`SAMPLE_LANGUAGE must be "en" or "ko", but is "${SAMPLE_LANGUAGE}".`);
}
