import { File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { nativeFileStore } from './file-store';

// expo-file-system ships an in-memory mock of its native module, which jest-expo loads.

function downloadChunk(fileId, { isContinuation = false } = {}) {
  return nativeFileStore.downloadChunk({
    fileId,
    isContinuation,
    url: `https://api.example.com/files/${fileId}`,
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
}

async function downloadFile(accountId, { id = 'file-1', name = 'guide.pdf', area = 'cached' } = {}) {
  await downloadChunk(id);
  return nativeFileStore.completeDownload(accountId, { id, name }, area);
}

/** The next download writes `text`, and then fails with `error` if one is given. */
function mockNextDownload(text, error?) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    destination.write(text);
    if (error) throw error;
  });
}

function createPickedFile() {
  const file = new File(Paths.cache, 'DocumentPicker', 'picked.pdf');
  file.create({ intermediates: true });
  file.write('%PDF-1.7');
  return file;
}

afterEach(() => nativeFileStore.removeAllFiles());

test('lists a download for its account only', async () => {
  const file = await downloadFile('account-1');

  expect(await nativeFileStore.listFiles('account-1')).toEqual([file]);
  expect(await nativeFileStore.listFiles('account-2')).toEqual([]);
});

test('stores downloads where no cloud backup reads them', async () => {
  const { uri } = await downloadFile('account-1');

  expect(uri).toContain(Platform.OS === 'ios' ? Paths.cache.uri : Paths.document.uri);
});

test('stores saved files where the system does not purge them', async () => {
  const { uri } = await downloadFile('account-1', { area: 'saved' });

  expect(uri).toContain(Paths.document.uri);
});

test('moves a cached file to the saved area under its name', async () => {
  await nativeFileStore.moveToSavedArea(
    'account-1',
    await downloadFile('account-1', { name: '감염 관리.pdf' }),
  );

  const [file, ...otherFiles] = await nativeFileStore.listFiles('account-1');
  expect([file.area, new File(file.uri).name, otherFiles]).toEqual(['saved', '감염 관리.pdf', []]);
});

test('joins the chunks that arrived whole', async () => {
  mockNextDownload('first ');
  await downloadChunk('file-1');
  mockNextDownload('sec', new Error('Connection reset'));
  await expect(downloadChunk('file-1', { isContinuation: true })).rejects.toThrow('Connection reset');
  mockNextDownload('second');
  await downloadChunk('file-1', { isContinuation: true });

  const { uri } = await nativeFileStore.completeDownload(
    'account-1',
    { id: 'file-1', name: 'a.mp4' },
    'saved',
  );

  expect(await new File(uri).text()).toBe('first second');
});

test('does not list a partial file', async () => {
  await downloadChunk('file-1');

  expect(await nativeFileStore.listFiles('account-1')).toEqual([]);
});

test('removes a partial file', async () => {
  await downloadChunk('file-1');

  await nativeFileStore.removeFile('account-1', 'file-1');

  expect(await nativeFileStore.getPartialSize('file-1')).toBe(0);
});

test('replaces a value, and lists it under its key', async () => {
  const { keyValueStore } = nativeFileStore;
  await keyValueStore.setItem('account-1/item/a', 'old');
  await keyValueStore.setItem('account-1/item/a', '새 값');

  expect(await keyValueStore.multiGet(await keyValueStore.getAllKeys())).toEqual([
    ['account-1/item/a', '새 값'],
  ]);
});

test.each([
  ['Korean and spaces', '감염 관리.pdf', '감염 관리.pdf'],
  ['path separators', '../../token.pdf', '_._.._token.pdf'],
  ['only dots', '..', '_.'],
  ['URI delimiters', '[100%] #1?.pdf', '_100__ _1_.pdf'],
  ['more than 255 bytes', `${'가'.repeat(200)}.pdf`, `${'가'.repeat(56)}.pdf`],
])("stores a name with %s inside the file's directory", async (_, name, expectedName) => {
  const { uri } = await downloadFile('account-1', { name });

  expect(decodeURIComponent(uri).split('/').slice(-3)).toEqual(['account-1', 'file-1', expectedName]);
});

test('reads only the requested byte range', async () => {
  const file = await downloadFile('account-1');

  await nativeFileStore.readBase64(file, { offset: 4, length: 8 });

  expect(readAsStringAsync).toHaveBeenCalledWith(file.uri, { encoding: 'base64', position: 4, length: 8 });
});

test('removes one file and keeps the others', async () => {
  await downloadFile('account-1', { id: 'file-1' });
  const keptFile = await downloadFile('account-1', { id: 'file-2' });

  await nativeFileStore.removeFile('account-1', 'file-1');

  expect(await nativeFileStore.listFiles('account-1')).toEqual([keptFile]);
});

test("removes both areas, the values and the pickers' copies", async () => {
  await downloadFile('account-1');
  await downloadFile('account-1', { id: 'file-2', area: 'saved' });
  await nativeFileStore.keyValueStore.setItem('account-1/item/a', '{}');
  const pickedFile = createPickedFile();

  await nativeFileStore.removeAllFiles();

  expect(await nativeFileStore.listFiles('account-1')).toEqual([]);
  expect(await nativeFileStore.keyValueStore.getAllKeys()).toEqual([]);
  expect(pickedFile.exists).toBe(false);
});

test('creates an upload form that React Native streams from disk', async () => {
  const { uri } = createPickedFile();

  const { form, sizeBytes } = await nativeFileStore.createUploadForm({
    uri,
    name: '면허증.pdf',
    mime: 'application/pdf',
  });

  expect(sizeBytes).toBe(8);
  expect(form.getParts()).toMatchObject([
    { fieldName: 'file', uri, name: '면허증.pdf', headers: { 'content-type': 'application/pdf' } },
  ]);
});
