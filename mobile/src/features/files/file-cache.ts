import { getFilePath } from '@sonbit/contract/files';
import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { RequestError } from '@/lib/api/request-error';
import { runWithStallTimeout } from '@/lib/api/stall-timeout';
import { isDeviceOnline } from '@/lib/connectivity';
import { getDevice, type StoredFile } from '@/lib/device';
import { LocalizedError } from '@/lib/error-message';
import { logFailure } from '@/lib/log';
import { defineSessionService, type Session } from '@/lib/session/session';
import { StorageFullError } from '@/lib/storage/account-storage';

const BUDGET_BYTES = 500 * 1024 ** 2;

export interface FileReference {
  id: string;
  name: string;
}

interface FileCacheState {
  files: StoredFile[];
  /** The completed fraction of each running download, by file id. */
  progress: Record<string, number | undefined>;
}

interface FileCache {
  store: StoreApi<FileCacheState>;
  listFiles(): Promise<StoredFile[]>;
  /** Returns the stored file, downloading it first if necessary. */
  saveFile(file: FileReference): Promise<StoredFile>;
  removeFile(fileId: string): Promise<void>;
  removeAllFiles(): Promise<void>;
}

function createFileCache({ accountId, api, signal: sessionSignal }: Session): FileCache {
  const { fileStore } = getDevice();
  const store = createStore<FileCacheState>(() => ({ files: [], progress: {} }));
  const runningDownloads = new Map<string, Promise<StoredFile>>();
  const initialLoad = fileStore
    .listFiles(accountId)
    .then((files) => store.setState({ files }), logFailure('File listing'));

  async function listFiles(): Promise<StoredFile[]> {
    await initialLoad;
    return store.getState().files;
  }

  function setProgress(fileId: string, fraction: number | undefined): void {
    store.setState(({ progress }) => ({ progress: { ...progress, [fileId]: fraction } }));
  }

  async function removeFile(fileId: string): Promise<void> {
    await initialLoad;
    await fileStore.removeFile(accountId, fileId);
    store.setState(({ files }) => ({ files: files.filter(({ id }) => id !== fileId) }));
  }

  async function evictOldestFiles(): Promise<void> {
    let totalBytes = 0;
    for (const file of [...store.getState().files].sort((a, b) => b.savedAtMs - a.savedAtMs)) {
      totalBytes += file.sizeBytes;
      if (totalBytes > BUDGET_BYTES) await removeFile(file.id);
    }
  }

  async function downloadFile({ id, name }: FileReference): Promise<StoredFile> {
    if (!isDeviceOnline()) throw new RequestError('offline');
    setProgress(id, 0);
    // The URL is built from the id, so the token can only go to the API's own origin.
    const request = { id, name, url: api.baseUrl + getFilePath(id), headers: api.authHeaders };
    const file = await runWithStallTimeout(sessionSignal, (signal, reportActivity) => {
      function onProgress(fraction: number): void {
        reportActivity();
        setProgress(id, fraction);
      }
      return fileStore.downloadFile(accountId, { ...request, signal, onProgress }).catch((error: unknown) => {
        logFailure(`Download of file ${id}`)(error);
        throw error instanceof StorageFullError
          ? new LocalizedError(t('files.noSpace'))
          : new RequestError('network');
      });
    });
    store.setState(({ files }) => ({ files: [...files, file] }));
    await evictOldestFiles();
    return file;
  }

  return {
    store,
    listFiles,
    removeFile,
    async saveFile(file) {
      const existing = (await listFiles()).find(({ id }) => id === file.id) ?? runningDownloads.get(file.id);
      if (existing) return existing;
      const download = downloadFile(file).finally(() => {
        runningDownloads.delete(file.id);
        setProgress(file.id, undefined);
      });
      runningDownloads.set(file.id, download);
      return download;
    },
    async removeAllFiles() {
      for (const { id } of await listFiles()) await removeFile(id);
    },
  };
}

export const getFileCache = defineSessionService(createFileCache);
