import { and, not } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { equalsAny } from '../database/queries';
import type { ImportRun } from './section';

/** A card or question with `archived: true` counts as omitted from its list. */
export function isActiveChild({ archived }: { archived?: boolean }): boolean {
  return !archived;
}

interface ChildLists {
  label: string;
  table: PgTable & { id: PgColumn; archived: PgColumn };
  parentColumn: PgColumn;
  parentIds: string[];
  listedIds: string[];
}

/** A list of cards or questions is imported whole, so the stored rows that it omits are archived. */
export async function archiveUnlistedChildren(
  run: ImportRun,
  { label, table, parentColumn, parentIds, listedIds }: ChildLists,
): Promise<void> {
  const archivedRows = await run.tx
    .update<PgTable>(table)
    .set({ archived: true })
    .where(and(equalsAny(parentColumn, parentIds), not(equalsAny(table.id, listedIds)), not(table.archived)))
    .returning({ id: table.id });
  for (const _row of archivedRows) run.countOutcome(label, 'changed');
}
