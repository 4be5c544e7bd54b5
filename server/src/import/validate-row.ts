import { describeIssue } from '@sonbit/contract/validation';
import type * as z from 'zod';
import { coerceValue } from './coerce';
import type { ImportDiagnostics, ImportRow } from './section';

const MAX_QUOTED_LENGTH = 60;

/** By Zod's name for a type or a string format. */
const EXPECTED_VALUES: Record<string, string> = {
  string: 'text. Put quotes around text that has ": " or starts with "[" or "{"',
  number: 'a number, such as 15, 7.5 or 180000',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'fields, written as "name: value"',
  record: 'fields, written as "name: value"',
  date: 'a calendar date with the year first, such as 2027-12-31',
  datetime: 'a time with its offset, such as 2027-02-13T10:00:00+09:00',
};

function describeUnexpectedValue(input: unknown, expected: string | undefined): string | undefined {
  if (expected === undefined) return undefined;
  if (typeof input === 'object') return `Expected ${expected}`;
  return `Found "${String(input).slice(0, MAX_QUOTED_LENGTH)}", expected ${expected}`;
}

/** Returns `undefined` to keep Zod's own message. */
function describeImportIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined || issue.input === null) return describeIssue(issue, 'en');
  switch (issue.code) {
    case 'invalid_type':
      return describeUnexpectedValue(issue.input, EXPECTED_VALUES[issue.expected]);
    case 'invalid_format':
      return describeUnexpectedValue(issue.input, EXPECTED_VALUES[issue.format]);
    case 'invalid_value':
      return describeUnexpectedValue(issue.input, `one of: ${issue.values.join(', ')}`);
    case 'custom':
    case 'too_small':
    case 'too_big':
      return describeIssue(issue, 'en');
    default:
      return undefined;
  }
}

/** Reports every issue and returns `undefined` if the row is invalid. */
export function validateRow<Value>(
  diagnostics: ImportDiagnostics,
  row: ImportRow<unknown>,
  schema: z.ZodType<Value>,
): ImportRow<Value> | undefined {
  if (row.isMalformed) return undefined;
  const result = schema.safeParse(coerceValue(schema, row.value), { error: describeImportIssue });
  if (result.success) return { ...row, value: result.data };
  for (const issue of result.error.issues) diagnostics.reportError(row, issue.path, issue.message);
  return undefined;
}
