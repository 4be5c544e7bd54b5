import { type SQL, type SQLWrapper, sql, type Table } from 'drizzle-orm';
import type { Executor } from './connection';

/**
 * Wraps `value` in a subquery, which the planner does not evaluate. It then reuses one plan for every value.
 * With a hidden limit it prefers reading an index in order to sorting, even if it expects few rows.
 */
export function hideFromPlanner(value: SQLWrapper | string | number, sqlType: string): SQL {
  const type = sql.raw(sqlType);
  // The outer cast makes `any(…)` and `all(…)` take the subquery as one array, not as a set of rows.
  return sql`(select ${value}::${type})::${type}`;
}

/** Call after a bulk write, so that plans do not depend on when autovacuum runs. */
export async function updateStatistics(tx: Executor, table: Table, columnNames: string[]): Promise<void> {
  const columns = columnNames.map((name) => sql.identifier(name));
  await tx.execute(sql`analyze ${table} (${sql.join(columns, sql`, `)})`);
}
