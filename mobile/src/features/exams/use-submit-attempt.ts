import { type Attempt, examsApi } from '@sonbit/contract/exams';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getQueryKey } from '@/lib/api/query-keys';
import { isPermanentFailure, RequestError } from '@/lib/api/request-error';
import { isDeviceOnline, useIsOnline } from '@/lib/connectivity';
import { findEntry, getOutbox } from '@/lib/outbox/outbox';
import { useSession } from '@/lib/session/session-provider';
import { answersKind } from './answer-outbox';
import { cacheAttempt } from './attempt-cache';
import { CLOCK_TOLERANCE_SECONDS, getSecondsLeft } from './countdown';

const RETRY_DELAY_MS = 3000;

type SubmitMutation = UseMutationResult<Attempt, Error, 'user' | 'time-up'>;

export function useSubmitAttempt(id: string): SubmitMutation {
  const session = useSession();
  return useMutation({
    async mutationFn(cause) {
      const outbox = getOutbox(session);
      await outbox.flush();
      // Submitting now would grade the attempt without the answers that are still on this device.
      if (findEntry(await outbox.getEntries(), answersKind, id))
        throw new RequestError(isDeviceOnline() ? 'network' : 'offline');
      if (cause === 'time-up') {
        // This response corrects the clock offset, so a changed device clock cannot end the exam early.
        const attempt = await session.api.call(examsApi.getAttempt, { params: { id } });
        if (attempt.deadline && getSecondsLeft(attempt.deadline) > CLOCK_TOLERANCE_SECONDS) return attempt;
      }
      return session.api.call(examsApi.submitAttempt, { params: { id } });
    },
    async onSuccess(attempt) {
      const queryKey = getQueryKey(examsApi.getAttempt, { params: { id } });
      await session.queryClient.cancelQueries({ queryKey });
      cacheAttempt(session.queryClient, attempt);
    },
  });
}

/** Submits once time is up and there is a connection, and again after each temporary failure. */
export function useAutoSubmit({ mutate, error }: SubmitMutation, isTimeUp: boolean): void {
  const isDue = useIsOnline() && isTimeUp;
  useEffect(() => {
    if (isDue) mutate('time-up');
  }, [isDue, mutate]);
  useEffect(() => {
    if (!isDue || !error || isPermanentFailure(error)) return undefined;
    const timer = setTimeout(() => mutate('time-up'), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDue, error, mutate]);
}
