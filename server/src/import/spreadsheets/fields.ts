import { OPTION_LETTERS } from '@sonbit/contract/questions';
import * as z from 'zod';
import { getBaseSchema } from '../coerce';
import { InputFileError } from '../file-source';
import { normalizeName } from '../text-values';
import {
  FIELD_HEADINGS,
  type Headings,
  OPTION_HEADINGS,
  ROW_NUMBER_HEADINGS,
  type SheetKind,
} from './headings';

/** A field of a row, which a column can supply. */
export interface Field {
  name: string;
  baseSchema: z.core.$ZodType;
  isRequired: boolean;
  /** Normalized, and without the field's own name. */
  usualHeadings: string[];
}

function normalizeHeadings(headings: Headings): string[] {
  return Object.values(headings).flatMap((text) => text.split(',').map(normalizeName));
}

/** For the first option: `Option 1`, `Option A`, `1` (which `①` normalizes to) and `1번`. */
function listOptionHeadings(letter: string, number: number): string[] {
  const words = normalizeHeadings(OPTION_HEADINGS);
  const wordHeadings = words.flatMap((word) => [`${word}${number}`, `${word}${letter.toLowerCase()}`]);
  return [...wordHeadings, `${number}`, `${number}번`];
}

function listUsualHeadings(kind: SheetKind, fieldName: string): string[] {
  const optionIndex = kind === 'bank' ? [...OPTION_LETTERS].indexOf(fieldName) : -1;
  if (optionIndex >= 0) return listOptionHeadings(fieldName, optionIndex + 1);
  const headings = FIELD_HEADINGS[kind][fieldName];
  return headings ? normalizeHeadings(headings) : [];
}

export function listFields(rowSchema: z.ZodType, kind: SheetKind): Field[] {
  const objectSchema = getBaseSchema(rowSchema);
  if (!(objectSchema instanceof z.ZodObject))
    throw new InputFileError('This list cannot be read from a spreadsheet');
  return Object.entries(objectSchema.shape).map(([name, schema]) => ({
    name,
    baseSchema: getBaseSchema(schema),
    isRequired: !z.safeParse(schema, undefined).success,
    usualHeadings: listUsualHeadings(kind, name),
  }));
}

export function isRowNumberHeading(heading: string): boolean {
  return heading === '#' || normalizeHeadings(ROW_NUMBER_HEADINGS).includes(normalizeName(heading));
}
