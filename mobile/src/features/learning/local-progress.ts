import type {
  Assignment,
  Course,
  CourseSummary,
  LessonProgress,
  MaterialSummary,
  ProgressUpdate,
} from '@sonbit/contract/learning';
import { computeCompletionPercent, isCounted } from '@sonbit/contract/learning-rules';
import { mergeRanges } from '@sonbit/contract/video-rules';

// What the server will answer once it has a report. Applying the same report again changes nothing.

export type ProgressReport = ProgressUpdate & { updatedAt: string };
export type LessonReport = ProgressReport & { materialId: string };

function mergeProgress(stored: LessonProgress | null, report: ProgressReport): LessonProgress {
  const current = stored ?? {
    completed: false,
    pageIndex: 0,
    positionSec: 0,
    playedRanges: [],
    updatedAt: report.updatedAt,
  };
  const position = Date.parse(report.updatedAt) >= Date.parse(current.updatedAt) && {
    pageIndex: report.pageIndex ?? current.pageIndex,
    positionSec: report.positionSec ?? current.positionSec,
    updatedAt: report.updatedAt,
  };
  return {
    ...current,
    ...position,
    completed: current.completed || report.completed === true,
    playedRanges: mergeRanges([...current.playedRanges, ...(report.playedRanges ?? [])]),
  };
}

function countsFor({ assignment }: { assignment: Assignment | null }, report: ProgressReport): boolean {
  return isCounted(report.updatedAt, assignment?.countsFrom);
}

export function applyToLesson<Lesson extends MaterialSummary>(lesson: Lesson, report: LessonReport): Lesson {
  if (lesson.id !== report.materialId || !countsFor(lesson, report)) return lesson;
  return { ...lesson, progress: mergeProgress(lesson.progress, report) };
}

export function applyToCourseSummary<Summary extends CourseSummary>(
  course: Summary,
  report: LessonReport,
): Summary {
  if (!report.completed || !countsFor(course, report)) return course;
  const completedLessonIds = course.lessonIds.filter(
    (id) => id === report.materialId || course.completedLessonIds.includes(id),
  );
  return {
    ...course,
    completedLessonIds,
    completedLessonCount: completedLessonIds.length,
    completionPercent: computeCompletionPercent(completedLessonIds.length, course.lessonIds.length),
  };
}

export function applyToCourse(course: Course, report: LessonReport): Course {
  if (!countsFor(course, report)) return course;
  const updated = applyToCourseSummary(course, report);
  return {
    ...updated,
    lessons: course.lessons.map((lesson) => applyToLesson(lesson, report)),
    exam: course.exam && { ...course.exam, unlocked: updated.completionPercent === 100 },
  };
}
