import type { Locale } from '@sonbit/contract/locale';
import type { translation as en } from './en/translation.lazy';

/** Every English key except the singular forms, which the other four languages do not have. */
type Translation<Source> = {
  [Key in Exclude<keyof Source, `${string}_one`>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

export const TRANSLATION_LOADERS: Record<Locale, () => Promise<{ translation: Translation<typeof en> }>> = {
  en: () => import('./en/translation.lazy'),
  ko: () => import('./ko/translation.lazy'),
  ja: () => import('./ja/translation.lazy'),
  'zh-Hans': () => import('./zh-Hans/translation.lazy'),
  'zh-Hant': () => import('./zh-Hant/translation.lazy'),
};

export const LANGUAGE_NAMES: Record<Locale, string> = {
  ko: '한국어',
  en: 'English',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
