import type { Endpoint, EndpointInput, EndpointResponse } from '@sonbit/contract/endpoint';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { showToast } from '@/lib/toast';
import { ConfirmSheet, type ConfirmSheetProps } from './confirm-sheet';

interface MutationSheetProps<E extends Endpoint>
  extends Omit<ConfirmSheetProps, 'isBusy' | 'error' | 'onConfirm'> {
  endpoint: E;
  input: EndpointInput<E>;
  /** Read endpoints whose responses this write changes. */
  invalidates: Endpoint[];
  successMessage: string;
  onSuccess?(response: EndpointResponse<E>): void;
}

/** Sends a write once the user confirms it. A failure shows in the sheet, and success closes it. */
export function MutationSheet<E extends Endpoint>({
  endpoint,
  input,
  invalidates,
  successMessage,
  onSuccess,
  ...sheetProps
}: MutationSheetProps<E>): ReactNode {
  const { mutate, isPending, error } = useApiMutation(endpoint, {
    invalidates,
    hasInlineError: true,
    onSuccess(response) {
      onSuccess?.(response);
      sheetProps.onClose();
      showToast(successMessage);
    },
  });
  return <ConfirmSheet {...sheetProps} isBusy={isPending} error={error} onConfirm={() => mutate(input)} />;
}
