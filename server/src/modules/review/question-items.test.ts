import { learningApi } from '@sonbit/contract/learning';
import { practiceApi } from '@sonbit/contract/practice';
import { reviewApi } from '@sonbit/contract/review';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { createImage } from '../../../test/files';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  buildPractice,
  completeExam,
  importCatalog,
  importUnlockedExam,
} from '../../../test/learning';
import { gradeItem, listDueItems, markSource } from '../../../test/review';
import { setUpTestServer } from '../../../test/set-up-test-server';

const HAND_RUB = { key: 'rub', text: 'How long?', options: ['5 seconds', '20 seconds'], answerIndex: 0 };

const server = setUpTestServer();
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server);
});

function importExam(questions, values = {}) {
  return importUnlockedExam(server, member, buildExam(0, { questions, ...values }));
}

async function completeAttempt(answers, exam = buildExam(answers.length)) {
  const ids = await importUnlockedExam(server, member, exam);
  return completeExam(member, ids.exam, answers);
}

function addWrongAnswers({ id }, query = {}) {
  return member.call(reviewApi.addWrongAnswers, { params: { id }, query });
}

async function listDuePrompts() {
  return (await listDueItems(member)).map(({ prompt }) => prompt).sort();
}

describe('adding wrong answers', () => {
  it('makes one item for each wrong or blank answer', async () => {
    const attempt = await completeAttempt([0, 1, -1]);
    await addWrongAnswers(attempt);
    await addWrongAnswers(attempt);
    expect(await listDuePrompts()).toEqual(['Prompt 2?', 'Prompt 3?']);
  });

  it('can leave out the unanswered questions', async () => {
    await addWrongAnswers(await completeAttempt([0, 1, -1]), { includeUnanswered: false });
    expect(await listDuePrompts()).toEqual(['Prompt 2?']);
  });

  it('adds nothing for a perfect score', async () => {
    expect(await addWrongAnswers(await completeAttempt([0]))).toEqual({ itemCount: 0 });
  });

  it('restarts the item of a question that is missed again', async () => {
    await addWrongAnswers(await completeAttempt([1]));
    const [item] = await listDueItems(member);
    await gradeItem(member, item, 'got-it');
    await addWrongAnswers(await completeAttempt([1]));
    expect(await listDueItems(member)).toEqual([item]);
  });
});

describe('the item of an exam question', () => {
  beforeEach(async () => {
    const ids = await importExam([{ ...HAND_RUB, explanation: 'Until dry.' }]);
    await addWrongAnswers(await completeExam(member, ids.exam, [-1]));
  });

  it('holds the options, the correct one and the explanation', async () => {
    expect(await listDueItems(member)).toMatchObject([
      {
        answer: '5 seconds',
        details: 'Until dry.',
        question: { options: HAND_RUB.options, answerIndexes: [0], isPractice: false },
        course: { title: 'Basics' },
      },
    ]);
  });

  it('shows a corrected answer', async () => {
    await importExam([{ ...HAND_RUB, answerIndex: 1 }]);
    expect(await listDueItems(member)).toMatchObject([{ answer: '20 seconds' }]);
  });

  it('leaves every list and count when its question is withdrawn', async () => {
    await importExam([{ ...HAND_RUB, key: 'other', text: 'Other?' }]);
    expect(await member.call(reviewApi.listDueItems)).toMatchObject({ items: [], dueCount: 0 });
    expect(await member.call(reviewApi.listItems)).toMatchObject({ items: [] });
    expect(await member.call(reviewApi.getSchedule)).toMatchObject({ dueCount: 0 });
    expect((await member.call(learningApi.getHome)).summary.reviewDueCount).toBe(0);
  });

  it('returns when its withdrawn question is imported again', async () => {
    await importExam([{ ...HAND_RUB, key: 'other', text: 'Other?' }]);
    await importExam([HAND_RUB]);
    expect(await listDuePrompts()).toEqual(['How long?']);
  });

  it('stays when its course is archived', async () => {
    await importCatalog(server, { courses: [buildCourse('Basics', ['Intro'], { archived: true })] });
    expect(await listDuePrompts()).toEqual(['How long?']);
  });

  it('has no answer while the exam hides its answers', async () => {
    await importExam([{ ...HAND_RUB, explanation: 'Until dry.' }], { hideAnswersUntilPassed: true });
    const [item] = await listDueItems(member);
    expect(item).toMatchObject({ prompt: 'How long?', answer: null, details: null });
    expect(JSON.stringify(item)).not.toMatch(/answerIndex|Until dry/);
  });

  it('has its hidden answer again once the exam is passed', async () => {
    const ids = await importExam([HAND_RUB], { hideAnswersUntilPassed: true });
    await completeExam(member, ids.exam, [0]);
    expect(await listDueItems(member)).toMatchObject([{ answer: '5 seconds' }]);
  });

  it('cannot be made by an account that has not taken the exam', async () => {
    const [{ sourceId }] = await listDueItems(member);
    const otherMember = await createMember(server);
    const responses = [
      await otherMember.send(reviewApi.markForReview, { body: { sourceType: 'question', sourceId } }),
      await otherMember.send(reviewApi.addQuestions, { body: { questionIds: [sourceId] } }),
    ];
    expect(responses.map(getOutcome)).toEqual(['404 not_found', '404 not_found']);
  });
});

describe('practice questions', () => {
  async function importPractice(practice, files) {
    const content = {
      materials: [buildMaterial('Intro')],
      courses: [buildCourse('Basics', ['Intro'], { practice })],
    };
    const ids = await importCatalog(server, content, files);
    const { items } = await member.call(practiceApi.listQuestions, { params: { id: ids.Basics } });
    return items.map(({ id }) => id);
  }

  it('can be added together', async () => {
    const questionIds = await importPractice(buildPractice(2));
    await member.call(reviewApi.addQuestions, { body: { questionIds } });
    expect(await listDuePrompts()).toEqual(['Practice 1?', 'Practice 2?']);
  });

  it.each([
    ['their course', { courses: [buildCourse('Basics', ['Intro'], { archived: true })] }],
    ['the only lesson of their course', { materials: [buildMaterial('Intro', { archived: true })] }],
  ])('leave review when %s is archived', async (_, content) => {
    const questionIds = await importPractice(buildPractice(1));
    await member.call(reviewApi.addQuestions, { body: { questionIds } });
    await importCatalog(server, content);
    expect(await member.call(reviewApi.listDueItems)).toMatchObject({ items: [], dueCount: 0 });
    expect((await member.call(learningApi.getHome)).summary.reviewDueCount).toBe(0);
  });

  it('keep their picture and all their correct options', async () => {
    const question = {
      text: 'Which two?',
      options: ['A', 'B', 'C'],
      answerIndexes: [0, 2],
      picture: 'skin.png',
    };
    const [questionId] = await importPractice([question], { 'skin.png': await createImage() });
    expect(await markSource(member, 'question', questionId)).toMatchObject({
      answer: 'A\nC',
      question: { imageUrl: expect.stringContaining('/files/'), selectCount: 2, isPractice: true },
    });
  });
});
