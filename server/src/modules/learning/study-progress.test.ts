import { randomUUID } from 'node:crypto';
import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  completeExam,
  completeLessons,
  importCatalog,
  importUnlockedExam,
} from '../../../test/learning';
import { listAllPages } from '../../../test/pages';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { studySessions } from '../catalog/tables';

const server = setUpTestServer();
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server);
});

function reportStudyTime(body, headers = {}) {
  return member.call(learningApi.reportStudyTime, { body }, headers);
}

async function getCurrentWeek(headers = {}) {
  return (await member.call(learningApi.getStudyProgress, {}, headers)).weeks.at(-1);
}

describe('study time', () => {
  it('sums seconds before rounding, on Progress and on Learn home', async () => {
    for (const seconds of [25, 25, 25, 25]) await reportStudyTime({ seconds });
    expect(await getCurrentWeek()).toEqual({ weekStart: '2027-01-04', minutes: 2 });
    expect((await member.call(learningApi.getHome)).summary.minutesThisWeek).toBe(2);
  });

  it('counts reports with one id once, at their highest value', async () => {
    const id = randomUUID();
    for (const seconds of [60, 180, 180, 120]) await reportStudyTime({ id, seconds });
    expect(await getCurrentWeek()).toMatchObject({ minutes: 3 });
  });

  it('is not changed by another account’s report with the same id', async () => {
    const id = randomUUID();
    await reportStudyTime({ id, minutes: 1 });
    await (await createMember(server)).call(learningApi.reportStudyTime, { body: { id, minutes: 9 } });
    expect(await getCurrentWeek()).toMatchObject({ minutes: 1 });
  });

  it('fills eight weeks that start on Monday', async () => {
    await reportStudyTime({ date: '2027-01-03', minutes: 5 });
    await reportStudyTime({ date: '2027-01-04', minutes: 7 });
    const { weeks } = await member.call(learningApi.getStudyProgress);
    expect(weeks.map(({ minutes }) => minutes)).toEqual([0, 0, 0, 0, 0, 0, 5, 7]);
  });

  it.each([
    [{}, '2027-01-11'],
    [{ 'time-zone': 'Asia/Shanghai' }, '2027-01-04'],
  ])(
    'with the headers %j falls in the week of %s, at 00:30 on Monday in Seoul',
    async (headers, weekStart) => {
      server.clock.setTime('2027-01-11T00:30:00+09:00');
      await reportStudyTime({ minutes: 5 }, headers);
      expect(await getCurrentWeek(headers)).toEqual({ weekStart, minutes: 5 });
    },
  );

  it.each([
    [{ seconds: 86_401 }, '400 invalid_request'],
    [{ seconds: 60, minutes: 1 }, '400 invalid_request'],
    [{}, '400 invalid_request'],
    [{ seconds: 60, date: '2027-01-10' }, '400 future_study_date'],
  ])('rejects the report %j', async (body, expectedOutcome) => {
    expect(getOutcome(await member.send(learningApi.reportStudyTime, { body }))).toBe(expectedOutcome);
  });

  it('accepts 24 hours for one day from concurrent reports, and rejects the rest', async () => {
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => member.send(learningApi.reportStudyTime, { body: { minutes: 480 } })),
    );
    expect(responses.map(getOutcome)).toContain('400 daily_study_limit');
    expect(await getCurrentWeek()).toMatchObject({ minutes: 1440 });
  });

  it('applies the daily limit to the stored date of a repeated id', async () => {
    const id = randomUUID();
    await reportStudyTime({ id, minutes: 1 });
    await reportStudyTime({ minutes: 1439 });
    const response = await member.send(learningApi.reportStudyTime, {
      body: { id, minutes: 9, date: '2027-01-05' },
    });
    expect(getOutcome(response)).toBe('400 daily_study_limit');
  });

  it('stores the content on which the time was spent', async () => {
    const ids = await importUnlockedExam(server, member, buildExam(1));
    const content = { materialId: ids.Intro, courseId: ids.Basics };
    await reportStudyTime({ seconds: 19, ...content });
    expect(await server.context.db.select().from(studySessions)).toMatchObject([{ seconds: 19, ...content }]);
  });

  it('counts time that names unknown content', async () => {
    await reportStudyTime({ minutes: 5, materialId: randomUUID(), courseId: randomUUID() });
    expect(await getCurrentWeek()).toMatchObject({ minutes: 5 });
  });

  it('rejects an unknown time zone', async () => {
    const response = await member.send(learningApi.getStudyProgress, {}, { 'time-zone': 'Asia/Nowhere' });
    expect(getOutcome(response)).toBe('400 invalid_time_zone');
  });
});

describe('totals', () => {
  it('count only the courses at 100%', async () => {
    const ids = await importCatalog(server, {
      materials: [buildMaterial('A'), buildMaterial('B')],
      courses: [buildCourse('Short', ['A']), buildCourse('Long', ['A', 'B'])],
    });
    await completeLessons(member, [ids.A]);
    expect(await member.call(learningApi.getStudyProgress)).toMatchObject({ coursesCompleted: 1 });
  });

  it('count an exam that was passed twice and then failed as one', async () => {
    const ids = await importUnlockedExam(server, member, buildExam(1));
    for (const answers of [[0], [0], [1]]) await completeExam(member, ids.exam, answers);
    expect(await member.call(learningApi.getStudyProgress)).toMatchObject({ examsPassed: 1 });
  });
});

describe('history', () => {
  it('pages through completed materials and graded attempts, newest first', async () => {
    await importCatalog(server, { materials: [buildMaterial('Later')] });
    const ids = await importUnlockedExam(server, member, buildExam(1));
    server.clock.advanceTime({ seconds: 1 });
    await completeExam(member, ids.exam, [0]);
    server.clock.advanceTime({ seconds: 1 });
    await completeLessons(member, [ids.Later]);
    expect(await listAllPages(member, learningApi.listHistory, { query: { limit: 1 } })).toMatchObject([
      { type: 'card', title: 'Later' },
      { type: 'exam', score: 100, passed: true },
      { type: 'card', title: 'Intro' },
    ]);
  });

  it('marks a lesson that has been archived', async () => {
    await importUnlockedExam(server, member, buildExam(1));
    await importCatalog(server, { materials: [buildMaterial('Intro', { archived: true })] });
    expect((await member.call(learningApi.listHistory)).items).toMatchObject([
      { title: 'Intro', archived: true },
    ]);
  });

  it('dates an abandoned attempt at its deadline', async () => {
    const ids = await importUnlockedExam(server, member, buildExam(1, { timeLimitMin: 10 }));
    const { id, deadline } = await member.call(examsApi.startAttempt, { params: { id: ids.exam } });
    server.clock.advanceTime({ days: 1 });
    expect((await member.call(learningApi.listHistory)).items[0]).toMatchObject({ id, occurredAt: deadline });
  });
});
