import { learningApi, type StudyReport } from '@sonbit/contract/learning';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import type { OutboxKind } from '@/lib/outbox/outbox-kind';

export const studyTimeKind: OutboxKind<StudyReport> = {
  name: 'study-time',
  version: 1,
  // A certificate states the time that the server has when the last lesson's completion arrives.
  priority: 1,
  async sendPayload({ api, queryClient }, id, report) {
    await api.call(learningApi.reportStudyTime, { body: { ...report, id } });
    void invalidateEndpoints(queryClient, [learningApi.getHome, learningApi.getStudyProgress]);
  },
};
