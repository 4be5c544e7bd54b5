import { type Attempt, examsApi } from '@sonbit/contract/exams';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { getOutbox } from '@/lib/outbox/outbox';
import { useSession } from '@/lib/session/session-provider';
import { cacheAttempt } from './attempt-cache';

/** The mutation takes the id of the exam. */
export function useStartAttempt(): UseMutationResult<Attempt, Error, string> {
  const session = useSession();
  return useMutation({
    async mutationFn(id) {
      // The server unlocks the exam only once it has the lessons that were completed on this device.
      await getOutbox(session).flush();
      return session.api.call(examsApi.startAttempt, { params: { id } });
    },
    onSuccess: (attempt) => cacheAttempt(session.queryClient, attempt),
  });
}
