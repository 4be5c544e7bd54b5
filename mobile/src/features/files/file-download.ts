import { getFilePath } from '@sonbit/contract/files';
import { t } from 'i18next';
import { RequestError } from '@/lib/api/request-error';
import { runWithStallTimeout } from '@/lib/api/stall-timeout';
import { isDeviceOnline } from '@/lib/connectivity';
import { type FileArea, getDevice, type StoredFile } from '@/lib/device';
import { LocalizedError } from '@/lib/error-message';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import { StorageFullError } from '@/lib/storage/account-storage';

/** The most that a lost connection costs, and the most of a file that is ever in memory. */
export const CHUNK_BYTES = 4 * 1024 ** 2;

export interface FileReference {
  id: string;
  name: string;
  /** A file of known size is downloaded in chunks, and continues after an interruption. */
  sizeBytes?: number;
}

interface DownloadOptions {
  area: FileArea;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export class NoSpaceError extends LocalizedError {}

async function toDownloadError(error: unknown): Promise<Error> {
  // The phone's file system reports a full disk only in the text of its error.
  const isDiskFull =
    error instanceof StorageFullError || (await getDevice().fileStore.getFreeBytes()) < CHUNK_BYTES;
  return isDiskFull ? new NoSpaceError(t('files.noSpace')) : new RequestError('network');
}

function downloadChunk(
  { api }: Session,
  { id, sizeBytes = 0 }: FileReference,
  offset: number,
  options: DownloadOptions,
): Promise<void> {
  const rangeHeader = sizeBytes > CHUNK_BYTES && { Range: `bytes=${offset}-${offset + CHUNK_BYTES - 1}` };
  return runWithStallTimeout(options.signal, async (signal, reportActivity) => {
    try {
      await getDevice().fileStore.downloadChunk({
        fileId: id,
        isContinuation: offset > 0,
        // The URL is built from the id, so the token can only go to the API's own origin.
        url: api.baseUrl + getFilePath(id),
        headers: { ...api.authHeaders, ...rangeHeader },
        signal,
        onProgress({ bytesWritten, totalBytes }) {
          reportActivity();
          const fileBytes = sizeBytes || totalBytes;
          if (fileBytes > 0) options.onProgress((offset + bytesWritten) / fileBytes);
        },
      });
    } catch (error) {
      if (!signal.aborted) logFailure(`Download of file ${id}`)(error);
      throw await toDownloadError(error);
    }
  });
}

/** Continues from the bytes that an earlier attempt left on disk. */
export async function downloadFile(
  session: Session,
  file: FileReference,
  options: DownloadOptions,
): Promise<StoredFile> {
  if (!isDeviceOnline()) throw new RequestError('offline');
  const { fileStore } = getDevice();
  const { id, sizeBytes = 0 } = file;
  const partialSize = await fileStore.getPartialSize(id);
  let offset = sizeBytes > CHUNK_BYTES && partialSize < sizeBytes ? partialSize : 0;
  options.onProgress(offset > 0 ? offset / sizeBytes : 0);
  do {
    await downloadChunk(session, file, offset, options);
    const expectedSize = Math.min(offset + CHUNK_BYTES, sizeBytes);
    offset = await fileStore.getPartialSize(id);
    // A proxy may answer a range with the whole file. Any other size is not this file, as from a captive portal.
    if (sizeBytes > 0 && offset !== expectedSize && offset !== sizeBytes) {
      await fileStore.removeFile(session.accountId, id);
      throw new RequestError('invalid_response');
    }
  } while (offset < sizeBytes);
  return fileStore.completeDownload(session.accountId, file, options.area);
}
