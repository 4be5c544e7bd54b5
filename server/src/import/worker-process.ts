import { type ChildProcess, fork } from 'node:child_process';
import { createRequire } from 'node:module';
import pLimit from 'p-limit';
import { InputFileError } from './file-source';

const IDLE_TIMEOUT_MS = 30_000;

/** Arguments and results cross the process boundary by structured clone. */
type Tasks = Record<string, (input: never) => Promise<unknown>>;

type WorkerReply = { result: unknown } | { fileErrorMessage: string } | { error: unknown };

export type TaskRunner<WorkerTasks extends Tasks> = <Name extends keyof WorkerTasks & string>(
  name: Name,
  input: Parameters<WorkerTasks[Name]>[0],
) => Promise<Awaited<ReturnType<WorkerTasks[Name]>>>;

interface WorkerOptions {
  /** An entry point of build.ts that calls `serveTasks`. It runs from `dist/`, even if this process runs from source. */
  entryName: string;
  /** Per task. Without them, a task has Node's default heap and no timeout. */
  limits?: { heapMegabytes: number; timeoutSec: number };
}

/** Call once in a worker's entry module. */
export function serveTasks(tasks: Tasks): void {
  const sendReply = (reply: WorkerReply): unknown => process.send?.(reply);
  // A service manager signals every process, and the server still needs this one for its requests in flight.
  process.on('SIGTERM', () => undefined);
  process.on('message', async ({ name, input }: { name: string; input: never }) => {
    try {
      sendReply({ result: await tasks[name]?.(input) });
    } catch (error) {
      sendReply(error instanceof InputFileError ? { fileErrorMessage: error.message } : { error });
    }
  });
  sendReply({ result: 'ready' });
}

/** Resolves to `undefined` if the worker exits without replying. */
function receiveReply(worker: ChildProcess): Promise<WorkerReply | undefined> {
  return new Promise<WorkerReply | undefined>((resolve, reject) => {
    worker.once('message', (reply: WorkerReply) => resolve(reply));
    worker.once('exit', () => resolve(undefined));
    worker.once('error', reject);
  }).finally(() => {
    for (const event of ['message', 'exit', 'error']) worker.removeAllListeners(event);
  });
}

async function startWorker({ entryName, limits }: WorkerOptions): Promise<ChildProcess> {
  const entryPath = createRequire(import.meta.url).resolve(`@sonbit/server/dist/${entryName}`);
  const worker = fork(entryPath, {
    execArgv: limits ? [`--max-old-space-size=${limits.heapMegabytes}`] : [],
    // Tasks run one at a time, and each further thread would keep an allocator arena of its own.
    env: { ...process.env, UV_THREADPOOL_SIZE: '1' },
    serialization: 'advanced',
    stdio: 'ignore',
  });
  if (!(await receiveReply(worker))) throw new Error(`The worker ${entryPath} exited while starting`);
  return worker;
}

async function runTask(worker: ChildProcess, task: object, { limits }: WorkerOptions): Promise<unknown> {
  const timer = limits && setTimeout(() => worker.kill('SIGKILL'), limits.timeoutSec * 1000);
  worker.send(task);
  const reply = await receiveReply(worker).finally(() => clearTimeout(timer));
  if (!reply) {
    const cause = worker.killed ? `takes more than ${limits?.timeoutSec} seconds` : 'needs too much memory';
    throw new InputFileError(`Reading the file ${cause}. Split it into smaller files`);
  }
  if ('fileErrorMessage' in reply) throw new InputFileError(reply.fileErrorMessage);
  if ('error' in reply) throw reply.error;
  return reply.result;
}

/**
 * Runs tasks one at a time in a child process that starts on demand, so that parsing a file can neither block
 * nor exhaust this one. A worker thread would not do: its heap overflow can abort the whole process.
 */
export function defineWorker<WorkerTasks extends Tasks>(options: WorkerOptions): TaskRunner<WorkerTasks> {
  const enqueueTask = pLimit(1);
  let currentWorker: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  async function runOnWorker(task: object): Promise<unknown> {
    clearTimeout(idleTimer);
    if (!currentWorker?.connected || currentWorker.killed || currentWorker.signalCode)
      currentWorker = await startWorker(options);
    const worker = currentWorker;
    worker.ref();
    try {
      return await runTask(worker, task, options);
    } finally {
      // An idle worker does not keep this process alive, and exits when its channel closes.
      worker.unref();
      worker.channel?.unref();
      idleTimer = setTimeout(() => worker.kill('SIGKILL'), IDLE_TIMEOUT_MS).unref();
    }
  }

  return ((name, input) => enqueueTask(runOnWorker, { name, input })) as TaskRunner<WorkerTasks>;
}
