import { getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { splitIntoBatches } from '../database/batches';
import type { Executor } from '../database/connection';
import { groupBy } from './group-by';

export type KeyedTable = PgTable & { id: PgColumn };

/** A row's id with the new values of the columns to change. */
export type RowUpdate = Record<string, unknown> & { id: string | number };

/** Every update in `batch` has the same columns. */
async function updateBatch(tx: Executor, table: KeyedTable, batch: RowUpdate[]): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(([name]) =>
    batch.some((update) => name in update),
  );
  const definitions = columns.map(
    ([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  const assignments = columns
    .filter(([name]) => name !== 'id')
    .map(([name]) => [name, sql`updates.${sql.identifier(name)}`]);
  await tx
    .update<PgTable>(table)
    .set(Object.fromEntries(assignments))
    .from(sql`json_to_recordset(${JSON.stringify(batch)}) as updates(${sql.join(definitions, sql`, `)})`)
    .where(sql`${table.id} = updates.id`);
}

/** Sends one statement per batch of rows that change the same columns, and leaves other columns as they are. */
export async function updateInBatches(tx: Executor, table: KeyedTable, updates: RowUpdate[]): Promise<void> {
  const groups = groupBy(updates, (update) => Object.keys(update).sort().join());
  for (const batch of [...groups.values()].flatMap((group) => splitIntoBatches(group)))
    await updateBatch(tx, table, batch);
}
