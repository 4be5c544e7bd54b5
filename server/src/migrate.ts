import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { ADVISORY_LOCKS, type Database } from './database/connection';
import { SettingsError } from './settings';

// This relative path holds from both src/ and dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Safe when several processes start at once: an advisory lock serializes them. */
export async function migrateDatabase(db: Database): Promise<void> {
  // Not a pooled client, because the pool's timeouts are too short for a migration.
  const { connectionString, connectionTimeoutMillis } = db.$client.options;
  const client = new pg.Client({ connectionString, connectionTimeoutMillis });
  client.on('error', (error) => db.$client.emit('error', error));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(`DATABASE_URL is not usable: ${error.message || error.code}`, { cause: error });
  });
  try {
    await client.query("set lock_timeout = '10min'");
    await client.query('select pg_advisory_lock($1)', [ADVISORY_LOCKS.migration]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}
