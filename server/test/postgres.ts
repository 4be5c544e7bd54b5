import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { pino } from 'pino';
import { connectDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/migrate';

const ENV_FILE = new URL('../../.env', import.meta.url);
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
// SQLSTATEs: unknown role, wrong password, missing privilege.
const ROLE_ERROR_CODES = ['28000', '28P01', '42501'];

if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

/** A missing prerequisite on this machine. The message says what to do. */
export class SetupError extends Error {}

function getServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // A local server usually accepts the login user without a password only over its socket.
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`));
  return `postgres://localhost/postgres${socketDirectory ? `?host=${socketDirectory}` : ''}`;
}

export function getDatabaseUrl(databaseName: string): string {
  return getServerUrl().replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

function toSetupError(error: Error & { code?: string }): SetupError {
  const isRoleError = ROLE_ERROR_CODES.includes(error.code ?? '');
  const advice = isRoleError
    ? `Run: sudo -u postgres createuser --createdb ${userInfo().username}`
    : 'Start PostgreSQL';
  return new SetupError(
    `PostgreSQL is not usable: ${error.message || error.code}\n${advice}, or set DATABASE_URL.`,
    { cause: error },
  );
}

/** Runs `statement` on the server's maintenance database. */
export async function queryServer(statement: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw toSetupError(error as Error);
  } finally {
    await client.end();
  }
}

export async function countLockWaiters(databaseName: string): Promise<number> {
  const statement = "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'";
  return (await queryServer(statement, [databaseName])).rows.length;
}

async function createDatabase(name: string, template = 'template0'): Promise<void> {
  await queryServer(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
}

/** Returns the name of a new database, empty or copied from `template`. */
export async function createTemporaryDatabase(template?: string): Promise<string> {
  const name = `sonbit_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(name, template);
  return name;
}

export async function createMigratedDatabase(): Promise<string> {
  const name = await createTemporaryDatabase();
  const db = connectDatabase(getDatabaseUrl(name), pino({ enabled: false }));
  await migrateDatabase(db).finally(() => db.$client.end());
  return name;
}

export async function dropDatabase(name: string): Promise<void> {
  // `with (force)` would also terminate autovacuum workers, which only a superuser may do.
  await queryServer(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await queryServer(`drop database if exists ${pg.escapeIdentifier(name)}`);
}
