import { randomUUID } from 'node:crypto';
import { alertsApi } from '@sonbit/contract/alerts';
import { leaveApi } from '@sonbit/contract/leave';
import { describe, expect, it } from 'vitest';
import { runAdmin } from '../../../test/admin';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createStaffWithLeave, requestLeave } from '../../../test/work';

const server = setUpTestServer();

async function createPendingRequest() {
  const staff = await createStaffWithLeave(server);
  const { id } = await requestLeave(staff, '2027-01-11', { end: '2027-01-12', reason: 'Moving house' });
  return { staff, id };
}

it('lists only the requests that wait for a decision', async () => {
  const { staff, id } = await createPendingRequest();
  const decidedRequest = await requestLeave(staff, '2027-01-13');
  await runAdmin(server, ['decide', 'leave', decidedRequest.id, 'approved']);
  const { stdout } = await runAdmin(server, ['list', 'leave', '--json']);
  expect(JSON.parse(stdout)).toMatchObject([{ id, staff: staff.account.authSubject, days: 2 }]);
});

it('shows the reason and the balance', async () => {
  const { id } = await createPendingRequest();
  const { stdout } = await runAdmin(server, ['show', 'leave', id, '--json']);
  expect(JSON.parse(stdout)).toMatchObject({
    reason: 'Moving house',
    balances: [{ year: 2027, remainingDays: 13 }],
  });
});

it('gives the staff member the reason for a rejection', async () => {
  const { staff, id } = await createPendingRequest();
  await runAdmin(server, ['decide', 'leave', id, 'rejected', '--reason', 'Short-staffed']);
  expect(await staff.call(leaveApi.getRequest, { params: { id } })).toMatchObject({
    status: 'rejected',
    decisionReason: 'Short-staffed',
  });
});

it.each(['approved', 'rejected'])('sends one work alert when a request is %s twice', async (status) => {
  const { staff, id } = await createPendingRequest();
  await runAdmin(server, ['decide', 'leave', id, status]);
  await runAdmin(server, ['decide', 'leave', id, status]);
  expect((await staff.call(alertsApi.listAlerts)).items).toMatchObject([
    {
      category: 'work',
      kind: `leave_${status}`,
      dates: { type: 'leave', start: '2027-01-11', end: '2027-01-12' },
      targetRoute: `/leave-requests/${id}`,
    },
  ]);
});

it('refuses to approve a cancelled request', async () => {
  const { staff, id } = await createPendingRequest();
  await staff.call(leaveApi.cancelRequest, { params: { id } });
  const { exitCode, stderr } = await runAdmin(server, ['decide', 'leave', id, 'approved']);
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('from cancelled to approved')]);
});

it('refuses an unknown id', async () => {
  const { exitCode, stderr } = await runAdmin(server, ['decide', 'leave', randomUUID(), 'approved']);
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('not found')]);
});

describe('withdrawing approved leave', () => {
  async function withdrawApprovedRequest() {
    const { staff, id } = await createPendingRequest();
    await runAdmin(server, ['decide', 'leave', id, 'approved']);
    await runAdmin(server, ['decide', 'leave', id, 'cancelled']);
    return staff;
  }

  it('returns the days', async () => {
    const staff = await withdrawApprovedRequest();
    expect((await staff.call(leaveApi.listBalances)).items).toMatchObject([
      { usedDays: 0, remainingDays: 15 },
    ]);
  });

  it('frees the dates', async () => {
    const staff = await withdrawApprovedRequest();
    expect(await requestLeave(staff, '2027-01-11')).toMatchObject({ status: 'pending' });
  });

  it('alerts the staff member', async () => {
    const staff = await withdrawApprovedRequest();
    const { items } = await staff.call(alertsApi.listAlerts);
    expect(items.map(({ title }) => title)).toContain('Approved leave withdrawn');
  });
});
