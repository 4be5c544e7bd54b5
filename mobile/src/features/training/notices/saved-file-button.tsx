import type { FileDetails } from '@sonbit/contract/files';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { removeExtension } from '@/features/files/file-name';
import { getDevice, type StoredFile } from '@/lib/device';
import { useSession } from '@/lib/session/session-provider';
import { showErrorToast } from '@/lib/toast';
import { useDisclosure } from '@/lib/use-disclosure';
import { removeHandout } from './saved-handouts';

/** Shows that `file` is saved, and offers to share or remove the copy. */
export function SavedFileButton({
  file,
  storedFile,
}: {
  file: FileDetails;
  storedFile: StoredFile;
}): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const sheet = useDisclosure();
  const name = removeExtension(file.name);

  function shareFile(): void {
    sheet.close();
    getDevice().fileStore.shareFile(storedFile, file).catch(showErrorToast);
  }

  function removeFile(): void {
    sheet.close();
    removeHandout(session, file.id).catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon={CircleCheck}
        label={t('training.materials.manage', { name })}
        color="success"
        isPlain
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={name} onClose={sheet.close}>
          <Text color="muted">{t('training.materials.savedHint')}</Text>
          <Button icon={Share} label={t('files.share')} onPress={shareFile} />
          <Button
            variant="secondary"
            tone="danger"
            label={t('training.materials.remove')}
            onPress={removeFile}
          />
        </Sheet>
      )}
    </>
  );
}
