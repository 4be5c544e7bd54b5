import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

interface LocalSmtpServer {
  url: string;
  mails: ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on the loopback interface that keeps what it receives in `mails`. */
export async function startSmtpServer(port = 0): Promise<LocalSmtpServer> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function getLatestCode(mails: ReceivedMail[], email: string): string {
  const code = mails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No mail with a code was sent to ${email}`);
  return code;
}
