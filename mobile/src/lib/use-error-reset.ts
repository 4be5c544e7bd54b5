import { useEffect } from 'react';
import type { FieldValues, UseFormWatch } from 'react-hook-form';

/** Clears a submission's error when the form's input changes, because it describes the input that was sent. */
export function useErrorReset<Values extends FieldValues>(
  watch: UseFormWatch<Values>,
  { isError, reset }: { isError: boolean; reset(): void },
): void {
  useEffect(() => {
    // Without a `name`, the change is a refetch and not an edit.
    if (isError) return watch((_values, { name }) => name && reset()).unsubscribe;
  }, [isError, reset, watch]);
}
