import { type Attempt, examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { reviewApi } from '@sonbit/contract/review';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { createImage, getDownloadStatus } from '../../../test/files';
import {
  buildCourse,
  buildExam,
  completeExam,
  importCatalog,
  importUnlockedExam,
} from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { examAttempts } from './tables';

const server = setUpTestServer();
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server);
});

const startAttempt = (examId) => member.call(examsApi.startAttempt, { params: { id: examId } });
const getAttempt = ({ id }) => member.call(examsApi.getAttempt, { params: { id } });

describe('a question with two correct options', () => {
  const exam = buildExam(0, {
    questions: [{ text: 'Which two?', options: ['a', 'b', 'c'], answerIndexes: [2, 0] }],
  });

  it('states how many to choose, but not which', async () => {
    const { questions } = await startAttempt((await importUnlockedExam(server, member, exam)).exam);
    expect(questions).toEqual([
      {
        id: expect.any(String),
        text: 'Which two?',
        options: ['a', 'b', 'c'],
        imageUrl: null,
        selectCount: 2,
      },
    ]);
  });

  it.each([
    [[2, 0], 100],
    [[0, 1], 0],
    [[0], 0],
  ])('gives the answer %j the score %i', async (answer, score) => {
    const ids = await importUnlockedExam(server, member, exam);
    expect(await completeExam(member, ids.exam, [answer])).toMatchObject({ score });
  });

  it('rejects choosing every option', async () => {
    const { id } = await startAttempt((await importUnlockedExam(server, member, exam)).exam);
    const response = await member.send(examsApi.saveAnswers, {
      params: { id },
      body: { answers: [[0, 1, 2]] },
    });
    expect(getOutcome(response)).toBe('400 invalid_answers');
  });
});

describe('a question’s picture', () => {
  async function importPicture(width) {
    const questions = [{ ...buildExam(1).questions[0], picture: 'skin.png' }];
    const course = buildCourse('Basics', ['Intro'], { exam: buildExam(0, { questions }) });
    return importCatalog(server, { courses: [course] }, { 'skin.png': await createImage({ width }) });
  }

  let attempt: Attempt;
  beforeEach(async () => {
    await importUnlockedExam(server, member, buildExam(1));
    attempt = await startAttempt((await importPicture(40)).exam);
  });

  it('opens only for an account that was asked the question', async () => {
    const [{ imageUrl }] = attempt.questions;
    expect(await getDownloadStatus(server, member, imageUrl)).toBe(200);
    expect(await getDownloadStatus(server, await createMember(server), imageUrl)).toBe(404);
  });

  it('is served without its file name', async () => {
    const response = await server.app.inject({ url: attempt.questions[0].imageUrl, headers: member.headers });
    expect(response.headers['content-disposition']).toContain('file.png');
  });

  it('stays in an attempt after an import replaces it', async () => {
    await importPicture(80);
    expect(await getAttempt(attempt)).toEqual(attempt);
    expect(await getDownloadStatus(server, member, attempt.questions[0].imageUrl)).toBe(200);
  });
});

it('gives a graded question its topic and lesson', async () => {
  const questions = [{ ...buildExam(1).questions[0], topic: 'Hygiene', lesson: 'Intro' }];
  const ids = await importUnlockedExam(server, member, buildExam(0, { questions }));
  expect((await completeExam(member, ids.exam, [0])).questions).toMatchObject([
    { topic: 'Hygiene', lesson: { id: ids.Intro, title: 'Intro', type: 'card' } },
  ]);
});

