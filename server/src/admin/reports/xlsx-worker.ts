// The entry module of a worker process.
import { open } from 'node:fs/promises';
import writeExcelFile, { type Cell as SheetCell } from 'write-excel-file/node';
import { serveTasks } from '../../import/worker-process';
import type { Cell } from './report-definition';

const COLUMN_WIDTH = 18;
// Keeps a cell as text even after someone edits it.
const TEXT_FORMAT = '@';

function toSheetCell(value: Cell): SheetCell {
  return typeof value === 'string' ? { value, type: String, format: TEXT_FORMAT } : value;
}

/** Each line of the file at `batchesPath` is a JSON array of rows. The first row has the headings. */
async function buildWorkbook(batchesPath: string): Promise<Buffer> {
  const rows: SheetCell[][] = [];
  for await (const line of (await open(batchesPath)).readLines()) {
    const batch: Cell[][] = JSON.parse(line);
    rows.push(...batch.map((cells) => cells.map(toSheetCell)));
  }
  const columns = rows[0]?.map(() => ({ width: COLUMN_WIDTH }));
  return writeExcelFile(rows, { columns, stickyRowsCount: 1 }).toBuffer();
}

const tasks = { buildWorkbook };
export type XlsxTasks = typeof tasks;

serveTasks(tasks);
