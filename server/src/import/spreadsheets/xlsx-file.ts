import { InputFileError } from '../file-source';
import { readInputBytes } from '../input-files';
import { findBestTable, findHeader, type Table } from './table';

interface Worksheet extends Table {
  name: string;
}

function listNames(worksheets: Worksheet[]): string {
  return worksheets.map(({ name }) => `"${name}"`).join(', ');
}

async function readWorksheets(path: string): Promise<Worksheet[]> {
  // Loaded on demand, so that the server and other commands start without it.
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(await readInputBytes(path)).catch((cause: unknown) => {
    throw new InputFileError(
      'The workbook cannot be read. Save it as .xlsx without a password, or as CSV UTF-8',
      { cause },
    );
  });
  return sheets.map(({ sheet, data }) => ({ name: sheet.trim().normalize('NFC'), rows: data }));
}

/** Without `sheetName`, reads the only worksheet that has `requiredColumns`. */
export async function readXlsxFile(
  path: string,
  requiredColumns: string[],
  sheetName: string | undefined,
): Promise<Table> {
  const worksheets = await readWorksheets(path);
  const candidates = worksheets.filter(
    ({ name }) => !sheetName || name.toLowerCase() === sheetName.toLowerCase(),
  );
  const matches = candidates.filter(
    (sheet) => findHeader(sheet, requiredColumns).missingColumns.length === 0,
  );
  if (matches.length > 1)
    throw new InputFileError(
      `The sheets ${listNames(matches)} all have the columns. Add "#" and one sheet's name to the path`,
    );
  const worksheet = findBestTable(candidates, requiredColumns);
  if (!worksheet) throw new InputFileError(`No such sheet. The workbook has ${listNames(worksheets)}`);
  return worksheet;
}
