import {
  MAX_PROGRAM_PAGE_SIZE,
  type ProgramFilter,
  type ProgramSummary,
  trainingApi,
} from '@sonbit/contract/training';
import { type Coordinates, computeDistanceKm } from '@sonbit/contract/training-rules';
import { useEffect, useMemo } from 'react';
import type { ListQuery } from '@/components/virtual-list';
import { useApiList } from '@/lib/api/use-api-query';

export type ListedProgram = ProgramSummary & { distanceKm?: number };

export function isFilterActive(filter: ProgramFilter): boolean {
  return Object.values(filter).some(Boolean);
}

/** The sort is stable, so programs at one venue stay in date order. */
function sortByDistance(programs: ProgramSummary[], origin: Coordinates): ListedProgram[] {
  return programs
    .map((program) => ({ ...program, distanceKm: computeDistanceKm(origin, program) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Pages by date. With an `origin`, loads every page and sorts on the device, so `origin` is never sent. */
export function useProgramList(
  filter: ProgramFilter,
  origin: Coordinates | undefined,
): ListQuery<ListedProgram> {
  const {
    data,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetching,
    isFetchingNextPage,
    isPlaceholderData,
  } = useApiList(
    trainingApi.listPrograms,
    { query: { ...filter, limit: origin && MAX_PROGRAM_PAGE_SIZE } },
    // Storing whole catalogs would evict the bookings that must stay readable offline.
    { isTransient: isFilterActive(filter) || origin !== undefined },
  );

  useEffect(() => {
    if (origin && hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [origin, hasNextPage, isFetching, error, fetchNextPage]);

  const programs = useMemo(() => {
    if (!origin) return data;
    const isComplete = data && !isPlaceholderData && !hasNextPage;
    return isComplete ? sortByDistance(data, origin) : undefined;
  }, [data, origin, isPlaceholderData, hasNextPage]);

  return { data: programs, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage };
}
