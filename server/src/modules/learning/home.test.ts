import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createStaff, type TestUser } from '../../../test/accounts';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  completeLessons,
  importCatalog,
  importUnlockedExam,
} from '../../../test/learning';
import { listAllPages } from '../../../test/pages';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
let member: TestUser;
let ids: Record<string, string>;

const getHome = () => member.call(learningApi.getHome);
const listTitles = (items) => items.map(({ title }) => title);

function saveProgress(key, body) {
  server.clock.advanceTime({ seconds: 1 });
  return member.call(learningApi.saveProgress, { params: { id: ids[key] }, body });
}

beforeEach(async () => {
  member = await createMember(server);
  await importCatalog(server, {
    materials: ['A', 'Shared', 'C', 'X', 'Loose'].map((key) => buildMaterial(key)),
    courses: [buildCourse('Old', ['A', 'Shared', 'C'])],
  });
  ids = await importCatalog(server, {
    courses: [
      buildCourse('New 1', ['Shared', 'X']),
      buildCourse('New 2', ['X']),
      buildCourse('New 3', ['X']),
    ],
  });
});

describe('courses', () => {
  it('keeps a course in progress ahead of three newer ones', async () => {
    await completeLessons(member, [ids.A]);
    expect(listTitles((await getHome()).courses)).toEqual(['Old', 'New 1', 'New 2']);
  });

  it('pages through the courses in progress first, most recently studied first', async () => {
    await saveProgress('A', { completed: true });
    await saveProgress('X', { pageIndex: 1, courseId: ids['New 3'] });
    const courses = await listAllPages(member, learningApi.listCourses, { query: { limit: 1 } });
    expect(listTitles(courses)).toEqual(['New 3', 'Old', 'New 1', 'New 2']);
  });

  it('does not treat a finished course as in progress when a lesson is read again', async () => {
    await completeLessons(member, [ids.A, ids.Shared, ids.C]);
    await saveProgress('A', { pageIndex: 1 });
    expect(listTitles((await getHome()).courses)).toEqual(['New 1', 'New 2', 'New 3']);
  });
});

describe('Continue', () => {
  it('offers the next lesson between lessons', async () => {
    await completeLessons(member, [ids.A]);
    expect((await getHome()).continue).toMatchObject([
      { title: 'Shared', courseId: ids.Old, progress: null },
    ]);
  });

  it('offers only the started lesson of a course, even after a skipped one', async () => {
    await saveProgress('C', { pageIndex: 1 });
    expect((await getHome()).continue).toMatchObject([{ title: 'C', progress: { pageIndex: 1 } }]);
  });

  it('orders next lessons among started ones by the time of study', async () => {
    await saveProgress('Loose', { pageIndex: 1 });
    await saveProgress('A', { completed: true });
    await saveProgress('X', { pageIndex: 1 });
    expect(listTitles((await getHome()).continue)).toEqual(['X', 'Shared', 'Loose']);
  });

  it('skips an archived lesson', async () => {
    await completeLessons(member, [ids.A]);
    await importCatalog(server, { materials: [buildMaterial('Shared', { archived: true })] });
    expect(listTitles((await getHome()).continue)).toEqual(['C']);
  });

  it('does not start the other course of a shared lesson', async () => {
    await completeLessons(member, [ids.A, ids.Shared]);
    expect(listTitles((await getHome()).continue)).toEqual(['C']);
  });
});

describe('the course of a shared lesson', () => {
  const getCourseId = async () =>
    (await member.call(learningApi.getMaterial, { params: { id: ids.Shared } })).courseId;

  it('is the one in progress', async () => {
    await completeLessons(member, [ids.A]);
    expect(await getCourseId()).toBe(ids.Old);
  });

  it('is the one from which the lesson was opened', async () => {
    await saveProgress('Shared', { pageIndex: 1, courseId: ids.Old });
    expect(await getCourseId()).toBe(ids.Old);
  });

  it('is never a reported course that does not hold the lesson', async () => {
    await saveProgress('Shared', { pageIndex: 1, courseId: ids['New 2'] });
    expect(await getCourseId()).toBe(ids['New 1']);
  });
});

describe('an open attempt', () => {
  async function startAttempt() {
    const { exam } = await importUnlockedExam(server, member, buildExam(1, { timeLimitMin: 10 }));
    return member.call(examsApi.startAttempt, { params: { id: exam } });
  }

  it('is listed with its deadline', async () => {
    const { id, courseId, title, deadline } = await startAttempt();
    expect((await getHome()).openAttempts).toEqual([{ id, courseId, title, deadline }]);
  });

  it('is not listed after its deadline', async () => {
    await startAttempt();
    server.clock.advanceTime({ minutes: 11 });
    expect((await getHome()).openAttempts).toEqual([]);
  });
});

it('gives each of several simultaneous requests the home of its own account', async () => {
  const staff = await createStaff(server);
  await importCatalog(server, {
    materials: [buildMaterial('Private', { audience: staff.organization.code })],
  });
  await saveProgress('A', { pageIndex: 1 });
  const users = [member, staff, await createMember(server), member];
  const expectedHomes = [];
  for (const user of users) expectedHomes.push(await user.call(learningApi.getHome));

  expect(await Promise.all(users.map((user) => user.call(learningApi.getHome)))).toEqual(expectedHomes);
  expect(new Set(expectedHomes.map((home) => JSON.stringify(home))).size).toBe(3);
});
