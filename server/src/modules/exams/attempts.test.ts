import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { reviewApi } from '@sonbit/contract/review';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  completeExam,
  importCatalog,
  importUnlockedExam,
} from '../../../test/learning';
import { listAllPages } from '../../../test/pages';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server);
});

function startAttempt(examId) {
  return member.call(examsApi.startAttempt, { params: { id: examId } });
}

async function startExam(exam = buildExam(2, { timeLimitMin: 10 })) {
  return startAttempt((await importUnlockedExam(server, member, exam)).exam);
}

async function saveAnswers({ id }, answers) {
  return getOutcome(await member.send(examsApi.saveAnswers, { params: { id }, body: { answers } }));
}

function getAttempt({ id }) {
  return member.call(examsApi.getAttempt, { params: { id } });
}

function submitAttempt({ id }) {
  return member.call(examsApi.submitAttempt, { params: { id } });
}

function addLesson() {
  return importCatalog(server, {
    materials: [buildMaterial('Extra')],
    courses: [buildCourse('Basics', ['Intro', 'Extra'])],
  });
}

describe('starting an exam', () => {
  it('is rejected until every lesson is complete', async () => {
    const ids = await importUnlockedExam(server, member, buildExam(1));
    await addLesson();
    expect(getOutcome(await member.send(examsApi.startAttempt, { params: { id: ids.exam } }))).toBe(
      '409 exam_locked',
    );
  });

  it('resumes 4 minutes later with the same attempt, 4 answers and 6:00 left', async () => {
    const attempt = await startExam(buildExam(5, { timeLimitMin: 10 }));
    await saveAnswers(attempt, [0, 1, 0, 1, -1]);
    server.clock.advanceTime({ minutes: 4 });
    const response = await member.send(examsApi.startAttempt, { params: { id: attempt.examId } });
    expect(response.json()).toMatchObject({ id: attempt.id, answers: [0, 1, 0, 1, -1] });
    expect(Date.parse(response.json().deadline) - Number(response.headers['server-time'])).toBe(6 * 60_000);
  });

  it('makes one attempt from concurrent requests', async () => {
    const ids = await importUnlockedExam(server, member, buildExam(1));
    const attempts = await Promise.all(Array.from({ length: 20 }, () => startAttempt(ids.exam)));
    expect(new Set(attempts.map(({ id }) => id)).size).toBe(1);
  });

  it('resumes an open attempt after a new lesson has locked the exam', async () => {
    const attempt = await startExam();
    await addLesson();
    expect(await startAttempt(attempt.examId)).toEqual(attempt);
  });

  it('makes a blank attempt after a graded one, which stays readable', async () => {
    const ids = await importUnlockedExam(server, member, buildExam(1));
    const gradedAttempt = await completeExam(member, ids.exam, [0]);
    expect(await startAttempt(ids.exam)).toMatchObject({ status: 'open', answers: [-1] });
    expect(await getAttempt(gradedAttempt)).toEqual(gradedAttempt);
  });
});

describe('saving answers', () => {
  it('merges concurrent answers to different questions', async () => {
    const attempt = await startExam();
    await Promise.all([saveAnswers(attempt, [1, null]), saveAnswers(attempt, [null, 0])]);
    expect(await getAttempt(attempt)).toMatchObject({ answers: [1, 0] });
  });

  it('clears an answer with -1', async () => {
    const attempt = await startExam();
    await saveAnswers(attempt, [1, 1]);
    await saveAnswers(attempt, [-1, 1]);
    expect(await getAttempt(attempt)).toMatchObject({ answers: [-1, 1] });
  });

  it.each([
    [[0, 2], '400 invalid_answers'],
    [[0, 0, 0], '400 invalid_answers'],
    [[0, -2], '400 invalid_request'],
  ])('rejects %j for two questions with two options', async (answers, expectedOutcome) => {
    expect(await saveAnswers(await startExam(), answers)).toBe(expectedOutcome);
  });

  it('is rejected after submitting', async () => {
    const attempt = await submitAttempt(await startExam());
    expect(await saveAnswers(attempt, [0, 0])).toBe('409 attempt_closed');
  });
});

describe('grading', () => {
  it.each([
    [7, 10, { score: 70, passed: true }],
    [23, 40, { score: 58, passed: false }],
  ])(
    'gives %i correct of %i, with the rest unanswered, %j',
    async (correctCount, questionCount, expectedGrade) => {
      const ids = await importUnlockedExam(server, member, buildExam(questionCount, { passScore: 70 }));
      expect(await completeExam(member, ids.exam, Array(correctCount).fill(0))).toMatchObject(expectedGrade);
    },
  );

  it('gives the same result for a second submission', async () => {
    const result = await submitAttempt(await startExam());
    server.clock.advanceTime({ minutes: 1 });
    expect(await submitAttempt(result)).toEqual(result);
  });

  it('ignores a score that the client sends', async () => {
    const { id } = await startExam();
    const response = await member.send(examsApi.submitAttempt, {
      params: { id },
      body: { score: 100, passed: true },
    });
    expect(response.json()).toMatchObject({ score: 0, passed: false });
  });

  it('uses the questions and pass score of the start, whatever a later import changes', async () => {
    const attempt = await startExam(buildExam(2, { passScore: 50 }));
    await importUnlockedExam(server, member, buildExam(5, { passScore: 100 }));
    await saveAnswers(attempt, [0, 1]);
    expect(await submitAttempt(attempt)).toMatchObject({ score: 50, passed: true });
  });
});

