import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, getWeekdayIndex, type IsoDate, WEEKDAYS } from './dates';
import type { LeaveCalendar } from './leave';

export const HALF_DAY = 0.5;

export interface LeavePeriod {
  start: IsoDate;
  end: IsoDate;
  halfDay: boolean;
  /** A rostered person's own dates, which replace the work week and the holidays. */
  workingDates?: IsoDate[];
}

/** Consecutive dates that are not counted, for one cause. */
export interface SkippedRange {
  start: IsoDate;
  end: IsoDate;
  /** Null for days outside the work week. */
  holidayName: string | null;
}

export interface WorkingDayCount {
  days: number;
  /** The share of `days` in each calendar year that has a working day. */
  daysByYear: Record<string, number>;
  /** In ascending order. */
  countedDates: IsoDate[];
  skippedRanges: SkippedRange[];
  /** The first counted year whose public holidays are not loaded, so that its count may be too high. */
  yearWithoutHolidays: number | undefined;
}

export function getYearOfDate(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Parses and formats in the same time zone, so the zone cancels out. */
export function listDates(start: IsoDate, end: IsoDate): IsoDate[] {
  const days = eachDayOfInterval({ start: parseISO(start), end: parseISO(end) });
  return days.map((day) => lightFormat(day, 'yyyy-MM-dd'));
}

function addSkippedDate(ranges: SkippedRange[], date: IsoDate, holidayName: string | null): void {
  const lastRange = ranges.at(-1);
  if (lastRange?.holidayName === holidayName && lastRange.end === addDaysToDate(date, -1))
    lastRange.end = date;
  else ranges.push({ start: date, end: date, holidayName });
}

/** Of two holidays on one date, the later in `calendar` gives the name. */
export function getHolidayNamesByDate(calendar: LeaveCalendar): Map<IsoDate, string> {
  return new Map(calendar.holidays.map(({ date, name }) => [date, name]));
}

export function isInWorkWeek(date: IsoDate, { workWeek }: LeaveCalendar): boolean {
  return workWeek.some((weekday) => WEEKDAYS.indexOf(weekday) === getWeekdayIndex(date));
}

/**
 * Counts `workingDates`, or else the work week's days from `start` to `end` inclusive, less holidays.
 * Validate the period first.
 */
export function countWorkingDays(
  { start, end, halfDay, workingDates }: LeavePeriod,
  calendar: LeaveCalendar,
): WorkingDayCount {
  const holidayNamesByDate = getHolidayNamesByDate(calendar);
  const daysByYear: Record<string, number> = {};
  const countedDates: IsoDate[] = [];
  const skippedRanges: SkippedRange[] = [];

  for (const date of listDates(start, end)) {
    const holidayName = holidayNamesByDate.get(date) ?? null;
    const isUsualWorkday = holidayName === null && isInWorkWeek(date, calendar);
    if (workingDates ? workingDates.includes(date) : isUsualWorkday) {
      countedDates.push(date);
      const year = getYearOfDate(date);
      daysByYear[year] = (daysByYear[year] ?? 0) + (halfDay ? HALF_DAY : 1);
    } else {
      addSkippedDate(skippedRanges, date, holidayName);
    }
  }

  const countedYears = Object.keys(daysByYear).map(Number);
  return {
    days: Object.values(daysByYear).reduce((sum, days) => sum + days, 0),
    daysByYear,
    countedDates,
    skippedRanges,
    yearWithoutHolidays: countedYears.find((year) => !calendar.loadedYears.includes(year)),
  };
}
