import type { Readable } from 'node:stream';
import { send } from '@fastify/send';
import type { Account } from '@sonbit/contract/auth';
import contentDisposition from 'content-disposition';
import { eq } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import { assertAccess } from '../../http/authorization';
import { commonErrors } from '../../http/common-errors';
import { getBearerToken } from '../../http/request-headers';
import { findSessionById, findSessionByToken, type Session } from '../auth/sessions';
import type { ServerModule } from '../server-module';
import { fileErrors } from './errors';
import { getRelativeMediaPath } from './media-directory';
import { getGenericFileName } from './store-file';
import { type FileRow, files } from './tables';
import { verifySignedQuery } from './urls';

const IDLE_TIMEOUT_MS = 60_000;

/** An attached file is readable only through the row that it belongs to, even for its uploader. */
export async function getReadableFile(
  context: AppContext,
  modules: readonly ServerModule[],
  account: Account,
  fileId: string,
): Promise<FileRow> {
  const [file] = await context.db.select().from(files).where(eq(files.id, fileId));
  if (!file) throw commonErrors.create('not_found');
  if (!file.isAttached && file.uploaderId === account.id) return file;
  for (const module of modules) {
    if (await module.canReadFile?.(context, account, fileId))
      return module.hidesFileNames ? { ...file, name: getGenericFileName(file.mime) } : file;
  }
  throw commonErrors.create('not_found');
}

async function findDownloadSession(
  context: AppContext,
  request: FastifyRequest,
  fileId: string,
): Promise<Session | undefined> {
  const token = getBearerToken(request);
  if (token) return findSessionByToken(context, token);
  const sessionId = verifySignedQuery(context, fileId, request.query);
  return sessionId ? findSessionById(context, sessionId) : undefined;
}

/** Accepts a bearer token or a signed URL. */
export async function authenticateDownload(
  context: AppContext,
  request: FastifyRequest,
  fileId: string,
): Promise<Account> {
  const session = await findDownloadSession(context, request, fileId);
  if (!session) throw commonErrors.create('unauthenticated');
  assertAccess(session.account, 'account');
  return session.account;
}

/** The default fallback name keeps Latin-1 letters, which Node corrupts in this header. */
function buildContentDisposition(fileName: string): string {
  return contentDisposition(fileName, { type: 'inline', fallback: fileName.replace(/\P{ASCII}/gu, '_') });
}

/** Closes the connection of a client that stops reading, which would otherwise hold `stream` open indefinitely. */
export function sendStream(reply: FastifyReply, stream: Readable): FastifyReply {
  reply.raw.setTimeout(IDLE_TIMEOUT_MS, () => reply.raw.destroy());
  return reply.send(stream);
}

export async function sendFile(
  { settings }: AppContext,
  file: FileRow,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { statusCode, headers, stream, type } = await send(reply.request.raw, getRelativeMediaPath(file.id), {
    root: settings.MEDIA_DIR,
    cacheControl: false,
    contentType: false,
  });
  if (statusCode === 404 || statusCode >= 500) throw new Error(`File ${file.id} is unreadable in MEDIA_DIR`);
  if (statusCode === 416) {
    reply.header('Content-Range', headers['Content-Range']);
    throw fileErrors.create('range_not_satisfiable', { sizeBytes: file.sizeBytes });
  }
  reply.code(statusCode).headers(headers).header('Cache-Control', 'private, no-store');
  if (type === 'file')
    reply.type(file.mime).header('Content-Disposition', buildContentDisposition(file.name));
  return sendStream(reply, stream);
}
