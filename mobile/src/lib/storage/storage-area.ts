/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

interface StorageEntry<Value> {
  key: string;
  value: Value;
  sizeBytes: number;
}

/** JSON values under one key prefix. */
export interface StorageArea {
  readItem<Value>(key: string): Promise<Value | undefined>;
  readEntries<Value>(keyPrefix: string): Promise<StorageEntry<Value>[]>;
  writeItem(key: string, value: unknown): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Removes the keys that start with `keyPrefix`, or all of them. */
  clear(keyPrefix?: string): Promise<void>;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Once `signal` aborts, writes are ignored, so that late work cannot restore data after a sign-out. */
export function createStorageArea(
  store: KeyValueStore,
  areaPrefix: string,
  signal: AbortSignal,
): StorageArea {
  async function listKeys(keyPrefix: string): Promise<string[]> {
    return (await store.getAllKeys()).filter((key) => key.startsWith(areaPrefix + keyPrefix));
  }

  return {
    async readItem(key) {
      const json = await store.getItem(areaPrefix + key);
      return json === null ? undefined : JSON.parse(json);
    },
    async readEntries(keyPrefix) {
      const pairs = await store.multiGet(await listKeys(keyPrefix));
      return pairs.flatMap(([key, json]) =>
        json === null
          ? []
          : [{ key: key.slice(areaPrefix.length), value: JSON.parse(json), sizeBytes: countUtf8Bytes(json) }],
      );
    },
    async writeItem(key, value) {
      if (!signal.aborted) await store.setItem(areaPrefix + key, JSON.stringify(value));
    },
    async removeItem(key) {
      if (!signal.aborted) await store.multiRemove([areaPrefix + key]);
    },
    async clear(keyPrefix = '') {
      await store.multiRemove(await listKeys(keyPrefix));
    },
  };
}
