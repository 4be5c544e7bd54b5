import type { ReportRow } from '@sonbit/contract/admin-reports';
import { idSchema } from '@sonbit/contract/common';
import { dateSchema } from '@sonbit/contract/dates';
import { and, eq } from 'drizzle-orm';
import { accounts, organizations } from '../../modules/auth/tables';
import { leaveRequests } from '../../modules/leave/tables';
import { formatServiceTime } from '../service-time';
import { buildKeysetPage, defineKeyset, sortTextSchema } from './keyset';
import type { ReportDefinition } from './report-definition';
import { STAFF_COLUMNS } from './staff-columns';

const keyset = defineKeyset(
  [accounts.authSubject, sortTextSchema],
  [leaveRequests.start, dateSchema],
  [leaveRequests.id, idSchema],
);

export const leaveReport: ReportDefinition<ReportRow<'leave'>> = {
  filterNames: ['organization', 'group'],

  async listRows({ db }, { accountCondition }, { cursor, limit }) {
    const rows = await db
      .select({
        sortKey: keyset.sortKey,
        ...STAFF_COLUMNS,
        type: leaveRequests.type,
        start: leaveRequests.start,
        end: leaveRequests.end,
        days: leaveRequests.days,
        halfDayPart: leaveRequests.halfDayPart,
        status: leaveRequests.status,
        reason: leaveRequests.reason,
        decisionReason: leaveRequests.decisionReason,
        requestedAt: leaveRequests.createdAt,
        id: leaveRequests.id,
      })
      .from(leaveRequests)
      .innerJoin(accounts, eq(accounts.id, leaveRequests.accountId))
      .innerJoin(organizations, eq(organizations.id, accounts.orgId))
      .where(and(accountCondition, keyset.buildCondition(cursor)))
      .orderBy(...keyset.orderBy)
      .limit(limit + 1);
    return buildKeysetPage(rows, limit, (row) => ({ ...row, requestedAt: row.requestedAt.toISOString() }));
  },

  toCells: (row) => ({ ...row, requestedAt: formatServiceTime(row.requestedAt) }),
};
