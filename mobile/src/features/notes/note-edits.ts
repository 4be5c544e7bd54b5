import type { Note } from '@sonbit/contract/notes';

export interface QueuedEdit extends Note {
  /** When set, the note is added to review under this id once the server has it. */
  reviewItemId?: string;
}

/** A note's content and anchor. `updatedAt` is that of the version being edited, and is absent for a new note. */
export type NoteInput = Omit<QueuedEdit, 'updatedAt' | 'deleted'> &
  Partial<Pick<Note, 'updatedAt' | 'deleted'>>;

type NoteContent = Pick<Note, 'text' | 'answer'>;

/** Whether saving `edit` over `note` would change its text or its answer. */
export function changesContent(edit: NoteContent, note: NoteContent): boolean {
  return edit.text !== note.text || (edit.answer !== undefined && edit.answer !== (note.answer ?? null));
}

/** An edit always postdates the version that it replaces, even when the clock is behind. */
export function postdateEdit(edit: QueuedEdit, replacedAt: string | undefined): QueuedEdit {
  if (!replacedAt || Date.parse(edit.updatedAt) > Date.parse(replacedAt)) return edit;
  return { ...edit, updatedAt: new Date(Date.parse(replacedAt) + 1).toISOString() };
}

export function mergeEdits(queued: QueuedEdit, next: QueuedEdit): QueuedEdit {
  return { ...postdateEdit(next, queued.updatedAt), reviewItemId: next.reviewItemId ?? queued.reviewItemId };
}

export function createEdit(input: NoteInput, now: Date): QueuedEdit {
  const { id, text, answer, deleted = false, materialId, material, position, cardId, reviewItemId } = input;
  return {
    id,
    ...(deleted ? { text: '' } : { text, answer }),
    deleted,
    materialId,
    material,
    position,
    cardId,
    reviewItemId,
    updatedAt: now.toISOString(),
  };
}
