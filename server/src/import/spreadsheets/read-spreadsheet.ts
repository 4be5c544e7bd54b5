import * as z from 'zod';
import { type InputFile, InputFileError } from '../file-source';
import { catchFileError, createImportSource } from '../input-files';
import type { ImportDiagnostics, ImportRow, ImportSource } from '../section';
import { findConversionError, formatCell } from './cells';
import { type Column, listFields, listHeaderErrors, matchColumns } from './columns';
import { readCsvFile } from './csv-file';
import { type Cell, findHeader, getCellText, type Table } from './table';
import { readXlsxFile } from './xlsx-file';

/** Cell text by field name. An empty cell is null. */
type SpreadsheetRow = ImportRow<Record<string, string | null>>;

function readTable(
  { name, path }: InputFile,
  requiredColumns: string[],
  sheetName: string | undefined,
): Promise<Table> {
  if (/\.xls[xm]$/i.test(name)) return readXlsxFile(path, requiredColumns, sheetName);
  if (/\.(csv|tsv|txt)$/i.test(name)) return readCsvFile(path, requiredColumns);
  throw new InputFileError('Save the file as CSV UTF-8 or .xlsx');
}

/** False for an empty row, and for a header that is repeated on each printed page. */
function isDataRow(cells: Cell[], columns: Column[]): boolean {
  return (
    cells.some(getCellText) && columns.some(({ heading }, index) => getCellText(cells[index]) !== heading)
  );
}

function reportColumnWarnings(
  diagnostics: ImportDiagnostics,
  header: ImportSource,
  columns: Column[],
  rows: ImportRow<Cell[]>[],
): void {
  for (const [index, { heading, field }] of columns.entries()) {
    if (!field && rows.some(({ value }) => getCellText(value[index])))
      diagnostics.reportWarning(header, [heading || index + 1], 'Not a known field, so it was ignored');
    const numericRow = rows.find(({ value }) => typeof value[index] === 'number');
    if (numericRow && field?.baseSchema instanceof z.ZodString) {
      const message = `Number cells are read without their display format: this one as ${formatCell(numericRow.value[index])}. If the sheet shows leading zeros or a unit, save it as CSV UTF-8`;
      diagnostics.reportWarning(numericRow, [field.name], message);
    }
  }
}

function readRow(diagnostics: ImportDiagnostics, row: ImportRow<Cell[]>, columns: Column[]): SpreadsheetRow {
  const extraText = row.value.slice(columns.length).map(getCellText).find(Boolean);
  if (extraText)
    diagnostics.reportError(
      row,
      [],
      `"${extraText}" is in a column with no heading. In a CSV file, put quotes around text that has the separator`,
    );

  const value: SpreadsheetRow['value'] = {};
  for (const [index, { field }] of columns.entries()) {
    if (!field) continue;
    const conversionError = findConversionError(row.value[index], field.baseSchema);
    if (conversionError) diagnostics.reportError(row, [field.name], conversionError);
    value[field.name] = formatCell(row.value[index]);
  }
  return { ...row, value, isMalformed: extraText !== undefined };
}

async function readRows(
  diagnostics: ImportDiagnostics,
  reference: ImportRow<string>,
  rowSchema: z.ZodType,
): Promise<SpreadsheetRow[] | undefined> {
  const fields = listFields(rowSchema);
  const requiredColumns = fields.filter(({ isRequired }) => isRequired).map(({ name }) => name);
  const [relativePath = '', sheetName] = reference.value.trim().split(/(?<=\.xls[xm])#/i);
  const file = reference.files.locateFile(relativePath);
  const table = await readTable(file, requiredColumns, sheetName);

  const location = sheetName ? `${file.name}#${sheetName}` : file.name;
  const rows = table.rows.map((value, index) => ({
    ...createImportSource(file.files, `${location} row ${index + 1}`),
    value,
  }));
  const { headerIndex, missingColumns } = findHeader(table, requiredColumns);
  const header = rows[headerIndex];
  if (!header || missingColumns.length === requiredColumns.length)
    throw new InputFileError(`No header row. It needs the columns ${requiredColumns.join(', ')}`);
  const columns = matchColumns(header.value, fields);
  const headerErrors = listHeaderErrors(columns, fields);
  for (const message of headerErrors) diagnostics.reportError(header, [], message);
  if (headerErrors.length > 0) return undefined;

  const dataRows = rows.slice(headerIndex + 1).filter(({ value }) => isDataRow(value, columns));
  if (dataRows.length === 0) throw new InputFileError('No rows below the header');
  reportColumnWarnings(diagnostics, header, columns, dataRows);
  return dataRows.map((row) => readRow(diagnostics, row, columns));
}

/**
 * Reads the file that `reference` names, with the fields of `rowSchema` as columns. The rows are not
 * validated. Reports an error and returns `undefined` if the file or its header is unusable.
 */
export function readSpreadsheet(
  diagnostics: ImportDiagnostics,
  reference: ImportRow<string>,
  rowSchema: z.ZodType,
): Promise<SpreadsheetRow[] | undefined> {
  return catchFileError(
    () => readRows(diagnostics, reference, rowSchema),
    (message) => diagnostics.reportError(reference, [], `${reference.value}: ${message}`),
  );
}
