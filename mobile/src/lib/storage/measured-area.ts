import { logFailure } from '../log';
import type { StorageArea } from './storage-area';

/** A storage area that tracks the size of its entries. Its writes log a failure, and never reject. */
interface MeasuredArea {
  getTotalBytes(): number;
  /** Returns 0 for a key that is not stored. */
  getSizeBytes(key: string): number;
  /** Counts an entry that is already stored. */
  recordSize(key: string, sizeBytes: number): void;
  writeEntry(key: string, value: unknown, sizeBytes: number): void;
  removeEntry(key: string): void;
  /** Removes the least recently written entries until at most `maxBytes` remain. */
  evictEntries(maxBytes: number): void;
}

export function createMeasuredArea(storage: StorageArea): MeasuredArea {
  // Insertion order is eviction order.
  const sizesByKey = new Map<string, number>();
  let totalBytes = 0;

  function getSizeBytes(key: string): number {
    return sizesByKey.get(key) ?? 0;
  }

  function recordSize(key: string, sizeBytes: number): void {
    totalBytes += sizeBytes - getSizeBytes(key);
    sizesByKey.delete(key);
    if (sizeBytes > 0) sizesByKey.set(key, sizeBytes);
  }

  function removeEntry(key: string): void {
    if (!sizesByKey.has(key)) return;
    recordSize(key, 0);
    storage.removeItem(key).catch(logFailure('Stored response removal'));
  }

  return {
    getTotalBytes: () => totalBytes,
    getSizeBytes,
    recordSize,
    removeEntry,
    writeEntry(key, value, sizeBytes) {
      recordSize(key, sizeBytes);
      storage.writeItem(key, value).catch(logFailure('Stored response write'));
    },
    evictEntries(maxBytes) {
      for (const oldestKey of sizesByKey.keys()) {
        if (totalBytes <= maxBytes) break;
        removeEntry(oldestKey);
      }
    },
  };
}
