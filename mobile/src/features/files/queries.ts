import { parseFileId } from '@sonbit/contract/files';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { QueryResult } from '@/components/query-state';
import type { FileArea, StoredFile } from '@/lib/device';
import { useSession } from '@/lib/session/session-provider';
import { getFileCache } from './file-cache';
import type { FileReference } from './file-download';

export function toImageReference(url: string | null | undefined): FileReference | undefined {
  const id = url && parseFileId(url);
  return id ? { id, name: 'image' } : undefined;
}

/** The file's copy on this device, if there is one. */
export function useStoredFile(fileId: string | undefined): StoredFile | undefined {
  return useStore(getFileCache(useSession()).store, ({ filesById }) =>
    fileId ? filesById[fileId] : undefined,
  );
}

/** The completed fraction of a running download. */
export function useDownloadProgress(fileId: string | undefined): number | undefined {
  return useStore(getFileCache(useSession()).store, ({ progress }) =>
    fileId ? progress[fileId] : undefined,
  );
}

/** The file's copy on this device, which is downloaded when it is missing. */
export function useDownloadedFile(
  file: FileReference | undefined,
  area: FileArea = 'cached',
): QueryResult<StoredFile> {
  const fileCache = getFileCache(useSession());
  const storedFile = useStoredFile(file?.id);
  const isStored = storedFile?.area === 'saved' || storedFile?.area === area;
  const { error, refetch } = useQuery({
    queryKey: ['file-download', file?.id, area],
    queryFn: file && !isStored ? () => fileCache.saveFile(file, area) : skipToken,
    gcTime: 0,
    meta: { isTransient: true },
  });
  return { data: storedFile, error: storedFile ? null : error, refetch };
}

/** Returns a local URI for an image's API `url`, so that the image also shows offline. */
export function useImageUri(url: string | null | undefined, area?: FileArea): string | undefined {
  return useDownloadedFile(toImageReference(url), area).data?.uri;
}
