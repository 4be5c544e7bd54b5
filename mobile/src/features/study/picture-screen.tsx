import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { HealthDisclaimer } from '@/features/files/health-disclaimer';
import { ImageViewer } from '@/features/files/image-viewer';

/** Unlike `FileScreen`, it does not show the file's name, which can give the answer away. */
export function PictureScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('files.picture');
  return (
    <Screen
      layout="fixed"
      header={<DetailHeader title={title} parentHref="/learn" isModal />}
      footer={<HealthDisclaimer />}
    >
      <ImageViewer file={{ id, name: title }} />
    </Screen>
  );
}
