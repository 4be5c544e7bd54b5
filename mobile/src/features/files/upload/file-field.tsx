import type { FileDetails } from '@sonbit/contract/files';
import { Image } from 'expo-image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { FieldFrame, type FieldFrameProps } from '@/components/field-frame';
import { Column } from '@/components/layout';
import { ListCard } from '@/components/list-card';
import { ProgressBar } from '@/components/progress';
import { getErrorMessage } from '@/lib/error-message';
import { useDisclosure } from '@/lib/use-disclosure';
import { createStylesHook } from '@/theme/theme-provider';
import { FileRow } from '../file-row';
import { PdfPagePreview } from '../pdf/pdf-page-preview';
import { useOpenFile } from '../use-open-file';
import { useFilePicker } from './use-file-picker';
import type { FileControl } from './use-upload-mutation';

const useStyles = createStylesHook(({ tints }) => ({
  preview: { aspectRatio: 4 / 3, backgroundColor: tints.muted },
}));

interface FileFieldProps extends FieldFrameProps, FileControl {
  /** The file on the server. It stays there until a replacement is accepted or the user confirms its removal. */
  savedFile?: FileDetails | null;
}

/** A form field for one photo or PDF. */
export function FileField({
  savedFile,
  change,
  uploadProgress,
  onChange,
  label,
  hint,
  error,
}: FileFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openFile = useOpenFile();
  const picker = useFilePicker({ title: label, allowsPdf: true, onPick: onChange });
  const removalSheet = useDisclosure();
  const file = change === undefined ? savedFile : change;

  function removeSavedFile(): void {
    removalSheet.close();
    onChange(null);
  }

  const removeButton = (
    <IconButton
      icon={X}
      label={t('files.remove')}
      color="muted"
      isPlain
      isDisabled={uploadProgress !== undefined}
      onPress={change ? () => onChange(undefined) : removalSheet.open}
    />
  );
  return (
    <FieldFrame
      label={label}
      hint={hint ?? t('files.limits')}
      error={picker.error ? getErrorMessage(picker.error) : error}
    >
      <Column>
        {file && (
          <ListCard>
            {change?.mime === 'application/pdf' && (
              <PdfPagePreview key={change.uri} file={change} pageIndex={0} />
            )}
            {change && change.mime !== 'application/pdf' && (
              <Image
                source={{ uri: change.uri }}
                accessible
                accessibilityLabel={t('files.preview')}
                contentFit="contain"
                cachePolicy="none"
                style={styles.preview}
              />
            )}
            <FileRow
              file={file}
              onPress={'id' in file ? () => openFile(file) : undefined}
              action={removeButton}
            />
          </ListCard>
        )}
        {uploadProgress === undefined ? (
          <Button
            variant="secondary"
            icon={Paperclip}
            label={t(file ? 'files.replace' : 'files.choose')}
            isBusy={picker.isPreparing}
            onPress={picker.open}
          />
        ) : (
          <ProgressBar label={t('files.uploading')} fraction={uploadProgress} />
        )}
      </Column>
      {picker.sheet}
      {removalSheet.isOpen && (
        <ConfirmSheet
          title={t('files.removal.title')}
          message={t('files.removal.message')}
          confirmLabel={t('files.removal.confirm')}
          onConfirm={removeSavedFile}
          onClose={removalSheet.close}
        />
      )}
    </FieldFrame>
  );
}
