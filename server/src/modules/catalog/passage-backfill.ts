import { access } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { catchFileError } from '../../import/input-files';
import { runImportTransaction } from '../../import/transaction';
import { getMediaPath } from '../files/media-directory';
import { extractPageTexts } from '../files/pdf-pages';
import { validateVideo } from '../files/video-metadata';
import { type LessonPassage, readCardPassages, readCuePassages, toPagePassages } from './passage-sources';
import { optimizePassageIndex, replacePassages } from './passage-writes';
import { materials } from './tables';

const RETRY_DELAY_MS = 600_000;
const NEEDS_INDEXING = eq(materials.needsIndexing, true);

type MaterialRow = typeof materials.$inferSelect;

interface FileContents {
  pageTexts?: string[];
  durationSec?: number;
}

async function isUnindexed(db: Executor, materialId: string): Promise<boolean> {
  return (await db.$count(materials, and(eq(materials.id, materialId), NEEDS_INDEXING))) > 0;
}

/** Returns no fields for a deck or a damaged file. */
async function readStoredFile(
  { settings, logger }: AppContext,
  { id, type, fileId }: MaterialRow,
): Promise<FileContents> {
  if (!fileId) return {};
  const path = getMediaPath(settings, fileId);
  // A missing file can still be restored, so it must fail here and not pass for a damaged one.
  await access(path);
  const contents = await catchFileError<FileContents>(
    async () => (type === 'video' ? validateVideo(path) : { pageTexts: await extractPageTexts(path) }),
    (cause) => logger.warn({ materialId: id, cause }, 'stored file not readable'),
  );
  return contents ?? {};
}

async function listPassages(
  tx: Executor,
  { id, type }: MaterialRow,
  pageTexts: string[],
): Promise<LessonPassage[]> {
  if (type === 'card') return readCardPassages(tx, [id]);
  if (type === 'video') return readCuePassages(tx, [id]);
  return toPagePassages(id, pageTexts);
}

/** An import or another process can index `material` at any time, so the second check holds the import lock. */
async function indexMaterial(context: AppContext, material: MaterialRow): Promise<void> {
  const { id } = material;
  if (!(await isUnindexed(context.db, id))) return;
  const { pageTexts = [], durationSec } = await readStoredFile(context, material);
  await runImportTransaction(context.db, async (tx) => {
    if (!(await isUnindexed(tx, id))) return;
    await replacePassages(tx, [id], await listPassages(tx, material, pageTexts));
    // The `length` of an unindexed video was typed by its importer, and can be wrong.
    if (durationSec) await tx.update(materials).set({ length: durationSec }).where(eq(materials.id, id));
  });
}

/** Indexes the lessons that were stored without passages. Throws if any failed, after trying them all. */
export async function backfillPassages(context: AppContext, signal?: AbortSignal): Promise<void> {
  const unindexedMaterials = await context.db.select().from(materials).where(NEEDS_INDEXING);
  let failureCount = 0;
  for (const material of unindexedMaterials) {
    signal?.throwIfAborted();
    await indexMaterial(context, material).catch((error: unknown) => {
      context.logger.warn({ err: error, materialId: material.id }, 'material not indexed');
      failureCount += 1;
    });
  }
  if (failureCount < unindexedMaterials.length) await optimizePassageIndex(context.db);
  if (failureCount > 0)
    throw new Error(`Indexing failed for ${failureCount} of ${unindexedMaterials.length} materials`);
}

/** Repeats `backfillPassages` until it succeeds or `signal` aborts. Never rejects. */
export async function runPassageBackfill(context: AppContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      return await backfillPassages(context, signal);
    } catch (error) {
      if (signal.aborted) return;
      context.logger.error({ err: error }, 'search backfill failed and will be retried');
      await delay(RETRY_DELAY_MS, undefined, { ref: false });
    }
  }
}
