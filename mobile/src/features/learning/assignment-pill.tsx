import type { Assignment, CourseSummary } from '@sonbit/contract/learning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/pill';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';

/** A course's assignment is fulfilled once every lesson is complete and the exam, if there is one, is passed. */
export function getOpenAssignment({
  assignment,
  completionPercent,
  examId,
  examPassed,
}: CourseSummary): Assignment | null {
  return completionPercent === 100 && (!examId || examPassed) ? null : assignment;
}

/** The due date of an unfinished assignment. */
export function AssignmentPill({ assignment: { dueDate } }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (!dueDate) return <Pill tone="violet" label={t('learning.assigned')} />;
  const isOverdue = dueDate < getServiceToday();
  return (
    <Pill
      tone={isOverdue ? 'danger' : 'violet'}
      label={t(isOverdue ? 'learning.overdue' : 'learning.due', { date: formatDate(dueDate) })}
    />
  );
}
