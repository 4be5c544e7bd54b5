import { alertsApi } from '@sonbit/contract/alerts';
import { trainingApi } from '@sonbit/contract/training';
import { createMember } from '@sonbit/server/test/accounts';
import type { TestServer } from '@sonbit/server/test/test-server';
import { bookSession, buildSession, decideBooking, importWorkshop } from '@sonbit/server/test/training';
import { expect, test } from '../support/fixtures';

async function createConfirmedBooking(server: TestServer) {
  const member = await createMember(server);
  const booking = await bookSession(member, await importWorkshop(server));
  await decideBooking(server, booking.id, 'confirmed');
  return { member, bookingPath: `/bookings/${booking.id}` };
}

test('acceptance check 6: applying for a session with 20 of 20 seats taken is refused with "Session full"', async ({
  app,
  server,
}) => {
  const program = await importWorkshop(server, { questions: [{ text: 'Workplace' }] });
  await Promise.all(Array.from({ length: 20 }, async () => bookSession(await createMember(server), program)));
  const member = await createMember(server);
  await app.open('/training', member);

  await app.pressButton(/^Workshop.*Full/);
  await app.pressButton('Apply');
  await app.fillFields({ 'Workplace (optional)': 'Ward 3' });
  await app.pressButton('Apply');

  await expect(app.getByRole('alert')).toHaveText('Session full');
  await expect(app.getField('Workplace (optional)')).toHaveValue('Ward 3');
  expect((await member.call(trainingApi.listBookings)).items).toEqual([]);
});

test('applying scrolls to a required choice that has no answer', async ({ app, server }) => {
  const choice = { text: 'Level', options: ['Basic', 'Advanced'], required: true };
  const questions = [{ text: 'Workplace' }, { text: 'Goals' }, { text: 'Allergies' }, choice];
  const program = await importWorkshop(server, { questions });
  await app.open(`/programs/${program.id}/apply`, await createMember(server));

  await app.pressButton('Apply');

  await expect(app.getByRole('alert')).toBeInViewport();
});

test('acceptance check 12: tapping a booking alert opens the booking and marks the alert read', async ({
  app,
  page,
  server,
}) => {
  const { member, bookingPath } = await createConfirmedBooking(server);
  await app.open('/alerts', member);

  await app.pressButton(/^Booking confirmed/);

  await expect(page).toHaveURL(app.baseUrl + bookingPath);
  await expect(app.getText('Confirmed')).toBeVisible();
  await expect
    .poll(async () => (await member.call(alertsApi.listAlerts)).items)
    .toMatchObject([{ read: true }]);
});

test('a member who allows neither location nor notifications applies and gets the decision', async ({
  app,
  context,
  server,
}) => {
  await importWorkshop(server, {
    sessions: [buildSession('2027-02-13'), buildSession('2027-02-20')],
    questions: [
      { text: 'Workplace', required: true },
      { text: 'Glove size', options: ['Small', 'Large'], required: true },
    ],
  });
  const member = await createMember(server);
  await context.grantPermissions([]);
  await app.open('/training', member);

  await app.pressButton(/^Workshop/);
  await app.pressButton(/^Sat, Feb 20/);
  await expect(app.getByRole('radio', /^Sat, Feb 20/)).toBeChecked();
  await app.pressButton('Apply');
  await expect(app.getText('This is required')).toHaveCount(2);

  await app.fillFields({ Workplace: 'Ward 3' });
  await app.getByRole('radio', 'Large').click();
  await app.pressButton('Apply');
  await expect(app.getText('Sat, Feb 20 · 10:00–17:00')).toBeVisible();
  await expect(app.getText('Ward 3')).toBeVisible();

  await app.pressButton('Back');
  await expect(app.getButton(/^Sat, Feb 20.*Applied/)).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('Next: Sat, Feb 20')).toBeVisible();

  const [booking] = (await member.call(trainingApi.listBookings)).items;
  await decideBooking(server, booking.id, 'rejected', '--reason', 'Nurses only');
  await app.selectTab('Alerts');
  await app.pressButton(/^Booking not accepted/);
  await expect(app.getText('Nurses only')).toBeVisible();
});

test('a booking link opened while signed out leads its owner to the booking', async ({
  app,
  page,
  server,
}) => {
  const { member, bookingPath } = await createConfirmedBooking(server);
  await app.open(bookingPath);
  await app.signIn(member);
  await expect(app.getText('Workshop')).toBeVisible();
  await expect(page).toHaveURL(app.baseUrl + bookingPath);
});

test('a booking link opened while signed out shows another account none of it', async ({
  app,
  page,
  server,
}) => {
  const { bookingPath } = await createConfirmedBooking(server);
  await app.open(bookingPath);
  await app.signIn(await createMember(server));
  await expect(app.getText('This page was not found')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('Workshop');
});

test('a confirmed session has a reminder the day before, which cancelling removes', async ({
  app,
  page,
  server,
}) => {
  const { member, bookingPath } = await createConfirmedBooking(server);
  const getReminders = () => page.evaluate('sonbitPreview.getScheduledReminders()');
  await app.open(bookingPath, member);

  await app.pressButton('Turn on');
  await app.pressButton('Continue');
  await expect.poll(getReminders).toEqual([
    {
      title: 'Tomorrow: Workshop',
      body: 'Sat, Feb 13 · 10:00–17:00 · Gangnam Training Hall',
      date: new Date('2027-02-12T10:00:00+09:00'),
      target: { targetRoute: bookingPath },
    },
  ]);

  await app.pressButton('Cancel booking');
  await app.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();
  await expect(app.getText('Cancelled')).toBeVisible();
  await expect.poll(getReminders).toEqual([]);
});
