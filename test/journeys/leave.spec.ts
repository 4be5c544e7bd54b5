import { leaveApi } from '@sonbit/contract/leave';
import { runAdmin } from '@sonbit/server/test/admin';
import { createStaffWithLeave, requestLeave, setSchedule } from '@sonbit/server/test/work';
import { pickDate } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { dropNextResponse } from '../support/network';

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

test('shows the count and the skipped days before sending', async ({ app, server }) => {
  server.clock.setTime('2027-09-01T10:00:00+09:00');
  await app.open('/leave-requests/new', await createStaffWithLeave(server));
  await pickDate(app, 'Start', '2027-09-13');
  await pickDate(app, 'End', '2027-09-20');

  await expect(app.getByRole('group', 'Working days: 3')).toBeVisible();
  await expect(
    app.getText(/^Not counted: Sep 14 – .*16 \(Chuseok\), Sep 18 – .*19 \(day off\)$/),
  ).toBeVisible();
});

test('rostered staff take sick leave on a Sunday', async ({ app, server }) => {
  const staff = await createStaffWithLeave(server);
  await setSchedule(server, staff, { own: { rostered: true } });
  await app.open('/leave-requests/new', staff);
  await app.getByRole('radio', 'Sick').click();
  await pickDate(app, 'Start', '2027-01-10');
  await app.getByRole('checkbox', 'Sunday, January 10, 2027').click();
  await app.pressButton('Send request');

  await expect(app.getButton('Jan 10 Sick · 1 day Pending')).toBeVisible();
});

test('a refusal clears when the dates change, and the corrected request is sent', async ({ app, server }) => {
  await app.open('/leave-requests/new', await createStaffWithLeave(server));
  await pickDate(app, 'Start', '2027-01-10');
  await app.pressButton('Send request');
  await expect(app.getByRole('alert')).toHaveText('There is no working day in these dates');
  await pickDate(app, 'Start', '2027-01-11');
  await expect(app.getButton('End: Mon, Jan 11')).toBeVisible();
  await expect(app.getByRole('alert')).toBeHidden();
  await app.pressButton('Send request');

  await expect(app.getButton('Jan 11 Annual · 1 day Pending')).toBeVisible();
});

test('says that an edit made after a lost response was not applied', async ({ app, page, server }) => {
  await app.open('/leave-requests/new', await createStaffWithLeave(server));
  await dropNextResponse(page, '/leave-requests');
  await pickDate(app, 'Start', '2027-01-11');
  await app.pressButton('Send request');
  await app.getButton('Retry').waitFor();
  await pickDate(app, 'End', '2027-01-12');
  await app.pressButton('Send request');

  await expect(app.getText(/^Your request had already arrived/)).toBeVisible();
  await expect(app.getButton('Jan 11 Annual · 1 day Pending')).toBeVisible();
});

test('moves the end to the start when Half day is turned on', async ({ app, server }) => {
  await app.open('/leave-requests/new', await createStaffWithLeave(server));
  await pickDate(app, 'Start', '2027-01-11');
  await pickDate(app, 'End', '2027-01-13');
  await app.getByRole('switch', /^Half day/).click();
  await expect(app.getButton('End: Mon, Jan 11')).toBeVisible();
});

test('blocks a request while offline', async ({ app, server }) => {
  await app.open('/leave-requests/new', await createStaffWithLeave(server));
  await pickDate(app, 'Start', '2027-01-11');
  await app.goOffline();
  await app.pressButton('Send request');

  await expect(app.getByRole('alert')).toContainText("You're offline");
  expect(app.apiRequests).not.toContain('POST /leave-requests');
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

test('the history shows each year’s own balance and requests', async ({ app, server }) => {
  const staff = await createStaffWithLeave(server, { 2026: 11, 2027: 15 });
  await requestLeave(staff, '2026-11-02');
  await app.open('/leave-requests', staff);
  await expect(app.getText('No leave requests in 2027')).toBeVisible();
  await app.pressButton('Previous year');

  await expect(app.getByRole('group', 'Days left: 10')).toBeVisible();
  await expect(app.getButton(/^Nov 2, 2026/)).toBeVisible();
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
