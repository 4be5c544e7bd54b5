import { defineWorker } from '../../import/worker-process';
import type { PdfTasks } from './pdf-worker';

const runPdfTask = defineWorker<PdfTasks>({
  entryName: 'pdf-worker',
  limits: { heapMegabytes: 256, timeoutSec: 60 },
});

/** Returns null for an encrypted or damaged PDF. */
export function countPdfPages(path: string): Promise<number | null> {
  return runPdfTask('countPages', path);
}

/** Returns no page for an encrypted or damaged PDF. Throws `InputFileError` past the worker's limits. */
export async function extractPageTexts(path: string): Promise<string[]> {
  return (await runPdfTask('extractPageTexts', path)) ?? [];
}
