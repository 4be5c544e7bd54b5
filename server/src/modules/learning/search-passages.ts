import { buildExcerpt } from '@sonbit/contract/excerpts';
import { MATERIAL_TYPES } from '@sonbit/contract/learning';
import { and, eq, not, notInArray, or, type SQL, sql } from 'drizzle-orm';
import { hasIndexedNgram, PASSAGE_LOOKUP } from '../../database/passage-search';
import { definePreparedQuery } from '../../database/queries';
import { buildJsonObject, selectValue } from '../../database/subqueries';
import { buildSearchCondition } from '../../database/text-search';
import { IS_RESTRICTED_MATERIAL, materials, passages } from '../catalog/tables';
import {
  AFTER_SORT_INDEX,
  REQUESTED_TYPE,
  type SearchSource,
  selectAudienceRows,
  toPlaceholderValues,
} from './search-source';

const SORT_COLUMNS = [passages.sortIndex, passages.ordinal];
const MATCHES_SEARCH = buildSearchCondition(passages.searchText);
const IS_AFTER_KEY = sql`(${passages.sortIndex}, ${passages.ordinal}) > (${AFTER_SORT_INDEX}, ${sql.placeholder('ordinal')}::bigint)`;
const IS_READABLE = notInArray(
  passages.materialId,
  selectValue(materials.id)
    .from(materials)
    .where(and(IS_RESTRICTED_MATERIAL, or(materials.archived, not(sql.placeholder('isVerified'))))),
);

const PASSAGE_JSON = buildJsonObject({
  sortIndex: passages.sortIndex,
  ordinal: passages.ordinal,
  type: passages.type,
  id: passages.materialId,
  title: sql<string>`${selectValue(materials.title).from(materials).where(eq(materials.id, passages.materialId))}`,
  position: passages.position,
  cardId: passages.cardId,
  language: passages.language,
  text: passages.text,
});

function definePassageQueries(name: string, filter?: SQL) {
  const selection = { table: passages, sortColumns: SORT_COLUMNS };
  const condition = and(IS_AFTER_KEY, IS_READABLE, filter);
  const defineQuery = (statementName: string, rows: SQL) =>
    definePreparedQuery((db) =>
      db
        .select({ row: PASSAGE_JSON })
        .from(rows)
        .orderBy(...SORT_COLUMNS)
        .prepare(statementName),
    );
  return {
    getLookupQuery: defineQuery(
      `search_${name}`,
      selectAudienceRows({ ...selection, condition, isSearch: true, lookup: PASSAGE_LOOKUP }),
    ),
    getScanQuery: defineQuery(
      `scan_${name}`,
      selectAudienceRows({ ...selection, condition: and(condition, MATCHES_SEARCH) }),
    ),
  };
}

const ANY_TYPE_QUERIES = definePassageQueries('passages');
const ONE_TYPE_QUERIES = definePassageQueries('passages_of_type', eq(passages.type, REQUESTED_TYPE));

/** The cards, pages and cues of the lessons that the account can open: the latest import first, in reading order. */
export const passageSource: SearchSource = {
  types: MATERIAL_TYPES,
  async findHits(db, query) {
    const { getLookupQuery, getScanQuery } = query.type ? ONE_TYPE_QUERIES : ANY_TYPE_QUERIES;
    const getQuery = hasIndexedNgram(query.search) ? getLookupQuery : getScanQuery;
    const rows = await getQuery(db).execute(toPlaceholderValues(query));
    return rows.map(({ row: { sortIndex, ordinal, text, cardId, language, ...lesson } }) => ({
      sortKey: [sortIndex, ordinal],
      result: {
        ...lesson,
        excerpt: buildExcerpt(text, query.search.words),
        cardId: cardId ?? undefined,
        language: language ?? undefined,
      },
    }));
  },
};
