import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { authApi } from '@sonbit/contract/auth';
import { filesApi, MAX_UPLOAD_BYTES } from '@sonbit/contract/files';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMember, createStaff } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { countMediaFiles, createPdfOfSize, sendUpload } from '../../../test/files';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { getMediaPath } from './media-directory';
import { files } from './tables';

const server = setUpTestServer();
const pdf = createPdfOfSize(100);

function insertUploads({ account }, count, values) {
  const row = {
    name: 'a.pdf',
    mime: 'application/pdf',
    uploaderId: account.id,
    createdAt: server.clock.now(),
  };
  return server.context.db.insert(files).values(Array(count).fill({ ...row, ...values }));
}

async function sendConcurrentUploads(user, count) {
  const responses = await Promise.all(Array.from({ length: count }, () => sendUpload(user, pdf)));
  return responses.map(getOutcome).sort();
}

describe('20 concurrent uploads with room for 3', () => {
  const listOutcomes = (refusal) => [...Array(3).fill('201'), ...Array(17).fill(refusal)];

  it.each([
    ['member', 200, createMember],
    ['staff', 1000, createStaff],
  ])('stay within the %s quota of %i MB', async (_, megabytes, createUser) => {
    const user = await createUser(server);
    await insertUploads(user, 1, { sizeBytes: megabytes * 1024 ** 2 - 3 * pdf.length, isAttached: true });
    expect(await sendConcurrentUploads(user, 20)).toEqual(listOutcomes('413 upload_quota_exceeded'));
    expect(await countMediaFiles(server)).toBe(3);
  });

  it('stay within the daily count', async () => {
    const member = await createMember(server);
    await insertUploads(member, 197, { sizeBytes: 1, isAttached: false });
    expect(await sendConcurrentUploads(member, 20)).toEqual(listOutcomes('429 too_many_uploads'));
  });
});

describe('with an unusable MEDIA_DIR', () => {
  /** A directory in the file's place cannot be unlinked, even by root. */
  async function createUndeletableUpload(member) {
    const { id } = (await sendUpload(member, pdf)).json();
    const path = getMediaPath(server.context.settings, id);
    await rm(path);
    await mkdir(path);
    return id;
  }

  it('refuses an upload with the cause', async () => {
    await writeFile(server.context.settings.MEDIA_DIR, '');
    expect(getOutcome(await sendUpload(await createMember(server), pdf))).toBe('507 storage_unavailable');
  });

  it('confirms a discarded upload', async () => {
    const member = await createMember(server);
    const params = { id: await createUndeletableUpload(member) };
    expect(getOutcome(await member.send(filesApi.discardUpload, { params }))).toBe('204');
  });

  it('confirms a deleted account', async () => {
    const member = await createMember(server);
    const { password } = member;
    await createUndeletableUpload(member);
    expect(getOutcome(await member.send(authApi.deleteAccount, { body: { password } }))).toBe('204');
  });
});

it.each([
  [3300, '413 interlaced_image_too_large'],
  [300, '201'],
])('answers an interlaced 16-bit PNG of %i px with %s', async (size, expected) => {
  const picture = await sharp({ create: { width: size, height: size, channels: 4, background: 'teal' } })
    .toColourspace('rgb16')
    .png({ progressive: true, compressionLevel: 1 })
    .toBuffer();
  expect(getOutcome(await sendUpload(await createMember(server), picture))).toBe(expected);
});

it('closes the file of a download that is not read for 60 seconds', async () => {
  const member = await createMember(server);
  const { id } = (await sendUpload(member, createPdfOfSize(MAX_UPLOAD_BYTES))).json();
  const baseUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const request = get(`${baseUrl}/files/${id}`, { headers: member.headers }, (response) => response.pause());
  onTestFinished(() => void request.destroy());
  const [{ socket }, response] = await once(server.app.server, 'request');
  const [fileStream] = await once(response, 'pipe');
  await once(request, 'response');

  expect(socket.timeout).toBe(60_000);
  socket.emit('timeout');
  await expect.poll(() => fileStream.closed).toBe(true);
});
