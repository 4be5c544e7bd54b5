import { examsApi } from '@sonbit/contract/exams';
import { createMember } from '@sonbit/server/test/accounts';
import { buildExam, importUnlockedExam } from '@sonbit/server/test/learning';
import type { TestServer } from '@sonbit/server/test/test-server';
import type { AppDriver } from '../support/app-driver';
import { doubleTapButton } from '../support/double-tap';
import { expect, test } from '../support/fixtures';
import { pauseRequests } from '../support/network';

const HOUR_MS = 3_600_000;

async function openStartScreen(app: AppDriver, server: TestServer, exam: object) {
  const member = await createMember(server);
  const ids = await importUnlockedExam(server, member, exam);
  await app.open('/', member);
  await app.pressButton(/^Basics/);
  await app.pressButton('Take the exam');
  return { member, examId: ids.exam };
}

async function startExam(app: AppDriver, server: TestServer, exam: object) {
  const { member, examId } = await openStartScreen(app, server, exam);
  await app.pressButton('Start the exam');
  await expect(app.getText(/^Question 1 of/)).toBeVisible();
  return { member, examId };
}

function chooseOption(app: AppDriver, option: 'Right' | 'Wrong') {
  return app.getByRole('radio', new RegExp(`${option} option`)).click();
}

/** Answers `questionCount` questions, and moves past each. */
async function answerQuestions(app: AppDriver, option: 'Right' | 'Wrong', questionCount: number) {
  for (let index = 0; index < questionCount; index++) {
    await chooseOption(app, option);
    await app.pressButton('Next');
  }
}

test('acceptance check 4: 7 correct answers of 10 score 70 and pass', async ({ app, server }) => {
  await startExam(app, server, buildExam(10, { passScore: 70 }));

  await answerQuestions(app, 'Right', 7);
  await answerQuestions(app, 'Wrong', 2);
  await chooseOption(app, 'Wrong');
  await app.pressButton('Submit');

  await expect(app.getText('70')).toBeVisible();
  await expect(app.getByRole('heading', 'Passed')).toBeVisible();
  await expect(app.getText(/^Explanation/)).toHaveText([
    'Explanation 8.',
    'Explanation 9.',
    'Explanation 10.',
  ]);
});

for (const [direction, clockErrorMs] of [
  ['ahead', HOUR_MS],
  ['behind', -HOUR_MS],
] as const) {
  test(`a killed exam resumes with its answers and 6:00 left on a phone an hour ${direction}`, async ({
    app,
    page,
    server,
  }) => {
    await page.clock.setFixedTime(server.clock.now());
    const { member, examId } = await startExam(app, server, buildExam(10, { timeLimitMin: 10 }));
    await answerQuestions(app, 'Right', 4);

    await page.goto('about:blank');
    server.clock.advanceTime({ minutes: 4 });
    await page.clock.setFixedTime(server.clock.now().getTime() + clockErrorMs);
    await app.relaunch();
    await expect(app.getText('Unfinished exam: Test exam')).toBeVisible();
    await app.pressButton('Continue');

    await expect(app.getByRole('timer')).toHaveText('6:00');
    await expect(app.getByRole('img', '4 of 10 answered')).toBeVisible();
    const { items } = await member.call(examsApi.listAttempts, { params: { id: examId } });
    expect(items).toMatchObject([{ submittedAt: null }]);
  });
}

/** Chooses the right option just as the connection drops. */
async function chooseOptionInFlight(app: AppDriver) {
  await app.page.route('**/api/attempts/*/answers', (route) => route.abort());
  await chooseOption(app, 'Right');
  await expect(app.getText('Not sent yet')).toBeVisible();
  await app.goOffline();
  await app.page.unroute('**/api/attempts/*/answers');
}

test('an exam is blocked without a connection, and a choice in flight survives a kill', async ({
  app,
  server,
}) => {
  await startExam(app, server, buildExam(1, { timeLimitMin: 10 }));
  await chooseOptionInFlight(app);

  await app.relaunch();
  await app.pressButton(/^Basics/);
  await app.pressButton('Resume the exam');
  await expect(app.getText(/offline, and the clock is running/)).toBeVisible();
  await expect(app.getByRole('radio', /Right option/)).toBeChecked();
  await expect(app.getByRole('radio', /Wrong option/)).toBeDisabled();
  await expect(app.getButton('Submit')).toBeDisabled();

  await app.goOnline();
  await expect(app.getText('Answer saved')).toBeVisible();
  await app.pressButton('Submit');
  await expect(app.getText('100')).toBeVisible();
});

