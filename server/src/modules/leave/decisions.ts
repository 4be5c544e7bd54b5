import { dateSchema } from '@sonbit/contract/dates';
import { and, eq } from 'drizzle-orm';
import { equalsAny } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import { listRowOwners } from '../auth/accounts';
import { accounts } from '../auth/tables';
import type { DecisionKind } from '../decision-kind';
import { selectChargedBalances } from './balances';
import { toLeaveRequest } from './request-reads';
import { type LeaveRequestRow, leaveRequests } from './tables';

const staffColumns = { staff: accounts.authSubject, name: accounts.displayName };

export const leaveDecisions: DecisionKind<LeaveRequestRow, 'approved' | 'rejected' | 'cancelled'> = {
  name: 'leave',
  transitions: { approved: ['pending'], rejected: ['pending'], cancelled: ['approved'] },
  listOwners: (db, ids) => listRowOwners(db, leaveRequests, ids),

  async listPending({ db }, scope, { cursor, limit }) {
    const { id, type, start, end, days, halfDayPart, workingDates } = leaveRequests;
    const afterCursor = buildCursorCondition(cursor, {
      columns: [start, id],
      direction: 'asc',
      valueSchema: dateSchema,
    });
    const rows = await db
      .select({ id, ...staffColumns, type, start, end, days, halfDayPart, workingDates })
      .from(leaveRequests)
      .innerJoin(accounts, eq(accounts.id, leaveRequests.accountId))
      .where(and(eq(leaveRequests.status, 'pending'), scope, afterCursor))
      .orderBy(start, id)
      .limit(limit + 1);
    return buildPage(rows, { limit, getSortKey: (row) => [row.start, row.id], toItem: (row) => row });
  },

  async getDetails({ db }, id) {
    const [row] = await db
      .select({ ...staffColumns, request: leaveRequests })
      .from(leaveRequests)
      .innerJoin(accounts, eq(accounts.id, leaveRequests.accountId))
      .where(eq(leaveRequests.id, id));
    const { staff, name, request } = requireFound(row);
    const balances = await selectChargedBalances(db, request.accountId, request.daysByYear);
    return { staff, name, ...toLeaveRequest(request), balances };
  },

  lockRequests: (tx, ids) =>
    tx
      .select()
      .from(leaveRequests)
      .where(equalsAny(leaveRequests.id, ids))
      .orderBy(leaveRequests.id)
      .for('update'),

  async applyDecision(tx, requests, { status, reason, now }) {
    const ids = requests.map(({ id }) => id);
    await tx
      .update(leaveRequests)
      .set({ status, decisionReason: reason })
      .where(equalsAny(leaveRequests.id, ids));
    const newAlerts = requests.map(
      ({ id, accountId, start, end }): NewAlert => ({
        accountId,
        kind: `leave_${status}`,
        body: start === end ? start : `${start} – ${end}`,
        dates: { type: 'leave', start, end },
        targetRoute: `/leave-requests/${id}`,
      }),
    );
    await createAlerts(tx, now, newAlerts);
  },
};
