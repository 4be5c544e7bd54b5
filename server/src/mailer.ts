import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
  close(): void;
}

const SMTP_TIMEOUT_MS = 5000;
// Includes the wait for a pooled connection, and is shorter than the app's request timeout.
const SEND_TIMEOUT_MS = 10_000;

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    // Mail servers cap the connections of one client, and a whole class may sign up at once.
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: (mail) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new Error(`The mail was not sent within ${SEND_TIMEOUT_MS} ms, and stays queued`)),
          SEND_TIMEOUT_MS,
        );
        transport.sendMail({ from: settings.MAIL_FROM, ...mail }, (error) => {
          clearTimeout(timer);
          if (error) reject(error);
          else resolve();
        });
      }),
    close: () => transport.close(),
  };
}
