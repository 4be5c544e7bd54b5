import type { Note } from '@sonbit/contract/notes';
import { countUtf8Bytes } from '@/lib/storage/storage-area';

// Under Android's limit of about 2 MB for one AsyncStorage value.
const MAX_SNAPSHOT_BYTES = 1.5 * 1024 ** 2;

/** The notes as the server last reported them. */
export interface NoteSnapshot {
  notes: Record<string, Note>;
  /** The revision to pull changes after. Null before the first pull. */
  revision: number | null;
}

/** Version 1.0.0 dropped the answers of the notes that it pulled, so those are pulled again. */
export function upgradeSnapshot(snapshot: NoteSnapshot): NoteSnapshot {
  const lacksAnswers = Object.values(snapshot.notes).some(({ answer }) => answer === undefined);
  return lacksAnswers ? { ...snapshot, revision: 0 } : snapshot;
}

export function compareNewestFirst(a: Note, b: Note): number {
  if (a.updatedAt === b.updatedAt) return a.id < b.id ? 1 : -1;
  return a.updatedAt < b.updatedAt ? 1 : -1;
}

export function applyNoteChanges(notes: NoteSnapshot['notes'], changes: Note[]): NoteSnapshot['notes'] {
  const updatedNotes = { ...notes };
  for (const note of changes) {
    if (note.deleted) delete updatedNotes[note.id];
    else updatedNotes[note.id] = note;
  }
  return updatedNotes;
}

// The snapshot is stored after every acknowledged edit, so each version of a note is measured only once.
const sizesByNote = new WeakMap<Note, number>();

function getStoredSize(note: Note): number {
  const sizeBytes = sizesByNote.get(note) ?? countUtf8Bytes(JSON.stringify([note.id, note]));
  sizesByNote.set(note, sizeBytes);
  return sizeBytes;
}

/** Keeps the newest notes that fit. A truncated snapshot has revision 0, so that the next pull restores the rest. */
export function limitSnapshot(snapshot: NoteSnapshot): NoteSnapshot {
  const notes: NoteSnapshot['notes'] = {};
  let totalBytes = 0;
  for (const note of Object.values(snapshot.notes).sort(compareNewestFirst)) {
    totalBytes += getStoredSize(note);
    if (totalBytes > MAX_SNAPSHOT_BYTES) return { notes, revision: 0 };
    notes[note.id] = note;
  }
  return snapshot;
}
