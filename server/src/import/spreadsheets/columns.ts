import * as z from 'zod';
import { getBaseSchema } from '../coerce';
import { InputFileError } from '../file-source';
import { findName } from '../text-values';
import { type Cell, getCellText } from './table';

export interface Field {
  name: string;
  baseSchema: z.core.$ZodType;
  isRequired: boolean;
}

export interface Column {
  heading: string;
  /** Undefined for a column that the import does not use. */
  field: Field | undefined;
}

export function listFields(rowSchema: z.ZodType): Field[] {
  const objectSchema = getBaseSchema(rowSchema);
  if (!(objectSchema instanceof z.ZodObject))
    throw new InputFileError('This list cannot be read from a spreadsheet');
  return Object.entries(objectSchema.shape).map(([name, schema]) => ({
    name,
    baseSchema: getBaseSchema(schema),
    isRequired: !z.safeParse(schema, undefined).success,
  }));
}

/** Returns the columns up to the last one that has a heading. */
export function matchColumns(headerCells: Cell[], fields: Field[]): Column[] {
  const fieldNames = fields.map(({ name }) => name);
  const headings = headerCells.map(getCellText);
  return headings.slice(0, headings.findLastIndex(Boolean) + 1).map((heading) => {
    const fieldName = findName(fieldNames, heading);
    return { heading, field: fields.find(({ name }) => name === fieldName) };
  });
}

export function listHeaderErrors(columns: Column[], fields: Field[]): string[] {
  return fields.flatMap((field) => {
    const columnCount = columns.filter((column) => column.field === field).length;
    if (columnCount > 1) return [`The header has the column "${field.name}" ${columnCount} times`];
    return columnCount === 0 && field.isRequired ? [`The header has no column "${field.name}"`] : [];
  });
}
