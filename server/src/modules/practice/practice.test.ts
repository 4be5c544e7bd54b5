import { randomUUID } from 'node:crypto';
import { alertsApi } from '@sonbit/contract/alerts';
import { examsApi } from '@sonbit/contract/exams';
import { practiceApi } from '@sonbit/contract/practice';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createStaff, type TestUser } from '../../../test/accounts';
import { tryImport } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { createImage, getDownloadStatus } from '../../../test/files';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  buildPractice,
  importCatalog,
  importUnlockedExam,
} from '../../../test/learning';
import { countRowsRead } from '../../../test/rows-read';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
let member: TestUser;
let params: Record<string, string>;

const RIGHT = 0;
const WRONG = 1;
const PRACTICE = buildPractice(4, ['Skin', 'Nails']);

function buildContent(practice, values = {}) {
  return {
    materials: [buildMaterial('Intro')],
    courses: [buildCourse('Basics', ['Intro'], { practice, ...values })],
  };
}

const importPractice = (practice) => importCatalog(server, buildContent(practice));
const listTopics = async () => (await member.call(practiceApi.getTopics, { params })).topics;
const listQuestions = async (query = {}) =>
  (await member.call(practiceApi.listQuestions, { params, query })).items;
const listNumbers = async (query) =>
  (await listQuestions(query)).map(({ text }) => Number(text.match(/\d+/)));

async function answerQuestion(number, answer, id = randomUUID()) {
  const question = (await listQuestions({ limit: 100 })).find(({ text }) => text === `Practice ${number}?`);
  server.clock.advanceTime({ seconds: 1 });
  return member.call(practiceApi.saveAnswer, { body: { id, questionId: question.id, answer } });
}

beforeEach(async () => {
  member = await createMember(server);
  params = { id: (await importPractice(PRACTICE)).Basics };
});

describe('a round', () => {
  it('is open before any lesson is done, and has the answers', async () => {
    expect(await listQuestions({ limit: 1 })).toMatchObject([
      {
        text: 'Practice 1?',
        topic: 'Skin',
        selectCount: 1,
        answerIndex: 0,
        answerIndexes: [0],
        explanation: 'Reason 1.',
      },
    ]);
  });

  it.each([
    [{ filter: 'weakest' }, [3, 4, 2, 1]],
    [{ filter: 'weakest', limit: 2 }, [3, 4]],
    [{ filter: 'weakest', topic: 'Skin' }, [3, 1]],
    [{ filter: 'wrong', topic: '' }, [3]],
    [{ filter: 'unseen' }, [4]],
    [{ topic: 'Unknown' }, []],
  ])('with %j has the questions %j', async (query, expectedNumbers) => {
    await answerQuestion(2, RIGHT);
    await answerQuestion(1, RIGHT);
    await answerQuestion(3, WRONG);
    expect(await listNumbers(query)).toEqual(expectedNumbers);
  });

  it('ignores the answers of another account', async () => {
    await answerQuestion(1, WRONG);
    member = await createMember(server);
    expect(await listNumbers({ filter: 'unseen' })).toEqual([1, 2, 3, 4]);
  });
});

describe('an answer', () => {
  it('replaces the earlier one in the counts', async () => {
    await answerQuestion(1, WRONG);
    await answerQuestion(1, RIGHT);
    await answerQuestion(2, WRONG);
    expect(await listTopics()).toEqual([
      { name: 'Skin', questionCount: 2, correctCount: 1, wrongCount: 0 },
      { name: 'Nails', questionCount: 2, correctCount: 0, wrongCount: 1 },
    ]);
  });

  it('changes nothing when it is sent again after a later one', async () => {
    const firstAnswer = await answerQuestion(1, WRONG);
    await answerQuestion(1, RIGHT);
    expect(await answerQuestion(1, WRONG, firstAnswer.id)).toEqual(firstAnswer);
    expect(await listNumbers({ filter: 'wrong' })).toEqual([]);
  });

  it('counts once when several arrive together', async () => {
    await Promise.all([1, 2, 3, 4].map(() => answerQuestion(1, RIGHT)));
    expect((await listTopics())[0]).toMatchObject({ correctCount: 1 });
  });

  it('is refused if it is not an option', async () => {
    const [{ id: questionId }] = await listQuestions();
    const response = await member.send(practiceApi.saveAnswer, { body: { questionId, answer: 2 } });
    expect(getOutcome(response)).toBe('400 invalid_answer');
  });
});

describe('the weakest topic', () => {
  it('has the lowest share of right answers', async () => {
    await answerQuestion(1, WRONG);
    await answerQuestion(2, WRONG);
    await answerQuestion(4, RIGHT);
    expect(await member.call(practiceApi.getWeakestTopic)).toEqual({
      topic: { name: 'Skin', correctCount: 0, wrongCount: 1, course: { id: params.id, title: 'Basics' } },
    });
  });

  it('is null without a wrong answer', async () => {
    await answerQuestion(1, RIGHT);
    expect(await member.call(practiceApi.getWeakestTopic)).toEqual({ topic: null });
  });
});

