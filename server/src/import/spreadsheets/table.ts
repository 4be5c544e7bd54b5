import { normalizeName } from '../text-values';

// Titles and notes may precede the header.
export const MAX_HEADER_ROW_COUNT = 50;
export const MAX_ROW_COUNT = 200_000;
export const MAX_COLUMN_COUNT = 16_384;

export type Cell = string | number | boolean | Date | null;

export interface TableRow {
  /** As a spreadsheet program shows it, from 1. A header that the file itself lacks has 0. */
  number: number;
  cells: Cell[];
}

/** A CSV file or one worksheet, without its empty rows. */
export interface Table {
  rows: TableRow[];
}

/** For each column that the header needs, the normalized headings that it may have. */
export type HeaderPattern = string[][];

interface HeaderMatch {
  headerIndex: number;
  matchedCount: number;
}

export function getCellText(cell: Cell | undefined): string {
  return String(cell ?? '').trim();
}

/** Drops trailing empty cells. Returns `undefined` for an empty row. */
export function toTableRow(number: number, cells: Cell[]): TableRow | undefined {
  const cellCount = cells.findLastIndex(getCellText) + 1;
  return cellCount > 0 ? { number, cells: cells.slice(0, cellCount) } : undefined;
}

function findBestMatch<Match extends HeaderMatch>(matches: Match[]): Match | undefined {
  return matches.toSorted((left, right) => right.matchedCount - left.matchedCount)[0];
}

/** The header is the first row that has the most columns of `headerPattern`. */
export function findHeader({ rows }: Table, headerPattern: HeaderPattern): HeaderMatch {
  const matches = rows.slice(0, MAX_HEADER_ROW_COUNT).map(({ cells }, headerIndex) => {
    const names = new Set(cells.map((cell) => normalizeName(getCellText(cell))));
    const matchedColumns = headerPattern.filter((headings) => headings.some((heading) => names.has(heading)));
    return { headerIndex, matchedCount: matchedColumns.length };
  });
  return findBestMatch(matches) ?? { headerIndex: 0, matchedCount: 0 };
}

export function hasCompleteHeader(table: Table, headerPattern: HeaderPattern): boolean {
  return findHeader(table, headerPattern).matchedCount === headerPattern.length;
}

/** Returns the first of the tables whose header has the most columns of `headerPattern`. */
export function findBestTable<Candidate extends Table>(
  tables: Candidate[],
  headerPattern: HeaderPattern,
): Candidate | undefined {
  return findBestMatch(tables.map((table) => ({ table, ...findHeader(table, headerPattern) })))?.table;
}
