import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import type { Credentials } from '@sonbit/contract/auth';
import { File } from 'expo-file-system';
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

async function sendToServer(serverUrl: string, { method, url, headers, body }: Partial<NativeRequest>) {
  const { pathname, search } = new URL(url);
  const httpRequest = sendHttpRequest(serverUrl + pathname + search, { method, headers, agent: false });
  const [response] = await once(httpRequest.end(body ?? undefined), 'response');
  return response;
}

async function forwardRequest(serverUrl: string, request: NativeRequest) {
  const response = await sendToServer(serverUrl, request);
  const json = await text(response);
  request.respond(response.statusCode, json && JSON.parse(json), response.headers);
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
  let pendingTasks: (() => Promise<void>)[] = [];

  async function answerRequests() {
    do {
      for (const runTask of pendingTasks.splice(0)) await act(runTask);
      await flushUpdates();
    } while (pendingTasks.length > 0);
  }

  function queueDownload(fileUrl: string, destination: File, { headers }) {
    return new Promise((resolve) => {
      pendingTasks.push(async () => {
        destination.write(new Uint8Array(await buffer(await sendToServer(url, { url: fileUrl, headers }))));
        resolve(destination);
      });
    });
  }

  return {
    listPaths: (login) => [...new Set(listScreens(login).map(({ path }) => path))],
    async launchApp(login, initialUrl) {
      pendingTasks = [];
      jest.spyOn(File, 'downloadFileAsync').mockImplementation(queueDownload);
      const [{ credentials }] = listScreens(login);
      await launchApp({
        ...credentials,
        initialUrl,
        handleRequest: (request) => pendingTasks.push(() => forwardRequest(url, request)),
      });
      await answerRequests();
    },
    answerRequests,
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