test('the result says that a choice in flight missed the deadline', async ({ app, server }) => {
  await startExam(app, server, buildExam(1, { timeLimitMin: 10 }));
  await chooseOptionInFlight(app);

  server.clock.advanceTime({ minutes: 11 });
  await app.goOnline();

  await expect(app.getText(/^1 answer arrived after the exam had ended/)).toBeVisible();
  await expect(app.getText('Not answered')).toBeHidden();
});

test('an exam submits itself when its time runs out', async ({ app, page, server }) => {
  await page.clock.setFixedTime(server.clock.now());
  await startExam(app, server, buildExam(2, { timeLimitMin: 10 }));
  await chooseOption(app, 'Right');
  await expect(app.getText('Answer saved')).toBeVisible();

  server.clock.advanceTime({ minutes: 10 });
  await page.clock.setFixedTime(server.clock.now());

  await expect(app.getByRole('heading', 'Not passed')).toBeVisible();
  await expect(app.getText('50')).toBeVisible();
});

test('an exam that expired while the app was closed is not offered on Learn home', async ({
  app,
  server,
}) => {
  await startExam(app, server, buildExam(1, { timeLimitMin: 10 }));

  server.clock.advanceTime({ minutes: 11 });
  await app.relaunch();

  await expect(app.getButton(/^Basics/)).toBeVisible();
  await expect(app.getText('Unfinished exam: Test exam')).toBeHidden();
});

test('a failed exam can be retaken from its result', async ({ app, server }) => {
  await startExam(app, server, buildExam(1));
  await chooseOption(app, 'Wrong');
  await app.pressButton('Submit');

  await app.pressButton('Retake the exam');
  await app.pressButton('Start the exam');

  await expect(app.getByRole('img', '0 of 1 answered')).toBeVisible();
});

test('moving the phone clock past the deadline does not end an exam', async ({ app, page, server }) => {
  await page.clock.setFixedTime(server.clock.now());
  await startExam(app, server, buildExam(2, { timeLimitMin: 10 }));

  await Promise.all([
    page.waitForResponse('**/api/**'),
    page.clock.setFixedTime(server.clock.now().getTime() + HOUR_MS),
  ]);
  await chooseOption(app, 'Right');

  await expect(app.getText('Answer saved')).toBeVisible();
  await expect(app.getByRole('timer')).toHaveText('10:00');
});

test('a double tap on Next does not submit the exam', async ({ app, page, server }) => {
  await page.clock.install();
  await startExam(app, server, buildExam(2));

  await doubleTapButton(app, 'Next');

  await expect(app.getText('Prompt 2?')).toBeVisible();
  await expect(app.getByRole('dialog')).toBeHidden();
});

test('the second tap of a double tap on Submit does not close the result', async ({ app, page, server }) => {
  await page.clock.install();
  await startExam(app, server, buildExam(1));
  await chooseOption(app, 'Right');
  await expect(app.getText('Answer saved')).toBeVisible();
  const { x, y, width, height } = await app.getButton('Submit').boundingBox();
  await app.getButton('Submit').click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);

  await app.pressButton('Submit');
  // Each step runs only the timers that deliver the response, so the second tap follows within milliseconds.
  await expect.poll(() => page.clock.runFor(1).then(() => app.getButton('Done').isVisible())).toBe(true);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();

  await expect(app.getByRole('heading', 'Passed')).toBeVisible();
});

test('an exam that starts after its screen was closed is offered on Learn home', async ({
  app,
  page,
  server,
}) => {
  await openStartScreen(app, server, buildExam(1));
  const { resume } = await pauseRequests(page, (path) => path.startsWith('/exams/'));
  await app.pressButton('Start the exam');
  await app.pressButton('Back');
  await app.pressButton('Back');

  resume();

  await expect(app.getText('Unfinished exam: Test exam')).toBeVisible();
});

test('submitting with unanswered questions asks first, and declining shows the first of them', async ({
  app,
  server,
}) => {
  await startExam(app, server, buildExam(3));
  await chooseOption(app, 'Right');
  await app.pressButton('All questions');
  await app.pressButton('Question 3, not answered');

  await app.pressButton('Submit');
  await expect(app.getText('2 questions are unanswered')).toBeVisible();
  await app.pressButton('Keep answering');
  await expect(app.getText('Prompt 2?')).toBeVisible();

  await app.pressButton('Next');
  await app.pressButton('Submit');
  await app.pressButton('Submit anyway');
  await expect(app.getText('33')).toBeVisible();
});
