import type { Endpoint, EndpointInput, EndpointResponse } from '@sonbit/contract/endpoint';
import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { showErrorToast } from '../toast';
import { useApi } from './api-provider';
import { invalidateEndpoints } from './query-keys';
import { getRejection, isConnectionFailure, isOutcomeUnknown } from './request-error';

/** For a write that the server rejects when it is repeated, as by Retry after a lost response. */
interface LostResponseRecovery<E extends Endpoint> {
  /** The error code of a repeated request. */
  repeatCode: string;
  /** Resolves to the response if the earlier request took effect, and rejects if it did not. */
  recoverResponse(input: EndpointInput<E>): Promise<EndpointResponse<E>>;
}

interface MutationOptions<E extends Endpoint> {
  /** Read endpoints whose responses this write changes. */
  invalidates?: Endpoint[];
  /** Set by forms that render `error` themselves. Otherwise a failure shows as a toast. */
  hasInlineError?: boolean;
  lostResponse?: LostResponseRecovery<E>;
  onSuccess?(response: EndpointResponse<E>, input: EndpointInput<E>): unknown;
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], hasInlineError = false, lostResponse, onSuccess }: MutationOptions<E> = {},
): UseMutationResult<EndpointResponse<E>, Error, EndpointInput<E>> {
  const api = useApi();
  const queryClient = useQueryClient();
  const hasLostResponse = useRef(false);

  async function sendRequest(input: EndpointInput<E>): Promise<EndpointResponse<E>> {
    try {
      return await api.call(endpoint, input);
    } catch (error) {
      if (isOutcomeUnknown(error)) hasLostResponse.current = true;
      const isRepeat =
        lostResponse && hasLostResponse.current && getRejection(error)?.code === lostResponse.repeatCode;
      if (!isRepeat) throw error;
      return lostResponse.recoverResponse(input).catch((recoveryError: unknown) => {
        throw isConnectionFailure(recoveryError) ? recoveryError : error;
      });
    }
  }

  return useMutation({
    mutationFn: sendRequest,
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
