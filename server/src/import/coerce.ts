import { weekdaySchema } from '@sonbit/contract/dates';
import * as z from 'zod';
import { parseDate, parseTimestamp } from './text-dates';
import { findName, parseBoolean, parseDecimal, parseInteger } from './text-values';
import { parseWeekdays } from './text-weekdays';

type Schema = z.core.$ZodType;

export function isMapping(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the schema that determines the type of the input, without wrappers such as `optional`. */
export function getBaseSchema(schema: Schema): Schema {
  if (schema instanceof z.ZodPipe) return getBaseSchema(schema.in);
  const isWrapper =
    schema instanceof z.ZodOptional || schema instanceof z.ZodNullable || schema instanceof z.ZodDefault;
  return isWrapper ? getBaseSchema(schema.unwrap()) : schema;
}

function parseScalar(schema: Schema, text: string): unknown {
  if (schema instanceof z.ZodString) return text.normalize('NFC');
  // NFKC converts the full-width digits and letters that East Asian keyboards produce.
  const token = text.normalize('NFKC').trim();
  if (schema instanceof z.ZodISODate) return parseDate(token);
  if (schema instanceof z.ZodISODateTime) return parseTimestamp(token);
  if (schema instanceof z.ZodNumber)
    return schema.format === 'safeint' ? parseInteger(token) : parseDecimal(token);
  if (schema instanceof z.ZodBoolean) return parseBoolean(token);
  if (schema instanceof z.ZodEnum) return findName(schema.options.map(String), token);
  // A spreadsheet cell holds a work week as one text.
  if (schema instanceof z.ZodArray && schema.element === weekdaySchema) return parseWeekdays(token);
  if (schema instanceof z.ZodLiteral) return findName([...schema.values].map(String), token);
  return text;
}

function coerceFields(shape: z.core.$ZodShape, fields: Record<string, unknown>): Record<string, unknown> {
  const fieldNames = Object.keys(shape);
  const entries = Object.entries(fields).flatMap(([writtenName, value]) => {
    const name = findName(fieldNames, writtenName) ?? writtenName;
    const schema = fieldNames.includes(name) ? shape[name] : undefined;
    // An unknown field, or a second spelling of a field, is kept for validation to report.
    if (!schema || (name !== writtenName && name in fields)) return [[writtenName, value]];
    if (value === null && !z.safeParse(schema, null).success) return [];
    return [[name, coerceValue(schema, value)]];
  });
  return Object.fromEntries(entries);
}

function findUnionOption(union: z.ZodUnion, value: unknown): Schema | undefined {
  return union.options.find((option) => {
    if (!(union instanceof z.ZodDiscriminatedUnion && option instanceof z.ZodObject && isMapping(value)))
      return z.safeParse(option, coerceValue(option, value)).success;
    const { discriminator } = union.def;
    const schema = option.shape[discriminator];
    return z.safeParse(schema, coerceFields({ [discriminator]: schema }, value)[discriminator]).success;
  });
}

/**
 * YAML scalars and spreadsheet cells are read as text, and this converts them to the types that `schema`
 * expects, so `0173` stays text in a text field. What cannot be converted is left for validation to report.
 * A null field is dropped unless its schema is nullable.
 */
export function coerceValue(wrappedSchema: Schema, value: unknown): unknown {
  const schema = getBaseSchema(wrappedSchema);
  if (schema instanceof z.ZodUnion) {
    const option = findUnionOption(schema, value);
    return option ? coerceValue(option, value) : value;
  }
  if (typeof value === 'string') return parseScalar(schema, value) ?? value;
  if (schema instanceof z.ZodArray && Array.isArray(value))
    return value.map((item) => coerceValue(schema.element, item));
  if (schema instanceof z.ZodObject && isMapping(value)) return coerceFields(schema.shape, value);
  if (schema instanceof z.ZodRecord && schema.keyType instanceof z.ZodEnum && isMapping(value))
    return coerceFields(
      Object.fromEntries(schema.keyType.options.map((key) => [key, schema.valueType])),
      value,
    );
  return value;
}
