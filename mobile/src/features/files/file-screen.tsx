import { filesApi } from '@sonbit/contract/files';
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
import { PdfReader } from './pdf/pdf-reader';
import { useStoredFile } from './queries';
import { useSeekRequest } from './seek-request';
import { VideoScreen } from './video/video-screen';

export function FileScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, title: linkTitle } = useLocalSearchParams<{ id: string; title?: string }>();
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
  const [seekRequest, requestSeek] = useSeekRequest();
  const title = linkTitle ?? (file ? removeExtension(file.name) : t('files.file'));
  const headerProps = { title, parentHref: '/', trailing: shareButton } as const;

  if (file?.mime === 'application/pdf')
    return <PdfReader {...headerProps} file={file} seekRequest={seekRequest} onSeek={requestSeek} />;
  const frameProps = { header: <DetailHeader {...headerProps} />, footer: <HealthDisclaimer /> };
  if (file?.mime === 'video/mp4')
    return <VideoScreen {...frameProps} fileId={file.id} seekRequest={seekRequest} />;
  return (
    <Screen {...frameProps} layout={file ? 'list' : 'scroll'}>
      {file ? <ImageViewer file={file} /> : <QueryFallback query={fileQuery} skeleton={['page']} />}
    </Screen>
  );
}
