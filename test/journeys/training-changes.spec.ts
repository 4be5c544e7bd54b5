import { createMember } from '@sonbit/server/test/accounts';
import { createPdf } from '@sonbit/server/test/files';
import {
  bookSession,
  buildSession,
  decideBooking,
  importWorkshop,
  updateWorkshop,
} from '@sonbit/server/test/training';
import { expect, test } from '../support/fixtures';

test('with no push channel, a move, a call-off and a correction reach the inbox, the reminders and the offline copies', async ({
  app,
  page,
  server,
}) => {
  const notice = {
    key: 'room',
    title: 'Where we meet',
    body: 'Room 402',
    session: 'first',
    attachments: ['Handout.pdf'],
  };
  const sessions = [
    buildSession('2027-02-13', { key: 'first' }),
    buildSession('2027-02-20', { key: 'second' }),
  ];
  const program = await importWorkshop(
    server,
    { sessions, notices: [notice] },
    { 'Handout.pdf': await createPdf(1) },
  );
  const member = await createMember(server);
  const bookings = [await bookSession(member, program), await bookSession(member, program, 1)];
  await decideBooking(server, bookings.map(({ id }) => id).join(), 'confirmed');
  const listReminders = () => page.evaluate('sonbitPreview.getScheduledReminders().map(({ body }) => body)');

  await app.open(`/bookings/${bookings[0].id}`, member, {
    'preview/no-push': 'true',
    'preview/notifications-granted': 'true',
  });
  await expect(app.getButton(/^Handout PDF.*Saved/)).toBeVisible();
  await app.pressButton(/^Where we meet/);
  await expect.poll(listReminders).toHaveLength(2);
  await app.waitForIdleNetwork();
  await app.relaunch('/me');

  async function importChange(values: object, files?: Record<string, Buffer>) {
    await app.selectTab('Me');
    await app.waitForIdleNetwork();
    server.clock.advanceTime({ minutes: 1 });
    await updateWorkshop(server, values, files);
    await app.selectTab('Alerts');
  }

  await test.step('move the first session', async () => {
    await importChange({ sessions: [buildSession('2027-02-11', { key: 'first' })] });
    await app.pressButton(/^Session time changed.*Thu, Feb 11/);
    await expect(app.getText('The time has changed. It was Sat, Feb 13 · 10:00–17:00.')).toBeVisible();
    await expect
      .poll(listReminders)
      .toEqual([expect.stringMatching(/^Thu, Feb 11/), expect.stringMatching(/^Sat, Feb 20/)]);
    await app.pressButton('Back');
  });

  await test.step('call off the second, whose alert is seen but not opened', async () => {
    await importChange({
      sessions: [{ key: 'second', calledOff: true }],
      notices: [{ key: 'refunds', title: 'Refunds', session: 'second' }],
    });
    await expect(app.getButton(/^Session called off.*Sat, Feb 20/)).toBeVisible();
    await expect.poll(listReminders).toEqual([expect.stringMatching(/^Thu, Feb 11/)]);
  });

  await test.step('correct the notice and its handout', async () => {
    await importChange({ notices: [{ ...notice, body: 'Room 905' }] }, { 'Handout.pdf': await createPdf(2) });
    await expect(app.getButton(/^Notice updated/)).toBeVisible();
    await expect
      .poll(() => app.readStoredData())
      .not.toContain(`/${bookings[0].notices[0].attachments[0].id}`);
  });

  await test.step('restart offline', async () => {
    await app.waitForIdleNetwork();
    await app.goOffline();
    await app.relaunch('/alerts');
    await expect.poll(listReminders).toEqual([expect.stringMatching(/^Thu, Feb 11/)]);
    await app.pressButton(/^Session called off/);
    await expect(app.getText('Called off')).toBeVisible();
    await expect(app.getButton(/^Refunds/)).toBeVisible();
    await expect(app.getButton('See other dates')).toBeVisible();

    await app.relaunch('/bookings');
    await app.pressButton(/^Workshop Thu, Feb 11/);
    await app.pressButton(/^Where we meet.*Updated$/);
    await expect(app.getText('Room 905')).toBeVisible();
    await app
      .getButton(/^Handout PDF.*Saved/)
      .first()
      .click();
    await expect(app.getText('Test page 2')).toBeVisible();
  });
});

test('a saved handout still opens offline while its replacement has not arrived', async ({
  app,
  page,
  server,
}) => {
  const notices = [{ key: 'reading', title: 'What to read', attachments: ['Handout.pdf'] }];
  const member = await createMember(server);
  const booking = await bookSession(
    member,
    await importWorkshop(server, { notices }, { 'Handout.pdf': await createPdf(1) }),
  );
  await decideBooking(server, booking.id, 'confirmed');
  await app.open(`/bookings/${booking.id}`, member);
  await expect(app.getButton(/^Handout PDF.*Saved/)).toBeVisible();

  await updateWorkshop(server, { notices }, { 'Handout.pdf': await createPdf(2) });
  await page.route('**/api/files/*', (route) => route.abort());
  await app.relaunch(`/bookings/${booking.id}`);
  await expect(app.getText(/^Not everything could be saved/)).toBeVisible();
  await app.goOffline();
  await app.relaunch(`/bookings/${booking.id}`);
  await app.pressButton(/^Handout PDF.*Earlier version/);

  await expect(app.getText('Test page 1')).toBeVisible();
});

test('a notice’s alert scrolls to the notice', async ({ app, server }) => {
  const member = await createMember(server);
  await bookSession(member, await importWorkshop(server));
  await updateWorkshop(server, { notices: [{ key: 'parking', title: 'Parking', body: 'Level B2' }] });
  await updateWorkshop(server, {
    notices: Array.from({ length: 12 }, (_, index) => ({ key: `later-${index}`, title: `Later ${index}` })),
  });
  await app.open('/alerts', member);

  await app.pressButton(/^New notice.*Parking/);

  await expect(app.getText('Level B2')).toBeInViewport();
});
