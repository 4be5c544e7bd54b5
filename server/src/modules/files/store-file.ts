import { randomUUID } from 'node:crypto';
import { chmod, copyFile, writeFile } from 'node:fs/promises';
import { FILE_FORMAT_NAMES, type FileMimeType } from '@sonbit/contract/files';
import { fileTypeFromFile } from 'file-type';
import type { AppContext } from '../../context';
import { normalizeImage } from './images';
import { flushFile, prepareMediaPath, removeMediaFiles } from './media-directory';
import type { FileRow } from './tables';

const MAX_NAME_LENGTH = 200;

/** Reads the type from the file's bytes. Returns `undefined` unless it is one of `allowedTypes`. */
export async function detectMimeType(
  path: string,
  allowedTypes: readonly FileMimeType[],
): Promise<FileMimeType | undefined> {
  const detected = await fileTypeFromFile(path);
  return allowedTypes.find((mime) => mime === detected?.mime);
}

/** Composes the decomposed names that macOS produces, and drops directories and control characters. */
export function normalizeFileName(name: string, mime: FileMimeType): string {
  const characters = Array.from(
    name
      .normalize('NFC')
      .replace(/[\p{Cc}\p{Cs}]/gu, '')
      .replace(/^.*[/\\]/s, '')
      .trim(),
  );
  return characters.slice(-MAX_NAME_LENGTH).join('') || getGenericFileName(mime);
}

export function getGenericFileName(mime: FileMimeType): string {
  return `file.${FILE_FORMAT_NAMES[mime].toLowerCase()}`;
}

/** Copies `sourcePath` into the media directory, for a row that the caller inserts. */
export async function writeMediaFile(
  context: AppContext,
  sourcePath: string,
  mime: FileMimeType,
): Promise<Pick<FileRow, 'id' | 'sizeBytes'>> {
  const id = randomUUID();
  const path = await prepareMediaPath(context.settings, id);
  try {
    if (mime.startsWith('image/')) await writeFile(path, await normalizeImage(sourcePath));
    else await copyFile(sourcePath, path);
    // A copy inherits the source's mode, which can be read-only.
    await chmod(path, 0o640);
    return { id, sizeBytes: await flushFile(path) };
  } catch (error) {
    await removeMediaFiles(context, [id]);
    throw error;
  }
}
