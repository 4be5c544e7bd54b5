import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';
import { withMessage } from './validation';
import { VALIDATION_MESSAGES } from './validation-messages';

/** The time zone of training, jobs, leave and ID cards. */
export const SERVICE_TIME_ZONE = 'Asia/Seoul';

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

export const YEAR_RANGE = { minimum: 1900, maximum: 2999 };
const yearRangeMessage = withMessage(VALIDATION_MESSAGES.yearRange, YEAR_RANGE);

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= YEAR_RANGE.minimum && year <= YEAR_RANGE.maximum;
}

/** ISO 8601 allows offsets up to 23:59. No zone exceeds 14 hours, and PostgreSQL rejects 16. */
function hasRealOffset(timestamp: string): boolean {
  return !/[+-](1[5-9]|2\d):\d\d$/.test(timestamp);
}

export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, yearRangeMessage);
// Nanoseconds with an offset. PostgreSQL fails on much longer fractions.
const MAX_TIMESTAMP_LENGTH = '2027-02-13T10:00:00.123456789+09:00'.length;

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .max(MAX_TIMESTAMP_LENGTH)
  .refine(hasSupportedYear, yearRangeMessage)
  .refine(hasRealOffset);

// Constructing a formatter costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  const formatter =
    formattersByTimeZone.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formattersByTimeZone.set(cacheKey, formatter);
  return formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getDateFormatter(timeZone);
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export function getDateInTimeZone(instant: Date, timeZone: string): IsoDate {
  const [month, day, year] = getDateFormatter(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function getServiceDate(instant: Date): IsoDate {
  return getDateInTimeZone(instant, SERVICE_TIME_ZONE);
}

/** Seoul has no daylight saving time, so its offset is constant. */
export function getServiceDayStart(date: IsoDate): Date {
  return new Date(`${date}T00:00:00+09:00`);
}

// A date-only string parses as UTC midnight, so the arithmetic below has no daylight-saving gaps.

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export const weekdaySchema = z.enum(WEEKDAYS);
export type Weekday = z.infer<typeof weekdaySchema>;

/** Returns the index into `WEEKDAYS`: 0 for Monday. */
export function getWeekdayIndex(date: IsoDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekStart(date: IsoDate): IsoDate {
  return addDaysToDate(date, -getWeekdayIndex(date));
}

/** Returns the first day of the month that is `monthOffset` months from `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const instant = new Date(date);
  instant.setUTCMonth(instant.getUTCMonth() + monthOffset, 1);
  return instant.toISOString().slice(0, 10);
}

/** Lists every Monday-to-Sunday week that has a day in the month of `date`. */
export function listWeeksOfMonth(date: IsoDate): IsoDate[][] {
  const firstMonday = getWeekStart(getMonthStart(date));
  const weekCount = Math.ceil(countDaysBetween(firstMonday, getMonthStart(date, 1)) / WEEKDAYS.length);
  return Array.from({ length: weekCount }, (_, week) =>
    WEEKDAYS.map((_, weekday) => addDaysToDate(firstMonday, week * WEEKDAYS.length + weekday)),
  );
}
