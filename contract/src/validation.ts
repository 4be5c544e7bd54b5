import type * as z from 'zod';
import { formatMessage, type Locale, type LocalizedText, type MessageValues } from './locale';
import { VALIDATION_MESSAGES } from './validation-messages';

interface IssueMessage {
  text: LocalizedText;
  values?: MessageValues;
}

type Issue = z.core.$ZodRawIssue | z.core.$ZodIssue;

/** Options for `refine` that attach a message for forms, API errors and import errors alike. */
export function withMessage(text: LocalizedText, values?: MessageValues): { params: IssueMessage } {
  return { params: { text, values } };
}

function getMinimumMessage(origin: string, minimum: number): IssueMessage {
  const values = { minimum };
  if (origin !== 'string' && origin !== 'array') return { text: VALIDATION_MESSAGES.numberTooSmall, values };
  if (minimum === 1) return { text: VALIDATION_MESSAGES.required };
  return { text: VALIDATION_MESSAGES[origin === 'string' ? 'textTooShort' : 'tooFewItems'], values };
}

function getMaximumMessage(origin: string, maximum: number): IssueMessage {
  const values = { maximum };
  if (origin === 'string') return { text: VALIDATION_MESSAGES.textTooLong, values };
  return { text: VALIDATION_MESSAGES[origin === 'array' ? 'tooManyItems' : 'numberTooLarge'], values };
}

function getIssueMessage(issue: Issue): IssueMessage {
  if (issue.code === 'custom' && issue.params?.text) return issue.params as IssueMessage;
  if (issue.code === 'too_small') return getMinimumMessage(issue.origin, Number(issue.minimum));
  if (issue.code === 'too_big') return getMaximumMessage(issue.origin, Number(issue.maximum));
  if ((issue.input ?? '') === '') return { text: VALIDATION_MESSAGES.required };
  if (issue.code === 'invalid_format' && issue.format === 'email') return { text: VALIDATION_MESSAGES.email };
  if (issue.code === 'invalid_format' && issue.format === 'date') return { text: VALIDATION_MESSAGES.date };
  if (issue.code === 'invalid_type' && issue.expected === 'number')
    return { text: VALIDATION_MESSAGES.number };
  if (issue.code === 'invalid_type' && issue.expected === 'int') return { text: VALIDATION_MESSAGES.integer };
  if (issue.code === 'invalid_value') {
    return { text: VALIDATION_MESSAGES.oneOf, values: { options: issue.values.join(', ') } };
  }
  return { text: VALIDATION_MESSAGES.invalid };
}

/** `issue` must carry its input: pass a raw issue, or parse with `reportInput`. */
export function describeIssue(issue: Issue, locale: Locale): string {
  const { text, values } = getIssueMessage(issue);
  return formatMessage(text, locale, values);
}
