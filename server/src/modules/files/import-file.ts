import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { FILE_FORMAT_NAMES, type FileMimeType } from '@sonbit/contract/files';
import { createTextSchema } from '@sonbit/contract/text';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import type { FieldPath, ImportRun, ImportSource } from '../../import/section';
import { removeMediaFiles } from './media-directory';
import { countPdfPages } from './pdf-pages';
import { detectMimeType, normalizeFileName, storeFile } from './store-file';
import { type FileRow, files } from './tables';

const MAX_MEGABYTES: Record<FileMimeType, number> = {
  'image/jpeg': 50,
  'image/png': 50,
  'application/pdf': 50,
  'video/mp4': 1024,
};

/** A path relative to the import file. */
export const filePathSchema = createTextSchema({ min: 1, max: 1000 });

interface FileReference {
  source: ImportSource;
  /** The field of `source` that names the file. */
  fieldPath: FieldPath;
  path: string;
  allowedTypes: readonly FileMimeType[];
}

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex');
}

/** Stores a file that an import row names. Reports an error and returns `undefined` if it is unusable. */
export async function importFile(
  run: ImportRun,
  { source, fieldPath, path, allowedTypes }: FileReference,
): Promise<FileRow | undefined> {
  function reportError(message: string): undefined {
    run.reportError(source, fieldPath, `${path}: ${message}`);
  }

  // A name typed in NFC also matches a file copied from macOS, whose name is NFD.
  const absolutePath = [path, path.normalize('NFC'), path.normalize('NFD')]
    .map((variant) => resolve(source.directory, variant))
    .find(existsSync);
  const stats = absolutePath ? await stat(absolutePath) : undefined;
  if (!absolutePath || !stats?.isFile()) return reportError('File not found');
  const mime = await detectMimeType(absolutePath, allowedTypes);
  if (!mime)
    return reportError(
      `The format must be ${allowedTypes.map((type) => FILE_FORMAT_NAMES[type]).join(' or ')}`,
    );
  if (stats.size > MAX_MEGABYTES[mime] * 1024 ** 2)
    return reportError(`A ${FILE_FORMAT_NAMES[mime]} file may be at most ${MAX_MEGABYTES[mime]} MB`);

  const name = normalizeFileName(basename(path), mime);
  const sourceHash = await hashFile(absolutePath);
  const [storedFile] = await run.tx
    .select()
    .from(files)
    .where(and(eq(files.sourceHash, sourceHash), eq(files.name, name)));
  if (storedFile) return storedFile;

  const pageCount = mime === 'application/pdf' ? await countPdfPages(absolutePath) : null;
  try {
    const file = await storeFile(run.tx, run.settings, absolutePath, {
      name,
      mime,
      sourceHash,
      pageCount,
      isAttached: true,
      createdAt: run.now,
    });
    run.onRollback(() => removeMediaFiles(run.settings, [file.id]));
    return file;
  } catch (error) {
    if (error instanceof ApiError) return reportError(error.message);
    throw error;
  }
}

/** Returns a file id for `upsertRecords`: an omitted `path` keeps the stored file, and null removes it. */
export async function importOptionalFile(
  run: ImportRun,
  { path, ...reference }: Omit<FileReference, 'path'> & { path: string | null | undefined },
): Promise<string | null | undefined> {
  if (path === null || path === undefined) return path;
  return (await importFile(run, { ...reference, path }))?.id;
}