describe('the course’s exam', () => {
  it('has no question in practice', async () => {
    await importUnlockedExam(server, member, buildExam(2));
    expect((await listQuestions()).map(({ text }) => text)).toEqual(PRACTICE.map(({ text }) => text));
  });

  it('cannot be graded through practice', async () => {
    const ids = await importUnlockedExam(server, member, buildExam(1));
    const { questions } = await member.call(examsApi.startAttempt, { params: { id: ids.exam } });
    const response = await member.send(practiceApi.saveAnswer, {
      body: { questionId: questions[0].id, answer: 0 },
    });
    expect(getOutcome(response)).toBe('404 not_found');
  });

  it('gets a warning when practice repeats one of its questions', async () => {
    const exam = buildExam(0, { questions: PRACTICE.slice(0, 1) });
    const { stderr } = await tryImport(server, buildContent(PRACTICE, { exam }));
    expect(stderr).toMatch(/Warning: .*practice: .*"Practice 1\?"/);
  });

  it('gets a warning when it is imported alone and repeats a stored practice question', async () => {
    const exam = buildExam(0, { questions: PRACTICE.slice(0, 1) });
    const { stderr } = await tryImport(server, buildContent(undefined, { exam }));
    expect(stderr).toMatch(/Warning: .*exam: .*"Practice 1\?"/);
  });
});

it('hides an organization’s practice and its pictures from other accounts', async () => {
  const staff = await createStaff(server);
  const practice = [{ ...PRACTICE[0], picture: 'skin.png' }];
  const course = buildCourse('Private', ['Intro'], { practice, audience: staff.reference.organization });
  const ids = await importCatalog(server, { courses: [course] }, { 'skin.png': await createImage() });
  const [question] = (await staff.call(practiceApi.listQuestions, { params: { id: ids.Private } })).items;

  const response = await member.send(practiceApi.saveAnswer, {
    body: { questionId: question.id, answer: 0 },
  });
  expect(getOutcome(response)).toBe('404 not_found');
  expect(await getDownloadStatus(server, member, question.imageUrl)).toBe(404);
  expect(await getDownloadStatus(server, staff, question.imageUrl)).toBe(200);
});

describe('a later import', () => {
  it('drops a withdrawn question and its answer from the counts', async () => {
    await answerQuestion(3, WRONG);
    await importPractice(PRACTICE.slice(0, 1));
    expect(await listTopics()).toEqual([{ name: 'Skin', questionCount: 1, correctCount: 0, wrongCount: 0 }]);
  });

  it('moves an answer with its question to no topic', async () => {
    await answerQuestion(1, RIGHT);
    await importPractice([{ ...PRACTICE[0], topic: null }]);
    expect(await listTopics()).toEqual([{ name: null, questionCount: 1, correctCount: 1, wrongCount: 0 }]);
  });

  it.each([
    [undefined, 2],
    [[], 0],
    [null, 0],
  ])('with practice %j leaves %i topics', async (practice, expectedCount) => {
    await importPractice(practice);
    expect(await listTopics()).toHaveLength(expectedCount);
  });

  it('that corrects a key regrades the answers and alerts their accounts', async () => {
    await answerQuestion(1, RIGHT);
    await answerQuestion(2, WRONG);
    await importPractice(PRACTICE.map((question) => ({ ...question, answerIndex: WRONG })));
    expect(await listNumbers({ filter: 'wrong' })).toEqual([1]);
    expect((await member.call(alertsApi.listAlerts)).items).toMatchObject([
      { title: 'A practice answer was corrected', targetRoute: `/courses/${params.id}/practice` },
    ]);
  });

  it('names the right file when the exam and the practice are both spreadsheets', async () => {
    const content = buildContent('practice.csv', { exam: buildExam(0, { questions: 'exam.csv' }) });
    const { stderr } = await tryImport(server, content, {
      'exam.csv': 'text,A,B,answer,lesson\nFirst?,a,b,A,Intro',
      'practice.csv': 'text,A,B,answer,lesson\nSecond?,a,b,A,Missing',
    });
    expect(stderr).toContain('practice.csv row 2, column lesson: No material "Missing"');
  });

  it('is refused with more than 200 topics', async () => {
    const topics = Array.from({ length: 201 }, (_, index) => `Topic ${index}`);
    const { stderr } = await tryImport(server, buildContent(buildPractice(201, topics)));
    expect(stderr).toContain('practice: Use at most 200 topics. Found 201');
  });
});

it('reads a round and the topics without scanning a large bank', async () => {
  await importPractice(buildPractice(3000, ['Skin', 'Nails']));
  await answerQuestion(1, WRONG);
  await server.context.db.$client.query('analyze');
  for (const action of [listTopics, listQuestions, () => listQuestions({ topic: 'Nails', filter: 'unseen' })])
    expect(await countRowsRead(server, 'questions', action)).toBeLessThan(50);
});
