import { expect, test } from 'vitest';
import { getMonthStart, listWeeksOfMonth } from './dates';

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-15', -1, '2026-12-01'],
  ['2028-02-29', 12, '2029-02-01'],
])('%s moved by %i months starts on %s', (date, monthOffset, monthStart) => {
  expect(getMonthStart(date, monthOffset)).toBe(monthStart);
});

test.each([
  ['2027-02-10', 4, '2027-02-01', '2027-02-28'],
  ['2027-05-31', 6, '2027-04-26', '2027-06-06'],
])('the month of %s spans %i whole weeks', (date, weekCount, firstMonday, lastSunday) => {
  const dates = listWeeksOfMonth(date).flat();
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([weekCount * 7, firstMonday, lastSunday]);
});
