import { sql, type Table } from 'drizzle-orm';
import type { Executor } from './connection';

/** Call after a bulk write, so that plans do not depend on when autovacuum runs. */
export async function updateStatistics(tx: Executor, table: Table, columnNames: string[]): Promise<void> {
  const columns = columnNames.map((name) => sql.identifier(name));
  await tx.execute(sql`analyze ${table} (${sql.join(columns, sql`, `)})`);
}
