import { type Attempt, examsApi } from '@sonbit/contract/exams';
import { type CourseSummary, learningApi } from '@sonbit/contract/learning';
import { isCounted } from '@sonbit/contract/learning-rules';
import type { QueryClient } from '@tanstack/react-query';
import { updateCachedPages, updateCachedResponses } from '@/lib/api/cache-updates';
import { getQueryKey } from '@/lib/api/query-keys';

/** Shows the pass wherever the course is cached, so that no screen contradicts another offline. */
function cachePass(queryClient: QueryClient, { courseId, startedAt }: Attempt): void {
  const applyPass = <Summary extends CourseSummary>(course: Summary): Summary =>
    course.id === courseId && isCounted(startedAt, course.assignment?.countsFrom)
      ? { ...course, examPassed: true }
      : course;
  updateCachedResponses(queryClient, learningApi.getCourse, applyPass);
  updateCachedResponses(queryClient, learningApi.getHome, (home) => ({
    ...home,
    courses: home.courses.map(applyPass),
  }));
  updateCachedPages(queryClient, learningApi.listCourses, (page) => ({
    ...page,
    items: page.items.map(applyPass),
  }));
}

/** Also updates the course and Learn home, so that they offer Resume after a relaunch without a connection. */
export function cacheAttempt(queryClient: QueryClient, attempt: Attempt): void {
  const { id, courseId, title, deadline } = attempt;
  const isOpen = attempt.status === 'open';
  queryClient.setQueryData(getQueryKey(examsApi.getAttempt, { params: { id } }), attempt);
  queryClient.setQueryData(getQueryKey(learningApi.getCourse, { params: { id: courseId } }), (course) =>
    course?.exam ? { ...course, exam: { ...course.exam, openAttemptId: isOpen ? id : null } } : undefined,
  );
  updateCachedResponses(queryClient, learningApi.getHome, (home) => {
    const otherAttempts = home.openAttempts.filter((other) => other.id !== id);
    return {
      ...home,
      openAttempts: isOpen ? [{ id, courseId, title, deadline }, ...otherAttempts] : otherAttempts,
    };
  });
  if (attempt.passed) cachePass(queryClient, attempt);
}
