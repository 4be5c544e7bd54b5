import { authApi } from '@sonbit/contract/auth';
import { expect, it } from 'vitest';
import { createMember } from '../../test/accounts';
import { getOutcome } from '../../test/api-client';
import { setUpTestServer } from '../../test/set-up-test-server';
import { parseSettings } from '../settings';

const server = setUpTestServer({ MIN_APP_VERSION: '1.10.0' });

it.each([
  ['1.9.3', '426 update_required'],
  ['1.10.0', '200'],
  ['2.0.0', '200'],
])('answers app %s with %s', async (appVersion, expectedOutcome) => {
  const member = await createMember(server);
  expect(getOutcome(await member.send(authApi.getAccount, {}, { 'app-version': appVersion }))).toBe(
    expectedOutcome,
  );
});

it('serves a client that sends no version, as app 1.0.0 does', async () => {
  const member = await createMember(server);
  expect(getOutcome(await member.send(authApi.getAccount))).toBe('200');
});

it('names a malformed MIN_APP_VERSION', () => {
  expect(() => parseSettings({ ...server.environment, MIN_APP_VERSION: 'v1.2' })).toThrow(
    'MIN_APP_VERSION is invalid',
  );
});
