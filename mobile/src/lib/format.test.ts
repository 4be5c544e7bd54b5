import { LOCALES } from '@sonbit/contract/locale';
import i18next from 'i18next';
import { TRANSLATION_LOADERS } from '@/locales';
import { getFormatter } from './format';

beforeAll(async () => {
  await i18next.init({ resources: {} });
  for (const locale of LOCALES)
    i18next.addResourceBundle(locale, 'translation', (await TRANSLATION_LOADERS[locale]()).translation);
});

test.each([
  ['ko', '3,600만원'],
  ['en', '₩36,000,000'],
  ['ja', '3,600万ウォン'],
  ['zh-Hans', '3,600 万韩元'],
  ['zh-Hant', '3,600 萬韓元'],
] as const)('36 million won is written in %s as %s', (locale, expected) => {
  expect(getFormatter(locale).formatCompactWon(36_000_000)).toBe(expected);
});

test.each([
  [36_005_000, '36,005,000원'],
  [0, '0원'],
])('%d won is not written in units of 10,000', (amount, expected) => {
  expect(getFormatter('ko').formatCompactWon(amount)).toBe(expected);
});

test('a size has a no-break space before its unit', () => {
  expect(getFormatter('en').formatBytes(30 * 1024 ** 2)).toBe('30\u00a0MB');
});
