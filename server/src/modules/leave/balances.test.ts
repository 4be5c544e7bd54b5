import { leaveApi } from '@sonbit/contract/leave';
import { expect, it } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { importContent, runAdmin } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createStaffWithLeave, grantLeave, requestLeave, sendLeaveRequest } from '../../../test/work';

const server = setUpTestServer();

async function listBalances(staff) {
  return (await staff.call(leaveApi.listBalances)).items;
}

it('computes the remaining days as granted less used less pending', async () => {
  const staff = await createStaffWithLeave(server, { 2027: 15 });
  const { id } = await requestLeave(staff, '2027-01-11', { halfDay: true });
  await runAdmin(server, ['decide', 'leave', id, 'approved']);
  await requestLeave(staff, '2027-01-12', { end: '2027-01-13' });
  expect(await listBalances(staff)).toMatchObject([
    { year: 2027, grantedDays: 15, usedDays: 0.5, pendingDays: 2, remainingDays: 12.5 },
  ]);
});

it('refuses 3 days with 2 left, and names both numbers', async () => {
  const staff = await createStaffWithLeave(server, { 2027: 2 });
  expect((await sendLeaveRequest(staff, '2027-01-11', { end: '2027-01-13' })).json()).toEqual({
    code: 'insufficient_leave_balance',
    reason: 'Not enough annual leave: your 2027 balance has 2 left, and you asked for 3.',
  });
});

it('refuses annual leave in a year without a grant', async () => {
  const staff = await createStaffWithLeave(server, { 2026: 15 });
  expect(getOutcome(await sendLeaveRequest(staff, '2027-01-11'))).toBe('409 insufficient_leave_balance');
});

it('refuses one of four simultaneous one-day requests with 3 days left', async () => {
  const staff = await createStaffWithLeave(server, { 2027: 3 });
  const dates = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14'];
  const responses = await Promise.all(dates.map((date) => sendLeaveRequest(staff, date)));
  expect(responses.map(getOutcome).sort()).toEqual(['201', '201', '201', '409 insufficient_leave_balance']);
});

it('charges a request over New Year to each year for its own days', async () => {
  const staff = await createStaffWithLeave(server, { 2026: 2, 2027: 15 });
  await requestLeave(staff, '2026-12-30', { end: '2027-01-06' });
  expect(await listBalances(staff)).toMatchObject([
    { year: 2027, pendingDays: 3 },
    { year: 2026, pendingDays: 2 },
  ]);
});

it('does not let one year’s balance pay for another year’s days', async () => {
  const staff = await createStaffWithLeave(server, { 2026: 15, 2027: 1 });
  const response = await sendLeaveRequest(staff, '2026-12-30', { end: '2027-01-05' });
  expect(response.json().reason).toContain('your 2027 balance has 1 left');
});

it.each(['sick', 'other'])('charges nothing for %s leave', async (type) => {
  const staff = await createStaffWithLeave(server, { 2027: 1 });
  await requestLeave(staff, '2027-01-11', { end: '2027-01-15', type });
  expect(await listBalances(staff)).toMatchObject([{ remainingDays: 1 }]);
});

it('continues the list from a cursor', async () => {
  const staff = await createStaffWithLeave(server, { 2026: 11, 2027: 15 });
  const { nextCursor: cursor } = await staff.call(leaveApi.listBalances, { query: { limit: 1 } });
  expect(await staff.call(leaveApi.listBalances, { query: { cursor } })).toMatchObject({
    items: [{ year: 2026 }],
    nextCursor: null,
  });
});

it('counts imported usedDays as used', async () => {
  const staff = await createStaff(server);
  await importContent(server, {
    leaveBalances: [{ ...staff.reference, year: 2027, grantedDays: 15, usedDays: 13 }],
  });
  expect(await listBalances(staff)).toMatchObject([{ usedDays: 13, remainingDays: 2 }]);
});

it('keeps requests charged when an import changes the grant', async () => {
  const staff = await createStaffWithLeave(server, { 2027: 15 });
  await requestLeave(staff, '2027-01-11');
  await grantLeave(server, staff, { 2027: 16 });
  expect(await listBalances(staff)).toMatchObject([{ pendingDays: 1, remainingDays: 15 }]);
});

it('refuses to import a grant below the days used or pending', async () => {
  const staff = await createStaffWithLeave(server, { 2027: 15 });
  await requestLeave(staff, '2027-01-11', { end: '2027-01-13' });
  await expect(grantLeave(server, staff, { 2027: 2.5 })).rejects.toThrow('grantedDays: Must be at least 3');
});

it('reports a missing year as required', async () => {
  const leaveBalances = [{ ...(await createStaff(server)).reference, grantedDays: 15 }];
  await expect(importContent(server, { leaveBalances })).rejects.toThrow('year: This is required');
});

it('refuses to import a grant that is not a multiple of 0.5', async () => {
  await expect(createStaffWithLeave(server, { 2027: 1.3 })).rejects.toThrow('multiple of 0.5');
});
