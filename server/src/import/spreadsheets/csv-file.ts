import Papa from 'papaparse';
import { InputFileError } from '../file-source';
import { readInputText } from '../input-files';
import { findBestTable, MAX_HEADER_ROW_COUNT, type Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];

/** The parser recognizes a quote only directly after a delimiter, but people type `a, "b, c"`. */
function trimAroundQuotedFields(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\n]`;
  return text.replace(new RegExp(`(?<=^|${boundary}) *("[^"]*(?:""[^"]*)*") *(?=$|${boundary})`, 'g'), '$1');
}

export async function readCsvFile(path: string, requiredColumns: string[]): Promise<Table> {
  const text = await readInputText(path, 'CSV UTF-8 or .xlsx');
  // The header selects the delimiter, because title rows and commas in sentences mislead the parser's guess.
  const previews = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: MAX_HEADER_ROW_COUNT }).data,
  }));
  const delimiter = findBestTable(previews, requiredColumns)?.delimiter ?? ',';

  const { data, errors } = Papa.parse<string[]>(trimAroundQuotedFields(text, delimiter), {
    delimiter,
    newline: '\n',
  });
  const [quoteError] = errors;
  if (quoteError) {
    throw new InputFileError(
      `A quoted cell in row ${(quoteError.row ?? 0) + 1} does not end with its closing quote. Inside quotes, write " as ""`,
    );
  }
  return { rows: data };
}
