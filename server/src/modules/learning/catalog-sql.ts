import type { Account } from '@sonbit/contract/auth';
import { sql } from 'drizzle-orm';
import { hideFromPlanner } from '../../database/planner';

// The placeholders that the prepared reads of materials and courses share.

export const ACCOUNT_ID = sql.placeholder('accountId');
export const NOW = sql`${sql.placeholder('now')}::timestamptz`;
// A member's null would make PostgreSQL plan every execution, and Learn home would miss its throughput target.
export const VIEWER = { orgId: hideFromPlanner(sql.placeholder('orgId'), 'uuid') };

export function getViewerValues(account: Account, now: Date): Record<string, unknown> {
  return { accountId: account.id, orgId: account.orgId, now: now.toISOString() };
}
