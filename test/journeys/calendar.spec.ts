import { createStaff } from '@sonbit/server/test/accounts';
import { pickDate } from '../support/calendar';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, server }) => {
  server.clock.setTime('2027-03-10T10:00:00+09:00');
  await app.open('/leave-requests/new', await createStaff(server));
});

test('picks a January date when the value is in another month', async ({ app }) => {
  await pickDate(app, 'Start', '2027-03-31');
  await pickDate(app, 'Start', '2027-01-11');
  await expect(app.getButton('Start: Mon, Jan 11')).toBeVisible();
});

test('disables every day of a month before the minimum date', async ({ app }) => {
  await pickDate(app, 'Start', '2027-03-15');
  await app.pressButton(/^End: /);
  await app.pressButton('Previous month');
  await expect(app.page.getByRole('button', { name: 'February', disabled: true })).toHaveCount(28);
});

for (const timezoneId of ['Pacific/Kiritimati', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('keeps the date that was pressed', async ({ app }) => {
      await pickDate(app, 'Start', '2027-03-14');
      await expect(app.getButton('Start: Sun, Mar 14')).toBeVisible();
    });
  });
}
