import type { SignedUrl } from '@sonbit/contract/files';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';
import { EmptyState } from '@/components/empty-state';
import { FailedState, QueryFallback, type QueryResult } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { RequestError } from '@/lib/api/request-error';
import { useIsOnline } from '@/lib/connectivity';
import { LocalizedError } from '@/lib/error-message';
import { type SeekRequest, selectLatestRequest } from '../seek-request';
import { ViewerFallback } from '../viewer-fallback';
import { PlaybackTimeContext } from './playback-time';
import { useFullScreen } from './use-full-screen';
import { useVideoSource } from './use-video-source';
import { type PlaybackProps, VideoPlayer } from './video-player';

interface Failure {
  error: unknown;
  isRetried: boolean;
  /** Where playback stopped. */
  resumeRequest: SeekRequest;
}

function markRetried(failure: Failure | undefined): Failure | undefined {
  return failure && { ...failure, isRetried: true };
}

interface VideoFallbackProps {
  sourceQuery: QueryResult<unknown>;
  playbackError: unknown;
  onRetry(): void;
}

function VideoFallback({ sourceQuery, playbackError, onRetry }: VideoFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline())
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('files.videoOffline')}
        message={t('files.videoOfflineHint')}
      />
    );
  if (!playbackError) return <QueryFallback query={sourceQuery} skeleton={['card']} />;
  const error =
    playbackError instanceof RequestError ? playbackError : new LocalizedError(t('files.videoFailed'));
  return <FailedState error={error} onRetry={onRetry} />;
}

interface VideoScreenProps extends PlaybackProps {
  fileId: string;
  signedUrl?: SignedUrl;
  header: ReactNode;
  footer: ReactNode;
  /** Shown below the player. It can call `usePlaybackTime`. */
  children?: ReactNode;
}

export function VideoScreen({
  fileId,
  signedUrl,
  header,
  footer,
  seekRequest,
  children,
  ...playbackProps
}: VideoScreenProps): ReactNode {
  const isOnline = useIsOnline();
  const sourceQuery = useVideoSource(fileId, signedUrl);
  const [timeStore] = useState(() => createStore(() => seekRequest.position));
  const [failure, setFailure] = useState<Failure>();
  const playbackError = failure?.isRetried ? undefined : failure?.error;
  const source = playbackError ? undefined : sourceQuery.data;
  const fullScreen = useFullScreen(source !== undefined);
  // Playback that stopped with the connection returns with it.
  useEffect(() => {
    if (isOnline) setFailure(markRetried);
  }, [isOnline]);

  return (
    <PlaybackTimeContext value={timeStore}>
      <Screen layout="list" isFullScreen={fullScreen.isActive} header={header} footer={footer}>
        {source ? (
          <VideoPlayer
            key={source.uri}
            {...playbackProps}
            initialSource={source}
            fullScreen={fullScreen}
            seekRequest={selectLatestRequest(seekRequest, failure?.resumeRequest)}
            renewSource={sourceQuery.renewSource}
            onFailure={(error, position) =>
              setFailure({ error, isRetried: false, resumeRequest: { ...seekRequest, position } })
            }
          />
        ) : (
          <ViewerFallback>
            <VideoFallback
              sourceQuery={sourceQuery}
              playbackError={playbackError}
              onRetry={() => setFailure(markRetried)}
            />
          </ViewerFallback>
        )}
        {!fullScreen.isActive && children}
      </Screen>
    </PlaybackTimeContext>
  );
}
