import { authApi } from '@sonbit/contract/auth';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../test/accounts';
import { createApiClient, getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { buildApp } from '../../app';

const server = setUpTestServer();
const email = 'kim@example.com';

function signIn(body, client = server.anonymous) {
  return client.send(authApi.signInMember, { body });
}

function failSignIns(count) {
  return Promise.all(Array.from({ length: count }, () => signIn({ email, password: 'wrong' })));
}

describe('failed sign-ins', () => {
  it('delay even the correct password after five failures', async () => {
    const { password } = await createMember(server, { email });
    await failSignIns(5);
    expect(getOutcome(await signIn({ email, password }))).toBe('429 too_many_password_attempts');
    server.clock.advanceTime({ seconds: 5 });
    expect(getOutcome(await signIn({ email, password }))).toBe('200');
  });

  it('double the delay with each further failure, for an unknown address too', async () => {
    await failSignIns(5);
    server.clock.advanceTime({ seconds: 5 });
    await failSignIns(1);
    const [response] = await failSignIns(1);
    expect(response.json().reason).toBe('Too many wrong passwords. Try again in 10 s.');
  });

  it('are limited to five when they arrive concurrently', async () => {
    await createMember(server, { email });
    const responses = await failSignIns(8);
    expect(responses.filter(({ statusCode }) => statusCode === 400)).toHaveLength(5);
  });

  it('are forgotten after a successful sign-in', async () => {
    const { password } = await createMember(server, { email });
    await failSignIns(4);
    await signIn({ email, password });
    await failSignIns(1);
    expect(getOutcome(await signIn({ email, password }))).toBe('200');
  });

  it('do not delay another account', async () => {
    const { account, password } = await createMember(server);
    await failSignIns(5);
    expect(getOutcome(await signIn({ email: account.email, password }))).toBe('200');
  });

  it('are counted across server instances', async () => {
    const { password } = await createMember(server, { email });
    await failSignIns(5);
    const secondApp = await buildApp(server.context);
    const response = await signIn({ email, password }, createApiClient(secondApp));
    await secondApp.close();
    expect(getOutcome(response)).toBe('429 too_many_password_attempts');
  });
});

describe('one network address', () => {
  it('lets 100 people sign up and sign in at once', async () => {
    const outcomes = await Promise.all(
      Array.from({ length: 100 }, async (_, index) => {
        const body = {
          email: `student-${index}@example.com`,
          password: 'quiet harbor lantern',
          displayName: 'Student',
        };
        return [await server.anonymous.send(authApi.signUp, { body }), await signIn(body)].map(getOutcome);
      }),
    );
    expect(outcomes).toEqual(Array(100).fill(['201', '200']));
    expect(server.mails).toHaveLength(100);
  });
});

describe('code requests', () => {
  it('are limited to ten an hour', async () => {
    const member = await createMember(server, { verified: false });
    await Promise.all(Array.from({ length: 10 }, () => member.call(authApi.resendVerificationCode)));
    expect(getOutcome(await member.send(authApi.resendVerificationCode))).toBe('429 too_many_codes');
  });
});
