import { and, eq, gt, isNull, not, type SQL, sql } from 'drizzle-orm';
import { hideFromPlanner } from '../../database/planner';
import { MATCHES_SEARCH, selectFirstRows } from '../../database/text-search';
import { isVisibleTo } from '../catalog/access';
import type { CatalogTable } from '../catalog/tables';
import { VIEWER } from './catalog-sql';

export interface CatalogRange {
  /** The placeholder that holds the ids to list first, in their order. */
  pinnedIdsName: string;
  limit: SQL;
  /** What earlier pages have listed: a number of pinned ids, and the other rows up to a sort index. */
  after?: { pinnedCount: SQL; sortIndex: SQL };
  filter?: SQL;
  isSearch?: boolean;
}

/** Returns the clauses that select the visible rows of `range`: the pinned ones, and then the latest imports. */
export function buildCatalogClauses(
  table: CatalogTable,
  { pinnedIdsName, limit, after, filter, isSearch }: CatalogRange,
): { condition: SQL; order: SQL } {
  // An empty list would make PostgreSQL plan every execution, and Learn home would miss its throughput target.
  const pinnedIds = hideFromPlanner(sql.placeholder(pinnedIdsName), 'uuid[]');
  const isPinned = sql`${table.id} = any(${pinnedIds})`;
  const pinnedPosition = sql`array_position(${pinnedIds}, ${table.id})`;

  const pinnedCondition = and(
    isPinned,
    isVisibleTo(table, VIEWER),
    filter,
    after && gt(pinnedPosition, after.pinnedCount),
    isSearch ? MATCHES_SEARCH : undefined,
  );
  // The rows of one audience are one index range, which holds no other organization's rows.
  const selectLatestRows = (isInAudience: SQL): SQL =>
    selectFirstRows({
      table: sql`${table}`,
      condition: and(
        not(table.archived),
        isInAudience,
        not(isPinned),
        filter,
        after && gt(table.sortIndex, after.sortIndex),
      ),
      order: sql`org_id, sort_index`,
      limit,
      isSearch,
    });

  const listedIds = sql`array(
    select id from (
      select id, sort_index, ${pinnedPosition} as pinned_position from ${table} where ${pinnedCondition}
      union all select id, sort_index, null from (${selectLatestRows(isNull(table.orgId))}) public_rows
      union all select id, sort_index, null from (${selectLatestRows(eq(table.orgId, VIEWER.orgId))}) own_rows
    ) candidates
    order by pinned_position, sort_index limit ${limit}
  )`;
  return {
    condition: sql`${table.id} = any(${listedIds})`,
    order: sql`${pinnedPosition}, ${table.sortIndex}`,
  };
}
