import { existsSync, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { idSchema } from '@sonbit/contract/common';
import { subHours } from 'date-fns/subHours';
import { and, lte, not, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { ADVISORY_LOCKS } from '../../database/connection';
import type { Settings } from '../../settings';
import { getMediaPath, removeMediaFiles } from './media-directory';
import { files } from './tables';

const GRACE_PERIOD_HOURS = 24;
const PREFIX_DIRECTORY_NAME = /^[0-9a-f]{2}$/;

/** Returns the number of uploads deleted. */
export async function pruneUnattachedUploads({ db, clock, settings }: AppContext): Promise<number> {
  const deletedRows = await db
    .delete(files)
    .where(and(not(files.isAttached), lte(files.createdAt, subHours(clock.now(), GRACE_PERIOD_HOURS))))
    .returning({ id: files.id });
  await removeMediaFiles(
    settings,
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
export async function pruneOrphanedMedia({ db, clock, settings }: AppContext): Promise<number> {
  const mediaFileIds = await listMediaFileIds(settings);
  const storedRows = await db.transaction(async (tx) => {
    // A running import has written files whose rows are not yet committed.
    await tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.import})`);
    return tx.select({ id: files.id }).from(files);
  });
  // With the wrong database, or one that is not yet restored, every file would count as orphaned.
  if (storedRows.length === 0) return 0;

  const storedIds = new Set(storedRows.map(({ id }) => id));
  const cutoff = subHours(clock.now(), GRACE_PERIOD_HOURS);
  const orphanedIds = mediaFileIds.filter((id) => {
    if (storedIds.has(id)) return false;
    // An upload in progress has no row either, and its temporary file can disappear at any time.
    const stats = statSync(getMediaPath(settings, id), { throwIfNoEntry: false });
    return stats !== undefined && stats.mtime <= cutoff;
  });
  await removeMediaFiles(settings, orphanedIds);
  return orphanedIds.length;
}
