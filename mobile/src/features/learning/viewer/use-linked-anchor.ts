import { idSchema } from '@sonbit/contract/common';
import { MAX_POSITION } from '@sonbit/contract/learning';
import { useLocalSearchParams } from 'expo-router';
import type { LinkedAnchor } from '../material-query';

/** Drops a malformed value, for which the server would refuse the whole material. */
export function useLinkedAnchor(): LinkedAnchor {
  const { position = '', cardId } = useLocalSearchParams<{ position?: string; cardId?: string }>();
  return {
    position: /^\d+$/.test(position) ? Math.min(Number(position), MAX_POSITION) : undefined,
    cardId: idSchema.safeParse(cardId).data,
  };
}
