import type { EndpointInput } from '@sonbit/contract/endpoint';
import { type DeckQuery, learningApi, type Material } from '@sonbit/contract/learning';
import { CARD_PAGE_SIZE } from '@sonbit/contract/learning-rules';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { getQueryKey } from '@/lib/api/query-keys';
import type { Session } from '@/lib/session/session';

const { getCardPage, getMaterial } = learningApi;

/** The card, page or second at which a link opens a material. */
export type LinkedAnchor = Pick<DeckQuery, 'position' | 'cardId'>;

export function getCardPageInput(deckId: string, offset: number): EndpointInput<typeof getCardPage> {
  return { params: { id: deckId }, query: { offset } };
}

/** Returns no offset for a material whose own response holds its whole body. */
export function listCardPageOffsets(material: Material): number[] {
  if (material.type !== 'card' || !material.body.page) return [];
  return Array.from(
    { length: Math.ceil(material.length / CARD_PAGE_SIZE) },
    (_, index) => index * CARD_PAGE_SIZE,
  );
}

/** `anchor` only selects the page of a long deck that comes with it, so a material has one key for all anchors. */
export function buildMaterialQueryOptions(
  { api, queryClient }: Session,
  id: string,
  anchor?: LinkedAnchor,
): FetchQueryOptions<Material> {
  return {
    queryKey: getQueryKey(getMaterial, { params: { id } }),
    async queryFn() {
      const material = await api.call(getMaterial, { params: { id }, query: { paged: true, ...anchor } });
      // The next response can hold another page, and this one must stay readable offline.
      if (material.type === 'card' && material.body.page) {
        const { cards, page } = material.body;
        queryClient.setQueryData(getQueryKey(getCardPage, getCardPageInput(id, page.offset)), { cards });
      }
      return material;
    },
  };
}
