import { timestampSchema } from '@sonbit/contract/dates';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import type { Mission, Report } from '@sonbit/contract/records';
import { and, desc, eq, getTableColumns, not, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type * as z from 'zod';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { getFileDetailsById } from '../files/file-reads';
import { missions, type RecordTable, reports } from './tables';

interface RecordList<Table extends RecordTable> {
  table: Table;
  /** The list is in descending order of this column. */
  sortColumn: AnyPgColumn<{ data: string | number | Date }>;
  /** Validates the value of `sortColumn` in a cursor. */
  valueSchema: z.ZodType;
}

function isVisibleTo(table: RecordTable, accountId: string): SQL | undefined {
  return and(eq(table.accountId, accountId), not(table.archived));
}

export async function listRecords<Table extends RecordTable>(
  db: Executor,
  { table, sortColumn, valueSchema }: RecordList<Table>,
  accountId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Table['$inferSelect']>> {
  const afterCursor = buildCursorCondition(cursor, {
    columns: [sortColumn, table.id],
    direction: 'desc',
    valueSchema,
  });
  const rows = await db
    .select({ record: getTableColumns<PgTable>(table), sortValue: sortColumn })
    .from<PgTable>(table)
    .where(and(isVisibleTo(table, accountId), afterCursor))
    .orderBy(desc(sortColumn), desc(table.id))
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: ({ record, sortValue }) => [sortValue, String(record.id)],
    toItem: ({ record }) => record,
  });
}

export async function listReports(
  context: AppContext,
  accountId: string,
  query: PageQuery,
): Promise<Page<Report>> {
  const list = { table: reports, sortColumn: reports.publishedAt, valueSchema: timestampSchema };
  const { items: rows, nextCursor } = await listRecords(context.db, list, accountId, query);
  const fileIds = rows.map(({ fileId }) => fileId);
  const filesById = await getFileDetailsById(context, fileIds);
  const items = rows.map((row) => {
    const file = requireFound(filesById.get(row.fileId));
    return { ...row, file, url: file.url, publishedAt: row.publishedAt.toISOString() };
  });
  return { items, nextCursor };
}

export async function markMissionDone(db: Executor, accountId: string, missionId: string): Promise<Mission> {
  const [mission] = await db
    .update(missions)
    .set({ status: 'done' })
    .where(and(eq(missions.id, missionId), isVisibleTo(missions, accountId)))
    .returning();
  return requireFound(mission);
}
