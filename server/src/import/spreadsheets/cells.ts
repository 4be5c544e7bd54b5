import * as z from 'zod';
import { type Cell, getCellText } from './table';

// Excel keeps this many significant digits, and replaces further ones with zeros.
const EXCEL_PRECISION = 15;
// How Excel writes a number of 12 digits or more, and a failed formula, to a CSV file.
const SCIENTIFIC_NOTATION = /^\d\.\d+E\+\d{2}$/;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!)$/;

const TEXT_FORMAT_ADVICE = 'Format the column as Text and type the value again';

/** Returns what the cell would be in a CSV file, or null if it is empty. */
export function formatCell(cell: Cell | undefined): string | null {
  // The reader returns a date cell's wall-clock time as UTC. `toJSON` is null for one out of range.
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  if (typeof cell === 'number') return String(Number(cell.toPrecision(EXCEL_PRECISION)));
  return getCellText(cell) || null;
}

/** Excel converts typed text, such as "1/2" to a date and "70%" to 0.7, and the text cannot be recovered. */
export function findConversionError(cell: Cell | undefined, baseSchema: z.core.$ZodType): string | undefined {
  const text = formatCell(cell);
  if (text === null || !(baseSchema instanceof z.ZodString)) return undefined;
  if (cell instanceof Date)
    return `Expected text, but the cell holds the date ${text}. ${TEXT_FORMAT_ADVICE}`;
  if (typeof cell === 'number' && cell > 0 && cell < 1)
    return `The number ${text} may be shown as a percentage. ${TEXT_FORMAT_ADVICE}, or save as CSV UTF-8`;
  if ((typeof cell === 'number' && cell >= 10 ** EXCEL_PRECISION) || SCIENTIFIC_NOTATION.test(text))
    return `The number has lost its last digits. ${TEXT_FORMAT_ADVICE}`;
  return FORMULA_ERROR.test(text) ? `The cell holds the formula error ${text}` : undefined;
}
