import { staffCardApi } from '@sonbit/contract/staff-card';
import { QueryClient } from '@tanstack/react-query';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { retainedCard } from '../../mobile/src/features/staff-card/retained-card';
import { RequestError } from '../../mobile/src/lib/api/request-error';
import { createAccountStorage } from '../../mobile/src/lib/storage/account-storage';
import { clearCachedResponses, persistQueries } from '../../mobile/src/lib/storage/query-persistence';
import { registerRetainedResponses } from '../../mobile/src/lib/storage/retained-responses';
import devices from '../upgrade/fixture/devices.json' with { type: 'json' };
import { createMemoryStore } from './memory-store';

// Three of these fit in the 2 MB budget, and four do not.
const TEXT_OF_600_KB = 'a'.repeat(600 * 1024);
const ACCOUNT_ID = devices.staff.storage['signed-in-account'].id;

let store = createMemoryStore();

function openStorage() {
  return createAccountStorage(store, ACCOUNT_ID, new AbortController().signal);
}

/** Returns a new query client that holds what is stored, as after a relaunch. */
async function restoreClient(appVersion = '1.1.0') {
  const queryClient = new QueryClient();
  await persistQueries(queryClient, openStorage(), appVersion);
  return queryClient;
}

async function listRestoredKeys(appVersion?: string) {
  const queries = (await restoreClient(appVersion)).getQueryCache().getAll();
  return queries.map(({ queryKey }) => queryKey[0]).sort();
}

beforeEach(() => {
  store = createMemoryStore();
  registerRetainedResponses(() => [retainedCard]);
});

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

test('retains only the lists whose first page is selected', async () => {
  registerRetainedResponses(() => [
    { endpoint: { path: 'list' }, isRetained: (page) => page === 'upcoming' },
  ]);
  const queryClient = await restoreClient();
  for (const page of ['upcoming', 'past'])
    queryClient.setQueryData(['list', page], { pages: [page], pageParams: [null] });

  await clearCachedResponses({ queryClient, storage: openStorage() });

  const restoredKeys = (await restoreClient()).getQueriesData({}).map(([queryKey]) => queryKey);
  expect(restoredKeys).toEqual([['list', 'upcoming']]);
});

test('stores retained responses beyond 1 MB in the cache, so that they cannot displace the outbox', async () => {
  const queryClient = await restoreClient();

  for (const key of ['a', 'b']) queryClient.setQueryData([staffCardApi.getCard.path, key], TEXT_OF_600_KB);

  expect(await openStorage().state.readEntries('')).toHaveLength(1);
  expect(await openStorage().cache.readEntries('')).toHaveLength(1);
});

describe('the ID card that version 1.0.0 cached', () => {
  const queryKey = [staffCardApi.getCard.path, {}];
  const expectedCard = { displayName: 'Sample Nurse', staffNumber: '0173' };
  const restoreCard = async (appVersion?: string) => (await restoreClient(appVersion)).getQueryData(queryKey);

  beforeEach(async () => {
    for (const [key, value] of Object.entries(devices.staff.storage))
      await store.setItem(key, JSON.stringify(value));
  });

  test('survives two app updates', async () => {
    await restoreClient('1.1.0');

    expect(await restoreCard('1.2.0')).toMatchObject(expectedCard);
  });

  test('is never evicted', async () => {
    const queryClient = await restoreClient();

    for (const key of ['a', 'b', 'c', 'd']) queryClient.setQueryData([key], TEXT_OF_600_KB);

    expect(await restoreCard()).toMatchObject(expectedCard);
  });

  test('survives a failed outbox write', async () => {
    await restoreClient();
    vi.spyOn(store, 'setItem').mockRejectedValueOnce(new Error('The store is full'));

    await openStorage().unsent.writeItem('note/1', 'text');

    expect(await restoreCard()).toMatchObject(expectedCard);
  });

  test('survives clearing the cached responses', async () => {
    await clearCachedResponses({ queryClient: await restoreClient(), storage: openStorage() });

    expect(await restoreCard()).toMatchObject(expectedCard);
  });

  test('is removed once the server refuses it', async () => {
    const error = new RequestError('rejected', {
      status: 403,
      code: 'feature_flag',
      reason: 'Not available',
    });

    await (await restoreClient()).prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) });

    expect(await restoreCard()).toBeUndefined();
  });
});
