import { createStore, type StoreApi } from 'zustand/vanilla';
import { type FileArea, getDevice, type StoredFile } from '@/lib/device';
import { logFailure } from '@/lib/log';
import { defineSessionService, type Session } from '@/lib/session/session';
import { downloadFile, type FileReference } from './file-download';

const CACHE_BUDGET_BYTES = 500 * 1024 ** 2;

export interface FileCacheState {
  filesById: Record<string, StoredFile>;
  /** The completed fraction of each running download, by file id. */
  progress: Record<string, number | undefined>;
}

/** The account's files on this device, both cached and saved. */
interface FileCache {
  store: StoreApi<FileCacheState>;
  listFiles(): Promise<StoredFile[]>;
  /** Returns the stored file, downloading it first if necessary. A saved file stays saved. */
  saveFile(file: FileReference, area?: FileArea): Promise<StoredFile>;
  /** Also cancels the file's download. */
  removeFile(fileId: string): Promise<void>;
  /** Removes the oldest cached files until at most `maxBytes` of them remain. */
  evictFiles(maxBytes: number): Promise<void>;
}

interface Transfer {
  result: Promise<StoredFile>;
  abortController: AbortController;
}

function createFileCache(session: Session): FileCache {
  const { accountId } = session;
  const { fileStore } = getDevice();
  const store = createStore<FileCacheState>(() => ({ filesById: {}, progress: {} }));
  const transfersByFileId = new Map<string, Transfer>();
  const initialLoad = fileStore.listFiles(accountId).then(addFiles, logFailure('File listing'));
  session.signal.addEventListener('abort', () => {
    for (const { abortController } of transfersByFileId.values()) abortController.abort();
  });

  function addFiles(files: StoredFile[]): void {
    const addedFiles = Object.fromEntries(files.map((file) => [file.id, file]));
    store.setState(({ filesById }) => ({ filesById: { ...filesById, ...addedFiles } }));
  }

  async function listFiles(): Promise<StoredFile[]> {
    await initialLoad;
    return Object.values(store.getState().filesById);
  }

  function setProgress(fileId: string, fraction: number | undefined): void {
    store.setState(({ progress }) => ({ progress: { ...progress, [fileId]: fraction } }));
  }

  async function deleteFile(fileId: string): Promise<void> {
    await fileStore.removeFile(accountId, fileId);
    store.setState(({ filesById: { [fileId]: _deletedFile, ...filesById } }) => ({ filesById }));
  }

  async function evictFiles(maxBytes: number): Promise<void> {
    const cachedFiles = (await listFiles()).filter(
      ({ id, area }) => area === 'cached' && !transfersByFileId.has(id),
    );
    let totalBytes = 0;
    for (const file of cachedFiles.sort((a, b) => b.savedAtMs - a.savedAtMs)) {
      totalBytes += file.sizeBytes;
      if (totalBytes > maxBytes) await deleteFile(file.id);
    }
  }

  async function transferFile(file: FileReference, area: FileArea, signal: AbortSignal): Promise<StoredFile> {
    const cachedFile = store.getState().filesById[file.id];
    const onProgress = (fraction: number): void => setProgress(file.id, fraction);
    try {
      const storedFile = cachedFile
        ? await fileStore.moveToSavedArea(accountId, cachedFile)
        : await downloadFile(session, file, { area, signal, onProgress });
      addFiles([storedFile]);
      return storedFile;
    } finally {
      transfersByFileId.delete(file.id);
      setProgress(file.id, undefined);
    }
  }

  function startTransfer(file: FileReference, area: FileArea): Transfer {
    const abortController = new AbortController();
    if (session.signal.aborted) abortController.abort();
    const transfer = { result: transferFile(file, area, abortController.signal), abortController };
    transfersByFileId.set(file.id, transfer);
    return transfer;
  }

  async function saveFile(file: FileReference, area: FileArea = 'cached'): Promise<StoredFile> {
    await initialLoad;
    let storedFile = store.getState().filesById[file.id];
    // A running download may be to the cache, in which case a second transfer moves the file.
    while (!storedFile || (area === 'saved' && storedFile.area === 'cached')) {
      storedFile = await (transfersByFileId.get(file.id) ?? startTransfer(file, area)).result;
      if (area === 'cached') await evictFiles(CACHE_BUDGET_BYTES);
    }
    return storedFile;
  }

  async function removeFile(fileId: string): Promise<void> {
    await initialLoad;
    const transfer = transfersByFileId.get(fileId);
    transfer?.abortController.abort();
    await Promise.allSettled([transfer?.result]);
    await deleteFile(fileId);
  }

  return { store, listFiles, saveFile, removeFile, evictFiles };
}

export const getFileCache = defineSessionService(createFileCache);
