import { authApi } from '@sonbit/contract/auth';
import { beforeEach, expect, it, vi } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { getLatestCode } from '../../../test/smtp-server';
import { sendCodeMail } from './code-mail';

const OLD_EMAIL = 'mistyped@example.com';
const NEW_EMAIL = 'kim@example.com';
const server = setUpTestServer();
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server, { email: OLD_EMAIL, verified: false });
});

async function requestChange(values = {}) {
  const body = { email: NEW_EMAIL, password: member.password, ...values };
  return getOutcome(await member.send(authApi.requestEmailChange, { body }));
}

async function confirmChange(values = {}) {
  const body = { email: NEW_EMAIL, code: getLatestCode(server.mails, NEW_EMAIL), ...values };
  return getOutcome(await member.send(authApi.confirmEmailChange, { body }));
}

async function signIn(email: string) {
  return getOutcome(
    await server.anonymous.send(authApi.signInMember, { body: { email, password: member.password } }),
  );
}

it('replaces and verifies the address', async () => {
  await requestChange();
  await confirmChange();

  expect(await member.call(authApi.getAccount)).toMatchObject({ email: NEW_EMAIL, verified: true });
  expect(await signIn(NEW_EMAIL)).toBe('200');
  expect(await signIn(OLD_EMAIL)).toBe('400 wrong_email_or_password');
});

const sendWrongCode = () => confirmChange({ email: 'other@example.com' });

it('keeps the count of wrong codes across the change', async () => {
  await requestChange();
  await Promise.all(Array.from({ length: 9 }, sendWrongCode));
  await confirmChange();

  expect([await sendWrongCode(), await sendWrongCode()]).toEqual([
    '400 wrong_code',
    '429 too_many_code_attempts',
  ]);
});

it('counts no wrong code twice after a change back', async () => {
  await requestChange();
  await Promise.all(Array.from({ length: 9 }, sendWrongCode));
  await confirmChange();
  await requestChange({ email: OLD_EMAIL });
  expect(await confirmChange({ email: OLD_EMAIL, code: getLatestCode(server.mails, OLD_EMAIL) })).toBe('200');

  expect(await sendWrongCode()).toBe('400 wrong_code');
});

it('keeps the address until the code is entered', async () => {
  await requestChange();

  expect(await member.call(authApi.getAccount)).toMatchObject({ email: OLD_EMAIL, verified: false });
});

it('mails nothing for a wrong password', async () => {
  expect(await requestChange({ password: 'wrong' })).toBe('400 wrong_password');
  expect(server.mails).toEqual([]);
});

it('rejects the current address', async () => {
  expect(await requestChange({ email: OLD_EMAIL.toUpperCase() })).toBe('400 email_unchanged');
});

it('rejects the address of another account', async () => {
  await createMember(server, { email: NEW_EMAIL });

  expect(await requestChange()).toBe('409 email_in_use');
});

it('rejects an address that was taken after its code was mailed', async () => {
  await requestChange();
  await createMember(server, { email: NEW_EMAIL });

  expect(await confirmChange()).toBe('409 email_in_use');
});

it('rejects the code for an address that did not receive it', async () => {
  await requestChange();

  expect(await confirmChange({ email: 'other@example.com' })).toBe('400 wrong_code');
});

it('revokes a reset code that the owner of the previous address holds', async () => {
  await server.anonymous.call(authApi.requestPasswordReset, { body: { email: OLD_EMAIL } });
  const code = await vi.waitFor(() => getLatestCode(server.mails, OLD_EMAIL), { timeout: 30_000 });
  await requestChange();
  await confirmChange();

  for (const email of [OLD_EMAIL, NEW_EMAIL]) {
    const body = { email, code, password: 'quiet harbor lantern' };
    expect(getOutcome(await server.anonymous.send(authApi.resetPassword, { body }))).toBe('400 wrong_code');
  }
});

it('mails no code to the previous address for a reset request that overlaps the change', async () => {
  await requestChange();
  await confirmChange();
  await sendCodeMail(server.context, {
    accountId: member.account.id,
    purpose: 'reset-password',
    email: OLD_EMAIL,
    locale: 'en',
  });

  expect(() => getLatestCode(server.mails, OLD_EMAIL)).toThrow();
});

it('mails at most ten codes an hour, whatever the addresses', async () => {
  for (let index = 0; index < 10; index++) await requestChange({ email: `name-${index}@example.com` });

  expect(await requestChange()).toBe('429 too_many_codes');
});

it('reports a mail server that is down', async () => {
  vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));

  expect(await requestChange()).toBe('503 mail_unavailable');
});
