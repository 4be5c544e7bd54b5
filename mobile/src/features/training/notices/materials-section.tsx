import type { ProgramNotice } from '@sonbit/contract/training';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListCard } from '@/components/list-card';
import { Section } from '@/components/section';
import { getFileCache } from '@/features/files/file-cache';
import { useSession } from '@/lib/session/session-provider';
import { showErrorToast, showToast } from '@/lib/toast';
import { isFileProvided, listAttachments } from './attachment-access';
import { AttachmentRow, canSaveOffline } from './attachment-row';

/** Gathers the attachments of all of a booking's notices. */
export function MaterialsSection({ notices }: { notices: ProgramNotice[] }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const fileCache = getFileCache(session);
  const storedFiles = useStore(fileCache.store, (state) => state.files);
  const files = listAttachments(notices);
  const unsavedFiles = files.filter(
    (file) => canSaveOffline(file) && !storedFiles.some(({ id }) => id === file.id),
  );

  async function saveAllFiles(): Promise<void> {
    // One at a time, so that a weak signal completes some files instead of none.
    for (const file of unsavedFiles) {
      await fileCache.saveFile(file);
      // The booking can be cancelled during a download.
      if (!isFileProvided(session, file.id)) return;
    }
    showToast(t('common.savedOffline'));
  }

  if (files.length === 0) return null;
  const saveAllAction = {
    label: t('training.materials.saveAll'),
    onPress: () => saveAllFiles().catch(showErrorToast),
  };
  return (
    <Section
      title={t('training.materials.title')}
      action={unsavedFiles.length > 1 ? saveAllAction : undefined}
    >
      <ListCard>
        {files.map((file) => (
          <AttachmentRow key={file.id} file={file} />
        ))}
      </ListCard>
    </Section>
  );
}
