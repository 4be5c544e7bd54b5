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

// Short enough that a stalled mail server fails within the app's request timeout.
const SMTP_TIMEOUT_MS = 5000;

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
    async sendMail(mail) {
      await transport.sendMail({ from: settings.MAIL_FROM, ...mail });
    },
    close: () => transport.close(),
  };
}
