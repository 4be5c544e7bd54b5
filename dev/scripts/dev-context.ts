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
import type { SampleLanguage } from '../samples/translation';
import { getSampleLanguage } from './sample-language';

// Every account sees the public content, so each language needs its own database.
const DATABASE_NAMES: Record<SampleLanguage, string> = { en: 'sonbit_dev', ko: 'sonbit_dev_ko' };
// Outside the checkout, like the databases. Pruning one database would delete another's files from a shared directory.
const MEDIA_DIRECTORIES: Record<SampleLanguage, string> = {
  en: join(homedir(), '.sonbit', 'dev-media'),
  ko: join(homedir(), '.sonbit', 'dev-media-ko'),
};

export const PORTS = {
  PORT: Number(process.env.PORT ?? 3000),
  EXPO_PORT: Number(process.env.EXPO_PORT ?? 8081),
  MAILBOX_PORT: Number(process.env.MAILBOX_PORT ?? 8025),
  SMTP_PORT: Number(process.env.SMTP_PORT ?? 2525),
};

function createDevContext(databaseName: string, language: SampleLanguage): AppContext {
  const settings = parseSettings({
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: `smtp://127.0.0.1:${PORTS.SMTP_PORT}`,
    MAIL_FROM: 'Sonbit <sonbit@example.com>',
    MEDIA_DIR: MEDIA_DIRECTORIES[language],
    PUBLIC_URL: `http://localhost:${PORTS.PORT}`,
    SECRET_KEY: randomBytes(32).toString('hex'),
  });
  return createContext(settings, createLogger(process.stderr).child({}, { level: 'warn' }));
}

/** Fills a database under another name and renames it, so that an interrupted run leaves no partial samples. */
async function createSampleDatabase(language: SampleLanguage): Promise<void> {
  console.log(`Creating the database ${DATABASE_NAMES[language]} with sample content…`);
  const temporaryName = await createMigratedDatabase();
  const context = createDevContext(temporaryName, language);
  try {
    await loadSamples(context, language).finally(() => closeContext(context));
    await queryServer(`alter database ${temporaryName} rename to ${DATABASE_NAMES[language]}`);
  } finally {
    await dropDatabase(temporaryName);
  }
}

export async function openDevContext(): Promise<AppContext> {
  // Imports and reports start worker processes from the server's build.
  await import('../../server/build');
  const language = getSampleLanguage();
  const databaseName = DATABASE_NAMES[language];
  const { rowCount } = await queryServer('select from pg_database where datname = $1', [databaseName]);
  if (rowCount === 0) await createSampleDatabase(language);
  const context = createDevContext(databaseName, language);
  await migrateDatabase(context.db);
  return context;
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
