import { createStaff } from '@sonbit/server/test/accounts';
import { setFeatureFlags } from '@sonbit/server/test/work';
import { expect, test } from '../support/fixtures';

test('acceptance check 1: with leave off, the Work tab shows no leave section', async ({ app, server }) => {
  const staff = await createStaff(server);
  await setFeatureFlags(server, staff, { leave: false });
  await app.open('/');
  await app.signIn(staff);
  await app.selectTab('Work');

  await expect(app.getText('No documents yet')).toBeVisible();
  await expect(app.getText(/leave|New request/i)).toHaveCount(0);
  expect(app.apiRequests.filter((request) => request.includes('/leave'))).toEqual([]);
});
