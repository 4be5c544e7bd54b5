import { splitSearchWords } from '@sonbit/contract/search';
import { type Column, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { type IndexBuilder, index, type PgTable } from 'drizzle-orm/pg-core';
import { toUnqualifiedNames } from './columns';

// The contract's search rule, over a table's `searchText` column.
// pg_trgm is not used because it cannot look up one or two characters, and depends on the database's locale.

// Every lookup reads the index's whole pending list, but without one an import takes much longer.
const PENDING_LIST_LIMIT_KB = 256;

/** The values of the placeholders that a search uses. */
export interface TextSearch {
  words: string[];
  patterns: string[];
  ngrams: string[];
}

/** How a search uses a table's search index. */
export interface IndexLookup {
  /** Selects, by the index, at least the rows that match. */
  buildCondition(searchText: Column): SQL;
  /** The number of rows that are read in order before the index is used. */
  scanRowCount: number;
}

/** Every character of `searchText`, and every adjacent pair. A migration defines `split_bigrams`. */
function buildIndexedNgrams(searchText: Column): SQL {
  const text = toUnqualifiedNames(searchText);
  return sql`((string_to_array(${text}, null) || split_bigrams(${text})) collate "C")`;
}

const BIGRAM_LOOKUP: IndexLookup = {
  buildCondition: (searchText) =>
    sql`${buildIndexedNgrams(searchText)} @> ${sql.placeholder('ngrams')}::text[]`,
  scanRowCount: 250,
};

export type SearchableTable = PgTable & Record<'id' | 'searchText', Column>;

export interface RowSelection {
  table: SearchableTable;
  condition: SQL | undefined;
  /** Unqualified columns, in an order that an index provides. */
  order: SQL;
  limit: SQL;
  /** Whether the rows must also match a `TextSearch`. */
  isSearch?: boolean;
  /** Defaults to the index of `createSearchIndex`. */
  lookup?: IndexLookup;
}

export function createSearchIndex(tableName: string, searchText: Column): IndexBuilder {
  return index(`${tableName}_search_index`)
    .using('gin', buildIndexedNgrams(searchText))
    .with({ gin_pending_list_limit: PENDING_LIST_LIMIT_KB });
}

/**
 * Returns the condition that `searchText`, a result of `buildSearchText`, contains every word of `search`.
 * Without `search`, the statement takes a `TextSearch` as placeholder values.
 */
export function buildSearchCondition(searchText: SQLWrapper, search?: TextSearch): SQL {
  const patterns = search ? sql.param(search.patterns) : sql.placeholder('patterns');
  return sql`${searchText} like all(${patterns}::text[])`;
}

/** Returns a `LIKE` pattern that matches `word` literally. */
function buildLikePattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Returns the bigrams of `word`, or its only character. */
function splitNgrams(word: string): string[] {
  const characters = [...word];
  if (characters.length === 1) return characters;
  return characters.slice(1).map((character, previousIndex) => characters[previousIndex] + character);
}

/** Returns undefined if `query` has no word. */
export function parseTextSearch(query = ''): TextSearch | undefined {
  const words = splitSearchWords(query);
  if (words.length === 0) return undefined;
  return { words, patterns: words.map(buildLikePattern), ngrams: words.flatMap(splitNgrams) };
}

/**
 * Wraps a row limit in a subquery, which the planner does not evaluate. It then reuses one plan, which reads an
 * index in order. Learn home's throughput target needs this: without it, the route serves a quarter fewer requests.
 */
function hideFromPlanner(rowLimit: SQL | number): SQL {
  return sql`(select ${rowLimit}::int)`;
}

/**
 * Selects the first `limit` rows that satisfy `condition`.
 * In a search, a common term fills the limit within the first rows, so only a rare one is looked up in the
 * search index. The planner cannot make that choice, because it has no statistics on substrings.
 */
export function selectFirstRows({
  table,
  condition = sql`true`,
  order,
  limit,
  isSearch,
  lookup = BIGRAM_LOOKUP,
}: RowSelection): SQL {
  const fromOrderedRows = sql`from ${table} where ${condition} order by ${order}`;
  if (!isSearch) return sql`select * ${fromOrderedRows} limit ${hideFromPlanner(limit)}`;

  const id = toUnqualifiedNames(table.id);
  const matchesSearch = buildSearchCondition(toUnqualifiedNames(table.searchText));
  const scanRowCount = hideFromPlanner(lookup.scanRowCount);
  const needsLookup = sql`(select count(*) from scanned_matches) < ${limit}
    and exists (select ${fromOrderedRows} offset ${scanRowCount})`;
  // `is true` keeps the planner from using an index on `condition` in place of the search index.
  return sql`
    with scanned_matches as (
      select * from (select * ${fromOrderedRows} limit ${scanRowCount}) scanned
      where ${matchesSearch} limit ${limit}
    )
    select * from scanned_matches
    union all
    select * from ${table}
    where ${needsLookup} and ${lookup.buildCondition(table.searchText)} and ${matchesSearch}
      and (${condition}) is true and ${id} not in (select ${id} from scanned_matches)
    order by ${order} limit ${limit}`;
}
