import Papa from 'papaparse';
import { InputFileError } from '../file-source';
import { MAX_COLUMN_COUNT, MAX_HEADER_ROW_COUNT, MAX_ROW_COUNT, type TableRow, toTableRow } from './table';

/** The parser recognizes a quote only directly after a delimiter, but people type `a, "b, c"`. */
function trimAroundQuotedFields(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\n]`;
  return text.replace(new RegExp(`(?<=^|${boundary}) *("[^"]*(?:""[^"]*)*") *(?=$|${boundary})`, 'g'), '$1');
}

/** Returns the rows that can hold the header, and ignores errors. */
export function previewRows(text: string, delimiter: string): TableRow[] {
  const { data } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    preview: MAX_HEADER_ROW_COUNT,
  });
  return data.flatMap((cells, index) => toTableRow(index + 1, cells) ?? []);
}

/** Without `hasQuoting`, a quotation mark is an ordinary character. */
export function parseRows(text: string, delimiter: string, { hasQuoting = true } = {}): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(hasQuoting ? trimAroundQuotedFields(text, delimiter) : text, {
    delimiter,
    newline: '\n',
    fastMode: !hasQuoting,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0)
        throw new InputFileError(
          `A quoted cell in row ${rowNumber} does not end with its closing quote. Inside quotes, write " as ""`,
        );
      if (data.length > MAX_COLUMN_COUNT)
        throw new InputFileError(
          `Row ${rowNumber} has more than ${MAX_COLUMN_COUNT.toLocaleString('en')} cells`,
        );
      const row = toTableRow(rowNumber, data);
      if (row) rows.push(row);
      if (rows.length > MAX_ROW_COUNT)
        throw new InputFileError(`A file may have at most ${MAX_ROW_COUNT.toLocaleString('en')} rows`);
    },
  });
  return rows;
}
