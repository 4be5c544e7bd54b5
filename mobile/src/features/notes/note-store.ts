import { type Note, notesApi } from '@sonbit/contract/notes';
import { reviewApi } from '@sonbit/contract/review';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { logFailure } from '@/lib/log';
import { getOutbox, selectEntries } from '@/lib/outbox/outbox';
import type { OutboxEntry, OutboxKind } from '@/lib/outbox/outbox-kind';
import { defineSessionService, type Session } from '@/lib/session/session';
import { createPersistentMap, type Entries, type PersistentMap } from '@/lib/storage/persistent-map';
import {
  changesContent,
  createEdit,
  mergeEdits,
  type NoteInput,
  postdateEdit,
  type QueuedEdit,
} from './note-edits';
import { applyNoteChanges, limitSnapshot, type NoteSnapshot, upgradeSnapshot } from './note-snapshot';

// This module imports nothing from React Native, so that tests can run it against the real server.

const SNAPSHOT_KEY = 'notes';

export interface NoteStore {
  snapshot: StoreApi<NoteSnapshot>;
  /** Offline edits that a later version superseded. They stay until the user keeps or discards them. */
  conflicts: PersistentMap<Note>;
  drafts: PersistentMap<NoteInput>;
  /** Queues a create, an edit or a deletion. Resolves once it is stored on the device. */
  queueEdit(input: NoteInput, now: Date): Promise<void>;
  /** Sends one queued edit. Only the outbox calls this. */
  sendEdit(edit: QueuedEdit): Promise<void>;
  /** Flushes the outbox, then pulls the server's changes. */
  sync(): Promise<void>;
  /** Counts the notes that have text only on this device. */
  countUnsent(): Promise<number>;
}

export const noteEditKind: OutboxKind<QueuedEdit> = {
  name: 'note',
  version: 1,
  keepsRejected: true,
  mergePayloads: mergeEdits,
  sendPayload: (session, _id, edit) => getNoteStore(session).sendEdit(edit),
};

/** Queued edits take precedence over what the server reported. */
export function applyQueuedEdits(
  notes: NoteSnapshot['notes'],
  entries: Entries<OutboxEntry<Note>>,
): NoteSnapshot['notes'] {
  return applyNoteChanges(
    notes,
    Object.values(entries).map(({ payload }) => payload),
  );
}

function createNoteStore(session: Session): NoteStore {
  const { api, storage, queryClient } = session;
  const outbox = getOutbox(session);
  const snapshot = createStore<NoteSnapshot>(() => ({ notes: {}, revision: null }));
  const conflicts = createPersistentMap<Note>(storage.unsent, 'note-conflict/');
  const drafts = createPersistentMap<NoteInput>(storage.unsent, 'note-draft/');
  const enqueueTask = pLimit(1);
  const snapshotLoad = storage.cache
    .readItem<NoteSnapshot>(SNAPSHOT_KEY)
    .then(
      (stored) => snapshot.setState(stored ? upgradeSnapshot(stored) : {}),
      logFailure('Note cache read'),
    );

  async function storeChanges(changes: Note[], revision = snapshot.getState().revision): Promise<void> {
    snapshot.setState(({ notes }) => ({ notes: applyNoteChanges(notes, changes), revision }));
    await storage.cache
      .writeItem(SNAPSHOT_KEY, limitSnapshot(snapshot.getState()))
      .catch(logFailure('Note cache write'));
  }

  async function addToReview(noteId: string, itemId: string): Promise<void> {
    await api.call(reviewApi.markForReview, { body: { id: itemId, sourceType: 'note', sourceId: noteId } });
    void invalidateEndpoints(queryClient, Object.values(reviewApi));
  }

  async function sendEdit(edit: QueuedEdit): Promise<void> {
    const { id } = edit;
    const { superseded, ...storedNote } = edit.deleted
      ? await api.call(notesApi.deleteNote, { params: { id }, query: { updatedAt: edit.updatedAt } })
      : await api.call(notesApi.saveNote, { params: { id }, body: edit });
    if (superseded && !edit.deleted && changesContent(edit, storedNote))
      await conflicts.updateEntry(`${id}/${edit.updatedAt}`, () => edit);
    // Stored before the edit leaves the queue, so that a kill in between cannot hide the note.
    await storeChanges([storedNote]);
    if (edit.reviewItemId && !storedNote.deleted) await addToReview(id, edit.reviewItemId);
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

  return {
    snapshot,
    conflicts,
    drafts,
    async queueEdit(input, now) {
      await snapshotLoad;
      const replacedAt = (snapshot.getState().notes[input.id] ?? input).updatedAt;
      await outbox.enqueue(noteEditKind, input.id, postdateEdit(createEdit(input, now), replacedAt));
    },
    sendEdit: (edit) => enqueueRequest(() => sendEdit(edit)),
    sync: () => outbox.flush().then(() => enqueueRequest(pullChanges)),
    async countUnsent() {
      const queuedIds = Object.keys(selectEntries(await outbox.getEntries(), noteEditKind));
      const keptNotes = [await conflicts.getEntries(), await drafts.getEntries()].flatMap((entries) =>
        Object.values(entries),
      );
      return new Set([...queuedIds, ...keptNotes.map(({ id }) => id)]).size;
    },
  };
}

export const getNoteStore = defineSessionService(createNoteStore);
