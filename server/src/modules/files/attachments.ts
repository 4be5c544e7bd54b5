import { parseFileId } from '@sonbit/contract/files';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { fileErrors } from './errors';
import { removeMediaFiles } from './media-directory';
import { type FileRow, files } from './tables';
import { isUnattachedUploadOf } from './uploads';

/** Claims one of the account's own uploads. An upload attaches to one row only, so deleting it is safe. */
export async function attachUpload(
  tx: Executor,
  accountId: string,
  url: string,
  { requiresImage = false } = {},
): Promise<FileRow> {
  const fileId = parseFileId(url);
  if (!fileId) throw fileErrors.create('upload_not_found');
  const [file] = await tx
    .update(files)
    .set({ isAttached: true })
    .where(and(eq(files.id, fileId), isUnattachedUploadOf(accountId)))
    .returning();
  if (!file) throw fileErrors.create('upload_not_found');
  if (requiresImage && !file.mime.startsWith('image/')) throw fileErrors.create('image_required');
  return file;
}

/** A transaction in which `deleteFile` removes a file's row at the end, and its bytes after the commit. */
export async function runFileTransaction<Result>(
  context: AppContext,
  action: (tx: Executor, deleteFile: (fileId: string | null) => void) => Promise<Result>,
): Promise<Result> {
  const fileIds: string[] = [];
  const result = await context.db.transaction(async (tx) => {
    const actionResult = await action(tx, (fileId) => {
      if (fileId) fileIds.push(fileId);
    });
    if (fileIds.length > 0) await tx.delete(files).where(equalsAny(files.id, fileIds));
    return actionResult;
  });
  await removeMediaFiles(context, fileIds);
  return result;
}
