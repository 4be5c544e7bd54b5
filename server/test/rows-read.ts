import type { QueryConfig } from 'pg';
import { vi } from 'vitest';
import type { TestServer } from './test-server';

interface PlanNode {
  'Relation Name'?: string;
  'Actual Rows': number;
  'Actual Loops': number;
  'Rows Removed by Filter'?: number;
  Plans?: PlanNode[];
}

function listPlanNodes(node: PlanNode): PlanNode[] {
  return [node, ...(node.Plans ?? []).flatMap(listPlanNodes)];
}

/** Runs each query of a read-only `action` again under `EXPLAIN ANALYZE`, and sums the rows read from a table. */
export async function countRowsRead(
  server: TestServer,
  tableName: string,
  action: () => Promise<unknown>,
): Promise<number> {
  const pool = server.context.db.$client;
  const querySpy = vi.spyOn(pool, 'query');
  const { calls } = querySpy.mock;
  await action().finally(() => querySpy.mockRestore());

  const nodes: PlanNode[] = [];
  for (const [query, values = query.values] of calls as unknown as [QueryConfig, unknown[]?][]) {
    const { rows } = await pool.query(`explain (analyze, format json) ${query.text}`, values);
    nodes.push(...listPlanNodes(rows[0]['QUERY PLAN'][0].Plan));
  }
  const scans = nodes.filter((node) => node['Relation Name'] === tableName);
  if (scans.length === 0) throw new Error(`action sent no query that reads "${tableName}"`);
  return scans.reduce(
    (sum, scan) => sum + (scan['Actual Rows'] + (scan['Rows Removed by Filter'] ?? 0)) * scan['Actual Loops'],
    0,
  );
}
