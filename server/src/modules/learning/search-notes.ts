import { buildExcerpt } from '@sonbit/contract/excerpts';
import { buildPassage } from '@sonbit/contract/passages';
import { and, desc, eq, lt, not } from 'drizzle-orm';
import { buildSearchCondition } from '../../database/text-search';
import { materials } from '../catalog/tables';
import { notes } from '../notes/tables';
import type { SearchSource } from './search-source';

/** The latest written note comes first, so its sort index is the negated revision. */
export const noteSource: SearchSource = {
  types: ['note'],
  async findHits(db, { account, search, afterKey: [sortIndex], rowLimit }) {
    const rows = await db
      .select({ note: notes, title: materials.title })
      .from(notes)
      .leftJoin(materials, eq(materials.id, notes.materialId))
      .where(
        and(
          eq(notes.accountId, account.id),
          not(notes.deleted),
          lt(notes.revision, -sortIndex),
          buildSearchCondition(notes.searchText, search),
        ),
      )
      .orderBy(desc(notes.revision))
      .limit(rowLimit);
    return rows.map(({ note: { id, text, answer, position, revision }, title }) => {
      const excerpt = buildExcerpt(buildPassage(text, answer ?? '').text, search.words);
      return { sortKey: [-revision, 0], result: { type: 'note', id, title: title ?? '', position, excerpt } };
    });
  },
};
