import { DeviceEventEmitter, Networking } from 'react-native';

/** A request as React Native's XMLHttpRequest passes it to the native networking module. */
export interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: unknown;
  timeoutMs: number;
  respond(status: number, json: unknown, headers?: object): void;
  fail(options: { isTimeout: boolean }): void;
}

let requestCount = 0;

/** Replaces the native networking module, so that axios and XMLHttpRequest run as they do on a phone. */
export function mockNetwork(handleRequest: (request: NativeRequest) => void): void {
  jest
    .spyOn(Networking, 'sendRequest')
    .mockImplementation((method, _name, url, headers, body, _type, _isIncremental, timeoutMs, onCreate) => {
      const id = ++requestCount;
      onCreate(id);
      handleRequest({
        method,
        url,
        headers,
        body,
        timeoutMs,
        respond(status, json, responseHeaders = {}) {
          DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, status, responseHeaders, url]);
          DeviceEventEmitter.emit('didReceiveNetworkData', [id, JSON.stringify(json)]);
          DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, '', false]);
        },
        fail: ({ isTimeout }) =>
          DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, 'Request failed', isTimeout]),
      });
    });
}
