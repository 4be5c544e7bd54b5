import { learningApi, type Material, type ProgressUpdate } from '@sonbit/contract/learning';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { getCurrentTime } from '@/lib/clock';
import { logFailure } from '@/lib/log';
import { defineSessionService, type Session } from '@/lib/session/session';
import { createOutbox } from '@/lib/storage/outbox';
import { cacheLocalProgress, updateCachedMaterial } from './progress-cache';

const { getHome, listMaterials, listCourses, getCourse, getStudyProgress, listHistory } = learningApi;
const POSITION_READS = [getHome, listMaterials];
const COMPLETION_READS = [...POSITION_READS, listCourses, getCourse, getStudyProgress, listHistory];

export const getProgressOutbox = defineSessionService(({ api, storage, queryClient }) =>
  createOutbox<ProgressUpdate>({
    storage: storage.state,
    keyPrefix: 'progress/',
    async sendEntry(id, body) {
      const progress = await api.call(learningApi.saveProgress, { params: { id }, body });
      updateCachedMaterial(queryClient, id, progress);
      void invalidateEndpoints(queryClient, body.completed ? COMPLETION_READS : POSITION_READS);
    },
  }),
);

/** Records progress on the device, and reports it now or on reconnect. */
export function recordProgress(
  session: Session,
  { id, progress }: Material,
  change: { completed?: true; pageIndex?: number; positionSec?: number },
): void {
  // Never before the progress that it replaces, which the server would treat as the newer one.
  const updatedAtMs = Math.max(getCurrentTime().getTime(), progress ? Date.parse(progress.updatedAt) : 0);
  const update = { ...change, updatedAt: new Date(updatedAtMs).toISOString() };
  cacheLocalProgress(session.queryClient, id, update);

  const outbox = getProgressOutbox(session);
  outbox
    .updateEntry(id, (queued) => ({ ...queued, ...update }))
    .then(outbox.flush, logFailure('Progress write'));
}
