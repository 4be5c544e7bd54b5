import { type Note, noteAnswerSchema, noteTextSchema } from '@sonbit/contract/notes';
import { useEffect, useMemo, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { logFailure } from '@/lib/log';
import { useZodForm } from '@/lib/use-zod-form';
import { changesContent, type NoteInput } from './note-edits';
import { useNoteStore, useNotes } from './queries';

const formSchema = z.object({ text: noteTextSchema, answer: noteAnswerSchema });

interface NoteForm extends Pick<UseFormReturn<z.infer<typeof formSchema>>, 'control' | 'handleSubmit'> {
  /** The form's content. Its `updatedAt` is that of the version on which the editing began. */
  input: NoteInput;
  isChanged: boolean;
  /** A version that was saved elsewhere after the editing began, and that saving `input` would replace. */
  newerVersion: Note | undefined;
}

/** A form for `note` that starts from its draft, if it has one, and stores each change as the draft. */
export function useNoteForm(note: NoteInput): NoteForm {
  const { drafts } = useNoteStore();
  const [initialInput] = useState(() => drafts.store.getState()[note.id] ?? note);
  const { text: initialText, answer: initialAnswer = note.answer, updatedAt } = initialInput;
  const { control, handleSubmit } = useZodForm(formSchema, {
    text: initialText,
    answer: initialAnswer ?? '',
  });
  const [text, answerText] = useWatch({ control, name: ['text', 'answer'] });
  // An empty field clears only an answer that it showed.
  const emptyAnswer = initialAnswer === undefined ? undefined : null;
  const answer = answerText.trim() === '' ? emptyAnswer : answerText;
  const input = useMemo(() => ({ ...note, text, answer, updatedAt }), [note, text, answer, updatedAt]);
  const isChanged = changesContent(input, note);

  useEffect(() => {
    drafts.updateEntry(input.id, () => (isChanged ? input : undefined)).catch(logFailure('Draft write'));
  }, [drafts, input, isChanged]);

  const savedNote = useNotes().find(({ id }) => id === note.id);
  const isOutdated = savedNote && updatedAt && savedNote.updatedAt > updatedAt;
  const newerVersion = isChanged && isOutdated && changesContent(input, savedNote) ? savedNote : undefined;
  return { control, handleSubmit, input, isChanged, newerVersion };
}
