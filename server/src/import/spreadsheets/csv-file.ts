import { readInputText } from '../input-files';
import { parseAnkiExport, parseQuizletExport } from './deck-exports';
import { parseRows, previewRows } from './delimited-text';
import { findBestTable, type HeaderPattern, hasCompleteHeader, type Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const ENCODING_ADVICE =
  'CSV UTF-8 or .xlsx, or name its encoding: { file: …, encoding: euc-kr } for Korean Excel’s plain CSV, or utf-16 for Unicode text';

interface CsvFileInput {
  path: string;
  headerPattern: HeaderPattern;
  encoding: string | undefined;
  /** Whether the file may be a flash-card app's export, which has no header. */
  isDeck: boolean;
}

/** Text copied from a chat or a wiki can be inside a Markdown code fence. The row numbers stay as they are. */
function removeCodeFence(text: string): string {
  return text.match(/^```\w*(\n.*\n)```\s*$/s)?.[1] ?? text;
}

export async function readCsvFile({ path, headerPattern, encoding, isDeck }: CsvFileInput): Promise<Table> {
  const text = removeCodeFence(await readInputText(path, ENCODING_ADVICE, encoding));
  const previews = DELIMITERS.map((delimiter) => ({ delimiter, rows: previewRows(text, delimiter) }));
  if (isDeck) {
    const hasHeader = previews.some((preview) => hasCompleteHeader(preview, headerPattern));
    const deck = parseAnkiExport(text) ?? (hasHeader ? undefined : parseQuizletExport(text, headerPattern));
    if (deck) return deck;
  }
  // The header selects the delimiter, because title rows and commas in sentences mislead the parser's guess.
  return { rows: parseRows(text, findBestTable(previews, headerPattern)?.delimiter ?? ',') };
}
