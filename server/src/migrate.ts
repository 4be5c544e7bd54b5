import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { ADVISORY_LOCKS, type Database } from './database/connection';
import { SettingsError } from './settings';

// This relative path holds from both src/ and dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Safe when several processes start at once: an advisory lock serializes them. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(`DATABASE_URL is not usable: ${error.message || error.code}`, { cause: error });
  });
  try {
    await client.query('select pg_advisory_lock($1)', [ADVISORY_LOCKS.migration]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
