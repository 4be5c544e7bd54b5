import DataLoader from 'dataloader';
import { type Column, type SQL, sql } from 'drizzle-orm';
import type { Database } from './connection';
import { definePreparedQuery } from './queries';

// Lookups made in one turn of the event loop share a query. Nothing is cached.
const LOADER_OPTIONS = { cache: false, batchScheduleFn: (dispatch: () => void) => setImmediate(dispatch) };

interface KeyedQuery<Row> {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

/** Finds a row by the unique `keyColumn`, which the query must select as `key`. An invalid key fails its batch. */
export function defineBatchedLookup<Row extends { key: unknown }>(
  keyColumn: Column,
  buildQuery: (db: Database, matchesKeys: SQL) => KeyedQuery<Row>,
): (db: Database, key: string) => Promise<Row | undefined> {
  const getLoader = definePreparedQuery((db) => {
    const query = buildQuery(db, sql`${keyColumn} = any(${sql.placeholder('keys')})`);
    async function findRows(keys: readonly string[]): Promise<(Row | undefined)[]> {
      const rowsByKey = new Map((await query.execute({ keys })).map((row) => [row.key, row]));
      return keys.map((key) => rowsByKey.get(key));
    }
    return new DataLoader(findRows, LOADER_OPTIONS);
  });
  return (db, key) => getLoader(db).load(key);
}
