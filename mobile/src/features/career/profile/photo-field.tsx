import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/avatar';
import { ErrorBanner } from '@/components/banner';
import { TextButton } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { useFilePicker } from '@/features/files/upload/use-file-picker';
import type { FileControl } from '@/features/files/upload/use-upload-mutation';

const PHOTO_SIZE = 88;

interface PhotoFieldProps extends FileControl {
  displayName: string;
  photoUri: string | undefined;
}

export function PhotoField({ displayName, photoUri, uploadProgress, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const picker = useFilePicker({ title: t('career.profile.photo'), allowsPdf: false, onPick: onChange });
  const isUploading = uploadProgress !== undefined;
  const isBusy = picker.isPreparing || isUploading;
  return (
    <Column>
      <Row gap="lg">
        <Avatar name={displayName} uri={photoUri} size={PHOTO_SIZE} />
        <Column gap="none" align="flex-start" isFlexible>
          <TextButton
            icon={Camera}
            label={t(photoUri ? 'career.profile.changePhoto' : 'career.profile.addPhoto')}
            isBusy={isBusy}
            onPress={picker.open}
          />
          {photoUri ? (
            <TextButton
              icon={Trash}
              tone="danger"
              label={t('career.profile.removePhoto')}
              isBusy={isBusy}
              onPress={() => onChange(null)}
            />
          ) : null}
        </Column>
      </Row>
      {isUploading && <ProgressBar label={t('files.uploading')} fraction={uploadProgress} />}
      <ErrorBanner error={picker.error} />
      {picker.sheet}
    </Column>
  );
}
