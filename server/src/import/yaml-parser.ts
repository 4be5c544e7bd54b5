import { type Document, isMap, isNode, isScalar, isSeq, LineCounter, parseDocument, visit } from 'yaml';
import { InputFileError } from './file-source';
import { readInputText } from './input-files';
import { expandAliases } from './yaml-aliases';

/** The line of a value, and those of its fields or items. */
export interface LineTree {
  line: number;
  children?: Map<PropertyKey, LineTree | undefined>;
}

interface ParsedYaml {
  syntaxErrors: { line: number; message: string }[];
  value?: unknown;
  lineTree?: LineTree;
}

interface SyntaxIssue {
  offset: number;
  message: string;
}

const NESTING_MESSAGE = 'Lists or fields are nested too deeply';

/** Replaces parser messages that do not say what to change. By the parser's error code. */
const SYNTAX_MESSAGES: Record<string, string> = {
  BLOCK_AS_IMPLICIT_KEY: 'Check the indentation, and put quotes around text that has ": "',
  MULTILINE_IMPLICIT_KEY: 'Expected "name: value", with an ordinary space after the colon',
  MULTIPLE_DOCS: 'A file holds one document. Remove this "---", or split the file',
  RESOURCE_EXHAUSTION: NESTING_MESSAGE,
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
    return document.toJS();
  } catch (cause) {
    // The parser checks merges only at this step, and gives no position.
    throw new InputFileError(`${(cause as Error).message}. Write a merge as "<<: *name"`, { cause });
  }
}

function buildLineTree(node: unknown, getLine: (offset: number) => number): LineTree | undefined {
  if (!isNode(node) || !node.range) return undefined;
  const line = getLine(node.range[0]);
  if (isSeq(node))
    return {
      line,
      children: new Map(node.items.map((item, index) => [index, buildLineTree(item, getLine)])),
    };
  if (isMap(node))
    return {
      line,
      children: new Map(node.items.map(({ key, value }) => [String(key), buildLineTree(value, getLine)])),
    };
  return { line };
}

function parseYaml(text: string): ParsedYaml {
  const lineCounter = new LineCounter();
  const getLine = (offset: number): number => lineCounter.linePos(offset).line;
  const document = parseDocument(text, {
    lineCounter,
    schema: 'failsafe',
    customTags: ['null'],
    merge: true,
    prettyErrors: false,
  });
  const syntaxErrors = [...listParserErrors(document), ...findUnquotedText(document, text)].map(
    ({ offset, message }) => ({ line: getLine(offset), message }),
  );
  if (syntaxErrors.length > 0) return { syntaxErrors };

  const lineTree = buildLineTree(document.contents, getLine);
  expandAliases(document, text.length);
  return { syntaxErrors, lineTree, value: resolveDocument(document) };
}

/** Every scalar but null is read as text. A file with syntax errors has no value. */
export async function parseYamlFile(path: string): Promise<ParsedYaml> {
  const text = await readInputText(path, 'UTF-8');
  try {
    return parseYaml(text);
  } catch (error) {
    const isStackOverflow = error instanceof RangeError;
    throw isStackOverflow ? new InputFileError(NESTING_MESSAGE) : error;
  }
}
