import type { StaffDocument } from '@sonbit/contract/documents';
import type { ReactNode } from 'react';
import { FileRow } from '@/features/files/file-row';
import { useOpenFile } from '@/features/files/use-open-file';
import { useFormatter } from '@/lib/format';

export function DocumentRow({
  document,
  action,
}: {
  document: StaffDocument;
  action?: ReactNode;
}): ReactNode {
  const { formatRelativeDay } = useFormatter();
  const openFile = useOpenFile();
  const { file, title, uploadedAt } = document;
  return (
    <FileRow
      file={file}
      title={title}
      detail={formatRelativeDay(uploadedAt)}
      action={action}
      onPress={() => openFile(file, title)}
    />
  );
}
