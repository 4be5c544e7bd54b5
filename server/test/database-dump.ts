import type { Database } from '../src/database/connection';

/** Returns every row of every table as sorted `table: (values)` lines. */
export async function dumpRows({ $client: pool }: Database): Promise<string[]> {
  const { rows: tables } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const selections = tables.map(
    ({ tablename }) => `select '${tablename}: ' || stored::text as line from "${tablename}" stored`,
  );
  const { rows } = await pool.query(`${selections.join(' union all ')} order by line`);
  return rows.map(({ line }) => line);
}
