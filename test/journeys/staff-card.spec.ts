import { createStaff } from '@sonbit/server/test/accounts';
import { importContent } from '@sonbit/server/test/admin';
import { createImage } from '@sonbit/server/test/files';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { INACTIVE_TAB_SELECTOR } from '../support/app-driver';
import { expect, test } from '../support/fixtures';

const QR_CODE_NAME = 'QR code of your staff number';

async function createStaffWithCard(server, fields = {}) {
  const staff = await createStaff(server, { displayName: 'Card Holder' });
  const card = { displayName: 'Card Holder', staffNumber: '간호-0173', photo: 'photo.png', ...fields };
  await importContent(
    server,
    { staff: [{ ...staff.reference, ...card }] },
    { 'photo.png': await createImage() },
  );
  return staff;
}

/** Saving a cached photo changes its URI, and expo-image keeps the previous element until the new one has loaded. */
function getPhoto(app) {
  return app.page.locator(`img[src^="blob:"]:not(${INACTIVE_TAB_SELECTOR} *)`).last();
}

async function decodeScreenshot(page) {
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' })
    ?.data;
}

for (const colorScheme of ['light', 'dark']) {
  test(`the QR code in the ${colorScheme} theme holds the organization code and staff number`, async ({
    app,
    server,
  }) => {
    const staff = await createStaffWithCard(server);
    await app.page.emulateMedia({ colorScheme });
    await app.open('/staff-card', staff);
    await expect.poll(() => decodeScreenshot(app.page)).toBe(`${staff.organization.code}/간호-0173`);
  });
}

test('Me shows the photo of the card', async ({ app, server }) => {
  await app.open('/me', await createStaffWithCard(server));
  await expect(getPhoto(app)).toBeVisible();
});

test('the card shows offline after a relaunch, with its photo and last update', async ({ app, server }) => {
  await app.open('/staff-card', await createStaffWithCard(server));
  await expect(getPhoto(app)).toBeVisible();
  await app.goOffline();
  await app.relaunch('/staff-card');

  await expect(app.getByRole('img', QR_CODE_NAME)).toBeVisible();
  await expect(getPhoto(app)).toBeVisible();
  await expect(app.getText(/^Last updated: Today, \d\d:\d\d$/)).toBeVisible();
});

test('the next person to sign in on the device has only their own card offline', async ({ app, server }) => {
  const holder = await createStaffWithCard(server);
  const colleague = await createStaff(server, { organization: holder.organization });
  await app.open('/staff-card', holder);
  await expect(getPhoto(app)).toBeVisible();
  await app.pressButton('Close');
  await app.selectTab('Me');
  await app.pressButton('Sign out');
  await app.signIn(colleague);
  await expect(app.getByRole('tab', 'Work')).toBeVisible();
  await app.goOffline();
  await app.selectTab('Work');
  await app.pressButton(/Show my staff ID card/);

  await expect(app.getText(colleague.account.displayName)).toBeVisible();
  await expect(app.page.locator('body')).not.toContainText('Card Holder');
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('간호-0173');
});
