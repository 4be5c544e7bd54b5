import { type FileDetails, filesApi } from '@sonbit/contract/files';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { getVisibleData, QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getDevice } from '@/lib/device';
import { showErrorToast } from '@/lib/toast';
import { removeExtension } from './file-name';
import { HealthDisclaimer } from './health-disclaimer';
import { ImageViewer } from './image-viewer';
import { PdfViewer } from './pdf/pdf-viewer';
import { useStoredFile } from './queries';
import { VideoViewer } from './video/video-viewer';

function FileContent({ file }: { file: FileDetails }): ReactNode {
  if (file.mime === 'application/pdf') return <PdfViewer file={file} />;
  return file.mime === 'video/mp4' ? <VideoViewer fileId={file.id} /> : <ImageViewer file={file} />;
}

export function FileScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, title } = useLocalSearchParams<{ id: string; title?: string }>();
  const fileQuery = useApiQuery(filesApi.getFileDetails, { params: { id } });
  const file = getVisibleData(fileQuery);
  const storedFile = useStoredFile(id);
  const shareButton = file && storedFile && (
    <IconButton
      icon={Share}
      label={t('files.share')}
      onPress={() => getDevice().fileStore.shareFile(storedFile, file).catch(showErrorToast)}
    />
  );

  return (
    <Screen
      layout={file && file.mime !== 'video/mp4' ? 'fixed' : 'scroll'}
      header={
        <DetailHeader
          title={title ?? (file ? removeExtension(file.name) : t('files.file'))}
          parentHref="/"
          trailing={shareButton}
        />
      }
      footer={<HealthDisclaimer />}
    >
      {file ? <FileContent file={file} /> : <QueryFallback query={fileQuery} skeleton={['page']} />}
    </Screen>
  );
}
