// Quizlet and Anki export cards without a header, so each parser here adds one as row 0.
import { InputFileError } from '../file-source';
import { convertCardHtml } from './card-html';
import { parseRows } from './delimited-text';
import { findHeader, getCellText, type HeaderPattern, type Table } from './table';

const ANKI_HEADER_LINES = /^(?:#[a-z ]+:.*\n)+/i;
const ANKI_SEPARATORS = { tab: '\t', comma: ',', semicolon: ';', pipe: '|', colon: ':' };
const ANKI_METADATA_COLUMNS = ['guid column', 'notetype column', 'deck column', 'tags column'];

/** Returns `undefined` unless the first line is two tab-separated cells, neither of them a heading. */
export function parseQuizletExport(text: string, headerPattern: HeaderPattern): Table | undefined {
  const lines = parseRows(text, '\t', { hasQuoting: false });
  if (lines[0]?.cells.length !== 2 || findHeader({ rows: [lines[0]] }, headerPattern).matchedCount > 0)
    return undefined;
  // Quizlet never quotes a cell. A spreadsheet program quotes one that has a line break or a quotation mark.
  const hasQuoting = text.includes('""') || lines.some(({ cells }) => cells.length < 2);
  return { rows: [{ number: 0, cells: ['Front', 'Back'] }, ...(hasQuoting ? parseRows(text, '\t') : lines)] };
}

function findAnkiDelimiter(separator = 'tab'): string {
  const entry = Object.entries(ANKI_SEPARATORS).find((spellings) => spellings.includes(separator));
  if (!entry)
    throw new InputFileError(`#separator must be one of: ${Object.keys(ANKI_SEPARATORS).join(', ')}`);
  return entry[1];
}

function buildAnkiCells([front = '', back = '', ...otherFields]: string[], isHtml: boolean): string[] {
  const otherText = otherFields.join(' ');
  if (!isHtml) return [front, back, '', otherText];
  const { title, text, imagePaths } = convertCardHtml(front, back);
  return [title, text, imagePaths.join(', '), otherText];
}

/** Returns `undefined` unless the text starts with Anki's `#separator:` or `#html:` lines. */
export function parseAnkiExport(text: string): Table | undefined {
  const headerText = text.match(ANKI_HEADER_LINES)?.[0] ?? '';
  const settings = new Map(
    Array.from(headerText.toLowerCase().matchAll(/^#(.+?): *(\w+|.)/gm), ([, name, value]) => [name, value]),
  );
  if (!settings.has('separator') && !settings.has('html')) return undefined;

  const metadataIndexes = ANKI_METADATA_COLUMNS.map((name) => Number(settings.get(name)) - 1);
  // Emptying the header lines keeps the row numbers.
  const noteText = headerText.replace(/.+/g, '') + text.slice(headerText.length);
  const rows = parseRows(noteText, findAnkiDelimiter(settings.get('separator'))).map(({ number, cells }) => {
    const fields = cells.filter((_, index) => !metadataIndexes.includes(index)).map(getCellText);
    return { number, cells: buildAnkiCells(fields, settings.get('html') === 'true') };
  });
  return { rows: [{ number: 0, cells: ['Front', 'Back', 'Anki image', 'Other Anki fields'] }, ...rows] };
}
