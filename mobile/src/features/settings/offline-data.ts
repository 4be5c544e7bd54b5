import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { getFileCache } from '@/features/files/file-cache';
import { sumFileBytes } from '@/features/files/saved/saved-item';
import { useScreenQueryOptions } from '@/lib/api/use-screen-query-options';
import type { Session } from '@/lib/session/session';
import { useSession } from '@/lib/session/session-provider';
import { clearCachedResponses, QUERY_KEY_PREFIX } from '@/lib/storage/query-persistence';

async function measureCache(session: Session): Promise<number> {
  const responses = await session.storage.cache.readEntries(QUERY_KEY_PREFIX);
  const files = await getFileCache(session).listFiles();
  return sumFileBytes([...responses, ...files.filter(({ area }) => area === 'cached')]);
}

/** The size in bytes of the cached responses and files. */
export function useCacheSize(): UseQueryResult<number> {
  const session = useSession();
  return useQuery({
    queryKey: ['cache-size'],
    queryFn: () => measureCache(session),
    networkMode: 'always',
    ...useScreenQueryOptions(),
    meta: { isTransient: true },
  });
}

/** Saved items, retained responses and notes are stored apart from the cache, and stay readable offline. */
export async function clearCache(session: Session): Promise<void> {
  await Promise.all([clearCachedResponses(session), getFileCache(session).evictFiles(0)]);
}
