import type { Note } from '@sonbit/contract/notes';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { NoteSheet } from './note-sheet';
import type { NoteInput } from './note-store';
import { useNoteStore } from './queries';

type NoteAnchor = Pick<Note, 'materialId' | 'material' | 'position' | 'cardId'>;

const NO_ANCHOR: NoteAnchor = { materialId: null, material: null, position: null, cardId: null };

interface NoteEditor {
  /** Starts a new note, or continues the unsaved one of the same material. */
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
      ({ updatedAt, materialId }) => !updatedAt && materialId === anchor.materialId,
    );
    setNote({ ...(draft ?? { id: randomUUID(), ...anchor }), text: '' });
  }

  return {
    createNote,
    editNote: setNote,
    sheet: note && <NoteSheet key={note.id} note={note} onClose={() => setNote(undefined)} />,
  };
}
