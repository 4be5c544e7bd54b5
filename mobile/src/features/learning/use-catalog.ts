import {
  type CourseSummary,
  learningApi,
  type MaterialSummary,
  type MaterialType,
} from '@sonbit/contract/learning';
import { buildSearchText, matchesSearch, splitSearchWords } from '@sonbit/contract/search';
import { useQueryClient } from '@tanstack/react-query';
import type { QueryResult } from '@/components/query-state';
import { listCachedPages, listCachedResponses } from '@/lib/api/query-keys';
import { useApiList } from '@/lib/api/use-api-query';
import { useIsOnline } from '@/lib/connectivity';

const { getHome, getCourse, getMaterial, listCourses, listMaterials } = learningApi;

/** Removes duplicates, keeping the first one's index and the last one's value, and filters by title. */
function searchByTitle<Item extends { id: string; title: string }>(
  items: Item[],
  q = '',
): Item[] | undefined {
  if (items.length === 0) return undefined;
  const words = splitSearchWords(q);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return [...itemsById.values()].filter(({ title }) => matchesSearch(buildSearchText(title), words));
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

  const materials = [
    ...(query.data ?? []),
    ...listCachedPages(queryClient, listMaterials).flatMap((page) => page.items),
    ...listCachedResponses(queryClient, getMaterial),
    ...listCachedResponses(queryClient, getCourse).flatMap((course) => course.lessons),
    ...listCachedResponses(queryClient, getHome).flatMap((home) => [...home.materials, ...home.continue]),
  ];
  const data = searchByTitle(materials, q)?.filter((material) => !type || material.type === type);
  return { data, error: query.error, refetch: query.refetch };
}

/** Lists the server's courses, or offline, those in any cached response. */
export function useCourseCatalog(q: string | undefined, isEnabled: boolean): QueryResult<CourseSummary[]> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useApiList(listCourses, { query: { q } }, { isEnabled, isTransient: q !== undefined });
  if (isOnline) return query;

  const courses = [
    ...(query.data ?? []),
    ...listCachedPages(queryClient, listCourses).flatMap((page) => page.items),
    ...listCachedResponses(queryClient, getCourse),
    ...listCachedResponses(queryClient, getHome).flatMap((home) => home.courses),
  ];
  return { data: searchByTitle(courses, q), error: query.error, refetch: query.refetch };
}
