import * as z from 'zod';
import { yieldToEventLoop } from '../event-loop';
import type { ImportDiagnostics, ImportRow, ImportSource } from '../section';
import { normalizeName } from '../text-values';
import { convertAnswerNumbers, hasNumberedOptions } from './answers';
import { findConversionError, formatCell } from './cells';
import type { Column } from './columns';
import { isRowNumberHeading } from './fields';
import type { SheetOptions } from './sheet-options';
import { getCellText, type TableRow } from './table';

/** Cell text or a default, by field name. An empty cell is null. */
export type SpreadsheetRow = ImportRow<Record<string, unknown>>;

/** A table whose header has been matched without errors. */
interface Sheet {
  options: ImportRow<SheetOptions>;
  columns: Column[];
  header: TableRow;
  dataRows: TableRow[];
  locateRow(row: TableRow): ImportSource;
}

function reportColumnWarnings(diagnostics: ImportDiagnostics, sheet: Sheet): void {
  const { columns, header, dataRows, locateRow } = sheet;
  for (const [index, { heading, fields }] of columns.entries()) {
    const [field] = fields;
    if (!field && !isRowNumberHeading(heading) && dataRows.some(({ cells }) => getCellText(cells[index])))
      diagnostics.reportWarning(
        locateRow(header),
        [heading || index + 1],
        'Not a known field, so it was ignored',
      );
    if (!(field?.baseSchema instanceof z.ZodString) || field.name === 'answer') continue;
    const numericRow = dataRows.find(({ cells }) => typeof cells[index] === 'number');
    if (numericRow) {
      const message = `Number cells are read without their display format: this one as ${formatCell(numericRow.cells[index])}. If the sheet shows leading zeros or a unit, save it as CSV UTF-8`;
      diagnostics.reportWarning(createRowSource(sheet, numericRow), [field.name], message);
    }
  }
}

/** Locates a field at the heading that the file gives it, or at its default in the YAML file. */
function createRowSource({ options, columns, locateRow }: Sheet, row: TableRow): ImportSource {
  const { files, describeLocation } = locateRow(row);
  return {
    files,
    describeLocation(fieldPath) {
      const name = String(fieldPath[0]);
      const heading = columns.find(({ fields }) => fields[0]?.name === name)?.heading;
      if (!heading && name in options.value.defaults) return options.describeLocation(['defaults', name]);
      return describeLocation(
        heading && normalizeName(heading) !== normalizeName(name) ? [heading] : fieldPath,
      );
    },
  };
}

function readRow(diagnostics: ImportDiagnostics, sheet: Sheet, row: TableRow): SpreadsheetRow {
  const source = createRowSource(sheet, row);
  const extraText = row.cells.slice(sheet.columns.length).map(getCellText).find(Boolean);
  if (extraText)
    diagnostics.reportError(
      source,
      [],
      `"${extraText}" is in a column with no heading. In a CSV file, put quotes around text that has the separator`,
    );

  const value = { ...sheet.options.value.defaults };
  for (const [index, { fields }] of sheet.columns.entries()) {
    const [field] = fields;
    if (!field) continue;
    const conversionError = findConversionError(row.cells[index], field.baseSchema);
    if (conversionError) diagnostics.reportError(source, [field.name], conversionError);
    value[field.name] = formatCell(row.cells[index]);
  }
  if (typeof value.answer === 'string')
    value.answer = convertAnswerNumbers(value.answer, hasNumberedOptions(sheet.columns));
  return { ...source, value, isMalformed: extraText !== undefined };
}

export async function readDataRows(diagnostics: ImportDiagnostics, sheet: Sheet): Promise<SpreadsheetRow[]> {
  reportColumnWarnings(diagnostics, sheet);
  const rows: SpreadsheetRow[] = [];
  for (const row of sheet.dataRows) {
    rows.push(readRow(diagnostics, sheet, row));
    await yieldToEventLoop();
  }
  return rows;
}
