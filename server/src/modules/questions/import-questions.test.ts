import { examsApi } from '@sonbit/contract/exams';
import { not } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../test/accounts';
import { tryImport } from '../../../test/admin';
import { buildCourse, buildExam, buildMaterial, importUnlockedExam } from '../../../test/learning';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { questions } from './tables';

const server = setUpTestServer();

const HEADER = 'text,A,B,C,D,answer,explanation';

function importExam(exam, files = {}) {
  const content = {
    materials: [buildMaterial('Intro')],
    courses: [buildCourse('Basics', ['Intro'], { exam })],
  };
  return tryImport(server, content, files);
}

const importBank = (...rows) =>
  importExam(buildExam(0, { questions: 'bank.csv' }), { 'bank.csv': [HEADER, ...rows].join('\n') });
const selectQuestions = () =>
  server.context.db.select().from(questions).where(not(questions.archived)).orderBy(questions.position);

async function importQuestionIds(...rows) {
  expect(await importBank(...rows)).toMatchObject({ exitCode: 0 });
  return (await selectQuestions()).map(({ id }) => id);
}

describe('a question bank', () => {
  it('reads lettered options, of which the last can be empty', async () => {
    await importBank('Saline?,0.9%,9%,,,A,Isotonic.', 'Dose?,1,2.50,010,1/2,D,');
    expect(await selectQuestions()).toMatchObject([
      { text: 'Saline?', options: ['0.9%', '9%'], answerIndexes: [0], explanation: 'Isotonic.' },
      { text: 'Dose?', options: ['1', '2.50', '010', '1/2'], answerIndexes: [3], explanation: '' },
    ]);
  });

  it.each(['b', '(B)', 'B.', 'Ｂ'])('reads the answer %s', async (answer) => {
    await importBank(`First?,Pack,Clean,,,${answer}`);
    expect(await selectQuestions()).toMatchObject([{ answerIndexes: [1] }]);
  });

  it.each(['"A,C"', 'AC', '"c, a"', 'Ａ、Ｃ'])('reads the two answers %s', async (answer) => {
    await importBank(`Which two?,Pack,Clean,Dry,,${answer}`);
    expect(await selectQuestions()).toMatchObject([{ answerIndexes: [0, 2] }]);
  });

  it.each([
    ['a number as the answer', 'First?,Pack,Clean,,,1', 'column answer: Found "1", expected the letters'],
    ['a repeated letter', 'First?,Pack,Clean,,,AA', 'column answer: Found "AA"'],
    ['an option’s text as the answer', 'Blood type?,O,A,B,AB,AB', 'column answer: "AB" is also the text of'],
    ['an answer whose option is empty', 'First?,Pack,Clean,,,C', 'column answer: The answer is C, but'],
    [
      'a skipped option',
      'First?,Pack,Clean,,Dry,D',
      'column C: This option is empty, but a later one is not',
    ],
    ['a single option', 'First?,Pack,,,,A', 'column B: This is required'],
  ])('refuses %s', async (_, row, expected) => {
    expect((await importBank(row)).stderr).toContain(`bank.csv row 2, ${expected}`);
  });

  it('reports a duplicate together with an invalid row', async () => {
    const { stderr } = await importBank(',a,b,,,A', 'Same?,a,b,,,A', 'Same?,b,a,,,B');
    expect(stderr).toContain('bank.csv row 2, column text: This is required');
    expect(stderr).toMatch(/bank\.csv row 4: Duplicate of .*bank\.csv row 3/);
  });

  it('removes an explanation whose cell was emptied', async () => {
    await importBank('First?,a,b,,,A,Outdated.');
    await importBank('First?,a,b,,,A,');
    expect(await selectQuestions()).toMatchObject([{ explanation: '' }]);
  });

  it('refuses more than 10,000 questions', async () => {
    const rows = Array.from({ length: 10_001 }, (_, index) => `Question ${index}?,a,b,,,A`);
    expect((await importBank(rows.join('\n'))).stderr).toContain('exam.questions: Give at most 10,000 items');
  });
});

describe('questions without a key', () => {
  const [gloves, masks, gowns] = ['Gloves', 'Masks', 'Gowns'].map(
    (option) => `Which is correct?,${option},None,,,A`,
  );

  it('keeps the id when the options change', async () => {
    const ids = await importQuestionIds(gloves);
    expect(await importQuestionIds(masks)).toEqual(ids);
  });

  it('keeps the ids of reordered questions that share a text', async () => {
    const [glovesId, masksId] = await importQuestionIds(gloves, masks);
    expect(await importQuestionIds(masks, gloves)).toEqual([masksId, glovesId]);
  });

  it('keeps the id when a question with the same text is inserted before it', async () => {
    const [glovesId] = await importQuestionIds(gloves);
    expect((await importQuestionIds(masks, gloves))[1]).toBe(glovesId);
  });

  it('gives a new id to a question that replaces two with its text', async () => {
    const previousIds = await importQuestionIds(gloves, masks);
    const [gownsId] = await importQuestionIds(gowns);
    expect(previousIds).not.toContain(gownsId);
  });
});

it('refuses an answerIndex past the options', async () => {
  const { stderr } = await importExam(
    buildExam(0, { questions: [{ text: 'First?', options: ['a', 'b'], answerIndex: 2 }] }),
  );
  expect(stderr).toContain('exam.questions[0].answerIndex: The answer is not one of the options');
});

it.each([
  [{}, 'answerIndex: Give answerIndex, or answerIndexes'],
  [{ answerIndex: 0, answerIndexes: [0] }, 'answerIndexes: Give either'],
  [{ answerIndexes: [1, 1] }, 'answerIndexes: An option is listed twice'],
])('refuses the answer key %j', async (answerKey, expected) => {
  const { stderr } = await importExam(
    buildExam(0, { questions: [{ text: 'First?', options: ['a', 'b'], ...answerKey }] }),
  );
  expect(stderr).toContain(`exam.questions[0].${expected}`);
});

it('refuses a questionCount above the number of questions', async () => {
  expect((await importExam(buildExam(3, { questionCount: 4 }))).stderr).toContain(
    'exam.questionCount: More than the number of questions, which is 3',
  );
});

it('refuses a new exam without questions', async () => {
  expect((await importExam(buildExam(0, { questions: undefined }))).stderr).toContain(
    'exam.questions: Required for a new exam',
  );
});

it('keeps the questions when a later import omits them', async () => {
  await importExam(buildExam(3));
  await importExam(buildExam(0, { questions: undefined }));
  expect(await selectQuestions()).toHaveLength(3);
});

it('keeps a graded attempt when the questions change', async () => {
  const member = await createMember(server);
  const ids = await importUnlockedExam(server, member, buildExam(2));
  const { id } = await member.call(examsApi.startAttempt, { params: { id: ids.exam } });
  const attempt = await member.call(examsApi.submitAttempt, { params: { id } });
  await importQuestionIds('Prompt 1?,New,Options,,,B');
  expect(await member.call(examsApi.getAttempt, { params: { id } })).toEqual(attempt);
});

it('sends as many queries for 300 changed questions as for 3', async () => {
  async function countUpdateQueries(questionCount) {
    const exam = buildExam(questionCount);
    await importExam(exam);
    const changedQuestions = exam.questions.map((question) => ({ ...question, answerIndex: 1 }));
    return countQueries(() => importExam({ ...exam, questions: changedQuestions }));
  }
  expect(await countUpdateQueries(300)).toBe(await countUpdateQueries(3));
});
