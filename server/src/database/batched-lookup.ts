import DataLoader from 'dataloader';
import { type Column, type SQL, sql } from 'drizzle-orm';
import type { Database } from './connection';
import { definePreparedQuery } from './queries';

// Lookups made in one turn of the event loop share a query. Nothing is cached.
const LOADER_OPTIONS = { cache: false, batchScheduleFn: (dispatch: () => void) => setImmediate(dispatch) };

interface KeyedQuery<Row> {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

/** `loadValues` must return one value for each of `keys`, in their order. */
export function defineBatchedLoad<Key, Value>(
  loadValues: (db: Database, keys: readonly Key[]) => Promise<Value[]>,
  maxBatchSize?: number,
): (db: Database, key: Key) => Promise<Value> {
  const getLoader = definePreparedQuery(
    (db) => new DataLoader<Key, Value>((keys) => loadValues(db, keys), { ...LOADER_OPTIONS, maxBatchSize }),
  );
  return (db, key) => getLoader(db).load(key);
}

/** Finds a row by the unique `keyColumn`, which the query must select as `key`. An invalid key fails its batch. */
export function defineBatchedLookup<Row extends { key: unknown }>(
  keyColumn: Column,
  buildQuery: (db: Database, matchesKeys: SQL) => KeyedQuery<Row>,
): (db: Database, key: string) => Promise<Row | undefined> {
  const getQuery = definePreparedQuery((db) =>
    buildQuery(db, sql`${keyColumn} = any(${sql.placeholder('keys')})`),
  );
  return defineBatchedLoad(async (db, keys: readonly string[]) => {
    const rowsByKey = new Map((await getQuery(db).execute({ keys })).map((row) => [row.key, row]));
    return keys.map((key) => rowsByKey.get(key));
  });
}
