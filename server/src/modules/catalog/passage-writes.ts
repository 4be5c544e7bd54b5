import { and, eq, sql } from 'drizzle-orm';
import { splitIntoBatches } from '../../database/batches';
import type { Executor } from '../../database/connection';
import { updateStatistics } from '../../database/planner';
import { equalsAny } from '../../database/queries';
import type { LessonPassage } from './passage-sources';
import { materials, PASSAGE_SEARCH_INDEX, passages } from './tables';

const BATCH_SIZE = 250;

/** Leaves an unchanged row as it is, because indexing its text is the slow part. */
async function upsertPassages(tx: Executor, rows: (LessonPassage & { ordinal: number })[]): Promise<void> {
  await tx.execute(sql`
    insert into ${passages} as stored
      (material_id, ordinal, org_id, type, sort_index, position, card_id, language, text, search_text)
    select "materialId", ordinal, org_id, type, sort_index, position, "cardId", language, text, "searchText"
    from json_to_recordset(${JSON.stringify(rows)}) as listed
      ("materialId" uuid, ordinal int, position int, "cardId" uuid, language text, text text, "searchText" text)
    join ${materials} on ${materials.id} = "materialId"
    on conflict (material_id, ordinal) do update
    set type = excluded.type, position = excluded.position, card_id = excluded.card_id,
      language = excluded.language, text = excluded.text, search_text = excluded.search_text
    where (stored.type, stored.position, stored.card_id, stored.language, stored.text)
      is distinct from (excluded.type, excluded.position, excluded.card_id, excluded.language, excluded.text)`);
}

/** Makes `lessonPassages`, in their order, the only passages of `materialIds`. Call it in an import transaction. */
export async function replacePassages(
  tx: Executor,
  materialIds: string[],
  lessonPassages: LessonPassage[],
): Promise<void> {
  const passageCounts = Object.fromEntries(materialIds.map((id) => [id, 0]));
  const rows = lessonPassages.map((passage) => {
    const ordinal = passageCounts[passage.materialId] ?? 0;
    passageCounts[passage.materialId] = ordinal + 1;
    return { ...passage, ordinal };
  });
  for (const batch of splitIntoBatches(rows, BATCH_SIZE)) await upsertPassages(tx, batch);
  await tx.execute(sql`
    delete from ${passages} using json_each_text(${JSON.stringify(passageCounts)}) as listed (id, passage_count)
    where material_id = listed.id::uuid and ordinal >= passage_count::int`);
  await tx
    .update(materials)
    .set({ needsIndexing: false })
    .where(and(equalsAny(materials.id, materialIds), eq(materials.needsIndexing, true)));
}

/** Call after writing passages: every search reads the index's whole pending list. */
export async function optimizePassageIndex(db: Executor): Promise<void> {
  await db.execute(sql`select gin_clean_pending_list(${PASSAGE_SEARCH_INDEX}::regclass)`);
  await updateStatistics(db, passages, ['orgId', 'type', 'sortIndex']);
}
