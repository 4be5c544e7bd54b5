import type { Booking } from '@sonbit/contract/training';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/list-card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { FileRow } from '@/features/files/file-row';
import { SaveErrorBanner } from '@/features/files/saved/save-error-banner';
import { listPartFiles, sumFileBytes } from '@/features/files/saved/saved-item';
import { useSavedItems } from '@/features/files/saved/use-saved-items';
import { useOpenFile } from '@/features/files/use-open-file';
import { getCurrentTime } from '@/lib/clock';
import { useIsOnline } from '@/lib/connectivity';
import { joinCaption, useFormatter } from '@/lib/format';
import { AttachmentRow } from './attachment-row';
import { AUTO_SAVE_BYTES, listAttachments, listAutoSavedIds } from './handout-selection';
import { getBookingRoute } from './saved-handouts';
import { useSaveHandouts } from './use-save-handouts';

/** Gathers the attachments of all of a booking's notices. */
export function MaterialsSection({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const isOnline = useIsOnline();
  const openFile = useOpenFile();
  const saveHandouts = useSaveHandouts(booking);
  const route = getBookingRoute(booking.id);
  const parts = useSavedItems()[route]?.parts ?? [];
  const files = listAttachments(booking.notices);
  if (files.length === 0) return null;

  const savedIds = new Set(listPartFiles(parts).map(({ id }) => id));
  const unsavedFiles = files.filter(({ id }) => !savedIds.has(id));
  // With a connection the current version opens, so the earlier one is offered only without.
  const outdatedFiles = isOnline ? [] : parts.flatMap((part) => part.outdatedFiles);
  const saveAllAction = {
    label: joinCaption(t('training.materials.saveAll'), formatBytes(sumFileBytes(unsavedFiles))),
    onPress: () => saveHandouts(unsavedFiles.map(({ id }) => id)),
  };
  return (
    <Section
      title={t('training.materials.title')}
      action={unsavedFiles.length > 0 ? saveAllAction : undefined}
    >
      <SaveErrorBanner route={route} onRetry={() => saveHandouts([])} />
      <ListCard>
        {files.map((file) => (
          <AttachmentRow key={file.id} booking={booking} file={file} />
        ))}
        {outdatedFiles.map((file) => (
          <FileRow
            key={file.id}
            file={file}
            detail={t('training.materials.earlierVersion')}
            onPress={() => openFile(file)}
          />
        ))}
      </ListCard>
      {listAutoSavedIds(booking, getCurrentTime()).length > 0 && (
        <Text variant="footnote">
          {t('training.materials.autoSave', { size: formatBytes(AUTO_SAVE_BYTES) })}
        </Text>
      )}
    </Section>
  );
}
