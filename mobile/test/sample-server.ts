import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Credentials } from '@sonbit/contract/auth';
import { act } from 'expo-router/testing-library';
import { flushUpdates, launchApp } from './launch-app';
import type { NativeRequest } from './network';

export interface SampleServer {
  /** The paths that the screen catalog opens as `login`. */
  listPaths(login: string): string[];
  /** Launches the app signed in as `login`, and waits until it has loaded. */
  launchApp(login: string, initialUrl?: string): Promise<void>;
  /** Answers the app's requests until it makes no more. */
  answerRequests(): Promise<void>;
  stop(): Promise<void>;
}

interface ReadyMessage {
  url: string;
  screens: { login: string; credentials: Credentials; path: string }[];
}

async function forwardRequest(serverUrl: string, { method, url, headers, body, respond }: NativeRequest) {
  const { pathname, search } = new URL(url);
  const httpRequest = sendHttpRequest(serverUrl + pathname + search, { method, headers, agent: false });
  const [response] = await once(httpRequest.end(body?.string ?? body ?? undefined), 'response');
  const json = await text(response);
  act(() => respond(response.statusCode, json && JSON.parse(json), response.headers));
}

/** Starts the real server with the samples, in a process of its own. */
export async function startSampleServer(): Promise<SampleServer> {
  const child = fork(join(__dirname, '../../test/screens/serve-samples.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exit]);
  if (typeof message !== 'object') throw new Error(`serve-samples.ts exited with code ${message}`);
  const { url, screens }: ReadyMessage = message;
  const listScreens = (login: string) => screens.filter((screen) => screen.login === login);
  let requests: NativeRequest[] = [];

  async function answerRequests() {
    do {
      for (const request of requests.splice(0)) await forwardRequest(url, request);
      await flushUpdates();
    } while (requests.length > 0);
  }

  return {
    listPaths: (login) => [...new Set(listScreens(login).map(({ path }) => path))],
    async launchApp(login, initialUrl) {
      requests = [];
      const [{ credentials }] = listScreens(login);
      await launchApp({ ...credentials, initialUrl, handleRequest: (request) => requests.push(request) });
      await answerRequests();
    },
    answerRequests,
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
