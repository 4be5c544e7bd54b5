import { and, getTableColumns, not, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { equalsAny } from '../database/queries';
import { yieldToEventLoop } from './event-loop';
import { createKeyMatcher, type IdentityField } from './generated-keys';
import type { ImportRow, ImportRun } from './section';
import { type UpsertRecord, upsertRecords } from './upsert';

type ChildTable = PgTable & Record<'id' | 'key' | 'archived', PgColumn>;

interface ChildItem {
  key?: string;
  text: string;
  archived?: boolean;
}

/** The cards of one material, or the exam or practice questions of one course. */
export interface ChildList<Item> {
  parentId: string;
  rows: ImportRow<Item>[];
}

/** A card or question with `archived: true` counts as omitted from its list. */
export function isActiveChild({ archived }: { archived?: boolean }): boolean {
  return !archived;
}

interface ArchiveOptions {
  label: string;
  table: ChildTable;
  parentColumn: PgColumn;
  parentIds: string[];
  listedIds: string[];
  scope?: SQL;
}

/** A list of cards or questions is imported whole, so the stored rows that it omits are archived. */
export async function archiveUnlistedChildren(
  run: ImportRun,
  { label, table, parentColumn, parentIds, listedIds, scope }: ArchiveOptions,
): Promise<void> {
  const archivedRows = await run.tx
    .update<PgTable>(table)
    .set({ archived: true })
    .where(
      and(
        equalsAny(parentColumn, parentIds),
        scope,
        not(equalsAny(table.id, listedIds)),
        not(table.archived),
      ),
    )
    .returning({ id: table.id });
  for (const _row of archivedRows) run.countOutcome(label, 'changed');
}

interface ChildImportOptions<Table extends ChildTable, Item> {
  label: string;
  parentColumnName: keyof Table['$inferSelect'] & string;
  lists: ChildList<Item>[];
  /** Selects the rows that `lists` replace, if a parent has more than one list in the table. */
  scope?: SQL;
  /** Returns what distinguishes two items that have the same text and no key. */
  getVariant(item: Item | Table['$inferSelect']): string;
  /** The fields that each identify an edited item that has no key. Defaults to its text. */
  identifyingFields?: IdentityField[];
  toValues(row: ImportRow<Item>): Promise<Partial<Table['$inferInsert']>>;
}

/** Replaces the children of each list's parent. An item that matches a stored row keeps that row's id. */
export async function importChildLists<
  Table extends ChildTable & { $inferSelect: Required<ChildItem> },
  Item extends ChildItem,
>(
  run: ImportRun,
  table: Table,
  {
    label,
    parentColumnName,
    lists,
    scope,
    getVariant,
    identifyingFields = ['text'],
    toValues,
  }: ChildImportOptions<Table, Item>,
): Promise<void> {
  const parentColumn = getTableColumns(table)[parentColumnName] as PgColumn;
  const parentIds = lists.map(({ parentId }) => parentId);
  const listedRows = lists.flatMap(({ parentId, rows }) =>
    rows
      .filter(({ value }) => isActiveChild(value))
      .map((source, position) => ({
        ...source.value,
        parentId,
        variant: getVariant(source.value),
        source,
        position,
      })),
  );
  const storedRows = (await run.tx
    .select()
    .from<PgTable>(table)
    .where(and(equalsAny(parentColumn, parentIds), scope))) as Table['$inferSelect'][];
  const getKey = createKeyMatcher<{ parentId: string; text: string; variant: string }>({
    listedRows,
    storedRows: storedRows.map((row) => ({
      ...row,
      parentId: String(row[parentColumnName]),
      variant: getVariant(row),
    })),
    getIdentity: (row) => row,
    identifyingFields,
  });

  const records: UpsertRecord<Table>[] = [];
  for (const row of listedRows) {
    const { source, parentId, position } = row;
    const listValues = { [parentColumnName]: parentId, key: getKey(row), position, archived: false };
    records.push({ source, values: { ...(await toValues(source)), ...listValues } });
    await yieldToEventLoop();
  }
  const results = await upsertRecords(run, table, {
    label,
    keyColumns: [parentColumnName, 'key'],
    records,
    storedRows,
  });
  const listedIds = results.map(({ id }) => id);
  await archiveUnlistedChildren(run, { label, table, parentColumn, parentIds, listedIds, scope });
}
