import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { importContent } from '../../../test/admin';
import { findCodeBlocks } from '../../../test/markdown';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { grantLeave, requestLeave } from '../../../test/work';
import { organizations } from '../../modules/auth/tables';

const server = setUpTestServer();
const page = await readFile(new URL('../../../../docs/console-api.md', import.meta.url), 'utf8');

/** The one step that the page leaves to the app. */
async function createLeaveRequest() {
  const [organization] = await server.context.db.select().from(organizations);
  const staff = await createStaff(server, { organization });
  await grantLeave(server, staff, { 2027: 15 });
  await requestLeave(staff, '2027-03-03');
}

it('runs the commands of docs/console-api.md with the results that it shows', async () => {
  const importOutput = await importContent(server, findCodeBlocks(page, 'yaml')[0]);
  await createLeaveRequest();
  // No proxy variable is inherited, so curl reaches only the loopback server.
  const env = {
    PATH: process.env.PATH,
    API: await server.app.listen({ host: '127.0.0.1', port: 0 }),
    TEMPORARY_PASSWORD: importOutput.match(/hanbit\/office\t(\S+)/)[1],
    PASSWORD: 'quiet harbor lantern',
  };
  const script = findCodeBlocks(page, 'sh').join('');
  const { stdout } = await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', script], {
    cwd: server.directory,
    env,
  });
  expect(stdout).toBe(findCodeBlocks(page, 'text').join(''));
  expect(await readSheet(join(server.directory, 'register.xlsx'))).toContainEqual(
    expect.arrayContaining(['0173']),
  );
});
