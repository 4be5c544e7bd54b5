import * as z from 'zod';

export const LOCALES = ['ko', 'en', 'ja', 'zh-Hans', 'zh-Hant'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** One message in every language. `{name}` marks a placeholder. */
export type LocalizedText = Record<Locale, string>;
export type MessageValues = Record<string, string | number>;

const MIN_GROUPED_NUMBER = 10_000;
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLanguageTag(languageTag: string): Locale | undefined {
  const [language, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (language !== 'zh') return LOCALES.find((locale) => locale === language);
  if (subtags.includes('hans')) return 'zh-Hans';
  return subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag)) ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported locale among BCP 47 `languageTags`, or English. */
export function resolveLocale(languageTags: readonly string[]): Locale {
  return languageTags.map(matchLanguageTag).find((locale) => locale !== undefined) ?? 'en';
}

/** All five languages group digits with commas. Four digits stay ungrouped, because they can be a year. */
function formatValue(value: string | number): string {
  return typeof value === 'number' && value >= MIN_GROUPED_NUMBER
    ? value.toLocaleString('en')
    : String(value);
}

export function formatMessage(text: LocalizedText, locale: Locale, values: MessageValues = {}): string {
  return text[locale].replace(/\{(\w+)\}/g, (placeholder, name: string) =>
    formatValue(values[name] ?? placeholder),
  );
}
