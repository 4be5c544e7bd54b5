import { leaveApi } from '@sonbit/contract/leave';
import { runAdmin } from '@sonbit/server/test/admin';
import { createStaffWithLeave, requestLeave } from '@sonbit/server/test/work';
import { pickDate } from '../support/calendar';
import { expect, test } from '../support/fixtures';

test('acceptance check 8: leave over the balance is refused, and the form keeps its input', async ({
  app,
  server,
}) => {
  const staff = await createStaffWithLeave(server, { 2027: 2 });
  await app.open('/work', staff);
  await expect(app.getByRole('group', 'Days left: 2')).toBeVisible();
  await app.pressButton('New request');
  await pickDate(app, 'Start', '2027-01-11');
  await pickDate(app, 'End', '2027-01-13');
  await app.fillFields({ Reason: 'Visiting family' });
  await app.pressButton('Send request');

  await expect(app.getByRole('alert')).toHaveText(
    'Not enough annual leave: your 2027 balance has 2 left, and you asked for 3.',
  );
  await expect(app.getButton('Start: Mon, Jan 11')).toBeVisible();
  await expect(app.getButton('End: Wed, Jan 13')).toBeVisible();
  await expect(app.getField('Reason')).toHaveValue('Visiting family');
  expect((await staff.call(leaveApi.listRequests)).items).toEqual([]);
});

test('acceptance check 9: a half-day saves as pending with 0.5 days', async ({ app, server }) => {
  const staff = await createStaffWithLeave(server);
  await app.open('/work', staff);
  await app.pressButton('New request');
  await pickDate(app, 'Start', '2027-01-11');
  await app.getByRole('switch', /^Half day/).click();
  await app.pressButton('Send request');

  await expect(app.getText('Leave request sent')).toBeVisible();
  await expect(app.getButton('Jan 11 Annual · Half day · Morning Pending')).toBeVisible();
  await expect(app.getByRole('group', 'Pending: 0.5')).toBeVisible();
  expect((await staff.call(leaveApi.listRequests)).items).toMatchObject([
    { start: '2027-01-11', end: '2027-01-11', status: 'pending', days: 0.5 },
  ]);
});

test('cancelling a pending request returns its days to the balance', async ({ app, server }) => {
  const staff = await createStaffWithLeave(server, { 2027: 15 });
  await requestLeave(staff, '2027-01-11');
  await app.open('/work', staff);
  await expect(app.getByRole('group', 'Days left: 14')).toBeVisible();
  await app.pressButton(/^Jan 11/);
  await app.pressButton('Cancel request');
  await app.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();
  await expect(app.getText('Cancelled')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getByRole('group', 'Days left: 15')).toBeVisible();
});

test('a rejection’s alert opens the request with its reason', async ({ app, server }) => {
  const staff = await createStaffWithLeave(server);
  const { id } = await requestLeave(staff, '2027-01-11');
  await runAdmin(server, ['decide', 'leave', id, 'rejected', '--reason', 'Two nurses are away']);
  await app.open('/alerts', staff);
  await app.pressButton(/^Leave rejected/);

  await expect(app.getText('Two nurses are away')).toBeVisible();
  await expect(app.getButton('Cancel request')).toBeHidden();
});

test.describe('on a device outside Korea', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the form says that its dates are in KST', async ({ app, server }) => {
    await app.open('/leave-requests/new', await createStaffWithLeave(server));
    await expect(app.getText(/\(KST\)/)).toBeVisible();
  });

  test('a request shows when it was made in KST', async ({ app, server }) => {
    const staff = await createStaffWithLeave(server);
    const { id } = await requestLeave(staff, '2027-01-11');
    await app.open(`/leave-requests/${id}`, staff);
    await expect(app.getText(/^Jan 8 · 10:\d\d$/)).toBeVisible();
  });
});
