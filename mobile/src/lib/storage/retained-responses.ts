import type { Endpoint, EndpointResponse } from '@sonbit/contract/endpoint';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { parseResponse } from '../api/parse-response';

/** Declares responses that outlive cache eviction, "Clear offline data" and an app update. */
export interface RetainedResponse<E extends Endpoint = Endpoint> {
  endpoint: E;
  /** Selects among the endpoint's responses, or lists by their first page. By default all are retained. */
  isRetained?(response: EndpointResponse<E>): boolean;
}

let getDeclarations: () => readonly RetainedResponse[] = () => [];

/** The shell calls this once at start, because `lib/` cannot import the features that declare them. */
export function registerRetainedResponses(getResponses: typeof getDeclarations): void {
  getDeclarations = getResponses;
}

function findDeclaration([path]: QueryKey): RetainedResponse | undefined {
  return getDeclarations().find(({ endpoint }) => endpoint.path === path);
}

export function isPagedList(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

export function isRetainedResponse(queryKey: QueryKey, data: unknown): boolean {
  const declaration = findDeclaration(queryKey);
  if (!declaration || data === undefined) return false;
  return declaration.isRetained?.(isPagedList(data) ? data.pages[0] : data) ?? true;
}

/** Parses `data` that another app version stored. Returns `undefined` if it is undeclared or no longer fits its schema. */
export function upgradeRetainedResponse(queryKey: QueryKey, data: unknown): unknown {
  const schema = findDeclaration(queryKey)?.endpoint.response;
  if (!schema) return undefined;
  if (!isPagedList(data)) return parseResponse(schema, data).data;
  const pages = data.pages.map((page) => parseResponse(schema, page).data);
  return pages.includes(undefined) ? undefined : { ...data, pages };
}
