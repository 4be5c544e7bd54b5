import type { Endpoint, UntypedInput } from '@sonbit/contract/endpoint';
import type { Page } from '@sonbit/contract/pagination';
import type { ApiClient } from './api-client';

/** Follows `nextCursor` to the end of a list, and returns the items of every page. */
export async function listAllPages<Item = Record<string, unknown>>(
  client: ApiClient,
  endpoint: Endpoint,
  { params, query }: UntypedInput,
): Promise<Item[]> {
  const { items, nextCursor } = (await client.call(endpoint, { params, query })) as Page<Item>;
  if (!nextCursor) return items;
  const nextInput = { params, query: { ...query, cursor: nextCursor } };
  return [...items, ...(await listAllPages<Item>(client, endpoint, nextInput))];
}
