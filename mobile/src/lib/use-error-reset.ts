import { useEffect } from 'react';
import type { FieldValues, UseFormWatch } from 'react-hook-form';
import { isPermanentFailure } from './api/request-error';

/** Clears a refusal when the form's input changes, because it describes the input that was sent. */
export function useErrorReset<Values extends FieldValues>(
  watch: UseFormWatch<Values>,
  { error, reset }: { error: Error | null; reset(): void },
): void {
  const isRefused = isPermanentFailure(error);
  useEffect(() => {
    // Without a `name`, the change is a refetch and not an edit.
    if (isRefused) return watch((_values, { name }) => name && reset()).unsubscribe;
  }, [isRefused, reset, watch]);
}
