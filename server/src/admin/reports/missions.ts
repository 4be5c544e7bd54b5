import type { ReportRow } from '@sonbit/contract/admin-reports';
import { idSchema } from '@sonbit/contract/common';
import { dateSchema, getServiceDate } from '@sonbit/contract/dates';
import { and, eq, not } from 'drizzle-orm';
import { accounts, organizations } from '../../modules/auth/tables';
import { missions } from '../../modules/records/tables';
import { buildKeysetPage, defineKeyset, sortTextSchema } from './keyset';
import type { ReportDefinition } from './report-definition';
import { STAFF_COLUMNS } from './staff-columns';

const keyset = defineKeyset(
  [accounts.authSubject, sortTextSchema],
  [missions.due, dateSchema],
  [missions.id, idSchema],
);

export const missionsReport: ReportDefinition<ReportRow<'missions'>> = {
  filterNames: ['organization', 'group'],

  async listRows({ db, clock }, { accountCondition }, { cursor, limit }) {
    const rows = await db
      .select({
        sortKey: keyset.sortKey,
        ...STAFF_COLUMNS,
        mission: missions.key,
        title: missions.title,
        due: missions.due,
        status: missions.status,
      })
      .from(missions)
      .innerJoin(accounts, eq(accounts.id, missions.accountId))
      .innerJoin(organizations, eq(organizations.id, accounts.orgId))
      .where(and(not(missions.archived), accountCondition, keyset.buildCondition(cursor)))
      .orderBy(...keyset.orderBy)
      .limit(limit + 1);
    const today = getServiceDate(clock.now());
    return buildKeysetPage(rows, limit, (row) => ({
      ...row,
      overdue: row.status === 'open' && row.due < today,
    }));
  },

  toCells: (row) => row,
};
