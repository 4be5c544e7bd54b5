import { authApi } from '@sonbit/contract/auth';
import { filesApi } from '@sonbit/contract/files';
import { learningApi } from '@sonbit/contract/learning';
import contentDisposition from 'content-disposition';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { createPdfOfSize, readTestVideo, sendUpload } from '../../../test/files';
import { buildVideo, importCatalog } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { accounts } from '../auth/tables';

const server = setUpTestServer();
const pdf = createPdfOfSize(100);
let member: TestUser;
let file: { id: string; url: string };

beforeAll(async () => {
  await server.app.listen({ host: '127.0.0.1', port: 0 });
});

beforeEach(async () => {
  member = await createMember(server);
  file = (await sendUpload(member, pdf)).json();
});

function downloadFile(client, headers = {}) {
  return server.app.inject({ url: file.url, headers: { ...client.headers, ...headers } });
}

async function createSignedUrl() {
  return (await member.call(filesApi.createSignedUrl, { params: { id: file.id } })).url;
}

describe('GET /files/:id', () => {
  it('sends the bytes with their type, and forbids caching', async () => {
    const response = await downloadFile(member);
    expect(response.rawPayload).toEqual(pdf);
    expect(response.headers).toMatchObject({
      'content-type': 'application/pdf',
      'cache-control': 'private, no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  it.each(['간호사 면허증.pdf', 'résumé.pdf'])('downloads a decomposed upload as %s', async (name) => {
    const { id } = (await sendUpload(member, pdf, name.normalize('NFD'))).json();
    const response = await fetch(`${server.app.listeningOrigin}/files/${id}`, { headers: member.headers });
    await response.arrayBuffer();
    expect(contentDisposition.parse(response.headers.get('content-disposition')).parameters.filename).toBe(
      name,
    );
  });

  it('needs sign-in', async () => {
    expect(getOutcome(await downloadFile(server.anonymous))).toBe('401 unauthenticated');
  });

  it('hides an upload from another account on every route', async () => {
    const otherMember = await createMember(server);
    const responses = [
      await downloadFile(otherMember),
      await otherMember.send(filesApi.getFileDetails, { params: { id: file.id } }),
      await otherMember.send(filesApi.createSignedUrl, { params: { id: file.id } }),
    ];
    expect(responses.map(getOutcome)).toEqual(Array(3).fill('404 not_found'));
  });
});

describe('a Range request', () => {
  it.each([
    ['bytes=1-3', 1, 3],
    ['bytes=90-', 90, 99],
    ['bytes=-5', 95, 99],
    ['bytes=98-500', 98, 99],
  ])('for %s gets bytes %i to %i', async (range, start, end) => {
    const response = await downloadFile(member, { range });
    expect(response.statusCode).toBe(206);
    expect(response.headers['content-range']).toBe(`bytes ${start}-${end}/100`);
    expect(response.rawPayload).toEqual(pdf.subarray(start, end + 1));
  });

  it('past the end gets 416 with the size', async () => {
    const response = await downloadFile(member, { range: 'bytes=100-' });
    expect(getOutcome(response)).toBe('416 range_not_satisfiable');
    expect(response.headers['content-range']).toBe('bytes */100');
  });
});

describe('a signed URL', () => {
  it('works without the token, and does not contain it', async () => {
    const url = await createSignedUrl();
    expect((await server.app.inject(url)).rawPayload).toEqual(pdf);
    expect(url).not.toContain(member.token);
  });

  it.each([
    ['after 15 minutes', async () => server.clock.advanceTime({ minutes: 15 })],
    ['on sign-out', () => member.call(authApi.signOut)],
    ['when the account is disabled', () => server.context.db.update(accounts).set({ disabled: true })],
  ])('stops working %s', async (_, revokeAccess) => {
    const url = await createSignedUrl();
    await revokeAccess();
    expect(getOutcome(await server.app.inject(url))).toBe('401 unauthenticated');
  });

  it.each([
    ['expires', '9999999999999'],
    ['signature', 'A'.repeat(43)],
    ['signature', '가'.repeat(43)],
  ])('is rejected with a changed %s parameter (%#)', async (name, value) => {
    const url = new URL(await createSignedUrl());
    url.searchParams.set(name, value);
    expect(getOutcome(await server.app.inject(url.href))).toBe('401 unauthenticated');
  });

  it('does not open another file', async () => {
    const otherFile = (await sendUpload(member, pdf)).json();
    const url = (await createSignedUrl()).replace(file.id, otherFile.id);
    expect(getOutcome(await server.app.inject(url))).toBe('401 unauthenticated');
  });

  it('has its access checked on every fetch', async () => {
    const importFiles = { 'video.mp4': await readTestVideo() };
    const ids = await importCatalog(server, { materials: [buildVideo('Clip')] }, importFiles);
    const { body } = await member.call(learningApi.getMaterial, { params: { id: ids.Clip } });
    expect(getOutcome(await server.app.inject(body.videoUrl))).toBe('200');
    await importCatalog(server, { materials: [buildVideo('Clip', { archived: true })] }, importFiles);
    expect(getOutcome(await server.app.inject(body.videoUrl))).toBe('404 not_found');
  });
});
