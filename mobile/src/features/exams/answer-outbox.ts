import { examsApi, type OpenAttempt } from '@sonbit/contract/exams';
import { useStore } from 'zustand';
import { getQueryKey, invalidateEndpoints } from '@/lib/api/query-keys';
import { isPermanentFailure } from '@/lib/api/request-error';
import { defineSessionService } from '@/lib/session/session';
import { useSession } from '@/lib/session/session-provider';
import { createOutbox } from '@/lib/storage/outbox';
import { showErrorToast } from '@/lib/toast';

/** One entry per question. Null keeps the server's answer, which another device may have chosen. */
type AnswerChanges = (number | null)[];

export const getAnswerOutbox = defineSessionService(({ api, storage, queryClient }) =>
  createOutbox<AnswerChanges>({
    storage: storage.state,
    keyPrefix: 'answers/',
    async sendEntry(id, changes) {
      const queryKey = getQueryKey(examsApi.getAttempt, { params: { id } });
      try {
        const { answers } = await api.call(examsApi.saveAnswers, {
          params: { id },
          body: { answers: changes },
        });
        // A read that started before this write would bring back older answers.
        await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data !== undefined });
        queryClient.setQueryData(queryKey, (attempt) => attempt && { ...attempt, answers });
      } catch (error) {
        // The attempt has ended, so the screen must show its result.
        if (isPermanentFailure(error)) void invalidateEndpoints(queryClient, [examsApi.getAttempt]);
        throw error;
      }
    },
  }),
);

interface AttemptAnswers {
  /** The server's answers with this device's unsaved choices applied. */
  answers: number[];
  isAnswerSaved(questionIndex: number): boolean;
  chooseAnswer(questionIndex: number, optionIndex: number): void;
}

export function useAttemptAnswers(attempt: OpenAttempt): AttemptAnswers {
  const session = useSession();
  const outbox = getAnswerOutbox(session);
  const unsavedChanges = useStore(outbox.store, (entries) => entries[attempt.id]);
  // The cache is current when the outbox empties, whereas `attempt` updates one tick later.
  const savedAnswers = (
    session.queryClient.getQueryData(getQueryKey(examsApi.getAttempt, { params: { id: attempt.id } })) ??
    attempt
  ).answers;
  return {
    answers: savedAnswers.map((savedAnswer, index) => unsavedChanges?.[index] ?? savedAnswer),
    isAnswerSaved: (questionIndex) => (unsavedChanges?.[questionIndex] ?? null) === null,
    chooseAnswer(questionIndex, optionIndex) {
      const addChoice = (changes: AnswerChanges = []): AnswerChanges =>
        savedAnswers.map((_, index) => (index === questionIndex ? optionIndex : (changes[index] ?? null)));
      outbox.updateEntry(attempt.id, addChoice).then(outbox.flush, showErrorToast);
    },
  };
}
