import {
  type CourseSummary,
  learningApi,
  type MaterialSummary,
  type MaterialType,
} from '@sonbit/contract/learning';
import { buildSearchText, matchesSearch, splitSearchWords } from '@sonbit/contract/search';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import type { QueryResult } from '@/components/query-state';
import { listCachedPages, listCachedResponses } from '@/lib/api/query-keys';
import { useApiList } from '@/lib/api/use-api-query';
import { useIsOnline } from '@/lib/connectivity';

const { getHome, getCourse, getMaterial, listCourses, listMaterials } = learningApi;

/** Keeps the first duplicate's index and the last one's value. */
function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function listCachedMaterials(queryClient: QueryClient): MaterialSummary[] {
  return removeDuplicates([
    ...listCachedPages(queryClient, listMaterials).flatMap((page) => page.items),
    ...listCachedResponses(queryClient, getMaterial),
    ...listCachedResponses(queryClient, getCourse).flatMap((course) => course.lessons),
    ...listCachedResponses(queryClient, getHome).flatMap((home) => [...home.materials, ...home.continue]),
  ]);
}

export function listCachedCourses(queryClient: QueryClient): CourseSummary[] {
  return removeDuplicates([
    ...listCachedPages(queryClient, listCourses).flatMap((page) => page.items),
    ...listCachedResponses(queryClient, getCourse),
    ...listCachedResponses(queryClient, getHome).flatMap((home) => home.courses),
  ]);
}

function searchByTitle<Item extends { id: string; title: string }>(
  items: Item[],
  q = '',
): Item[] | undefined {
  if (items.length === 0) return undefined;
  const words = splitSearchWords(q);
  return removeDuplicates(items).filter(({ title }) => matchesSearch(buildSearchText(title), words));
}

/** Lists the server's materials, or offline, those in any cached response. */
export function useMaterialCatalog(
  { q, type }: { q?: string; type?: MaterialType },
  isEnabled: boolean,
): QueryResult<MaterialSummary[]> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useApiList(
    listMaterials,
    { query: { type, q } },
    { isEnabled, isTransient: q !== undefined },
  );
  if (isOnline) return query;

  const materials = [...(query.data ?? []), ...listCachedMaterials(queryClient)];
  const data = searchByTitle(materials, q)?.filter((material) => !type || material.type === type);
  return { data, error: query.error, refetch: query.refetch };
}

/** Lists the server's courses, or offline, those in any cached response. */
export function useCourseCatalog(q: string | undefined, isEnabled: boolean): QueryResult<CourseSummary[]> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useApiList(listCourses, { query: { q } }, { isEnabled, isTransient: q !== undefined });
  if (isOnline) return query;

  const courses = [...(query.data ?? []), ...listCachedCourses(queryClient)];
  return { data: searchByTitle(courses, q), error: query.error, refetch: query.refetch };
}
