import { existsSync, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { idSchema } from '@sonbit/contract/common';
import { subHours } from 'date-fns/subHours';
import { and, lte, not } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Settings } from '../../settings';
import { getMediaPath, removeMediaFiles } from './media-directory';
import { files } from './tables';

const GRACE_PERIOD_HOURS = 24;
const PREFIX_DIRECTORY_NAME = /^[0-9a-f]{2}$/;

/** Returns the number of uploads deleted. */
export async function pruneUnattachedUploads(context: AppContext): Promise<number> {
  const { db, clock } = context;
  const deletedRows = await db
    .delete(files)
    .where(and(not(files.isAttached), lte(files.createdAt, subHours(clock.now(), GRACE_PERIOD_HOURS))))
    .returning({ id: files.id });
  await removeMediaFiles(
    context,
    deletedRows.map(({ id }) => id),
  );
  return deletedRows.length;
}

/** Skips entries that the server did not create, such as `lost+found`. */
async function listMediaFileIds({ MEDIA_DIR }: Settings): Promise<string[]> {
  if (!existsSync(MEDIA_DIR)) return [];
  const directoryNames = (await readdir(MEDIA_DIR)).filter((name) => PREFIX_DIRECTORY_NAME.test(name));
  const fileNames = await Promise.all(directoryNames.map((name) => readdir(join(MEDIA_DIR, name))));
  return fileNames.flat().filter((name) => idSchema.safeParse(name).success);
}

/** Deletes media files that have no row, which a crash can leave behind. Returns their number. */
export async function pruneOrphanedMedia(context: AppContext): Promise<number> {
  const { db, clock, settings } = context;
  const mediaFileIds = await listMediaFileIds(settings);
  const storedRows = await db.select({ id: files.id }).from(files);
  // With the wrong database, or one that is not yet restored, every file would count as orphaned.
  if (storedRows.length === 0) return 0;

  const storedIds = new Set(storedRows.map(({ id }) => id));
  const cutoff = subHours(clock.now(), GRACE_PERIOD_HOURS);
  const orphanedIds = mediaFileIds.filter((id) => {
    if (storedIds.has(id)) return false;
    // An upload or import in progress has no row either, and its file can disappear at any time.
    const stats = statSync(getMediaPath(settings, id), { throwIfNoEntry: false });
    return stats !== undefined && stats.mtime <= cutoff;
  });
  return removeMediaFiles(context, orphanedIds);
}
