import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { AppContext } from '../../context';
import type { Settings } from '../../settings';

const STORAGE_ERROR_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG', 'EROFS', 'EACCES', 'EPERM', 'ENOTDIR', 'EIO'];

/** Whether a write failed because its directory is full, read-only or otherwise unusable. */
export function isStorageError(error: unknown): boolean {
  return STORAGE_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? '');
}

/** Relative to `MEDIA_DIR`. The two-character prefix keeps directories small. */
export function getRelativeMediaPath(fileId: string): string {
  return join(fileId.slice(0, 2), fileId);
}

export function getMediaPath(settings: Settings, fileId: string): string {
  return resolve(settings.MEDIA_DIR, getRelativeMediaPath(fileId));
}

/** Returns the path for `fileId`, with its directory created. */
export async function prepareMediaPath(settings: Settings, fileId: string): Promise<string> {
  const path = getMediaPath(settings, fileId);
  await mkdir(dirname(path), { recursive: true });
  return path;
}

/** Flushes the file to disk, so that it is as durable as its row. Returns its size in bytes. */
export async function flushFile(path: string): Promise<number> {
  const handle = await open(path, 'r+');
  try {
    await handle.sync();
    return (await handle.stat()).size;
  } finally {
    await handle.close();
  }
}

/**
 * Removes files whose rows are gone, and returns how many it removed. A failure is only logged, because the
 * caller's change has already committed. `prune` removes such a file later.
 */
export async function removeMediaFiles({ settings, logger }: AppContext, fileIds: string[]): Promise<number> {
  let removedCount = 0;
  for (const fileId of fileIds) {
    try {
      await rm(getMediaPath(settings, fileId), { force: true });
      removedCount += 1;
    } catch (error) {
      logger.error({ err: error, fileId }, 'media file not removed');
    }
  }
  return removedCount;
}
