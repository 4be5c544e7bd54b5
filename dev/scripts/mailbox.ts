import { createServer } from 'node:http';
import { startSmtpServer } from '@sonbit/server/test/smtp-server';

/** Receives mail over SMTP, and shows it as a plain-text page that refreshes itself. */
export async function startMailbox(smtpPort: number, httpPort: number): Promise<void> {
  const { mails } = await startSmtpServer(smtpPort);
  createServer((_request, response) => {
    const entries = mails
      .toReversed()
      .map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`);
    response.writeHead(200, {
      'Content-Type': 'text/plain; charset=utf-8',
      'X-Content-Type-Options': 'nosniff',
      Refresh: '5',
    });
    response.end(
      [`Sonbit development mailbox: ${mails.length} received, newest first`, ...entries].join(
        `\n\n${'─'.repeat(60)}\n`,
      ),
    );
  }).listen(httpPort, '127.0.0.1');
}
