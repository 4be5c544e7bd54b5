import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import {
  FILE_FORMAT_NAMES,
  FILE_MIME_TYPES,
  type FileMimeType,
  MAX_DOCUMENT_MEGABYTES,
} from '@sonbit/contract/files';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { ApiError } from '../../http/api-error';
import { type InputFile, InputFileError } from '../../import/file-source';
import { normalizeImage } from './images';
import { getMediaPath, isStorageError, removeMediaFiles } from './media-directory';
import { countPdfPages, extractPageTexts } from './pdf-pages';
import { detectMimeType, normalizeFileName, writeMediaFile } from './store-file';
import { type FileRow, files } from './tables';
import { validateVideo } from './video-metadata';

const MAX_MEGABYTES: Record<FileMimeType, number> = {
  'image/jpeg': MAX_DOCUMENT_MEGABYTES,
  'image/png': MAX_DOCUMENT_MEGABYTES,
  'application/pdf': MAX_DOCUMENT_MEGABYTES,
  'video/mp4': 1024,
};

/** The values of a row whose bytes are ready. */
type StagedFile = typeof files.$inferInsert & { id: string; sourceHash: string };

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex');
}

async function validateFile(path: string, mime: FileMimeType): Promise<void> {
  if ((await stat(path)).size > MAX_MEGABYTES[mime] * 1024 ** 2)
    throw new InputFileError(`${FILE_FORMAT_NAMES[mime]} files may be at most ${MAX_MEGABYTES[mime]} MB`);
  if (mime === 'video/mp4') await validateVideo(path);
}

function rethrowAsFileError(error: NodeJS.ErrnoException): never {
  if (isStorageError(error))
    throw new InputFileError(`MEDIA_DIR is full or not writable (${error.code})`, { cause: error });
  throw error instanceof ApiError ? new InputFileError(error.message, { cause: error }) : error;
}

/** Finds the row of an import of the same bytes under the same name. */
async function findStoredFile(
  db: Executor,
  { settings }: AppContext,
  { name, sourceHash }: Pick<StagedFile, 'name' | 'sourceHash'>,
): Promise<FileRow | undefined> {
  const matchingFiles = await db
    .select()
    .from(files)
    .where(and(eq(files.sourceHash, sourceHash), eq(files.name, name)));
  // A row has no bytes after an import with the wrong MEDIA_DIR, or a restore without the media.
  return matchingFiles.find(({ id }) => existsSync(getMediaPath(settings, id)));
}

/** The media of one import. Checking, converting and copying are slow, so they run before its transaction. */
export class MediaStaging {
  private readonly stagedFilesByPath = new Map<string, Promise<StagedFile | undefined>>();
  private readonly pageTextsByPath = new Map<string, Promise<string[]>>();
  private readonly rowsByStagedFile = new Map<StagedFile, FileRow>();
  private readonly writtenIds: string[] = [];

  constructor(
    private readonly context: AppContext,
    private readonly options: { isDryRun: boolean },
  ) {}

  /** Does its work once per path. Returns `undefined` for an unknown format, and throws for an unusable file. */
  stageFile(db: Executor, inputFile: InputFile): Promise<StagedFile | undefined> {
    const stagedFile = this.stagedFilesByPath.get(inputFile.path) ?? this.prepareFile(db, inputFile);
    this.stagedFilesByPath.set(inputFile.path, stagedFile);
    return stagedFile;
  }

  /** Extracts the text of a PDF once per path. A dry run stores no text, so it gets no page. */
  async readPageTexts({ path }: InputFile): Promise<string[]> {
    if (this.options.isDryRun) return [];
    const pageTexts = this.pageTextsByPath.get(path) ?? extractPageTexts(path);
    this.pageTextsByPath.set(path, pageTexts);
    return pageTexts;
  }

  async findOrInsertRow(tx: Executor, stagedFile: StagedFile): Promise<FileRow> {
    const row =
      this.rowsByStagedFile.get(stagedFile) ??
      // Another import can have stored the same file since it was staged.
      (await findStoredFile(tx, this.context, stagedFile)) ??
      getOnlyRow(await tx.insert(files).values(stagedFile).returning());
    this.rowsByStagedFile.set(stagedFile, row);
    return row;
  }

  /** Removes the written files that cannot have a row. */
  async removeUnusedFiles({ isRolledBack }: { isRolledBack: boolean }): Promise<void> {
    const rowIds = new Set([...this.rowsByStagedFile.values()].map(({ id }) => id));
    const unusedIds = this.writtenIds.filter((id) => isRolledBack || !rowIds.has(id));
    await removeMediaFiles(this.context, unusedIds);
  }

  private async prepareFile(db: Executor, inputFile: InputFile): Promise<StagedFile | undefined> {
    const { path } = inputFile;
    const mime = await detectMimeType(path, FILE_MIME_TYPES);
    if (!mime) return undefined;
    await validateFile(path, mime);
    const identity = {
      name: normalizeFileName(basename(inputFile.name), mime),
      sourceHash: await hashFile(path),
    };
    const storedFile = await findStoredFile(db, this.context, identity);
    if (storedFile) return { ...storedFile, ...identity };

    const pageCount = mime === 'application/pdf' ? await countPdfPages(path) : null;
    const mediaFile = await this.writeFile(path, mime).catch(rethrowAsFileError);
    return {
      ...identity,
      ...mediaFile,
      mime,
      pageCount,
      isAttached: true,
      createdAt: this.context.clock.now(),
    };
  }

  private async writeFile(path: string, mime: FileMimeType): Promise<Pick<FileRow, 'id' | 'sizeBytes'>> {
    if (this.options.isDryRun) {
      // Only decoding shows whether a picture is damaged.
      if (mime.startsWith('image/')) await normalizeImage(path);
      return { id: randomUUID(), sizeBytes: (await stat(path)).size };
    }
    const mediaFile = await writeMediaFile(this.context, path, mime);
    this.writtenIds.push(mediaFile.id);
    return mediaFile;
  }
}
