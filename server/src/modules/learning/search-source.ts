import type { Account } from '@sonbit/contract/auth';
import type { SearchResult } from '@sonbit/contract/lesson-search';
import { and, type Column, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { toUnqualifiedNames } from '../../database/columns';
import type { Database } from '../../database/connection';
import {
  type RowSelection,
  type SearchableTable,
  selectFirstRows,
  type TextSearch,
} from '../../database/text-search';

/** Orders the results of one source, ascending. */
export type SortKey = [sortIndex: number, ordinal: number];

export interface SourceQuery {
  account: Account;
  search: TextSearch;
  type: SearchResult['type'] | undefined;
  afterKey: SortKey;
  rowLimit: number;
}

export interface SearchHit {
  sortKey: SortKey;
  result: SearchResult;
}

/** One part of the search results. */
export interface SearchSource {
  /** The types of its results. It is not asked for another type. */
  types: readonly SearchResult['type'][];
  findHits(db: Database, query: SourceQuery): Promise<SearchHit[]>;
}

export const AFTER_SORT_INDEX = sql`${sql.placeholder('sortIndex')}::bigint`;
export const REQUESTED_TYPE = sql.placeholder('type');

export function toPlaceholderValues(query: SourceQuery): Record<string, unknown> {
  const { account, search, type, rowLimit } = query;
  const [sortIndex, ordinal] = query.afterKey;
  return {
    ...search,
    orgId: account.orgId,
    isVerified: account.verified,
    type,
    sortIndex,
    ordinal,
    rowLimit,
  };
}

interface AudienceSelection extends Omit<RowSelection, 'order' | 'limit'> {
  table: SearchableTable & { orgId: Column };
  sortColumns: Column[];
}

/** Returns a subquery, named as the table, of its first rows that are public or of the viewer's organization. */
export function selectAudienceRows({ condition, sortColumns, ...selection }: AudienceSelection): SQL {
  const { orgId } = selection.table;
  const limit = sql`${sql.placeholder('rowLimit')}::int`;
  const selectIndexRange = (isInAudience: SQL): SQL =>
    selectFirstRows({
      ...selection,
      condition: and(isInAudience, condition),
      order: toUnqualifiedNames(orgId, ...sortColumns),
      limit,
    });
  return sql`(
    select * from (${selectIndexRange(isNull(orgId))}) public_rows
    union all select * from (${selectIndexRange(eq(orgId, sql.placeholder('orgId')))}) own_rows
    order by ${toUnqualifiedNames(...sortColumns)} limit ${limit}
  ) ${selection.table}`;
}
