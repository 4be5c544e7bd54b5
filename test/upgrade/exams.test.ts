import { examsApi } from '@sonbit/contract/exams';
import { expect, it } from 'vitest';
import { IDS } from './released-data';
import { setUpUpgradedServer } from './set-up-upgraded-server';

const { users } = setUpUpgradedServer();

const getAttempt = (id) => users.member.call(examsApi.getAttempt, { params: { id } });

it('reads graded attempts with their scores, and their questions as they were asked', async () => {
  const questions = [1, 2, 3].map((number) => ({
    text: `Prompt ${number}?`,
    options: ['Right option', 'Wrong option'],
    answerIndex: 0,
    explanation: `Explanation ${number}.`,
    keyCorrected: false,
  }));
  const { failed, passed, timedOut } = IDS.attempts;
  expect(await Promise.all([failed, passed, timedOut].map(getAttempt))).toMatchObject([
    { questions, answers: [0, 1, 1], score: 33, passed: false },
    { questions, answers: [0, 0, 1], score: 67, passed: true },
    { questions, answers: [0, -1, -1], score: 33, submittedAt: '2027-01-08T01:17:00.000Z' },
  ]);
});

it('finishes an open attempt, then starts one with the same questions', async () => {
  const params = { id: IDS.attempts.open };
  await users.member.call(examsApi.saveAnswers, { params, body: { answers: [null, 0, 1] } });
  const result = await users.member.call(examsApi.submitAttempt, { params });
  expect([result.score, result.questions[0].explanation]).toEqual([67, 'Revised explanation 1.']);

  const retake = await users.member.call(examsApi.startAttempt, { params: { id: result.examId } });
  expect(result.questions).toMatchObject(retake.questions);
});
