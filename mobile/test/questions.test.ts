import { UNANSWERED } from '@sonbit/contract/questions';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { flushUpdates, ID, launchApp, MEMBER } from './launch-app';
import { QUESTION_PROMPT } from './question-prompt';

const SINGLE_QUESTION = {
  ...QUESTION_PROMPT,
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

  const HOUR_MS = 3_600_000;

  function buildOpenAttempt(answers, deadline = null) {
    const questions = answers.map((_, index) => ({ ...SINGLE_QUESTION, text: `Prompt ${index + 1}?` }));
    return { ...EXPIRED_ATTEMPT, deadline, questions, answers };
  }

  /** Opens an attempt with 6:00 left on the server's clock, which is stopped. Returns its submissions. */
  async function launchWithServerClock(deviceClockErrorMs) {
    const serverTimeMs = Date.parse(DEADLINE) - 6 * 60_000;
    const submissions = [];
    jest.useFakeTimers({ now: serverTimeMs + deviceClockErrorMs });
    await launchApp({
      account: MEMBER,
      initialUrl: ATTEMPT_PATH,
      handleRequest(request) {
        if (request.url.endsWith('/submit')) submissions.push(request);
        if (request.url.endsWith(ATTEMPT_PATH))
          request.respond(200, buildOpenAttempt([UNANSWERED], DEADLINE), {
            'server-time': String(serverTimeMs),
          });
      },
    });
    await flushUpdates();
    return submissions;
  }

  test.each([
    ['ahead', HOUR_MS],
    ['behind', -HOUR_MS],
  ])('counts down on the server’s clock when the phone is an hour %s', async (_, deviceClockErrorMs) => {
    await launchWithServerClock(deviceClockErrorMs);

    expect(screen.getByRole('timer')).toHaveTextContent(/^5:5\d$/);
  });

  test('stays open when the phone’s clock is moved past the deadline', async () => {
    const submissions = await launchWithServerClock(0);

    jest.setSystemTime(Date.now() + HOUR_MS);
    // The countdown reaches 0:00, and then the app reads the server's clock.
    await flushUpdates();
    await flushUpdates();

    expect(submissions).toEqual([]);
    expect(screen.getByRole('timer')).toHaveTextContent(/^5:5\d$/);
    expect(screen.getByRole('radio', { name: /Dermis/ })).toBeEnabled();
  });

  test('submits itself when its time runs out', async () => {
    const deadline = new Date(Date.now() + HOUR_MS);
    const submissions = await launchAttempt(
      buildOpenAttempt([1, UNANSWERED], deadline.toISOString()),
      'submit',
    );
    expect(submissions).toEqual([]);

    jest.setSystemTime(deadline);
    // The countdown reaches 0:00, and then the app submits.
    await flushUpdates();
    await flushUpdates();
    act(() => submissions[0].respond(200, buildFailedAttempt([1, UNANSWERED])));
    await flushUpdates();

    expect(screen.getByText('Not passed')).toBeVisible();
  });

  test('says in its result that a choice missed the deadline', async () => {
    let attempt = buildOpenAttempt([UNANSWERED]);
    await launchApp({
      account: MEMBER,
      initialUrl: ATTEMPT_PATH,
      handleRequest({ url, respond }) {
        if (url.endsWith(ATTEMPT_PATH)) respond(200, attempt);
        if (url.endsWith('/answers')) respond(409, { code: 'attempt_closed', reason: 'The exam has ended' });
      },
    });
    await flushUpdates();
    attempt = buildFailedAttempt([UNANSWERED]);

    await pressControl('radio', /Epidermis/);

    expect(screen.getByText(/^1 answer arrived after the exam had ended/)).toBeVisible();
    expect(screen.queryByText('Not answered')).toBeNull();
  });

  test('ignores the second tap of a double tap on Next, which lands on Submit', async () => {
    const submissions = await launchAttempt(buildOpenAttempt([0, 0]), 'submit');

    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
    await pressControl('button', 'Submit');

    expect(submissions).toEqual([]);
  });

  test('ignores the second tap of a double tap on Submit, which lands on Done', async () => {
    const passedAttempt = { ...buildFailedAttempt([0], { correct: true }), score: 100, passed: true };
    const submissions = await launchAttempt(buildOpenAttempt([0]), 'submit');
    await pressControl('button', 'Submit');
    act(() => submissions[0].respond(200, passedAttempt));
    await act(() => jest.advanceTimersByTimeAsync(100));

    await pressControl('button', 'Done');

    expect(screen.getByText('Passed')).toBeVisible();
  });

  describe('with unanswered questions', () => {
    async function submitFromLastQuestion() {
      const submissions = await launchAttempt(buildOpenAttempt([0, UNANSWERED, UNANSWERED]), 'submit');
      await pressControl('button', 'All questions');
      await pressControl('button', 'Question 3, not answered');
      await pressControl('button', 'Submit');
      return submissions;
    }

    test('is submitted only after a confirmation', async () => {
      const submissions = await submitFromLastQuestion();
      expect(screen.getByText('2 questions are unanswered')).toBeOnTheScreen();
      expect(submissions).toEqual([]);

      await pressControl('button', 'Submit anyway');

      expect(submissions).toHaveLength(1);
    });

    test('shows the first of them when the confirmation is declined', async () => {
      await submitFromLastQuestion();

      await pressControl('button', 'Keep answering');

      expect(screen.getByText('Prompt 2?')).toBeVisible();
    });
  });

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
