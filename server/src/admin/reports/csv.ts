import { Readable } from 'node:stream';
import Papa from 'papaparse';
import type { Cell } from './report-definition';

// Without it, Excel reads the file in the system's code page, which is CP949 in Korea.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses text of several lines, and the full-width signs that East Asian Excel accepts.
const FORMULA_START = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;
// Excel converts such text even in quotes: 0173 to 173, 3-1 to a date, and 12 digits to an exponent.
const NUMBER_LIKE_TEXT = /^\d[\d.,:/e-]*$/i;
const INTEGER_OR_DATE = /^([1-9]\d{0,10}|\d{4}-\d\d-\d\d)$/;

/** A trailing tab makes Excel keep the cell as text. Unlike `="0173"`, it is no formula, and it can be trimmed. */
function preventNumberConversion(cell: Cell): Cell {
  const isConverted = typeof cell === 'string' && NUMBER_LIKE_TEXT.test(cell) && !INTEGER_OR_DATE.test(cell);
  return isConverted ? `${cell}\t` : cell;
}

async function* generateChunks(batches: AsyncIterable<Cell[][]>): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  for await (const batch of batches) {
    const rows = batch.map((cells) => cells.map(preventNumberConversion));
    if (rows.length > 0) yield `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
  }
}

/** Reads each batch only when the consumer is ready for it. */
export function createCsvStream(batches: AsyncIterable<Cell[][]>): Readable {
  return Readable.from(generateChunks(batches), { objectMode: false });
}
