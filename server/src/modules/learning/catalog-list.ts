import type { Account } from '@sonbit/contract/auth';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { AppContext } from '../../context';
import { buildSearchPattern, defineSqlQuery } from '../../database/queries';
import { buildPage, decodeCursor } from '../../http/pagination';
import { type Catalog, getViewerValues, selectAssignedFirst } from './catalog-sql';

const sortKeySchema = z.tuple([z.iso.date().regex(/^[1-9]/), z.int32()]);
const FIRST_PAGE_SORT_KEY = ['-infinity', 0];

type CatalogQuery = PageQuery & { q?: string; type?: string };
type ListCatalog<Summary> = (
  context: AppContext,
  account: Account,
  query: CatalogQuery,
) => Promise<Page<Summary>>;

interface CatalogListOptions {
  catalog: Catalog;
  summaryJson: SQL;
  /** An extra filter. It may use the `type` placeholder. */
  filter?: SQL;
}

/** Defines a paged, searchable list of a catalog, with the account's assignments first. */
export function defineCatalogList<Summary>(
  statementName: string,
  { catalog, summaryJson, filter = sql`true` }: CatalogListOptions,
): ListCatalog<Summary> {
  const condition = sql`${filter} and item.search_text like ${sql.placeholder('pattern')}
    and (sort_date, sort_index) > (${sql.placeholder('sortDate')}, ${sql.placeholder('sortIndex')})`;
  const selectPage = defineSqlQuery<{ summary: Summary; sortKey: z.infer<typeof sortKeySchema> }>(
    statementName,
    sql`select ${summaryJson} as summary, json_build_array(sort_date, sort_index) as "sortKey"
      from (${selectAssignedFirst(catalog, condition, sql`${sql.placeholder('rowLimit')}`)}) item
      order by sort_date, sort_index`,
  );

  return async ({ db, clock }, account, { cursor, limit, q = '', type }) => {
    const [sortDate, sortIndex] = cursor ? decodeCursor(cursor, sortKeySchema) : FIRST_PAGE_SORT_KEY;
    const filterValues = { type, pattern: buildSearchPattern(q), sortDate, sortIndex, rowLimit: limit + 1 };
    const rows = await selectPage(db, { ...getViewerValues(account, clock.now()), ...filterValues });
    return buildPage(rows, { limit, getSortKey: (row) => row.sortKey, toItem: (row) => row.summary });
  };
}
