import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { defineWorker } from '../../import/worker-process';
import { reportErrors } from './errors';
import type { Cell } from './report-definition';
import type { XlsxTasks } from './xlsx-worker';

const MAX_DATA_ROWS = 100_000;

// A workbook is built whole and synchronously, which in this process would hold up every request.
const runXlsxTask = defineWorker<XlsxTasks>({ entryName: 'xlsx-worker' });

async function* serializeBatches(batches: AsyncIterable<Cell[][]>): AsyncGenerator<string> {
  let rowCount = 0;
  for await (const batch of batches) {
    rowCount += batch.length;
    // The first row has the headings.
    if (rowCount - 1 > MAX_DATA_ROWS)
      throw reportErrors.create('report_too_large', { maximum: MAX_DATA_ROWS });
    yield `${JSON.stringify(batch)}\n`;
  }
}

/** The rows reach the worker through a temporary file, so this process holds one batch at a time. */
export async function createXlsxStream(batches: AsyncIterable<Cell[][]>): Promise<Readable> {
  const directory = await mkdtemp(join(tmpdir(), 'sonbit-report-'));
  try {
    const batchesPath = join(directory, 'batches.jsonl');
    await writeFile(batchesPath, serializeBatches(batches));
    return Readable.from(await runXlsxTask('buildWorkbook', batchesPath));
  } finally {
    await rm(directory, { recursive: true });
  }
}
