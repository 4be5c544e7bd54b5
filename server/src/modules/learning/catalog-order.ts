import { and, type SQL, sql } from 'drizzle-orm';
import { MATCHES_SEARCH, selectFirstRows } from '../../database/text-search';
import { ACCOUNT_ID, type Catalog, IS_ITEM_VISIBLE, ORG_ID } from './catalog-sql';

// Sort dates later than any due date. Finished assignments move down, so that they cannot hide an overdue one.
const UNDATED_ASSIGNMENT = sql`date '9999-12-29'`;
const FINISHED_ASSIGNMENT = sql`date '9999-12-30'`;
const UNASSIGNED = sql`date '9999-12-31'`;

const MIN_SORT_INDEX = sql`-2147483648`;

interface CatalogSelection {
  limit: SQL;
  /** The sort key of the previous page's last row. */
  after?: { sortDate: SQL; sortIndex: SQL };
  filter?: SQL;
  isSearch?: boolean;
}

function selectAssignedItems(
  { table, isFinished }: Catalog,
  { after, filter, isSearch }: CatalogSelection,
): SQL {
  const afterCursor = after && sql`(sort_date, sort_index) > (${after.sortDate}, ${after.sortIndex})`;
  return sql`select item.*, sort_date from assigned join ${table} item on item.id = item_id,
      lateral (select case when ${isFinished} then ${FINISHED_ASSIGNMENT} else due_date end as sort_date) sorted
    where ${and(IS_ITEM_VISIBLE, filter, afterCursor, isSearch ? MATCHES_SEARCH : undefined)}`;
}

/** The items of one audience are one index range, which holds no other organization's rows. */
function selectUnassignedItems(
  { table }: Catalog,
  { limit, after, filter, isSearch }: CatalogSelection,
  isInAudience: SQL,
): SQL {
  const afterCursor =
    after &&
    sql`sort_index > case when ${after.sortDate} = ${UNASSIGNED} then ${after.sortIndex} else ${MIN_SORT_INDEX} end`;
  const isUnassigned = sql`item.id not in (select item_id from assigned)`;
  const condition = and(sql`not item.archived`, isInAudience, isUnassigned, filter, afterCursor);
  const rows = selectFirstRows({
    table: sql`${table} item`,
    condition,
    order: sql`org_id, sort_index`,
    limit,
    isSearch,
  });
  return sql`select *, ${UNASSIGNED} from (${rows}) item`;
}

/** Selects the first visible rows of `selection`, ordered by an added `sort_date` column and then `sort_index`. */
export function selectAssignedFirst(catalog: Catalog, selection: CatalogSelection): SQL {
  const { assignmentColumn } = catalog;
  return sql`
    with assigned as (
      select ${assignmentColumn} as item_id, coalesce(min(due_date), ${UNDATED_ASSIGNMENT}) as due_date
      from assignments
      where account_id = ${ACCOUNT_ID} and ${assignmentColumn} is not null and not archived
      group by 1
    )
    ${selectAssignedItems(catalog, selection)}
    union all ${selectUnassignedItems(catalog, selection, sql`item.org_id is null`)}
    union all ${selectUnassignedItems(catalog, selection, sql`item.org_id = ${ORG_ID}`)}
    order by sort_date, sort_index limit ${selection.limit}`;
}
