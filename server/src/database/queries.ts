import { normalizeSearchText } from '@sonbit/contract/text';
import { type Column, type SQL, sql } from 'drizzle-orm';
import type { Database } from './connection';

/** Builds a prepared query once per pool. Building and planning on each call halves throughput. */
export function definePreparedQuery<Query>(buildQuery: (db: Database) => Query): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    const query = queriesByDatabase.get(db) ?? buildQuery(db);
    queriesByDatabase.set(db, query);
    return query;
  };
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

/** Returns a `LIKE` pattern that matches `query` literally in a column of normalized search text. */
export function buildSearchPattern(query: string): string {
  return `%${normalizeSearchText(query).replace(/[\\%_]/g, '\\$&')}%`;
}
