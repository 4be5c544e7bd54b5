import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { commonErrors } from '../http/common-errors';
import type { Executor } from './connection';
import { lockKey } from './queries';

export type OwnedTable = PgTable & { id: PgColumn; accountId: PgColumn };

/**
 * Call first in the transaction of a create that accepts a client-generated `id`.
 * Returns the row that an earlier request created with that `id`, if any.
 */
export async function findPreviousCreate<Table extends OwnedTable>(
  tx: Executor,
  table: Table,
  { id, accountId }: { id: string | undefined; accountId: string },
): Promise<Table['$inferSelect'] | undefined> {
  if (id === undefined) return undefined;
  // A retry that overlaps the first request waits here until that one commits.
  await lockKey(tx, id);
  const [row] = await tx.select().from<PgTable>(table).where(eq(table.id, id));
  if (row && row.accountId !== accountId) throw commonErrors.create('id_in_use');
  return row;
}