describe('the deadline', () => {
  it.each([
    [10, '200'],
    [11, '409 attempt_closed'],
  ])('answers a choice that arrives %i s late with %s', async (seconds, expectedOutcome) => {
    const attempt = await startExam();
    server.clock.advanceTime({ minutes: 10, seconds });
    expect(await saveAnswers(attempt, [0, 0])).toBe(expectedOutcome);
  });

  it('grades an abandoned attempt on what was saved', async () => {
    const attempt = await startExam();
    await saveAnswers(attempt, [0, -1]);
    server.clock.advanceTime({ minutes: 10, seconds: 11 });
    const expectedGrade = { score: 50, passed: false, submittedAt: attempt.deadline };
    expect(await member.call(examsApi.listAttempts, { params: { id: attempt.examId } })).toMatchObject({
      items: [expectedGrade],
    });
    expect(await getAttempt(attempt)).toMatchObject(expectedGrade);
  });

  it('keeps an attempt closed once its answer keys were read, even on a server whose clock is behind', async () => {
    const attempt = await startExam();
    server.clock.advanceTime({ minutes: 10, seconds: 11 });
    await getAttempt(attempt);
    server.clock.setTime(attempt.deadline);
    expect(await saveAnswers(attempt, [0, 0])).toBe('409 attempt_closed');
  });

  it('does not apply to an untimed exam', async () => {
    const attempt = await startExam(buildExam(1));
    server.clock.advanceTime({ days: 20 });
    expect(await getAttempt(attempt)).toMatchObject({ status: 'open', deadline: null });
  });
});

describe('answer keys', () => {
  async function readEveryRoute({ id, examId, courseId }) {
    const bodies = await Promise.all([
      startAttempt(examId),
      getAttempt({ id }),
      member.call(examsApi.saveAnswers, { params: { id }, body: { answers: [] } }),
      member.call(examsApi.listAttempts, { params: { id: examId } }),
      member.call(learningApi.getCourse, { params: { id: courseId } }),
      member.call(learningApi.listCourses),
      member.call(learningApi.getHome),
      member.call(learningApi.getStudyProgress),
      member.call(learningApi.listHistory),
      member.call(reviewApi.listDueItems),
    ]);
    return JSON.stringify(bodies, (key, value) => (key === 'answers' ? undefined : value));
  }

  it('are in no response while the attempt is open', async () => {
    expect(await readEveryRoute(await startExam())).not.toMatch(/answerIndex|explanation/i);
  });

  it('cannot be inferred, because right and wrong answers give the same responses', async () => {
    const attempt = await startExam();
    await saveAnswers(attempt, [1, 1]);
    const expectedResponses = await readEveryRoute(attempt);
    await saveAnswers(attempt, [0, 0]);
    expect(await readEveryRoute(attempt)).toBe(expectedResponses);
  });

  it('cannot be reached through review while the attempt is open', async () => {
    const { id, questions } = await startExam();
    const responses = [
      await member.send(reviewApi.addWrongAnswers, { params: { id } }),
      await member.send(reviewApi.markForReview, {
        body: { sourceType: 'question', sourceId: questions[0].id },
      }),
    ];
    expect(responses.map(getOutcome)).toEqual(['409 attempt_open', '404 not_found']);
  });

  it('come with explanations once the attempt is graded', async () => {
    const { questions } = await submitAttempt(await startExam());
    expect(questions[0]).toMatchObject({ answerIndex: 0, explanation: 'Explanation 1.' });
  });
});

describe('past attempts', () => {
  it('are paged newest first', async () => {
    const ids = await importUnlockedExam(server, member, buildExam(2));
    for (const answers of [
      [1, 1],
      [0, 1],
      [0, 0],
    ]) {
      await completeExam(member, ids.exam, answers);
      server.clock.advanceTime({ seconds: 1 });
    }
    const attempts = await listAllPages(member, examsApi.listAttempts, {
      params: { id: ids.exam },
      query: { limit: 2 },
    });
    expect(attempts.map(({ score }) => score)).toEqual([100, 50, 0]);
  });

  it('need no more queries as they grow', async () => {
    const ids = await importUnlockedExam(server, member, buildExam(1));
    const listAttempts = () => member.call(examsApi.listAttempts, { params: { id: ids.exam } });
    const expectedCount = await countQueries(listAttempts);
    for (const answers of [[0], [1]]) await completeExam(member, ids.exam, answers);
    expect(await countQueries(listAttempts)).toBe(expectedCount);
  });

  it('are hidden from another account on every route', async () => {
    const { id, examId } = await submitAttempt(await startExam());
    const otherMember = await createMember(server);
    const responses = [
      await otherMember.send(examsApi.getAttempt, { params: { id } }),
      await otherMember.send(examsApi.saveAnswers, { params: { id }, body: { answers: [0] } }),
      await otherMember.send(examsApi.submitAttempt, { params: { id } }),
      await otherMember.send(reviewApi.addWrongAnswers, { params: { id } }),
    ];
    expect(responses.map(getOutcome)).toEqual(Array(4).fill('404 not_found'));
    expect(await otherMember.call(examsApi.listAttempts, { params: { id: examId } })).toMatchObject({
      items: [],
    });
  });
});
