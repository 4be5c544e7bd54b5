import { countDaysBetween, type IsoDate } from '@sonbit/contract/dates';
import type { Locale } from '@sonbit/contract/locale';
import i18next from 'i18next';
import { getCurrentTime, getDeviceTimeZone, getLocalDate, getLocalToday } from './clock';
import { useLocale } from './i18n';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 ** 2;
const TEN_THOUSAND = 10_000;
const TEN_THOUSAND_WON_UNITS: Partial<Record<Locale, string>> = {
  ko: '만원',
  ja: '万ウォン',
  'zh-Hans': ' 万韩元',
  'zh-Hant': ' 萬韓元',
};
const MONTH_AND_DAY = { month: 'short', day: 'numeric' } as const;

/** Date formats add the year when it is not the current one. */
export interface Formatter {
  /** "Jan 4" */
  formatDate(date: IsoDate): string;
  /** "Mon, Jan 4" */
  formatDateWithWeekday(date: IsoDate): string;
  /** Any other date format. */
  formatDateWith(date: IsoDate, options: Intl.DateTimeFormatOptions): string;
  /** "Jan 4 – Jan 6", or one date when both are equal. */
  formatDateRange(start: IsoDate, end: IsoDate): string;
  /** "14:05", in the device's time zone unless `timeZone` is given. */
  formatTime(timestamp: string, timeZone?: string): string;
  /** "Today", "Yesterday" or the date, in the device's time zone. */
  formatRelativeDay(timestamp: string): string;
  formatNumber(value: number): string;
  formatWon(amount: number): string;
  /** Like `formatWon`, but in units of 10,000 where that is exact and the language has them. */
  formatCompactWon(amount: number): string;
  formatBytes(byteCount: number): string;
}

// Constructing an Intl formatter is slow on Hermes, so each one is created once.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();
const formattersByLocale = new Map<Locale, Formatter>();

function formatInstant(locale: Locale, isoText: string, options: Intl.DateTimeFormatOptions): string {
  const cacheKey = JSON.stringify([locale, options]);
  const format = dateTimeFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  dateTimeFormats.set(cacheKey, format);
  return format.format(new Date(isoText));
}

function createFormatter(locale: Locale): Formatter {
  const t = i18next.getFixedT(locale);
  const { format: formatNumber } = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const formatWon: Formatter['formatWon'] = (amount) => t('common.won', { amount: formatNumber(amount) });

  // A date-only string parses as UTC midnight.
  const formatDateWith: Formatter['formatDateWith'] = (date, options) =>
    formatInstant(locale, date, { ...options, timeZone: 'UTC' });

  function formatShortDate(date: IsoDate, weekday?: 'short'): string {
    const year = date.startsWith(String(getCurrentTime().getFullYear())) ? undefined : 'numeric';
    return formatDateWith(date, { ...MONTH_AND_DAY, year, weekday });
  }

  /** A shared year is written once: last in English, and first in the other languages. */
  function formatDateRange(start: IsoDate, end: IsoDate): string {
    if (start === end) return formatShortDate(start);
    const isSameYear = start.slice(0, 4) === end.slice(0, 4);
    const dateWithoutYear = isSameYear && (locale === 'en' ? start : end);
    return [start, end]
      .map((date) => (date === dateWithoutYear ? formatDateWith(date, MONTH_AND_DAY) : formatShortDate(date)))
      .join(' – ');
  }

  return {
    formatDateWith,
    formatNumber,
    formatDate: (date) => formatShortDate(date),
    formatDateWithWeekday: (date) => formatShortDate(date, 'short'),
    formatDateRange,
    formatTime: (timestamp, timeZone = getDeviceTimeZone()) =>
      formatInstant(locale, timestamp, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone }),
    formatRelativeDay(timestamp) {
      const date = getLocalDate(new Date(timestamp));
      const ageInDays = countDaysBetween(date, getLocalToday());
      if (ageInDays === 0) return t('common.today');
      return ageInDays === 1 ? t('common.yesterday') : formatShortDate(date);
    },
    formatWon,
    formatCompactWon(amount) {
      const unit = TEN_THOUSAND_WON_UNITS[locale];
      const isExact = amount > 0 && amount % TEN_THOUSAND === 0;
      return unit && isExact ? formatNumber(amount / TEN_THOUSAND) + unit : formatWon(amount);
    },
    formatBytes: (byteCount) =>
      byteCount < BYTES_PER_MB
        ? `${formatNumber(Math.ceil(byteCount / BYTES_PER_KB))}\u00a0KB`
        : `${formatNumber(byteCount / BYTES_PER_MB)}\u00a0MB`,
  };
}

export function getFormatter(locale: Locale): Formatter {
  const formatter = formattersByLocale.get(locale) ?? createFormatter(locale);
  formattersByLocale.set(locale, formatter);
  return formatter;
}

export function useFormatter(): Formatter {
  return getFormatter(useLocale());
}

/** "5:40", or "1:05:40" from one hour. */
export function formatDuration(totalSeconds: number): string {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(Math.floor(totalSeconds) % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Joins the parts of a caption, skipping absent ones. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
