import { parseFileId } from '@sonbit/contract/files';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { QueryResult } from '@/components/query-state';
import type { StoredFile } from '@/lib/device';
import { useSession } from '@/lib/session/session-provider';
import { type FileReference, getFileCache } from './file-cache';

export function toImageReference(url: string | null | undefined): FileReference | undefined {
  const id = url && parseFileId(url);
  return id ? { id, name: 'image' } : undefined;
}

/** The file's copy on this device, if there is one. */
export function useStoredFile(fileId: string | undefined): StoredFile | undefined {
  return useStore(getFileCache(useSession()).store, ({ files }) => files.find(({ id }) => id === fileId));
}

/** The completed fraction of a running download. */
export function useDownloadProgress(fileId: string): number | undefined {
  return useStore(getFileCache(useSession()).store, ({ progress }) => progress[fileId]);
}

/** The file's copy on this device, which is downloaded when it is missing. */
export function useDownloadedFile(file: FileReference | undefined): QueryResult<StoredFile> {
  const fileCache = getFileCache(useSession());
  const storedFile = useStoredFile(file?.id);
  const { error, refetch } = useQuery({
    queryKey: ['file-download', file?.id],
    queryFn: file && !storedFile ? () => fileCache.saveFile(file) : skipToken,
    gcTime: 0,
    meta: { isTransient: true },
  });
  return { data: storedFile, error: storedFile ? null : error, refetch };
}

/** Returns a local URI for an image's API `url`, so that the image also shows offline. */
export function useImageUri(url: string | null | undefined): string | undefined {
  return useDownloadedFile(toImageReference(url)).data?.uri;
}
