import { getServiceDate } from '@sonbit/contract/dates';
import { and, eq, exists, gte, isNull, lte, not, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { insertInBatches } from '../../database/batches';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { selectValue } from '../../database/subqueries';
import type { ImportRun } from '../../import/section';
import { accounts } from '../auth/tables';
import { announceAssignments, listUnfinishedAssignees } from './assignment-alerts';
import { runCompletionCheck } from './completion-checks';
import { finishCourseAssignees, finishMaterialAssignees } from './finish-assignees';
import { assignees, assignments } from './tables';

/** Whether the row of `assignments` is for the row of `accounts`. */
const IS_ADDRESSED = and(
  eq(accounts.orgId, assignments.orgId),
  eq(accounts.type, 'staff'),
  or(isNull(assignments.accountId), eq(assignments.accountId, accounts.id)),
  or(isNull(assignments.groupName), sql`lower(${assignments.groupName}) = lower(${accounts.groupName})`),
);

const earlierAssignees = alias(assignees, 'earlier_assignees');
const earlierAssignments = alias(assignments, 'earlier_assignments');

const HAS_FINISHED_EARLIER_ASSIGNMENT = exists(
  selectValue(earlierAssignments.id)
    .from(earlierAssignees)
    .innerJoin(earlierAssignments, eq(earlierAssignments.id, earlierAssignees.assignmentId))
    .where(
      and(
        eq(earlierAssignees.accountId, accounts.id),
        lte(earlierAssignees.completedAt, assignments.assignedAt),
        or(
          eq(earlierAssignments.courseId, assignments.courseId),
          eq(earlierAssignments.materialId, assignments.materialId),
        ),
      ),
    ),
).mapWith(Boolean);

/** A finished assignee stays, as the record of that person's training. */
async function removeUnaddressedAssignees(tx: Executor, assignmentIds: string[]): Promise<void> {
  const addressedAccount = selectValue(accounts.id)
    .from(assignments)
    .innerJoin(accounts, IS_ADDRESSED)
    .where(and(eq(assignments.id, assignees.assignmentId), eq(accounts.id, assignees.accountId)));
  await tx
    .delete(assignees)
    .where(
      and(
        equalsAny(assignees.assignmentId, assignmentIds),
        isNull(assignees.completedAt),
        notExists(addressedAccount),
      ),
    );
}

async function addMissingAssignees(tx: Executor, assignmentIds: string[]): Promise<void> {
  const rows = await tx
    .select({
      assignmentId: assignments.id,
      accountId: accounts.id,
      assignedAt: assignments.assignedAt,
      isRenewal: HAS_FINISHED_EARLIER_ASSIGNMENT,
    })
    .from(assignments)
    .innerJoin(accounts, IS_ADDRESSED)
    .leftJoin(
      assignees,
      and(eq(assignees.assignmentId, assignments.id), eq(assignees.accountId, accounts.id)),
    )
    .where(
      and(equalsAny(assignments.id, assignmentIds), not(accounts.disabled), isNull(assignees.accountId)),
    );
  await insertInBatches(
    tx,
    assignees,
    rows.map(({ assignedAt, isRenewal, ...ids }) => ({ ...ids, renewedAt: isRenewal ? assignedAt : null })),
  );
}

/** Gives each assignment to exactly the staff that it is for, and counts their earlier completions. */
export async function updateAssignees(run: ImportRun, assignmentIds: string[]): Promise<void> {
  if (assignmentIds.length === 0) return;
  await removeUnaddressedAssignees(run.tx, assignmentIds);
  await addMissingAssignees(run.tx, assignmentIds);
  const scope = equalsAny(assignments.id, assignmentIds);
  await runCompletionCheck(run, async (tx) => {
    await finishCourseAssignees(tx, scope);
    await finishMaterialAssignees(tx, scope);
  });
}

/** Call after staff are hired or change groups. An assignment that is past its due date keeps its people. */
export async function applyOpenAssignments(run: ImportRun, orgIds: string[]): Promise<void> {
  const openAssignments = await run.tx
    .select({ id: assignments.id })
    .from(assignments)
    .where(
      and(
        equalsAny(assignments.orgId, orgIds),
        isNull(assignments.accountId),
        not(assignments.archived),
        or(isNull(assignments.dueDate), gte(assignments.dueDate, getServiceDate(run.now))),
      ),
    );
  const assignmentIds = openAssignments.map(({ id }) => id);
  const scope = equalsAny(assignments.id, assignmentIds);
  const previousAssignees = await listUnfinishedAssignees(run.tx, scope);
  await updateAssignees(run, assignmentIds);
  await announceAssignments(run, scope, previousAssignees);
}
