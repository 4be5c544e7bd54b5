import { learningApi } from '@sonbit/contract/learning';
import { beforeEach, describe, expect, it } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { readTestVideo } from '../../../test/files';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  buildVideo,
  completeLessons,
  importCatalog,
} from '../../../test/learning';
import { listAllPages } from '../../../test/pages';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { lessonProgress } from '../catalog/tables';

const server = setUpTestServer();
let staff: Awaited<ReturnType<typeof createStaff>>;

beforeEach(async () => {
  staff = await createStaff(server);
});

async function listTitles(endpoint, query = {}, user = staff) {
  return (await listAllPages(user, endpoint, { query })).map(({ title }) => title);
}

function importCourse(lessonKeys) {
  return importCatalog(server, {
    materials: lessonKeys.map((key) => buildMaterial(key)),
    courses: [buildCourse('Course', lessonKeys, { exam: buildExam(1) })],
  });
}

function getCourse(id) {
  return staff.call(learningApi.getCourse, { params: { id } });
}

describe.each([
  ['material', learningApi.listMaterials],
  ['course', learningApi.listCourses],
])('the %s list', (kind, endpoint) => {
  /** Imports a material and a course for each of `keys`. `assignments` holds pairs of a key and import fields. */
  function importItems(keys, assignments = []) {
    return importCatalog(server, {
      materials: keys.map((key) => buildMaterial(key)),
      courses: keys.map((key) => buildCourse(key, [key])),
      assignments: assignments.map(([key, values], index) => ({
        key: `assignment-${index}`,
        ...staff.reference,
        [kind]: key,
        ...values,
      })),
    });
  }

  it.each([1, 2, 30])('orders dated assignments, undated ones, then the rest, %i per page', async (limit) => {
    await importItems(
      [...'ABCDEFG'],
      [
        ['B', {}],
        ['D', { dueDate: '2027-02-01' }],
        ['E', { dueDate: '2027-02-01' }],
        ['F', { dueDate: '2026-12-01' }],
      ],
    );
    expect(await listTitles(endpoint, { limit })).toEqual([...'FDEBACG']);
  });

  it('lists an item assigned twice once, with the earlier due date', async () => {
    await importItems(
      ['A'],
      [
        ['A', { dueDate: '2027-03-01' }],
        ['A', { dueDate: '2027-02-01' }],
      ],
    );
    expect(await staff.call(endpoint)).toMatchObject({ items: [{ assignment: { dueDate: '2027-02-01' } }] });
  });

  it('lists a finished assignment after the unfinished ones, and before the rest', async () => {
    await importItems(
      [...'ABC'],
      [
        ['B', { dueDate: '2027-01-01' }],
        ['C', {}],
      ],
    );
    const { items } = await staff.call(learningApi.listMaterials, { query: { q: 'B' } });
    await completeLessons(staff, [items[0].id]);
    expect(await listTitles(endpoint, { limit: 1 })).toEqual(['C', 'B', 'A']);
  });

  it('ignores an archived assignment', async () => {
    await importItems(['A', 'B'], [['B', { archived: true }]]);
    expect(await listTitles(endpoint)).toEqual(['A', 'B']);
  });

  it('ignores a colleague’s assignment', async () => {
    await importItems(['A', 'B'], [['B', {}]]);
    const colleague = await createStaff(server, { organization: staff.organization });
    expect(await listTitles(endpoint, {}, colleague)).toEqual(['A', 'B']);
  });

  it('has the same order on Learn home', async () => {
    await importItems(['A', 'B'], [['B', {}]]);
    const home = await staff.call(learningApi.getHome);
    expect(home[`${kind}s`]).toMatchObject([{ title: 'B' }, { title: 'A' }]);
  });

  it('merges public items with the organization’s, latest import first', async () => {
    const audiences = { A: 'public', B: staff.organization.code, C: 'public' };
    for (const [key, audience] of Object.entries(audiences)) {
      await importCatalog(server, {
        materials: [buildMaterial(key, { audience })],
        courses: [buildCourse(key, [key], { audience })],
      });
    }
    expect(await listTitles(endpoint, { limit: 1 })).toEqual([...'CBA']);
  });

  it('applies a search to assigned items too', async () => {
    await importItems(
      ['Laser room', 'Laser goggles', 'Gloves'],
      [
        ['Laser goggles', {}],
        ['Gloves', {}],
      ],
    );
    expect(await listTitles(endpoint, { q: 'laser' })).toEqual(['Laser goggles', 'Laser room']);
  });

  it('searches titles regardless of case and width', async () => {
    await importItems(['Laser', 'Gloves']);
    expect(await listTitles(endpoint, { q: 'ＡＳＥ' })).toEqual(['Laser']);
  });
});

