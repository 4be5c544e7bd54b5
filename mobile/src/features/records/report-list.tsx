import { recordsApi } from '@sonbit/contract/records';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FileRow } from '@/features/files/file-row';
import { useOpenFile } from '@/features/files/use-open-file';
import { useApiList } from '@/lib/api/use-api-query';
import { useFormatter } from '@/lib/format';
import { RecordList } from './record-list';

export function ReportList(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  const openFile = useOpenFile();
  const reportsQuery = useApiList(recordsApi.listReports, { query: {} });
  return (
    <RecordList
      query={reportsQuery}
      variant="rows"
      renderItem={({ file, title, publishedAt }) => (
        <FileRow
          file={file}
          title={title}
          detail={formatRelativeDay(publishedAt)}
          onPress={() => openFile(file, title)}
        />
      )}
      empty={{ icon: FileText, title: t('records.reports.empty') }}
    />
  );
}