describe('questionCount', () => {
  const exam = buildExam(200, { questionCount: 10 });

  it('draws other distinct questions for each attempt', async () => {
    const ids = await importUnlockedExam(server, member, exam);
    const attempts = [await completeExam(member, ids.exam, []), await completeExam(member, ids.exam, [])];
    const [firstIds, secondIds] = attempts.map(({ questions }) => new Set(questions.map(({ id }) => id)));
    expect([firstIds.size, secondIds.size]).toEqual([10, 10]);
    expect(secondIds).not.toEqual(firstIds);
  });

  it('is the total of the score', async () => {
    const ids = await importUnlockedExam(server, member, exam);
    expect(await completeExam(member, ids.exam, Array(7).fill(0))).toMatchObject({ score: 70 });
  });

  it('is the number that the course states', async () => {
    const ids = await importUnlockedExam(server, member, exam);
    const course = await member.call(learningApi.getCourse, { params: { id: ids.Basics } });
    expect(course.exam.questionCount).toBe(10);
  });

  it('keeps an attempt within 100 stored bytes per question asked', async () => {
    await completeExam(member, (await importUnlockedExam(server, member, exam)).exam, Array(10).fill(1));
    const [{ sizeBytes }] = await server.context.db
      .select({ sizeBytes: sql`pg_column_size(exam_attempts.*)` })
      .from(examAttempts);
    expect(sizeBytes / 10).toBeLessThan(100);
  });
});

describe('hideAnswersUntilPassed', () => {
  const exam = buildExam(2, { hideAnswersUntilPassed: true });
  const SOLUTION_PATTERN = /answerIndex|explanation/i;

  it('shows which answers of a failed attempt were wrong, and no key', async () => {
    const attempt = await completeExam(member, (await importUnlockedExam(server, member, exam)).exam, [0, 1]);
    expect(attempt).toMatchObject({
      answersHidden: true,
      questions: [{ correct: true }, { correct: false }],
    });
    expect(JSON.stringify([attempt, await getAttempt(attempt)])).not.toMatch(SOLUTION_PATTERN);
  });

  it('refuses to add the questions to review', async () => {
    const { id, questions } = await completeExam(
      member,
      (await importUnlockedExam(server, member, exam)).exam,
      [],
    );
    const responses = [
      await member.send(reviewApi.addWrongAnswers, { params: { id } }),
      await member.send(reviewApi.addQuestions, { body: { questionIds: [questions[0].id] } }),
      await member.send(reviewApi.markForReview, {
        body: { sourceType: 'question', sourceId: questions[0].id },
      }),
    ];
    expect(responses.map(getOutcome)).toEqual(Array(3).fill('409 answers_hidden'));
  });

  it('hides the keys of review items that were added before it was set', async () => {
    const { id } = await completeExam(
      member,
      (await importUnlockedExam(server, member, buildExam(2))).exam,
      [],
    );
    await member.call(reviewApi.addWrongAnswers, { params: { id } });
    await importUnlockedExam(server, member, exam);
    const { items } = await member.call(reviewApi.listDueItems);
    expect(items).toMatchObject([{ answer: null }, { answer: null }]);
    expect(JSON.stringify(items)).not.toMatch(SOLUTION_PATTERN);
  });

  it('keeps the keys hidden while an open attempt has passing answers', async () => {
    const failedAttempt = await completeExam(
      member,
      (await importUnlockedExam(server, member, exam)).exam,
      [],
    );
    const { id } = await startAttempt(failedAttempt.examId);
    await member.call(examsApi.saveAnswers, { params: { id }, body: { answers: [0, 0] } });
    expect(await getAttempt(failedAttempt)).toEqual(failedAttempt);
  });

  it('reveals the keys of a failed attempt after a pass', async () => {
    const failedAttempt = await completeExam(
      member,
      (await importUnlockedExam(server, member, exam)).exam,
      [],
    );
    await completeExam(member, failedAttempt.examId, [0, 0]);
    expect((await getAttempt(failedAttempt)).questions[0]).toMatchObject({ answerIndex: 0 });
  });
});

describe('after 100 attempts at an exam', () => {
  let params: Record<string, string>;
  beforeEach(async () => {
    params = { id: (await importUnlockedExam(server, member, buildExam(1))).exam };
    await completeExam(member, params.id, []);
    const { db } = server.context;
    const [{ id: _id, ...attempt }] = await db.select().from(examAttempts);
    await db.insert(examAttempts).values(Array(99).fill(attempt));
  });

  it('another is refused with the limit', async () => {
    const response = await member.send(examsApi.startAttempt, { params });
    expect(getOutcome(response)).toBe('429 attempt_limit');
    expect(response.json().reason).toContain('100 times in 24 hours');
  });

  it('another can start 24 hours later', async () => {
    server.clock.advanceTime({ hours: 24 });
    expect(await member.call(examsApi.startAttempt, { params })).toMatchObject({ status: 'open' });
  });
});
