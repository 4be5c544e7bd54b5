import type { AccountStorage } from '../storage/account-storage';
import type { Entries } from '../storage/persistent-map';
import type { StorageArea } from '../storage/storage-area';
import type { OutboxEntry, OutboxKind } from './outbox-kind';

// Version 1.0.0 kept these queues in the `state` area.
const STATE_QUEUE_PREFIXES = ['answers/', 'progress/', 'study-time/', 'notice-read/'];

/** Moves the queues of version 1.0.0 to the area that outlives an expired session. */
export async function migrateStateQueues({ state, unsent }: AccountStorage): Promise<void> {
  const queues = await Promise.all(STATE_QUEUE_PREFIXES.map((prefix) => state.readEntries(prefix)));
  for (const { key, value } of queues.flat()) {
    await unsent.writeItem(key, value);
    await state.removeItem(key);
  }
}

/** Version 1.0.0 stored bare payloads. They are converted in memory, because a full store cannot rewrite them. */
function toEntry(value: unknown): OutboxEntry {
  const isEntry = typeof value === 'object' && value !== null && 'payload' in value;
  return isEntry ? (value as OutboxEntry) : { version: 1, sequence: 0, payload: value };
}

function upgradeEntry(kind: OutboxKind, entry: OutboxEntry): OutboxEntry {
  if (entry.version >= kind.version || !kind.upgradePayload) return entry;
  return { ...entry, version: kind.version, payload: kind.upgradePayload(entry.payload, entry.version) };
}

/** Returns the entries of `kinds` by storage key, each in its kind's current version. */
export async function readOutboxEntries(
  storage: StorageArea,
  kinds: readonly OutboxKind[],
): Promise<Entries<OutboxEntry>> {
  const entries: Entries<OutboxEntry> = {};
  for (const { key, value } of await storage.readEntries('')) {
    const kind = kinds.find(({ name }) => key.startsWith(`${name}/`));
    if (kind) entries[key] = upgradeEntry(kind, toEntry(value));
  }
  return entries;
}
