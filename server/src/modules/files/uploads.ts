import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { UPLOAD_MIME_TYPES } from '@sonbit/contract/files';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import { requireFound } from '../../http/common-errors';
import { fileErrors } from './errors';
import { prepareMediaPath, removeMediaFiles } from './media-directory';
import { writeFilePart } from './multipart-body';
import { detectMimeType, normalizeFileName, storeFile } from './store-file';
import { type FileRow, files } from './tables';

const MAX_UNATTACHED_UPLOADS_PER_DAY = 200;

export function isUnattachedUploadOf(accountId: string): SQL | undefined {
  return and(eq(files.uploaderId, accountId), not(files.isAttached));
}

export async function receiveUpload(
  { db, clock, settings }: AppContext,
  accountId: string,
  request: FastifyRequest,
): Promise<FileRow> {
  const now = clock.now();
  const unattachedCount = await db.$count(
    files,
    and(isUnattachedUploadOf(accountId), gt(files.createdAt, subHours(now, 24))),
  );
  if (unattachedCount >= MAX_UNATTACHED_UPLOADS_PER_DAY)
    throw fileErrors.create('too_many_uploads', { maximum: MAX_UNATTACHED_UPLOADS_PER_DAY });

  const temporaryPath = await prepareMediaPath(settings, randomUUID());
  try {
    const fileName = await writeFilePart(request, temporaryPath);
    const mime = await detectMimeType(temporaryPath, UPLOAD_MIME_TYPES);
    if (!mime) throw fileErrors.create('unsupported_format');
    return await storeFile(db, settings, temporaryPath, {
      name: normalizeFileName(fileName, mime),
      mime,
      uploaderId: accountId,
      isAttached: false,
      createdAt: now,
    });
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export async function discardUpload(
  { db, settings }: AppContext,
  accountId: string,
  fileId: string,
): Promise<void> {
  const [deleted] = await db
    .delete(files)
    .where(and(eq(files.id, fileId), isUnattachedUploadOf(accountId)))
    .returning();
  await removeMediaFiles(settings, [requireFound(deleted).id]);
}
