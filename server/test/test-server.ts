import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../src/app';
import { type AppContext, closeContext, createContext } from '../src/context';
import { createLogger } from '../src/logger';
import { parseSettings } from '../src/settings';
import { type ApiClient, createApiClient } from './api-client';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from './postgres';
import { type ReceivedMail, startSmtpServer } from './smtp-server';
import { TestClock } from './test-clock';

export interface TestServer {
  app: FastifyInstance;
  context: AppContext;
  clock: TestClock;
  databaseName: string;
  /** The settings as environment variables, for starting more processes on the same database. */
  environment: Record<string, string>;
  /** A temporary directory for import files. */
  directory: string;
  anonymous: ApiClient;
  mails: ReceivedMail[];
  logLines: string[];
  stop(): Promise<void>;
}

/** Builds the real app on its own database, media directory, SMTP server and clock. */
export async function startTestServer(settingOverrides: Record<string, string> = {}): Promise<TestServer> {
  const databaseName = await createTemporaryDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const directory = await mkdtemp(join(tmpdir(), 'sonbit-test-'));
  const smtpServer = await startSmtpServer();
  const environment = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'sonbit@example.com',
    MEDIA_DIR: join(directory, 'media'),
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: randomBytes(32).toString('hex'),
    ...settingOverrides,
  };
  const clock = new TestClock();
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const context = createContext(parseSettings(environment), logger, clock);
  const app = await buildApp(context);
  await app.ready();

  return {
    app,
    context,
    clock,
    databaseName,
    environment,
    directory,
    logLines,
    anonymous: createApiClient(app),
    mails: smtpServer.mails,
    async stop() {
      await app.close();
      await closeContext(context);
      await Promise.all([smtpServer.stop(), dropDatabase(databaseName), rm(directory, { recursive: true })]);
    },
  };
}
