import { examsApi, type OpenAttempt } from '@sonbit/contract/exams';
import type { Answer } from '@sonbit/contract/questions';
import { getQueryKey, invalidateEndpoints } from '@/lib/api/query-keys';
import { getRejection, isPermanentFailure } from '@/lib/api/request-error';
import { queueWrite } from '@/lib/outbox/outbox';
import type { OutboxKind } from '@/lib/outbox/outbox-kind';
import { useOutboxEntry } from '@/lib/outbox/use-outbox';
import { useSession } from '@/lib/session/session-provider';
import { showErrorToast } from '@/lib/toast';
import { type AnswerChanges, getLateAnswers } from './late-answers';

function mergeChanges(earlier: AnswerChanges, later: AnswerChanges): AnswerChanges {
  return later.map((answer, index) => answer ?? earlier[index] ?? null);
}

export const answersKind: OutboxKind<AnswerChanges> = {
  name: 'answers',
  version: 1,
  mergePayloads: mergeChanges,
  async sendPayload(session, id, changes) {
    const { api, queryClient } = session;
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
      if (getRejection(error)?.code === 'attempt_closed')
        await getLateAnswers(session).updateEntry(id, (earlier = []) => mergeChanges(earlier, changes));
      // The attempt has ended, so the screen must show its result.
      if (isPermanentFailure(error)) void invalidateEndpoints(queryClient, [examsApi.getAttempt]);
      throw error;
    }
  },
};

interface AttemptAnswers {
  /** The server's answers with this device's unsaved choices applied. */
  answers: Answer[];
  isAnswerSaved(questionIndex: number): boolean;
  chooseAnswer(questionIndex: number, answer: Answer): void;
}

export function useAttemptAnswers(attempt: OpenAttempt): AttemptAnswers {
  const session = useSession();
  const unsavedChanges = useOutboxEntry(answersKind, attempt.id)?.payload;
  // The cache is current when the outbox empties, whereas `attempt` updates one tick later.
  const savedAnswers = (
    session.queryClient.getQueryData(getQueryKey(examsApi.getAttempt, { params: { id: attempt.id } })) ??
    attempt
  ).answers;
  return {
    answers: savedAnswers.map((savedAnswer, index) => unsavedChanges?.[index] ?? savedAnswer),
    isAnswerSaved: (questionIndex) => (unsavedChanges?.[questionIndex] ?? null) === null,
    chooseAnswer(questionIndex, answer) {
      const changes = savedAnswers.map((_, index) => (index === questionIndex ? answer : null));
      queueWrite(session, answersKind, attempt.id, changes).catch(showErrorToast);
    },
  };
}
