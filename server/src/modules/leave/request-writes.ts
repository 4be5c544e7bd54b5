import type { Account } from '@sonbit/contract/auth';
import type { LeaveRequest, NewLeaveRequest } from '@sonbit/contract/leave';
import { countWorkingDays, getYearOfDate } from '@sonbit/contract/leave-rules';
import { and, eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { findPreviousCreate } from '../../database/idempotency';
import { getOnlyRow } from '../../database/queries';
import { lockAccount } from '../auth/accounts';
import { selectChargedBalances } from './balances';
import { getLeaveCalendar } from './calendar';
import { leaveErrors } from './errors';
import { getLeaveRequest, overlapsPeriod, toLeaveRequest } from './request-reads';
import { leaveRequests } from './tables';

async function assertNoOverlap(tx: Executor, accountId: string, request: NewLeaveRequest): Promise<void> {
  const [first, second] = await tx
    .select({ halfDay: leaveRequests.halfDay, halfDayPart: leaveRequests.halfDayPart })
    .from(leaveRequests)
    .where(
      and(
        eq(leaveRequests.accountId, accountId),
        inArray(leaveRequests.status, ['pending', 'approved']),
        overlapsPeriod(request.start, request.end),
      ),
    )
    .limit(2);
  if (!first) return;
  // A second half day must name its part, or it could be the first one sent again.
  const namesOtherPart = request.halfDayPart !== undefined && request.halfDayPart !== first.halfDayPart;
  const isOtherHalfOfDay = namesOtherPart && first.halfDay && !second;
  if (!isOtherHalfOfDay) throw leaveErrors.create('leave_overlap');
}

async function assertSufficientBalance(
  tx: Executor,
  accountId: string,
  daysByYear: Record<string, number>,
): Promise<void> {
  const balances = await selectChargedBalances(tx, accountId, daysByYear);
  for (const [year, days] of Object.entries(daysByYear)) {
    const remainingDays = balances.find((balance) => balance.year === Number(year))?.remainingDays ?? 0;
    if (days > remainingDays)
      throw leaveErrors.create('insufficient_leave_balance', { year, days, remainingDays });
  }
}

export function createLeaveRequest(
  { db, clock }: AppContext,
  { id: accountId, locale }: Account,
  request: NewLeaveRequest,
): Promise<LeaveRequest> {
  return db.transaction(async (tx) => {
    const previous = await findPreviousCreate(tx, leaveRequests, { id: request.id, accountId });
    if (previous) return toLeaveRequest(previous);

    const isAnnual = request.type === 'annual';
    const calendar = await getLeaveCalendar(tx, accountId, getYearOfDate(request.start), locale);
    if (request.workingDates && !calendar.rostered) throw leaveErrors.create('not_rostered');
    const { days, daysByYear, countedDates, yearWithoutHolidays } = countWorkingDays(request, calendar);
    if (days === 0) throw leaveErrors.create('no_working_day');
    if (isAnnual && yearWithoutHolidays)
      throw leaveErrors.create('holidays_not_loaded', { year: yearWithoutHolidays });

    // The checks are separate statements after the lock, so they see every request that committed before it.
    await lockAccount(tx, accountId);
    await assertNoOverlap(tx, accountId, request);
    if (isAnnual) await assertSufficientBalance(tx, accountId, daysByYear);

    const workingDates = request.workingDates && countedDates;
    const rows = await tx
      .insert(leaveRequests)
      .values({ ...request, accountId, workingDates, days, daysByYear, createdAt: clock.now() })
      .returning();
    return toLeaveRequest(getOnlyRow(rows));
  });
}

export async function cancelLeaveRequest(
  db: Executor,
  accountId: string,
  requestId: string,
): Promise<LeaveRequest> {
  const ownRequest = await getLeaveRequest(db, accountId, requestId);
  // Of a cancellation and a decision that race, only one finds the request pending.
  await db
    .update(leaveRequests)
    .set({ status: 'cancelled' })
    .where(and(eq(leaveRequests.id, ownRequest.id), eq(leaveRequests.status, 'pending')));
  const closedRequest = await getLeaveRequest(db, accountId, requestId);
  if (closedRequest.status !== 'cancelled') throw leaveErrors.create('leave_not_pending');
  return closedRequest;
}
