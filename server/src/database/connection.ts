import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pLimit from 'p-limit';
import pg from 'pg';
import type { Logger } from 'pino';
import { isConnectionError, TransactionQueueTimeoutError, UnconfirmedCommitError } from './errors';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. Inside a transaction, using the pool can exhaust it and deadlock. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseOptions {
  /** How long a statement may go unanswered. Without it, there is no limit. */
  queryTimeoutMs?: number;
}

export const ADVISORY_LOCKS = { migration: 1, import: 2, completion: 3 };
/**
 * A statement, because connection poolers refuse these as startup parameters. On tables without statistics,
 * PostgreSQL would spend far longer compiling a query with JIT than running it. Its default
 * `random_page_cost` assumes a spinning disk, and makes it sort a few rows that an index already holds in order.
 */
export const SESSION_SETUP_STATEMENT = "set lock_timeout = '5s'; set jit = off; set random_page_cost = 1.1";

const POOL_SIZE = 10;
// Transactions can all be waiting for one lock, so they never get the whole pool.
const MAX_CONCURRENT_TRANSACTIONS = 7;
const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

// pg reads its default user from $USER, which service managers can leave empty.
pg.defaults.user ||= userInfo().username;

/** Drizzle's own pool transaction never releases a client whose `BEGIN` fails, so an outage would drain the pool. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (action, config) => {
    const client = await pool.connect();
    const clientDatabase = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
    databasesByClient.set(client, clientDatabase);
    let isCommitting = false;
    let isConnectionBroken = false;
    try {
      return await clientDatabase.transaction(async (tx) => {
        const result = await action(tx);
        isCommitting = true;
        return result;
      }, config);
    } catch (error) {
      isConnectionBroken = isConnectionError(error);
      throw isCommitting && isConnectionBroken ? new UnconfirmedCommitError(error) : error;
    } finally {
      // After a query timeout the transaction can still be open, so the client must not be reused.
      client.release(isConnectionBroken);
    }
  };
}

function limitConcurrency(runTransaction: Database['transaction']): Database['transaction'] {
  const enqueueTransaction = pLimit(MAX_CONCURRENT_TRANSACTIONS);
  return (action, config) => {
    const deadlineMs = performance.now() + CONNECTION_TIMEOUT_MS;
    return enqueueTransaction(() => {
      if (performance.now() > deadlineMs) throw new TransactionQueueTimeoutError();
      return runTransaction(action, config);
    });
  };
}

export function connectDatabase(url: string, logger: Logger, options: DatabaseOptions = {}): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: options.queryTimeoutMs,
    // A hung database never closes its side of an idle connection, which would block the process's exit.
    allowExitOnIdle: true,
    onConnect: (client) => client.query(SESSION_SETUP_STATEMENT),
  });
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  // Without both listeners, a dropped connection is an uncaught exception.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  const db = drizzle(pool, DRIZZLE_CONFIG);
  db.transaction = limitConcurrency(createTransactionRunner(pool));
  return db;
}
