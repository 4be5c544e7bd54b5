import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { FILE_FORMAT_NAMES, type FileMimeType, MAX_DOCUMENT_MEGABYTES } from '@sonbit/contract/files';
import { createTextSchema } from '@sonbit/contract/text';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import { InputFileError } from '../../import/file-source';
import { catchFileError } from '../../import/input-files';
import type { FieldPath, ImportRun, ImportSource } from '../../import/section';
import { getMediaPath, removeMediaFiles } from './media-directory';
import { countPdfPages } from './pdf-pages';
import { detectMimeType, normalizeFileName, storeFile } from './store-file';
import { type FileRow, files } from './tables';
import { validateVideo } from './video-metadata';

const MAX_MEGABYTES: Record<FileMimeType, number> = {
  'image/jpeg': MAX_DOCUMENT_MEGABYTES,
  'image/png': MAX_DOCUMENT_MEGABYTES,
  'application/pdf': MAX_DOCUMENT_MEGABYTES,
  'video/mp4': 1024,
};

/** A path relative to the YAML file or spreadsheet that has it. */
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

/** Returns the file's type, or throws if its format or size is not allowed. */
async function validateFile(path: string, allowedTypes: readonly FileMimeType[]): Promise<FileMimeType> {
  const mime = await detectMimeType(path, allowedTypes);
  if (!mime)
    throw new InputFileError(
      `The format must be ${allowedTypes.map((type) => FILE_FORMAT_NAMES[type]).join(' or ')}`,
    );
  if ((await stat(path)).size > MAX_MEGABYTES[mime] * 1024 ** 2)
    throw new InputFileError(`${FILE_FORMAT_NAMES[mime]} files may be at most ${MAX_MEGABYTES[mime]} MB`);
  if (mime === 'video/mp4') await validateVideo(path);
  return mime;
}

function rethrowAsFileError(error: unknown): never {
  throw error instanceof ApiError ? new InputFileError(error.message, { cause: error }) : error;
}

/** Reuses the row of an earlier import of the same bytes under the same name. */
async function findOrStoreFile(
  run: ImportRun,
  { source, path, allowedTypes }: FileReference,
): Promise<FileRow> {
  const inputFile = source.files.locateFile(path);
  const mime = await validateFile(inputFile.path, allowedTypes);
  const name = normalizeFileName(basename(inputFile.name), mime);
  const sourceHash = await hashFile(inputFile.path);
  const matchingFiles = await run.tx
    .select()
    .from(files)
    .where(and(eq(files.sourceHash, sourceHash), eq(files.name, name)));
  // A row has no bytes after an import with the wrong MEDIA_DIR, or a restore without the media.
  const storedFile = matchingFiles.find(({ id }) => existsSync(getMediaPath(run.settings, id)));
  if (storedFile) return storedFile;

  const pageCount = mime === 'application/pdf' ? await countPdfPages(inputFile.path) : null;
  const values = { name, mime, sourceHash, pageCount, isAttached: true, createdAt: run.now };
  const file = await storeFile(run.tx, run.settings, inputFile.path, values).catch(rethrowAsFileError);
  run.onRollback(() => removeMediaFiles(run.settings, [file.id]));
  return file;
}

/** Stores a file that an import row names. Reports an error and returns `undefined` if it is unusable. */
export async function importFile(run: ImportRun, reference: FileReference): Promise<FileRow | undefined> {
  const { source, fieldPath, path } = reference;
  run.reportProgress(`Reading ${path}`);
  const file = await catchFileError(
    () => findOrStoreFile(run, reference),
    (message) => run.reportError(source, fieldPath, `${path}: ${message}`),
  );
  if (file?.mime === 'application/pdf' && file.pageCount === null)
    run.reportWarning(
      source,
      fieldPath,
      `${path}: The PDF has a password or is damaged, so the app cannot show it`,
    );
  return file;
}

/** Returns a file id for `upsertRecords`: an omitted `path` keeps the stored file, and null removes it. */
export async function importOptionalFile(
  run: ImportRun,
  { path, ...reference }: Omit<FileReference, 'path'> & { path: string | null | undefined },
): Promise<string | null | undefined> {
  if (path === null || path === undefined) return path;
  return (await importFile(run, { ...reference, path }))?.id;
}
