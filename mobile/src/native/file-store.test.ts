import { File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { StorageFullError } from '@/lib/storage/account-storage';
import { nativeFileStore } from './file-store';

// expo-file-system ships an in-memory mock of its native module, which jest-expo loads.

function downloadFile(accountId, overrides = {}) {
  return nativeFileStore.downloadFile(accountId, {
    id: 'file-1',
    name: 'guide.pdf',
    url: 'https://api.example.com/files/file-1',
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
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

test('reports progress as a fraction', async () => {
  const onProgress = jest.fn();

  await downloadFile('account-1', { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('reports a download that failed on a full disk', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('Write failed'));
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0);

  await expect(downloadFile('account-1')).rejects.toBeInstanceOf(StorageFullError);
});

test('lists nothing after a download that left a partial file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    destination.write('%PDF');
    throw new Error('Connection reset');
  });

  await expect(downloadFile('account-1')).rejects.toThrow('Connection reset');

  expect(await nativeFileStore.listFiles('account-1')).toEqual([]);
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

test("removes every download and the pickers' copies", async () => {
  await downloadFile('account-1');
  const pickedFile = createPickedFile();

  await nativeFileStore.removeAllFiles();

  expect(await nativeFileStore.listFiles('account-1')).toEqual([]);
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
