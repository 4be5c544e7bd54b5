import { learningApi, type Material, type ProgressUpdate } from '@sonbit/contract/learning';
import { mergeRanges } from '@sonbit/contract/video-rules';
import { getQueryKey, invalidateEndpoints } from '@/lib/api/query-keys';
import { getCurrentTime } from '@/lib/clock';
import { logFailure } from '@/lib/log';
import { queueWrite } from '@/lib/outbox/outbox';
import type { OutboxKind } from '@/lib/outbox/outbox-kind';
import type { Session } from '@/lib/session/session';
import type { ProgressReport } from './local-progress';
import { cacheLocalProgress } from './progress-cache';

const { getHome, listMaterials, listCourses, getCourse, getStudyProgress, listHistory } = learningApi;
const COMPLETION_READS = [getHome, listMaterials, listCourses, getCourse, getStudyProgress, listHistory];

export const progressKind: OutboxKind<ProgressReport> = {
  name: 'progress',
  version: 2,
  // Version 1 stored only the position in a video, so the seconds before it count as played.
  upgradePayload(storedPayload) {
    const update = storedPayload as ProgressReport;
    return { ...update, playedRanges: mergeRanges([{ start: 0, end: Math.floor(update.positionSec ?? 0) }]) };
  },
  mergePayloads: (queued, next) => ({
    ...queued,
    ...next,
    playedRanges: mergeRanges([...(queued.playedRanges ?? []), ...(next.playedRanges ?? [])]),
  }),
  applyToCache: cacheLocalProgress,
  async sendPayload({ api, queryClient }, id, body) {
    const progress = await api.call(learningApi.saveProgress, { params: { id }, body });
    const material = queryClient.getQueryData(getQueryKey(learningApi.getMaterial, { params: { id } }));
    // The seconds played on another device can complete a video that this report alone does not.
    const isNewCompletion = body.completed || (progress.completed && !material?.progress?.completed);
    cacheLocalProgress(queryClient, id, progress);
    void invalidateEndpoints(queryClient, isNewCompletion ? COMPLETION_READS : [getHome]);
  },
};

/** Records progress on the device, and reports it now or on reconnect. */
export function recordProgress(
  session: Session,
  { id, progress }: Material,
  change: Omit<ProgressUpdate, 'completed' | 'updatedAt'> & { completed?: true },
): void {
  // Never before the progress that it replaces, which the server would treat as the newer one.
  const updatedAtMs = Math.max(getCurrentTime().getTime(), progress ? Date.parse(progress.updatedAt) : 0);
  const update = { ...change, updatedAt: new Date(updatedAtMs).toISOString() };
  queueWrite(session, progressKind, id, update).catch(logFailure('Progress write'));
}
