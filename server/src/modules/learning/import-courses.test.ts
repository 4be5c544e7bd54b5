import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { describe, expect, it } from 'vitest';
import { createMember, createStaff } from '../../../test/accounts';
import { importContent, tryImport } from '../../../test/admin';
import { buildCourse, buildExam, buildMaterial, importCatalog } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

const materials = [buildMaterial('first'), buildMaterial('second')];
const content = {
  materials,
  courses: [buildCourse('basics', ['first', 'second'], { exam: buildExam(2, { timeLimitMin: 10 }) })],
};

/** Imports `content` and then `laterContent`, and returns the course as a member reads it. */
async function getCourseAfter(laterContent) {
  const { basics: id } = await importCatalog(server, content);
  await importContent(server, laterContent);
  return (await createMember(server)).call(learningApi.getCourse, { params: { id } });
}

it.each([
  [
    'an organization’s lesson in a public course',
    'public',
    ['private'],
    'No material "private" is visible to audience "public"',
  ],
  [
    'another organization’s lesson',
    'other',
    ['private'],
    'No material "private" is visible to audience "other"',
  ],
  ['an empty lesson list', 'public', [], 'A course needs at least one lesson'],
  ['a new course without lessons', 'public', undefined, 'lessons: Required for a new course'],
  ['a repeated lesson', 'public', ['first', 'first'], 'A lesson is listed twice'],
])('refuses %s', async (_, audience, lessons, expected) => {
  const { stderr } = await tryImport(server, {
    organizations: ['clinic', 'other'].map((code) => ({ code, name: code })),
    materials: [...materials, buildMaterial('private', { audience: 'clinic' })],
    courses: [buildCourse('basics', lessons, { audience })],
  });
  expect(stderr).toContain(expected);
});

it('prefers the organization’s material to a public one with the same key', async () => {
  const staff = await createStaff(server);
  const audience = staff.organization.code;
  const { basics: id } = await importCatalog(server, {
    materials: [...materials, buildMaterial('first', { audience, title: 'own' })],
    courses: [buildCourse('basics', ['first', 'second'], { audience })],
  });
  const { lessons } = await staff.call(learningApi.getCourse, { params: { id } });
  expect(lessons).toMatchObject([{ title: 'own' }, { title: 'second' }]);
});

it('changes nothing on a second run', async () => {
  await importContent(server, content);
  expect((await importContent(server, content)).trimEnd().split('\n')).toEqual([
    'materials: 0 added, 0 changed, 2 unchanged',
    'cards: 0 added, 0 changed, 6 unchanged',
    'courses: 0 added, 0 changed, 1 unchanged',
    'exams: 0 added, 0 changed, 1 unchanged',
    'questions: 0 added, 0 changed, 2 unchanged',
  ]);
});

it('reorders lessons', async () => {
  const { lessons } = await getCourseAfter({ courses: [buildCourse('basics', ['second', 'first'])] });
  expect(lessons).toMatchObject([{ title: 'second' }, { title: 'first' }]);
});

it('removes an archived material from its courses', async () => {
  const { lessons } = await getCourseAfter({ materials: [buildMaterial('first', { archived: true })] });
  expect(lessons).toMatchObject([{ title: 'second' }]);
});

it('adds a lesson that was archived when it was listed, once it is restored', async () => {
  const { basics: id } = await importCatalog(server, {
    materials: [buildMaterial('first', { archived: true }), buildMaterial('second')],
    courses: content.courses,
  });
  await importContent(server, { materials: [buildMaterial('first', { archived: false })] });
  const { lessons } = await (await createMember(server)).call(learningApi.getCourse, { params: { id } });
  expect(lessons).toMatchObject([{ title: 'first' }, { title: 'second' }]);
});

it('keeps the lessons and the exam that a later import omits', async () => {
  expect(
    await getCourseAfter({ courses: [buildCourse('basics', undefined, { title: 'Renamed' })] }),
  ).toMatchObject({
    title: 'Renamed',
    lessons: [{ title: 'first' }, { title: 'second' }],
    exam: { questionCount: 2, timeLimitMin: 10 },
  });
});

it('removes a time limit that is set to null', async () => {
  const exam = buildExam(2, { timeLimitMin: null });
  expect(await getCourseAfter({ courses: [buildCourse('basics', undefined, { exam })] })).toMatchObject({
    exam: { timeLimitMin: null },
  });
});

it('withdraws an archived exam', async () => {
  const exam = buildExam(2, { archived: true });
  expect(await getCourseAfter({ courses: [buildCourse('basics', undefined, { exam })] })).toMatchObject({
    exam: null,
  });
});

it('withdraws an archived course', async () => {
  await importContent(server, content);
  await importContent(server, { courses: [buildCourse('basics', undefined, { archived: true })] });
  expect((await (await createMember(server)).call(learningApi.listCourses)).items).toEqual([]);
});

describe('a course whose lessons are all archived', () => {
  async function archiveAllLessons() {
    const ids = await importCatalog(server, content);
    await importContent(server, {
      materials: materials.map((material) => ({ ...material, archived: true })),
    });
    return { ids, member: await createMember(server) };
  }

  it('is not listed', async () => {
    const { member } = await archiveAllLessons();
    expect((await member.call(learningApi.listCourses)).items).toEqual([]);
    expect((await member.call(learningApi.getHome)).courses).toEqual([]);
  });

  it('is not found by id', async () => {
    const { ids, member } = await archiveAllLessons();
    expect((await member.send(learningApi.getCourse, { params: { id: ids.basics } })).statusCode).toBe(404);
  });

  it('rejects a new exam attempt', async () => {
    const { ids, member } = await archiveAllLessons();
    const response = await member.send(examsApi.startAttempt, { params: { id: ids.exam } });
    expect(response.statusCode).toBe(404);
  });
});
