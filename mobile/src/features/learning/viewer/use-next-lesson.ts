import { type Course, learningApi, type Material, type MaterialSummary } from '@sonbit/contract/learning';
import { useLocalSearchParams } from 'expo-router';
import { useApiQuery } from '@/lib/api/use-api-query';

/** Returns the course in which `material` is being taken, and its next lesson or, after the last, a skipped one. */
export function useNextLesson(material: Material | undefined): {
  course?: Course;
  nextLesson?: MaterialSummary;
} {
  const courseId = useLocalSearchParams<{ courseId?: string }>().courseId ?? material?.courseId ?? '';
  const course = useApiQuery(
    learningApi.getCourse,
    { params: { id: courseId } },
    { isEnabled: courseId !== '' },
  ).data;
  if (!course || !material) return {};
  const nextLesson =
    course.lessons[course.lessonIds.indexOf(material.id) + 1] ??
    course.lessons.find(({ id, progress }) => id !== material.id && !progress?.completed);
  return { course, nextLesson };
}
