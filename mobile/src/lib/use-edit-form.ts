import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useZodForm } from './use-zod-form';

export interface EditForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  isDirty: boolean;
  /** Call on submit. Returns the edited fields of `values`: sending others would undo another device's changes. */
  pickChanges(values: Output): Partial<Output>;
}

/**
 * A form that opens on cached `savedValues`, which must keep their identity between renders.
 * When a refetch changes them, the fields that the user has not edited follow.
 */
export function useEditForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  savedValues: NoInfer<DefaultValues<Input>>,
): EditForm<Input, Output> {
  const form = useZodForm(schema, savedValues);
  const { reset, formState } = form;
  useEffect(() => reset(savedValues, { keepDirtyValues: true }), [reset, savedValues]);
  // keepDirtyValues requires a subscription to dirtyFields.
  const dirtyNames = Object.keys(formState.dirtyFields);
  // A request whose response was lost may be stored, so a field that is then changed back must be sent again.
  const [sentNames] = useState(() => new Set<string>());

  function pickChanges(values: Output): Partial<Output> {
    for (const name of dirtyNames) sentNames.add(name);
    const changedEntries = Object.entries(values).filter(([name]) => sentNames.has(name));
    return Object.fromEntries(changedEntries) as Partial<Output>;
  }

  return { ...form, isDirty: dirtyNames.length > 0, pickChanges };
}
