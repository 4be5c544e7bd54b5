import { authApi } from '@sonbit/contract/auth';
import { createMember, createOperator, createStaff } from '@sonbit/server/test/accounts';
import { importContent } from '@sonbit/server/test/admin';
import { getLatestCode } from '@sonbit/server/test/smtp-server';
import { expect, test } from '../support/fixtures';
import { importBasicsCourse } from '../support/lessons';
import { dropNextResponse } from '../support/network';

const EMAIL = 'member@example.com';
const NEW_PASSWORD = 'quiet harbor lantern';

test('acceptance check 2: an operator sees the Operator Notice and no tabs', async ({ app, server }) => {
  await app.open('/');
  await app.signIn(await createOperator(server));

  await expect(app.getText("Administration is done in your organization's web console.")).toBeVisible();
  await expect(app.getByRole('tab')).toHaveCount(0);
  await app.pressButton('Sign out');
  await expect(app.getButton('Sign in')).toBeVisible();
});

test('a wrong password shows its reason on the filled form, and is not an expired sign-in', async ({
  app,
  server,
}) => {
  const member = await createMember(server, { email: EMAIL });

  await app.open('/');
  await app.signIn({ ...member, password: 'not the password' });

  await expect(app.getByRole('alert')).toHaveText('Wrong e-mail address or password');
  await expect(app.getField('E-mail')).toHaveValue(EMAIL);
  await expect(app.getField('Password')).toHaveValue('not the password');
  await expect(app.getText(/You were signed out/)).toBeHidden();
});

test('the reason for a refused sign-in is in the viewport on a small screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.open('/');
  await app.getByRole('radio', 'Staff').click();

  await app.getField('Organization code').focus();
  await page.keyboard.type('unknown\n');
  await expect(app.getField('Staff ID')).toBeFocused();
  await page.keyboard.type('n-017\n');
  await expect(app.getField('Password')).toBeFocused();
  await page.keyboard.type('not the password\n');

  await expect(app.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('Sign-in keeps its input while the other account type is selected', async ({ app }) => {
  await app.open('/');
  await app.fillFields({ 'E-mail': EMAIL });

  await app.getByRole('radio', 'Staff').click();
  await app.getByRole('radio', 'Member').click();

  await expect(app.getField('E-mail')).toHaveValue(EMAIL);
});

test('validation errors follow a language change on Sign-in', async ({ app }) => {
  await app.open('/');
  await app.fillFields({ 'E-mail': EMAIL });
  await app.pressButton('Sign in');
  await expect(app.getText('This is required')).toBeVisible();

  await app.pressButton('English');
  await app.getByRole('radio', '한국어').click();

  await expect(app.getText(/^필수/)).toBeVisible();
});

test('leaving a filled form asks before discarding the input', async ({ app }) => {
  await app.open('/');
  await app.pressButton('Create an account');
  await app.fillFields({ Name: 'New Member' });

  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await expect(app.getField('Name')).toHaveValue('New Member');

  await app.pressButton('Close');
  await app.pressButton('Discard');
  await expect(app.getButton('Sign in')).toBeVisible();
});

test('a locked lesson says how to open it, and opens after verification', async ({ app, server }) => {
  await importBasicsCourse(server);
  await app.open('/', await createMember(server, { email: EMAIL, verified: false }));

  await app.pressButton(/^Deck.*Verify your e-mail to open/);
  await app.pressButton('Verify your e-mail');
  await app.pressButton('Send a new code');
  await expect.poll(() => server.mails).toHaveLength(1);
  await app.fillFields({ '6-digit code': getLatestCode(server.mails, EMAIL) });
  await app.pressButton('Verify');

  await expect(app.getText('Deck card 1')).toBeVisible();
});

test('a member whose sign-up response was lost retries, then corrects a mistyped address', async ({
  app,
  page,
  server,
}) => {
  await app.open('/sign-up');
  await app.fillFields({ Name: 'New Member', 'E-mail': 'mistyped@example.com', Password: NEW_PASSWORD });
  await dropNextResponse(page, '/auth/member/signup');
  await app.pressButton('Sign up');
  await app.pressButton('Retry');

  await app.pressButton('Change e-mail address');
  await app.fillFields({ 'New e-mail': EMAIL, Password: NEW_PASSWORD });
  await app.pressButton('Send code');
  await expect(app.getButton('Change address')).toBeVisible();
  await app.fillFields({ '6-digit code': getLatestCode(server.mails, EMAIL) });
  await app.pressButton('Change address');
  await app.selectTab('Me');

  await expect(app.getText(EMAIL)).toBeVisible();
  await expect(app.getText('Verified')).toBeVisible();
});

test('a member resets a forgotten password with a mailed code', async ({ app, server }) => {
  const member = await createMember(server, { email: EMAIL });
  await app.open('/');

  await app.pressButton('Forgot password?');
  await expect(app.getButton('Send code')).toBeVisible();
  await app.fillFields({ 'E-mail': EMAIL });
  await app.pressButton('Send code');
  await expect.poll(() => server.mails).toHaveLength(1);
  await app.fillFields({ '6-digit code': getLatestCode(server.mails, EMAIL), 'New password': NEW_PASSWORD });
  await app.pressButton('Set new password');
  await app.signIn({ ...member, password: NEW_PASSWORD });

  await expect(app.getText('To review')).toBeVisible();
});

test('changing the password keeps this device signed in', async ({ app, server }) => {
  const member = await createMember(server, { email: EMAIL });
  await app.open('/privacy', member);

  await app.pressButton(/^Change password/);
  await app.fillFields({ 'Current password': member.password, 'New password': NEW_PASSWORD });
  await app.pressButton('Change password');
  await expect(app.getText('App permissions')).toBeVisible();
  await app.relaunch();

  await expect(app.getText('To review')).toBeVisible();
  const response = await server.anonymous.send(authApi.signInMember, {
    body: { email: EMAIL, password: NEW_PASSWORD },
  });
  expect(response.statusCode).toBe(200);
});

test('new staff reach no tab until they replace the temporary password', async ({ app, server }) => {
  const staff = await createStaff(server, { mustChangePassword: true });
  await app.open('/');
  await app.signIn(staff);
  await expect(app.getText('Choose your own password')).toBeVisible();

  await app.relaunch();
  await app.fillFields({ 'Temporary password': staff.password, 'New password': NEW_PASSWORD });
  await expect(app.getByRole('tab')).toHaveCount(0);
  await app.pressButton('Change password');

  await expect(app.getText('To review')).toBeVisible();
});

test('a member deletes the account with the password', async ({ app, server }) => {
  const member = await createMember(server);
  await app.open('/me', member);

  await app.pressButton('Password and privacy');
  await app.pressButton(/^Delete account/);
  await app.fillFields({ Password: member.password });
  await app.pressButton('Delete my account');
  await app.signIn(member);

  await expect(app.getByRole('alert')).toHaveText('Wrong e-mail address or password');
  expect(await app.readStoredData()).not.toContain(member.account.id);
});

test('a flag turned off while the app is open removes its tab and shows an allowed one', async ({
  app,
  server,
}) => {
  const staff = await createStaff(server);
  const { code, name } = staff.organization;
  await app.open('/', staff);
  await expect(app.getText('To review')).toBeVisible();

  await app.waitForIdleNetwork();
  await importContent(server, { organizations: [{ code, name, featureFlags: { learning: false } }] });
  await app.returnToForeground();

  await expect(app.getByRole('tab', 'Learn')).toBeHidden();
  await expect(app.getByRole('heading', 'Work')).toBeVisible();
});
