import { isCardExpired, type StaffCard, staffCardApi } from '@sonbit/contract/staff-card';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { getVisibleData } from '@/components/query-state';
import { useImageUri } from '@/features/files/queries';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getCurrentTime } from '@/lib/clock';

const EXPIRY_CHECK_INTERVAL_MS = 10_000;

/** Loads the card and its photo, and keeps both on the device for offline use. */
export function useStaffCard(): { query: UseQueryResult<StaffCard>; photoUri: string | undefined } {
  const query = useApiQuery(staffCardApi.getCard, {});
  return { query, photoUri: useImageUri(getVisibleData(query)?.photoUrl, 'saved') };
}

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, EXPIRY_CHECK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Decided on the device, so that a card also expires offline and while it is on screen. */
export function useIsCardExpired(card: StaffCard): boolean {
  return useSyncExternalStore(subscribeToClock, () => isCardExpired(card, getCurrentTime()));
}
