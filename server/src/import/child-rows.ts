import { createHash } from 'node:crypto';
import { and, not } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { equalsAny } from '../database/queries';
import type { ImportRun } from './section';

/** The key of a row that has none and whose text is unique, so that reordering keeps its id. */
export function deriveKey(text: string): string {
  return `text:${createHash('sha256').update(text.normalize('NFC')).digest('base64url')}`;
}

interface ChildLists {
  label: string;
  table: PgTable & { id: PgColumn; archived: PgColumn };
  parentColumn: PgColumn;
  parentIds: string[];
  listedIds: string[];
}

/** A deck or an exam is imported whole, so its stored children that the import does not list are archived. */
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
