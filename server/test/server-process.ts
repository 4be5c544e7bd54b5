import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const BUILT_ENTRY_PATH = fileURLToPath(new URL('../dist/main.js', import.meta.url));

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends `signal`, and resolves when the process has exited. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts the real server as a separate process on a free loopback port. `nodeArgs` defaults to its build. */
export async function startServerProcess(
  environment: Record<string, string>,
  nodeArgs = [BUILT_ENTRY_PATH],
): Promise<ServerProcess> {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment };
  const child = spawn(process.execPath, nodeArgs, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(child, 'exit');

  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/listening at (http:[^"]+)/)?.[1];
    if (!url) continue;
    // A full pipe would block the server, so its later output is discarded.
    setImmediate(() => child.stdout.resume());
    return {
      url,
      child,
      async stop(signal = 'SIGTERM') {
        child.kill(signal);
        await exit;
      },
    };
  }
  throw new Error(`The server exited with code ${(await exit)[0]} before it listened`);
}
