import type { FileDetails } from '@sonbit/contract/files';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/button';
import { FieldFrame, type FieldFrameProps } from '@/components/field-frame';
import { ListCard } from '@/components/list-card';
import { ProgressBar } from '@/components/progress';
import { getErrorMessage } from '@/lib/error-message';
import { FileRow } from '../file-row';
import { useOpenFile } from '../use-open-file';
import type { PreparedUpload } from './prepare-upload';
import { useFilePicker } from './use-file-picker';

interface FileFieldProps extends FieldFrameProps {
  /** A newly picked file, or one that is already on the server and can be opened. */
  value: PreparedUpload | FileDetails | null;
  uploadProgress: number | undefined;
  onChange(upload: PreparedUpload | null): void;
}

/** A form field for one photo or PDF. */
export function FileField({
  value,
  uploadProgress,
  onChange,
  label,
  hint,
  error,
}: FileFieldProps): ReactNode {
  const { t } = useTranslation();
  const openFile = useOpenFile();
  const picker = useFilePicker({ title: label, allowsPdf: true, onPick: onChange });
  return (
    <FieldFrame
      label={label}
      hint={hint ?? t('files.limits')}
      error={picker.error ? getErrorMessage(picker.error) : error}
    >
      {value ? (
        <ListCard>
          <FileRow
            file={value}
            onPress={'id' in value ? () => openFile(value) : undefined}
            action={
              <IconButton
                icon={X}
                label={t('files.remove')}
                color="muted"
                isPlain
                isDisabled={uploadProgress !== undefined}
                onPress={() => onChange(null)}
              />
            }
          />
        </ListCard>
      ) : (
        <Button
          variant="secondary"
          icon={Paperclip}
          label={t('files.choose')}
          isBusy={picker.isPreparing}
          onPress={picker.open}
        />
      )}
      {uploadProgress !== undefined && <ProgressBar label={t('files.uploading')} fraction={uploadProgress} />}
      {picker.sheet}
    </FieldFrame>
  );
}
