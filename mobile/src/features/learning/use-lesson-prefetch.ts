import { isContentLocked } from '@sonbit/contract/access';
import type { MaterialSummary } from '@sonbit/contract/learning';
import { useEffect } from 'react';
import { getFileCache } from '@/features/files/file-cache';
import { useIsOnline } from '@/lib/connectivity';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { buildMaterialQueryOptions } from '../material-query';

// A larger document waits until it is opened, because the learner may be on mobile data and stop here.
const MAX_DOCUMENT_BYTES = 5 * 1024 ** 2;

async function prefetchLesson(session: Session, id: string): Promise<void> {
  const material = await session.queryClient.ensureQueryData(buildMaterialQueryOptions(session, id));
  if (material.type === 'document' && material.body.file.sizeBytes <= MAX_DOCUMENT_BYTES)
    await getFileCache(session).saveFile(material.body.file);
}

/** Loads `lesson` in the background, so that it opens without a round trip. */
export function useLessonPrefetch(lesson: MaterialSummary | undefined): void {
  const session = useSession();
  const account = useAccount();
  const isOnline = useIsOnline();
  const id = lesson && !isContentLocked(account, lesson) ? lesson.id : undefined;
  useEffect(() => {
    if (isOnline && id) prefetchLesson(session, id).catch(logFailure('Next lesson prefetch'));
  }, [session, isOnline, id]);
}
