import readExcelFile from 'read-excel-file/node';
import { InputFileError } from '../file-source';
import { readInputBytes } from '../input-files';
import { findBestTable, type HeaderPattern, hasCompleteHeader, type Table, toTableRow } from './table';
import { compactWorkbook } from './xlsx-archive';

interface Worksheet extends Table {
  name: string;
}

interface XlsxFileInput {
  path: string;
  headerPattern: HeaderPattern;
  sheetName: string | undefined;
}

function listNames(worksheets: Worksheet[]): string {
  return worksheets.map(({ name }) => `"${name}"`).join(', ');
}

async function readWorksheets(path: string): Promise<Worksheet[]> {
  try {
    const sheets = await readExcelFile(await compactWorkbook(await readInputBytes(path)));
    return sheets.map(({ sheet, data }) => ({
      name: sheet.trim().normalize('NFC'),
      rows: data.flatMap((cells, index) => toTableRow(index + 1, cells) ?? []),
    }));
  } catch (cause) {
    if (cause instanceof InputFileError) throw cause;
    throw new InputFileError(
      'The workbook cannot be read. Save it as .xlsx without a password, or as CSV UTF-8',
      { cause },
    );
  }
}

/** Without `sheetName`, reads the only worksheet that matches `headerPattern`. */
export async function readXlsxFile({ path, headerPattern, sheetName }: XlsxFileInput): Promise<Table> {
  const worksheets = await readWorksheets(path);
  const candidates = worksheets.filter(
    ({ name }) => !sheetName || name.toLowerCase() === sheetName.toLowerCase(),
  );
  const matches = candidates.filter((sheet) => hasCompleteHeader(sheet, headerPattern));
  if (matches.length > 1)
    throw new InputFileError(
      `The sheets ${listNames(matches)} all have the columns. Add "#" and one sheet's name to the path`,
    );
  const worksheet = findBestTable(candidates, headerPattern);
  if (!worksheet) throw new InputFileError(`No such sheet. The workbook has ${listNames(worksheets)}`);
  return worksheet;
}
