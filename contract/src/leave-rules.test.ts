import { afterEach, expect, it, vi } from 'vitest';
import { countWorkingDays } from './leave-rules';

const calendar = {
  workWeek: ['mon', 'tue', 'wed', 'thu', 'fri'],
  holidays: ['2027-09-14', '2027-09-15', '2027-09-16'].map((date) => ({ date, name: 'Chuseok' })),
  loadedYears: [2027],
};

function countPeriod(start, end, halfDay = false) {
  return countWorkingDays({ start, end, halfDay }, calendar);
}

afterEach(() => vi.unstubAllEnvs());

it('counts a half-day as 0.5', () => {
  expect(countPeriod('2027-09-13', '2027-09-13', true).days).toBe(0.5);
});

it('counts nothing for a half-day on a holiday', () => {
  expect(countPeriod('2027-09-14', '2027-09-14', true).days).toBe(0);
});

it('groups consecutive skipped dates that have the same cause', () => {
  expect(countPeriod('2027-09-13', '2027-09-25').skippedRanges).toEqual([
    { start: '2027-09-14', end: '2027-09-16', holidayName: 'Chuseok' },
    { start: '2027-09-18', end: '2027-09-19', holidayName: null },
    { start: '2027-09-25', end: '2027-09-25', holidayName: null },
  ]);
});

it('reports a counted year whose public holidays are not loaded', () => {
  expect(countPeriod('2027-12-31', '2028-01-03').yearWithoutHolidays).toBe(2028);
});

it('needs no holidays for a year in which the period has only a weekend', () => {
  expect(countPeriod('2027-12-31', '2028-01-02').yearWithoutHolidays).toBeUndefined();
});

// Santiago and Havana change to daylight-saving time at midnight, so one of their days has no 00:00.
it.each(['Asia/Seoul', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago', 'America/Havana'])(
  'counts a whole year alike in UTC and in %s',
  (timeZone) => {
    vi.stubEnv('TZ', 'UTC');
    const expected = countPeriod('2027-01-01', '2028-01-01');
    vi.stubEnv('TZ', timeZone);
    expect(new Date('2027-01-01').getTimezoneOffset()).not.toBe(0);
    expect(countPeriod('2027-01-01', '2028-01-01')).toEqual(expected);
  },
);
