import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { filesApi, MAX_UPLOAD_BYTES } from '@sonbit/contract/files';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { createPdfOfSize, listMediaFileSizes } from '../../../test/files';
import { setUpTestServer } from '../../../test/set-up-test-server';

// These tests use a real socket, because they depend on how the body arrives.

const CLOSING_BOUNDARY = '\r\n--boundary--\r\n';
const MEGABYTE = 1024 ** 2;

const server = setUpTestServer();
let member: TestUser;

beforeAll(async () => {
  await server.app.listen({ host: '127.0.0.1', port: 0 });
});

beforeEach(async () => {
  member = await createMember(server);
});

function buildPartHeader(fieldName = 'file') {
  return `--boundary\r\nContent-Disposition: form-data; name="${fieldName}"; filename="a.pdf"\r\n\r\n`;
}

function buildBody(sizeBytes, fieldName?) {
  return Buffer.concat([
    Buffer.from(buildPartHeader(fieldName)),
    createPdfOfSize(sizeBytes),
    Buffer.from(CLOSING_BOUNDARY),
  ]);
}

function openUpload(headers = {}) {
  const request = sendHttpRequest(server.app.listeningOrigin + filesApi.uploadFile.path, {
    method: 'POST',
    headers: { ...member.headers, 'content-type': 'multipart/form-data; boundary=boundary', ...headers },
  });
  onTestFinished(() => request.socket.destroy());
  const outcome = once(request, 'response').then(async ([response]) =>
    `${response.statusCode} ${(await json(response)).code ?? ''}`.trim(),
  );
  return { request, outcome };
}

function waitForFileSizes(expectedSizes) {
  return expect.poll(() => listMediaFileSizes(server), { timeout: 30_000 }).toEqual(expectedSizes);
}

describe('an oversized upload', () => {
  it('gets 413 when a chunk ends exactly on the limit', async () => {
    const body = buildBody(12 * MEGABYTE);
    const limitOffset = buildPartHeader().length + MAX_UPLOAD_BYTES;
    const { request, outcome } = openUpload({ 'content-length': body.length });
    request.write(body.subarray(0, limitOffset));
    await waitForFileSizes([MAX_UPLOAD_BYTES]);
    request.end(body.subarray(limitOffset));
    expect(await outcome).toBe('413 file_too_large');
    expect(await listMediaFileSizes(server)).toEqual([]);
  });

  it('gets 413 on a connection that closes after the response', async () => {
    const { request, outcome } = openUpload({ connection: 'close' });
    await once(request.end(buildBody(12 * MEGABYTE)), 'finish');
    expect(await outcome).toBe('413 file_too_large');
  });

  it('gets 413 before its body is sent when Content-Length is far over the limit', async () => {
    const { request, outcome } = openUpload({ 'content-length': 1024 * MEGABYTE });
    request.flushHeaders();
    expect(await outcome).toBe('413 file_too_large');
  });

  it('gets 413 as soon as a body of unknown length passes the limit', async () => {
    const { request, outcome } = openUpload();
    request.write(buildPartHeader());
    request.write(createPdfOfSize(MAX_UPLOAD_BYTES + 1));
    expect(await outcome).toBe('413 file_too_large');
    expect(await listMediaFileSizes(server)).toEqual([]);
  });
});

describe('an aborted upload', () => {
  it('leaves no file', async () => {
    const { request, outcome } = openUpload();
    request.write(buildPartHeader());
    request.write(createPdfOfSize(1000));
    await waitForFileSizes([1000]);
    request.destroy();
    await expect(outcome).rejects.toThrow('socket hang up');
    await waitForFileSizes([]);
  });
});

describe('a malformed upload', () => {
  it.each([
    ['an empty body', '', {}],
    ['a body without a boundary', 'plain text', {}],
    ['a part header that never ends', '--boundary\r\nContent-Disposition: form-data', {}],
    ['a file without a closing boundary', `${buildPartHeader()}%PDF-1.7\n`, {}],
    [
      'a text field',
      `--boundary\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext${CLOSING_BOUNDARY}`,
      {},
    ],
    ['a content type without a boundary', buildBody(100), { 'content-type': 'multipart/form-data' }],
    ['a JSON body', '{}', { 'content-type': 'application/json' }],
  ])('with %s gets 400 and leaves no file', async (_, body, headers) => {
    const { request, outcome } = openUpload(headers);
    request.end(body);
    expect(await outcome).toBe('400 file_missing');
    expect(await listMediaFileSizes(server)).toEqual([]);
  });

  it('is read to its end, for a client that sends everything before it reads the response', async () => {
    const { request, outcome } = openUpload();
    await once(request.end(buildBody(20 * MEGABYTE, 'attachment')), 'finish');
    expect(await outcome).toBe('400 file_missing');
  });

  it('with two files stores the first', async () => {
    const { request, outcome } = openUpload();
    request.end(`${buildPartHeader()}${createPdfOfSize(100)}\r\n${buildBody(200)}`);
    expect(await outcome).toBe('201');
    expect(await listMediaFileSizes(server)).toEqual([100]);
  });
});
