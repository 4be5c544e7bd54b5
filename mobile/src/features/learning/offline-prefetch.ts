import { isContentLocked } from '@sonbit/contract/access';
import { type Card, learningApi, type MaterialSummary } from '@sonbit/contract/learning';
import { useEffect } from 'react';
import { getFileCache } from '@/features/files/file-cache';
import { toImageReference } from '@/features/files/queries';
import { buildQueryOptions } from '@/lib/api/use-api-query';
import { useIsOnline } from '@/lib/connectivity';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import { useAccount, useSession } from '@/lib/session/session-provider';

const PREFETCH_STALE_TIME_MS = 600_000;

async function saveCardImages(session: Session, cards: Card[]): Promise<void> {
  for (const image of cards.flatMap(({ imageUrl }) => toImageReference(imageUrl) ?? [])) {
    await getFileCache(session).saveFile(image);
  }
}

/** Saves the text of every lesson first, so that a slow or failed image cannot leave a lesson unsaved. */
async function saveCardLessons(session: Session, lessons: MaterialSummary[]): Promise<void> {
  const decks: Card[][] = [];
  for (const { id } of lessons) {
    const queryOptions = buildQueryOptions(session.api, learningApi.getMaterial, { params: { id } });
    const material = await session.queryClient.fetchQuery({
      ...queryOptions,
      staleTime: PREFETCH_STALE_TIME_MS,
    });
    if (material.type === 'card') decks.push(material.body.cards);
  }
  await saveCardImages(session, decks.flat());
}

/** Saves a course's card lessons and their images for offline reading. */
export function useCardLessonPrefetch(lessons: MaterialSummary[]): void {
  const session = useSession();
  const account = useAccount();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const cardLessons = lessons.filter(
      (lesson) => lesson.type === 'card' && !isContentLocked(account, lesson),
    );
    saveCardLessons(session, cardLessons).catch(logFailure('Lesson prefetch'));
  }, [session, account, isOnline, lessons]);
}

export function useCardImagePrefetch(cards: Card[]): void {
  const session = useSession();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) saveCardImages(session, cards).catch(logFailure('Card image prefetch'));
  }, [session, isOnline, cards]);
}
