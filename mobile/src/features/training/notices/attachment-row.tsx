import type { FileDetails } from '@sonbit/contract/files';
import type { Booking } from '@sonbit/contract/training';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { ProgressBar } from '@/components/progress';
import { removeExtension } from '@/features/files/file-name';
import { FileRow } from '@/features/files/file-row';
import { useDownloadProgress, useStoredFile } from '@/features/files/queries';
import { listPartFiles } from '@/features/files/saved/saved-item';
import { useSaveStatus } from '@/features/files/saved/use-saved-items';
import { useOpenFile } from '@/features/files/use-open-file';
import { useIsOnline } from '@/lib/connectivity';
import { SIZE, SPACING } from '@/theme/tokens';
import { SavedFileButton } from './saved-file-button';
import { getBookingRoute } from './saved-handouts';
import { useSaveHandouts } from './use-save-handouts';

const PROGRESS_STYLE = { width: SIZE.touchTarget, paddingRight: SPACING.sm };

interface AttachmentRowProps {
  booking: Booking;
  file: FileDetails;
}

/** Returns the caption and the control for the state of the file's offline copy. */
function useOfflineStatus({ booking, file }: AttachmentRowProps): { detail?: string; action?: ReactNode } {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const storedFile = useStoredFile(file.id);
  const progress = useDownloadProgress(file.id) ?? 0;
  const saveStatus = useSaveStatus(getBookingRoute(booking.id));
  const saveHandouts = useSaveHandouts(booking);

  if (storedFile?.area === 'saved')
    return { detail: t('offline.saved'), action: <SavedFileButton file={file} storedFile={storedFile} /> };
  const isQueued = saveStatus && listPartFiles(saveStatus.item.parts).some(({ id }) => id === file.id);
  if (isQueued && isOnline && !saveStatus.error) {
    return {
      detail: `${Math.round(progress * 100)}%`,
      action: (
        <View style={PROGRESS_STYLE}>
          <ProgressBar label={t('files.downloading')} fraction={progress} />
        </View>
      ),
    };
  }
  return {
    detail: isOnline || storedFile ? undefined : t('common.needsConnection'),
    action: (
      <IconButton
        icon={Download}
        label={t('training.materials.save', { name: removeExtension(file.name) })}
        color="primary"
        isPlain
        onPress={() => saveHandouts([file.id])}
      />
    ),
  };
}

export function AttachmentRow({ booking, file }: AttachmentRowProps): ReactNode {
  const openFile = useOpenFile();
  const offlineStatus = useOfflineStatus({ booking, file });
  return <FileRow file={file} {...offlineStatus} onPress={() => openFile(file)} />;
}
