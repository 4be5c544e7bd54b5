import type { SignedUrl } from '@sonbit/contract/files';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';
import { EmptyState } from '@/components/empty-state';
import { IconCaption } from '@/components/icon-caption';
import { Column } from '@/components/layout';
import { FailedState, QueryFallback, type QueryResult } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { RequestError } from '@/lib/api/request-error';
import { useIsOnline } from '@/lib/connectivity';
import { LocalizedError } from '@/lib/error-message';
import { SIZE } from '@/theme/tokens';
import { useIsNarrow } from '@/theme/use-is-narrow';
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
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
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

  // On a small screen, the whole empty state would leave no room to read the transcript offline.
  const fallback =
    isNarrow && !isOnline && children ? (
      <Column style={{ padding: SIZE.gutter }}>
        <IconCaption icon={WifiOff} text={t('files.videoOffline')} />
      </Column>
    ) : (
      <ViewerFallback>
        <VideoFallback
          sourceQuery={sourceQuery}
          playbackError={playbackError}
          onRetry={() => setFailure(markRetried)}
        />
      </ViewerFallback>
    );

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
          fallback
        )}
        {!fullScreen.isActive && children}
      </Screen>
    </PlaybackTimeContext>
  );
}
