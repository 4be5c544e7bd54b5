import type { Note } from '@sonbit/contract/notes';
import { buildSearchText, matchesSearch, splitSearchWords } from '@sonbit/contract/search';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useScreenQueryOptions } from '@/lib/api/use-screen-query-options';
import { useOutboxEntries } from '@/lib/outbox/use-outbox';
import { useCanUseFeature, useSession } from '@/lib/session/session-provider';
import { compareNewestFirst } from './note-snapshot';
import { applyQueuedEdits, getNoteStore, type NoteStore, noteEditKind } from './note-store';

export function useNoteStore(): NoteStore {
  return getNoteStore(useSession());
}

/** Syncs when the screen or the app regains focus, and on reconnect. */
export function useNoteSync(): UseQueryResult<null> {
  const noteStore = useNoteStore();
  return useQuery({
    queryKey: ['note-sync'],
    queryFn: () => noteStore.sync().then(() => null),
    ...useScreenQueryOptions(useCanUseFeature('learning')),
    meta: { isTransient: true },
  });
}

/** Every note, newest first. */
export function useNotes(): Note[] {
  const noteStore = useNoteStore();
  const syncedNotes = useStore(noteStore.snapshot, (snapshot) => snapshot.notes);
  const queuedEdits = useOutboxEntries(noteEditKind);
  return useMemo(
    () => Object.values(applyQueuedEdits(syncedNotes, queuedEdits)).sort(compareNewestFirst),
    [syncedNotes, queuedEdits],
  );
}

export function useNoteSearch(notes: Note[], query: string): Note[] {
  // Normalized once per change of the notes, not once per keystroke.
  const searchTexts = useMemo(
    () =>
      notes.map(({ text, answer, material }) => buildSearchText(text, answer ?? '', material?.title ?? '')),
    [notes],
  );
  return useMemo(() => {
    const words = splitSearchWords(query);
    return notes.filter((_, index) => matchesSearch(searchTexts[index] ?? '', words));
  }, [notes, searchTexts, query]);
}
