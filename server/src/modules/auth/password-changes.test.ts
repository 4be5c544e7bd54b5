import { authApi } from '@sonbit/contract/auth';
import { learningApi } from '@sonbit/contract/learning';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createMember, createStaff, type TestUser } from '../../../test/accounts';
import { createApiClient, getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { getLatestCode } from '../../../test/smtp-server';

const server = setUpTestServer();
const email = 'kim@example.com';
const newPassword = 'quiet harbor lantern';
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server, { email });
});

function signIn(password) {
  return server.anonymous.send(authApi.signInMember, { body: { email, password } });
}

function waitForCode(address = email) {
  return vi.waitFor(() => getLatestCode(server.mails, address), { timeout: 30_000 });
}

async function requestResetCode() {
  await server.anonymous.call(authApi.requestPasswordReset, { body: { email } });
  return waitForCode();
}

async function resetPassword(values) {
  const body = { email, password: newPassword, ...values };
  return getOutcome(await server.anonymous.send(authApi.resetPassword, { body }));
}

async function changePassword(user, values = {}) {
  const body = { currentPassword: user.password, newPassword, ...values };
  return getOutcome(await user.send(authApi.changePassword, { body }));
}

describe('password reset', () => {
  it('answers alike for a known and an unknown address, and mails only the known one', async () => {
    for (const address of ['nobody@example.com', email]) {
      const response = await server.anonymous.send(authApi.requestPasswordReset, {
        body: { email: address },
      });
      expect(getOutcome(response)).toBe('204');
    }
    await waitForCode();
    expect(server.mails).toMatchObject([{ to: email }]);
  });

  it('reports an unknown address as a wrong code', async () => {
    expect(await resetPassword({ email: 'nobody@example.com', code: '123456' })).toBe('400 wrong_code');
  });

  it('replaces the password', async () => {
    await resetPassword({ code: await requestResetCode() });
    expect(getOutcome(await signIn(member.password))).toBe('400 wrong_email_or_password');
    expect(getOutcome(await signIn(newPassword))).toBe('200');
  });

  it('verifies the address', async () => {
    await createMember(server, { email: 'lee@example.com', verified: false });
    const body = { email: 'lee@example.com', password: newPassword };
    await server.anonymous.call(authApi.requestPasswordReset, { body });
    await resetPassword({ ...body, code: await waitForCode(body.email) });
    expect((await server.anonymous.call(authApi.signInMember, { body })).account.verified).toBe(true);
  });

  it('accepts a code in full-width digits', async () => {
    const code = (await requestResetCode()).replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]);
    expect(await resetPassword({ code })).toBe('204');
  });

  it('revokes every token', async () => {
    await resetPassword({ code: await requestResetCode() });
    expect(getOutcome(await member.send(authApi.getAccount))).toBe('401 unauthenticated');
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const code = await requestResetCode();
    const outcomes = await Promise.all([resetPassword({ code }), resetPassword({ code })]);
    expect(outcomes.sort()).toEqual(['204', '400 wrong_code']);
  });

  it('keeps the code valid after rejecting a common password', async () => {
    const code = await requestResetCode();
    expect(await resetPassword({ code, password: 'qwertyuiop' })).toBe('400 common_password');
    expect(await resetPassword({ code })).toBe('204');
  });

  it('rejects another account’s code', async () => {
    const { account } = await createMember(server);
    expect(await resetPassword({ email: account.email, code: await requestResetCode() })).toBe(
      '400 wrong_code',
    );
  });

  it('rejects an e-mail verification code', async () => {
    const unverified = await createMember(server, { email: 'lee@example.com', verified: false });
    await unverified.call(authApi.resendVerificationCode);
    const code = await waitForCode('lee@example.com');
    expect(await resetPassword({ email: 'lee@example.com', code })).toBe('400 wrong_code');
  });

  it('rejects a new code after ten wrong ones', async () => {
    await Promise.all(Array.from({ length: 10 }, () => resetPassword({ code: '123456' })));
    expect(await resetPassword({ code: await requestResetCode() })).toBe('429 too_many_code_attempts');
  });

  it('ends the delay of failed sign-ins', async () => {
    await Promise.all(Array.from({ length: 5 }, () => signIn('wrong')));
    await resetPassword({ code: await requestResetCode() });
    expect(getOutcome(await signIn(newPassword))).toBe('200');
  });
});

describe('password change', () => {
  it('replaces the password', async () => {
    await changePassword(member);
    expect(getOutcome(await signIn(member.password))).toBe('400 wrong_email_or_password');
    expect(getOutcome(await signIn(newPassword))).toBe('200');
  });

  it('revokes every token except the one in use', async () => {
    const otherDevice = createApiClient(server.app, (await signIn(member.password)).json().token);
    await changePassword(member);
    expect(getOutcome(await member.send(authApi.getAccount))).toBe('200');
    expect(getOutcome(await otherDevice.send(authApi.getAccount))).toBe('401 unauthenticated');
  });

  it('revokes a pending reset code', async () => {
    const code = await requestResetCode();
    await changePassword(member);
    expect(await resetPassword({ code })).toBe('400 wrong_code');
  });

  it('rejects a wrong current password with 400, not 401', async () => {
    expect(await changePassword(member, { currentPassword: 'wrong' })).toBe('400 wrong_password');
  });

  it('rejects a common password', async () => {
    expect(await changePassword(member, { newPassword: '1234567890' })).toBe('400 common_password');
  });

  it('accepts a Korean password in either Unicode normalization form', async () => {
    const koreanPassword = '조용한 항구의 등불 하나';
    await changePassword(member, { newPassword: koreanPassword });
    expect(getOutcome(await signIn(koreanPassword.normalize('NFD')))).toBe('200');
  });
});

describe('temporary password', () => {
  it('blocks features until it is changed', async () => {
    const staff = await createStaff(server, { mustChangePassword: true });
    expect(getOutcome(await staff.send(learningApi.getHome))).toBe('403 password_change_required');
    await changePassword(staff);
    expect(getOutcome(await staff.send(learningApi.getHome))).toBe('200');
  });

  it('allows reading the account and signing out', async () => {
    const staff = await createStaff(server, { mustChangePassword: true });
    expect(await staff.call(authApi.getAccount)).toMatchObject({ mustChangePassword: true });
    expect(getOutcome(await staff.send(authApi.signOut))).toBe('204');
  });

  it('cannot be kept, even in full-width characters that hash the same', async () => {
    const staff = await createStaff(server, { mustChangePassword: true });
    const equivalentPassword = staff.password.replaceAll('-', '－');
    expect(await changePassword(staff, { newPassword: equivalentPassword })).toBe('400 password_unchanged');
  });
});
