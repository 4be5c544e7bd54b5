import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { authApi } from '@sonbit/contract/auth';
import { documentsApi } from '@sonbit/contract/documents';
import { leaveApi } from '@sonbit/contract/leave';
import { connectDatabase } from '@sonbit/server/database/connection';
import { createLogger } from '@sonbit/server/logger';
import { dumpRows } from '@sonbit/server/test/database-dump';
import { createPdf } from '@sonbit/server/test/files';
import { sendHttpRequest } from '@sonbit/server/test/http-client';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '@sonbit/server/test/postgres';
import { startServerProcess } from '@sonbit/server/test/server-process';
import { expect, it, onTestFinished } from 'vitest';

const CHECKOUT_DIRECTORY = new URL('../..', import.meta.url);
const manual = await readFile(new URL('docs/deployment.md', CHECKOUT_DIRECTORY), 'utf8');

/** Returns the first code block of `language` under `heading` on the deployment page. */
function getCodeBlock(heading, language = 'sh') {
  return manual.split(`\n## ${heading}\n`)[1].split(`\`\`\`${language}\n`)[1].split('```')[0];
}

async function runShell(script, cwd, settings = {}) {
  // npm exports its own configuration to scripts, which would point the nested npm at the checkout.
  const inheritedEntries = Object.entries(process.env).filter(([name]) => name !== 'npm_config_local_prefix');
  const env = { ...Object.fromEntries(inheritedEntries), npm_config_prefer_offline: 'true', ...settings };
  return (await promisify(execFile)('bash', ['-e', '-o', 'pipefail', '-c', script], { cwd, env })).stdout;
}

async function createEmptyDeployment(mediaDirectory) {
  const databaseName = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseName));
  return {
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'sonbit@example.com',
    MEDIA_DIR: mediaDirectory,
    PUBLIC_URL: 'https://api.example.com',
    SECRET_KEY: 'k'.repeat(32),
  };
}

async function startBuiltServer(home, settings) {
  const serverProcess = await startServerProcess(settings, [join(home, 'server/dist/main.js')]);
  onTestFinished(() => serverProcess.stop());
  return serverProcess;
}

async function dumpDatabase({ DATABASE_URL }) {
  const db = connectDatabase(DATABASE_URL, createLogger(process.stderr));
  return dumpRows(db).finally(() => db.$client.end());
}

/** Signs in for the first time, replaces the temporary password, and returns the token. */
async function signInNewStaff(url, temporaryPassword) {
  const body = { organizationCode: 'clinic', staffId: 'n-001', password: temporaryPassword };
  const { token } = await (await sendHttpRequest(url, undefined, authApi.signInStaff, { body })).json();
  await sendHttpRequest(url, token, authApi.changePassword, {
    body: { currentPassword: temporaryPassword, newPassword: 'quiet harbor lantern' },
  });
  return token;
}

async function uploadDocument(url, token, bytes) {
  const body = new FormData();
  body.append('file', new Blob([bytes]), 'licence.pdf');
  const file = await (
    await fetch(`${url}/uploads`, { method: 'POST', headers: { authorization: `Bearer ${token}` }, body })
  ).json();
  await sendHttpRequest(url, token, documentsApi.createDocument, {
    body: { title: 'Licence', fileUrl: file.url },
  });
  return file.id;
}

it('follows the deployment page from an empty database to a restored backup', {
  timeout: 300_000,
}, async () => {
  const home = await mkdtemp(join(tmpdir(), 'sonbit-deployment-'));
  onTestFinished(() => rm(home, { recursive: true }));
  await runShell(getCodeBlock('Install'), CHECKOUT_DIRECTORY, {
    SONBIT_HOME: home,
  });
  const settings = await createEmptyDeployment(join(home, 'media'));
  const { url, stop } = await startBuiltServer(home, settings);

  await writeFile(join(home, 'clinic.yaml'), getCodeBlock('Add the first clinic', 'yaml'));
  const importOutput = await runShell(getCodeBlock('Add the first clinic'), home, settings);
  const token = await signInNewStaff(url, importOutput.match(/clinic\/n-001\t(\S+)/)[1]);
  const pdf = await createPdf();
  const fileId = await uploadDocument(url, token, pdf);
  await sendHttpRequest(url, token, leaveApi.createRequest, {
    body: { type: 'annual', start: '2027-03-03', end: '2027-03-04' },
  });
  const [pendingRequest] = JSON.parse(
    await runShell('npm run --silent admin -- list leave --json', home, settings),
  );
  await runShell(`npm run admin -- decide leave ${pendingRequest.id} approved`, home, settings);

  await runShell(getCodeBlock('Back up'), home, settings);
  await stop();
  const restoredSettings = await createEmptyDeployment(join(home, 'restored-media'));
  await runShell(getCodeBlock('Restore'), home, restoredSettings);
  expect(await dumpDatabase(restoredSettings)).toEqual(await dumpDatabase(settings));

  const restored = await startBuiltServer(home, restoredSettings);
  const balances = await (await sendHttpRequest(restored.url, token, leaveApi.listBalances)).json();
  expect(balances.items).toMatchObject([{ usedDays: 2, remainingDays: 13 }]);
  const download = await fetch(`${restored.url}/files/${fileId}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect(Buffer.from(await download.arrayBuffer())).toEqual(pdf);
});
