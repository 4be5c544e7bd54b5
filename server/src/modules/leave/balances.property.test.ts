import { addDaysToDate } from '@sonbit/contract/dates';
import { leaveApi } from '@sonbit/contract/leave';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runAdmin } from '../../../test/admin';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createStaffWithLeave, sendLeaveRequest } from '../../../test/work';

const server = setUpTestServer();
const GRANTED_DAYS = { 2026: 2.5, 2027: 3 };
const FIRST_DATE = '2026-12-28';
// Listed literally, so that the expected charges do not come from the rule under test.
const WORKING_DATES = [
  ...['28', '29', '30', '31'].map((day) => `2026-12-${day}`),
  ...['04', '05', '06', '07', '08', '11', '12', '13'].map((day) => `2027-01-${day}`),
];

const operationArbitrary = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({
      action: fc.constant('request'),
      type: fc.constantFrom('annual', 'annual', 'annual', 'sick'),
      startOffset: fc.nat(11),
      length: fc.constantFrom('half', 1, 1, 2, 6),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ action: fc.constantFrom('cancelled', 'approved', 'rejected'), index: fc.nat() }),
  },
);
// The operations of one batch run concurrently.
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 3,
  maxLength: 8,
});

async function runOperation(staff, history, { action, type, startOffset, length, index }) {
  if (action === 'request') {
    const start = addDaysToDate(FIRST_DATE, startOffset);
    const period = length === 'half' ? { halfDay: true } : { end: addDaysToDate(start, length - 1) };
    expect((await sendLeaveRequest(staff, start, { type, ...period })).statusCode).toBeLessThan(500);
    return;
  }
  if (history.length === 0) return;
  const { id } = history[index % history.length];
  if (action === 'cancelled') await staff.send(leaveApi.cancelRequest, { params: { id } });
  else await runAdmin(server, ['decide', 'leave', id, action]);
}

function sumAnnualDays(history, year, status) {
  const dates = WORKING_DATES.filter((date) => date.startsWith(year));
  return history
    .filter((request) => request.type === 'annual' && request.status === status)
    .map(
      ({ start, end, halfDay }) =>
        dates.filter((date) => start <= date && date <= end).length * (halfDay ? 0.5 : 1),
    )
    .reduce((sum, days) => sum + days, 0);
}

function expectBalanceToMatchHistory(balance, history) {
  const usedDays = sumAnnualDays(history, balance.year, 'approved');
  const pendingDays = sumAnnualDays(history, balance.year, 'pending');
  const remainingDays = GRANTED_DAYS[balance.year] - usedDays - pendingDays;
  expect(balance).toMatchObject({ usedDays, pendingDays, remainingDays });
  expect(remainingDays).toBeGreaterThanOrEqual(0);
}

it('no order of requests, cancellations and decisions overdraws a balance or contradicts the history', async () => {
  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const staff = await createStaffWithLeave(server, GRANTED_DAYS);
    let history = [];
    for (const batch of batches) {
      await Promise.all(batch.map((operation) => runOperation(staff, history, operation)));
      history = (await staff.call(leaveApi.listRequests, { query: { limit: 100 } })).items;
      const { items: balances } = await staff.call(leaveApi.listBalances);
      expect(balances).toHaveLength(2);
      for (const balance of balances) expectBalanceToMatchHistory(balance, history);
    }
  });
  await fc.assert(property, { seed: 20270108, numRuns: 25 });
});
