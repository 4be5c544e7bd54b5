import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/progress';
import { QueryFallback, type QueryResult } from '@/components/query-state';
import { useDownloadProgress } from './queries';

/** The running, failed or offline state of a file's `download`. */
export function DownloadFallback({
  fileId,
  download,
}: {
  fileId: string;
  download: QueryResult<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const progress = useDownloadProgress(fileId);
  return (
    <>
      {progress !== undefined && <ProgressBar label={t('files.downloading')} fraction={progress} />}
      <QueryFallback query={download} skeleton={['page']} />
    </>
  );
}
