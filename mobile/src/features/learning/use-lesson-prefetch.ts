import { isContentLocked } from '@sonbit/contract/access';
import type { MaterialSummary } from '@sonbit/contract/learning';
import { useEffect } from 'react';
import { getFileCache } from '@/features/files/file-cache';
import { useIsOnline } from '@/lib/connectivity';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { prefetchMaterial } from './offline-prefetch';

// A larger document waits until it is opened, because the learner may be on mobile data and stop here.
const MAX_DOCUMENT_BYTES = { next: 5 * 1024 ** 2, listed: 1024 ** 2 };

async function prefetchLesson(session: Session, id: string, maxDocumentBytes: number): Promise<void> {
  const material = await prefetchMaterial(session, id);
  if (material.type === 'document' && material.body.file.sizeBytes <= maxDocumentBytes)
    await getFileCache(session).saveFile(material.body.file);
}

async function prefetchLessons(session: Session, ids: string[], maxDocumentBytes: number): Promise<void> {
  for (const id of ids)
    await prefetchLesson(session, id, maxDocumentBytes).catch(logFailure(`Prefetch of lesson ${id}`));
}

function useLessonPrefetch(lessons: MaterialSummary[], maxDocumentBytes: number): void {
  const session = useSession();
  const account = useAccount();
  const isOnline = useIsOnline();
  // A string, so that the effect does not repeat when only a lesson's progress changes.
  const joinedIds = lessons
    .filter((lesson) => !isContentLocked(account, lesson))
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    if (isOnline && joinedIds) void prefetchLessons(session, joinedIds.split(','), maxDocumentBytes);
  }, [session, isOnline, joinedIds, maxDocumentBytes]);
}

/** Loads `lesson` in the background, so that it opens without a round trip. */
export function useNextLessonPrefetch(lesson: MaterialSummary | undefined): void {
  useLessonPrefetch(lesson ? [lesson] : [], MAX_DOCUMENT_BYTES.next);
}

/** Loads the documents among `materials`, which would otherwise each take two round trips to open. */
export function useDocumentPrefetch(materials: MaterialSummary[]): void {
  useLessonPrefetch(
    materials.filter(({ type }) => type === 'document'),
    MAX_DOCUMENT_BYTES.listed,
  );
}
