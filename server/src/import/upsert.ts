import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq, getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { insertInBatches } from '../database/batches';
import { equalsAny } from '../database/queries';
import type { ImportOutcome, ImportRun, ImportSource } from './section';

type KeyedTable = PgTable & { id: PgColumn };
type ColumnName<Table extends KeyedTable> = keyof Table['$inferSelect'] & string;
type UntypedRow = Record<string, unknown>;

export interface UpsertRecord<Table extends KeyedTable> {
  source: ImportSource;
  /** An `undefined` value leaves the stored value, or the column default, as it is. */
  values: Partial<Table['$inferInsert']>;
  /** Written only when the row is new. */
  initialValues?: Partial<Table['$inferInsert']>;
}

interface UpsertOptions<Table extends KeyedTable, Input> {
  /** The name of these rows in the import summary. */
  label: string;
  /** The columns that identify a row. The first must be non-null; it drives the lookup. */
  keyColumns: [ColumnName<Table>, ...ColumnName<Table>[]];
  records: Input[];
}

interface UpsertResult<Table extends KeyedTable> {
  id: string;
  outcome: ImportOutcome;
  previous: Table['$inferSelect'] | undefined;
}

/** Compares as JSON, because jsonb drops `undefined` properties. */
function hasChanges(previous: UntypedRow, values: UntypedRow): boolean {
  const toJsonValue = (value: unknown): unknown => JSON.parse(JSON.stringify(value));
  return Object.entries(values).some(
    ([name, value]) =>
      value !== undefined && !isDeepStrictEqual(toJsonValue(value), toJsonValue(previous[name])),
  );
}

/** Inserts new rows and updates changed ones, matched by key. Returns each record with its row id and outcome. */
export async function upsertRecords<Table extends KeyedTable, Input extends UpsertRecord<Table>>(
  run: ImportRun,
  table: Table,
  { label, keyColumns, records }: UpsertOptions<Table, Input>,
): Promise<(Input & UpsertResult<Table>)[]> {
  const serializeKey = (row: UntypedRow): string =>
    JSON.stringify(keyColumns.map((name) => row[name] ?? null));
  const [lookupName] = keyColumns;
  const lookupColumn = getTableColumns(table)[lookupName] as PgColumn;
  const lookupValues = records.map(({ values }: { values: UntypedRow }) => values[lookupName]);
  const storedRows = await run.tx.select().from<PgTable>(table).where(equalsAny(lookupColumn, lookupValues));
  const storedRowsByKey = new Map(storedRows.map((row) => [serializeKey(row), row]));

  const sourcesByKey = new Map<string, ImportSource>();
  const newRows: UntypedRow[] = [];
  const results: (Input & UpsertResult<Table>)[] = [];
  for (const record of records) {
    const key = serializeKey(record.values);
    const firstSource = sourcesByKey.get(key);
    if (firstSource) {
      run.reportError(record.source, [], `Duplicate of ${firstSource.describeLocation([])}`);
      continue;
    }
    sourcesByKey.set(key, record.source);

    const previous = storedRowsByKey.get(key);
    const id = previous ? String(previous.id) : randomUUID();
    let outcome: ImportOutcome = 'unchanged';
    if (!previous) {
      outcome = 'added';
      newRows.push({ ...record.values, ...record.initialValues, id });
    } else if (hasChanges(previous, record.values)) {
      outcome = 'changed';
      await run.tx.update<PgTable>(table).set(record.values).where(eq(table.id, id));
    }
    run.countOutcome(label, outcome);
    results.push({ ...record, id, outcome, previous });
  }
  await insertInBatches<PgTable>(run.tx, table, newRows);
  return results;
}
