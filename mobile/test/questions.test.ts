import { UNANSWERED } from '@sonbit/contract/questions';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { flushUpdates, ID, launchApp, MEMBER } from './launch-app';

const SINGLE_QUESTION = {
  id: ID,
  text: 'Which layer has no vessels?',
  options: ['Epidermis', 'Dermis'],
  imageUrl: null,
  selectCount: 1,
  topic: 'Anatomy',
  lesson: null,
  answerIndexes: [0],
  answerIndex: 0,
  explanation: 'It is fed from below.',
};
const DOUBLE_QUESTION = {
  ...SINGLE_QUESTION,
  id: '00000000-0000-4000-8000-000000000002',
  text: 'Which two are fibres?',
  options: ['Collagen', 'Sebum', 'Elastin'],
  selectCount: 2,
  answerIndexes: [0, 2],
  explanation: 'Fibroblasts make both.',
};

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
  // Runs the timer of a double-tap guard that has just mounted.
  await flushUpdates();
}

/** Returns the writes that the app sends to `writePath`. They stay pending until a test answers them. */
async function launchScreen(initialUrl, responses, writePath) {
  const writes = [];
  const handleRequest = (request) => new URL(request.url).pathname === writePath && writes.push(request);
  await launchApp({ account: MEMBER, initialUrl, responses, handleRequest });
  await flushUpdates();
  return writes;
}

describe('a practice round', () => {
  const launchRound = (items) =>
    launchScreen(
      `/courses/${ID}/practice-round`,
      { [`/courses/${ID}/practice/questions`]: { items } },
      '/practice-answers',
    );

  test('marks an answer before the server has replied', async () => {
    const writes = await launchRound([SINGLE_QUESTION]);

    await pressControl('radio', /Dermis/);

    expect(screen.getByLabelText('Wrong answer')).toBeVisible();
    expect(screen.getByText('It is fed from below.')).toBeVisible();
    expect(JSON.parse(writes[0].body)).toMatchObject({ questionId: ID, answer: 1 });
  });

  test('marks a question with two answers only once two are chosen', async () => {
    const writes = await launchRound([DOUBLE_QUESTION]);

    for (const option of [/Sebum/, /Sebum/, /Elastin/]) await pressControl('checkbox', option);
    expect(screen.queryByText('Fibroblasts make both.')).toBeNull();
    await pressControl('checkbox', /Collagen/);

    expect(writes.map(({ body }) => JSON.parse(body).answer)).toEqual([[0, 2]]);
  });

  test('asks only the missed questions again', async () => {
    await launchRound([SINGLE_QUESTION, DOUBLE_QUESTION]);
    await pressControl('radio', /Epidermis/);
    await pressControl('button', 'Next');
    for (const option of [/Collagen/, /Sebum/]) await pressControl('checkbox', option);
    await pressControl('button', 'See the result');

    await pressControl('button', 'Try the missed one again');

    expect(screen.getByText('Question 1 of 1')).toBeVisible();
    expect(screen.getByRole('checkbox', { name: /Collagen/, checked: false })).toBeEnabled();
  });
});

describe('an exam', () => {
  const ATTEMPT_PATH = `/attempts/${ID}`;
  const DEADLINE = '2020-01-01T00:10:00.000Z';
  const EXPIRED_ATTEMPT = {
    id: ID,
    examId: ID,
    courseId: ID,
    accountId: ID,
    title: 'Skin care',
    passScore: 70,
    status: 'open',
    startedAt: '2020-01-01T00:00:00.000Z',
    deadline: DEADLINE,
    submittedAt: null,
    score: null,
    passed: null,
    questions: [SINGLE_QUESTION],
    answers: [UNANSWERED],
  };

  function buildFailedAttempt(answers, questionValues = {}) {
    const question = { ...SINGLE_QUESTION, correct: false, keyCorrected: false, ...questionValues };
    const grade = { status: 'graded', submittedAt: DEADLINE, score: 0, passed: false, answersHidden: false };
    return { ...EXPIRED_ATTEMPT, ...grade, answers, questions: answers.map(() => question) };
  }

  const launchAttempt = (attempt, action) =>
    launchScreen(ATTEMPT_PATH, { [ATTEMPT_PATH]: attempt }, `${ATTEMPT_PATH}/${action}`);

  test('submits again after its submit at 0:00 fails, and says that time ran out', async () => {
    const submissions = await launchAttempt(EXPIRED_ATTEMPT, 'submit');
    act(() => submissions[0].respond(503, { code: 'unavailable', reason: 'Try again' }));
    await flushUpdates();

    await act(() => jest.advanceTimersByTimeAsync(4000));
    act(() => submissions[1].respond(200, buildFailedAttempt([UNANSWERED])));
    await flushUpdates();

    expect(screen.getByText(/^Time ran out/)).toBeVisible();
  });

  test('asks before adding many unanswered questions to review', async () => {
    const additions = await launchAttempt(buildFailedAttempt([1, 1, ...Array(6).fill(UNANSWERED)]), 'review');

    await pressControl('button', 'Add wrong answers to review');
    expect(additions).toEqual([]);
    await pressControl('button', 'Add only the 2 I got wrong');

    expect(additions.map(({ url }) => new URL(url).search)).toEqual(['?includeUnanswered=false']);
  });

  test('with hidden answers marks the wrong choice, and offers no review', async () => {
    const hiddenSolution = { answerIndexes: undefined, answerIndex: undefined, explanation: undefined };
    await launchAttempt({ ...buildFailedAttempt([1], hiddenSolution), answersHidden: true });

    expect(screen.getByText('The correct answers are shown once you pass.')).toBeVisible();
    expect(screen.getByText('Dermis')).toBeVisible();
    expect(screen.queryByRole('button', { name: /review/ })).toBeNull();
  });

  test('shows a corrected question although its answer counts as right', async () => {
    const attempt = buildFailedAttempt([1, 1]);
    attempt.questions[0] = { ...attempt.questions[0], correct: true, keyCorrected: true };
    await launchAttempt(attempt);

    expect(screen.getByText('Answer corrected')).toBeVisible();
  });
});
