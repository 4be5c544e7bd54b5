import { authApi } from '@sonbit/contract/auth';
import { expect, it } from 'vitest';
import { createMember } from '../test/accounts';
import { getOutcome } from '../test/api-client';
import { setUpTestServer } from '../test/set-up-test-server';

const server = setUpTestServer({ TRUST_PROXY: '127.0.0.2' });

it.each([
  ['127.0.0.2', '127.0.0.9'],
  ['127.0.0.3', '127.0.0.3'],
])('attributes a request forwarded by %s to %s', async (remoteAddress, expectedIp) => {
  await server.app.inject({ url: '/health', remoteAddress, headers: { 'x-forwarded-for': '127.0.0.9' } });
  expect(JSON.parse(server.logLines.at(-1)).ip).toBe(expectedIp);
});

it('logs one JSON line per request, without the query string', async () => {
  await server.app.inject('/health?signature=secret');
  expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'GET', path: '/health', status: 200 },
  ]);
});

it('names the limit when a body is too large', async () => {
  const response = await server.anonymous.send(authApi.signInMember, {
    body: { email: 'x'.repeat(300_000) },
  });
  expect(response.json()).toEqual({ code: 'body_too_large', reason: 'A request may be at most 256 KB' });
});

it('accepts a JSON content type with no body', async () => {
  const member = await createMember(server);
  expect(getOutcome(await member.send(authApi.signOut, {}, { 'content-type': 'application/json' }))).toBe(
    '204',
  );
});

it('reads an empty query parameter as an absent one', async () => {
  const headers = { authorization: `Bearer ${(await createMember(server)).token}` };
  expect(getOutcome(await server.app.inject({ url: '/materials?type=&q=&cursor=', headers }))).toBe('200');
});

it('answers a CORS preflight for an authenticated write', async () => {
  const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'PATCH' };
  const response = await server.app.inject({ method: 'OPTIONS', url: '/me', headers });
  expect(response.headers['access-control-allow-methods']).toContain('PATCH');
});

it('generates the OpenAPI document from the schemas', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const { properties } = paths['/auth/member/signup'].post.requestBody.content['application/json'].schema;
  expect(properties.password).toMatchObject({ minLength: 10, maxLength: 128 });
});

it.each(['/notes', '/alerts', '/bookings'])(
  'refuses a cursor with 200 fractional digits on %s',
  async (path) => {
    const { headers, account } = await createMember(server);
    const sortKey = [`2027-01-01T00:00:00.${'1'.repeat(200)}Z`, account.id];
    const cursor = Buffer.from(JSON.stringify(sortKey)).toString('base64url');
    expect(getOutcome(await server.app.inject({ url: path, query: { cursor }, headers }))).toBe(
      '400 invalid_cursor',
    );
  },
);
