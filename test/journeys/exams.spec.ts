import { examsApi } from '@sonbit/contract/exams';
import { createMember } from '@sonbit/server/test/accounts';
import { buildExam, importUnlockedExam } from '@sonbit/server/test/learning';
import type { TestServer } from '@sonbit/server/test/test-server';
import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';

const HOUR_MS = 3_600_000;

async function startExam(app: AppDriver, server: TestServer, exam: object) {
  const member = await createMember(server);
  const ids = await importUnlockedExam(server, member, exam);
  await app.open('/', member);
  await app.pressButton(/^Basics/);
  await app.pressButton('Take the exam');
  await app.pressButton('Start the exam');
  await expect(app.getText(/^Question 1 of/)).toBeVisible();
  return { member, examId: ids.exam };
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

test('a killed exam resumes with its answers and 6:00 left on a phone an hour ahead', async ({
  app,
  page,
  server,
}) => {
  await page.clock.setFixedTime(server.clock.now());
  const { member, examId } = await startExam(app, server, buildExam(10, { timeLimitMin: 10 }));
  await answerQuestions(app, 'Right', 4);

  await page.goto('about:blank');
  server.clock.advanceTime({ minutes: 4 });
  await page.clock.setFixedTime(server.clock.now().getTime() + HOUR_MS);
  await app.relaunch();
  await expect(app.getText('Unfinished exam: Test exam')).toBeVisible();
  await app.pressButton('Continue');

  await expect(app.getByRole('timer')).toHaveText('6:00');
  await expect(app.getByRole('img', '4 of 10 answered')).toBeVisible();
  const { items } = await member.call(examsApi.listAttempts, { params: { id: examId } });
  expect(items).toMatchObject([{ submittedAt: null }]);
});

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
