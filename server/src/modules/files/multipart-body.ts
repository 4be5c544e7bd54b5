import { writeFile } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES } from '@sonbit/contract/files';
import type { FastifyRequest } from 'fastify';
import { fileErrors } from './errors';

// Some clients report an early response as a network error, so an oversized body of up to this length is
// read to its end before it is rejected. A longer one, or one of unknown length, is rejected at once.
const MAX_AWAITED_BODY_BYTES = 3 * MAX_UPLOAD_BYTES;

/** A file-system error has `syscall` and is the server's fault. Any other comes from a malformed body. */
function rejectMalformedBody(error: NodeJS.ErrnoException): never {
  throw error.syscall ? error : fileErrors.create('file_missing');
}

/** React Native's FormData percent-encodes the name. Other clients can send a literal percent sign. */
function decodeFileName(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch (error) {
    if (error instanceof URIError) return name;
    throw error;
  }
}

/** Streams the multipart field "file" to `path`, and returns its file name. */
export async function writeFilePart(request: FastifyRequest, path: string): Promise<string> {
  const contentLength = request.headers['content-length'];
  if (Number(contentLength) > MAX_AWAITED_BODY_BYTES) throw fileErrors.create('file_too_large');
  // The parser would wait forever on a request that was aborted before this point.
  if (request.raw.destroyed) throw fileErrors.create('file_missing');

  try {
    const part = await request.file().catch(rejectMalformedBody);
    if (part?.fieldname !== 'file') throw fileErrors.create('file_missing');
    const { file, filename = '' } = part;
    if (!contentLength) file.once('limit', () => file.destroy());
    await writeFile(path, file).catch((error) => {
      if (!file.truncated) rejectMalformedBody(error);
    });
    // The parser cuts an oversized file at the limit without raising an error.
    if (file.truncated) throw fileErrors.create('file_too_large');
    return decodeFileName(filename);
  } finally {
    // Discards the unread remainder, which would block a client that is still sending.
    request.raw.unpipe().resume();
  }
}
