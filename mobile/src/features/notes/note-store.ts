import { type Note, notesApi } from '@sonbit/contract/notes';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '@/lib/api/client';
import { getRejection } from '@/lib/api/request-error';
import { logFailure } from '@/lib/log';
import type { AccountStorage } from '@/lib/storage/account-storage';
import { createOutbox } from '@/lib/storage/outbox';
import { createPersistentMap, type Entries, type PersistentMap } from '@/lib/storage/persistent-map';
import { applyNoteChanges, limitSnapshot, type NoteSnapshot } from './note-snapshot';

// This module imports nothing from React Native, so that tests can run it against the real server.

const SNAPSHOT_KEY = 'notes';

/** A note's content and anchor. `updatedAt` is that of the version being edited, and is absent for a new note. */
export type NoteInput = Omit<Note, 'updatedAt' | 'deleted'> & Partial<Pick<Note, 'updatedAt' | 'deleted'>>;

type QueuedNote = Note & { rejectionReason?: string };

export interface NoteStore {
  snapshot: StoreApi<NoteSnapshot>;
  queue: StoreApi<Entries<QueuedNote>>;
  /** Offline edits that a later version superseded. They stay until the user keeps or discards them. */
  conflicts: PersistentMap<Note>;
  drafts: PersistentMap<NoteInput>;
  /** Queues a create, an edit or a deletion. Resolves once it is stored on the device. */
  queueEdit(input: NoteInput): Promise<void>;
  /** Sends the queue. Never rejects. */
  flush(): Promise<void>;
  /** Sends the queue, then pulls the server's changes. */
  sync(): Promise<void>;
  /** Counts the notes that have text only on this device. */
  countUnsent(): Promise<number>;
}

interface NoteStoreOptions {
  api: ApiClient;
  storage: AccountStorage;
  getCurrentTime(): Date;
}

export function createNoteStore({ api, storage, getCurrentTime }: NoteStoreOptions): NoteStore {
  const snapshot = createStore<NoteSnapshot>(() => ({ notes: {}, revision: null }));
  const conflicts = createPersistentMap<Note>(storage.unsent, 'note-conflict/');
  const drafts = createPersistentMap<NoteInput>(storage.unsent, 'note-draft/');
  const outbox = createOutbox<QueuedNote>({
    storage: storage.unsent,
    keyPrefix: 'note/',
    sendEntry: (id, edit) => enqueueRequest(() => sendEdit(id, edit)),
    keepRejected: (edit, error) => ({ ...edit, rejectionReason: getRejection(error)?.reason }),
  });
  const enqueueTask = pLimit(1);
  const snapshotLoad = storage.cache
    .readItem<NoteSnapshot>(SNAPSHOT_KEY)
    .then((stored) => snapshot.setState(stored ?? {}), logFailure('Note cache read'));

  async function storeChanges(changes: Note[], revision = snapshot.getState().revision): Promise<void> {
    snapshot.setState(({ notes }) => ({ notes: applyNoteChanges(notes, changes), revision }));
    await storage.cache
      .writeItem(SNAPSHOT_KEY, limitSnapshot(snapshot.getState()))
      .catch(logFailure('Note cache write'));
  }

  async function sendEdit(id: string, edit: Note): Promise<void> {
    const { superseded, ...storedNote } = edit.deleted
      ? await api.call(notesApi.deleteNote, { params: { id }, query: { updatedAt: edit.updatedAt } })
      : await api.call(notesApi.saveNote, { params: { id }, body: edit });
    if (superseded && !edit.deleted && edit.text !== storedNote.text)
      await conflicts.updateEntry(`${id}/${edit.updatedAt}`, () => edit);
    // Stored before the edit leaves the queue, so that a kill in between cannot hide the note.
    await storeChanges([storedNote]);
  }

  async function pullChanges(): Promise<void> {
    const knownRevision = snapshot.getState().revision;
    const { items, revision, hasMore } = await api.call(notesApi.listChanges, {
      query: { afterRevision: knownRevision ?? 0 },
    });
    if (revision !== knownRevision) await storeChanges(items, revision);
    if (hasMore) await pullChanges();
  }

  /** Serializes requests, so that an older response cannot replace a newer one. */
  function enqueueRequest(sendRequest: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      await snapshotLoad;
      await sendRequest();
    });
  }

  /** An edit always postdates the version that it replaces, even when the clock is behind. */
  function addEditTimestamp(input: NoteInput, queued: Note | undefined): Note {
    const { id, text, deleted = false, materialId, material, position, cardId } = input;
    const replacedAt = (queued ?? snapshot.getState().notes[id] ?? input).updatedAt;
    const updatedAtMs = Math.max(getCurrentTime().getTime(), replacedAt ? Date.parse(replacedAt) + 1 : 0);
    return {
      id,
      text: deleted ? '' : text,
      deleted,
      materialId,
      material,
      position,
      cardId,
      updatedAt: new Date(updatedAtMs).toISOString(),
    };
  }

  return {
    snapshot,
    queue: outbox.store,
    conflicts,
    drafts,
    async queueEdit(input) {
      await snapshotLoad;
      await outbox.updateEntry(input.id, (queued) => addEditTimestamp(input, queued));
    },
    flush: outbox.flush,
    sync: () => outbox.flush().then(() => enqueueRequest(pullChanges)),
    async countUnsent() {
      const entryGroups = await Promise.all([
        outbox.getEntries(),
        conflicts.getEntries(),
        drafts.getEntries(),
      ]);
      return new Set(entryGroups.flatMap((entries) => Object.values(entries).map(({ id }) => id))).size;
    },
  };
}
