import type * as z from 'zod';
import { type InputFile, InputFileError } from '../file-source';
import { catchFileError, createImportSource } from '../input-files';
import { selectParser } from '../parsers';
import type { ImportDiagnostics, ImportRow, ImportSource } from '../section';
import { buildHeaderPattern, type Column, listHeaderErrors, matchColumns, needsColumn } from './columns';
import { readDataRows, type SpreadsheetRow } from './data-rows';
import { type Field, listFields } from './fields';
import type { SheetKind } from './headings';
import { parseSheetOptions, type SheetOptions, type SheetReference } from './sheet-options';
import { findHeader, getCellText, type HeaderPattern, type Table, type TableRow } from './table';

interface TableOptions {
  headerPattern: HeaderPattern;
  sheetName: string | undefined;
  encoding: string | undefined;
  isDeck: boolean;
}

function readTable(file: InputFile, options: TableOptions): Promise<Table> {
  const runParser = selectParser(file);
  const input = { ...options, path: file.path };
  if (/\.xls[xm]$/i.test(file.name)) return runParser('readXlsxFile', input);
  if (/\.(csv|tsv|txt)$/i.test(file.name)) return runParser('readCsvFile', input);
  throw new InputFileError('Save the file as CSV UTF-8 or .xlsx');
}

/** A header can be repeated on each printed page. */
function isRepeatedHeader({ cells }: TableRow, columns: Column[]): boolean {
  return columns.every(({ heading }, index) => getCellText(cells[index]) === heading);
}

function describeMissingHeader(fields: Field[], options: SheetOptions): string {
  const names = fields.filter((field) => needsColumn(field, options)).map(({ name }) => name);
  return `No header row. It needs the columns ${names.join(', ')}. Name other headings as in { file: ${options.file}, columns: { ${names[0]}: HEADING } }`;
}

async function readRows(
  diagnostics: ImportDiagnostics,
  options: ImportRow<SheetOptions>,
  fields: Field[],
  kind: SheetKind,
): Promise<SpreadsheetRow[] | undefined> {
  const [relativePath = '', sheetName] = options.value.file.split(/(?<=\.xls[xm])#/i);
  const file = options.files.locateFile(relativePath);
  const headerPattern = buildHeaderPattern(fields, options.value);
  const isDeck = kind === 'deck';
  const table = await readTable(file, { headerPattern, sheetName, encoding: options.value.encoding, isDeck });

  const location = sheetName ? `${file.name}#${sheetName}` : file.name;
  const locateRow = ({ number }: TableRow): ImportSource =>
    createImportSource(file.files, number > 0 ? `${location} row ${number}` : location);
  const { headerIndex, matchedCount } = findHeader(table, headerPattern);
  const header = table.rows[headerIndex];
  if (!header || matchedCount === 0) throw new InputFileError(describeMissingHeader(fields, options.value));
  const columns = matchColumns(header.cells, fields, options.value);
  const headerErrors = listHeaderErrors(columns, fields, options.value);
  for (const message of headerErrors) diagnostics.reportError(locateRow(header), [], message);
  if (headerErrors.length > 0) return undefined;

  // In an export with no header, a card such as "question, answer" looks like one.
  if (isDeck && table.rows[headerIndex - 1]?.cells.filter(getCellText).length === columns.length)
    diagnostics.reportWarning(locateRow(header), [], 'Read as the header, so the rows above it were ignored');

  const dataRows = table.rows.slice(headerIndex + 1).filter((row) => !isRepeatedHeader(row, columns));
  if (dataRows.length === 0) throw new InputFileError('No rows below the header');
  return readDataRows(diagnostics, { options, columns, header, dataRows, locateRow });
}

/**
 * Reads the file that `reference` names, with the fields of `rowSchema` as columns. The rows are not
 * validated. Reports an error and returns `undefined` if the file or its header is unusable.
 */
export function readSpreadsheet(
  diagnostics: ImportDiagnostics,
  reference: ImportRow<SheetReference>,
  { rowSchema, kind }: { rowSchema: z.ZodType; kind: SheetKind },
): Promise<SpreadsheetRow[] | undefined> {
  const value = typeof reference.value === 'string' ? { file: reference.value } : reference.value;
  return catchFileError(
    async () => {
      const fields = listFields(rowSchema, kind);
      const options = parseSheetOptions(diagnostics, { ...reference, value }, fields);
      return options && readRows(diagnostics, options, fields, kind);
    },
    (message) => diagnostics.reportError(reference, [], `${value.file}: ${message}`),
  );
}
