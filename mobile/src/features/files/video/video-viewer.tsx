import { filesApi, getFilePath, type SignedUrl } from '@sonbit/contract/files';
import { useQuery } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { FailedState, QueryFallback } from '@/components/query-state';
import { useApi } from '@/lib/api/api-provider';
import { RequestError } from '@/lib/api/request-error';
import { getCurrentTime } from '@/lib/clock';
import { useIsOnline } from '@/lib/connectivity';
import { LocalizedError } from '@/lib/error-message';
import { SEEK_TO_START, type SeekRequest, selectLatestRequest } from '../seek-request';
import type { PlaybackListeners } from './playback-controller';
import { VideoPlayer } from './video-player';

interface VideoViewerProps extends PlaybackListeners {
  fileId: string;
  /** Saves a round trip, unless it has expired. */
  signedUrl?: SignedUrl;
  seekRequest?: SeekRequest;
  children?: ReactNode;
}

interface Failure {
  error: unknown;
  isRetried: boolean;
  /** Where playback stopped. */
  resumeRequest: SeekRequest;
}

export function VideoViewer({
  fileId,
  signedUrl,
  seekRequest = SEEK_TO_START,
  ...playerProps
}: VideoViewerProps): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<Failure>();
  // Playback that stopped with the connection returns with it.
  useEffect(() => {
    if (isOnline) setFailure((current) => current && { ...current, isRetried: true });
  }, [isOnline]);

  // Only the query string is taken, so that the video always loads from the API's own origin.
  const toPlaybackUrl = ({ url }: SignedUrl): string =>
    api.baseUrl + getFilePath(fileId) + url.slice(url.indexOf('?'));
  const renewUrl = async (): Promise<string> =>
    toPlaybackUrl(await api.call(filesApi.createSignedUrl, { params: { id: fileId } }));
  // Resolved once per mount: a changed URL would restart the player.
  const urlQuery = useQuery({
    queryKey: ['video-url', fileId, useId()],
    queryFn: renewUrl,
    initialData:
      signedUrl && new Date(signedUrl.expiresAt) > getCurrentTime() && isOnline
        ? toPlaybackUrl(signedUrl)
        : undefined,
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });

  const hasFailed = failure && !failure.isRetried;
  if (!isOnline && (hasFailed || !urlQuery.data)) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('files.videoOffline')}
        message={t('files.videoOfflineHint')}
      />
    );
  }
  if (hasFailed) {
    const error =
      failure.error instanceof RequestError ? failure.error : new LocalizedError(t('files.videoFailed'));
    return <FailedState error={error} onRetry={() => setFailure({ ...failure, isRetried: true })} />;
  }
  if (!urlQuery.data) return <QueryFallback query={urlQuery} skeleton={['page']} />;
  return (
    <VideoPlayer
      key={urlQuery.data}
      {...playerProps}
      initialUrl={urlQuery.data}
      seekRequest={selectLatestRequest(seekRequest, failure?.resumeRequest)}
      renewUrl={renewUrl}
      onFailure={(error, position) =>
        setFailure({ error, isRetried: false, resumeRequest: { ...seekRequest, position } })
      }
    />
  );
}
