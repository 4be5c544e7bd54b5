import NetInfo from '@react-native-community/netinfo';
import { alertsApi } from '@sonbit/contract/alerts';
import { focusManager } from '@tanstack/react-query';
import { mockNetwork, type NativeRequest } from '../../test/network';
import { createAppClient, isServerReachable, setApiUrl } from './api/app-client';
import { isDeviceOnline, trackConnectivity } from './connectivity';

jest.useFakeTimers();
setApiUrl('https://api.example.com');
trackConnectivity(isServerReachable);
const [reportNetworkState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

const respondHealthy = (request: NativeRequest) => request.respond(200, { status: 'ok' });
const dropConnection = (request: NativeRequest) => request.fail({ isTimeout: false });

async function sendFailingRequest() {
  const request = createAppClient().call(alertsApi.getUnreadCount, {});
  await Promise.all([expect(request).rejects.toThrow(), jest.advanceTimersByTimeAsync(1)]);
}

beforeEach(() => reportNetworkState({ isConnected: true }));

test('a stale offline report ends at the next periodic probe', async () => {
  mockNetwork(respondHealthy);
  reportNetworkState({ isConnected: false });

  await jest.advanceTimersByTimeAsync(5000);

  expect(isDeviceOnline()).toBe(true);
});

test('the server is probed on return to the foreground, and not in the background', async () => {
  mockNetwork(respondHealthy);
  focusManager.setFocused(false);
  reportNetworkState({ isConnected: false });
  await jest.advanceTimersByTimeAsync(5000);
  expect(isDeviceOnline()).toBe(false);

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(isDeviceOnline()).toBe(true);
});

test.each([
  ['no server', dropConnection],
  ['a captive portal', (request) => request.respond(200, '<html>Sign in to Wi-Fi</html>')],
])('a connection with %s behind it counts as offline', async (_, handleRequest) => {
  mockNetwork(handleRequest);

  await sendFailingRequest();

  expect(isDeviceOnline()).toBe(false);
});

test('one dropped request leaves the app online while the server answers', async () => {
  mockNetwork((request) =>
    request.url.endsWith('/health') ? respondHealthy(request) : dropConnection(request),
  );

  await sendFailingRequest();

  expect(isDeviceOnline()).toBe(true);
});

test('a probe that started before a reconnection does not undo it', async () => {
  const handleRequest = jest.fn();
  mockNetwork(handleRequest);
  reportNetworkState({ isConnected: false });
  await jest.advanceTimersByTimeAsync(5000);

  reportNetworkState({ isConnected: true });
  dropConnection(handleRequest.mock.lastCall[0]);
  await jest.advanceTimersByTimeAsync(1);

  expect(isDeviceOnline()).toBe(true);
});
