import { authApi } from '@sonbit/contract/auth';
import { describe, expect, it } from 'vitest';
import { createMember, createStaff } from '../../../test/accounts';
import { runAdmin } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { issueCode } from '../../modules/auth/codes';

const server = setUpTestServer();

const runAccountCommand = (name, user) => runAdmin(server, ['account', name, user.account.authSubject]);
const signIn = (member, password) =>
  server.anonymous.send(authApi.signInMember, { body: { email: member.account.email, password } });

async function resetPassword(user) {
  const { stdout } = await runAccountCommand('reset-password', user);
  return stdout.trimEnd().split('\n').at(-1);
}

describe('reset-password', () => {
  it('prints a temporary password as its last line', async () => {
    const member = await createMember(server);
    const response = await signIn(member, await resetPassword(member));
    expect(response.json().account.mustChangePassword).toBe(true);
  });

  it('clears sign-in throttling', async () => {
    const member = await createMember(server);
    for (let attempt = 0; attempt < 6; attempt++) await signIn(member, 'wrong password');
    expect(getOutcome(await signIn(member, await resetPassword(member)))).toBe('200');
  });
});

describe.each(['reset-password', 'disable'])('%s', (name) => {
  it('revokes the sessions of that account only', async () => {
    const users = [await createStaff(server), await createStaff(server)];
    await runAccountCommand(name, users[0]);
    const responses = await Promise.all(users.map((user) => user.send(authApi.getAccount)));
    expect(responses.map(getOutcome)).toEqual(['401 unauthenticated', '200']);
  });

  it('refuses the previous password', async () => {
    const member = await createMember(server);
    await runAccountCommand(name, member);
    expect((await signIn(member, member.password)).json().code).toBe('wrong_email_or_password');
  });

  it('revokes a reset code that was already mailed', async () => {
    const member = await createMember(server);
    const code = await issueCode(server.context, { accountId: member.account.id, purpose: 'reset-password' });
    await runAccountCommand(name, member);
    const body = { email: member.account.email, code, password: 'a new long password' };
    expect((await server.anonymous.send(authApi.resetPassword, { body })).json().code).toBe('wrong_code');
  });
});

it('lets an enabled account sign in with its password', async () => {
  const member = await createMember(server);
  await runAccountCommand('disable', member);
  await runAccountCommand('enable', member);
  expect(getOutcome(await signIn(member, member.password))).toBe('200');
});

it('ignores letter case and spaces in the account name', async () => {
  const { organization } = await createStaff(server, { staffId: 'n-1' });
  const { stdout } = await runAdmin(server, [
    'account',
    'disable',
    ` ${organization.code.toUpperCase()} / N-1`,
  ]);
  expect(stdout).toBe(`${organization.code}/n-1: disabled\n`);
});

it('fails for an unknown account', async () => {
  expect(await runAdmin(server, ['account', 'reset-password', 'nobody@example.com'])).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('Unknown account "nobody@example.com"'),
  });
});
