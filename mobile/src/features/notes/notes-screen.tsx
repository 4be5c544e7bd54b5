import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import type { EmptyStateProps } from '@/components/empty-state';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/text-field';
import { VirtualList } from '@/components/virtual-list';
import { useStableCallback } from '@/lib/use-stable-callback';
import { NoteConflictBanner } from './conflict-banner';
import { NoteCard } from './note-card';
import type { NoteInput } from './note-edits';
import { NoteReader } from './note-reader';
import { useNoteSearch, useNoteStore, useNoteSync, useNotes } from './queries';
import { useNoteEditor } from './use-note-editor';

/** Offers a draft that belongs to no listed note. */
function DraftBanner({
  listedNotes,
  onOpen,
}: {
  listedNotes: NoteInput[];
  onOpen(note: NoteInput): void;
}): ReactNode {
  const { t } = useTranslation();
  const drafts = Object.values(useStore(useNoteStore().drafts.store));
  const draft = drafts.find(({ id }) => !listedNotes.some((note) => note.id === id));
  if (!draft) return null;
  return (
    <Banner
      icon={FilePen}
      tone="violet"
      message={t('notes.draftBanner')}
      action={{ label: t('common.continue'), onPress: () => onOpen({ ...draft, text: '', answer: null }) }}
    />
  );
}

export function NotesScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { error, refetch } = useNoteSync();
  const hasPulled = useStore(useNoteStore().snapshot, ({ revision }) => revision !== null);
  const notes = useNotes();
  const matchingNotes = useNoteSearch(notes, searchText);
  const editor = useNoteEditor();
  const [readNoteId, setReadNoteId] = useState<string>();
  const readNote = notes.find(({ id }) => id === readNoteId);

  const createNote = useStableCallback(() => {
    // An active search could filter out the new note.
    setSearchText('');
    editor.createNote();
  });

  const empty: EmptyStateProps =
    notes.length === 0
      ? {
          icon: NotebookPen,
          title: t('notes.empty'),
          action: { label: t('learning.browseMaterials'), onPress: () => router.navigate('/materials') },
        }
      : {
          icon: SearchX,
          title: t('common.noMatches'),
          action: { label: t('common.showAll'), onPress: () => setSearchText('') },
        };

  return (
    <Screen
      layout="list"
      offlineMessage={t('notes.offline')}
      header={<DetailHeader title={t('notes.title')} parentHref="/learn" />}
      footer={
        <Button
          variant={notes.length > 0 ? 'solid' : 'secondary'}
          icon={Plus}
          label={t('notes.new')}
          onPress={createNote}
        />
      }
    >
      <VirtualList
        query={{ data: hasPulled || notes.length > 0 ? matchingNotes : undefined, error, refetch }}
        variant="cards"
        renderItem={(note) => <NoteCard note={note} onRead={setReadNoteId} onEdit={editor.editNote} />}
        // A card has no state, so a keystroke can update each row in place, without moving it.
        getKey={(_note, index) => String(index)}
        empty={empty}
        // A saved note becomes the first one, so saving also scrolls to it.
        scrollResetKey={`${notes[0]?.id}/${searchText}`}
        toolbar={
          <>
            {notes.length > 0 && (
              <SearchField label={t('notes.search')} value={searchText} onChange={setSearchText} />
            )}
            <NoteConflictBanner />
            {!editor.sheet && <DraftBanner listedNotes={notes} onOpen={editor.editNote} />}
          </>
        }
      />
      {readNote && (
        <NoteReader note={readNote} onEdit={editor.editNote} onClose={() => setReadNoteId(undefined)} />
      )}
      {editor.sheet}
    </Screen>
  );
}
