import { isContentLocked } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import { buildExcerpt } from '@sonbit/contract/excerpts';
import type { MaterialType } from '@sonbit/contract/learning';
import type { SearchResult } from '@sonbit/contract/lesson-search';
import { DEFAULT_PAGE_SIZE } from '@sonbit/contract/pagination';
import { buildSearchText, matchesSearch, splitSearchWords } from '@sonbit/contract/search';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { ListQuery } from '@/components/virtual-list';
import { useNotes } from '@/features/notes/queries';
import { useIsOnline } from '@/lib/connectivity';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { listCachedCourses, listCachedMaterials } from '../use-catalog';
import { readLessonPassages, toNotePassage } from './local-passages';

/** A `LocalPassage`, or a title, which has no text to take an excerpt from. */
interface IndexEntry {
  text?: string;
  searchText: string;
  result: Omit<SearchResult, 'excerpt'>;
}

function listTitleEntries(queryClient: QueryClient, account: Account): IndexEntry[] {
  const courses = listCachedCourses(queryClient).map(({ id, title }) => ({
    type: 'course' as const,
    id,
    title,
  }));
  const lessons = listCachedMaterials(queryClient).map(({ type, id, title, requiresVerified }) => ({
    type,
    id,
    title,
    locked: isContentLocked(account, { requiresVerified }),
  }));
  return [...courses, ...lessons].map((item) => ({
    searchText: buildSearchText(item.title),
    result: { ...item, position: null },
  }));
}

/** Everything that this device can search, in the server's order. It has no data while online. */
function useOfflineIndex(): ListQuery<IndexEntry> {
  const session = useSession();
  const account = useAccount();
  const isOnline = useIsOnline();
  const notes = useNotes();
  const {
    data: lessonPassages,
    error,
    refetch,
  } = useQuery({
    queryKey: ['offline-search', { isOnline }],
    queryFn: () => readLessonPassages(session, account),
    enabled: !isOnline,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    meta: { isTransient: true },
  });
  const data = useMemo(
    () =>
      lessonPassages && [
        ...listTitleEntries(session.queryClient, account),
        ...notes.map(toNotePassage),
        ...lessonPassages,
      ],
    [session, account, notes, lessonPassages],
  );
  return { data, error, refetch };
}

/** Searches the titles, notes, cards and cues on this device. Paged, because each excerpt takes time to build. */
export function useOfflineSearch(q: string, type: MaterialType | undefined): ListQuery<SearchResult> {
  const { data: entries, error, refetch } = useOfflineIndex();
  const [paging, setPaging] = useState({ q, limit: DEFAULT_PAGE_SIZE });
  const limit = paging.q === q ? paging.limit : DEFAULT_PAGE_SIZE;

  const data = useMemo(() => {
    const words = splitSearchWords(q);
    if (words.length === 0) return [];
    return entries
      ?.filter(
        ({ searchText, result }) => (!type || result.type === type) && matchesSearch(searchText, words),
      )
      .slice(0, limit)
      .map(({ text, result }) => ({ ...result, excerpt: text ? buildExcerpt(text, words) : null }));
  }, [entries, q, type, limit]);

  return {
    data,
    error,
    refetch,
    hasNextPage: data?.length === limit,
    fetchNextPage: async () => setPaging({ q, limit: limit + DEFAULT_PAGE_SIZE }),
  };
}
