import type { ReportRow } from '@sonbit/contract/admin-reports';
import { idSchema } from '@sonbit/contract/common';
import { timestampSchema } from '@sonbit/contract/dates';
import { and, eq, ne, or } from 'drizzle-orm';
import { auditEntries } from '../../modules/audit/tables';
import { buildScopeCondition, SYSTEM_ACTOR } from '../../modules/auth/actor';
import { accounts, organizations } from '../../modules/auth/tables';
import { formatServiceTime } from '../service-time';
import { buildKeysetPage, defineKeyset } from './keyset';
import type { ReportDefinition } from './report-definition';

const keyset = defineKeyset([auditEntries.createdAt, timestampSchema], [auditEntries.id, idSchema]);

// The command's imports belong to no organization, yet can concern any, and so are not a publisher's to see.
const IS_PUBLISHING_ENTRY = or(
  eq(auditEntries.action, 'decide'),
  ne(auditEntries.actorName, SYSTEM_ACTOR.name),
);

export const auditReport: ReportDefinition<ReportRow<'audit'>> = {
  filterNames: ['organization'],

  async listRows({ db }, { actor, orgId }, { cursor, limit }) {
    const rows = await db
      .select({
        sortKey: keyset.sortKey,
        createdAt: auditEntries.createdAt,
        actor: auditEntries.actorName,
        action: auditEntries.action,
        organization: organizations.code,
        account: accounts.authSubject,
        details: auditEntries.details,
      })
      .from(auditEntries)
      .leftJoin(organizations, eq(organizations.id, auditEntries.orgId))
      .leftJoin(accounts, eq(accounts.id, auditEntries.accountId))
      .where(
        and(
          buildScopeCondition(actor, auditEntries.orgId),
          actor.role === 'publisher' ? IS_PUBLISHING_ENTRY : undefined,
          orgId ? eq(auditEntries.orgId, orgId) : undefined,
          keyset.buildCondition(cursor),
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(limit + 1);
    return buildKeysetPage(rows, limit, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  },

  toCells: (row) => ({
    ...row,
    createdAt: formatServiceTime(row.createdAt),
    details: JSON.stringify(row.details),
  }),
};
