import { type Attempt, examsApi } from '@sonbit/contract/exams';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { getQueryKey } from '@/lib/api/query-keys';
import { RequestError } from '@/lib/api/request-error';
import { isDeviceOnline } from '@/lib/connectivity';
import { findEntry, getOutbox } from '@/lib/outbox/outbox';
import { useSession } from '@/lib/session/session-provider';
import { answersKind } from './answer-outbox';
import { cacheAttempt } from './attempt-cache';
import { getSecondsLeft } from './countdown';

export function useSubmitAttempt(id: string): UseMutationResult<Attempt, Error, 'user' | 'time-up'> {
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
        if (attempt.deadline && getSecondsLeft(attempt.deadline) > 1) return attempt;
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
