import { normalizeName } from '../text-values';

// Titles and notes may precede the header.
export const MAX_HEADER_ROW_COUNT = 50;

export type Cell = string | number | boolean | Date | null;

/** A CSV file or one worksheet. `rows[0]` is row 1. */
export interface Table {
  rows: Cell[][];
}

interface HeaderMatch {
  headerIndex: number;
  missingColumns: string[];
}

export function getCellText(cell: Cell | undefined): string {
  return String(cell ?? '').trim();
}

function findBestMatch<Match extends HeaderMatch>(matches: Match[]): Match | undefined {
  return matches.toSorted((left, right) => left.missingColumns.length - right.missingColumns.length)[0];
}

/** The header is the first row that has the most of `requiredColumns`. */
export function findHeader({ rows }: Table, requiredColumns: string[]): HeaderMatch {
  const matches = rows.slice(0, MAX_HEADER_ROW_COUNT).map((cells, headerIndex) => {
    const names = new Set(cells.map((cell) => normalizeName(getCellText(cell))));
    return {
      headerIndex,
      missingColumns: requiredColumns.filter((column) => !names.has(normalizeName(column))),
    };
  });
  return findBestMatch(matches) ?? { headerIndex: 0, missingColumns: requiredColumns };
}

/** Returns the first of the tables whose header has the most of `requiredColumns`. */
export function findBestTable<Candidate extends Table>(
  tables: Candidate[],
  requiredColumns: string[],
): Candidate | undefined {
  return findBestMatch(tables.map((table) => ({ table, ...findHeader(table, requiredColumns) })))?.table;
}
