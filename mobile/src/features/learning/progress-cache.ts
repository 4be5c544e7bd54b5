import {
  type Course,
  type CourseSummary,
  type LearnHome,
  learningApi,
  type Material,
  type MaterialSummary,
  type ProgressUpdate,
} from '@sonbit/contract/learning';
import { computeCompletionPercent } from '@sonbit/contract/learning-rules';
import { mergeRanges } from '@sonbit/contract/video-rules';
import type { QueryClient } from '@tanstack/react-query';
import { getQueryKey } from '@/lib/api/query-keys';
import { getCurrentTime } from '@/lib/clock';

function applyProgress(material: Material, update: ProgressUpdate): Material {
  const initialProgress = {
    completed: false,
    pageIndex: 0,
    positionSec: 0,
    updatedAt: getCurrentTime().toISOString(),
  };
  const playedRanges = mergeRanges([
    ...(material.progress?.playedRanges ?? []),
    ...(update.playedRanges ?? []),
  ]);
  return { ...material, progress: { ...initialProgress, ...material.progress, ...update, playedRanges } };
}

export function updateCachedMaterial(
  queryClient: QueryClient,
  id: string,
  update: ProgressUpdate,
): Material | undefined {
  return queryClient.setQueryData(
    getQueryKey(learningApi.getMaterial, { params: { id } }),
    (material) => material && applyProgress(material, update),
  );
}

function replaceProgress(materials: MaterialSummary[], { id, progress }: MaterialSummary): MaterialSummary[] {
  return materials.map((material) => (material.id === id ? { ...material, progress } : material));
}

function setCompletedCount<Summary extends CourseSummary>(course: Summary, count: number): Summary {
  const lessonCount = course.lessonIds.length;
  const completedLessonCount = Math.min(count, lessonCount);
  return {
    ...course,
    completedLessonCount,
    completionPercent: computeCompletionPercent(completedLessonCount, lessonCount),
  };
}

function applyToCourse(course: Course, lesson: MaterialSummary): Course {
  const lessons = replaceProgress(course.lessons, lesson);
  return setCompletedCount(
    { ...course, lessons },
    lessons.filter(({ progress }) => progress?.completed).length,
  );
}

function applyToHome(home: LearnHome, lesson: MaterialSummary, isNewCompletion: boolean): LearnHome {
  const otherLessons = home.continue.filter(({ id }) => id !== lesson.id);
  return {
    ...home,
    continue: lesson.progress?.completed ? otherLessons : [lesson, ...otherLessons],
    materials: replaceProgress(home.materials, lesson),
    courses: home.courses.map((course) =>
      isNewCompletion && course.lessonIds.includes(lesson.id)
        ? setCompletedCount(course, course.completedLessonCount + 1)
        : course,
    ),
  };
}

/** Shows `update` in the material, its courses and Learn home, offline too. Only the server unlocks an exam. */
export function cacheLocalProgress(queryClient: QueryClient, id: string, update: ProgressUpdate): void {
  const previous = queryClient.getQueryData(getQueryKey(learningApi.getMaterial, { params: { id } }));
  const material = updateCachedMaterial(queryClient, id, update);
  if (!material) return;
  const { body, ...lesson } = material;
  const isNewCompletion = update.completed === true && !previous?.progress?.completed;

  queryClient.setQueriesData<Course>({ queryKey: [learningApi.getCourse.path] }, (course) =>
    course?.lessonIds.includes(id) ? applyToCourse(course, lesson) : undefined,
  );
  queryClient.setQueryData(
    getQueryKey(learningApi.getHome, {}),
    (home) => home && applyToHome(home, lesson, isNewCompletion),
  );
}
