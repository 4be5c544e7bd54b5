import type { DOMProps } from 'expo/dom';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { FailedState } from '@/components/query-state';
import { useIsAppActive } from '@/lib/connectivity';
import { getDevice, type LocalFile } from '@/lib/device';
import { LocalizedError } from '@/lib/error-message';
import { useTheme } from '@/theme/theme-provider';
import { DownloadFallback } from '../download-fallback';
import type { FileReference } from '../file-download';
import { useDownloadedFile } from '../queries';
import { ViewerFallback } from '../viewer-fallback';
import type { PdfFailure } from './bridge-messages';
import PdfDocument, { type PdfModeProps } from './webview/pdf-document';

// A document that exhausts the renderer's memory would otherwise be reopened without end.
const MAX_FOREGROUND_RESTARTS = 2;

function FailureNotice({ failure, onRetry }: { failure: PdfFailure; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  if (failure === 'rendererFailed')
    return <FailedState error={new LocalizedError(t('files.rendererFailed'))} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={failure === 'passwordProtected' ? FileLock : FileX}
      tone="warning"
      title={t(`files.${failure}.title`)}
      message={t(`files.${failure}.message`)}
    />
  );
}

/** A file on the server, or one that the user picked. */
export type PdfSource = FileReference | (LocalFile & { sizeBytes: number });

type PdfWebViewProps = PdfModeProps & {
  file: PdfSource;
  /** Shown when the document cannot be opened. */
  failureAction?: ReactNode;
  /** Keeps the skeleton over the WebView after the download has finished. */
  isOpening?: boolean;
  /** Drawn over the WebView while it is mounted. */
  children?: ReactNode;
};

/** Downloads `file` if necessary, and shows it with pdf.js, because Android's WebView has no PDF viewer. */
export function PdfWebView({
  file,
  failureAction,
  isOpening,
  children,
  ...modeProps
}: PdfWebViewProps): ReactNode {
  const { colors } = useTheme();
  const serverFile = 'id' in file ? file : undefined;
  const download = useDownloadedFile(serverFile);
  const localFile = 'id' in file ? download.data : file;
  const isAppActive = useIsAppActive();
  const [failure, setFailure] = useState<PdfFailure>();
  // A WebView whose renderer process has been killed cannot be reloaded, so a new one is mounted.
  const [isRendererGone, setIsRendererGone] = useState(false);
  const foregroundRestartCount = useRef(0);
  useEffect(() => {
    if (isRendererGone && isAppActive) setIsRendererGone(false);
  }, [isRendererGone, isAppActive]);

  function handleRendererGone(): void {
    if (isAppActive) foregroundRestartCount.current += 1;
    if (foregroundRestartCount.current > MAX_FOREGROUND_RESTARTS) setFailure('rendererFailed');
    else setIsRendererGone(true);
  }

  async function readBase64(offset: number, length: number): Promise<string> {
    if (!localFile) throw new Error(`File ${serverFile?.id} is not on the device`);
    return getDevice().fileStore.readBase64(localFile, { offset, length });
  }

  if (failure) {
    return (
      <ViewerFallback>
        <FailureNotice failure={failure} onRetry={() => setFailure(undefined)} />
        {failureAction}
      </ViewerFallback>
    );
  }
  if (isRendererGone) return null;

  const isAndroid = Platform.OS === 'android';
  const webViewProps: DOMProps = {
    // On Android, react-native-webview injects the initial props after the page has read them, leaving it blank.
    useExpoDOMWebView: isAndroid,
    bounces: false,
    // A drag on a preview scrolls the screen around it.
    scrollEnabled: modeProps.mode === 'reader',
    onRenderProcessGone: handleRendererGone,
    onContentProcessDidTerminate: handleRendererGone,
  };
  return (
    <>
      <PdfDocument
        {...modeProps}
        dom={webViewProps}
        encodedLabel={encodeURIComponent(file.name)}
        pdfjsUrls={getDevice().pdfjsUrls}
        // Android has none of the standard PDF fonts, and its substitutes have other widths.
        usesSystemFonts={!isAndroid}
        sizeBytes={localFile?.sizeBytes ?? null}
        readBase64={readBase64}
        onFailure={setFailure}
      />
      {localFile && !isOpening ? (
        children
      ) : (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
          <ViewerFallback>
            <DownloadFallback fileId={serverFile?.id} download={{ ...download, data: localFile }} />
          </ViewerFallback>
        </View>
      )}
    </>
  );
}
