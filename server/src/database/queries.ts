import { type Column, fillPlaceholders, type Query, type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database, Executor } from './connection';

const DIALECT = new PgDialect({ casing: 'snake_case' });

/** Builds a prepared query once per pool. Building and planning on each call halves throughput. */
export function definePreparedQuery<Query>(buildQuery: (db: Database) => Query): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    const query = queriesByDatabase.get(db) ?? buildQuery(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}

export function compileStatement(statement: SQL): Query {
  return DIALECT.sqlToQuery(statement);
}

/** A prepared statement written in SQL, for reads that the query builder cannot express in one round trip. */
export function defineSqlQuery<Row>(
  name: string,
  statement: SQL,
): (db: Database, placeholderValues: Record<string, unknown>) => Promise<Row[]> {
  const { sql: text, params } = compileStatement(statement);
  return async (db, placeholderValues) => {
    const { rows } = await db.$client.query({
      name,
      text,
      values: fillPlaceholders(params, placeholderValues),
    });
    return rows;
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
