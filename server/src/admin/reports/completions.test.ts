import { adminApi } from '@sonbit/contract/admin';
import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { beforeEach, expect, it } from 'vitest';
import { createAdministrator, createStaff } from '../../../test/accounts';
import { importContent } from '../../../test/admin';
import { listReportRows } from '../../../test/admin-api';
import { getOutcome } from '../../../test/api-client';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  completeExam,
  completeLessons,
  importCatalog,
} from '../../../test/learning';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { TEST_START_TIME } from '../../../test/test-clock';

type Staff = Awaited<ReturnType<typeof createStaff>>;

const server = setUpTestServer();
let staff: Staff;
let operator: Staff;
let ids: Record<string, string>;

function importAssignment(key, values = { course: 'Hygiene' }) {
  return importContent(server, {
    assignments: [{ key, organization: staff.organization.code, everyone: true, ...values }],
  });
}

const listRows = (query) => listReportRows(operator, 'completions', query);
const reportStudyTime = (body) => staff.call(learningApi.reportStudyTime, { body });

async function completeCourse() {
  await completeLessons(staff, [ids.Hands]);
  await completeExam(staff, ids.exam, [0, 0]);
}

beforeEach(async () => {
  staff = await createStaff(server, { staffId: '0173', displayName: '김하나', groupName: 'Nursing' });
  operator = await createAdministrator(server, staff.organization);
  ids = await importCatalog(server, {
    materials: [buildMaterial('Hands'), buildMaterial('Other')],
    courses: [buildCourse('Hygiene', ['Hands'], { exam: buildExam(2, { timeLimitMin: 10 }) })],
  });
  await importAssignment('hygiene-2027', { course: 'Hygiene', dueDate: '2027-01-31' });
});

it('states a completion in full', async () => {
  await reportStudyTime({ materialId: ids.Hands, seconds: 500 });
  await reportStudyTime({ courseId: ids.Hygiene, seconds: 100 });
  await completeLessons(staff, [ids.Hands]);
  await completeExam(staff, ids.exam, [1, 0]);
  await completeExam(staff, ids.exam, [0, 0]);
  const [certificate] = (await staff.call({ method: 'GET', path: '/certificates' })).items;
  expect(await listRows()).toEqual([
    {
      organization: staff.organization.code,
      staffId: '0173',
      displayName: '김하나',
      group: 'Nursing',
      disabled: false,
      assignment: 'hygiene-2027',
      title: 'Hygiene',
      dueDate: '2027-01-31',
      status: 'completed',
      overdue: false,
      completedAt: TEST_START_TIME,
      minutes: 10,
      seconds: 600,
      attemptCount: 2,
      score: 100,
      certificateNumber: certificate.number,
    },
  ]);
});

it('counts only the time spent on the assigned content', async () => {
  await reportStudyTime({ materialId: ids.Other, seconds: 3600 });
  await reportStudyTime({ materialId: ids.Hands, seconds: 19 });
  expect(await listRows()).toMatchObject([{ status: 'in-progress', minutes: 0, seconds: 19 }]);
});

it('shows a failed exam as in progress, with its best score', async () => {
  await completeLessons(staff, [ids.Hands]);
  await completeExam(staff, ids.exam, [0, 1]);
  await completeExam(staff, ids.exam, [1, 1]);
  expect(await listRows()).toMatchObject([
    { status: 'in-progress', attemptCount: 2, score: 50, certificateNumber: null },
  ]);
});

it('counts an abandoned attempt only once its time has run out', async () => {
  await completeLessons(staff, [ids.Hands]);
  const attempt = await staff.call(examsApi.startAttempt, { params: { id: ids.exam } });
  await staff.call(examsApi.saveAnswers, { params: attempt, body: { answers: [0, 0] } });
  expect(await listRows()).toMatchObject([{ status: 'in-progress', attemptCount: 0, score: null }]);
  server.clock.advanceTime({ minutes: 11 });
  expect(await listRows()).toMatchObject([{ status: 'completed', attemptCount: 1, score: 100 }]);
});

it.each([
  ['2027-01-31T23:59:00+09:00', false],
  ['2027-02-01T00:00:00+09:00', true],
])('at %s, has overdue: %s', async (time, overdue) => {
  server.clock.setTime(time);
  expect(await listRows()).toMatchObject([{ status: 'not-started', overdue }]);
});

it('keeps each year’s study in its own row', async () => {
  await reportStudyTime({ materialId: ids.Hands, seconds: 600 });
  await completeCourse();
  server.clock.advanceTime({ days: 20 });
  await importAssignment('hygiene-2028');
  await reportStudyTime({ materialId: ids.Hands, seconds: 120 });
  await completeLessons(staff, [ids.Hands]);
  await completeExam(staff, ids.exam, [1, 1]);
  expect(await listRows({ limit: 1 })).toMatchObject([
    { assignment: 'hygiene-2027', status: 'completed', minutes: 10, attemptCount: 1, score: 100 },
    { assignment: 'hygiene-2028', status: 'in-progress', minutes: 2, attemptCount: 1, score: 0 },
  ]);
});

it('counts a material’s time through the day of its completion', async () => {
  await importAssignment('reading', { material: 'Other' });
  await completeLessons(staff, [ids.Other]);
  await reportStudyTime({ materialId: ids.Other, seconds: 180 });
  server.clock.advanceTime({ days: 1 });
  await reportStudyTime({ materialId: ids.Other, seconds: 600 });
  expect((await listRows()).at(-1)).toMatchObject({
    title: 'Other',
    status: 'completed',
    minutes: 3,
    score: null,
  });
});

it('includes someone who has left', async () => {
  await completeCourse();
  await importContent(server, { staff: [{ ...staff.reference, displayName: '김하나', archived: true }] });
  expect(await listRows()).toMatchObject([{ disabled: true, status: 'completed' }]);
});

it('keeps only the completions of a withdrawn assignment', async () => {
  await importContent(server, { staff: [{ ...staff.reference, staffId: 'new', displayName: 'New' }] });
  await completeCourse();
  await importAssignment('hygiene-2027', { course: 'Hygiene', archived: true });
  expect(await listRows()).toMatchObject([{ staffId: '0173', status: 'completed' }]);
});

it('filters by group and course', async () => {
  await importContent(server, {
    staff: [{ ...staff.reference, staffId: 'desk', displayName: 'Clerk', group: 'Desk' }],
  });
  await importAssignment('reading', { material: 'Other' });
  expect(await listRows({ group: 'NURSING', course: 'Hygiene' })).toMatchObject([
    { staffId: '0173', assignment: 'hygiene-2027' },
  ]);
});

it.each([
  [{ course: 'Hygene' }, '404 unknown_course'],
  [{ organization: 'nowhere' }, '404 unknown_organization'],
  [{ program: 'Workshop' }, '400 report_filter_unsupported'],
])('refuses %o before it starts a file', async (filters, expectedOutcome) => {
  const input = { params: { kind: 'completions' }, query: { ...filters, format: 'csv' } };
  expect(getOutcome(await operator.send(adminApi.getReport, input))).toBe(expectedOutcome);
});

it('needs no more queries for more rows', async () => {
  const expectedQueryCount = await countQueries(() => listRows());
  await importAssignment('reading', { material: 'Other' });
  expect(await countQueries(() => listRows())).toBe(expectedQueryCount);
});
