import * as z from 'zod';
import { withMessage } from './validation';
import { VALIDATION_MESSAGES } from './validation-messages';

const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE = /[\uD800-\uDFFF]/;

interface TextLimits {
  min?: number;
  max: number;
}

export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIRS, '_').length;
}

/** PostgreSQL rejects NUL in text, and an unpaired surrogate in jsonb. */
function isStorable(text: string): boolean {
  return !text.includes('\0') && !SURROGATE.test(text.replace(SURROGATE_PAIRS, ''));
}

function applyLimits(schema: z.ZodString, { min = 0, max }: TextLimits): z.ZodString {
  return schema
    .check(({ value, issues }) => {
      const length = countCodePoints(value);
      if (length < min) issues.push({ code: 'too_small', origin: 'string', minimum: min, input: value });
      if (length > max) issues.push({ code: 'too_big', origin: 'string', maximum: max, input: value });
    })
    .refine(isStorable, withMessage(VALIDATION_MESSAGES.unsupportedCharacter))
    .meta({ minLength: min, maxLength: max });
}

/** Trimmed text whose limits count code points. */
export function createTextSchema(limits: TextLimits): z.ZodString {
  return applyLimits(z.string().trim(), limits);
}

/** Like `createTextSchema`, but outer whitespace is significant. */
export function createUntrimmedTextSchema(limits: TextLimits): z.ZodString {
  return applyLimits(z.string(), limits);
}

export const titleSchema = createTextSchema({ min: 1, max: 200 });
export const searchQuerySchema = createTextSchema({ max: 100 });
