import type { DOMProps } from 'expo/dom';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Text } from '@/components/text';
import { getDevice } from '@/lib/device';
import { MIN_ZOOM } from '@/lib/zoom';
import { useTheme } from '@/theme/theme-provider';
import { useIsNarrow } from '@/theme/use-is-narrow';
import type { FileReference } from '../file-cache';
import { SEEK_TO_START, type SeekRequest, selectLatestRequest } from '../seek-request';
import { ViewerFallback } from '../viewer-fallback';
import { ViewerFrame } from '../viewer-frame';
import type { PdfFailure } from './pdf-document.lazy';

const PdfDocument = lazy(() => import('./pdf-document.lazy'));

// Android's WebView cannot show a PDF, so pdf.js runs inside a WebView on both platforms.
const WEB_VIEW_PROPS: DOMProps = {
  // On Android, react-native-webview injects the initial props after the page has read them, leaving it blank.
  useExpoDOMWebView: Platform.OS === 'android',
  bounces: false,
};

interface PageStatus {
  page: number;
  pageCount: number;
}

function PageCounter({ page, pageCount }: PageStatus): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Text variant="label">
      {isNarrow ? `${page} / ${pageCount}` : t('files.pageStatus', { page, pageCount })}
    </Text>
  );
}

interface PdfViewerProps {
  file: FileReference;
  seekRequest?: SeekRequest;
  /** Shown beside the page count, and also when the document cannot be opened. */
  action?: ReactNode;
  onPageChange?(pageIndex: number, pageCount: number): void;
}

export function PdfViewer({
  file,
  seekRequest = SEEK_TO_START,
  action,
  onPageChange,
}: PdfViewerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [pageStatus, setPageStatus] = useState<PageStatus>();
  const [failure, setFailure] = useState<PdfFailure>();
  // The WebView reloads after the system kills its process, and must then reopen at the current page.
  const [resumeRequest, setResumeRequest] = useState<SeekRequest>();

  if (failure) {
    return (
      <ViewerFallback>
        <EmptyState
          icon={failure === 'passwordProtected' ? FileLock : FileX}
          tone="warning"
          title={t(`files.${failure}.title`)}
          message={t(`files.${failure}.message`)}
        />
        {action}
      </ViewerFallback>
    );
  }
  const status = (
    <>
      {pageStatus ? <PageCounter {...pageStatus} /> : <Text variant="label">{t('common.loading')}</Text>}
      {action}
    </>
  );
  return (
    <ViewerFrame file={file} zoom={zoom} onZoomChange={setZoom} status={status}>
      {(storedFile) => (
        <Suspense>
          <PdfDocument
            key={storedFile.id}
            dom={WEB_VIEW_PROPS}
            encodedLabel={encodeURIComponent(file.name)}
            backgroundColor={colors.surface}
            sizeBytes={storedFile.sizeBytes}
            zoom={zoom}
            seekRequest={selectLatestRequest(seekRequest, resumeRequest)}
            readBase64={(offset, length) => getDevice().fileStore.readBase64(storedFile, { offset, length })}
            onZoomChange={async (nextZoom) => setZoom(nextZoom)}
            onFailure={async (cause) => setFailure(cause)}
            onPageChange={async (pageIndex, pageCount) => {
              setPageStatus({ page: pageIndex + 1, pageCount });
              setResumeRequest({ ...seekRequest, position: pageIndex });
              onPageChange?.(pageIndex, pageCount);
            }}
          />
        </Suspense>
      )}
    </ViewerFrame>
  );
}
