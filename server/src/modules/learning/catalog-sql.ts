import type { Account } from '@sonbit/contract/auth';
import { sql } from 'drizzle-orm';

// The placeholders that the prepared reads of materials and courses share.

export const ACCOUNT_ID = sql.placeholder('accountId');
export const NOW = sql`${sql.placeholder('now')}::timestamptz`;
export const VIEWER = { orgId: sql.placeholder('orgId') };

export function getViewerValues(account: Account, now: Date): Record<string, unknown> {
  return { accountId: account.id, orgId: account.orgId, now: now.toISOString() };
}
