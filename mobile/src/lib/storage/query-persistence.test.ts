import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueryClient } from '../api/api-provider';
import { persistQueries } from './query-persistence';
import { createStorageArea } from './storage-area';

// Three of these fit in the 2 MB budget, and four do not.
const TEXT_OF_600_KB = 'a'.repeat(600 * 1024);

/** Returns a new query client that holds what is stored, as after a relaunch. */
async function restoreClient(appVersion = '1.0.0') {
  const queryClient = createQueryClient();
  await persistQueries(
    queryClient,
    createStorageArea(AsyncStorage, 'cache/', new AbortController().signal),
    appVersion,
  );
  return queryClient;
}

async function listRestoredKeys(appVersion?: string) {
  const queries = (await restoreClient(appVersion)).getQueryCache().getAll();
  return queries.map(({ queryKey }) => queryKey[0]).sort();
}

beforeEach(() => AsyncStorage.clear());

test('evicts the least recently updated response when the budget is exceeded', async () => {
  const queryClient = await restoreClient();

  for (const key of ['a', 'b', 'c', 'a', 'd']) queryClient.setQueryData([key], TEXT_OF_600_KB);

  expect(await listRestoredKeys()).toEqual(['a', 'c', 'd']);
});

test('counts the responses of earlier launches toward the budget', async () => {
  const firstClient = await restoreClient();
  for (const key of ['a', 'b', 'c']) firstClient.setQueryData([key], TEXT_OF_600_KB);

  (await restoreClient()).setQueryData(['d'], TEXT_OF_600_KB);

  expect(await listRestoredKeys()).toEqual(['b', 'c', 'd']);
});

test('measures the budget in UTF-8 bytes, three per Korean syllable', async () => {
  const queryClient = await restoreClient();

  for (const key of ['a', 'b', 'c', 'd']) queryClient.setQueryData([key], '가'.repeat(200 * 1024));

  expect(await listRestoredKeys()).toEqual(['b', 'c', 'd']);
});

test('drops a response that grows past the entry limit, and evicts no other', async () => {
  const queryClient = await restoreClient();
  queryClient.setQueryData(['other'], TEXT_OF_600_KB);
  queryClient.setQueryData(['growing'], 'short');

  queryClient.setQueryData(['growing'], TEXT_OF_600_KB.repeat(3));

  expect(await listRestoredKeys()).toEqual(['other']);
});

test('stores only the first three pages of a list', async () => {
  (await restoreClient()).setQueryData(['list'], { pages: [1, 2, 3, 4], pageParams: ['a', 'b', 'c', 'd'] });

  expect((await restoreClient()).getQueryData(['list'])).toEqual({
    pages: [1, 2, 3],
    pageParams: ['a', 'b', 'c'],
  });
});

test('drops the responses of another app version', async () => {
  (await restoreClient('1.0.0')).setQueryData(['a'], 'text');

  expect(await listRestoredKeys('1.1.0')).toEqual([]);
});

test('never evicts the ID card', async () => {
  const queryClient = await restoreClient();
  queryClient.setQueryData(['/staff-card', {}], 'card');

  for (const key of ['a', 'b', 'c', 'd']) queryClient.setQueryData([key], TEXT_OF_600_KB);

  expect(await listRestoredKeys()).toContain('/staff-card');
});
