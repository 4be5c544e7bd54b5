import { type NewPracticeAnswer, practiceApi } from '@sonbit/contract/practice';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import type { OutboxKind } from '@/lib/outbox/outbox-kind';

/** Keyed by the answer's id. The screen marks an answer by itself, and never waits for this write. */
export const practiceAnswerKind: OutboxKind<Omit<NewPracticeAnswer, 'id'>> = {
  name: 'practice-answer',
  version: 1,
  async sendPayload({ api, queryClient }, id, answer) {
    await api.call(practiceApi.saveAnswer, { body: { ...answer, id } });
    void invalidateEndpoints(queryClient, [practiceApi.getTopics, practiceApi.getWeakestTopic]);
  },
};
