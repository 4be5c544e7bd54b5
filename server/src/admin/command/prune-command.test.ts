import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import { authApi } from '@sonbit/contract/auth';
import { notesApi } from '@sonbit/contract/notes';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../test/accounts';
import { runAdmin } from '../../../test/admin';
import { countMediaFiles, createImage, sendUpload } from '../../../test/files';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { issueCode } from '../../modules/auth/codes';
import { sessions, throttledAttempts, verificationCodes } from '../../modules/auth/tables';
import { attachUpload } from '../../modules/files/attachments';
import { prepareMediaPath } from '../../modules/files/media-directory';
import { files } from '../../modules/files/tables';
import { appliedNoteEdits } from '../../modules/notes/tables';

const server = setUpTestServer();

function pruneAfter(duration) {
  server.clock.advanceTime(duration);
  return runAdmin(server, ['prune']);
}

/** Returns the row counts of `table` after pruning one second before `lifetime` ends, and when it ends. */
async function countRowsAroundExpiry(table, lifetime) {
  await pruneAfter({ ...lifetime, seconds: -1 });
  const countBefore = await server.context.db.$count(table);
  await pruneAfter({ seconds: 1 });
  return [countBefore, await server.context.db.$count(table)];
}

async function createUpload({ isAttached }) {
  const member = await createMember(server);
  const { url } = (await sendUpload(member, await createImage())).json();
  if (isAttached) await attachUpload(server.context.db, member.account.id, url);
}

async function writeMediaFile(name = randomUUID()) {
  const path = await prepareMediaPath(server.context.settings, name);
  await writeFile(path, 'bytes');
  await utimes(path, server.clock.now(), server.clock.now());
  return path;
}

it('removes the record of a note edit after 90 days', async () => {
  const member = await createMember(server);
  const body = { text: 'Rinse first', updatedAt: server.clock.now().toISOString() };
  await member.call(notesApi.saveNote, { params: { id: randomUUID() }, body });
  expect(await countRowsAroundExpiry(appliedNoteEdits, { days: 90 })).toEqual([1, 0]);
});

it('removes a session after 30 days unused', async () => {
  await createMember(server);
  expect(await countRowsAroundExpiry(sessions, { days: 30 })).toEqual([1, 0]);
});

it('removes a code after 10 minutes', async () => {
  const { account } = await createMember(server);
  await issueCode(server.context, { accountId: account.id, purpose: 'verify-email' });
  expect(await countRowsAroundExpiry(verificationCodes, { minutes: 10 })).toEqual([1, 0]);
});

it('removes a throttle row after a day', async () => {
  await server.anonymous.send(authApi.signInMember, { body: { email: 'a@example.com', password: 'wrong' } });
  expect(await countRowsAroundExpiry(throttledAttempts, { days: 1 })).toEqual([1, 0]);
});

describe('uploads', () => {
  it('removes an unattached upload after a day', async () => {
    await createUpload({ isAttached: false });
    expect(await countRowsAroundExpiry(files, { days: 1 })).toEqual([1, 0]);
    expect(await countMediaFiles(server)).toBe(0);
  });

  it('keeps an attached upload', async () => {
    await createUpload({ isAttached: true });
    await pruneAfter({ days: 36_500 });
    expect(await countMediaFiles(server)).toBe(1);
  });
});

describe('media files with no row', () => {
  it('removes one after a day', async () => {
    await createUpload({ isAttached: true });
    const path = await writeMediaFile();
    expect((await pruneAfter({ days: 1 })).stdout).toContain('orphaned media files: 1 removed');
    expect(existsSync(path)).toBe(false);
  });

  it('keeps a recent one', async () => {
    await createUpload({ isAttached: true });
    const path = await writeMediaFile();
    await pruneAfter({ hours: 23 });
    expect(existsSync(path)).toBe(true);
  });

  it('keeps one whose name is not a file id', async () => {
    await createUpload({ isAttached: true });
    const path = await writeMediaFile('backup.tar');
    await pruneAfter({ days: 2 });
    expect(existsSync(path)).toBe(true);
  });

  it('keeps all of them while the database has no files', async () => {
    const path = await writeMediaFile();
    await pruneAfter({ days: 2 });
    expect(existsSync(path)).toBe(true);
  });
});
