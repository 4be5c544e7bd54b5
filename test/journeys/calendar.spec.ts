import { createStaff } from '@sonbit/server/test/accounts';
import { pickDate } from '../support/calendar';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, server }) => {
  server.clock.setTime('2027-03-10T10:00:00+09:00');
  await app.open('/leave-requests/new', await createStaff(server));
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
