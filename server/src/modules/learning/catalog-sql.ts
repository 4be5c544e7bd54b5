import type { Account } from '@sonbit/contract/auth';
import { type SQL, sql } from 'drizzle-orm';

// Fragments shared by the list, detail and home queries of materials and courses.
// In all of them, `item` is the alias of the material or course row.

export const ACCOUNT_ID = sql`${sql.placeholder('accountId')}::uuid`;
export const NOW = sql`${sql.placeholder('now')}::timestamptz`;

/** The values of the placeholders that the catalog fragments use. */
export function getViewerValues(account: Account, now: Date): Record<string, unknown> {
  return { accountId: account.id, orgId: account.orgId, now: now.toISOString() };
}

export const IS_ITEM_VISIBLE = sql`not item.archived and (item.org_id is null or item.org_id = ${sql.placeholder('orgId')})`;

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

// Sort dates later than any due date. Finished assignments move down, so that they cannot hide an overdue one.
const UNDATED_ASSIGNMENT = sql`date '9999-12-29'`;
const FINISHED_ASSIGNMENT = sql`date '9999-12-30'`;
const UNASSIGNED = sql`date '9999-12-31'`;

/**
 * Selects the first `limit` visible rows that match `condition`, with a `sort_date` column.
 * Assigned and unassigned rows are read separately, so that the catalog is read by index and never sorted whole.
 */
export function selectAssignedFirst(
  { table, assignmentColumn, isFinished }: Catalog,
  condition: SQL,
  limit: SQL,
): SQL {
  return sql`
    with assigned as (
      select ${assignmentColumn} as item_id, coalesce(min(due_date), ${UNDATED_ASSIGNMENT}) as due_date
      from assignments
      where account_id = ${ACCOUNT_ID} and ${assignmentColumn} is not null and not archived
      group by 1
    )
    select item.*, sort_date from assigned join ${table} item on item.id = item_id,
      lateral (select case when ${isFinished} then ${FINISHED_ASSIGNMENT} else due_date end as sort_date) sorted
    where ${IS_ITEM_VISIBLE} and ${condition}
    union all (
      select item.*, sort_date from ${table} item, (select ${UNASSIGNED} as sort_date) unassigned
      where ${IS_ITEM_VISIBLE} and ${condition} and item.id not in (select item_id from assigned)
      order by sort_index limit ${limit}
    )
    order by sort_date, sort_index limit ${limit}`;
}
