import DataLoader from 'dataloader';
import { type Column, type SQL, sql } from 'drizzle-orm';
import type { Database } from './connection';
import { hideFromPlanner } from './planner';
import { definePreparedQuery } from './queries';

interface KeyedQuery<Row> {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

/**
 * Finds a row by the unique `keyColumn`, which the query must select as `key`. Lookups made in one turn of
 * the event loop share a query, so a key must be valid for the column's type. Nothing is cached.
 */
export function defineBatchedLookup<Row extends { key: unknown }>(
  keyColumn: Column,
  buildQuery: (db: Database, matchesKeys: SQL) => KeyedQuery<Row>,
): (db: Database, key: string) => Promise<Row | undefined> {
  const keyArray = hideFromPlanner(sql.placeholder('keys'), `${keyColumn.getSQLType()}[]`);
  const matchesKeys = sql`${keyColumn} = any(${keyArray})`;

  const getLoader = definePreparedQuery((db) => {
    const query = buildQuery(db, matchesKeys);
    async function findRows(keys: readonly string[]): Promise<(Row | undefined)[]> {
      const rowsByKey = new Map((await query.execute({ keys })).map((row) => [row.key, row]));
      return keys.map((key) => rowsByKey.get(key));
    }
    return new DataLoader(findRows, { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) });
  });
  return (db, key) => getLoader(db).load(key);
}
