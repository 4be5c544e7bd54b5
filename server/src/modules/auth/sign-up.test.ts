import { authApi } from '@sonbit/contract/auth';
import { describe, expect, it, vi } from 'vitest';
import { createApiClient, getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { getLatestCode } from '../../../test/smtp-server';
import { accounts } from './tables';

const server = setUpTestServer();
const signUpBody = { email: 'new@example.com', password: 'quiet harbor lantern', displayName: 'New Member' };

async function signUp() {
  const { token } = await server.anonymous.call(authApi.signUp, { body: signUpBody });
  const client = createApiClient(server.app, token);
  const code = getLatestCode(server.mails, signUpBody.email);
  const submitCode = async (code) => getOutcome(await client.send(authApi.verifyEmail, { body: { code } }));
  return { client, code, wrongCode: code === '000000' ? '000001' : '000000', submitCode };
}

describe('sign-up', () => {
  it('creates an unverified member, whatever the body claims', async () => {
    const response = await server.anonymous.send(authApi.signUp, {
      body: { ...signUpBody, type: 'operator', verified: true },
    });
    expect(response.json().account).toMatchObject({ type: 'member', verified: false });
  });

  it('hashes the password with Argon2id', async () => {
    await signUp();
    const [account] = await server.context.db.select().from(accounts);
    expect(account.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('rejects an e-mail address that differs only in case', async () => {
    await signUp();
    const response = await server.anonymous.send(authApi.signUp, {
      body: { ...signUpBody, email: 'NEW@example.com' },
    });
    expect(getOutcome(response)).toBe('409 email_in_use');
  });

  it.each([
    ['short', 'Use at least 10 characters'],
    ['x'.repeat(129), 'Use at most 128 characters'],
    ['QwertyUiop', 'This password is too common. Choose another.'],
  ])('rejects password %#', async (password, expectedReason) => {
    const response = await server.anonymous.send(authApi.signUp, { body: { ...signUpBody, password } });
    expect(response.json().reason).toBe(expectedReason);
  });

  it('reports that the code was sent', async () => {
    expect(await server.anonymous.call(authApi.signUp, { body: signUpBody })).toMatchObject({
      codeSent: true,
    });
  });

  it('reports that the code was not sent when the mail server is down', async () => {
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
    expect(await server.anonymous.call(authApi.signUp, { body: signUpBody })).toMatchObject({
      codeSent: false,
    });
  });

  it('mails the code in the request language', async () => {
    await server.anonymous.call(authApi.signUp, { body: signUpBody }, { 'accept-language': 'zh-TW' });
    expect(server.mails).toMatchObject([{ to: signUpBody.email, subject: 'Sonbit 電子郵件驗證碼' }]);
  });
});

describe('verification code', () => {
  it('verifies the account', async () => {
    const { client, code, submitCode } = await signUp();
    await submitCode(code);
    expect(await client.call(authApi.getAccount)).toMatchObject({ verified: true });
  });

  it('works once', async () => {
    const { code, submitCode } = await signUp();
    await submitCode(code);
    expect(await submitCode(code)).toBe('400 wrong_code');
  });

  it('expires after 10 minutes', async () => {
    const { code, submitCode } = await signUp();
    server.clock.advanceTime({ minutes: 10 });
    expect(await submitCode(code)).toBe('400 wrong_code');
  });

  it('checks at most ten of many concurrent wrong codes', async () => {
    const { wrongCode, submitCode } = await signUp();
    const outcomes = await Promise.all(Array.from({ length: 15 }, () => submitCode(wrongCode)));
    expect(outcomes.filter((outcome) => outcome === '400 wrong_code')).toHaveLength(10);
  });

  it.each([
    [59, '429 too_many_code_attempts'],
    [60, '200'],
  ])('answers a new code %i minutes after ten failures with %s', async (minutes, expectedOutcome) => {
    const { client, wrongCode, submitCode } = await signUp();
    await Promise.all(Array.from({ length: 10 }, () => submitCode(wrongCode)));
    server.clock.advanceTime({ minutes });
    await client.call(authApi.resendVerificationCode);
    expect(await submitCode(getLatestCode(server.mails, signUpBody.email))).toBe(expectedOutcome);
  });
});
