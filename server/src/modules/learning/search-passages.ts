import { buildExcerpt } from '@sonbit/contract/excerpts';
import { MATERIAL_TYPES } from '@sonbit/contract/learning';
import { and, type SQL, sql } from 'drizzle-orm';
import { hasIndexedNgram, PASSAGE_LOOKUP } from '../../database/passage-search';
import { hideFromPlanner } from '../../database/planner';
import { definePreparedQuery } from '../../database/queries';
import { buildJsonObject } from '../../database/subqueries';
import { MATCHES_SEARCH } from '../../database/text-search';
import { IS_RESTRICTED_MATERIAL, materials, passages } from '../catalog/tables';
import {
  AFTER_SORT_INDEX,
  HAS_REQUESTED_TYPE,
  type SearchSource,
  selectAudienceRows,
  toPlaceholderValues,
} from './search-source';

const PASSAGE_ORDER = sql`sort_index, ordinal`;
const IS_AFTER_KEY = sql`(${PASSAGE_ORDER}) > (${AFTER_SORT_INDEX}, ${hideFromPlanner(sql.placeholder('ordinal'), 'bigint')})`;
const IS_READABLE = sql`material_id not in (
  select id from ${materials}
  where ${IS_RESTRICTED_MATERIAL} and (archived or not ${hideFromPlanner(sql.placeholder('isVerified'), 'boolean')})
)`;

const PASSAGE_JSON = buildJsonObject({
  sortIndex: passages.sortIndex,
  ordinal: passages.ordinal,
  type: passages.type,
  id: passages.materialId,
  title: sql<string>`(select title from ${materials} where ${materials.id} = material_id)`,
  position: passages.position,
  cardId: passages.cardId,
  language: passages.language,
  text: passages.text,
});

function definePassageQueries(name: string, filter?: SQL) {
  const table = sql`${passages}`;
  const order = PASSAGE_ORDER;
  const condition = and(IS_AFTER_KEY, IS_READABLE, filter);
  const defineQuery = (statementName: string, rows: SQL) =>
    definePreparedQuery((db) =>
      db.select({ row: PASSAGE_JSON }).from(rows).orderBy(order).prepare(statementName),
    );
  return {
    getLookupQuery: defineQuery(
      `search_${name}`,
      selectAudienceRows({ table, order, condition, isSearch: true, lookup: PASSAGE_LOOKUP }),
    ),
    getScanQuery: defineQuery(
      `scan_${name}`,
      selectAudienceRows({ table, order, condition: and(condition, MATCHES_SEARCH) }),
    ),
  };
}

const ANY_TYPE_QUERIES = definePassageQueries('passages');
const ONE_TYPE_QUERIES = definePassageQueries('passages_of_type', HAS_REQUESTED_TYPE);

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
