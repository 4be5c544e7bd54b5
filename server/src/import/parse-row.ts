import { coerceValue, isMapping } from './coerce';
import { getNestedSource, type ImportDiagnostics, type ImportRow, type ImportSection } from './section';
import { readSpreadsheet } from './spreadsheets/read-spreadsheet';
import { validateRow } from './validate-row';

/**
 * Validates a row of `section`. If its `spreadsheetField` names a file, the file's valid rows take the
 * name's place, so that the later checks still run on them when others are invalid.
 */
export async function parseRow(
  diagnostics: ImportDiagnostics,
  row: ImportRow<unknown>,
  section: ImportSection,
): Promise<ImportRow<unknown> | undefined> {
  if (!section.spreadsheetField) return validateRow(diagnostics, row, section.rowSchema);
  const { parentName, name, rowSchema } = section.spreadsheetField;
  const value = coerceValue(section.rowSchema, row.value);
  const parent = parentName && isMapping(value) ? value[parentName] : value;
  if (!isMapping(parent) || typeof parent[name] !== 'string')
    return validateRow(diagnostics, row, section.rowSchema);

  const reference = {
    ...getNestedSource(row, parentName ? [parentName, name] : [name]),
    value: parent[name],
  };
  const sheetRows = (await readSpreadsheet(diagnostics, reference, rowSchema)) ?? [];
  const validRows = sheetRows.flatMap((sheetRow) => validateRow(diagnostics, sheetRow, rowSchema) ?? []);
  const hasValidRows = validRows.length > 0;
  parent[name] = hasValidRows ? validRows.map((validRow) => validRow.value) : undefined;
  const parsedRow = validateRow(
    diagnostics,
    { ...row, value, spreadsheetSources: validRows },
    section.rowSchema,
  );
  return hasValidRows ? parsedRow : undefined;
}
