import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/progress';
import { QueryFallback, type QueryResult } from '@/components/query-state';
import { Skeleton } from '@/components/skeleton';
import { useDownloadProgress } from './queries';

/** The running, failed or offline state of a file's `download`, and the skeleton while a finished one opens. */
export function DownloadFallback({
  fileId,
  download,
}: {
  fileId: string | undefined;
  download: QueryResult<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const progress = useDownloadProgress(fileId);
  return (
    <>
      {progress !== undefined && <ProgressBar label={t('files.downloading')} fraction={progress} />}
      {download.data ? (
        <Skeleton shapes={['page']} />
      ) : (
        <QueryFallback query={download} skeleton={['page']} />
      )}
    </>
  );
}
