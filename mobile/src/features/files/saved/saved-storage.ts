import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';
import { getDevice } from '@/lib/device';
import { defineSessionService, type Session } from '@/lib/session/session';
import { createStorageArea } from '@/lib/storage/storage-area';

/** Holds the saved items and their responses. One course can exceed all of AsyncStorage, so it is on the file system. */
export const getSavedStorage = defineSessionService(({ accountId, signal }) =>
  createStorageArea(getDevice().fileStore.keyValueStore, `${accountId}/`, signal),
);

export function getResponseKey(queryKey: QueryKey): string {
  return `response/${hashKey(queryKey).replace(/\W+/g, '-')}`;
}

/** Keeps the query cache from showing a response that has been replaced or withdrawn. One on screen is refetched. */
export function dropCachedResponses({ queryClient }: Session, responseKeys: string[]): void {
  const predicate = ({ queryKey }: Query): boolean => responseKeys.includes(getResponseKey(queryKey));
  queryClient.removeQueries({ type: 'inactive', predicate });
  void queryClient.invalidateQueries({ predicate });
}
