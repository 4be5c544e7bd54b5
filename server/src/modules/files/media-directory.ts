import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Settings } from '../../settings';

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

export async function removeMediaFiles(settings: Settings, fileIds: string[]): Promise<void> {
  for (const fileId of fileIds) await rm(getMediaPath(settings, fileId), { force: true });
}
