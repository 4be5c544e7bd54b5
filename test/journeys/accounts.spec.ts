import { authApi } from '@sonbit/contract/auth';
import { createMember, createOperator } from '@sonbit/server/test/accounts';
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
