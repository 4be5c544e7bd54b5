import { alertsApi } from '@sonbit/contract/alerts';
import { documentsApi } from '@sonbit/contract/documents';
import { mockNetwork } from '../../../test/network';
import { type ApiClientOptions, createApiClient } from './client';

const DELETE_INPUT = { params: { id: '00000000-0000-4000-8000-000000000001' } };

function createClient(options?: Partial<ApiClientOptions>) {
  return createApiClient({
    baseUrl: 'https://api.example.com',
    token: 'secret-token',
    getHeaders: () => ({}),
    isOnline: () => true,
    onServerTime: jest.fn(),
    ...options,
  });
}

function getUnreadCount(options?: Partial<ApiClientOptions>) {
  return createClient(options).call(alertsApi.getUnreadCount, {});
}

test('sends the bearer token and a 15-second timeout to the native module', async () => {
  const handleRequest = jest.fn((request) => request.respond(200, { unreadCount: 3 }));
  mockNetwork(handleRequest);

  await expect(getUnreadCount()).resolves.toEqual({ unreadCount: 3 });

  expect(handleRequest.mock.lastCall[0]).toMatchObject({
    url: 'https://api.example.com/alerts/unread-count',
    headers: { authorization: 'Bearer secret-token' },
    timeoutMs: 15_000,
  });
});

test('reports a native timeout as a timeout', async () => {
  mockNetwork((request) => request.fail({ isTimeout: true }));

  await expect(getUnreadCount()).rejects.toMatchObject({ kind: 'timeout' });
});

test('reports a failure after 15 seconds as a timeout, which Android does not flag', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  mockNetwork((request) => {
    now.mockReturnValue(15_000);
    request.fail({ isTimeout: false });
  });

  await expect(getUnreadCount()).rejects.toMatchObject({ kind: 'timeout' });
  now.mockRestore();
});

test('reports a dropped connection as a network failure', async () => {
  mockNetwork((request) => request.fail({ isTimeout: false }));

  await expect(getUnreadCount()).rejects.toMatchObject({ kind: 'network' });
});

test('sends nothing while offline', async () => {
  const handleRequest = jest.fn();
  mockNetwork(handleRequest);

  await expect(getUnreadCount({ isOnline: () => false })).rejects.toMatchObject({ kind: 'offline' });

  expect(handleRequest).not.toHaveBeenCalled();
});

test("passes on the server's reason for a rejection", async () => {
  mockNetwork((request) => request.respond(409, { code: 'session_full', reason: 'Session full' }));

  await expect(getUnreadCount()).rejects.toMatchObject({
    rejection: { status: 409, reason: 'Session full' },
  });
});

test("rejects a captive portal's page that arrives with status 200", async () => {
  mockNetwork((request) => request.respond(200, '<html>Sign in to Wi-Fi</html>'));

  await expect(getUnreadCount()).rejects.toMatchObject({ kind: 'invalid_response' });
});

test('a repeated DELETE that finds no row succeeds', async () => {
  mockNetwork((request) => request.respond(404, { code: 'not_found', reason: 'Not found' }));

  await expect(createClient().call(documentsApi.deleteDocument, DELETE_INPUT)).resolves.toBeUndefined();
});

test("a DELETE fails on a proxy's 404 page", async () => {
  mockNetwork((request) => request.respond(404, '<html>Not found</html>'));

  await expect(createClient().call(documentsApi.deleteDocument, DELETE_INPUT)).rejects.toMatchObject({
    kind: 'proxy_error',
  });
});
