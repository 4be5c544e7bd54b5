import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

// The web build is made with this relative API URL, so that one build serves any number of test servers.
const API_PREFIX = '/api';

export interface PreviewServer {
  url: string;
  /** Passes later requests for `/api/*` to `handler`. */
  setApiHandler(handler: RequestListener): void;
  stop(): Promise<void>;
}

/** Serves a web build on a free loopback port. */
export async function startPreviewServer(buildDirectory = WEB_BUILD_DIRECTORY): Promise<PreviewServer> {
  let handleApiRequest: RequestListener = (_request, response) => response.writeHead(502).end();
  const serveBuild = sirv(buildDirectory, { single: true, maxAge: 3600 });
  const server = createServer((request, response) => {
    if (!request.url?.startsWith(`${API_PREFIX}/`)) return serveBuild(request, response);
    request.url = request.url.slice(API_PREFIX.length);
    return handleApiRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setApiHandler(handler) {
      handleApiRequest = handler;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
