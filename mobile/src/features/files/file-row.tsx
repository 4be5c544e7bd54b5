import { FILE_FORMAT_NAMES, type FileDetails, type FileMimeType } from '@sonbit/contract/files';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/list-card';
import { joinCaption, useFormatter } from '@/lib/format';
import { removeExtension } from './file-name';

const FILE_STYLES: Record<FileMimeType, Pick<ListRowProps, 'icon' | 'tone'>> = {
  'application/pdf': { icon: FileText, tone: 'danger' },
  'image/jpeg': { icon: ImageIcon, tone: 'teal' },
  'image/png': { icon: ImageIcon, tone: 'teal' },
  'video/mp4': { icon: Play, tone: 'violet' },
};

interface FileRowProps extends Partial<Pick<ListRowProps, 'title' | 'trailing' | 'action' | 'onPress'>> {
  file: Pick<FileDetails, 'name' | 'mime' | 'sizeBytes'>;
  /** Follows the type and size in the caption. */
  detail?: string;
}

export function FileRow({
  file,
  detail,
  title = removeExtension(file.name),
  ...rowProps
}: FileRowProps): ReactNode {
  const { formatBytes } = useFormatter();
  return (
    <ListRow
      {...FILE_STYLES[file.mime]}
      title={title}
      caption={joinCaption(FILE_FORMAT_NAMES[file.mime], formatBytes(file.sizeBytes), detail)}
      {...rowProps}
    />
  );
}
