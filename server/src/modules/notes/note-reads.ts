import type { NoteChanges, StoredNote } from '@sonbit/contract/notes';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, asc, desc, eq, gt, not, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { buildSearchCondition, parseTextSearch } from '../../database/text-search';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { materials } from '../catalog/tables';
import { notes } from './tables';

const CHANGES_PAGE_SIZE = 200;
const NOTE_AND_LESSON_SEARCH_TEXT = sql`concat_ws(chr(10), ${notes.searchText}, ${materials.searchText})`;

interface NoteSelection {
  condition: SQL | undefined;
  order?: SQL[];
  limit: number;
}

async function selectNotes(
  db: Executor,
  accountId: string,
  { condition, order = [], limit }: NoteSelection,
): Promise<(StoredNote & { revision: number })[]> {
  const { id, text, answer, deleted, updatedAt, revision, materialId, position, cardId } = notes;
  const rows = await db
    .select({
      id,
      text,
      answer,
      deleted,
      updatedAt,
      revision,
      materialId,
      position,
      cardId,
      material: { title: materials.title, type: materials.type },
    })
    .from(notes)
    .leftJoin(materials, eq(materials.id, materialId))
    .where(and(eq(notes.accountId, accountId), condition))
    .orderBy(...order)
    .limit(limit);
  return rows.map((row) => ({ ...row, accountId, updatedAt: row.updatedAt.toISOString() }));
}

/** Also returns a tombstone. */
export async function findNote(
  db: Executor,
  accountId: string,
  noteId: string,
): Promise<StoredNote | undefined> {
  const [note] = await selectNotes(db, accountId, { condition: eq(notes.id, noteId), limit: 1 });
  return note;
}

export async function listNotes(
  db: Executor,
  accountId: string,
  { cursor, limit, q, materialId }: PageQuery & { q?: string; materialId?: string },
): Promise<Page<StoredNote>> {
  const search = parseTextSearch(q);
  const condition = and(
    not(notes.deleted),
    search && buildSearchCondition(NOTE_AND_LESSON_SEARCH_TEXT, search),
    materialId ? eq(notes.materialId, materialId) : undefined,
    buildCursorCondition(cursor, { columns: [notes.updatedAt, notes.id], direction: 'desc' }),
  );
  const rows = await selectNotes(db, accountId, {
    condition,
    order: [desc(notes.updatedAt), desc(notes.id)],
    limit: limit + 1,
  });
  return buildPage(rows, { limit, getSortKey: (note) => [note.updatedAt, note.id], toItem: (note) => note });
}

export async function listNoteChanges(
  db: Executor,
  accountId: string,
  afterRevision: number,
): Promise<NoteChanges> {
  const items = await selectNotes(db, accountId, {
    condition: gt(notes.revision, afterRevision),
    order: [asc(notes.revision)],
    limit: CHANGES_PAGE_SIZE,
  });
  return {
    items,
    revision: items.at(-1)?.revision ?? afterRevision,
    hasMore: items.length === CHANGES_PAGE_SIZE,
  };
}
