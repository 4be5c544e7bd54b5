import type { Account } from '@sonbit/contract/auth';
import type { LessonSearchQuery, SearchResult } from '@sonbit/contract/lesson-search';
import type { Page } from '@sonbit/contract/pagination';
import * as z from 'zod';
import type { Database } from '../../database/connection';
import { parseTextSearch } from '../../database/text-search';
import { buildPage, decodeCursor } from '../../http/pagination';
import { noteSource } from './search-notes';
import { passageSource } from './search-passages';
import type { SearchHit, SortKey } from './search-source';
import { courseTitleSource, lessonTitleSource } from './search-titles';

// Notes precede passages, because a common word has more passages than anyone pages through.
const SOURCES = [courseTitleSource, lessonTitleSource, noteSource, passageSource];
const START_KEY: SortKey = [Number.MIN_SAFE_INTEGER, 0];

/** The index of a source, and the `SortKey` of the last result that it gave. */
const cursorSchema = z.tuple([z.int(), z.int(), z.int()]);

export async function listSearchResults(
  db: Database,
  account: Account,
  { q, type, cursor, limit }: LessonSearchQuery,
): Promise<Page<SearchResult>> {
  const [cursorSourceIndex, ...cursorKey] = cursor ? decodeCursor(cursor, cursorSchema) : [0, ...START_KEY];
  const search = parseTextSearch(q);
  if (!search) return { items: [], nextCursor: null };

  const hits: (SearchHit & { sourceIndex: number })[] = [];
  for (const [sourceIndex, source] of SOURCES.entries()) {
    const rowLimit = limit + 1 - hits.length;
    if (rowLimit === 0) break;
    if (sourceIndex < cursorSourceIndex || (type && !source.types.includes(type))) continue;
    const afterKey = sourceIndex === cursorSourceIndex ? cursorKey : START_KEY;
    const sourceHits = await source.findHits(db, { account, search, type, afterKey, rowLimit });
    hits.push(...sourceHits.map((hit) => ({ ...hit, sourceIndex })));
  }
  return buildPage(hits, {
    limit,
    getSortKey: ({ sourceIndex, sortKey }) => [sourceIndex, ...sortKey],
    toItem: ({ result }) => result,
  });
}
