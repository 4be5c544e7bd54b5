import { randomBytes } from 'node:crypto';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { type AppContext, closeContext, createContext } from '@sonbit/server/context';
import { createLogger } from '@sonbit/server/logger';
import { migrateDatabase } from '@sonbit/server/migrate';
import { parseSettings } from '@sonbit/server/settings';
import {
  createMigratedDatabase,
  dropDatabase,
  getDatabaseUrl,
  queryServer,
  SetupError,
} from '@sonbit/server/test/postgres';
import { loadSamples } from '../samples/load-samples';

const DATABASE_NAME = 'sonbit_dev';
// Outside the checkout, like the database: every checkout on this computer shares both.
const MEDIA_DIRECTORY = join(homedir(), '.sonbit', 'dev-media');

export const PORTS = {
  PORT: Number(process.env.PORT ?? 3000),
  EXPO_PORT: Number(process.env.EXPO_PORT ?? 8081),
  MAILBOX_PORT: Number(process.env.MAILBOX_PORT ?? 8025),
  SMTP_PORT: Number(process.env.SMTP_PORT ?? 2525),
};

function createDevContext(databaseName: string): AppContext {
  const settings = parseSettings({
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: `smtp://127.0.0.1:${PORTS.SMTP_PORT}`,
    MAIL_FROM: 'Sonbit <sonbit@example.com>',
    MEDIA_DIR: MEDIA_DIRECTORY,
    PUBLIC_URL: `http://localhost:${PORTS.PORT}`,
    SECRET_KEY: randomBytes(32).toString('hex'),
  });
  return createContext(settings, createLogger(process.stderr).child({}, { level: 'warn' }));
}

/** Fills a database under another name and renames it, so that an interrupted run leaves no partial samples. */
async function createSampleDatabase(): Promise<void> {
  console.log(`Creating the database ${DATABASE_NAME} with sample content…`);
  const temporaryName = await createMigratedDatabase();
  const context = createDevContext(temporaryName);
  try {
    await loadSamples(context).finally(() => closeContext(context));
    await queryServer(`alter database ${temporaryName} rename to ${DATABASE_NAME}`);
  } finally {
    await dropDatabase(temporaryName);
  }
}

export async function openDevContext(): Promise<AppContext> {
  const { rowCount } = await queryServer('select from pg_database where datname = $1', [DATABASE_NAME]);
  if (rowCount === 0) await createSampleDatabase();
  const context = createDevContext(DATABASE_NAME);
  await migrateDatabase(context.db);
  return context;
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
