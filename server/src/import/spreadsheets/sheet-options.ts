import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import * as z from 'zod';
import { isMapping } from '../coerce';
import type { ImportDiagnostics, ImportRow } from '../section';
import { validateRow } from '../validate-row';
import type { Field } from './fields';

/** A path, or `SheetOptions` that are not yet validated. */
export type SheetReference = string | { file: unknown };

export interface SheetOptions {
  file: string;
  encoding?: string;
  /** Headings by field name. Null leaves the field without a column. */
  columns: Record<string, string | null | undefined>;
  /** Values by field name, for the fields that have no column. */
  defaults: Record<string, unknown>;
}

const encodingSchema = z
  .string()
  .refine(
    normalizeEncoding,
    'Unknown encoding. Use a name such as euc-kr (for CP949), utf-16, shift_jis, gbk or big5',
  );

export function isSheetReference(value: unknown): value is SheetReference {
  return typeof value === 'string' || (isMapping(value) && 'file' in value);
}

/** Reports errors, and then returns `undefined`. */
export function parseSheetOptions(
  diagnostics: ImportDiagnostics,
  reference: ImportRow<unknown>,
  fields: Field[],
): ImportRow<SheetOptions> | undefined {
  function createFieldMapSchema<Value>(
    valueSchema: z.ZodType<Value>,
  ): z.ZodType<Record<string, Value | undefined>> {
    return z
      .strictObject(Object.fromEntries(fields.map(({ name }) => [name, valueSchema.optional()])))
      .default({});
  }
  const optionsSchema = z.strictObject({
    file: z.string().trim(),
    encoding: encodingSchema.optional(),
    columns: createFieldMapSchema(z.string().nullable()),
    defaults: createFieldMapSchema(z.unknown()),
  });
  return validateRow(diagnostics, reference, optionsSchema);
}
