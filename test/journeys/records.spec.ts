import { recordsApi } from '@sonbit/contract/records';
import { createStaff } from '@sonbit/server/test/accounts';
import { importRecords, RECORD_FIELDS } from '@sonbit/server/test/work';
import { expect, test } from '../support/fixtures';

test('each kind of record’s alert opens its segment', async ({ app, server }) => {
  const staff = await createStaff(server);
  for (const section of Object.keys(RECORD_FIELDS)) await importRecords(server, staff, section);
  await app.open('/', staff);

  for (const [alertName, segmentName, text] of [
    [/^New report/, 'Reports', RECORD_FIELDS.reports.title],
    [/^New record/, 'Praise/Violations', RECORD_FIELDS.conductRecords.note],
    [/^New customer feedback/, 'Customer feedback', RECORD_FIELDS.feedback.comment],
    [/^New mission/, 'Missions', RECORD_FIELDS.missions.title],
  ]) {
    await app.selectTab('Alerts');
    await app.pressButton(alertName);
    await expect(app.page.getByRole('radio', { name: segmentName, checked: true })).toBeInViewport({
      ratio: 1,
    });
    await expect(app.getText(text)).toBeVisible();
  }
});

test('every segment is on screen', async ({ app, server }) => {
  await app.open('/records', await createStaff(server));
  await expect(app.getByRole('radio', 'Reports')).toBeInViewport({ ratio: 1 });
});

test('Mark done asks first, then moves the mission to Done', async ({ app, server }) => {
  const staff = await createStaff(server);
  await importRecords(server, staff, 'missions');
  await app.open('/records', staff);
  await app.getByRole('radio', 'Missions').click();
  await app.pressButton('Mark done');
  await app.getByRole('dialog').getByRole('button', { name: 'Mark done' }).click();

  await expect(app.getByRole('heading', 'Done')).toBeVisible();
  await expect(app.getButton('Mark done')).toBeHidden();
  expect((await staff.call(recordsApi.listMissions)).items).toMatchObject([{ status: 'done' }]);
});

test('a report opens in the viewer', async ({ app, server }) => {
  const staff = await createStaff(server);
  await importRecords(server, staff, 'reports');
  await app.open('/records?segment=reports', staff);
  await app.pressButton(/^Learning report/);
  await expect(app.getButton('Page 1 of 1')).toBeVisible();
});
