import type { PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from './connection';

// Keeps a multi-row INSERT under PostgreSQL's limit of 65,535 parameters.
const BATCH_SIZE = 1000;

export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

export async function insertInBatches<Table extends PgTable>(
  tx: Executor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await tx.insert<PgTable>(table).values(batch);
}
