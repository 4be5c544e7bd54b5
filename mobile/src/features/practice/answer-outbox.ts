import { type NewPracticeAnswer, practiceApi } from '@sonbit/contract/practice';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import type { OutboxKind } from '@/lib/outbox/outbox-kind';

/**
 * The unsent answers to one question, oldest first, keyed by its id. They share an entry because the server
 * counts the answer that arrives last, and a failed entry does not delay later ones.
 */
export const practiceAnswerKind: OutboxKind<Omit<NewPracticeAnswer, 'questionId'>[]> = {
  name: 'practice-answer',
  version: 1,
  mergePayloads: (queued, next) => [...queued, ...next],
  async sendPayload({ api, queryClient }, questionId, answers) {
    for (const answer of answers) await api.call(practiceApi.saveAnswer, { body: { ...answer, questionId } });
    void invalidateEndpoints(queryClient, [practiceApi.getTopics, practiceApi.getWeakestTopic]);
  },
};
