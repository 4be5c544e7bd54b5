import { type Locale, resolveLocale } from '@sonbit/contract/locale';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { TRANSLATIONS } from '@/locales';
import { usePreferences } from './preferences';

export function getLocale(): Locale {
  return (
    usePreferences.getState().locale ?? resolveLocale(getLocales().map(({ languageTag }) => languageTag))
  );
}

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

export async function initializeI18n(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: getLocale(),
    fallbackLng: false,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([locale, translation]) => [locale, { translation }]),
    ),
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe((current, previous) => {
    if (current.locale !== previous.locale) void i18next.changeLanguage(getLocale());
  });
}
