import { type LeaveBalance, type LeaveStatus, yearSchema } from '@sonbit/contract/leave';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { leaveBalances, leaveRequests } from './tables';

/** The days that the joined requests with `status` charge to the balance's year. */
function sumChargedDays(status: LeaveStatus): SQL<number> {
  const chargedDays = sql`(${leaveRequests.daysByYear} ->> ${leaveBalances.year}::text)::float8`;
  return sql`coalesce(sum(${chargedDays}) filter (where ${eq(leaveRequests.status, status)}), 0)`;
}

/** Returns up to `limit` balances that match `condition`, latest year first. */
export async function selectBalances(
  db: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<(LeaveBalance & { id: string })[]> {
  const rows = await db
    .select({
      balance: leaveBalances,
      approvedDays: sumChargedDays('approved'),
      pendingDays: sumChargedDays('pending'),
    })
    .from(leaveBalances)
    .leftJoin(
      leaveRequests,
      and(eq(leaveRequests.accountId, leaveBalances.accountId), eq(leaveRequests.type, 'annual')),
    )
    .where(condition)
    .groupBy(leaveBalances.id)
    .orderBy(desc(leaveBalances.year))
    .limit(limit);
  return rows.map(({ balance: { importedUsedDays, ...balance }, approvedDays, pendingDays }) => {
    const usedDays = importedUsedDays + approvedDays;
    return { ...balance, usedDays, pendingDays, remainingDays: balance.grantedDays - usedDays - pendingDays };
  });
}

/** Returns the balances that a request with `daysByYear` is charged to. A year without a grant has none. */
export function selectChargedBalances(
  db: Executor,
  accountId: string,
  daysByYear: Record<string, number>,
): Promise<LeaveBalance[]> {
  const years = Object.keys(daysByYear).map(Number);
  return selectBalances(
    db,
    and(eq(leaveBalances.accountId, accountId), equalsAny(leaveBalances.year, years)),
    years.length,
  );
}

export async function listBalances(
  db: Executor,
  accountId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LeaveBalance>> {
  const afterCursor = buildCursorCondition(cursor, {
    columns: [leaveBalances.year, leaveBalances.id],
    direction: 'desc',
    valueSchema: yearSchema,
  });
  const balances = await selectBalances(
    db,
    and(eq(leaveBalances.accountId, accountId), afterCursor),
    limit + 1,
  );
  return buildPage(balances, {
    limit,
    getSortKey: ({ year, id }) => [year, id],
    toItem: (balance) => balance,
  });
}
