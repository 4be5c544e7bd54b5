import { describeIssue } from '@sonbit/contract/validation';
import * as z from 'zod';
import { getNestedSource, type ImportRow, type ImportSection } from './section';
import { readYamlFile } from './yaml-file';

interface ParsedFiles {
  rowsBySection: Map<ImportSection, ImportRow<unknown>[]>;
  errors: string[];
}

/** Zod's own message is kept where it is the more specific one, such as for an unknown field. */
function describeImportIssue(issue: z.core.$ZodRawIssue): string | undefined {
  const hasOwnMessage = ['custom', 'too_small', 'too_big', 'invalid_value'].includes(issue.code);
  return hasOwnMessage || issue.input === undefined ? describeIssue(issue, 'en') : undefined;
}

function validateRow<Value>(
  row: ImportRow<unknown>,
  schema: z.ZodType<Value>,
  errors: string[],
): ImportRow<Value> | undefined {
  const result = schema.safeParse(row.value, { error: describeImportIssue });
  if (result.success) return { ...row, value: result.data };
  for (const issue of result.error.issues)
    errors.push(`${row.describeLocation(issue.path)}: ${issue.message}`);
  return undefined;
}

/** Reads every file and validates every row, collecting all errors. */
export async function parseImportFiles(filePaths: string[], sections: ImportSection[]): Promise<ParsedFiles> {
  const fileSchema = z.strictObject(
    Object.fromEntries(sections.map(({ name }) => [name, z.array(z.unknown()).nullish()])),
  );
  const rowsBySection: ParsedFiles['rowsBySection'] = new Map(sections.map((section) => [section, []]));
  const errors: string[] = [];

  for (const filePath of filePaths) {
    const content = await readYamlFile(filePath).catch((error: Error) => {
      errors.push(`${filePath}: ${error.message}`);
    });
    const file = content && validateRow(content, fileSchema, errors);
    if (!file) continue;
    for (const [section, rows] of rowsBySection) {
      for (const [index, value] of (file.value[section.name] ?? []).entries()) {
        const row = validateRow(
          { ...getNestedSource(file, [section.name, index]), value },
          section.rowSchema,
          errors,
        );
        if (row) rows.push(row);
      }
    }
  }
  return { rowsBySection, errors };
}
