import type { Assignment, CourseSummary } from '@sonbit/contract/learning';
import { useTranslation } from 'react-i18next';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import type { Tone } from '@/theme/palettes';

interface AssignmentStatus {
  label: string;
  tone: Tone;
}

/** Returns null once every lesson is complete and the exam, if there is one, is passed. */
export function getOpenAssignment(course: CourseSummary): Assignment | null {
  const isFinished = course.completionPercent === 100 && (!course.examId || course.examPassed);
  return isFinished ? null : course.assignment;
}

/** "Assigned", "Due Jan 20" or "Overdue · Jan 7". */
export function useAssignmentStatus(assignment: Assignment | null): AssignmentStatus | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (!assignment) return null;
  if (!assignment.dueDate) return { tone: 'violet', label: t('learning.assigned') };
  const date = formatDate(assignment.dueDate);
  return assignment.dueDate < getServiceToday()
    ? { tone: 'danger', label: t('learning.overdue', { date }) }
    : { tone: 'violet', label: t('learning.due', { date }) };
}
