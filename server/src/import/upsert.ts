import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { insertInBatches, splitIntoBatches } from '../database/batches';
import { equalsAny } from '../database/queries';
import { type KeyedTable, type RowUpdate, updateInBatches } from './bulk-update';
import type { ImportOutcome, ImportRun, ImportSource } from './section';

// Drizzle blocks the event loop while it builds an INSERT, for about 60 ms per 1,000 rows.
const INSERT_BATCH_SIZE = 50;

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
  /** The stored rows that `records` can match, if the caller has already read them. */
  storedRows?: Table['$inferSelect'][];
}

interface UpsertResult<Table extends KeyedTable> {
  id: string;
  outcome: ImportOutcome;
  previous: Table['$inferSelect'] | undefined;
}

/** Compares objects as JSON, because jsonb drops `undefined` properties. */
function isSameValue(left: unknown, right: unknown): boolean {
  const toJsonValue = (value: unknown): unknown => JSON.parse(JSON.stringify(value));
  return typeof left === 'object' ? isDeepStrictEqual(toJsonValue(left), toJsonValue(right)) : left === right;
}

/** Returns the values that differ from `previous`, or `undefined` if none does. */
function findChanges(previous: UntypedRow, values: UntypedRow): UntypedRow | undefined {
  const entries = Object.entries(values).filter(
    ([name, value]) => value !== undefined && !isSameValue(value, previous[name]),
  );
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function selectStoredRows(
  run: ImportRun,
  table: KeyedTable,
  columnName: string,
  records: { values: UntypedRow }[],
): Promise<UntypedRow[]> {
  const lookupValues = new Set(records.map(({ values }) => values[columnName]));
  return run.tx
    .select()
    .from<PgTable>(table)
    .where(equalsAny(getTableColumns(table)[columnName] as PgColumn, [...lookupValues]));
}

function dropDuplicates<Input extends { source: ImportSource }>(
  run: ImportRun,
  records: Input[],
  getKey: (record: Input) => string,
): Input[] {
  const recordsByKey = new Map<string, Input>();
  for (const record of records) {
    const key = getKey(record);
    const firstRecord = recordsByKey.get(key);
    if (firstRecord)
      run.reportError(record.source, [], `Duplicate of ${firstRecord.source.describeLocation([])}`);
    else recordsByKey.set(key, record);
  }
  return [...recordsByKey.values()];
}

/** Inserts new rows and updates changed ones, matched by key. Returns each record with its row id and outcome. */
export async function upsertRecords<Table extends KeyedTable, Input extends UpsertRecord<Table>>(
  run: ImportRun,
  table: Table,
  { label, keyColumns, records, storedRows }: UpsertOptions<Table, Input>,
): Promise<(Input & UpsertResult<Table>)[]> {
  const serializeKey = (row: UntypedRow): string =>
    JSON.stringify(keyColumns.map((name) => row[name] ?? null));
  const previousRows: UntypedRow[] =
    storedRows ?? (await selectStoredRows(run, table, keyColumns[0], records));
  const previousRowsByKey = new Map(previousRows.map((row) => [serializeKey(row), row]));
  const uniqueRecords = dropDuplicates(run, records, ({ values }) => serializeKey(values));

  const results: (Input & UpsertResult<Table>)[] = [];
  for (const batch of splitIntoBatches(uniqueRecords)) {
    const newRows: UntypedRow[] = [];
    const updates: RowUpdate[] = [];
    for (const record of batch) {
      const previous = previousRowsByKey.get(serializeKey(record.values));
      const id = previous ? String(previous.id) : randomUUID();
      const changes = previous && findChanges(previous, record.values);
      let outcome: ImportOutcome = 'unchanged';
      if (!previous) {
        outcome = 'added';
        newRows.push({ ...record.values, ...record.initialValues, id });
      } else if (changes) {
        outcome = 'changed';
        updates.push({ ...changes, id });
      }
      run.countOutcome(label, outcome);
      results.push({ ...record, id, outcome, previous });
    }
    await updateInBatches(run.tx, table, updates);
    await insertInBatches<PgTable>(run.tx, table, newRows, INSERT_BATCH_SIZE);
    run.reportProgress(`Writing ${label}: ${results.length} of ${uniqueRecords.length}`);
  }
  return results;
}
