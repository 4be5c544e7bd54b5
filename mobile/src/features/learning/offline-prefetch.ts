import { isContentLocked } from '@sonbit/contract/access';
import { type Card, learningApi, type Material, type MaterialSummary } from '@sonbit/contract/learning';
import { useEffect } from 'react';
import { getFileCache } from '@/features/files/file-cache';
import { toImageReference } from '@/features/files/queries';
import { buildQueryOptions } from '@/lib/api/use-api-query';
import { useIsOnline } from '@/lib/connectivity';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { MAX_ENTRY_BYTES } from '@/lib/storage/query-persistence';
import { countUtf8Bytes } from '@/lib/storage/storage-area';
import { buildMaterialQueryOptions, getCardPageInput, listCardPageOffsets } from './material-query';

const PREFETCH_STALE_TIME_MS = 600_000;

export function prefetchMaterial(session: Session, id: string): Promise<Material> {
  return session.queryClient.fetchQuery({
    ...buildMaterialQueryOptions(session, id),
    staleTime: PREFETCH_STALE_TIME_MS,
  });
}

async function saveCardImages(session: Session, cards: Card[]): Promise<void> {
  for (const image of cards.flatMap(({ imageUrl }) => toImageReference(imageUrl) ?? [])) {
    await getFileCache(session).saveFile(image);
  }
}

/** Caches pages from the saved card on, up to the size of one response, so that a deck cannot evict the whole cache. */
async function cacheDeckCards({ api, queryClient }: Session, deck: Material<'card'>): Promise<Card[]> {
  if (!deck.body.page) return deck.body.cards;
  const offsets = listCardPageOffsets(deck);
  const startIndex = offsets.indexOf(deck.body.page.offset);
  const cards: Card[] = [];
  let sizeBytes = 0;
  for (const offset of [...offsets.slice(startIndex), ...offsets.slice(0, startIndex)]) {
    const page = await queryClient.fetchQuery({
      ...buildQueryOptions(api, learningApi.getCardPage, getCardPageInput(deck.id, offset)),
      staleTime: PREFETCH_STALE_TIME_MS,
    });
    cards.push(...page.cards);
    sizeBytes += countUtf8Bytes(JSON.stringify(page));
    if (sizeBytes >= MAX_ENTRY_BYTES) break;
  }
  return cards;
}

/** Saves the text of every lesson first, so that a slow or failed image cannot leave a lesson unsaved. */
async function saveCardLessons(session: Session, lessons: MaterialSummary[]): Promise<void> {
  const decks: Card[][] = [];
  for (const { id } of lessons) {
    const material = await prefetchMaterial(session, id);
    if (material.type === 'card') decks.push(await cacheDeckCards(session, material));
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

export function useCardImagePrefetch(cards: Card[] | undefined): void {
  const session = useSession();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline && cards) saveCardImages(session, cards).catch(logFailure('Card image prefetch'));
  }, [session, isOnline, cards]);
}
