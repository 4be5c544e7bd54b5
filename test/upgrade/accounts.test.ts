import { authApi } from '@sonbit/contract/auth';
import { expect, test } from 'vitest';
import manifest from './fixture/manifest.json' with { type: 'json' };
import { setUpUpgradedServer } from './set-up-upgraded-server';

const { server, users } = setUpUpgradedServer();

test('members and staff sign in with their passwords', async () => {
  const { password } = manifest;
  const member = await server.anonymous.call(authApi.signInMember, {
    body: { email: 'member@example.com', password },
  });
  const staff = await server.anonymous.call(authApi.signInStaff, {
    body: { organizationCode: 'hanbit', staffId: 'n-017', password },
  });

  expect(member.account).toMatchObject({
    verified: true,
    locale: 'en',
    hasChosenLocale: true,
    mutedCategories: ['application'],
  });
  expect(staff.account).toMatchObject({ organizationName: 'Sample Clinic', featureFlags: { idCard: true } });
});

test('a code that was mailed before the upgrade verifies the address', async () => {
  const body = { code: manifest.verificationCode };

  expect(await users.unverifiedMember.call(authApi.verifyEmail, { body })).toMatchObject({ verified: true });
});
