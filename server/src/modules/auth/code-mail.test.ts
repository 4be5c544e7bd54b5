import { once } from 'node:events';
import { createServer } from 'node:net';
import { authApi } from '@sonbit/contract/auth';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createMember } from '../../../test/accounts';
import { createApiClient, getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { getLatestCode } from '../../../test/smtp-server';
import { createSmtpMailer } from '../../mailer';
import { verificationCodes } from './tables';

const server = setUpTestServer();
const body = { email: 'new@example.com', password: 'quiet harbor lantern', displayName: 'New Member' };

describe('a mailed code', () => {
  it('is stored only as a hash', async () => {
    await server.anonymous.call(authApi.signUp, { body });
    const [{ codeHash }] = await server.context.db.select().from(verificationCodes);
    expect(codeHash).not.toContain(getLatestCode(server.mails, body.email));
  });

  it('is not sent to a verified member', async () => {
    const member = await createMember(server);
    await member.call(authApi.resendVerificationCode);
    expect(server.mails).toEqual([]);
  });
});

describe('while the mail server is down', () => {
  const unavailableServer = createServer((socket) => socket.end('421 Service not available\r\n').resume());

  beforeEach(async () => {
    await once(unavailableServer.listen(0, '127.0.0.1'), 'listening');
    const SMTP_URL = `smtp://127.0.0.1:${unavailableServer.address().port}`;
    const { sendMail } = createSmtpMailer({ ...server.context.settings, SMTP_URL });
    vi.spyOn(server.context.mailer, 'sendMail').mockImplementation(sendMail);
  });

  afterEach(async () => {
    vi.restoreAllMocks();
    await once(unavailableServer.close(), 'close');
  });

  it('sign-up succeeds, and the member verifies with a later code', async () => {
    const { token } = await server.anonymous.call(authApi.signUp, { body });
    expect(server.mails).toEqual([]);
    vi.restoreAllMocks();
    const member = createApiClient(server.app, token);
    await member.call(authApi.resendVerificationCode);
    const code = getLatestCode(server.mails, body.email);
    expect(await member.call(authApi.verifyEmail, { body: { code } })).toMatchObject({ verified: true });
  });

  it('resending reports the failure', async () => {
    const member = await createMember(server, { verified: false });
    expect(getOutcome(await member.send(authApi.resendVerificationCode))).toBe('503 mail_unavailable');
  });

  it('a reset request succeeds, and the failure is logged', async () => {
    const { account } = await createMember(server);
    await server.anonymous.call(authApi.requestPasswordReset, { body: { email: account.email } });
    await expect.poll(() => server.logLines.join(''), { timeout: 30_000 }).toContain('mail delivery failed');
  });
});
