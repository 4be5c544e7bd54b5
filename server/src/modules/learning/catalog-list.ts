import type { Account } from '@sonbit/contract/auth';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { AppContext } from '../../context';
import { hideFromPlanner } from '../../database/planner';
import { defineSqlQuery } from '../../database/queries';
import { parseTextSearch } from '../../database/text-search';
import { buildPage, decodeCursor } from '../../http/pagination';
import { selectAssignedFirst } from './catalog-order';
import { type Catalog, getViewerValues } from './catalog-sql';

const sortKeySchema = z.tuple([z.iso.date().regex(/^[1-9]/), z.int32()]);
const FIRST_PAGE_SORT_KEY = ['-infinity', 0];

const PAGE_RANGE = {
  after: {
    sortDate: hideFromPlanner(sql.placeholder('sortDate'), 'date'),
    sortIndex: hideFromPlanner(sql.placeholder('sortIndex'), 'int'),
  },
  limit: hideFromPlanner(sql.placeholder('rowLimit'), 'int'),
};

type ListCatalog<Summary> = (
  context: AppContext,
  account: Account,
  query: PageQuery & { q?: string },
) => Promise<Page<Summary>>;

interface CatalogListOptions {
  catalog: Catalog;
  summaryJson: SQL;
  /** An extra condition on `item`. Its placeholders are filled from the fields of the query. */
  filter?: SQL;
}

interface PageRow<Summary> {
  summary: Summary;
  sortKey: z.infer<typeof sortKeySchema>;
}

function buildPageStatement(
  { catalog, summaryJson, filter }: CatalogListOptions,
  { isSearch }: { isSearch: boolean },
): SQL {
  return sql`select ${summaryJson} as summary, json_build_array(sort_date, sort_index) as "sortKey"
    from (${selectAssignedFirst(catalog, { ...PAGE_RANGE, filter, isSearch })}) item
    order by sort_date, sort_index`;
}

/** Defines a paged, searchable list of a catalog, with the account's assignments first. */
export function defineCatalogList<Summary>(name: string, options: CatalogListOptions): ListCatalog<Summary> {
  const selectPage = defineSqlQuery<PageRow<Summary>>(
    `list_${name}`,
    buildPageStatement(options, { isSearch: false }),
  );
  const selectSearchPage = defineSqlQuery<PageRow<Summary>>(
    `search_${name}`,
    buildPageStatement(options, { isSearch: true }),
  );

  return async ({ db, clock }, account, { cursor, limit, q, ...filterValues }) => {
    const [sortDate, sortIndex] = cursor ? decodeCursor(cursor, sortKeySchema) : FIRST_PAGE_SORT_KEY;
    const rangeValues = { sortDate, sortIndex, rowLimit: limit + 1 };
    const values = { ...filterValues, ...rangeValues, ...getViewerValues(account, clock.now()) };
    const search = parseTextSearch(q);
    const rows = search ? await selectSearchPage(db, { ...values, ...search }) : await selectPage(db, values);
    return buildPage(rows, { limit, getSortKey: (row) => row.sortKey, toItem: (row) => row.summary });
  };
}
