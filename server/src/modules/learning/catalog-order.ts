import { and, eq, gt, isNull, not, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { toUnqualifiedNames } from '../../database/columns';
import { buildSearchCondition, selectFirstRows } from '../../database/text-search';
import { isVisibleTo } from '../catalog/access';
import type { CatalogTable } from '../catalog/tables';
import { VIEWER } from './catalog-sql';

export interface CatalogRange {
  /** An array of the ids to list first, in their order. A repeated id is listed once. */
  pinnedIds: SQLWrapper;
  limit: SQL;
  /** What earlier pages have listed: a number of pinned ids, and the other rows up to a sort index. */
  after?: { pinnedCount: SQL; sortIndex: SQL };
  filter?: SQL;
  isSearch?: boolean;
}

/** Sorts the rows of `selectCatalogRange`: the pinned ones, and then the latest imports. */
export function buildCatalogOrder(table: CatalogTable): SQL {
  return sql`pinned_position, ${toUnqualifiedNames(table.sortIndex)}`;
}

/** Returns a subquery, with the name and columns of `table`, of the visible rows in `range`. */
export function selectCatalogRange(
  table: CatalogTable,
  { pinnedIds, limit, after, filter, isSearch }: CatalogRange,
): SQL {
  const isListedIfPinned = and(
    sql`pinned_position = array_position(${pinnedIds}, pinned_id)`,
    isVisibleTo(table, VIEWER),
    filter,
    after && gt(sql`pinned_position`, after.pinnedCount),
    isSearch ? buildSearchCondition(table.searchText) : undefined,
  );
  // The rows of one audience are one index range, which holds no other organization's rows.
  const selectLatestRows = (isInAudience: SQL): SQL =>
    selectFirstRows({
      table,
      condition: and(
        not(table.archived),
        isInAudience,
        sql`${table.id} <> all(${pinnedIds})`,
        filter,
        after && gt(table.sortIndex, after.sortIndex),
      ),
      order: toUnqualifiedNames(table.orgId, table.sortIndex),
      limit,
      isSearch,
    });

  return sql`(
    (
      select pinned_row.*, pinned_position
      from unnest(${pinnedIds}) with ordinality pinned (pinned_id, pinned_position),
        lateral (select * from ${table} where ${table.id} = pinned_id and ${isListedIfPinned} limit 1) pinned_row
      order by pinned_position limit ${limit}
    )
    union all select *, null from (${selectLatestRows(isNull(table.orgId))}) public_rows
    union all select *, null from (${selectLatestRows(eq(table.orgId, VIEWER.orgId))}) own_rows
    order by ${buildCatalogOrder(table)} limit ${limit}
  ) ${table}`;
}
