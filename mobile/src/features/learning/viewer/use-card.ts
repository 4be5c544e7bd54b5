import { type Card, learningApi, type Material } from '@sonbit/contract/learning';
import { getCardPageOffset } from '@sonbit/contract/learning-rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getVisibleData, type QueryResult } from '@/components/query-state';
import { useApi } from '@/lib/api/api-provider';
import { buildQueryOptions } from '@/lib/api/use-api-query';
import { useSession } from '@/lib/session/session-provider';
import { getCardPageInput } from '../material-query';

// The adjacent page of a long deck starts loading this many cards before it is needed.
const PRELOAD_DISTANCE = 20;

interface DeckCard {
  /** Undefined until the card's page has loaded. */
  card: Card | undefined;
  pageCards: Card[] | undefined;
  pageQuery: QueryResult<unknown>;
}

function isPageInBody({ page }: Material<'card'>['body'], offset: number): boolean {
  return !page || page.offset === offset;
}

/** Returns the card at `position`, and loads its page unless `deck` came with it. */
export function useCard({ id, body }: Material<'card'>, position: number, staleTimeMs = 0): DeckCard {
  const offset = body.page ? getCardPageOffset(position) : 0;
  const isInBody = isPageInBody(body, offset);
  const pageQuery = useQuery({
    ...buildQueryOptions(useApi(), learningApi.getCardPage, getCardPageInput(id, offset)),
    enabled: !isInBody,
    staleTime: staleTimeMs,
  });
  const pageCards = isInBody ? body.cards : getVisibleData(pageQuery)?.cards;
  return { card: pageCards?.[position - offset], pageCards, pageQuery };
}

function usePagePrefetch({ id, body }: Material<'card'>, position: number): void {
  const { api, queryClient } = useSession();
  const offset = getCardPageOffset(position);
  const isNeeded = !isPageInBody(body, offset);
  useEffect(() => {
    if (isNeeded)
      void queryClient.prefetchQuery(
        buildQueryOptions(api, learningApi.getCardPage, getCardPageInput(id, offset)),
      );
  }, [api, queryClient, isNeeded, id, offset]);
}

export function useAdjacentPagePrefetch(deck: Material<'card'>, position: number): void {
  usePagePrefetch(deck, Math.max(position - PRELOAD_DISTANCE, 0));
  usePagePrefetch(deck, Math.min(position + PRELOAD_DISTANCE, deck.length - 1));
}
