// The workbook reader holds all XML in memory and pads each sheet to a full rectangle. This bounds both first.
import { basename } from 'node:path';
import { zipSync } from 'fflate';
import { Open } from 'unzipper-esm';
import { InputFileError } from '../file-source';
import { MAX_ROW_COUNT } from './table';

const MAX_UNPACKED_LENGTH = 300 * 1024 ** 2;
const MAX_COMPACTED_LENGTH = 50 * 1024 ** 2;
const MAX_CELL_COUNT = 4_000_000;
// A row costs the reader about as much as this many cells, however few it has.
const MIN_ROW_COST = MAX_CELL_COUNT / MAX_ROW_COUNT;

const EMPTY_CELL = /<(?:\w+:)?c [^<>]*(?:\/>|><\/(?:\w+:)?c>)/g;
const EMPTY_ROW = /<(?:\w+:)?row [^<>]*(?:\/>|>\s*<\/(?:\w+:)?row>)/g;
const ROW_OR_CELL_ADDRESS = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br=["']([A-Z]*)(\d+)/g;

type XmlByPath = Map<string, string>;

/** Removes the cells and rows that have only formatting. */
function removeEmptyElements(xml: string): string {
  return xml.replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
}

async function unpackXml(bytes: Buffer): Promise<XmlByPath> {
  const xmlByPath: XmlByPath = new Map();
  let unpackedLength = 0;
  let compactedLength = 0;
  for (const entry of (await Open.buffer(bytes)).files) {
    if (!/\.(xml|rels)$/.test(entry.path)) continue;
    const compactedChunks: Buffer[] = [];
    for await (const chunk of entry.stream().setEncoding('utf8')) {
      // As a string, the result would keep the whole chunk in memory.
      const compactedChunk = Buffer.from(removeEmptyElements(chunk));
      compactedChunks.push(compactedChunk);
      unpackedLength += chunk.length;
      compactedLength += compactedChunk.length;
      if (unpackedLength > MAX_UNPACKED_LENGTH || compactedLength > MAX_COMPACTED_LENGTH)
        throw new InputFileError('The workbook is too large once unpacked. Save the sheet as CSV UTF-8');
    }
    // The second pass removes the elements that spanned two chunks.
    xmlByPath.set(entry.path, removeEmptyElements(Buffer.concat(compactedChunks).toString()));
  }
  return xmlByPath;
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

/** Measures the rectangle from A1 that holds every value. */
function measureSheet(xml: string): { lastAddress: string; cellCount: number } {
  let lastRow = 0;
  let lastColumn = 'A';
  for (const [, column = '', row] of xml.matchAll(ROW_OR_CELL_ADDRESS)) {
    lastRow = Math.max(lastRow, Number(row));
    if (parseColumnNumber(column) > parseColumnNumber(lastColumn)) lastColumn = column;
  }
  const cellCount = lastRow * Math.max(parseColumnNumber(lastColumn), MIN_ROW_COST);
  return { lastAddress: `${lastColumn}${lastRow}`, cellCount };
}

function findSheetName(xmlByPath: XmlByPath, sheetPath: string): string {
  const findTag = (path: string, text: string): string | undefined =>
    xmlByPath
      .get(path)
      ?.split('<')
      .find((tag) => tag.includes(text));
  const id = findTag('xl/_rels/workbook.xml.rels', `/${basename(sheetPath)}`)?.match(/\bId="(.*?)"/)?.[1];
  return findTag('xl/workbook.xml', `:id="${id}"`)?.match(/\bname="(.*?)"/)?.[1] ?? basename(sheetPath);
}

function assertCellCount(xmlByPath: XmlByPath): void {
  const sheets = Array.from(xmlByPath, ([path, xml]) => ({ path, ...measureSheet(xml) }));
  const [largestSheet] = sheets.toSorted((left, right) => right.cellCount - left.cellCount);
  if (!largestSheet || sheets.reduce((sum, { cellCount }) => sum + cellCount, 0) <= MAX_CELL_COUNT) return;
  throw new InputFileError(
    `The sheet "${findSheetName(xmlByPath, largestSheet.path)}" is too large: its values reach cell ${largestSheet.lastAddress}. Delete the rows and columns outside the table, or save the table as CSV UTF-8`,
  );
}

/** Returns the workbook without its empty cells, or throws if it is too large to read even so. */
export async function compactWorkbook(bytes: Buffer): Promise<Buffer> {
  const xmlByPath = await unpackXml(bytes);
  assertCellCount(xmlByPath);
  const entries = Array.from(xmlByPath, ([path, xml]) => [path, Buffer.from(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }));
}
