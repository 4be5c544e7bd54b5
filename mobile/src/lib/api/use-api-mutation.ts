import type { Endpoint, EndpointInput, EndpointResponse } from '@sonbit/contract/endpoint';
import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../toast';
import { useApi } from './api-provider';
import { invalidateEndpoints } from './query-keys';
import { getRejection } from './request-error';

interface MutationOptions<E extends Endpoint> {
  /** Read endpoints whose responses this write changes. */
  invalidates?: Endpoint[];
  /** Set by forms that render `error` themselves. Otherwise a failure shows as a toast. */
  hasInlineError?: boolean;
  onSuccess?(response: EndpointResponse<E>, input: EndpointInput<E>): unknown;
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], hasInlineError = false, onSuccess }: MutationOptions<E> = {},
): UseMutationResult<EndpointResponse<E>, Error, EndpointInput<E>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => api.call(endpoint, input),
    async onSuccess(response, input) {
      await onSuccess?.(response, input);
      void invalidateEndpoints(queryClient, invalidates);
    },
    onError(error) {
      if (!hasInlineError) showErrorToast(error);
      // A conflict means that the screen was showing outdated data.
      if (getRejection(error)?.status === 409) void invalidateEndpoints(queryClient, invalidates);
    },
  });
}
