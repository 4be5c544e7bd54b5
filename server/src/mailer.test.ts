import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpMailer } from './mailer';

const APP_REQUEST_TIMEOUT_MS = 15_000;
const MAIL_COUNT = 100;

async function createStalledMailer() {
  const stalledServer = createServer((socket) => socket.resume());
  await once(stalledServer.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${stalledServer.address().port}`;
  const mailer = createSmtpMailer({ SMTP_URL, MAIL_FROM: 'sonbit@example.com' });
  onTestFinished(() => {
    mailer.close();
    stalledServer.close();
  });
  return mailer;
}

it('rejects every queued mail before the app’s request times out, when the mail server stalls', async () => {
  const mailer = await createStalledMailer();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());

  const onRejected = vi.fn();
  for (let index = 0; index < MAIL_COUNT; index++)
    mailer.sendMail({ to: 'member@example.com', subject: 'Code', text: '123456' }).catch(onRejected);
  await vi.advanceTimersByTimeAsync(APP_REQUEST_TIMEOUT_MS - 1);
  expect(onRejected).toHaveBeenCalledTimes(MAIL_COUNT);
});
