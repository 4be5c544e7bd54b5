import pLimit from 'p-limit';
import { isConnectionFailure, isPermanentFailure } from '../api/request-error';
import { logFailure } from '../log';
import { createPersistentMap, type PersistentMap } from './persistent-map';
import type { StorageArea } from './storage-area';

/** Writes that wait for a connection. Sending one must be idempotent. */
export interface Outbox<Value> extends PersistentMap<Value> {
  /** Tries each entry once, and never rejects. Only one flush runs at a time. */
  flush(): Promise<void>;
}

interface OutboxOptions<Value> {
  storage: StorageArea;
  keyPrefix: string;
  sendEntry(key: string, value: Value): Promise<unknown>;
  /** Returns what stays queued after a permanent rejection. By default the entry is dropped. */
  keepRejected?(value: Value, error: unknown): Value;
}

export function createOutbox<Value>({
  storage,
  keyPrefix,
  sendEntry,
  keepRejected,
}: OutboxOptions<Value>): Outbox<Value> {
  const entries = createPersistentMap<Value>(storage, keyPrefix);
  const enqueueFlush = pLimit(1);
  let nextFlush: Promise<void> | undefined;

  async function flushEntry(key: string, value: Value): Promise<void> {
    let remainder: Value | undefined;
    try {
      await sendEntry(key, value);
    } catch (error) {
      if (!isPermanentFailure(error)) throw error;
      remainder = keepRejected?.(value, error);
    }
    // An entry that changed while it was in flight stays queued.
    await entries.updateEntry(key, (current) => (current === value ? remainder : current));
  }

  async function flushEntries(): Promise<void> {
    nextFlush = undefined;
    for (const [key, value] of Object.entries(await entries.getEntries())) {
      try {
        await flushEntry(key, value);
      } catch (error) {
        if (isConnectionFailure(error)) return;
        logFailure(`Sending ${keyPrefix}${key}`)(error);
      }
    }
  }

  /** Callers share the flush that has not started yet, so that a stalled connection builds no backlog. */
  function flush(): Promise<void> {
    nextFlush ??= enqueueFlush(flushEntries).catch(logFailure(`Reading ${keyPrefix}`));
    return nextFlush;
  }

  return { ...entries, flush };
}
