import type { Account } from '@sonbit/contract/auth';
import { type SQL, sql } from 'drizzle-orm';
import { hideFromPlanner } from '../../database/planner';
import { isVisibleTo } from '../catalog/access';

// Fragments shared by the list, detail and home queries of materials and courses.
// In all of them, `item` is the alias of the material or course row.

export const ACCOUNT_ID = sql`${sql.placeholder('accountId')}::uuid`;
export const ORG_ID = hideFromPlanner(sql.placeholder('orgId'), 'uuid');
export const NOW = sql`${sql.placeholder('now')}::timestamptz`;

/** The values of the placeholders that the catalog fragments use. */
export function getViewerValues(account: Account, now: Date): Record<string, unknown> {
  return { accountId: account.id, orgId: account.orgId, now: now.toISOString() };
}

export const IS_ITEM_VISIBLE = isVisibleTo(
  { orgId: sql`item.org_id`, archived: sql`item.archived` },
  { orgId: ORG_ID },
);

export interface Catalog {
  table: SQL;
  /** The column of `assignments` that references `table`. */
  assignmentColumn: SQL;
  /** True when the account has nothing left to do in `item`. */
  isFinished: SQL;
}

/** The account's assignment of `item` as JSON, or null. The earliest due date wins. */
export function selectAssignment({ assignmentColumn }: Catalog): SQL {
  return sql`(
    select json_build_object('dueDate', due_date) from assignments
    where account_id = ${ACCOUNT_ID} and ${assignmentColumn} = item.id and not archived
    order by due_date limit 1
  )`;
}
