import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@sonbit/contract/validation';
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { getLocale } from './i18n';

/** A form that validates with the contract's schema, and words its errors as the server does. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const resolver = zodResolver(schema, { error: (issue) => describeIssue(issue, getLocale()) });
  return useForm<Input, unknown, Output>({ resolver, defaultValues });
}
