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
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

// pg reads its default user from $USER, which service managers can leave empty.
pg.defaults.user ||= userInfo().username;

/** Drizzle's own pool transaction never releases a client whose `BEGIN` fails, so an outage would drain the pool. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (action, config) => {
    const client = await pool.connect();
    try {
      const clientDatabase = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
      databasesByClient.set(client, clientDatabase);
      return await clientDatabase.transaction(action, config);
    } finally {
      client.release();
    }
  };
}

export function connectDatabase(url: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  // Without both listeners, a dropped connection is an uncaught exception.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  const db = drizzle(pool, DRIZZLE_CONFIG);
  db.transaction = createTransactionRunner(pool);
  return db;
}
