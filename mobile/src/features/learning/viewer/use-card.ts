import { type Card, learningApi, type Material } from '@sonbit/contract/learning';
import { getCardPageOffset } from '@sonbit/contract/learning-rules';
import { useQuery } from '@tanstack/react-query';
import { getVisibleData, type QueryResult } from '@/components/query-state';
import { useApi } from '@/lib/api/api-provider';
import { buildQueryOptions } from '@/lib/api/use-api-query';
import { getCardPageInput } from '../material-query';

interface DeckCard {
  /** Undefined until the card's page has loaded. */
  card: Card | undefined;
  pageCards: Card[] | undefined;
  pageQuery: QueryResult<unknown>;
}

/** Returns the card at `position`, and loads its page unless `deck` came with it. */
export function useCard({ id, body }: Material<'card'>, position: number, staleTimeMs = 0): DeckCard {
  const offset = body.page ? getCardPageOffset(position) : 0;
  const isInBody = !body.page || body.page.offset === offset;
  const pageQuery = useQuery({
    ...buildQueryOptions(useApi(), learningApi.getCardPage, getCardPageInput(id, offset)),
    enabled: !isInBody,
    staleTime: staleTimeMs,
  });
  const pageCards = isInBody ? body.cards : getVisibleData(pageQuery)?.cards;
  return { card: pageCards?.[position - offset], pageCards, pageQuery };
}
