import { rm } from 'node:fs/promises';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { TEST_START_TIME } from './test-clock';
import { startTestServer, type TestServer } from './test-server';

const ERROR_LOG_LEVEL = 50;

/** One statement, so that foreign keys are checked only after every table is empty. */
async function deleteAllRows({ context }: TestServer): Promise<void> {
  const pool = context.db.$client;
  const { rows } = await pool.query(
    "select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' and pg_relation_size(oid) > 0",
  );
  const deletions = rows.map(({ relname }) => `deleted_${relname} as (delete from "${relname}")`);
  if (rows.length > 0) await pool.query(`with ${deletions.join(', ')} select`);
}

/** Gives a test file one server, and each of its tests an empty database at `TEST_START_TIME`. */
export function setUpTestServer(settingOverrides?: Record<string, string>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(settingOverrides));
  });
  beforeEach(async ({ onTestFailed }) => {
    await deleteAllRows(server);
    await rm(server.context.settings.MEDIA_DIR, { recursive: true, force: true });
    server.clock.setTime(TEST_START_TIME);
    server.mails.length = 0;
    server.logLines.length = 0;
    onTestFailed(() => {
      console.error(server.logLines.filter((line) => JSON.parse(line).level >= ERROR_LOG_LEVEL).join(''));
    });
  });
  afterAll(() => server.stop());
  return server;
}
