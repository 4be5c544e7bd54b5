import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { isNode, LineCounter, parseDocument } from 'yaml';
import * as z from 'zod';
import type { FieldPath, ImportRow } from './section';

/** Throws if the file cannot be read or is not valid YAML. */
export async function readYamlFile(filePath: string): Promise<ImportRow<unknown>> {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter });
  if (document.errors.length > 0) throw new Error(document.errors.map((error) => error.message).join('\n'));

  /** A missing field is located at its nearest existing ancestor. */
  function findLineNumber(fieldPath: FieldPath): number {
    const node = document.getIn(fieldPath, true);
    if (isNode(node) && node.range) return lineCounter.linePos(node.range[0]).line;
    return fieldPath.length > 0 ? findLineNumber(fieldPath.slice(0, -1)) : 1;
  }

  return {
    value: document.toJS() ?? {},
    directory: dirname(filePath),
    describeLocation: (fieldPath) =>
      `${filePath}:${findLineNumber(fieldPath)} ${z.core.toDotPath(fieldPath)}`.trimEnd(),
  };
}
