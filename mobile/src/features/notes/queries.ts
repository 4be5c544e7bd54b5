import type { Note } from '@sonbit/contract/notes';
import { normalizeSearchText } from '@sonbit/contract/text';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getCurrentTime } from '@/lib/clock';
import { defineSessionService } from '@/lib/session/session';
import { useCanUseFeature, useSession } from '@/lib/session/session-provider';
import { applyNoteChanges, compareNewestFirst } from './note-snapshot';
import { createNoteStore, type NoteStore } from './note-store';

export const getNoteStore = defineSessionService(({ api, storage }) =>
  createNoteStore({ api, storage, getCurrentTime }),
);

export function useNoteStore(): NoteStore {
  return getNoteStore(useSession());
}

/** Syncs when the screen or the app regains focus, and on reconnect. */
export function useNoteSync(): UseQueryResult<null> {
  const noteStore = useNoteStore();
  return useQuery({
    queryKey: ['note-sync'],
    queryFn: () => noteStore.sync().then(() => null),
    enabled: useCanUseFeature('learning'),
    subscribed: useIsFocused(),
    meta: { isTransient: true },
  });
}

/** Every note, newest first. Queued edits take precedence over what the server reported. */
export function useNotes(): Note[] {
  const noteStore = useNoteStore();
  const syncedNotes = useStore(noteStore.snapshot, (snapshot) => snapshot.notes);
  const queuedNotes = useStore(noteStore.queue);
  return useMemo(
    () => Object.values(applyNoteChanges(syncedNotes, Object.values(queuedNotes))).sort(compareNewestFirst),
    [syncedNotes, queuedNotes],
  );
}

export function useNoteSearch(notes: Note[], query: string): Note[] {
  // Normalized once per change of the notes, not once per keystroke.
  const searchTexts = useMemo(() => notes.map(({ text }) => normalizeSearchText(text)), [notes]);
  return useMemo(() => {
    const normalizedQuery = normalizeSearchText(query).trim();
    return notes.filter((_, index) => searchTexts[index]?.includes(normalizedQuery));
  }, [notes, searchTexts, query]);
}
