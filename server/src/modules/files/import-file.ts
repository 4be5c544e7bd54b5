import { FILE_FORMAT_NAMES, type FileMimeType } from '@sonbit/contract/files';
import { createTextSchema } from '@sonbit/contract/text';
import type { Database } from '../../database/connection';
import { yieldToEventLoop } from '../../import/event-loop';
import { findTextFields } from '../../import/field-search';
import { InputFileError } from '../../import/file-source';
import { catchFileError } from '../../import/input-files';
import type { FieldPath, ImportRow, ImportRun, ImportSection, ImportSource } from '../../import/section';
import type { FileRow } from './tables';

/** A path relative to the YAML file or spreadsheet that has it. `stageMedia` finds fields by this schema. */
export const filePathSchema = createTextSchema({ min: 1, max: 1000 });

interface FileReference {
  source: ImportSource;
  /** The field of `source` that names the file. */
  fieldPath: FieldPath;
  path: string;
  allowedTypes: readonly FileMimeType[];
}

/** The row's import gets the same `InputFileError`, and reports it at the field. */
async function ignoreFileError(stage: () => Promise<unknown> | undefined): Promise<void> {
  try {
    await stage();
  } catch (error) {
    if (!(error instanceof InputFileError)) throw error;
  }
}

/** Stages every media file that the rows name, so that `importFile` has only a row to insert. */
export async function stageMedia(
  db: Database,
  { media, reportProgress }: Pick<ImportRun, 'media' | 'reportProgress'>,
  rowsBySection: Map<ImportSection, ImportRow<unknown>[]>,
): Promise<void> {
  for (const [{ rowSchema, stageRow }, rows] of rowsBySection) {
    for (const row of rows) {
      for (const { text: path, files } of findTextFields(row, rowSchema, filePathSchema)) {
        reportProgress(`Reading ${path}`);
        await ignoreFileError(() => media.stageFile(db, files.locateFile(path)));
      }
      await ignoreFileError(() => stageRow?.(db, media, row));
      await yieldToEventLoop();
    }
  }
}

async function findOrStoreFile(
  { media, tx }: ImportRun,
  { source, path, allowedTypes }: FileReference,
): Promise<FileRow> {
  const stagedFile = await media.stageFile(tx, source.files.locateFile(path));
  if (!stagedFile || !allowedTypes.includes(stagedFile.mime))
    throw new InputFileError(
      `The format must be ${allowedTypes.map((type) => FILE_FORMAT_NAMES[type]).join(' or ')}`,
    );
  return media.findOrInsertRow(tx, stagedFile);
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
