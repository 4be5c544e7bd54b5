import { parseSpans, type Span } from './markdown-spans';

// A subset of Markdown in which formatting never removes or changes a digit, a sign or a letter.
// A CommonMark parser cannot be used: it shows "5*2*3" as 523, renumbers lists and drops "+" and "-".

/** A row whose cells do not match the header's has one cell, which holds the line as it was typed. */
export type TableRow = Span[][];

export type Block =
  | { type: 'paragraph'; spans: Span[] }
  | { type: 'heading'; level: number; spans: Span[] }
  | { type: 'list-item'; marker: string; depth: number; spans: Span[] }
  | { type: 'table'; header: TableRow; rows: TableRow[] };

const HEADING = /^(#{1,6}) +(\S.*)$/;
// "# 11 blade" and "# of doses" start with a number sign.
const NUMBER_SIGN = /^# +[0-9０-９a-z]/;
// At most three digits, so that the date "2027. 3. 5." is not an item.
const LIST_ITEM = /^(\s*)([-+*•]|\d{1,3}[.)])\s+(\S.*)$/;
const SPACES_PER_DEPTH = 2;
// Fewer than three hyphens need a colon, because "-" and "--" are test results.
const DELIMITER_CELL = /^(-{3,}|:-+:?|-+:)$/;
const CELL_SEPARATOR = /(?<!\\)\|/;

function hasOuterBars(line: string): boolean {
  return /^\s*\|.*(?<!\\)\|$/.test(line);
}

function splitCells(line: string): string[] {
  const cells = line.split(CELL_SEPARATOR).map((cell) => cell.trim().replaceAll('\\|', '|'));
  return hasOuterBars(line) ? cells.slice(1, -1) : cells;
}

function isTableStart(headerLine: string, nextLine = ''): boolean {
  if (!headerLine.includes('|') || !nextLine.includes('|')) return false;
  const cells = splitCells(nextLine);
  return cells.length === splitCells(headerLine).length && cells.every((cell) => DELIMITER_CELL.test(cell));
}

function parseTableRow(line: string, headerLine: string): TableRow {
  const cells = splitCells(line);
  const matchesHeader =
    cells.length === splitCells(headerLine).length && hasOuterBars(line) === hasOuterBars(headerLine);
  return (matchesHeader ? cells : [line]).map((cell) => parseSpans(cell));
}

/** Returns the lines at the start of `lines` that can be table rows. */
function takeTableLines(lines: string[]): string[] {
  const endIndex = lines.findIndex((line) => !line.includes('|'));
  return endIndex === -1 ? lines : lines.slice(0, endIndex);
}

function parseLine(line: string): Exclude<Block, { type: 'table' }> {
  const [, hashes, title] = HEADING.exec(line) ?? [];
  if (hashes && title && !NUMBER_SIGN.test(line))
    return { type: 'heading', level: hashes.length, spans: parseSpans(title) };

  const [, indent = '', marker, text] = LIST_ITEM.exec(line) ?? [];
  if (!marker || !text) return { type: 'paragraph', spans: parseSpans(line.trimStart()) };
  const depth = Math.floor(indent.replaceAll('\t', ' '.repeat(SPACES_PER_DEPTH)).length / SPACES_PER_DEPTH);
  return { type: 'list-item', marker, depth, spans: parseSpans(text) };
}

/** A line of plain text continues the paragraph directly above it, or a list item if it is indented. */
function appendLine(blocks: Block[], line: string, previousLine: string | undefined): void {
  const block = parseLine(line);
  const blockAbove = previousLine ? blocks.at(-1) : undefined;
  const canContinue =
    blockAbove?.type === 'paragraph' || (blockAbove?.type === 'list-item' && /^\s/.test(line));
  if (block.type === 'paragraph' && canContinue) blockAbove.spans.push({ text: '\n' }, ...block.spans);
  else blocks.push(block);
}

export function parseMarkdown(text: string): Block[] {
  const lines = text.split(/\r\n?|\n/).map((line) => line.trimEnd());
  const blocks: Block[] = [];
  let index = 0;
  while (index < lines.length) {
    const line = lines[index] ?? '';
    if (isTableStart(line, lines[index + 1])) {
      const firstRowIndex = index + 2;
      const rows = takeTableLines(lines.slice(firstRowIndex)).map((row) => parseTableRow(row, line));
      blocks.push({ type: 'table', header: parseTableRow(line, line), rows });
      index = firstRowIndex + rows.length;
    } else {
      if (line !== '') appendLine(blocks, line, lines[index - 1]);
      index += 1;
    }
  }
  return blocks;
}

function joinSpans(spans: Span[]): string {
  return spans.map(({ text }) => text).join('');
}

function getBlockText(block: Block): string {
  if (block.type === 'table')
    return [block.header, ...block.rows].map((row) => row.map(joinSpans).join('\t')).join('\n');
  return block.type === 'list-item' ? `${block.marker} ${joinSpans(block.spans)}` : joinSpans(block.spans);
}

/** Returns what a reader sees of `markdown`, with a line per block or table row and a tab between cells. */
export function toPlainText(markdown: string): string {
  return parseMarkdown(markdown).map(getBlockText).join('\n');
}
