import * as holidayPresets from '@hyunbinseo/holidays-kr/all';
import { leaveApi } from '@sonbit/contract/leave';
import { expect, it } from 'vitest';
import { createOrganization, createStaff } from '../../../test/accounts';
import { importContent, tryImport } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createStaffWithLeave, requestLeave, sendLeaveRequest } from '../../../test/work';
import { translateHolidayName } from './holiday-names';

const server = setUpTestServer();
const WORK_WEEKS = {
  'Mon–Fri': ['mon', 'tue', 'wed', 'thu', 'fri'],
  'Mon–Sat': ['mon', 'tue', 'wed', 'thu', 'fri', 'sat'],
};
// A Monday, in a year that no release of the holiday library will cover.
const UNLOADED_DATE = '2099-03-02';

function importHoliday(audience, date, fields = {}) {
  return importContent(server, { holidays: [{ audience, date, name: 'Closed', ...fields }] });
}

it.each([
  ['2027-09-13', '2027-09-18', 'Mon–Fri', { 2027: 2 }],
  ['2027-09-13', '2027-09-18', 'Mon–Sat', { 2027: 3 }],
  ['2027-02-05', '2027-02-10', 'Mon–Fri', { 2027: 2 }],
  ['2027-02-05', '2027-02-10', 'Mon–Sat', { 2027: 2 }],
  ['2026-12-30', '2027-01-05', 'Mon–Fri', { 2026: 2, 2027: 2 }],
  ['2026-12-30', '2027-01-05', 'Mon–Sat', { 2026: 2, 2027: 3 }],
])('counts %s to %s in a %s week as %j, with no holiday imported', async (start, end, weekName, expected) => {
  const organization = await createOrganization(server, { workWeek: WORK_WEEKS[weekName] });
  const staff = await createStaff(server, { organization });
  const { daysByYear } = await requestLeave(staff, start, { end, type: 'other' });
  expect(daysByYear).toEqual(expected);
});

it('skips the organization’s closed day', async () => {
  const staff = await createStaffWithLeave(server);
  await importHoliday(staff.organization.code, '2027-01-12');
  expect(await requestLeave(staff, '2027-01-11', { end: '2027-01-13' })).toMatchObject({ days: 2 });
});

it('counts another organization’s closed day', async () => {
  const staff = await createStaffWithLeave(server);
  await importHoliday((await createOrganization(server)).code, '2027-01-12');
  expect(await requestLeave(staff, '2027-01-12')).toMatchObject({ days: 1 });
});

it('counts a closed day again once it is archived', async () => {
  const staff = await createStaffWithLeave(server);
  await importHoliday(staff.organization.code, '2027-01-12');
  await importHoliday(staff.organization.code, '2027-01-12', { archived: true });
  expect(await requestLeave(staff, '2027-01-12')).toMatchObject({ days: 1 });
});

it('adds an imported public holiday to the built-in ones', async () => {
  const staff = await createStaffWithLeave(server);
  await importHoliday('public', '2027-09-17');
  expect(await requestLeave(staff, '2027-09-13', { end: '2027-09-17' })).toMatchObject({ days: 1 });
});

it('gives a holiday without a name a default one', async () => {
  const staff = await createStaff(server);
  await importHoliday(staff.organization.code, '2027-01-12', { name: undefined });
  const { holidays } = await staff.call(leaveApi.getCalendar, { query: { startYear: 2027 } });
  expect(holidays).toContainEqual({ date: '2027-01-12', name: 'Holiday' });
});

it('refuses a holiday without an audience', async () => {
  const { stderr } = await tryImport(server, { holidays: [{ date: '2027-01-12', name: 'Closed' }] });
  expect(stderr).toContain('audience: This is required');
});

it('refuses annual leave in a year whose public holidays are not loaded', async () => {
  const staff = await createStaffWithLeave(server, { 2099: 15 });
  expect((await sendLeaveRequest(staff, UNLOADED_DATE)).json()).toEqual({
    code: 'holidays_not_loaded',
    reason: expect.stringContaining('2099'),
  });
});

it.each(['sick', 'other'])(
  'accepts %s leave in a year whose public holidays are not loaded',
  async (type) => {
    expect(await requestLeave(await createStaff(server), UNLOADED_DATE, { type })).toMatchObject({ days: 1 });
  },
);

it('accepts annual leave once the year’s public holidays are imported', async () => {
  const staff = await createStaffWithLeave(server, { 2099: 15 });
  await importHoliday('public', '2099-01-01');
  expect(getOutcome(await sendLeaveRequest(staff, UNLOADED_DATE))).toBe('201');
});

it('does not take a closed day for the year’s public holidays', async () => {
  const staff = await createStaffWithLeave(server, { 2099: 15 });
  await importHoliday(staff.organization.code, '2099-01-02');
  expect(getOutcome(await sendLeaveRequest(staff, UNLOADED_DATE))).toBe('422 holidays_not_loaded');
});

it.each([
  ['en', 'Chuseok'],
  ['ko', '추석'],
  ['ja', '秋夕'],
  ['zh-Hans', '中秋节'],
  ['zh-Hant', '中秋節'],
])('names a public holiday in %s', async (locale, name) => {
  const staff = await createStaff(server);
  const { holidays } = await staff.call(
    leaveApi.getCalendar,
    { query: { startYear: 2027 } },
    { 'accept-language': locale },
  );
  expect(holidays).toContainEqual({ date: '2027-09-14', name });
});

it('has a translation for every holiday in the library', () => {
  const officialNames = Object.values(holidayPresets).flatMap((preset) => Object.values(preset).flat());
  expect(officialNames.filter((name) => translateHolidayName(name, 'en') === name)).toEqual([]);
});
