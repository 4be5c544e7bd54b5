import { authApi, loginNameSchema } from '@sonbit/contract/auth';
import { describe, expect, it } from 'vitest';
import { createMember, createOrganization, createStaff } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { findSessionByToken } from './sessions';
import { sessions } from './tables';

const server = setUpTestServer();

describe('member sign-in', () => {
  it('ignores case and outer spaces in the e-mail address', async () => {
    const { account, password } = await createMember(server, { email: 'kim@example.com' });
    const credentials = await server.anonymous.call(authApi.signInMember, {
      body: { email: ' KIM@Example.com ', password },
    });
    expect(credentials.account).toEqual(account);
  });

  it('reads a full-width staff ID as its ASCII form', () => {
    expect(loginNameSchema.parse('Ｓ０１')).toBe('s01');
  });

  it('rejects a wrong password with 400, not 401', async () => {
    const { account } = await createMember(server);
    const response = await server.anonymous.send(authApi.signInMember, {
      body: { email: account.email, password: 'wrong' },
    });
    expect(getOutcome(response)).toBe('400 wrong_email_or_password');
  });

  it('localizes the reason by Accept-Language', async () => {
    const body = { email: 'nobody@example.com', password: 'wrong' };
    const response = await server.anonymous.send(
      authApi.signInMember,
      { body },
      { 'accept-language': 'fr, ko;q=0.8' },
    );
    expect(response.json().reason).toBe('이메일 또는 비밀번호가 맞지 않아요');
  });
});

describe('staff sign-in', () => {
  it('returns the organization’s feature flags', async () => {
    const organization = await createOrganization(server, { code: 'clinic', featureFlags: { leave: true } });
    const { password } = await createStaff(server, { organization, staffId: 'n-1' });
    const { account } = await server.anonymous.call(authApi.signInStaff, {
      body: { organizationCode: ' CLINIC', staffId: 'N-1 ', password },
    });
    expect(account).toMatchObject({ type: 'staff', orgId: organization.id, featureFlags: { leave: true } });
  });

  it('reports an unknown organization code', async () => {
    const response = await server.anonymous.send(authApi.signInStaff, {
      body: { organizationCode: 'none', staffId: 'n-1', password: 'wrong' },
    });
    expect(getOutcome(response)).toBe('400 unknown_organization');
  });
});

describe('sessions', () => {
  it('resolve to their own accounts when they are looked up at once', async () => {
    const [first, second] = [await createMember(server), await createMember(server)];
    const tokens = [second.token, 'unknown', first.token, second.token];
    const sessions = await Promise.all(tokens.map((token) => findSessionByToken(server.context, token)));
    expect(sessions.map((session) => session?.account)).toEqual([
      second.account,
      undefined,
      first.account,
      second.account,
    ]);
  });

  it('rejects a request without a token', async () => {
    expect(getOutcome(await server.anonymous.send(authApi.getAccount))).toBe('401 unauthenticated');
  });

  it('revokes the token on sign-out', async () => {
    const member = await createMember(server);
    await member.call(authApi.signOut);
    expect(getOutcome(await member.send(authApi.getAccount))).toBe('401 unauthenticated');
  });

  it('expires a token after 30 days unused', async () => {
    const member = await createMember(server);
    server.clock.advanceTime({ days: 30 });
    expect(getOutcome(await member.send(authApi.getAccount))).toBe('401 unauthenticated');
  });

  it('extends a token on use', async () => {
    const member = await createMember(server);
    server.clock.advanceTime({ days: 29 });
    await member.call(authApi.getAccount);
    server.clock.advanceTime({ days: 29 });
    expect(getOutcome(await member.send(authApi.getAccount))).toBe('200');
  });

  it('stores only a hash of the token', async () => {
    const { token } = await createMember(server);
    expect(JSON.stringify(await server.context.db.select().from(sessions))).not.toContain(token);
  });
});

describe('PATCH /me', () => {
  it('ignores fields that only the server sets', async () => {
    const member = await createMember(server, { verified: false });
    const response = await member.send(authApi.updateAccount, {
      body: { locale: 'ja', type: 'operator', verified: true },
    });
    expect(response.json()).toMatchObject({ locale: 'ja', type: 'member', verified: false });
  });

  it('rejects a name change by staff', async () => {
    const staff = await createStaff(server);
    expect(getOutcome(await staff.send(authApi.updateAccount, { body: { displayName: 'Other' } }))).toBe(
      '403 account_type',
    );
  });
});
