import { addDaysToDate } from '@sonbit/contract/dates';
import { type Assignment, learningApi } from '@sonbit/contract/learning';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/lib/api/use-api-query';
import type { Reminder } from '@/lib/device';
import { getOpenAssignment } from './assignment-status';

const REMINDER_TIME = '09:00:00';
const EARLY_REMINDER_DAYS = 3;

/** A morning reminder three days before the due date of each unfinished assignment, and one on that day. */
export function useAssignmentReminders(isEnabled: boolean): Reminder[] {
  const { t } = useTranslation();
  // Both lists begin with the unfinished assignments, by due date.
  const courses = useApiList(learningApi.listCourses, { query: {} }, { isEnabled }).data;
  const materials = useApiList(learningApi.listMaterials, { query: {} }, { isEnabled }).data;

  return useMemo(() => {
    if (!isEnabled) return [];
    function buildReminders(body: string, targetRoute: string, assignment: Assignment | null): Reminder[] {
      if (!assignment?.dueDate) return [];
      const { dueDate } = assignment;
      return [
        {
          day: addDaysToDate(dueDate, -EARLY_REMINDER_DAYS),
          title: t('learning.dueInDays', { days: EARLY_REMINDER_DAYS }),
        },
        { day: dueDate, title: t('learning.dueToday') },
      ].map(({ day, title }) => ({
        title,
        body,
        date: new Date(`${day}T${REMINDER_TIME}`),
        target: { targetRoute },
      }));
    }
    return [
      ...(courses ?? []).flatMap((course) =>
        buildReminders(course.title, `/courses/${course.id}`, getOpenAssignment(course)),
      ),
      ...(materials ?? [])
        .filter(({ progress }) => !progress?.completed)
        .flatMap(({ id, title, assignment }) => buildReminders(title, `/materials/${id}`, assignment)),
    ];
  }, [isEnabled, courses, materials, t]);
}
