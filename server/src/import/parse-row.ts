import { coerceValue, isMapping } from './coerce';
import { yieldToEventLoop } from './event-loop';
import {
  getNestedSource,
  type ImportDiagnostics,
  type ImportRow,
  type ImportSection,
  type ImportSource,
} from './section';
import { readSpreadsheet } from './spreadsheets/read-spreadsheet';
import { isSheetReference } from './spreadsheets/sheet-options';
import { validateRow } from './validate-row';

/**
 * Validates a row of `section`. Where one of its `spreadsheetFields` names a file, the file's valid rows take
 * the name's place, so that the later checks still run on them when others are invalid.
 */
export async function parseRow(
  diagnostics: ImportDiagnostics,
  row: ImportRow<unknown>,
  section: ImportSection,
): Promise<ImportRow<unknown> | undefined> {
  if (!section.spreadsheetFields) return validateRow(diagnostics, row, section.rowSchema);
  const value = coerceValue(section.rowSchema, row.value);
  const spreadsheetSources: Record<string, ImportSource[]> = {};
  for (const { parentName, name, kind, rowSchema } of section.spreadsheetFields) {
    const parent = parentName && isMapping(value) ? value[parentName] : value;
    if (!isMapping(parent) || !isSheetReference(parent[name])) continue;

    const listPath = parentName ? [parentName, name] : [name];
    const reference = { ...getNestedSource(row, listPath), value: parent[name] };
    const sheetRows = (await readSpreadsheet(diagnostics, reference, { rowSchema, kind })) ?? [];
    const validRows: ImportRow<unknown>[] = [];
    for (const sheetRow of sheetRows) {
      const validRow = validateRow(diagnostics, sheetRow, rowSchema);
      if (validRow) validRows.push(validRow);
      await yieldToEventLoop();
    }
    parent[name] = validRows.length > 0 ? validRows.map((validRow) => validRow.value) : undefined;
    spreadsheetSources[listPath.join('.')] = validRows;
  }
  const parsedRow = validateRow(diagnostics, { ...row, value, spreadsheetSources }, section.rowSchema);
  return Object.values(spreadsheetSources).every((sources) => sources.length > 0) ? parsedRow : undefined;
}
