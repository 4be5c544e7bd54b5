import { type ContinueItem, learningApi } from '@sonbit/contract/learning';
import { CONTINUE_LIMIT } from '@sonbit/contract/learning-rules';
import type { QueryClient } from '@tanstack/react-query';
import { updateCachedPages, updateCachedResponses } from '@/lib/api/cache-updates';
import { getQueryKey } from '@/lib/api/query-keys';
import {
  applyToCourse,
  applyToCourseSummary,
  applyToLesson,
  type LessonReport,
  type ProgressReport,
} from './local-progress';

const { getHome, getMaterial, getCourse, listMaterials, listCourses } = learningApi;

function findNextLesson(queryClient: QueryClient, courseId: string): ContinueItem | undefined {
  const course = queryClient.getQueryData(getQueryKey(getCourse, { params: { id: courseId } }));
  const lesson = course?.lessons.find(({ progress }) => !progress?.completed);
  return lesson && { ...lesson, courseId };
}

function findCachedLesson(queryClient: QueryClient, id: string): ContinueItem | undefined {
  const material = queryClient.getQueryData(getQueryKey(getMaterial, { params: { id } }));
  if (!material) return undefined;
  const { body, ...lesson } = material;
  return lesson;
}

/** Moves a started lesson to the front, and replaces a completed one with the next lesson of its course. */
function applyToContinue(
  queryClient: QueryClient,
  items: ContinueItem[],
  report: LessonReport,
): ContinueItem[] {
  const listedItem = items.find(({ id }) => id === report.materialId);
  const lesson =
    findCachedLesson(queryClient, report.materialId) ?? (listedItem && applyToLesson(listedItem, report));
  if (!lesson?.progress) return items;
  const courseId = report.courseId ?? listedItem?.courseId ?? lesson.courseId;
  const otherItems = items.filter((item) => item !== listedItem);

  if (lesson.progress.completed) {
    const needsNextLesson = courseId !== null && !otherItems.some((item) => item.courseId === courseId);
    const nextLesson = needsNextLesson && findNextLesson(queryClient, courseId);
    return nextLesson ? [nextLesson, ...otherItems.filter(({ id }) => id !== nextLesson.id)] : otherItems;
  }
  if (listedItem?.progress?.updatedAt === lesson.progress.updatedAt)
    return items.map((item) => applyToLesson(item, report));
  const isUnstartedLessonOfCourse = (item: ContinueItem): boolean =>
    item.courseId === courseId && !item.progress;
  return [{ ...lesson, courseId }, ...otherItems.filter((item) => !isUnstartedLessonOfCourse(item))];
}

/** Shows `progress` in every cached response that holds the material, offline too. Idempotent. */
export function cacheLocalProgress(
  queryClient: QueryClient,
  materialId: string,
  progress: ProgressReport,
): void {
  const report = { ...progress, materialId };
  updateCachedResponses(queryClient, getMaterial, (material) => applyToLesson(material, report));
  updateCachedResponses(queryClient, getCourse, (course) => applyToCourse(course, report));
  updateCachedPages(queryClient, listMaterials, (page) => ({
    ...page,
    items: page.items.map((item) => applyToLesson(item, report)),
  }));
  updateCachedPages(queryClient, listCourses, (page) => ({
    ...page,
    items: page.items.map((item) => applyToCourseSummary(item, report)),
  }));
  updateCachedResponses(queryClient, getHome, (home) => ({
    ...home,
    continue: applyToContinue(queryClient, home.continue, report).slice(0, CONTINUE_LIMIT),
    materials: home.materials.map((material) => applyToLesson(material, report)),
    courses: home.courses.map((course) => applyToCourseSummary(course, report)),
  }));
}
