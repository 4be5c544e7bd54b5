import { examsApi } from '@sonbit/contract/exams';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator, createMember, createPublisher, createStaff } from '../../../test/accounts';
import { listReportRows } from '../../../test/admin-api';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  buildPractice,
  completeExam,
  completeLessons,
  importCatalog,
} from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';

type Staff = Awaited<ReturnType<typeof createStaff>>;

const server = setUpTestServer();
let staff: Staff;
let operator: Staff;
let ids: Record<string, string>;

beforeEach(async () => {
  staff = await createStaff(server);
  operator = await createAdministrator(server, staff.organization);
});

async function importCourse(values) {
  ids = await importCatalog(server, {
    materials: [buildMaterial('Intro')],
    courses: [buildCourse('Basics', ['Intro'], values)],
  });
}

function importOwnQuestion(values) {
  const questions = [{ key: 'layers', text: 'Which?', options: ['One', 'Two', 'Three'], ...values }];
  return importCourse({ audience: staff.organization.code, exam: buildExam(0, { questions }) });
}

async function takeExam(client, answers) {
  await completeLessons(client, [ids.Intro]);
  await completeExam(client, ids.exam, answers);
}

const listRows = (client = operator) => listReportRows(client, 'questions', { limit: 1 });
const buildOptions = (...counts) => counts.map((chosenCount) => ({ chosenCount }));

it('gives the share right and how often each option was chosen', async () => {
  await importOwnQuestion({ answerIndexes: [0, 2] });
  for (const answer of [[0, 2], [0, 1], -1]) await takeExam(staff, [answer]);
  expect(await listRows()).toMatchObject([
    {
      number: 1,
      answer: 'A,C',
      askedCount: 3,
      correctCount: 1,
      correctPercent: 33,
      unansweredCount: 1,
      options: buildOptions(2, 1, 1),
    },
  ]);
});

it('does not count an open attempt', async () => {
  await importOwnQuestion({ answerIndex: 0 });
  await completeLessons(staff, [ids.Intro]);
  await staff.call(examsApi.startAttempt, { params: { id: ids.exam } });
  expect(await listRows()).toMatchObject([{ askedCount: 0, correctPercent: null }]);
});

it('counts earlier answers under a corrected key', async () => {
  await importOwnQuestion({ answerIndex: 0 });
  await takeExam(staff, [1]);
  await importOwnQuestion({ answerIndex: 1 });
  expect(await listRows()).toMatchObject([{ answer: 'B', correctPercent: 100 }]);
});

it('starts counting again when the options change', async () => {
  await importOwnQuestion({ answerIndex: 0 });
  await takeExam(staff, [0]);
  await importOwnQuestion({ options: ['Two', 'One'], answerIndex: 1 });
  expect(await listRows()).toMatchObject([{ askedCount: 0, options: buildOptions(0, 0) }]);
});

it('counts a person’s latest practice answer', async () => {
  await importCourse({ practice: buildPractice(1) });
  const { items } = await staff.call({ method: 'GET', path: `/courses/${ids.Basics}/practice/questions` });
  for (const answer of [0, 1])
    await staff.call(
      { method: 'POST', path: '/practice-answers' },
      { body: { questionId: items[0].id, answer } },
    );
  expect(await listRows()).toMatchObject([
    { purpose: 'practice', correctCount: 0, options: buildOptions(0, 1) },
  ]);
});

describe('a public exam', () => {
  async function takeExamAsEveryone(examOptions) {
    await importCourse({ exam: buildExam(2, examOptions) });
    await takeExam(staff, [0, 1]);
    await takeExam(await createStaff(server), [1, 1]);
    await takeExam(await createMember(server), [1, 0]);
  }

  it('shows an organization its own staff’s choices, without the key', async () => {
    await takeExamAsEveryone();
    expect(await listRows()).toMatchObject([
      { answer: null, options: buildOptions(1, 0) },
      { answer: null, options: buildOptions(0, 1) },
    ]);
  });

  it('shows an organization only the share right if it hides its answers', async () => {
    await takeExamAsEveryone({ hideAnswersUntilPassed: true });
    expect((await listRows())[0]).toMatchObject({
      answer: null,
      correctPercent: 100,
      options: buildOptions(null, null),
    });
  });

  it('shows a publisher the key and only members’ choices', async () => {
    await takeExamAsEveryone({ hideAnswersUntilPassed: true });
    expect((await listRows(await createPublisher(server)))[0]).toMatchObject({
      answer: 'A',
      options: buildOptions(0, 1),
    });
  });

  it('shows an organization only the questions that its staff were asked', async () => {
    await importCourse({ exam: buildExam(5, { questionCount: 2 }) });
    await takeExam(staff, [0, 0]);
    expect(await listRows()).toHaveLength(2);
  });
});
