import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. Inside a transaction, using the pool can exhaust it and deadlock. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export const ADVISORY_LOCKS = { migration: 1, import: 2 };

const CONNECTION_TIMEOUT_MS = 10_000;

// pg reads its default user from $USER, which service managers can leave empty.
pg.defaults.user ||= userInfo().username;

export function connectDatabase(url: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  // Without both listeners, a dropped connection is an uncaught exception.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}
