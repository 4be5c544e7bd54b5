import { useEffect } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useZodForm } from '@/lib/use-zod-form';

/**
 * A form that opens on cached `savedValues`, which must keep their identity between renders.
 * When a refetch changes them, the fields that the user has not edited follow.
 */
export function useEditForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  savedValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> & { isDirty: boolean } {
  const form = useZodForm(schema, savedValues);
  const { reset, formState } = form;
  useEffect(() => reset(savedValues, { keepDirtyValues: true }), [reset, savedValues]);
  // keepDirtyValues requires a subscription to dirtyFields.
  return { ...form, isDirty: Object.keys(formState.dirtyFields).length > 0 };
}
