import type { Note } from '@sonbit/contract/notes';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import type { NoteInput } from './note-edits';
import { NoteSheet } from './note-sheet';
import { useNoteStore } from './queries';

type NoteAnchor = Pick<Note, 'materialId' | 'material' | 'position' | 'cardId'>;

const NO_ANCHOR: NoteAnchor = { materialId: null, material: null, position: null, cardId: null };

/** A card is identified by its id, because its position changes when its deck is reordered. */
function isSameAnchor(a: NoteAnchor, b: NoteAnchor): boolean {
  return a.materialId === b.materialId && (a.cardId ?? a.position) === (b.cardId ?? b.position);
}

interface NoteEditor {
  /** Starts a new note, or continues the unsaved one of the same card, page or second. */
  createNote(anchor?: NoteAnchor): void;
  editNote(note: NoteInput): void;
  /** Render this in the screen. */
  sheet: ReactNode;
}

export function useNoteEditor(): NoteEditor {
  const { drafts } = useNoteStore();
  const [note, setNote] = useState<NoteInput>();

  function createNote(anchor = NO_ANCHOR): void {
    const draft = Object.values(drafts.store.getState()).find(
      (candidate) => !candidate.updatedAt && isSameAnchor(candidate, anchor),
    );
    setNote({ id: draft?.id ?? randomUUID(), ...anchor, text: '', answer: null });
  }

  return {
    createNote,
    editNote: setNote,
    sheet: note && <NoteSheet key={note.id} note={note} onClose={() => setNote(undefined)} />,
  };
}
