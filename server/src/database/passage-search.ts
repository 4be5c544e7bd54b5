import { type Column, type SQL, sql } from 'drizzle-orm';
import { toUnqualifiedNames } from './columns';
import type { IndexLookup, TextSearch } from './text-search';

// The search index for long texts. A page of English holds nearly every pair of letters, so the pairs of
// text-search.ts would rule out no page. A migration defines `split_passage_ngrams`.

const MIN_NGRAM_BYTES = 3;

/** Every run of three Latin letters in `searchText`, and every CJK character and adjacent pair. */
export function buildPassageNgrams(searchText: Column): SQL {
  return sql`(split_passage_ngrams(${toUnqualifiedNames(searchText)}) collate "C")`;
}

export const PASSAGE_LOOKUP: IndexLookup = {
  buildCondition: (searchText) => sql`${buildPassageNgrams(searchText)} @> array(
    select unnest(split_passage_ngrams(word)) from unnest(${sql.placeholder('words')}::text[]) word
  )`,
  scanRowCount: 1000,
};

/** False if every word is one or two ASCII characters, which only a scan can find. */
export function hasIndexedNgram({ words }: TextSearch): boolean {
  return words.some((word) => Buffer.byteLength(word) >= MIN_NGRAM_BYTES);
}
