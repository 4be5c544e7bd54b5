import { selectSearchTerms } from '@sonbit/contract/excerpts';
import type { MaterialType } from '@sonbit/contract/learning';
import { type SearchResult, searchApi } from '@sonbit/contract/lesson-search';
import { buildSearchText, splitSearchWords } from '@sonbit/contract/search';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { EmptyStateProps } from '@/components/empty-state';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/text-field';
import { VirtualList } from '@/components/virtual-list';
import { useNoteSync, useNotes } from '@/features/notes/queries';
import { useNoteEditor } from '@/features/notes/use-note-editor';
import { openMaterial } from '@/features/study/material-links';
import { useApiList } from '@/lib/api/use-api-query';
import { useIsOnline } from '@/lib/connectivity';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { MaterialTypeFilter } from '../material-type-filter';
import { ResultCard } from './result-card';
import { useOfflineSearch } from './use-offline-search';

/** The reader finds one phrase, so it gets the whole query only where the page has that. */
function getFindQuery({ type, excerpt }: SearchResult, words: string[]): string | undefined {
  return type === 'document' && excerpt ? selectSearchTerms(buildSearchText(excerpt), words)[0] : undefined;
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [type, setType] = useState<MaterialType>();
  const q = useDebouncedValue(searchText.trim());
  const words = splitSearchWords(q);
  const usesServer = useIsOnline() && words.length > 0;
  const serverQuery = useApiList(
    searchApi.listResults,
    { query: { q, type } },
    { isEnabled: usesServer, isTransient: true },
  );
  const offlineQuery = useOfflineSearch(q, type);
  const notes = useNotes();
  const editor = useNoteEditor();
  // A result can be a note from another device.
  useNoteSync();

  function openNote(noteId: string): void {
    const note = notes.find(({ id }) => id === noteId);
    if (!note) router.navigate('/notes');
    else if (note.materialId) openMaterial(note.materialId, { position: note.position, cardId: note.cardId });
    else editor.editNote(note);
  }

  function openResult(result: SearchResult): void {
    const { id, position, cardId, language } = result;
    Keyboard.dismiss();
    if (result.type === 'course') router.navigate(`/courses/${id}`);
    else if (result.type === 'note') openNote(id);
    else openMaterial(id, { position, cardId, language, find: getFindQuery(result, words) });
  }

  const emptyAction = type
    ? { label: t('common.showAll'), onPress: () => setType(undefined) }
    : { label: t('learning.browseMaterials'), onPress: () => router.navigate('/materials') };
  const empty: EmptyStateProps = q
    ? { icon: SearchX, title: t('common.noMatches'), action: emptyAction }
    : { icon: Search, title: t('learning.search.prompt') };

  return (
    <Screen
      layout="list"
      offlineMessage={t('learning.search.offline')}
      header={<DetailHeader title={t('common.search')} parentHref="/learn" />}
    >
      <VirtualList
        query={usesServer ? serverQuery : offlineQuery}
        variant="cards"
        toolbar={
          <>
            <SearchField
              label={t('learning.search.label')}
              value={searchText}
              onChange={setSearchText}
              autoFocus
            />
            <MaterialTypeFilter value={type} onChange={setType} />
          </>
        }
        empty={empty}
        scrollResetKey={`${type}/${q}`}
        // Results have no identity: two cues of a video can start in the same second.
        getKey={(_result, index) => String(index)}
        renderItem={(result) => (
          <ResultCard result={result} words={words} onPress={() => openResult(result)} />
        )}
      />
      {editor.sheet}
    </Screen>
  );
}
