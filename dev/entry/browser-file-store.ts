import axios from 'axios';
import type { FileStore, StoredFile } from '@/lib/device';

const CACHE_NAME = 'files';

async function toStoredFile(id: string, response: Response): Promise<StoredFile> {
  const blob = await response.blob();
  return {
    id,
    uri: URL.createObjectURL(blob),
    sizeBytes: blob.size,
    savedAtMs: Number(response.headers.get('Saved-At')),
  };
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps files in the browser's Cache Storage, under `/<accountId>/<fileId>`. */
export const browserFileStore: FileStore = {
  async createUploadForm({ uri, name }) {
    const blob = await readBlob(uri);
    const form = new FormData();
    form.append('file', blob, name);
    return { form, sizeBytes: blob.size };
  },

  async listFiles(accountId) {
    const cache = await caches.open(CACHE_NAME);
    const files: StoredFile[] = [];
    for (const request of await cache.keys()) {
      const [, ownerId, fileId] = new URL(request.url).pathname.split('/');
      const response = await cache.match(request);
      if (ownerId === accountId && fileId && response) files.push(await toStoredFile(fileId, response));
    }
    return files;
  },

  async downloadFile(accountId, { id, url, headers, signal, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    const response = new Response(data, {
      headers: { 'Content-Type': data.type, 'Saved-At': String(Date.now()) },
    });
    await (await caches.open(CACHE_NAME)).put(`/${accountId}/${id}`, response.clone());
    return toStoredFile(id, response);
  },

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
    await (await caches.open(CACHE_NAME)).delete(`/${accountId}/${fileId}`);
  },

  async removeAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
