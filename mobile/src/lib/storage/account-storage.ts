import { createStorageArea, type KeyValueStore, type StorageArea } from './storage-area';

export interface AccountStorage {
  /** Copies of server data. They can be evicted at any time. */
  cache: StorageArea;
  /** Never evicted. Removed when the session ends. */
  state: StorageArea;
  /** The outbox and drafts. They outlive an expired session, and wait for the same account. */
  unsent: StorageArea;
}

export class StorageFullError extends Error {}

const SESSION_DATA_KEY = /^account\/[^/]+\/(cache|state)\//;

/** When the store is full, evicts `cache` and retries the write once. */
function withCacheEviction(area: StorageArea, cache: StorageArea): StorageArea {
  return {
    ...area,
    async writeItem(key, value) {
      try {
        await area.writeItem(key, value);
      } catch {
        await cache.clear();
        await area.writeItem(key, value).catch((cause: unknown) => {
          throw new StorageFullError(`No storage space for key "${key}"`, { cause });
        });
      }
    },
  };
}

export function createAccountStorage(
  store: KeyValueStore,
  accountId: string,
  signal: AbortSignal,
): AccountStorage {
  const createArea = (name: keyof AccountStorage): StorageArea =>
    createStorageArea(store, `account/${accountId}/${name}/`, signal);
  const cache = createArea('cache');
  return {
    cache,
    state: withCacheEviction(createArea('state'), cache),
    unsent: withCacheEviction(createArea('unsent'), cache),
  };
}

/** Removes the `cache` and `state` areas of every account. */
export async function removeSessionData(store: KeyValueStore): Promise<void> {
  await store.multiRemove((await store.getAllKeys()).filter((key) => SESSION_DATA_KEY.test(key)));
}
