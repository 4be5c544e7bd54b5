import { randomUUID } from 'node:crypto';
import { type EntryApi, MAX_ENTRY_COUNT } from '@sonbit/contract/career-entries';
import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { findPreviousCreate, type OwnedTable } from '../../database/idempotency';
import { getOnlyRow } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { buildPage, decodeCursor } from '../../http/pagination';
import { addRoute } from '../../http/route';
import { type CareerTransaction, runCareerTransaction } from './career-transaction';
import { careerErrors } from './errors';

type Row<Table extends OwnedTable> = Table['$inferSelect'];

interface SortedTable<Table extends OwnedTable> {
  table: Table;
  sort: {
    /** The last one is the id. */
    columns: (PgColumn | SQL)[];
    direction: 'asc' | 'desc';
    /** Validates a cursor's values of `columns`. */
    keySchema: z.ZodType<unknown[]>;
    getKey(row: Row<Table>): (string | boolean | Date)[];
  };
}

interface EntryWrite<Table extends OwnedTable, Fields> {
  id: string;
  accountId: string;
  changes: Partial<Fields>;
  /** Absent in a create. */
  previous?: Row<Table>;
}

/** What differs between work history, skills and qualifications. */
export interface EntryKind<Table extends OwnedTable, Entry, Fields> extends SortedTable<Table> {
  api: EntryApi<Entry, Fields>;
  /** Returns the column values that a request writes. */
  buildValues(
    transaction: CareerTransaction,
    write: EntryWrite<Table, Fields>,
  ): Promise<Partial<Table['$inferInsert']>>;
  toEntries(rows: Row<Table>[], context: AppContext): Promise<Entry[]>;
  beforeDelete?(transaction: CareerTransaction, row: Row<Table>): Promise<unknown>;
}

/** Returns an account's rows in list order: all of them, unless a page is given. */
export function selectEntryRows<Table extends OwnedTable>(
  db: Executor,
  { table, sort }: SortedTable<Table>,
  accountId: string,
  { cursor, limit }: { cursor?: string; limit: number } = { limit: MAX_ENTRY_COUNT },
): Promise<Row<Table>[]> {
  const { columns, direction, keySchema } = sort;
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  // Drizzle writes an array as a parenthesized list, which makes this a row comparison.
  const afterCursor = cursor ? sql`${columns} ${operator} ${decodeCursor(cursor, keySchema)}` : undefined;
  const buildOrder = direction === 'asc' ? asc : desc;
  return db
    .select()
    .from<PgTable>(table)
    .where(and(eq(table.accountId, accountId), afterCursor))
    .orderBy(...columns.map(buildOrder))
    .limit(limit);
}

/** Registers list, read, create, update and delete for one kind of entry. */
export function addEntryRoutes<Table extends OwnedTable, Entry, Fields>(
  app: FastifyInstance,
  context: AppContext,
  kind: EntryKind<Table, Entry, Fields>,
): void {
  const { api, table } = kind;
  const hasId = (id: string): SQL => eq(table.id, id);
  const toEntry = async (row: Row<Table>): Promise<Entry> => getOnlyRow(await kind.toEntries([row], context));

  async function getOwnRow(db: Executor, accountId: string, id: string): Promise<Row<Table>> {
    const [row] = await db
      .select()
      .from<PgTable>(table)
      .where(and(hasId(id), eq(table.accountId, accountId)));
    return requireFound(row);
  }

  addRoute(app, api.listEntries, async ({ account, query: { cursor, limit } }) => {
    const rows = await selectEntryRows(context.db, kind, account.id, { cursor, limit: limit + 1 });
    const page = buildPage(rows, { limit, getSortKey: kind.sort.getKey, toItem: (row) => row });
    return { ...page, items: await kind.toEntries(page.items, context) };
  });

  addRoute(app, api.getEntry, async ({ account, params }) =>
    toEntry(await getOwnRow(context.db, account.id, params.id)),
  );

  addRoute(app, api.createEntry, async ({ account, body }) => {
    const identity = { id: body.id ?? randomUUID(), accountId: account.id };
    const row = await runCareerTransaction(context, account.id, async (transaction) => {
      const { tx } = transaction;
      const previous = await findPreviousCreate(tx, table, identity);
      if (previous) return previous;
      const entryCount = await tx.$count(table, eq(table.accountId, account.id));
      if (entryCount >= MAX_ENTRY_COUNT)
        throw careerErrors.create('too_many_entries', { maximum: MAX_ENTRY_COUNT });
      const values = {
        ...(await kind.buildValues(transaction, { ...identity, changes: body })),
        ...identity,
      };
      return getOnlyRow(await tx.insert<PgTable>(table).values(values).returning());
    });
    return toEntry(row);
  });

  addRoute(app, api.updateEntry, async ({ account, params, body }) => {
    const row = await runCareerTransaction(context, account.id, async (transaction) => {
      const previous = await getOwnRow(transaction.tx, account.id, params.id);
      const write = { id: params.id, accountId: account.id, changes: body, previous };
      const updated = { ...previous, ...(await kind.buildValues(transaction, write)) };
      await transaction.tx.update<PgTable>(table).set(updated).where(hasId(params.id));
      return updated;
    });
    return toEntry(row);
  });

  addRoute(app, api.deleteEntry, ({ account, params }) =>
    runCareerTransaction(context, account.id, async (transaction) => {
      const row = await getOwnRow(transaction.tx, account.id, params.id);
      await kind.beforeDelete?.(transaction, row);
      await transaction.tx.delete(table).where(hasId(params.id));
    }),
  );
}
