import DataLoader from 'dataloader';
import { type Column, Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Database } from './connection';
import { hideFromPlanner } from './planner';
import { compileStatement, definePreparedQuery, defineSqlQuery } from './queries';

// Reads made in one turn of the event loop share a query. Nothing is cached.
const LOADER_OPTIONS = { cache: false, batchScheduleFn: (dispatch: () => void) => setImmediate(dispatch) };
// A larger batch of whole statements would keep one connection busy while the others are idle.
const MAX_STATEMENT_BATCH_SIZE = 8;

type PlaceholderValues = Record<string, unknown>;

interface KeyedQuery<Row> {
  execute(placeholderValues: PlaceholderValues): Promise<Row[]>;
}

/** Finds a row by the unique `keyColumn`, which the query must select as `key`. An invalid key fails its batch. */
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
    return new DataLoader(findRows, LOADER_OPTIONS);
  });
  return (db, key) => getLoader(db).load(key);
}

/** Replaces each placeholder of `statement` with the column of that name in the row aliased `input`. */
function bindToInputRow(statement: SQL): SQL {
  const { sql: text, params } = compileStatement(statement);
  return sql.raw(
    text.replace(/\$(\d+)/g, (_, position: string) => {
      const param = params[Number(position) - 1];
      if (!(param instanceof Placeholder)) throw new Error(`Parameter $${position} is not a placeholder`);
      return `input."${param.name}"`;
    }),
  );
}

/**
 * Like `defineSqlQuery`, for a `statement` that always returns one row. Concurrent calls share an execution,
 * because starting a large plan takes about as long as running it. `sqlTypes` has the type of each placeholder.
 */
export function defineBatchedSqlQuery<Row>(
  name: string,
  sqlTypes: Record<string, string>,
  statement: SQL,
): (db: Database, placeholderValues: PlaceholderValues) => Promise<Row> {
  const keys = Object.keys(sqlTypes);
  const arrays = keys.map((key) => hideFromPlanner(sql.placeholder(key), `${sqlTypes[key]}[]`));
  const columns = keys.map((key) => sql.identifier(key));
  const selectRows = defineSqlQuery<Row>(
    name,
    sql`select result.*
      from unnest(${sql.join(arrays, sql`, `)}) with ordinality input(${sql.join(columns, sql`, `)}, ordinal),
        lateral (${bindToInputRow(statement)}) result
      order by ordinal`,
  );

  const getLoader = definePreparedQuery((db) => {
    const selectBatch = (inputs: readonly PlaceholderValues[]): Promise<Row[]> =>
      selectRows(db, Object.fromEntries(keys.map((key) => [key, inputs.map((input) => input[key])])));
    return new DataLoader(selectBatch, { ...LOADER_OPTIONS, maxBatchSize: MAX_STATEMENT_BATCH_SIZE });
  });
  return (db, placeholderValues) => getLoader(db).load(placeholderValues);
}
