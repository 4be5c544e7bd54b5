import { WEEKDAYS } from '@sonbit/contract/dates';
import { leaveApi } from '@sonbit/contract/leave';
import { describe, expect, it } from 'vitest';
import { importContent, runAdmin } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createStaffWithLeave, requestLeave, sendLeaveRequest, setSchedule } from '../../../test/work';

const server = setUpTestServer();
const MONDAY = '2027-04-05';
const SUNDAY = '2027-04-11';
const FIVE_DAY_WEEK = WEEKDAYS.slice(0, 5);

async function createScheduledStaff(schedule) {
  const staff = await createStaffWithLeave(server);
  await setSchedule(server, staff, schedule);
  return staff;
}

function getCalendar(staff) {
  return staff.call(leaveApi.getCalendar, { query: { startYear: 2027 } });
}

describe('an own work week', () => {
  const schedule = { organization: { workWeek: WEEKDAYS.slice(0, 6) }, own: { workWeek: FIVE_DAY_WEEK } };

  it('replaces the organization’s', async () => {
    const staff = await createScheduledStaff(schedule);
    expect(await requestLeave(staff, MONDAY, { end: '2027-04-10' })).toMatchObject({
      days: 5,
      workingDates: null,
    });
  });

  it('is removed by null', async () => {
    const staff = await createScheduledStaff(schedule);
    await setSchedule(server, staff, { own: { workWeek: null } });
    expect(await requestLeave(staff, MONDAY, { end: '2027-04-10' })).toMatchObject({ days: 6 });
  });

  it('is read from one spreadsheet cell', async () => {
    const staff = await createStaffWithLeave(server);
    const { organization, staffId } = staff.reference;
    const csv = `organization,staffId,displayName,workWeek,rostered\n${organization},${staffId},Nurse,"Tue, wed sat",true\n`;
    await importContent(server, { staff: 'roster.csv' }, { 'roster.csv': csv });
    expect(await getCalendar(staff)).toMatchObject({ workWeek: ['tue', 'wed', 'sat'], rostered: true });
  });
});

describe('rostered staff', () => {
  const schedule = { organization: { rostered: true } };

  it('are charged the marked days of a week in a hospital that is open every day', async () => {
    const staff = await createScheduledStaff({ organization: { rostered: true, workWeek: WEEKDAYS } });
    const workingDates = [MONDAY, '2027-04-07', '2027-04-08', '2027-04-10', SUNDAY];
    expect(await requestLeave(staff, MONDAY, { end: SUNDAY, workingDates })).toMatchObject({
      days: 5,
      workingDates,
    });
  });

  it.each([
    ['sick', 'a Sunday', SUNDAY],
    ['annual', 'a public holiday', '2027-05-01'],
  ])('can take %s leave on %s', async (type, _description, date) => {
    const staff = await createScheduledStaff(schedule);
    expect(await requestLeave(staff, date, { type, workingDates: [date] })).toMatchObject({ days: 1 });
  });

  it('are charged their usual week without workingDates', async () => {
    const staff = await createScheduledStaff(schedule);
    expect(await requestLeave(staff, MONDAY, { end: SUNDAY })).toMatchObject({ days: 5 });
  });

  it('are charged once for a repeated date', async () => {
    const staff = await createScheduledStaff(schedule);
    const request = await requestLeave(staff, MONDAY, {
      end: SUNDAY,
      workingDates: [SUNDAY, MONDAY, SUNDAY],
    });
    expect(request).toMatchObject({ days: 2, workingDates: [MONDAY, SUNDAY] });
  });

  it.each([
    [[], '422 no_working_day'],
    [[SUNDAY], '400 invalid_request'],
  ])('cannot mark %j for a Monday', async (workingDates, expected) => {
    const staff = await createScheduledStaff(schedule);
    expect(getOutcome(await sendLeaveRequest(staff, MONDAY, { workingDates }))).toBe(expected);
  });

  it('show the marked dates to the operator', async () => {
    const staff = await createScheduledStaff(schedule);
    const { id } = await requestLeave(staff, MONDAY, { end: SUNDAY, workingDates: [SUNDAY] });
    const { stdout } = await runAdmin(server, ['show', 'leave', id, '--json']);
    expect(JSON.parse(stdout).workingDates).toEqual([SUNDAY]);
  });
});

it.each([
  ['by default', {}],
  ['in a rostered organization', { organization: { rostered: true }, own: { rostered: false } }],
])('refuses workingDates from staff who are not rostered, %s', async (_description, schedule) => {
  const staff = await createScheduledStaff(schedule);
  const response = await sendLeaveRequest(staff, MONDAY, { end: SUNDAY, workingDates: [MONDAY] });
  expect(getOutcome(response)).toBe('422 not_rostered');
});
