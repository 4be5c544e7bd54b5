import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { authApi } from '@sonbit/contract/auth';
import { notesApi } from '@sonbit/contract/notes';
import { lockAccount } from '@sonbit/server/modules/auth/accounts';
import { notes } from '@sonbit/server/modules/notes/tables';
import { createMember } from '@sonbit/server/test/accounts';
import { startDatabaseProxy } from '@sonbit/server/test/database-proxy';
import { sendHttpRequest } from '@sonbit/server/test/http-client';
import {
  countLockWaiters,
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
  queryServer,
} from '@sonbit/server/test/postgres';
import { startServerProcess } from '@sonbit/server/test/server-process';
import { setUpTestServer } from '@sonbit/server/test/set-up-test-server';
import { startSmtpServer } from '@sonbit/server/test/smtp-server';
import { beforeEach, expect, it, onTestFinished } from 'vitest';

const WRITER_COUNT = 12;
const MAX_WRITES_PER_WRITER = 2000;
const POLL_OPTIONS = { timeout: 30_000 };

const server = setUpTestServer();
// Server processes run on the system clock, and their sessions must be current.
beforeEach(() => server.clock.setTime(new Date()));

async function startProcess(settingOverrides = {}) {
  const serverProcess = await startServerProcess({
    ...server.environment,
    PGAPPNAME: 'under-test',
    ...settingOverrides,
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

function saveNote(url, { token }, id) {
  return sendHttpRequest(url, token, notesApi.saveNote, {
    params: { id },
    body: { text: 'Note', updatedAt: new Date().toISOString() },
  });
}

/** Writes notes concurrently through `urls`, and records the ids that a server acknowledged. */
async function startWriteLoad(urls) {
  const members = await Promise.all(Array.from({ length: WRITER_COUNT }, () => createMember(server)));
  const acknowledgedIds = [];
  let isRunning = true;

  const writers = members.map(async (member) => {
    for (let index = 0; isRunning && index < MAX_WRITES_PER_WRITER; index++) {
      const id = randomUUID();
      const isAcknowledged = await saveNote(urls[index % urls.length], member, id)
        .then((response) => response.text().then(() => response.ok))
        .catch(() => false);
      if (isAcknowledged) acknowledgedIds.push(id);
      else await delay(10);
    }
  });

  return {
    async waitForMoreWrites(count) {
      const expectedCount = acknowledgedIds.length + count;
      await expect.poll(() => acknowledgedIds.length, POLL_OPTIONS).toBeGreaterThan(expectedCount);
    },
    async stopAndFindLostIds() {
      isRunning = false;
      await Promise.all(writers);
      const storedIds = new Set((await server.context.db.select().from(notes)).map(({ id }) => id));
      return acknowledgedIds.filter((id) => !storedIds.has(id));
    },
  };
}

function cutDatabaseConnections() {
  return queryServer(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name = 'under-test'",
    [server.databaseName],
  );
}

it('loses no acknowledged write and keeps serving while database connections are cut repeatedly', async () => {
  const load = await startWriteLoad([(await startProcess()).url]);
  for (let round = 0; round < 25; round++) {
    await load.waitForMoreWrites(WRITER_COUNT);
    await cutDatabaseConnections();
  }
  await load.waitForMoreWrites(WRITER_COUNT * 2);
  expect(await load.stopAndFindLostIds()).toEqual([]);
});

it('loses no acknowledged write when one of two processes is killed', async () => {
  const [killed, survivor] = await Promise.all([startProcess(), startProcess()]);
  const load = await startWriteLoad([killed.url, survivor.url]);
  await load.waitForMoreWrites(60);
  await killed.stop('SIGKILL');
  await load.waitForMoreWrites(60);
  expect(await load.stopAndFindLostIds()).toEqual([]);
});

it('reports the database state on /health', async () => {
  const { url } = await startProcess();
  await queryServer(`alter database ${server.databaseName} allow_connections false`);
  await cutDatabaseConnections();
  await expect.poll(async () => (await fetch(`${url}/health`)).status, POLL_OPTIONS).toBe(503);
  await queryServer(`alter database ${server.databaseName} allow_connections true`);
  expect((await fetch(`${url}/health`)).status).toBe(200);
});

it('delivers a code once the mail server is back', async () => {
  const stoppedSmtpServer = await startSmtpServer();
  await stoppedSmtpServer.stop();
  const { url } = await startProcess({ SMTP_URL: stoppedSmtpServer.url });
  const body = { email: 'new@example.com', password: 'quiet harbor lantern', displayName: 'New Member' };
  const { token } = await (await sendHttpRequest(url, undefined, authApi.signUp, { body })).json();

  const smtpServer = await startSmtpServer(Number(new URL(stoppedSmtpServer.url).port));
  onTestFinished(smtpServer.stop);
  await sendHttpRequest(url, token, authApi.resendVerificationCode);
  expect(smtpServer.mails).toMatchObject([{ to: body.email }]);
});

it('finishes a request in flight on SIGTERM', async () => {
  const serverProcess = await startProcess();
  const member = await createMember(server);

  // The account lock holds the request open until the server has stopped listening.
  const { response, exit } = await server.context.db.transaction(async (tx) => {
    await lockAccount(tx, member.account.id);
    const response = saveNote(serverProcess.url, member, randomUUID());
    await expect.poll(() => countLockWaiters(server.databaseName), POLL_OPTIONS).toBe(1);
    const exit = serverProcess.stop('SIGTERM');
    await expect
      .poll(
        () =>
          fetch(`${serverProcess.url}/health`).then(
            ({ ok }) => ok,
            () => false,
          ),
        POLL_OPTIONS,
      )
      .toBe(false);
    return { response, exit };
  });
  await exit;
  expect([(await response).status, serverProcess.child.exitCode]).toEqual([200, 0]);
});

it('exits on SIGTERM while the database hangs', async () => {
  const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
  const serverProcess = await startProcess({ DATABASE_URL: proxy.url });
  await fetch(`${serverProcess.url}/health`);
  proxy.stopForwarding();
  await fetch(`${serverProcess.url}/health`);
  await serverProcess.stop('SIGTERM');
  expect(serverProcess.child.exitCode).toBe(0);
});

it('migrates an empty database when two processes start at once', async () => {
  const databaseName = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseName));
  const processes = await Promise.all(
    [1, 2].map(() => startProcess({ DATABASE_URL: getDatabaseUrl(databaseName) })),
  );
  const responses = await Promise.all(
    processes.map(({ url }) => sendHttpRequest(url, 'unknown-token', authApi.getAccount)),
  );
  expect(responses.map(({ status }) => status)).toEqual([401, 401]);
});
