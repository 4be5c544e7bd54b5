import type { LeaveRequest } from '@sonbit/contract/leave';
import { eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { createAlerts } from '../alerts/alerts';
import { accounts } from '../auth/tables';
import { type DecisionKind, StatusTransitionError } from '../decision-kind';
import { selectChargedBalances } from './balances';
import { toLeaveRequest } from './request-reads';
import { closePendingRequest } from './request-writes';
import { leaveRequests } from './tables';

type RequestWithStaff = LeaveRequest & { staff: string; name: string };

async function selectRequestsWithStaff(db: Executor, condition: SQL): Promise<RequestWithStaff[]> {
  const rows = await db
    .select({ staff: accounts.authSubject, name: accounts.displayName, request: leaveRequests })
    .from(leaveRequests)
    .innerJoin(accounts, eq(accounts.id, leaveRequests.accountId))
    .where(condition)
    .orderBy(leaveRequests.start, leaveRequests.id);
  return rows.map(({ staff, name, request }) => ({ staff, name, ...toLeaveRequest(request) }));
}

async function getRequestWithStaff(db: Executor, requestId: string): Promise<RequestWithStaff> {
  const [request] = await selectRequestsWithStaff(db, eq(leaveRequests.id, requestId));
  return requireFound(request);
}

export const leaveDecisions: DecisionKind<'approved' | 'rejected'> = {
  name: 'leave',
  statuses: ['approved', 'rejected'],

  async listPending({ db }) {
    const requests = await selectRequestsWithStaff(db, eq(leaveRequests.status, 'pending'));
    return requests.map(({ id, staff, name, type, start, end, days }) => ({
      id,
      staff,
      name,
      type,
      start,
      end,
      days,
    }));
  },

  async getDetails({ db }, id) {
    const request = await getRequestWithStaff(db, id);
    const balances = await selectChargedBalances(db, request.accountId, request.daysByYear);
    return { ...request, balances };
  },

  applyDecision({ db, clock }, { id, status, reason }) {
    return db.transaction(async (tx) => {
      const wasPending = await closePendingRequest(tx, id, { status, decisionReason: reason });
      const { accountId, start, end, status: currentStatus } = await getRequestWithStaff(tx, id);
      if (!wasPending) throw new StatusTransitionError(currentStatus, status);
      const body = start === end ? start : `${start} – ${end}`;
      await createAlerts(tx, clock.now(), [
        { accountId, kind: `leave_${status}`, body, targetRoute: `/leave-requests/${id}` },
      ]);
    });
  },
};
