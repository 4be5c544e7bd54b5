import {
  type Course,
  type LessonProgress,
  learningApi,
  type Material,
  type ProgressUpdate,
} from '@sonbit/contract/learning';
import { computeCompletionPercent } from '@sonbit/contract/learning-rules';
import type { QueryClient } from '@tanstack/react-query';
import { getQueryKey, invalidateEndpoints } from '@/lib/api/query-keys';
import { getCurrentTime } from '@/lib/clock';
import { logFailure } from '@/lib/log';
import { defineSessionService, type Session } from '@/lib/session/session';
import { createOutbox } from '@/lib/storage/outbox';

const { getHome, listMaterials, listCourses, getCourse, getStudyProgress, listHistory } = learningApi;
const POSITION_READS = [getHome, listMaterials];
const COMPLETION_READS = [...POSITION_READS, listCourses, getCourse, getStudyProgress, listHistory];

export function applyProgress(material: Material, update: ProgressUpdate): Material {
  const initialProgress = {
    completed: false,
    pageIndex: 0,
    positionSec: 0,
    updatedAt: getCurrentTime().toISOString(),
  };
  return { ...material, progress: { ...initialProgress, ...material.progress, ...update } };
}

function updateCachedMaterial(
  queryClient: QueryClient,
  id: string,
  update: ProgressUpdate,
): Material | undefined {
  return queryClient.setQueryData(
    getQueryKey(learningApi.getMaterial, { params: { id } }),
    (material) => material && applyProgress(material, update),
  );
}

/** Applies a lesson's progress to cached courses, so that it shows offline. Only the server unlocks an exam. */
function updateCachedCourses(queryClient: QueryClient, materialId: string, progress: LessonProgress): void {
  queryClient.setQueriesData<Course>({ queryKey: [getCourse.path] }, (course) => {
    if (!course?.lessonIds.includes(materialId)) return undefined;
    const lessons = course.lessons.map((lesson) =>
      lesson.id === materialId ? { ...lesson, progress } : lesson,
    );
    const completedLessonCount = lessons.filter((lesson) => lesson.progress?.completed).length;
    return {
      ...course,
      lessons,
      completedLessonCount,
      completionPercent: computeCompletionPercent(completedLessonCount, lessons.length),
    };
  });
}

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
  const material = updateCachedMaterial(session.queryClient, id, update);
  if (change.completed && material?.progress) updateCachedCourses(session.queryClient, id, material.progress);

  const outbox = getProgressOutbox(session);
  outbox
    .updateEntry(id, (queued) => ({ ...queued, ...update }))
    .then(outbox.flush, logFailure('Progress write'));
}
