import { filesApi, getFilePath, type SignedUrl } from '@sonbit/contract/files';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { QueryResult } from '@/components/query-state';
import { useApi } from '@/lib/api/api-provider';
import { getCurrentTime } from '@/lib/clock';
import { useIsOnline } from '@/lib/connectivity';
import { useStoredFile } from '../queries';

interface Source {
  uri: string;
  headers?: Record<string, string>;
}

/**
 * Resolves the copy on the device, or else the stream. `signedUrl` saves a round trip, unless it has expired.
 * A stream that has been resolved is kept, because a changed source would restart the player.
 */
export function useVideoSource(
  fileId: string,
  signedUrl: SignedUrl | undefined,
): QueryResult<Source> & { renewSource(): Promise<Source> } {
  const api = useApi();
  const isOnline = useIsOnline();
  const storedFile = useStoredFile(fileId);
  const storedSource = storedFile && { uri: storedFile.uri };

  function toStreamSource({ url }: SignedUrl): Source {
    // Only the query string is taken, so that the token goes only to the API's own origin. With the header, the
    // stream outlives its signature, whose expiry iOS may never report. A player that sends none needs the signature.
    return { uri: api.baseUrl + getFilePath(fileId) + url.slice(url.indexOf('?')), headers: api.authHeaders };
  }

  async function renewSource(): Promise<Source> {
    return (
      storedSource ?? toStreamSource(await api.call(filesApi.createSignedUrl, { params: { id: fileId } }))
    );
  }

  const isSignedUrlUsable = signedUrl && new Date(signedUrl.expiresAt) > getCurrentTime() && isOnline;
  const { data, error, refetch } = useQuery({
    queryKey: ['video-source', fileId, useId()],
    queryFn: renewSource,
    enabled: !storedSource,
    initialData: isSignedUrlUsable && !storedSource ? toStreamSource(signedUrl) : undefined,
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });
  return { data: data ?? storedSource, error, refetch, renewSource };
}
