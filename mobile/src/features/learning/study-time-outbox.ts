import { learningApi, type StudyReport } from '@sonbit/contract/learning';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { defineSessionService } from '@/lib/session/session';
import { createOutbox } from '@/lib/storage/outbox';

export const getStudyTimeOutbox = defineSessionService(({ api, storage, queryClient }) =>
  createOutbox<StudyReport>({
    storage: storage.state,
    keyPrefix: 'study-time/',
    async sendEntry(id, report) {
      await api.call(learningApi.reportStudyTime, { body: { ...report, id } });
      void invalidateEndpoints(queryClient, [learningApi.getHome, learningApi.getStudyProgress]);
    },
  }),
);
