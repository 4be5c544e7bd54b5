import { type Document, isNode, isScalar, LineCounter, parseDocument, visit } from 'yaml';
import * as z from 'zod';
import { type InputFile, InputFileError } from './file-source';
import { createImportSource, readInputText } from './input-files';
import type { FieldPath, ImportDiagnostics, ImportRow } from './section';

interface SyntaxIssue {
  offset: number;
  message: string;
}

/** Replaces parser messages that do not say what to change. By the parser's error code. */
const SYNTAX_MESSAGES: Record<string, string> = {
  BLOCK_AS_IMPLICIT_KEY: 'Check the indentation, and put quotes around text that has ": "',
  MULTILINE_IMPLICIT_KEY: 'Expected "name: value", with an ordinary space after the colon',
  MULTIPLE_DOCS: 'A file holds one document. Remove this "---", or split the file',
};

const UNQUOTED_TEXT_MESSAGES = {
  alias: 'Unknown alias. Put quotes around text that starts with "*"',
  tag: 'Unknown tag. Put quotes around text that starts with "!"',
  comment: '" #" starts a comment. Put quotes around the text, or a space after "#"',
  comma: 'A comma splits a number in this list. Put quotes around the item, or a space after the comma',
};

/** Errors of another code than the first usually follow from it, so they are omitted. */
function listParserErrors({ errors }: Document): SyntaxIssue[] {
  return errors
    .filter(({ code }) => code === errors[0]?.code)
    .map(({ pos, code, message }) => ({ offset: pos[0], message: SYNTAX_MESSAGES[code] ?? message }));
}

/** Finds text that parses, but not as its writer expects: `**Bold**`, `!Note`, `Blade #11`, `[1,000 mL]`. */
function findUnquotedText(document: Document, text: string): SyntaxIssue[] {
  const issues: SyntaxIssue[] = [];
  const anchors = new Set<string>();
  visit(document, {
    Alias(_, { source, range }) {
      if (range && !anchors.has(source))
        issues.push({ offset: range[0], message: UNQUOTED_TEXT_MESSAGES.alias });
    },
    Value(key, node) {
      if (node.anchor) anchors.add(node.anchor);
      if (!isScalar(node) || node.type !== 'PLAIN' || !node.range) return;
      const [offset, end] = node.range;
      const isListItem = typeof key === 'number';
      if (node.tag?.startsWith('!')) issues.push({ offset, message: UNQUOTED_TEXT_MESSAGES.tag });
      if (/^ #\d/.test(text.slice(end))) issues.push({ offset, message: UNQUOTED_TEXT_MESSAGES.comment });
      if (isListItem && /^\d,\d{3}/.test(text.slice(end - 1)))
        issues.push({ offset, message: UNQUOTED_TEXT_MESSAGES.comma });
    },
  });
  return issues;
}

function resolveDocument(document: Document): unknown {
  try {
    // The default limit of 100 aliases is too low for defaults that every row merges.
    return document.toJS({ maxAliasCount: -1 });
  } catch (cause) {
    // The parser checks merges only at this step, and gives no position.
    throw new InputFileError(`${(cause as Error).message}. Write a merge as "<<: *name"`, { cause });
  }
}

/** Every scalar but null is read as text. Reports syntax errors, and then returns `undefined`. */
export async function readYamlFile(
  diagnostics: ImportDiagnostics,
  { name, path, files }: InputFile,
): Promise<ImportRow<unknown> | undefined> {
  const text = await readInputText(path, 'UTF-8');
  const lineCounter = new LineCounter();
  const document = parseDocument(text, {
    lineCounter,
    schema: 'failsafe',
    customTags: ['null'],
    merge: true,
    prettyErrors: false,
  });
  const syntaxIssues = [...listParserErrors(document), ...findUnquotedText(document, text)];
  for (const { offset, message } of syntaxIssues)
    diagnostics.reportError(
      createImportSource(files, `${name}:${lineCounter.linePos(offset).line}`),
      [],
      message,
    );
  if (syntaxIssues.length > 0) return undefined;

  /** A missing field is located at its nearest existing ancestor. */
  function findLineNumber(fieldPath: FieldPath): number {
    const node = document.getIn(fieldPath, true);
    if (isNode(node) && node.range) return lineCounter.linePos(node.range[0]).line;
    return fieldPath.length > 0 ? findLineNumber(fieldPath.slice(0, -1)) : 1;
  }

  return {
    value: resolveDocument(document) ?? {},
    files,
    describeLocation: (fieldPath) =>
      `${name}:${findLineNumber(fieldPath)} ${z.core.toDotPath(fieldPath)}`.trimEnd(),
  };
}
