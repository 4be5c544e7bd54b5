import { alertsApi } from '@sonbit/contract/alerts';
import { mockNetwork } from '../../../test/network';
import { type ApiClientOptions, createApiClient } from './client';

function getUnreadCount(options?: Partial<ApiClientOptions>) {
  const client = createApiClient({
    baseUrl: 'https://api.example.com',
    token: 'secret-token',
    getHeaders: () => ({}),
    isOnline: () => true,
    onServerTime: jest.fn(),
    ...options,
  });
  return client.call(alertsApi.getUnreadCount, {});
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
