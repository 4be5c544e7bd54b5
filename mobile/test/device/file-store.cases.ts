import type { FileStore } from '@/lib/device';
import { type DeviceCase, getSettledStatus } from './device-driver';
import { AUTHORIZATION, buildFileUrl } from './file-server';

const ACCOUNT_ID = 'account-1';
const FILE = { id: 'file-1', name: '감염 관리.pdf' };
const VALUE_KEY = 'account-1/item/a';

function downloadChunk(fileStore: FileStore, { body = 'content', isInterrupted = false, ...options } = {}) {
  return fileStore.downloadChunk({
    fileId: FILE.id,
    isContinuation: false,
    url: buildFileUrl({ body, isInterrupted }),
    headers: { Authorization: AUTHORIZATION },
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...options,
  });
}

async function downloadFile(fileStore: FileStore, { id = FILE.id, area = 'cached' } = {}) {
  await downloadChunk(fileStore, { fileId: id });
  return fileStore.completeDownload(ACCOUNT_ID, { ...FILE, id }, area);
}

async function listFiles(fileStore: FileStore) {
  return (await fileStore.listFiles(ACCOUNT_ID)).map(({ id, area, sizeBytes }) => ({ id, area, sizeBytes }));
}

const DOWNLOAD_CASES: DeviceCase[] = [
  {
    title: 'joins the chunks that arrived whole',
    async getActual({ device: { fileStore }, readFileText }) {
      await downloadChunk(fileStore, { body: 'first ' });
      await getSettledStatus(
        downloadChunk(fileStore, { body: 'sec', isContinuation: true, isInterrupted: true }),
      );
      await downloadChunk(fileStore, { body: 'second', isContinuation: true });
      return readFileText((await fileStore.completeDownload(ACCOUNT_ID, FILE, 'saved')).uri);
    },
    expected: 'first second',
  },
  {
    title: 'replaces the partial file with a chunk that is no continuation',
    async getActual({ device: { fileStore } }) {
      await downloadChunk(fileStore, { body: 'earlier' });
      await downloadChunk(fileStore, { body: 'new' });
      return fileStore.getPartialSize(FILE.id);
    },
    expected: 3,
  },
  {
    title: 'rejects an error response',
    getActual: ({ device: { fileStore } }) => getSettledStatus(downloadChunk(fileStore, { headers: {} })),
    expected: 'rejected',
  },
  {
    title: 'does not list a partial file',
    async getActual({ device: { fileStore } }) {
      await downloadChunk(fileStore);
      return listFiles(fileStore);
    },
    expected: [],
  },
  {
    title: 'removes one partial file and keeps the others',
    async getActual({ device: { fileStore } }) {
      await downloadChunk(fileStore, { fileId: 'file-1' });
      await downloadChunk(fileStore, { fileId: 'file-10' });
      await fileStore.removeFile(ACCOUNT_ID, 'file-1');
      return [await fileStore.getPartialSize('file-1'), await fileStore.getPartialSize('file-10')];
    },
    expected: [0, 7],
  },
  {
    title: 'refuses to complete a download whose partial file was removed',
    async getActual({ device: { fileStore } }) {
      await downloadChunk(fileStore);
      await fileStore.removeAllFiles();
      return getSettledStatus(fileStore.completeDownload(ACCOUNT_ID, FILE, 'saved'));
    },
    expected: 'rejected',
  },
];

const STORED_FILE_CASES: DeviceCase[] = [
  {
    title: 'lists a file for its account only',
    async getActual({ device: { fileStore } }) {
      await downloadFile(fileStore);
      return { own: await listFiles(fileStore), other: await fileStore.listFiles('account-2') };
    },
    expected: { own: [{ id: FILE.id, area: 'cached', sizeBytes: 7 }], other: [] },
  },
  ...['cached', 'saved'].map((area) => ({
    title: `lists a ${area} file once after it is moved to the saved area`,
    async getActual({ device: { fileStore } }) {
      await fileStore.moveToSavedArea(ACCOUNT_ID, await downloadFile(fileStore, { area }));
      return listFiles(fileStore);
    },
    expected: [{ id: FILE.id, area: 'saved', sizeBytes: 7 }],
  })),
  {
    title: 'reads a byte range as base64',
    getActual: async ({ device: { fileStore } }) =>
      fileStore.readBase64(await downloadFile(fileStore), { offset: 3, length: 3 }),
    expected: btoa('ten'),
  },
  {
    title: 'shares a moved file under its name',
    async getActual({ device: { fileStore }, getSharedFile }) {
      const file = await fileStore.moveToSavedArea(ACCOUNT_ID, await downloadFile(fileStore));
      await fileStore.shareFile(file, { name: FILE.name, mime: 'application/pdf' });
      return getSharedFile();
    },
    expected: { name: FILE.name, text: 'content' },
  },
  {
    title: 'removes one file and keeps the others',
    async getActual({ device: { fileStore } }) {
      await downloadFile(fileStore, { id: 'file-1', area: 'saved' });
      await downloadFile(fileStore, { id: 'file-2' });
      await fileStore.removeFile(ACCOUNT_ID, 'file-1');
      return listFiles(fileStore);
    },
    expected: [{ id: 'file-2', area: 'cached', sizeBytes: 7 }],
  },
  {
    title: 'removes both areas and the values',
    async getActual({ device: { fileStore } }) {
      await downloadFile(fileStore, { id: 'file-1' });
      await downloadFile(fileStore, { id: 'file-2', area: 'saved' });
      await fileStore.keyValueStore.setItem(VALUE_KEY, '{}');
      await fileStore.removeAllFiles();
      return { files: await listFiles(fileStore), keys: await fileStore.keyValueStore.getAllKeys() };
    },
    expected: { files: [], keys: [] },
  },
];

const VALUE_CASES: DeviceCase[] = [
  {
    title: 'replaces a value, and lists it under its key',
    async getActual({ device }) {
      const { keyValueStore } = device.fileStore;
      await keyValueStore.setItem(VALUE_KEY, 'old');
      await keyValueStore.setItem(VALUE_KEY, '새 값');
      return keyValueStore.multiGet(await keyValueStore.getAllKeys());
    },
    expected: [[VALUE_KEY, '새 값']],
  },
  {
    title: 'reads null once a value is removed',
    async getActual({ device }) {
      const { keyValueStore } = device.fileStore;
      await keyValueStore.setItem(VALUE_KEY, '{}');
      await keyValueStore.multiRemove([VALUE_KEY]);
      return keyValueStore.getItem(VALUE_KEY);
    },
    expected: null,
  },
];

export const FILE_STORE_CASES = [...DOWNLOAD_CASES, ...STORED_FILE_CASES, ...VALUE_CASES];
