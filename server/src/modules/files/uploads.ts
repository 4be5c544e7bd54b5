import { randomUUID } from 'node:crypto';
import type { Account } from '@sonbit/contract/auth';
import { UPLOAD_MIME_TYPES } from '@sonbit/contract/files';
import { and, eq, not, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import { UnconfirmedCommitError } from '../../database/errors';
import { getOnlyRow, lockKey } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { fileErrors } from './errors';
import { isStorageError, prepareMediaPath, removeMediaFiles } from './media-directory';
import { writeFilePart } from './multipart-body';
import { detectMimeType, normalizeFileName, writeMediaFile } from './store-file';
import { type FileRow, files } from './tables';
import { assertWithinQuota, enqueueUpload } from './upload-quota';

export function isUnattachedUploadOf(accountId: string): SQL | undefined {
  return and(eq(files.uploaderId, accountId), not(files.isAttached));
}

/** Inserts the row of a written media file, or removes the file. */
async function insertUpload(
  context: AppContext,
  account: Account,
  upload: Pick<FileRow, 'id' | 'name' | 'mime' | 'sizeBytes' | 'createdAt'>,
): Promise<FileRow> {
  const values = { ...upload, uploaderId: account.id, isAttached: false };
  try {
    return await context.db.transaction(async (tx) => {
      await lockKey(tx, `uploads:${account.id}`);
      await assertWithinQuota(tx, account, upload);
      return getOnlyRow(await tx.insert(files).values(values).returning());
    });
  } catch (error) {
    if (!(error instanceof UnconfirmedCommitError)) await removeMediaFiles(context, [upload.id]);
    throw error;
  }
}

async function storeUpload(context: AppContext, account: Account, request: FastifyRequest): Promise<FileRow> {
  const createdAt = context.clock.now();
  // An account that has no room left is refused before its body is written.
  await assertWithinQuota(context.db, account, { sizeBytes: 1, createdAt });

  const temporaryId = randomUUID();
  const temporaryPath = await prepareMediaPath(context.settings, temporaryId);
  try {
    const fileName = await writeFilePart(request, temporaryPath);
    const mime = await detectMimeType(temporaryPath, UPLOAD_MIME_TYPES);
    if (!mime) throw fileErrors.create('unsupported_format');
    const mediaFile = await writeMediaFile(context, temporaryPath, mime);
    const name = normalizeFileName(fileName, mime);
    return await insertUpload(context, account, { ...mediaFile, name, mime, createdAt });
  } finally {
    await removeMediaFiles(context, [temporaryId]);
  }
}

export async function receiveUpload(
  context: AppContext,
  account: Account,
  request: FastifyRequest,
): Promise<FileRow> {
  try {
    return await enqueueUpload(account.id, () => storeUpload(context, account, request));
  } catch (error) {
    if (!isStorageError(error)) throw error;
    request.log.error({ err: error }, 'MEDIA_DIR is full or not writable');
    throw fileErrors.create('storage_unavailable');
  }
}

export async function discardUpload(context: AppContext, accountId: string, fileId: string): Promise<void> {
  const [deleted] = await context.db
    .delete(files)
    .where(and(eq(files.id, fileId), isUnattachedUploadOf(accountId)))
    .returning();
  await removeMediaFiles(context, [requireFound(deleted).id]);
}
