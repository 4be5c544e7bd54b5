import type { Account } from '@sonbit/contract/auth';
import { type Locale, resolveLocale } from '@sonbit/contract/locale';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { TRANSLATION_LOADERS } from '@/locales';
import { logFailure } from './log';
import { usePreferences } from './preferences';

function getDeviceLocale(): Locale {
  return resolveLocale(getLocales().map(({ languageTag }) => languageTag));
}

export function getLocale(): Locale {
  return usePreferences.getState().locale ?? getDeviceLocale();
}

/** Replaces the previous person's language with that of `account`, unless one was chosen for this sign-in. */
export function adoptAccountLocale(account: Account): void {
  if (usePreferences.getState().isLocaleUnsaved) return;
  const followsDevice = !account.hasChosenLocale || account.locale === getDeviceLocale();
  usePreferences.setState({ locale: followsDevice ? null : account.locale });
}

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

async function applyLocale(): Promise<void> {
  const locale = getLocale();
  const { translation } = await TRANSLATION_LOADERS[locale]();
  i18next.addResourceBundle(locale, 'translation', translation);
  // Another language may have been chosen while this one loaded.
  if (locale === getLocale()) await i18next.changeLanguage(locale);
}

export async function initializeI18n(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: getLocale(),
    fallbackLng: false,
    resources: {},
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe((current, previous) => {
    if (current.locale !== previous.locale) applyLocale().catch(logFailure('Language change'));
  });
  await applyLocale();
}
