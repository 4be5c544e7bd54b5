import { dateSchema, type IsoDate } from '@sonbit/contract/dates';
import type { LeaveRequest } from '@sonbit/contract/leave';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, desc, eq, gte, lte, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { type LeaveRequestRow, leaveRequests } from './tables';

export function toLeaveRequest(row: LeaveRequestRow): LeaveRequest {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function overlapsPeriod(start: IsoDate, end: IsoDate): SQL | undefined {
  return and(lte(leaveRequests.start, end), gte(leaveRequests.end, start));
}

export async function listLeaveRequests(
  db: Executor,
  accountId: string,
  { cursor, limit, year }: PageQuery & { year?: number },
): Promise<Page<LeaveRequest>> {
  const touchesYear = year ? overlapsPeriod(`${year}-01-01`, `${year}-12-31`) : undefined;
  const afterCursor = buildCursorCondition(cursor, {
    columns: [leaveRequests.start, leaveRequests.id],
    direction: 'desc',
    valueSchema: dateSchema,
  });
  const rows = await db
    .select()
    .from(leaveRequests)
    .where(and(eq(leaveRequests.accountId, accountId), touchesYear, afterCursor))
    .orderBy(desc(leaveRequests.start), desc(leaveRequests.id))
    .limit(limit + 1);
  return buildPage(rows, { limit, getSortKey: ({ start, id }) => [start, id], toItem: toLeaveRequest });
}

export async function getLeaveRequest(
  db: Executor,
  accountId: string,
  requestId: string,
): Promise<LeaveRequest> {
  const [row] = await db
    .select()
    .from(leaveRequests)
    .where(and(eq(leaveRequests.id, requestId), eq(leaveRequests.accountId, accountId)));
  return toLeaveRequest(requireFound(row));
}
