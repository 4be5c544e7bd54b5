import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { MultipartFile } from '@fastify/multipart';
import { IMPORT_LIMITS } from '@sonbit/contract/admin';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import { ApiError } from '../../http/api-error';
import type { FileSource } from '../../import/file-source';
import { fileErrors } from '../../modules/files/errors';
import { filePathSchema } from '../../modules/files/import-file';
import { isStorageError, prepareMediaPath, removeMediaFiles } from '../../modules/files/media-directory';
import { importErrors } from './errors';
import { createUploadedFileSource, normalizeUploadName, type UploadedFiles } from './uploaded-files';

const MAX_BYTES = IMPORT_LIMITS.megabytes * 1024 ** 2;
// `ImportForm` applies the limits itself, because the parser has none for the total size.
const PARSER_OPTIONS = {
  preservePath: true,
  limits: { fileSize: Number.POSITIVE_INFINITY, parts: Number.POSITIVE_INFINITY, fields: 1, fieldSize: 1024 },
};

/** The files of one import request. They wait in `MEDIA_DIR`, where `prune` finds any that a crash leaves. */
export class ImportForm {
  private readonly uploadedFiles: UploadedFiles = new Map();
  private readonly temporaryIds: string[] = [];
  private readonly yamlNames: string[] = [];
  private receivedBytes = 0;

  constructor(private readonly context: AppContext) {}

  /** Streams the request's files to disk. Call `removeFiles` afterwards, even if this throws. */
  async receiveFiles(request: FastifyRequest): Promise<{ files: FileSource; filePaths: string[] }> {
    if (Number(request.headers['content-length']) > MAX_BYTES)
      throw importErrors.create('import_too_large', IMPORT_LIMITS);
    // The parser would wait forever on a request that was aborted before this point.
    if (request.raw.destroyed) throw importErrors.create('invalid_import_form');

    try {
      for await (const part of request.parts(PARSER_OPTIONS)) {
        if (part.type !== 'file') throw importErrors.create('invalid_import_form');
        // A browser sends a nameless, empty part for a file input in which nothing was chosen.
        if (part.filename) await this.writePart(part);
        else part.file.resume();
      }
    } catch (error) {
      throw this.translateError(error as NodeJS.ErrnoException);
    } finally {
      // Discards the unread remainder, which would block a client that is still sending.
      request.raw.unpipe().resume();
    }
    if (this.yamlNames.length !== 1) throw importErrors.create('invalid_import_form');
    return { files: createUploadedFileSource(this.uploadedFiles), filePaths: this.yamlNames };
  }

  async removeFiles(): Promise<void> {
    await removeMediaFiles(this.context, this.temporaryIds);
  }

  private async writePart({ fieldname, filename, file }: MultipartFile): Promise<void> {
    const name = normalizeUploadName(filename);
    if (!['import', 'files'].includes(fieldname) || !filePathSchema.safeParse(name).success)
      throw importErrors.create('invalid_import_form');
    if (this.uploadedFiles.has(name)) throw importErrors.create('duplicate_file_name', { name });
    // The YAML file comes on top of `fileCount`.
    if (this.uploadedFiles.size > IMPORT_LIMITS.fileCount)
      throw importErrors.create('import_too_large', IMPORT_LIMITS);

    const temporaryId = randomUUID();
    const path = await prepareMediaPath(this.context.settings, temporaryId);
    this.temporaryIds.push(temporaryId);
    this.uploadedFiles.set(name, path);
    if (fieldname === 'import') this.yamlNames.push(name);
    await writeFile(path, this.limitTotalBytes(file));
  }

  /** A chunked request has no `Content-Length` to check in advance. */
  private async *limitTotalBytes(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      this.receivedBytes += chunk.length;
      if (this.receivedBytes > MAX_BYTES) throw importErrors.create('import_too_large', IMPORT_LIMITS);
      yield chunk;
    }
  }

  /** A file-system error has `syscall` and is the server's fault. The parser's errors come from a malformed body. */
  private translateError(error: NodeJS.ErrnoException): Error {
    if (isStorageError(error)) {
      this.context.logger.error({ err: error }, 'MEDIA_DIR is full or not writable');
      return fileErrors.create('storage_unavailable');
    }
    return error instanceof ApiError || error.syscall ? error : importErrors.create('invalid_import_form');
  }
}
