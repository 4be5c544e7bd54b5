import type { Page } from '@playwright/test';
import { trainingApi } from '@sonbit/contract/training';
import { createMember } from '@sonbit/server/test/accounts';
import { createImage, createPdf, readTestVideo } from '@sonbit/server/test/files';
import type { TestServer } from '@sonbit/server/test/test-server';
import { bookSession, decideBooking, importWorkshop, updateWorkshop } from '@sonbit/server/test/training';
import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { pauseRequests } from '../support/network';

const roomNotice = {
  key: 'room',
  title: 'The room has changed',
  body: 'We meet in **room 402**.',
  attachments: ['Handout.pdf'],
};
const files = {
  'Handout.pdf': await createPdf(),
  'Plan.png': await createImage(),
  'Clip.mp4': await readTestVideo(),
};

async function createBookingWithNotice(server: TestServer) {
  const member = await createMember(server);
  const program = await importWorkshop(
    server,
    { notices: [{ ...roomNotice, attachments: Object.keys(files) }] },
    files,
  );
  return { member, booking: await bookSession(member, program) };
}

async function saveHandout(app: AppDriver) {
  await app.getButton('Save for offline: Handout').first().click();
  await expect(app.getButton(/^Handout PDF.*Saved/).first()).toBeVisible();
}

function countSavedFiles(page: Page) {
  return page.evaluate(async () => {
    const responses = await (await caches.open('files')).matchAll();
    return responses.filter(({ headers }) => headers.get('Area') === 'saved').length;
  });
}

async function cancelBooking(app: AppDriver) {
  await app.pressButton('Cancel booking');
  await app.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();
  await expect(app.getText(/^This booking was cancelled/)).toBeVisible();
}

test('a member applies, is confirmed, follows a notice alert, and reads its handout offline without saving it', async ({
  app,
  server,
}) => {
  await importWorkshop(server);
  const member = await createMember(server);
  await app.open('/training', member);

  await test.step('apply', async () => {
    await app.pressButton(/^Workshop/);
    await app.pressButton('Apply');
    await expect(app.getText(/^Applying does not charge you or confirm your seat/)).toBeVisible();
    await app.pressButton('Apply');
    await expect(app.getText('No notices yet')).toBeVisible();
  });

  const [booking] = (await member.call(trainingApi.listBookings)).items;
  await decideBooking(server, booking.id, 'confirmed');
  await updateWorkshop(server, { notices: [roomNotice] }, files);

  await test.step('open the notice from its alert', async () => {
    await app.relaunch('/alerts');
    await app.pressButton(/^New notice/);
    await expect(app.getText('Confirmed')).toBeVisible();
    await expect(app.getText('We meet in room 402.')).toBeVisible();
    await expect(app.getButton(/^Handout PDF.*Saved/).first()).toBeVisible();
  });

  await test.step('restart offline, and read both', async () => {
    await app.goOffline();
    await app.relaunch('/training');
    await app.pressButton(/^My bookings/);
    await app.pressButton(/^Workshop/);
    await app.pressButton(/^Handout PDF/);
    await expect(app.getText('Test page 1')).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton(/^The room has changed/);
    await expect(app.getText('We meet in room 402.')).toBeVisible();
  });
});

test('a notice of a booking that was never opened is readable offline, and is reported read on reconnect', async ({
  app,
  server,
}) => {
  const { member } = await createBookingWithNotice(server);
  await app.open('/training', member);
  await expect(app.getText('1 new notice')).toBeVisible();
  await expect.poll(() => app.readStoredData()).toContain('room 402');
  await app.goOffline();

  await app.pressButton(/^My bookings/);
  await app.pressButton(/^Workshop.*Applied/);
  await app.pressButton(/^The room has changed.*New$/);
  await expect(app.getText('We meet in room 402.')).toBeVisible();
  await expect(app.getText('New')).toBeHidden();

  await app.goOnline();
  await expect.poll(() => member.call(trainingApi.getOverview)).toMatchObject({ unreadNoticeCount: 0 });
});

test('clearing offline data while online keeps the notices of an upcoming booking stored', async ({
  app,
  server,
}) => {
  const { member } = await createBookingWithNotice(server);
  await app.open('/me', member);
  await expect.poll(() => app.readStoredData()).toContain('room 402');

  await app.pressButton(/^Offline data/);
  await app.pressButton('Clear recently opened');
  await app.pressButton('Clear');
  await expect(app.getByRole('dialog')).toBeHidden();

  await expect.poll(() => app.readStoredData()).toContain('room 402');
});

test('cancelling during a download stops it, and leaves no file', async ({ app, page, server }) => {
  const { member, booking } = await createBookingWithNotice(server);
  const [handout] = booking.notices[0].attachments;
  await app.open(`/bookings/${booking.id}`, member);
  const downloads = await pauseRequests(page, (path) => path.startsWith('/files/'));
  await app.pressButton(/^Save all · \d/);

  await cancelBooking(app);

  await app.waitForIdleNetwork();
  await expect.poll(() => app.readStoredData()).not.toContain(handout.id);
  expect(downloads.routes).toHaveLength(1);
});

test('cancelling removes the notices and the saved files from the device', async ({ app, page, server }) => {
  const { member, booking } = await createBookingWithNotice(server);
  await app.open(`/bookings/${booking.id}`, member);
  await app.pressButton(/^Save all · \d/);
  await expect.poll(() => countSavedFiles(page)).toBe(3);

  await cancelBooking(app);

  await expect.poll(() => countSavedFiles(page)).toBe(0);
  await expect.poll(() => app.readStoredData()).not.toContain('room 402');
});

test('a rejection removes the saved files at the next launch, without opening the booking', async ({
  app,
  page,
  server,
}) => {
  const { member, booking } = await createBookingWithNotice(server);
  await app.open(`/bookings/${booking.id}`, member);
  await saveHandout(app);

  await decideBooking(server, booking.id, 'rejected');
  await app.relaunch();

  await expect.poll(() => countSavedFiles(page)).toBe(0);
});

test('a provided picture and video open in the app, with the disclaimer', async ({ app, page, server }) => {
  const { member, booking } = await createBookingWithNotice(server);
  await app.open(`/bookings/${booking.id}`, member);

  await app.pressButton(/^Plan PNG/);
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 40);
  await app.pressButton('Back');

  await app.pressButton(/^Clip MP4/);
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await expect(app.getText(/^For professional learning/)).toBeVisible();
});
