import * as z from 'zod';
import { type Cell, getCellText } from './table';

// Excel keeps this many significant digits, and replaces further ones with zeros.
const EXCEL_PRECISION = 15;

export const TEXT_FORMAT_ADVICE =
  'Format the column as Text and type it again, or save the sheet as CSV UTF-8';

/** Returns what the cell would be in a CSV file, or null if it is empty. */
export function formatCell(cell: Cell | undefined): string | null {
  // The reader returns a date cell's wall-clock time as UTC.
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  if (typeof cell === 'number') return String(Number(cell.toPrecision(EXCEL_PRECISION)));
  return getCellText(cell) || null;
}

/** Excel stores a typed "1/2" as a date and "70%" as 0.7, so such a cell does not give the text that it shows. */
export function findConversionError(cell: Cell | undefined, baseSchema: z.core.$ZodType): string | undefined {
  if (!(baseSchema instanceof z.ZodString)) return undefined;
  if (cell instanceof Date)
    return `Expected text, but the cell holds the date ${formatCell(cell)}. ${TEXT_FORMAT_ADVICE}`;
  if (typeof cell !== 'number') return undefined;
  if (cell > 0 && cell < 1)
    return `The number ${formatCell(cell)} may be shown as a percentage. ${TEXT_FORMAT_ADVICE}`;
  if (cell >= 10 ** EXCEL_PRECISION) return `The number has lost its last digits. ${TEXT_FORMAT_ADVICE}`;
  return undefined;
}
