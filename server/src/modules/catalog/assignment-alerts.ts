import type { IsoDate } from '@sonbit/contract/dates';
import { and, eq, exists, isNotNull, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { selectValue } from '../../database/subqueries';
import type { ImportRun } from '../../import/section';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import { assignees, assignments, courseCompletions, courses, lessonProgress, materials } from './tables';

interface UnfinishedAssignee {
  assignmentId: string;
  accountId: string;
  isCourse: boolean;
  itemId: string;
  title: string;
  dueDate: IsoDate | null;
  hasCompletedBefore: boolean;
}

const HAS_COMPLETED_COURSE = exists(
  selectValue(courseCompletions.id)
    .from(courseCompletions)
    .where(
      and(eq(courseCompletions.accountId, assignees.accountId), eq(courseCompletions.courseId, courses.id)),
    ),
);

export function listUnfinishedAssignees(tx: Executor, scope: SQL | undefined): Promise<UnfinishedAssignee[]> {
  return tx
    .select({
      assignmentId: assignees.assignmentId,
      accountId: assignees.accountId,
      isCourse: isNotNull(courses.id).mapWith(Boolean),
      itemId: sql`coalesce(${courses.id}, ${materials.id})`.mapWith(String),
      title: sql`coalesce(${courses.title}, ${materials.title})`.mapWith(String),
      dueDate: assignments.dueDate,
      hasCompletedBefore: sql`${HAS_COMPLETED_COURSE} or ${isNotNull(lessonProgress.completedAt)}`.mapWith(
        Boolean,
      ),
    })
    .from(assignees)
    .innerJoin(assignments, eq(assignments.id, assignees.assignmentId))
    .leftJoin(courses, eq(courses.id, assignments.courseId))
    .leftJoin(materials, eq(materials.id, assignments.materialId))
    .leftJoin(
      lessonProgress,
      and(eq(lessonProgress.accountId, assignees.accountId), eq(lessonProgress.materialId, materials.id)),
    )
    .where(and(scope, not(assignments.archived), isNull(assignees.completedAt)));
}

function serializeAssignee({ assignmentId, accountId, itemId }: UnfinishedAssignee): string {
  return `${assignmentId}/${accountId}/${itemId}`;
}

function buildAlert(
  { accountId, isCourse, itemId, title, dueDate }: UnfinishedAssignee,
  kind: NewAlert['kind'],
): NewAlert {
  return {
    accountId,
    kind,
    body: title,
    dates: dueDate ? { type: 'due', date: dueDate } : undefined,
    targetRoute: `/${isCourse ? 'courses' : 'materials'}/${itemId}`,
  };
}

/**
 * Alerts the people within `scope` who have something new to do, or a new due date for it.
 * `previousAssignees` is what `listUnfinishedAssignees` returned before the change.
 */
export async function announceAssignments(
  run: ImportRun,
  scope: SQL | undefined,
  previousAssignees: UnfinishedAssignee[],
): Promise<void> {
  const previousDueDates = new Map(previousAssignees.map((row) => [serializeAssignee(row), row.dueDate]));
  const alerts: NewAlert[] = [];
  const restartingAccountIds = new Set<string>();
  for (const assignee of await listUnfinishedAssignees(run.tx, scope)) {
    const previousDueDate = previousDueDates.get(serializeAssignee(assignee));
    if (previousDueDate === undefined) {
      alerts.push(buildAlert(assignee, assignee.isCourse ? 'course_assigned' : 'material_assigned'));
      if (assignee.hasCompletedBefore) restartingAccountIds.add(assignee.accountId);
    } else if (previousDueDate !== assignee.dueDate) {
      alerts.push(buildAlert(assignee, 'due_date_changed'));
    }
  }
  await createAlerts(run.tx, run.now, alerts);
  run.reportEffect('people who start again', restartingAccountIds.size);
}
