import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { beforeEach, describe, expect, it } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { importContent, tryImport } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { readTestVideo, TEST_VIDEO_DURATION_SEC } from '../../../test/files';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  buildVideo,
  completeExam,
  completeLessons,
  importCatalog,
} from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { courseCompletions } from '../catalog/tables';

const server = setUpTestServer();
let staff: Awaited<ReturnType<typeof createStaff>>;
let ids: Record<string, string>;

const getCourse = (key = 'Course') => staff.call(learningApi.getCourse, { params: { id: ids[key] } });
const getMaterial = (key) => staff.call(learningApi.getMaterial, { params: { id: ids[key] } });
const saveProgress = (key, body) => staff.call(learningApi.saveProgress, { params: { id: ids[key] }, body });
const listCompletions = () => server.context.db.select().from(courseCompletions);
const buildAssignment = (key, values = {}) => ({ key, ...staff.reference, course: 'Course', ...values });

/** Imports the assignment on the next day. The first day is 2027-01-08. */
function assign(key, values = {}) {
  server.clock.advanceTime({ days: 1 });
  return importContent(server, { assignments: [buildAssignment(key, values)] });
}

async function finishCourse() {
  await completeLessons(staff, [ids.A, ids.B]);
  await completeExam(staff, ids.exam, [0]);
}

beforeEach(async () => {
  staff = await createStaff(server);
  ids = await importCatalog(server, {
    materials: [buildMaterial('A'), buildMaterial('B')],
    courses: [
      buildCourse('Course', ['A', 'B'], { exam: buildExam(1, { timeLimitMin: 10 }) }),
      buildCourse('Other', ['A']),
    ],
  });
});

describe('a first assignment', () => {
  it('counts an earlier completion', async () => {
    await finishCourse();
    const completedAt = server.clock.now().toISOString();
    await assign('2027');
    expect(await getCourse()).toMatchObject({ examPassed: true, assignment: { completedAt } });
  });

  it.each([
    ['2027-01-08', 100],
    ['2027-01-09', 0],
  ])('with countsFrom %s shows study of January 8 as %i%%', async (countsFrom, completionPercent) => {
    await finishCourse();
    await assign('2027', { countsFrom });
    expect(await getCourse()).toMatchObject({ completionPercent });
  });

  it('is finished if the only lesson from before countsFrom has left the course', async () => {
    await completeLessons(staff, [ids.A]);
    server.clock.advanceTime({ days: 1 });
    await finishCourse();
    await importContent(server, { courses: [buildCourse('Course', ['B'])] });
    await assign('2027', { countsFrom: '2027-01-09' });
    expect(await getCourse()).toMatchObject({ assignment: { completedAt: expect.any(String) } });
  });

  it('is not finished by a pass after countsFrom on lessons from before it', async () => {
    await completeLessons(staff, [ids.A, ids.B]);
    server.clock.advanceTime({ days: 1 });
    await completeExam(staff, ids.exam, [0]);
    await assign('2027', { countsFrom: '2027-01-09' });
    expect(await getCourse()).toMatchObject({ assignment: { completedAt: null } });
  });
});

it('keeps the progress of someone who has not finished the earlier assignment', async () => {
  await assign('2027');
  await completeLessons(staff, [ids.A]);
  await assign('2028');
  expect(await getCourse()).toMatchObject({ completionPercent: 50 });
});

it('lets this year’s assignment be finished while next year’s does not count yet', async () => {
  await assign('2027', { dueDate: '2027-12-31' });
  await assign('2028', { dueDate: '2028-12-31', countsFrom: '2028-01-01' });
  await finishCourse();
  expect(await getCourse()).toMatchObject({ completionPercent: 0, assignment: { dueDate: '2028-12-31' } });
});

it('renews for someone whose passing attempt ended unread at its deadline', async () => {
  await assign('2027');
  await completeLessons(staff, [ids.A, ids.B]);
  const { id } = await staff.call(examsApi.startAttempt, { params: { id: ids.exam } });
  await staff.call(examsApi.saveAnswers, { params: { id }, body: { answers: [0] } });
  await assign('2028');
  expect(await getCourse()).toMatchObject({ completionPercent: 0 });
});

it('hides an exam’s answers again after a renewal', async () => {
  const exam = buildExam(1, { hideAnswersUntilPassed: true });
  await importCatalog(server, { courses: [buildCourse('Course', ['A', 'B'], { exam })] });
  await assign('2027');
  await finishCourse();
  await assign('2028');
  await completeLessons(staff, [ids.A, ids.B]);
  expect(await completeExam(staff, ids.exam, [])).toMatchObject({ answersHidden: true });
});

