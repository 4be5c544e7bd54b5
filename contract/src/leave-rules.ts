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
  skippedRanges: SkippedRange[];
  /** The first counted year whose public holidays are not loaded, so that its count may be too high. */
  yearWithoutHolidays: number | undefined;
}

export function getYearOfDate(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Parses and formats in the same time zone, so the zone cancels out. */
function listDates(start: IsoDate, end: IsoDate): IsoDate[] {
  const days = eachDayOfInterval({ start: parseISO(start), end: parseISO(end) });
  return days.map((day) => lightFormat(day, 'yyyy-MM-dd'));
}

function addSkippedDate(ranges: SkippedRange[], date: IsoDate, holidayName: string | null): void {
  const lastRange = ranges.at(-1);
  if (lastRange?.holidayName === holidayName && lastRange.end === addDaysToDate(date, -1))
    lastRange.end = date;
  else ranges.push({ start: date, end: date, holidayName });
}

/** Counts the work week's days from `start` to `end` inclusive, less holidays. Validate the period first. */
export function countWorkingDays(
  { start, end, halfDay }: LeavePeriod,
  calendar: LeaveCalendar,
): WorkingDayCount {
  const holidayNamesByDate = new Map(calendar.holidays.map(({ date, name }) => [date, name]));
  const workdayIndexes = calendar.workWeek.map((weekday) => WEEKDAYS.indexOf(weekday));
  const daysByYear: Record<string, number> = {};
  const skippedRanges: SkippedRange[] = [];

  for (const date of listDates(start, end)) {
    const holidayName = holidayNamesByDate.get(date) ?? null;
    if (holidayName === null && workdayIndexes.includes(getWeekdayIndex(date))) {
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
    skippedRanges,
    yearWithoutHolidays: countedYears.find((year) => !calendar.loadedYears.includes(year)),
  };
}
