import { alertsApi } from '@sonbit/contract/alerts';
import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { reviewApi } from '@sonbit/contract/review';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { tryImport } from '../../../test/admin';
import {
  buildCourse,
  buildExam,
  completeExam,
  completeLessons,
  importUnlockedExam,
} from '../../../test/learning';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
let member: TestUser;
let ids: Record<string, string>;

const OLD_KEY = 0;
const NEW_KEY = 1;
const OTHER_OPTION = 2;

/** Ten questions that pass at 70. The first has the wrong key unless `changes` corrects it. */
function buildHandRubExam(changes = {}) {
  const options = ['5 seconds', '20 to 30 seconds', '5 minutes'];
  const question = { key: 'rub', text: 'How long is a hand rub?', options, answerIndex: OLD_KEY, ...changes };
  return buildExam(0, { questions: [question, ...buildExam(9).questions] });
}

/** Six of the other nine answers are right. */
const buildAnswers = (firstAnswer) => [firstAnswer, 0, 0, 0, 0, 0, 0, 1, 1, 1];
const completeAttempt = (firstAnswer) => completeExam(member, ids.exam, buildAnswers(firstAnswer));
const getAttempt = ({ id }) => member.call(examsApi.getAttempt, { params: { id } });
const listAlerts = async () => (await member.call(alertsApi.listAlerts)).items;

async function importChange(changes, options = []) {
  const content = { courses: [buildCourse('Basics', ['Intro'], { exam: buildHandRubExam(changes) })] };
  const result = await tryImport(server, content, {}, options);
  expect(result).toMatchObject({ exitCode: 0 });
  return result.stdout;
}

beforeEach(async () => {
  member = await createMember(server);
  ids = await importUnlockedExam(server, member, buildHandRubExam());
});

describe('correcting only the key', () => {
  it('raises a score of 60 to a pass at 70', async () => {
    const attempt = await completeAttempt(NEW_KEY);
    expect(attempt).toMatchObject({ score: 60, passed: false });
    await importChange({ answerIndex: NEW_KEY });
    expect(await getAttempt(attempt)).toMatchObject({ score: 70, passed: true });
    expect(await member.call(learningApi.getCourse, { params: { id: ids.Basics } })).toMatchObject({
      examPassed: true,
    });
  });

  it('keeps the pass of an attempt that chose the old key', async () => {
    const attempt = await completeAttempt(OLD_KEY);
    await importChange({ answerIndex: NEW_KEY });
    expect(await getAttempt(attempt)).toMatchObject({ score: 70, passed: true });
  });

  it('shows the new key and explanation in the result, marked as corrected', async () => {
    const attempt = await completeAttempt(OTHER_OPTION);
    await importChange({ answerIndex: NEW_KEY, explanation: 'Rub until dry.' });
    expect((await getAttempt(attempt)).questions.slice(0, 2)).toMatchObject([
      { answerIndex: NEW_KEY, explanation: 'Rub until dry.', keyCorrected: true, correct: false },
      { keyCorrected: false },
    ]);
  });

  it('shows the new key in review', async () => {
    const { id } = await completeAttempt(NEW_KEY);
    await member.call(reviewApi.addWrongAnswers, { params: { id } });
    await importChange({ answerIndex: NEW_KEY });
    const { items } = await member.call(reviewApi.listDueItems);
    expect(items.map(({ answer }) => answer)).toContain('20 to 30 seconds');
  });

  it.each([OLD_KEY, NEW_KEY])('accepts option %i in an attempt that was open', async (answer) => {
    await member.call(examsApi.startAttempt, { params: { id: ids.exam } });
    await importChange({ answerIndex: NEW_KEY });
    expect(await completeAttempt(answer)).toMatchObject({ score: 70 });
  });

  it('regrades an answer that an open attempt had already saved', async () => {
    const { id } = await member.call(examsApi.startAttempt, { params: { id: ids.exam } });
    await member.call(examsApi.saveAnswers, { params: { id }, body: { answers: buildAnswers(NEW_KEY) } });
    await importChange({ answerIndex: NEW_KEY });
    expect(await member.call(examsApi.submitAttempt, { params: { id } })).toMatchObject({ score: 70 });
  });

  it('accepts only the new key in a later attempt', async () => {
    await importChange({ answerIndex: NEW_KEY });
    const { score, questions } = await completeAttempt(OLD_KEY);
    expect([score, questions[0].keyCorrected]).toEqual([60, false]);
  });

  it('lowers no score when the correction is undone', async () => {
    const attempt = await completeAttempt(NEW_KEY);
    await importChange({ answerIndex: NEW_KEY });
    await importChange({ answerIndex: OLD_KEY });
    const { score, questions } = await getAttempt(attempt);
    expect([score, questions[0].answerIndex]).toEqual([70, OLD_KEY]);
  });

  it('alerts an account once, however many attempts and imports there are', async () => {
    await completeAttempt(OLD_KEY);
    server.clock.advanceTime({ minutes: 1 });
    const lastAttempt = await completeAttempt(OLD_KEY);
    await importChange({ answerIndex: NEW_KEY });
    await importChange({ answerIndex: NEW_KEY });
    expect(await listAlerts()).toMatchObject([
      {
        title: 'An exam answer was corrected',
        body: 'Test exam',
        targetRoute: `/attempts/${lastAttempt.id}`,
      },
    ]);
  });

  it('does not alert an account that has seen no key', async () => {
    await member.call(examsApi.startAttempt, { params: { id: ids.exam } });
    await importChange({ answerIndex: NEW_KEY });
    expect(await listAlerts()).toEqual([]);
  });

  it('is counted by a dry run, which changes nothing', async () => {
    const attempt = await completeAttempt(NEW_KEY);
    await completeAttempt(OTHER_OPTION);
    expect(await importChange({ answerIndex: NEW_KEY }, ['--dry-run'])).toContain(
      [
        'answer keys corrected: 1',
        'attempts regraded: 2',
        'scores raised: 1',
        'attempts now passed: 1',
        'people told of a corrected answer: 1',
      ].join('\n'),
    );
    expect(await getAttempt(attempt)).toEqual(attempt);
  });

  it('needs no more queries for more attempts', async () => {
    await completeAttempt(NEW_KEY);
    const expectedCount = await countQueries(() => importChange({ answerIndex: NEW_KEY }));
    for (const otherMember of [await createMember(server), await createMember(server)]) {
      await completeLessons(otherMember, [ids.Intro]);
      await completeExam(otherMember, ids.exam, buildAnswers(OTHER_OPTION));
    }
    expect(await countQueries(() => importChange({ answerIndex: OTHER_OPTION }))).toBe(expectedCount);
  });
});

it.each([
  ['text', { text: 'How long is too long?' }],
  ['options', { options: ['20 to 30 seconds', '5 seconds', '5 minutes'] }],
])('changing the key together with the %s leaves an attempt as it was', async (_, changes) => {
  const attempt = await completeAttempt(NEW_KEY);
  await importChange({ ...changes, answerIndex: NEW_KEY });
  expect(await getAttempt(attempt)).toEqual(attempt);
});
