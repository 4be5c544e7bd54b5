import type { Locale } from '@sonbit/contract/locale';
import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

/** Every English key except the singular forms, which the other four languages do not have. */
type Translation<Source> = {
  [Key in Exclude<keyof Source, `${string}_one`>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

export const TRANSLATIONS: Record<Locale, Translation<typeof en>> = {
  en,
  ko,
  ja,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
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
