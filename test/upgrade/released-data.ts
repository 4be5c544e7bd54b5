import { cp, readFile } from 'node:fs/promises';
import { authApi } from '@sonbit/contract/auth';
import { migrateDatabase } from '../../server/src/migrate';
import type { TestUser } from '../../server/test/accounts';
import { createApiClient } from '../../server/test/api-client';
import { recreateSchema } from '../../server/test/migrations';
import type { TestServer } from '../../server/test/test-server';
import manifest from './fixture/manifest.json' with { type: 'json' };

const RELEASED_MIGRATION_COUNT = 3;

/** The fixture's accounts, signed in with the tokens that version 1.0.0 issued. */
export type ReleasedUsers = Record<keyof typeof manifest.accounts, TestUser>;

/** The ids of the fixture's rows. */
export const IDS = manifest.ids;

async function createUser(server: TestServer, token: string): Promise<TestUser> {
  const client = createApiClient(server.app, token);
  return { ...client, token, account: await client.call(authApi.getAccount), password: manifest.password };
}

/** Replaces the database and media of `server` with what version 1.0.0 stored, then runs the migrations. */
export async function upgradeFromRelease(server: TestServer): Promise<ReleasedUsers> {
  const { db, settings } = server.context;
  await recreateSchema(server, RELEASED_MIGRATION_COUNT);
  await db.$client.query(await readFile(new URL('fixture/database.sql', import.meta.url), 'utf8'));
  await cp(new URL('fixture/media', import.meta.url), settings.MEDIA_DIR, { recursive: true });
  server.clock.setTime(manifest.time);
  await migrateDatabase(db);

  const users: Record<string, TestUser> = {};
  for (const [name, { token }] of Object.entries(manifest.accounts))
    users[name] = await createUser(server, token);
  return users as ReleasedUsers;
}
