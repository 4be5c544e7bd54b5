import type { InputFile } from './file-source';
import type { ParserTasks } from './parser-worker';
import { defineWorker, type TaskRunner } from './worker-process';

const WORKER_ENTRY = { entryName: 'parser-worker' };

const runUnlimitedParser = defineWorker<ParserTasks>(WORKER_ENTRY);
const runLimitedParser = defineWorker<ParserTasks>({
  ...WORKER_ENTRY,
  limits: { heapMegabytes: 256, timeoutSec: 8 },
});

export function selectParser({ isTrusted }: InputFile): TaskRunner<ParserTasks> {
  return isTrusted ? runUnlimitedParser : runLimitedParser;
}
