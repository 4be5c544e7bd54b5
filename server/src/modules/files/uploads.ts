import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { unescape as decodePercentEscapes } from 'node:querystring';
import { pipeline } from 'node:stream/promises';
import { UPLOAD_MIME_TYPES } from '@sonbit/contract/files';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import { requireFound } from '../../http/common-errors';
import { fileErrors } from './errors';
import { prepareMediaPath, removeMediaFiles } from './media-directory';
import { detectMimeType, normalizeFileName, storeFile } from './store-file';
import { type FileRow, files } from './tables';

const MAX_UNATTACHED_UPLOADS_PER_DAY = 200;

export function isUnattachedUploadOf(accountId: string): SQL | undefined {
  return and(eq(files.uploaderId, accountId), not(files.isAttached));
}

/** A file-system error has `syscall` and is the server's fault. Any other comes from a malformed body. */
function rejectMalformedBody(error: NodeJS.ErrnoException): never {
  throw error.syscall ? error : fileErrors.create('file_missing');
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
  const part = await request.file().catch(rejectMalformedBody);
  if (part?.fieldname !== 'file') throw fileErrors.create('file_missing');
  try {
    await pipeline(part.file, createWriteStream(temporaryPath)).catch(rejectMalformedBody);
    // The parser cuts an oversized file at the limit without raising an error.
    if (part.file.truncated) throw fileErrors.create('file_too_large');
    const mime = await detectMimeType(temporaryPath, UPLOAD_MIME_TYPES);
    if (!mime) throw fileErrors.create('unsupported_format');
    // React Native's FormData percent-encodes the file name.
    const name = normalizeFileName(decodePercentEscapes(part.filename ?? ''), mime);
    return await storeFile(db, settings, temporaryPath, {
      name,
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
