import { leaveApi } from '@sonbit/contract/leave';
import { setUpTestServer } from '@sonbit/server/test/set-up-test-server';
import { expect, it } from 'vitest';
import { createSampleAccounts } from '../accounts/create-accounts';
import { runWithSampleContext } from '../sample-context';
import loadWorkSamples from './load';

const server = setUpTestServer();

it.each([
  ['a week of public holidays', '2025-10-06'],
  ['the end of the holiday library’s last year', '2027-12-31'],
  ['a year that the holiday library lacks', '2099-01-01'],
])('loads the leave history in %s', async (_name, date) => {
  server.clock.setTime(`${date}T09:00:00+09:00`);
  await runWithSampleContext(server.context, async (samples) => {
    await createSampleAccounts(samples);
    await loadWorkSamples(samples);
    const staff = await samples.signIn('staff');
    expect((await staff.call(leaveApi.listRequests)).items).toHaveLength(6);
  });
});
