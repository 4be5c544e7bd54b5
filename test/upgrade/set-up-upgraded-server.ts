import { beforeEach } from 'vitest';
import { setUpTestServer } from '../../server/test/set-up-test-server';
import type { TestServer } from '../../server/test/test-server';
import manifest from './fixture/manifest.json' with { type: 'json' };
import { type ReleasedUsers, upgradeFromRelease } from './released-data';

/** Gives each test of a file the data of version 1.0.0, newly migrated. `users` is filled before each test. */
export function setUpUpgradedServer(): { server: TestServer; users: ReleasedUsers } {
  const server = setUpTestServer({ SECRET_KEY: manifest.secretKey });
  const users = {} as ReleasedUsers;
  beforeEach(async () => {
    Object.assign(users, await upgradeFromRelease(server));
  });
  return { server, users };
}
