import * as z from 'zod';
import type { InputFile } from './file-source';
import { createImportSource } from './input-files';
import { selectParser } from './parsers';
import type { FieldPath, ImportDiagnostics, ImportRow } from './section';
import type { LineTree } from './yaml-parser';

/** A missing field is located at its nearest existing ancestor. */
function findLineNumber({ line, children }: LineTree, [key, ...remainingPath]: FieldPath): number {
  const child = key === undefined ? undefined : children?.get(key);
  return child ? findLineNumber(child, remainingPath) : line;
}

/** Reports syntax errors, and then returns `undefined`. */
export async function readYamlFile(
  diagnostics: ImportDiagnostics,
  file: InputFile,
): Promise<ImportRow<unknown> | undefined> {
  const { name, path, files } = file;
  const runParser = selectParser(file);
  const { syntaxErrors, value, lineTree = { line: 1 } } = await runParser('parseYamlFile', path);
  for (const { line, message } of syntaxErrors)
    diagnostics.reportError(createImportSource(files, `${name}:${line}`), [], message);
  if (syntaxErrors.length > 0) return undefined;

  return {
    value: value ?? {},
    files,
    describeLocation: (fieldPath) =>
      `${name}:${findLineNumber(lineTree, fieldPath)} ${z.core.toDotPath(fieldPath)}`.trimEnd(),
  };
}