describe('after a finished assignment', () => {
  beforeEach(async () => {
    await assign('2027', { dueDate: '2027-03-31' });
    await finishCourse();
  });

  it('a dry run counts the people who would start again', async () => {
    server.clock.advanceTime({ days: 1 });
    const { stdout } = await tryImport(server, { assignments: [buildAssignment('2028')] }, {}, ['--dry-run']);
    expect(stdout).toContain('people who start again: 1');
    expect(await getCourse()).toMatchObject({ examPassed: true });
  });

  it('a new due date of the same assignment renews nothing', async () => {
    await assign('2027', { dueDate: '2027-04-30' });
    expect(await getCourse()).toMatchObject({ examPassed: true });
  });

  it('a later countsFrom of the same assignment renews it', async () => {
    expect(await assign('2027', { countsFrom: '2027-01-10' })).toContain('people who start again: 1');
    expect(await getCourse()).toMatchObject({ completionPercent: 0, assignment: { completedAt: null } });
  });

  it('a new assignment with an early countsFrom counts the same study', async () => {
    await assign('2028', { countsFrom: '2027-01-01' });
    expect(await getCourse()).toMatchObject({
      examPassed: true,
      assignment: { completedAt: expect.any(String) },
    });
  });
});

describe('a renewed course', () => {
  beforeEach(async () => {
    await assign('2027', { dueDate: '2027-03-31' });
    await finishCourse();
    await assign('2028', { dueDate: '2028-03-31' });
  });

  it('starts afresh, with the new due date', async () => {
    expect(await getCourse()).toMatchObject({
      completionPercent: 0,
      examPassed: false,
      lessons: [{ progress: null }, { progress: null }],
      assignment: { dueDate: '2028-03-31', countsFrom: server.clock.now().toISOString(), completedAt: null },
    });
  });

  it('locks its exam until the lessons are done again', async () => {
    await completeLessons(staff, [ids.A]);
    const response = await staff.send(examsApi.startAttempt, { params: { id: ids.exam } });
    expect(getOutcome(response)).toContain('exam_locked');
  });

  it('needs a new pass', async () => {
    await completeLessons(staff, [ids.A, ids.B]);
    expect(await getCourse()).toMatchObject({ examPassed: false, assignment: { completedAt: null } });
  });

  it('gets a second completion beside the first', async () => {
    await finishCourse();
    expect((await listCompletions()).filter(({ title }) => title === 'Course')).toHaveLength(2);
    expect(await getCourse()).toMatchObject({
      assignment: { completedAt: server.clock.now().toISOString() },
    });
  });

  it('does not lower the totals', async () => {
    expect(await staff.call(learningApi.getStudyProgress)).toMatchObject({
      coursesCompleted: 2,
      examsPassed: 1,
    });
  });

  it('leaves another course that shares a lesson complete', async () => {
    await saveProgress('A', { pageIndex: 1 });
    expect(await getCourse('Other')).toMatchObject({
      completionPercent: 100,
      lessons: [{ progress: { completed: true } }],
    });
  });

  it('lists a lesson that was started again under Continue', async () => {
    await saveProgress('B', { pageIndex: 1 });
    const home = await staff.call(learningApi.getHome);
    expect(home.continue).toMatchObject([{ title: 'B', progress: { completed: false, pageIndex: 1 } }]);
  });

  it('keeps both completions of a lesson in the history', async () => {
    await completeLessons(staff, [ids.A]);
    const { items } = await staff.call(learningApi.listHistory);
    expect(items.filter(({ title }) => title === 'A')).toHaveLength(2);
  });

  it('does not count an offline report from before the renewal', async () => {
    await saveProgress('A', { completed: true, updatedAt: '2027-01-09T12:00:00+09:00' });
    expect(await getCourse()).toMatchObject({ completionPercent: 0 });
  });

  it('is passed again once the renewal is withdrawn', async () => {
    await saveProgress('A', { pageIndex: 1 });
    await assign('2028', { archived: true });
    expect(await getCourse()).toMatchObject({ completionPercent: 100, examPassed: true });
  });
});

describe('a renewed video', () => {
  const target = { course: undefined, material: 'Video' };
  const wholeVideo = [{ start: 0, end: TEST_VIDEO_DURATION_SEC }];

  beforeEach(async () => {
    ids = await importCatalog(
      server,
      { materials: [buildVideo('Video')] },
      { 'video.mp4': await readTestVideo() },
    );
    await assign('2027', target);
    await saveProgress('Video', { playedRanges: wholeVideo });
    await assign('2028', target);
  });

  it('counts only the seconds played since', async () => {
    await saveProgress('Video', { playedRanges: [{ start: 0, end: 1 }] });
    expect(await getMaterial('Video')).toMatchObject({
      progress: { completed: false, playedRanges: [{ start: 0, end: 1 }] },
    });
  });

  it('finishes its assignment when it has been played again', async () => {
    await saveProgress('Video', { playedRanges: wholeVideo });
    expect(await getMaterial('Video')).toMatchObject({
      assignment: { completedAt: server.clock.now().toISOString() },
    });
  });
});
