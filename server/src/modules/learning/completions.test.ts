import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createStaff, type TestUser } from '../../../test/accounts';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  completeExam,
  completeLessons,
  importCatalog,
  importUnlockedExam,
} from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { courseCompletions } from '../catalog/tables';

const server = setUpTestServer();
let member: TestUser;
let ids: Record<string, string>;

const listCompletions = () => server.context.db.select().from(courseCompletions);
const countCompletedCourses = async () => (await member.call(learningApi.getStudyProgress)).coursesCompleted;

beforeEach(async () => {
  member = await createMember(server);
  ids = await importCatalog(server, { materials: [...'ABC'].map((key) => buildMaterial(key)) });
});

describe('a course without an exam', () => {
  beforeEach(() => importCatalog(server, { courses: [buildCourse('Course', ['A', 'B'])] }));

  it('is completed at the time of its last lesson', async () => {
    await completeLessons(member, [ids.A]);
    server.clock.advanceTime({ days: 1 });
    await completeLessons(member, [ids.B]);
    expect(await listCompletions()).toMatchObject([
      { title: 'Course', completedAt: server.clock.now(), score: null },
    ]);
  });

  it('is completed once when its lessons are reported concurrently', async () => {
    await Promise.all([ids.A, ids.B, ids.A, ids.B].map((id) => completeLessons(member, [id])));
    expect(await listCompletions()).toHaveLength(1);
  });

  it.each([
    ['archives it', buildCourse('Course', undefined, { archived: true })],
    ['adds a lesson', buildCourse('Course', [...'ABC'])],
    ['removes its first lesson', buildCourse('Course', ['B'])],
    ['renames it', buildCourse('Course', undefined, { title: 'Renamed' })],
  ])('keeps its completion when an import %s', async (_, course) => {
    await completeLessons(member, [ids.A]);
    server.clock.advanceTime({ days: 1 });
    await completeLessons(member, [ids.B]);
    const expectedCompletions = await listCompletions();

    await importCatalog(server, { courses: [course] });

    expect(await listCompletions()).toEqual(expectedCompletions);
    expect(await countCompletedCourses()).toBe(1);
  });

  it.each([
    ['archives', { materials: [buildMaterial('B', { archived: true })] }],
    ['removes', { courses: [buildCourse('Course', ['A'])] }],
  ])('is completed when an import %s its last unfinished lesson', async (_, content) => {
    await completeLessons(member, [ids.A]);
    await importCatalog(server, content);
    expect(await listCompletions()).toHaveLength(1);
  });

  it('is not completed by an import that replaces its unfinished lesson', async () => {
    await completeLessons(member, [ids.A]);
    await importCatalog(server, {
      materials: [buildMaterial('B', { archived: true })],
      courses: [buildCourse('Course', ['A', 'C'])],
    });
    expect(await countCompletedCourses()).toBe(0);
  });

  it('is not completed while it is archived', async () => {
    await importCatalog(server, { courses: [buildCourse('Course', undefined, { archived: true })] });
    await completeLessons(member, [ids.A, ids.B]);
    expect(await countCompletedCourses()).toBe(0);
  });

  it('is not completed by someone outside its audience', async () => {
    const { organization } = await createStaff(server);
    await completeLessons(member, [ids.C]);
    await importCatalog(server, {
      courses: [buildCourse('Private', ['C'], { audience: organization.code })],
    });
    expect(await listCompletions()).toEqual([]);
  });
});

describe('a course with an exam', () => {
  beforeEach(async () => {
    ids = await importUnlockedExam(server, member, buildExam(1, { timeLimitMin: 10 }));
  });

  async function abandonPassingAttempt() {
    const { id, deadline } = await member.call(examsApi.startAttempt, { params: { id: ids.exam } });
    await member.call(examsApi.saveAnswers, { params: { id }, body: { answers: [0] } });
    server.clock.advanceTime({ days: 1 });
    return new Date(deadline);
  }

  it('counts in "Courses completed" at 100%, but has no completion after a failed attempt', async () => {
    await completeExam(member, ids.exam, [1]);
    expect(await countCompletedCourses()).toBe(1);
    expect(await listCompletions()).toEqual([]);
  });

  it('is completed by its first pass only', async () => {
    await completeExam(member, ids.exam, [0]);
    const completedAt = server.clock.now();
    server.clock.advanceTime({ days: 1 });
    await completeExam(member, ids.exam, [0]);
    expect(await listCompletions()).toMatchObject([{ completedAt, score: 100 }]);
  });

  it('is completed at the deadline of a passing attempt that was never submitted', async () => {
    const deadline = await abandonPassingAttempt();
    await member.call(learningApi.getHome);
    expect(await listCompletions()).toMatchObject([{ completedAt: deadline }]);
  });

  it('is completed by that attempt even if a lesson is added before the next read', async () => {
    const deadline = await abandonPassingAttempt();
    await importCatalog(server, { courses: [buildCourse('Basics', ['Intro', 'A'])] });
    await member.call(learningApi.getHome);
    expect(await listCompletions()).toMatchObject([{ completedAt: deadline }]);
  });

  it('is completed when a corrected answer turns a failed attempt into a pass', async () => {
    await completeExam(member, ids.exam, [1]);
    const [question] = buildExam(1).questions;
    const exam = buildExam(1, { questions: [{ ...question, answerIndex: 1 }] });
    await importCatalog(server, { courses: [buildCourse('Basics', undefined, { exam })] });
    expect(await listCompletions()).toMatchObject([{ score: 100 }]);
  });

  it('is completed when its exam is withdrawn', async () => {
    const exam = buildExam(1, { archived: true });
    await importCatalog(server, { courses: [buildCourse('Basics', undefined, { exam })] });
    expect(await listCompletions()).toMatchObject([{ score: null }]);
  });
});
