import { type Column, type SQL, sql } from 'drizzle-orm';
import type { Database, Executor } from './connection';

/** Builds a prepared query once per pool. Building and planning on each call halves throughput. */
export function definePreparedQuery<Query>(buildQuery: (db: Database) => Query): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    const query = queriesByDatabase.get(db) ?? buildQuery(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}

/** Serializes the transactions that lock the same `key`, for cases with no row to lock. */
export async function lockKey(tx: Executor, key: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** For statements that always return one row, such as `INSERT … RETURNING` or an aggregate. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

/** Like `inArray`, but binds one array parameter, so `values` can be of any length. */
export function equalsAny(column: Column, values: readonly unknown[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
