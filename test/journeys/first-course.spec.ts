import { getLatestCode } from '@sonbit/server/test/smtp-server';
import { expect, test } from '../support/fixtures';
import { importBasicsCourse } from '../support/lessons';

test('a new member goes from sign-up to review, with the connection cut at five points', async ({
  app,
  page,
  server,
}) => {
  await importBasicsCourse(server);
  await page.clock.install();

  await test.step('sign up and verify', async () => {
    await page.goto(app.baseUrl);
    await app.pressButton('I understand');
    await app.pressButton('Create an account');
    await app.fillFields({
      Name: 'New Member',
      'E-mail': 'new@example.com',
      Password: 'quiet harbor lantern',
    });
    await app.pressButton('Sign up');
    await expect.poll(() => server.mails).toHaveLength(1);
    await app.fillFields({ '6-digit code': getLatestCode(server.mails, 'new@example.com') });
    await app.pressButton('Verify');
  });

  await test.step('finish the cards offline, spending two minutes on them', async () => {
    await app.pressButton(/^Basics/);
    await app.pressButton('Start the course');
    await app.pressButton('Next card');
    await app.goOffline();
    await page.clock.fastForward('02:00');
    await app.pressButton('Next card');
    await app.goOnline();
    await app.pressButton(/^Handbook/);
  });

  await test.step('finish the document offline', async () => {
    await expect(app.getText('Test page 1')).toBeVisible();
    await app.goOffline();
    await app
      .getByRole('document', 'handbook.pdf')
      .evaluate((element) => element.scrollTo(0, element.scrollHeight));
    await expect(app.getButton('Page 3 of 3')).toBeVisible();
    await app.goOnline();
    await app.pressButton('Up next');
  });

  await test.step('finish the video', async () => {
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
    await page.locator('video').evaluate((video: HTMLVideoElement) => {
      video.playbackRate = 16;
      return video.play();
    });
    await expect(page.locator('video')).toHaveJSProperty('ended', true, { timeout: 60_000 });
    await app.pressButton(/^Take the exam/);
  });

  await test.step('take the exam', async () => {
    await app.pressButton('Start the exam');
    await app.getByRole('radio', /Right option/).click();
    await app.pressButton('Next');
    await app.goOffline();
    await expect(app.getByRole('radio', /Wrong option/)).toBeDisabled();
    await app.goOnline();
    await app.getByRole('radio', /Wrong option/).click();
    await app.pressButton('Submit');
    await expect(app.getByRole('heading', 'Passed')).toBeVisible();
  });

  await test.step('review the wrong answer', async () => {
    await app.pressButton('Add wrong answers to review');
    await app.pressButton('Review now');
    await app.pressButton('Show answer');
    await expect(app.getText('Explanation 2.')).toBeVisible();
    await app.goOffline();
    await expect(app.getText(/Grading waits until you reconnect/)).toBeVisible();
    await app.goOnline();
    await app.pressButton('Got it');
    await expect(app.getText('1 item is due on Sun, Jan 10.')).toBeVisible();
    await app.pressButton('Close');
    await app.pressButton('Back');
  });

  await test.step('write a note offline', async () => {
    await app.pressButton('Notes');
    await app.goOffline();
    await app.pressButton('New note');
    await app.fillFields({ Note: 'Clean before packing' });
    await app.pressButton('Save');
    await app.goOnline();
    await expect(app.getButton('Clean before packing Today')).toBeVisible();
    await app.pressButton('Back');
  });

  await app.pressButton(/Min this week/);
  await expect(app.getByRole('img', /Week of Jan 4: [23] min/)).toBeVisible();
});
