import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { nativeFileStore } from './file-store';

// expo-file-system ships an in-memory mock of its native module, which jest-expo loads.

async function downloadFile(accountId, { name = 'guide.pdf', area = 'cached' } = {}) {
  await nativeFileStore.downloadChunk({
    fileId: 'file-1',
    isContinuation: false,
    url: 'https://api.example.com/files/file-1',
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
  return nativeFileStore.completeDownload(accountId, { id: 'file-1', name }, area);
}

afterEach(() => nativeFileStore.removeAllFiles());

test('stores downloads where no cloud backup reads them', async () => {
  const { uri } = await downloadFile('account-1');

  expect(uri).toContain(Platform.OS === 'ios' ? Paths.cache.uri : Paths.document.uri);
});

test('stores saved files where the system does not purge them', async () => {
  const { uri } = await downloadFile('account-1', { area: 'saved' });

  expect(uri).toContain(Paths.document.uri);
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
