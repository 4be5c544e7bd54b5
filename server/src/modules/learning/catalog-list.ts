import type { Account } from '@sonbit/contract/auth';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../database/queries';
import { parseTextSearch } from '../../database/text-search';
import { buildPage, decodeCursor } from '../../http/pagination';
import type { CatalogTable } from '../catalog/tables';
import { buildCatalogOrder, type CatalogRange, selectCatalogRange } from './catalog-order';
import { getViewerValues, VIEWERS } from './catalog-sql';
import { getStudyPlan, type StudyPlan } from './study-plan';

const MIN_SORT_INDEX = -(2 ** 31);

/** The number of pinned ids that have been passed, and the sort index of the last other row. */
const sortKeySchema = z.tuple([z.int32(), z.int32()]);
type SortKey = z.infer<typeof sortKeySchema>;

const PAGE_RANGE: CatalogRange = {
  pinnedIds: sql`${sql.placeholder('pinnedIds')}::uuid[]`,
  after: {
    pinnedCount: sql`${sql.placeholder('pinnedCount')}`,
    sortIndex: sql`${sql.placeholder('sortIndex')}`,
  },
  limit: sql`${sql.placeholder('rowLimit')}::int`,
};

interface CatalogListOptions<Row, Summary> {
  table: CatalogTable;
  rowJson: SQL<Row>;
  /** An extra condition. Its placeholders are filled from the fields of the query. */
  filter?: SQL;
  listPinnedIds(plan: StudyPlan): string[];
  toSummary(row: Row, plan: StudyPlan, context: AppContext): Summary;
}

type ListCatalog<Summary> = (
  context: AppContext,
  account: Account,
  query: PageQuery & { q?: string },
) => Promise<Page<Summary>>;

function getSortKey(id: string, sortIndex: number, pinnedIds: string[]): SortKey {
  return pinnedIds.includes(id) ? [pinnedIds.indexOf(id) + 1, MIN_SORT_INDEX] : [pinnedIds.length, sortIndex];
}

/** Defines a paged, searchable list of materials or courses, with the account's pinned ones first. */
export function defineCatalogList<Row extends { id: string }, Summary>(
  name: string,
  { table, rowJson, filter, listPinnedIds, toSummary }: CatalogListOptions<Row, Summary>,
): ListCatalog<Summary> {
  const definePageQuery = (mode: 'list' | 'search') => {
    const rows = selectCatalogRange(table, { ...PAGE_RANGE, filter, isSearch: mode === 'search' });
    return definePreparedQuery((db) =>
      db
        .select({ sortIndex: sql`${table.sortIndex}`.mapWith(Number), fields: rowJson })
        .from(VIEWERS)
        .crossJoinLateral(rows)
        .orderBy(buildCatalogOrder(table))
        .prepare(`${mode}_${name}`),
    );
  };
  const getListQuery = definePageQuery('list');
  const getSearchQuery = definePageQuery('search');

  return async (context, account, { cursor, limit, q, ...filterValues }) => {
    const { db, clock } = context;
    const [pinnedCount, sortIndex] = cursor ? decodeCursor(cursor, sortKeySchema) : [0, MIN_SORT_INDEX];
    const viewer = { account, now: clock.now() };
    const plan = await getStudyPlan(db, viewer);
    const pinnedIds = listPinnedIds(plan);
    const search = parseTextSearch(q);
    const rows = await (search ? getSearchQuery(db) : getListQuery(db)).execute({
      ...filterValues,
      ...search,
      ...getViewerValues(viewer),
      pinnedIds,
      pinnedCount,
      sortIndex,
      rowLimit: limit + 1,
    });
    return buildPage(rows, {
      limit,
      getSortKey: (row) => getSortKey(row.fields.id, row.sortIndex, pinnedIds),
      toItem: (row) => toSummary(row.fields, plan, context),
    });
  };
}
