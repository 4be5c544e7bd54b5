import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageArea } from './storage-area';

export type Entries<Value> = Record<string, Value>;

/** Values stored under one key each and mirrored in memory. */
export interface PersistentMap<Value> {
  store: StoreApi<Entries<Value>>;
  /** Resolves after the stored entries have loaded and earlier updates have finished. */
  getEntries(): Promise<Entries<Value>>;
  /** `getValue` returning `undefined` removes the entry. Memory changes only after storage has. */
  updateEntry(key: string, getValue: (current: Value | undefined) => Value | undefined): Promise<void>;
}

async function readPrefixedEntries<Value>(storage: StorageArea, keyPrefix: string): Promise<Entries<Value>> {
  const entries = await storage.readEntries<Value>(keyPrefix);
  return Object.fromEntries(entries.map(({ key, value }) => [key.slice(keyPrefix.length), value]));
}

export function createPersistentMap<Value>(
  storage: StorageArea,
  keyPrefix: string,
  readEntries: () => Promise<Entries<Value>> = () => readPrefixedEntries(storage, keyPrefix),
): PersistentMap<Value> {
  const store = createStore<Entries<Value>>(() => ({}));
  const enqueueTask = pLimit(1);
  const loading = readEntries().then((entries) => store.setState(entries));

  return {
    store,
    getEntries: () => enqueueTask(() => loading.then(store.getState)),
    updateEntry: (key, getValue) =>
      enqueueTask(async () => {
        await loading;
        const { [key]: current, ...otherEntries } = store.getState();
        const value = getValue(current);
        if (value === current) return;
        if (value === undefined) await storage.removeItem(keyPrefix + key);
        else await storage.writeItem(keyPrefix + key, value);
        store.setState(value === undefined ? otherEntries : { ...otherEntries, [key]: value }, true);
      }),
  };
}
