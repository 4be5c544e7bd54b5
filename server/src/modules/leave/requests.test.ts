import { randomUUID } from 'node:crypto';
import { leaveApi } from '@sonbit/contract/leave';
import { describe, expect, it } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { runAdmin } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createStaffWithLeave, requestLeave, sendLeaveRequest } from '../../../test/work';

const server = setUpTestServer();
const MONDAY = '2027-01-11';

describe('a new request', () => {
  it('saves a half-day as pending with 0.5 days', async () => {
    const staff = await createStaffWithLeave(server);
    expect(await requestLeave(staff, MONDAY, { halfDay: true })).toMatchObject({
      status: 'pending',
      days: 0.5,
    });
  });

  it('may be in the past', async () => {
    const staff = await createStaffWithLeave(server);
    expect(getOutcome(await sendLeaveRequest(staff, '2027-01-04'))).toBe('201');
  });

  it('ignores a status and days that the client sends', async () => {
    const staff = await createStaffWithLeave(server);
    const request = await requestLeave(staff, MONDAY, { status: 'approved', days: 0 });
    expect(request).toMatchObject({ status: 'pending', days: 1 });
  });

  it('may cover 366 days', async () => {
    const response = await sendLeaveRequest(await createStaff(server), MONDAY, {
      type: 'other',
      end: '2028-01-11',
    });
    expect(getOutcome(response)).toBe('201');
  });

  it.each([
    [{ end: '2027-01-10' }, 'on or after the start'],
    [{ end: '2027-01-12', halfDay: true }, 'the same day'],
    [{ halfDayPart: 'morning' }, 'Only a half day'],
    [{ end: '2028-01-12' }, 'at most 366 days'],
    [{ end: '2027-02-30' }, 'YYYY-MM-DD'],
    [{ reason: 'x'.repeat(501) }, 'at most 500 characters'],
    [{ reason: '\0' }, 'cannot be saved'],
  ])('refuses invalid input with its cause (%#)', async (fields, expectedReason) => {
    const response = await sendLeaveRequest(await createStaff(server), MONDAY, fields);
    expect([response.statusCode, response.json().reason]).toEqual([
      400,
      expect.stringContaining(expectedReason),
    ]);
  });

  it('is refused without a working day', async () => {
    const response = await sendLeaveRequest(await createStaffWithLeave(server), '2027-01-09', {
      end: '2027-01-10',
    });
    expect(getOutcome(response)).toBe('422 no_working_day');
  });

  it('creates one row when it is retried with the same id', async () => {
    const staff = await createStaffWithLeave(server, { 2027: 1 });
    const id = randomUUID();
    await Promise.all([requestLeave(staff, MONDAY, { id }), requestLeave(staff, MONDAY, { id })]);
    expect((await staff.call(leaveApi.listRequests)).items).toMatchObject([{ id }]);
  });
});

describe('overlap', () => {
  const day = {};
  const halfDay = { halfDay: true };
  const morning = { halfDay: true, halfDayPart: 'morning' };
  const afternoon = { halfDay: true, halfDayPart: 'afternoon' };

  it.each([
    ['a day on a day', [day], day, '409 leave_overlap'],
    ['a half-day on a day', [day], morning, '409 leave_overlap'],
    ['a day on a half-day', [morning], day, '409 leave_overlap'],
    ['an afternoon on a morning', [morning], afternoon, '201'],
    ['a morning on a morning', [morning], morning, '409 leave_overlap'],
    ['the same half-day without a part', [halfDay], halfDay, '409 leave_overlap'],
    ['an afternoon on a half-day without a part', [halfDay], afternoon, '201'],
    ['a third half-day', [halfDay, afternoon], morning, '409 leave_overlap'],
  ])('%s', async (_name, existingRequests, fields, expected) => {
    const staff = await createStaffWithLeave(server);
    for (const existingFields of existingRequests) await requestLeave(staff, MONDAY, existingFields);
    expect(getOutcome(await sendLeaveRequest(staff, MONDAY, { ...fields, type: 'sick' }))).toBe(expected);
  });

  it.each([
    ['approved', '409 leave_overlap'],
    ['rejected', '201'],
  ])('with a request that is %s answers %s', async (status, expected) => {
    const staff = await createStaffWithLeave(server);
    const { id } = await requestLeave(staff, MONDAY, { end: '2027-01-13' });
    await runAdmin(server, ['decide', 'leave', id, status]);
    expect(getOutcome(await sendLeaveRequest(staff, '2027-01-13', { end: '2027-01-14' }))).toBe(expected);
  });

  it('lets one of several simultaneous requests for a date through', async () => {
    const staff = await createStaff(server);
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => sendLeaveRequest(staff, MONDAY, { type: 'sick' })),
    );
    expect(responses.map(getOutcome).sort()).toEqual(['201', ...Array(5).fill('409 leave_overlap')]);
  });
});

describe('cancelling', () => {
  it('frees the date and the balance', async () => {
    const staff = await createStaffWithLeave(server, { 2027: 1 });
    const { id } = await requestLeave(staff, MONDAY);
    await staff.call(leaveApi.cancelRequest, { params: { id } });
    expect(getOutcome(await sendLeaveRequest(staff, MONDAY))).toBe('201');
  });

  it('succeeds when it is retried', async () => {
    const staff = await createStaffWithLeave(server);
    const { id } = await requestLeave(staff, MONDAY);
    await staff.call(leaveApi.cancelRequest, { params: { id } });
    expect(await staff.call(leaveApi.cancelRequest, { params: { id } })).toMatchObject({
      status: 'cancelled',
    });
  });

  it.each(['approved', 'rejected'])('is refused once the request is %s', async (status) => {
    const staff = await createStaffWithLeave(server);
    const { id } = await requestLeave(staff, MONDAY);
    await runAdmin(server, ['decide', 'leave', id, status]);
    expect(getOutcome(await staff.send(leaveApi.cancelRequest, { params: { id } }))).toBe(
      '409 leave_not_pending',
    );
  });
});

describe('the history', () => {
  it.each([
    [2026, ['2026-12-30']],
    [2027, [MONDAY, '2026-12-30']],
    [2028, []],
  ])('of %i lists the requests that touch that year', async (year, expectedStarts) => {
    const staff = await createStaff(server);
    await requestLeave(staff, '2026-12-30', { end: '2027-01-05', type: 'other' });
    await requestLeave(staff, MONDAY, { type: 'other' });
    const { items } = await staff.call(leaveApi.listRequests, { query: { year } });
    expect(items.map(({ start }) => start)).toEqual(expectedStarts);
  });

  it('continues from a cursor', async () => {
    const staff = await createStaffWithLeave(server);
    for (const date of [MONDAY, '2027-01-12', '2027-01-13']) await requestLeave(staff, date);
    const { nextCursor: cursor } = await staff.call(leaveApi.listRequests, { query: { limit: 2 } });
    expect(await staff.call(leaveApi.listRequests, { query: { cursor } })).toMatchObject({
      items: [{ start: MONDAY }],
      nextCursor: null,
    });
  });
});

it.each(['getRequest', 'cancelRequest'])('%s does not find a colleague’s request', async (endpointName) => {
  const staff = await createStaffWithLeave(server);
  const colleague = await createStaff(server, { organization: staff.organization });
  const { id } = await requestLeave(staff, MONDAY);
  expect(getOutcome(await colleague.send(leaveApi[endpointName], { params: { id } }))).toBe('404 not_found');
});
