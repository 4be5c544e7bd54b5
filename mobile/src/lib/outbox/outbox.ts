import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import { getRejection, isPermanentFailure, isUnanswered } from '../api/request-error';
import { logFailure } from '../log';
import { defineSessionService, type Session } from '../session/session';
import { createPersistentMap, type Entries } from '../storage/persistent-map';
import type { OutboxEntry, OutboxKind } from './outbox-kind';
import { readOutboxEntries } from './stored-entries';

// These reject the account's current state, not the entry, so the entry waits until that state changes.
const ACCOUNT_REJECTION_CODES = ['feature_flag', 'password_change_required'];

/** The account's writes that wait for a connection. They outlive a restart and an expired session. */
export interface Outbox {
  /** Read it with `findEntry` and `selectEntries`. */
  store: StoreApi<Entries<OutboxEntry>>;
  /** Resolves after the stored entries have loaded and earlier updates have finished. */
  getEntries(): Promise<Entries<OutboxEntry>>;
  /** Resolves once the payload is stored on the device. It is sent by the next flush. */
  enqueue<Payload>(kind: OutboxKind<Payload>, key: string, payload: Payload): Promise<void>;
  /** Tries each entry once, in order, and never rejects. Only one flush runs at a time. */
  flush(): Promise<void>;
}

interface PendingEntry {
  kind: OutboxKind;
  key: string;
  entry: OutboxEntry;
}

function getStorageKey(kind: OutboxKind, key: string): string {
  return `${kind.name}/${key}`;
}

export function findEntry<Payload>(
  entries: Entries<OutboxEntry>,
  kind: OutboxKind<Payload>,
  key: string,
): OutboxEntry<Payload> | undefined {
  return entries[getStorageKey(kind, key)] as OutboxEntry<Payload> | undefined;
}

/** Returns the entries of `kind` by key. */
export function selectEntries<Payload>(
  entries: Entries<OutboxEntry>,
  kind: OutboxKind<Payload>,
): Entries<OutboxEntry<Payload>> {
  const prefix = getStorageKey(kind, '');
  return Object.fromEntries(
    Object.entries(entries)
      .filter(([storageKey]) => storageKey.startsWith(prefix))
      .map(([storageKey, entry]) => [storageKey.slice(prefix.length), entry as OutboxEntry<Payload>]),
  );
}

function compareSendOrder(a: PendingEntry, b: PendingEntry): number {
  return (b.kind.priority ?? 0) - (a.kind.priority ?? 0) || a.entry.sequence - b.entry.sequence;
}

function isEntryRejection(error: unknown): boolean {
  return isPermanentFailure(error) && !ACCOUNT_REJECTION_CODES.includes(getRejection(error)?.code ?? '');
}

export function createOutbox(session: Session, kinds: readonly OutboxKind[]): Outbox {
  const { storage, queryClient } = session;
  const { store, getEntries, updateEntry } = createPersistentMap(storage.unsent, '', () =>
    readOutboxEntries(storage.unsent, kinds),
  );
  const enqueueFlush = pLimit(1);
  let nextFlush: Promise<void> | undefined;

  function listPendingEntries(): PendingEntry[] {
    return kinds
      .flatMap((kind) =>
        Object.entries(selectEntries(store.getState(), kind)).map(([key, entry]) => ({ kind, key, entry })),
      )
      .filter(({ entry }) => entry.rejectionReason === undefined)
      .sort(compareSendOrder);
  }

  function getNextSequence(): number {
    return Math.max(0, ...Object.values(store.getState()).map(({ sequence }) => sequence)) + 1;
  }

  function applyPendingEntries(): void {
    for (const { kind, key, entry } of listPendingEntries())
      kind.applyToCache?.(queryClient, key, entry.payload);
  }

  async function sendEntry({ kind, key, entry }: PendingEntry): Promise<void> {
    let remainder: OutboxEntry | undefined;
    try {
      await kind.sendPayload(session, key, entry.payload);
    } catch (error) {
      if (!isEntryRejection(error)) throw error;
      if (kind.keepsRejected) remainder = { ...entry, rejectionReason: getRejection(error)?.reason };
    }
    // An entry that changed while it was in flight stays queued.
    await updateEntry(getStorageKey(kind, key), (current) => (current === entry ? remainder : current));
  }

  async function sendPendingEntries(): Promise<void> {
    nextFlush = undefined;
    await getEntries();
    for (const pendingEntry of listPendingEntries()) {
      try {
        await sendEntry(pendingEntry);
      } catch (error) {
        if (isUnanswered(error)) return;
        logFailure(`Sending ${getStorageKey(pendingEntry.kind, pendingEntry.key)}`)(error);
      }
    }
  }

  // The restored cache lacks an entry if the app was killed between the two writes.
  getEntries().then(applyPendingEntries).catch(logFailure('Outbox read'));
  // A response that was fetched before the flush lacks the unsent writes.
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual)
      applyPendingEntries();
  });

  return {
    store,
    getEntries,
    enqueue(kind, key, payload) {
      kind.applyToCache?.(queryClient, key, payload);
      return updateEntry(getStorageKey(kind, key), () => {
        const queued = findEntry(store.getState(), kind, key);
        return {
          version: kind.version,
          sequence: queued?.sequence ?? getNextSequence(),
          payload: queued && kind.mergePayloads ? kind.mergePayloads(queued.payload, payload) : payload,
        };
      });
    },
    flush() {
      // Callers share the flush that has not started yet, so that a stalled connection builds no backlog.
      nextFlush ??= enqueueFlush(sendPendingEntries).catch(logFailure('Outbox read'));
      return nextFlush;
    },
  };
}

let getRegisteredKinds: () => readonly OutboxKind[] = () => [];

/** The shell calls this once at start, because `lib/` cannot import the features that define the kinds. */
export function registerOutboxKinds(getKinds: typeof getRegisteredKinds): void {
  getRegisteredKinds = getKinds;
}

export const getOutbox = defineSessionService((session) => createOutbox(session, getRegisteredKinds()));

/** Queues `payload`, and sends it now or on reconnect. Resolves once it is stored on the device. */
export async function queueWrite<Payload>(
  session: Session,
  kind: OutboxKind<Payload>,
  key: string,
  payload: Payload,
): Promise<void> {
  const outbox = getOutbox(session);
  await outbox.enqueue(kind, key, payload);
  void outbox.flush();
}
