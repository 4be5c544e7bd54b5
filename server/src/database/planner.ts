import { type Column, sql, type Table } from 'drizzle-orm';
import { toUnqualifiedNames } from './columns';
import type { Executor } from './connection';

/** Call after a bulk write, so that plans do not depend on when autovacuum runs. */
export async function updateStatistics<Name extends string>(
  tx: Executor,
  table: Table & Record<NoInfer<Name>, Column>,
  columnNames: Name[],
): Promise<void> {
  const columns = columnNames.map((name) => table[name]);
  await tx.execute(sql`analyze ${table} (${toUnqualifiedNames(...columns)})`);
}
