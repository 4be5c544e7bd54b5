import type { PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from './connection';

// Keeps a multi-row INSERT under PostgreSQL's limit of 65,535 parameters.
const BATCH_SIZE = 1000;

export function splitIntoBatches<Row>(rows: Row[], batchSize = BATCH_SIZE): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / batchSize) }, (_, index) =>
    rows.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export async function insertInBatches<Table extends PgTable>(
  tx: Executor,
  table: Table,
  rows: Table['$inferInsert'][],
  batchSize?: number,
): Promise<void> {
  for (const batch of splitIntoBatches(rows, batchSize)) await tx.insert<PgTable>(table).values(batch);
}
