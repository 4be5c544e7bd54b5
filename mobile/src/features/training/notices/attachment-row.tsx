import type { FileDetails } from '@sonbit/contract/files';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { ProgressBar } from '@/components/progress';
import { getFileCache } from '@/features/files/file-cache';
import { removeExtension } from '@/features/files/file-name';
import { FileRow } from '@/features/files/file-row';
import { useDownloadProgress, useStoredFile } from '@/features/files/queries';
import { useOpenFile } from '@/features/files/use-open-file';
import { useIsOnline } from '@/lib/connectivity';
import { useSession } from '@/lib/session/session-provider';
import { showErrorToast } from '@/lib/toast';
import { SIZE, SPACING } from '@/theme/tokens';
import { SavedFileButton } from './saved-file-button';

const PROGRESS_STYLE = { width: SIZE.touchTarget, paddingRight: SPACING.sm };

export function canSaveOffline({ mime }: FileDetails): boolean {
  return mime !== 'video/mp4';
}

/** Returns the caption and the control for the state of the file's offline copy. */
function useOfflineStatus(file: FileDetails): { detail?: string; action?: ReactNode } {
  const { t } = useTranslation();
  const fileCache = getFileCache(useSession());
  const storedFile = useStoredFile(file.id);
  const progress = useDownloadProgress(file.id);
  const saveFile = useMutation({ mutationFn: () => fileCache.saveFile(file), onError: showErrorToast });
  const connectionHint = useIsOnline() ? undefined : t('common.needsConnection');
  const name = removeExtension(file.name);

  if (!canSaveOffline(file)) return { detail: connectionHint };
  if (storedFile) {
    return {
      detail: t('common.savedOffline'),
      action: <SavedFileButton file={file} storedFile={storedFile} />,
    };
  }
  if (progress !== undefined) {
    return {
      detail: `${Math.round(progress * 100)}%`,
      action: (
        <View style={PROGRESS_STYLE}>
          <ProgressBar label={t('files.downloading')} fraction={progress} />
        </View>
      ),
    };
  }
  if (saveFile.isError) {
    return {
      detail: t('training.materials.failed'),
      action: (
        <IconButton
          icon={RotateCcw}
          label={t('training.materials.retry', { name })}
          color="danger"
          isPlain
          onPress={saveFile.mutate}
        />
      ),
    };
  }
  return {
    detail: connectionHint,
    action: (
      <IconButton
        icon={Download}
        label={t('training.materials.save', { name })}
        color="primary"
        isPlain
        onPress={saveFile.mutate}
      />
    ),
  };
}

export function AttachmentRow({ file }: { file: FileDetails }): ReactNode {
  const openFile = useOpenFile();
  const offlineStatus = useOfflineStatus(file);
  return <FileRow file={file} {...offlineStatus} onPress={() => openFile(file)} />;
}
