import { create as createAxios } from 'axios';
import type { FileArea, FileStore, StoredFile } from '@/lib/device';
import { StorageFullError } from '@/lib/storage/account-storage';
import type { KeyValueStore } from '@/lib/storage/storage-area';

const CACHE_NAME = 'files';
const PARTIAL_PATH_PREFIX = '/partial/';
const VALUE_PATH_PREFIX = '/values/';

async function listPaths(prefix: string): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests.map(({ url }) => new URL(url).pathname).filter((path) => path.startsWith(prefix));
}

async function readEntry(path: string): Promise<Response | undefined> {
  return (await caches.open(CACHE_NAME)).match(path);
}

async function writeEntry(path: string, response: Response): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(path, response).catch((cause: Error) => {
    throw cause.name === 'QuotaExceededError'
      ? new StorageFullError(`No quota left for ${path}`, { cause })
      : cause;
  });
}

async function removeEntry(path: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).delete(path);
}

async function toStoredFile(id: string, response: Response): Promise<StoredFile> {
  const blob = await response.blob();
  return {
    id,
    area: response.headers.get('Area') === 'saved' ? 'saved' : 'cached',
    uri: URL.createObjectURL(blob),
    sizeBytes: blob.size,
    savedAtMs: Number(response.headers.get('Saved-At')),
  };
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A partial file is one entry per chunk, which Cache Storage lists in insertion order. */
function listChunkPaths(fileId: string): Promise<string[]> {
  return listPaths(`${PARTIAL_PATH_PREFIX}${fileId}/`);
}

async function readPartialBlob(fileId: string): Promise<Blob> {
  const chunks: Blob[] = [];
  for (const path of await listChunkPaths(fileId)) {
    const response = await readEntry(path);
    if (response) chunks.push(await response.blob());
  }
  return new Blob(chunks, { type: chunks[0]?.type ?? '' });
}

async function removePartialFile(fileId: string): Promise<void> {
  for (const path of await listChunkPaths(fileId)) await removeEntry(path);
}

async function storeBlob(
  accountId: string,
  { id, area }: { id: string; area: FileArea },
  blob: Blob,
): Promise<StoredFile> {
  const response = new Response(blob, {
    headers: { 'Content-Type': blob.type, 'Saved-At': String(Date.now()), Area: area },
  });
  await writeEntry(`/${accountId}/${id}`, response.clone());
  return toStoredFile(id, response);
}

async function readValue(key: string): Promise<string | null> {
  return (await readEntry(VALUE_PATH_PREFIX + key))?.text() ?? null;
}

const keyValueStore: KeyValueStore = {
  getAllKeys: async () =>
    (await listPaths(VALUE_PATH_PREFIX)).map((path) => path.slice(VALUE_PATH_PREFIX.length)),
  getItem: readValue,
  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await readValue(key)] as const)),
  setItem: (key, value) => writeEntry(VALUE_PATH_PREFIX + key, new Response(value)),
  async multiRemove(keys) {
    for (const key of keys) await removeEntry(VALUE_PATH_PREFIX + key);
  },
};

/** Keeps files in the browser's Cache Storage, under `/<accountId>/<fileId>`. */
export const browserFileStore: FileStore = {
  async createUploadForm({ uri, name }) {
    const blob = await readBlob(uri);
    const form = new FormData();
    form.append('file', blob, name);
    return { form, sizeBytes: blob.size };
  },

  async listFiles(accountId) {
    const prefix = `/${accountId}/`;
    const files: StoredFile[] = [];
    for (const path of await listPaths(prefix)) {
      const response = await readEntry(path);
      if (response) files.push(await toStoredFile(path.slice(prefix.length), response));
    }
    return files;
  },

  async getFreeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  getPartialSize: async (fileId) => (await readPartialBlob(fileId)).size,

  async downloadChunk({ fileId, isContinuation, url, headers, signal, onProgress }) {
    const { data } = await createAxios().get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded, total = 0 }) => onProgress({ bytesWritten: loaded, totalBytes: total }),
    });
    if (!isContinuation) await removePartialFile(fileId);
    await writeEntry(`${PARTIAL_PATH_PREFIX}${fileId}/${crypto.randomUUID()}`, new Response(data));
  },

  async completeDownload(accountId, { id }, area) {
    if ((await listChunkPaths(id)).length === 0) throw new Error(`File ${id} has no partial file`);
    const file = await storeBlob(accountId, { id, area }, await readPartialBlob(id));
    await removePartialFile(id);
    return file;
  },

  moveToSavedArea: async (accountId, { id, uri }) =>
    storeBlob(accountId, { id, area: 'saved' }, await readBlob(uri)),

  async readBase64({ uri }, { offset, length }) {
    const reader = new FileReader();
    reader.readAsDataURL((await readBlob(uri)).slice(offset, offset + length));
    await new Promise((onload, onerror) => Object.assign(reader, { onload, onerror }));
    return String(reader.result).replace(/^[^,]*,/, '');
  },

  async shareFile({ uri }, { name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  async removeFile(accountId, fileId) {
    await removeEntry(`/${accountId}/${fileId}`);
    await removePartialFile(fileId);
  },

  async removeAllFiles() {
    await caches.delete(CACHE_NAME);
  },

  keyValueStore,
};
