import type { KeyValueStore } from '../../mobile/src/lib/storage/storage-area';

const MAX_VALUE_BYTES = 2 * 1024 ** 2;
const MAX_TOTAL_BYTES = 6 * 1024 ** 2;

/** An in-memory store with the limits of AsyncStorage on Android. */
export function createMemoryStore(): KeyValueStore {
  const entries = new Map<string, { value: string; sizeBytes: number }>();
  const getValue = (key: string) => entries.get(key)?.value ?? null;

  return {
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => getValue(key),
    multiGet: async (keys) => keys.map((key) => [key, getValue(key)]),
    async setItem(key, value) {
      const sizeBytes = Buffer.byteLength(value);
      const usedBytes = [...entries.values()].reduce((sum, entry) => sum + entry.sizeBytes, 0);
      const totalBytes = usedBytes - (entries.get(key)?.sizeBytes ?? 0) + sizeBytes;
      if (sizeBytes > MAX_VALUE_BYTES)
        throw new Error(`The value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
      if (totalBytes > MAX_TOTAL_BYTES) throw new Error(`The store exceeds ${MAX_TOTAL_BYTES} bytes`);
      entries.set(key, { value, sizeBytes });
    },
    async multiRemove(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
}
