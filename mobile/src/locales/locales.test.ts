import { LOCALES } from '@sonbit/contract/locale';
import i18next from 'i18next';
import { initializeI18n } from '@/lib/i18n';

const SINGULAR_SUFFIX = /_one$/;
const TRANSLATED_LOCALES = LOCALES.filter((locale) => locale !== 'en');

function flattenTexts(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const getTranslation = (locale) => require(`./${locale}/translation.lazy`).translation;

function getTexts(locale) {
  return new Map(
    flattenTexts({
      ...getTranslation(locale),
      ...require(`./${locale}/permissions.json`),
    }),
  );
}

function getPlaceholdersByKey(locale) {
  const entries = [...getTexts(locale)].filter(([key]) => !SINGULAR_SUFFIX.test(key));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]));
}

const pluralKeys = [...getTexts('en').keys()]
  .filter((key) => SINGULAR_SUFFIX.test(key))
  .map((key) => key.replace(SINGULAR_SUFFIX, ''));

function resolvePluralTexts(locale, count) {
  return pluralKeys.map((key) => i18next.t(key, { lng: locale, count, skipInterpolation: true }));
}

beforeAll(async () => {
  await initializeI18n();
  for (const locale of LOCALES) i18next.addResourceBundle(locale, 'translation', getTranslation(locale));
});

test.each(TRANSLATED_LOCALES)('%s has the same keys and placeholders as English', (locale) => {
  expect(getPlaceholdersByKey(locale)).toEqual(getPlaceholdersByKey('en'));
});

test.each(LOCALES)('%s has no empty text', (locale) => {
  expect([...getTexts(locale)].filter(([, text]) => text.trim() === '')).toEqual([]);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  beforeAll(() => expect(Intl.PluralRules).toBeUndefined());

  test.each([
    [0, ''],
    [1, '_one'],
    [2, ''],
  ])('English resolves a count of %i to the key with suffix "%s"', (count, suffix) => {
    const texts = getTexts('en');

    expect(resolvePluralTexts('en', count)).toEqual(pluralKeys.map((key) => texts.get(key + suffix)));
  });

  test.each(TRANSLATED_LOCALES)('%s resolves every count to its only form', (locale) => {
    const texts = getTexts(locale);
    const expectedTexts = pluralKeys.map((key) => texts.get(key));

    for (const count of [0, 1, 2]) expect(resolvePluralTexts(locale, count)).toEqual(expectedTexts);
  });
});
