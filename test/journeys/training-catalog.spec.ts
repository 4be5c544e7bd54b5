import { addDaysToDate } from '@sonbit/contract/dates';
import { createMember } from '@sonbit/server/test/accounts';
import { importContent } from '@sonbit/server/test/admin';
import { buildProgram, buildSession, importWorkshop } from '@sonbit/server/test/training';
import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';

const programs = [
  buildProgram('March tour', { kind: 'tour', costKrw: 0, sessions: [buildSession('2027-03-04')] }),
  buildProgram('January class', { fieldTag: 'hair', sessions: [buildSession('2027-01-12')] }),
  buildProgram('Repeated class', { sessions: [buildSession('2027-01-20'), buildSession('2027-01-27')] }),
];

function getProgramCards(app: AppDriver) {
  return app.getButton(/Gangnam Training Hall/);
}

/** The first text of each card. Recycled rows are not in document order, so they are sorted by position. */
function listTitles(app: AppDriver) {
  return getProgramCards(app).evaluateAll((cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => card.querySelector('[dir=auto]')?.textContent),
  );
}

test('acceptance check 7: with location denied, the list sorts by date and Near me explains why', async ({
  app,
  context,
  server,
}) => {
  await importContent(server, { programs });
  // Chromium denies every permission that is not listed.
  await context.grantPermissions([]);
  await app.open('/training', await createMember(server));

  await expect.poll(() => listTitles(app)).toEqual(['January class', 'Repeated class', 'March tour']);
  await expect(app.getText('Location is off, so the list is sorted by date.')).toBeVisible();

  await app.getByRole('switch', 'Near me').click();
  await app.pressButton('Continue');
  await expect(app.getByRole('dialog', 'Location is off')).toBeVisible();
  await app.pressButton('Open Settings');
  await expect(app.getText(/use the site settings/)).toBeVisible();
  await expect(app.getByRole('switch', 'Near me')).not.toBeChecked();
});

test.describe('with location allowed', () => {
  test.beforeEach(async ({ context }) => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 35.123, longitude: 129.123 });
  });

  test('Near me sorts over 1,000 programs on the device and mounts only the nearby rows', async ({
    app,
    page,
    server,
  }) => {
    // The latest programs are the nearest, so they come from the second page of 1,000.
    const manyPrograms = Array.from({ length: 1002 }, (_, index) =>
      buildProgram(`Rank ${index + 1}`, {
        lat: 35.133 + index * 0.002,
        lng: 129.123,
        sessions: [buildSession(addDaysToDate('2030-01-01', -index))],
      }),
    );
    await importContent(server, { programs: manyPrograms });
    const sentRequests: string[] = [];
    page.on('request', (request) =>
      sentRequests.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
    );
    await app.open('/training', await createMember(server));
    await expect(app.getText('Rank 1002')).toBeInViewport();

    await app.getByRole('switch', 'Near me').click();
    await expect(app.getButton(/^Rank 1 .*1\.1 km/)).toBeInViewport();
    await expect
      .poll(async () => (await listTitles(app)).slice(0, 3))
      .toEqual(['Rank 1', 'Rank 2', 'Rank 3']);

    await app.getText('Rank 1').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 500_000);
      await expect(app.getText('Rank 1002')).toBeInViewport({ timeout: 500 });
    }).toPass();
    expect(await getProgramCards(app).count()).toBeLessThan(20);
    expect(sentRequests.join()).not.toMatch(/35\.12|129\.12/);
  });
});

test.describe('on a device outside Korea', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a session shows its Seoul date and time, marked KST', async ({ app, server }) => {
    await importWorkshop(server);
    await app.open('/training', await createMember(server));
    await expect(app.getText('Sat, Feb 13 · 10:00–17:00 KST')).toBeVisible();
  });
});
