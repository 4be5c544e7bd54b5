import type { Locale, LocalizedText } from '@sonbit/contract/locale';

/**
 * Names by a keyword of the official Korean name. The first match wins, so "대체공휴일(설날)" is a
 * substitute holiday, and "설날 전날", the eve of Seollal, is Seollal.
 */
const NAMES_BY_KEYWORD: [keyword: string, name: LocalizedText][] = [
  [
    '대체공휴일',
    { en: 'Substitute holiday', ko: '대체공휴일', ja: '振替休日', 'zh-Hans': '补休日', 'zh-Hant': '補假' },
  ],
  ['선거', { en: 'Election Day', ko: '선거일', ja: '選挙日', 'zh-Hans': '选举日', 'zh-Hant': '選舉日' }],
  [
    '임시공휴일',
    {
      en: 'Temporary holiday',
      ko: '임시공휴일',
      ja: '臨時休日',
      'zh-Hans': '临时假日',
      'zh-Hant': '臨時假日',
    },
  ],
  ['1월 1일', { en: "New Year's Day", ko: '신정', ja: '元日', 'zh-Hans': '元旦', 'zh-Hant': '元旦' }],
  ['설날', { en: 'Seollal', ko: '설날', ja: '旧正月', 'zh-Hans': '春节', 'zh-Hant': '春節' }],
  [
    '3ㆍ1절',
    { en: 'Independence Movement Day', ko: '삼일절', ja: '三一節', 'zh-Hans': '三一节', 'zh-Hant': '三一節' },
  ],
  ['노동절', { en: 'Labour Day', ko: '노동절', ja: 'メーデー', 'zh-Hans': '劳动节', 'zh-Hant': '勞動節' }],
  [
    '어린이날',
    { en: "Children's Day", ko: '어린이날', ja: 'こどもの日', 'zh-Hans': '儿童节', 'zh-Hant': '兒童節' },
  ],
  [
    '부처님',
    {
      en: "Buddha's Birthday",
      ko: '부처님 오신 날',
      ja: '釈迦誕生日',
      'zh-Hans': '佛诞节',
      'zh-Hant': '佛誕節',
    },
  ],
  ['현충일', { en: 'Memorial Day', ko: '현충일', ja: '顕忠日', 'zh-Hans': '显忠日', 'zh-Hant': '顯忠日' }],
  [
    '제헌절',
    { en: 'Constitution Day', ko: '제헌절', ja: '制憲節', 'zh-Hans': '制宪节', 'zh-Hant': '制憲節' },
  ],
  ['광복절', { en: 'Liberation Day', ko: '광복절', ja: '光復節', 'zh-Hans': '光复节', 'zh-Hant': '光復節' }],
  ['추석', { en: 'Chuseok', ko: '추석', ja: '秋夕', 'zh-Hans': '中秋节', 'zh-Hant': '中秋節' }],
  [
    '개천절',
    { en: 'National Foundation Day', ko: '개천절', ja: '開天節', 'zh-Hans': '开天节', 'zh-Hant': '開天節' },
  ],
  [
    '한글날',
    { en: 'Hangul Day', ko: '한글날', ja: 'ハングルの日', 'zh-Hans': '韩文日', 'zh-Hant': '韓文日' },
  ],
  [
    '기독탄신일',
    { en: 'Christmas Day', ko: '성탄절', ja: 'クリスマス', 'zh-Hans': '圣诞节', 'zh-Hant': '聖誕節' },
  ],
];

/** Returns `officialName` itself for a holiday that has no translation. */
export function translateHolidayName(officialName: string, locale: Locale): string {
  const [, name] = NAMES_BY_KEYWORD.find(([keyword]) => officialName.includes(keyword)) ?? [];
  return name?.[locale] ?? officialName;
}
