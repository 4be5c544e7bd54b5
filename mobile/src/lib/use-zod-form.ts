import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@sonbit/contract/validation';
import i18next from 'i18next';
import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { getLocale } from './i18n';

/** A form that validates with the contract's schema, and words its errors as the server does. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const resolver = zodResolver(schema, { error: (issue) => describeIssue(issue, getLocale()) });
  const form = useForm<Input, unknown, Output>({ resolver, defaultValues });
  const { isSubmitted } = form.formState;

  useEffect(() => {
    if (!isSubmitted) return;
    const validateForm = (): void => void form.trigger();
    // Error messages are stored as localized text, so a language change must recreate them.
    i18next.on('languageChanged', validateForm);
    // react-hook-form revalidates only the changed field, but a new start date can also correct the end date's error.
    const subscription = form.watch((_values, { name }) => name && validateForm());
    return () => {
      i18next.off('languageChanged', validateForm);
      subscription.unsubscribe();
    };
  }, [form, isSubmitted]);

  return form;
}