describe('GET /materials', () => {
  it('filters by type', async () => {
    const content = { materials: [buildMaterial('Deck'), buildVideo('Clip')] };
    await importCatalog(server, content, { 'video.mp4': await readTestVideo() });
    expect(await listTitles(learningApi.listMaterials, { type: 'video' })).toEqual(['Clip']);
  });

  it('omits archived materials', async () => {
    await importCatalog(server, { materials: [buildMaterial('A', { archived: true }), buildMaterial('B')] });
    expect(await listTitles(learningApi.listMaterials)).toEqual(['B']);
  });

  it.each([
    [{ limit: 101 }, '400 invalid_request'],
    [{ q: 'a\0' }, '400 invalid_request'],
    [{ cursor: 'invalid' }, '400 invalid_cursor'],
    [{ cursor: Buffer.from('[0,9999999999]').toString('base64url') }, '400 invalid_cursor'],
  ])('rejects the query %j', async (query, expectedOutcome) => {
    expect(getOutcome(await staff.send(learningApi.listMaterials, { query }))).toBe(expectedOutcome);
  });
});

describe('a course', () => {
  it('lists its lessons in course order', async () => {
    await importCourse([...'ABC']);
    const ids = await importCatalog(server, { courses: [buildCourse('Course', [...'CAB'])] });
    expect((await getCourse(ids.Course)).lessons.map(({ title }) => title)).toEqual([...'CAB']);
  });

  it('unlocks its exam with the last lesson', async () => {
    const ids = await importCourse([...'ABC']);
    await completeLessons(staff, [ids.A, ids.B]);
    expect(await getCourse(ids.Course)).toMatchObject({ completionPercent: 66, exam: { unlocked: false } });
    await completeLessons(staff, [ids.C]);
    expect(await getCourse(ids.Course)).toMatchObject({ completionPercent: 100, exam: { unlocked: true } });
  });

  it('drops to 75% and locks its exam when a fourth lesson is added', async () => {
    const ids = await importCourse([...'ABC']);
    await completeLessons(staff, [ids.A, ids.B, ids.C]);
    await importCourse([...'ABCD']);
    expect(await getCourse(ids.Course)).toMatchObject({ completionPercent: 75, exam: { unlocked: false } });
  });

  it('shows 99% with a locked exam at 199 of 200 lessons', async () => {
    const keys = Array.from({ length: 200 }, (_, index) => `lesson-${index}`);
    const ids = await importCourse(keys);
    const progress = {
      accountId: staff.account.id,
      completedAt: server.clock.now(),
      updatedAt: server.clock.now(),
    };
    await server.context.db
      .insert(lessonProgress)
      .values(keys.slice(1).map((key) => ({ ...progress, materialId: ids[key] })));
    expect(await getCourse(ids.Course)).toMatchObject({ completionPercent: 99, exam: { unlocked: false } });
  });

  it('counts a lesson in every course that holds it', async () => {
    await importCourse(['A', 'B']);
    const ids = await importCatalog(server, { courses: [buildCourse('Other', ['A'])] });
    await completeLessons(staff, [ids.A]);
    expect(await getCourse(ids.Course)).toMatchObject({ completionPercent: 50 });
    expect(await getCourse(ids.Other)).toMatchObject({ completionPercent: 100 });
  });

  it('does not require an archived lesson', async () => {
    const ids = await importCourse(['A', 'B']);
    await completeLessons(staff, [ids.A]);
    await importCatalog(server, { materials: [buildMaterial('B', { archived: true })] });
    expect(await getCourse(ids.Course)).toMatchObject({ lessonIds: [ids.A], exam: { unlocked: true } });
  });
});

describe('query counts', () => {
  async function countQueriesByPath(keys) {
    await importCourse(keys);
    const ids = await importCatalog(server, {
      courses: keys.map((key) => buildCourse(`Course-${key}`, keys)),
    });
    await completeLessons(
      staff,
      keys.map((key) => ids[key]),
    );
    const counts = {};
    for (const endpoint of Object.values(learningApi).filter(({ method }) => method === 'GET')) {
      const id = endpoint === learningApi.getCourse ? ids.Course : ids.A;
      counts[endpoint.path] = await countQueries(() => staff.call(endpoint, { params: { id } }));
    }
    return counts;
  }

  it('do not grow with the rows on any read', async () => {
    const expectedCounts = await countQueriesByPath(['A']);
    expect(await countQueriesByPath([...'ABCDEF'])).toEqual(expectedCounts);
  });
});
