import * as z from 'zod';
import { coerceValue } from './coerce';
import { yieldToEventLoop } from './event-loop';
import type { FileSource } from './file-source';
import { catchFileError, createImportSource } from './input-files';
import { parseRow } from './parse-row';
import { RejectedRows } from './rejected-rows';
import { getNestedSource, type ImportDiagnostics, type ImportRow, type ImportSection } from './section';
import { readSpreadsheet } from './spreadsheets/read-spreadsheet';
import { isSheetReference } from './spreadsheets/sheet-options';
import { normalizeName } from './text-values';
import { validateRow } from './validate-row';
import { readYamlFile } from './yaml-file';

interface ParsedFiles {
  rowsBySection: Map<ImportSection, ImportRow<unknown>[]>;
  rejectedRows: RejectedRows;
}

const fileSchema = z.record(
  z.string(),
  z.unknown(),
  'Expected YAML sections. To import a spreadsheet, name it in a YAML file, as in "staff: roster.csv"',
);

/** Returns the rows of an inline list or a spreadsheet, or `undefined` after reporting why there are none. */
async function readSectionRows(
  diagnostics: ImportDiagnostics,
  list: ImportRow<unknown>,
  section: ImportSection,
): Promise<ImportRow<unknown>[] | undefined> {
  const content = list.value ?? [];
  if (Array.isArray(content))
    return content.map((value, index) => ({ ...getNestedSource(list, [index]), value }));
  if (!isSheetReference(content)) {
    diagnostics.reportError(
      list,
      [],
      'Expected a list with "- " before each row, or the name of a spreadsheet',
    );
    return undefined;
  }
  const rows = await readSpreadsheet(
    diagnostics,
    { ...list, value: content },
    { rowSchema: section.rowSchema, kind: 'section' },
  );
  // A spreadsheet row cannot omit a column, so an empty cell is how it keeps a stored value.
  return rows?.map((row) => ({
    ...row,
    value: Object.fromEntries(Object.entries(row.value).filter(([, text]) => text !== null)),
  }));
}

async function readImportFile(
  diagnostics: ImportDiagnostics,
  files: FileSource,
  filePath: string,
): Promise<ImportRow<Record<string, unknown>> | undefined> {
  const source = createImportSource(files, filePath);
  const file = await catchFileError(
    () => readYamlFile(diagnostics, files.locateFile(filePath)),
    (message) => diagnostics.reportError(source, [], message),
  );
  return file && validateRow(diagnostics, file, fileSchema);
}

/** Reads every file and validates every row, reporting all errors. */
export async function parseImportFiles(
  diagnostics: ImportDiagnostics,
  { files, filePaths }: { files: FileSource; filePaths: string[] },
  sections: ImportSection[],
): Promise<ParsedFiles> {
  const sectionNames = sections.map(({ name }) => name);
  const rowsBySection: ParsedFiles['rowsBySection'] = new Map(sections.map((section) => [section, []]));
  const rejectedRows = new RejectedRows();

  function rejectAllSections(): void {
    for (const name of sectionNames) rejectedRows.addSection(name);
  }

  async function parseSection(list: ImportRow<unknown>, writtenName: string): Promise<void> {
    const section = sections.find(({ name }) => normalizeName(name) === normalizeName(writtenName));
    if (!section) {
      diagnostics.reportError(list, [], `Unknown section. Use one of: ${sectionNames.join(', ')}`);
      return rejectAllSections();
    }
    const rows = await readSectionRows(diagnostics, list, section);
    if (!rows) return rejectedRows.addSection(section.name);
    for (const [index, row] of rows.entries()) {
      const validRow = await parseRow(diagnostics, row, section);
      if (validRow) rowsBySection.get(section)?.push(validRow);
      else rejectedRows.addRow(section.name, coerceValue(section.rowSchema, row.value));
      diagnostics.reportProgress(`Checking ${section.name}: ${index + 1} of ${rows.length}`);
      await yieldToEventLoop();
    }
  }

  for (const filePath of filePaths) {
    const file = await readImportFile(diagnostics, files, filePath);
    if (!file) {
      rejectAllSections();
      continue;
    }
    for (const [name, value] of Object.entries(file.value))
      await parseSection({ ...getNestedSource(file, [name]), value }, name);
  }
  return { rowsBySection, rejectedRows };
}
