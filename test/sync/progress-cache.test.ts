import { learningApi } from '@sonbit/contract/learning';
import { QueryClient } from '@tanstack/react-query';
import { beforeEach, expect, it, vi } from 'vitest';
import { cacheLocalProgress } from '../../mobile/src/features/learning/progress-cache';
import { getListKey, getQueryKey } from '../../mobile/src/lib/api/query-keys';
import { createStaff } from '../../server/test/accounts';
import { buildCourse, buildExam, buildMaterial, importCatalog } from '../../server/test/learning';
import { setUpTestServer } from '../../server/test/set-up-test-server';

const { getHome, getCourse, getMaterial, listCourses, listMaterials, saveProgress } = learningApi;

const server = setUpTestServer();
let staff: Awaited<ReturnType<typeof createStaff>>;
let ids: Record<string, string>;

/** Returns a cache of every response that shows progress. */
async function fetchCache() {
  const queryClient = new QueryClient();
  for (const [endpoint, input] of [
    [getHome, {}],
    [getCourse, { params: { id: ids.Course } }],
    [getMaterial, { params: { id: ids.A } }],
    [getMaterial, { params: { id: ids.B } }],
  ]) {
    queryClient.setQueryData(getQueryKey(endpoint, input), await staff.call(endpoint, input));
  }
  for (const endpoint of [listCourses, listMaterials])
    queryClient.setQueryData(getListKey(endpoint, {}), {
      pages: [await staff.call(endpoint)],
      pageParams: [null],
    });
  return queryClient;
}

function buildReport(change) {
  server.clock.advanceTime({ seconds: 1 });
  return { ...change, updatedAt: server.clock.now().toISOString() };
}

const getHomeCourse = (queryClient) => queryClient.getQueryData(getQueryKey(getHome, {})).courses[0];

beforeEach(async () => {
  staff = await createStaff(server);
  ids = await importCatalog(server, {
    materials: [buildMaterial('A'), buildMaterial('B')],
    courses: [buildCourse('Course', ['A', 'B'], { exam: buildExam(1) })],
  });
});

it.each([
  ['a started lesson', { A: { pageIndex: 1 } }],
  ['a completed lesson', { A: { completed: true } }],
  ['a started second lesson', { A: { completed: true }, B: { pageIndex: 1 } }],
  ['a skipped lesson', { B: { completed: true } }],
  ['the last lesson', { A: { completed: true }, B: { completed: true } }],
])('shows %s as the server will, in every cached response', async (_, changesByKey) => {
  const queryClient = await fetchCache();

  for (const [key, change] of Object.entries(changesByKey)) {
    const body = buildReport(change);
    cacheLocalProgress(queryClient, ids[key], body);
    await staff.call(saveProgress, { params: { id: ids[key] }, body });
  }

  expect(queryClient.getQueriesData({})).toEqual((await fetchCache()).getQueriesData({}));
});

it.each([{ completed: true }, { pageIndex: 1 }])(
  'writes nothing when %j is applied again',
  async (change) => {
    const queryClient = await fetchCache();
    const report = buildReport(change);
    cacheLocalProgress(queryClient, ids.A, report);
    const onCacheEvent = vi.fn();
    queryClient.getQueryCache().subscribe(onCacheEvent);

    cacheLocalProgress(queryClient, ids.A, report);

    expect(onCacheEvent).not.toHaveBeenCalled();
  },
);

it('shows a completion on Learn home when the material is not cached', async () => {
  const queryClient = await fetchCache();
  queryClient.removeQueries({ queryKey: [getMaterial.path] });

  cacheLocalProgress(queryClient, ids.A, buildReport({ completed: true }));

  expect(getHomeCourse(queryClient)).toMatchObject({ completionPercent: 50 });
});

it('does not count a completion from before the course’s countsFrom', async () => {
  await importCatalog(server, {
    assignments: [{ key: 'next', ...staff.reference, course: 'Course', countsFrom: '2027-02-01' }],
  });
  const queryClient = await fetchCache();

  cacheLocalProgress(queryClient, ids.A, buildReport({ completed: true }));

  expect(getHomeCourse(queryClient)).toMatchObject({ completionPercent: 0 });
});
