import { isDeepStrictEqual } from 'node:util';
import { and, eq, isNotNull } from 'drizzle-orm';
import { equalsAny } from '../../database/queries';
import type { ImportRun, ImportSection } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { accounts } from '../auth/tables';
import { announceAssignments, listUnfinishedAssignees } from '../catalog/assignment-alerts';
import { runCompletionCheck } from '../catalog/completion-checks';
import { reopenOutdatedAssignees } from '../catalog/finish-assignees';
import { updateAssignees } from '../catalog/import-assignees';
import { assignees, assignments } from '../catalog/tables';
import { closeExpiredAttempts } from '../exams/attempt-reads';
import { recordCourseCompletions } from '../exams/course-completions';
import {
  type AssignmentRecord,
  type AssignmentRow,
  assignmentRowSchema,
  resolveAssignments,
} from './assignment-rows';

type StoredAssignment = typeof assignments.$inferSelect;
type ImportedAssignment = AssignmentRecord & { id: string; previous: StoredAssignment | undefined };
type Staff = Pick<typeof accounts.$inferSelect, 'id' | 'orgId' | 'groupName'>;

/** Returns the ids of the stored assignments in which the import changed any of `names`. */
function listChangedIds(results: ImportedAssignment[], names: (keyof StoredAssignment)[]): string[] {
  return results
    .filter(({ values, previous }) =>
      names.some(
        (name) => previous && values[name] !== undefined && !isDeepStrictEqual(values[name], previous[name]),
      ),
    )
    .map(({ id }) => id);
}

function warnOfEmptyGroups(run: ImportRun, records: AssignmentRecord[], staff: Staff[]): void {
  const serializeGroup = ({ orgId, groupName }: Partial<Staff>): string =>
    `${orgId}/${groupName?.toLowerCase()}`;
  const staffGroups = new Set(staff.map(serializeGroup));
  for (const { source, values } of records) {
    if (values.groupName && !values.archived && !staffGroups.has(serializeGroup(values)))
      run.reportWarning(source, ['group'], `Nobody is in the group "${values.groupName}" yet`);
  }
}

/** Other content would replace the rows of those who have finished, which are the organization's training record. */
async function rejectFinishedAssignments(
  run: ImportRun,
  results: ImportedAssignment[],
  ids: string[],
): Promise<void> {
  const finishedRows = await run.tx
    .selectDistinct({ id: assignees.assignmentId })
    .from(assignees)
    .where(and(equalsAny(assignees.assignmentId, ids), isNotNull(assignees.completedAt)));
  const finishedIds = new Set(finishedRows.map(({ id }) => id));
  for (const { source, values } of results.filter(({ id }) => finishedIds.has(id))) {
    const message = `People have finished "${values.key}", so it cannot assign other content. Use a new key`;
    run.reportError(source, [values.courseId ? 'course' : 'material'], message);
  }
}

async function applyChanges(run: ImportRun, results: ImportedAssignment[]): Promise<void> {
  const { tx, now } = run;
  const idsWithNewContent = listChangedIds(results, ['courseId', 'materialId']);
  await rejectFinishedAssignments(run, results, idsWithNewContent);
  await tx.delete(assignees).where(equalsAny(assignees.assignmentId, idsWithNewContent));
  await reopenOutdatedAssignees(tx, listChangedIds(results, ['countsFrom']));
  await tx
    .update(assignments)
    .set({ assignedAt: now })
    .where(
      equalsAny(assignments.id, [
        ...idsWithNewContent,
        ...listChangedIds(results, ['accountId', 'groupName', 'archived']),
      ]),
    );

  const activeResults = results.filter(({ values, previous }) => !(values.archived ?? previous?.archived));
  await updateAssignees(
    run,
    activeResults.map(({ id }) => id),
  );
}

export const assignmentsSection: ImportSection<AssignmentRow> = {
  name: 'assignments',
  roles: ['organization'],
  rowSchema: assignmentRowSchema,
  async importRows(run, rows) {
    const records = await resolveAssignments(run, rows);
    const orgIds = [...new Set(records.map(({ values }) => values.orgId))];
    const staff = await run.tx
      .select({ id: accounts.id, orgId: accounts.orgId, groupName: accounts.groupName })
      .from(accounts)
      .where(and(equalsAny(accounts.orgId, orgIds), eq(accounts.type, 'staff')));
    warnOfEmptyGroups(run, records, staff);
    const accountIds = staff.map(({ id }) => id);
    // An attempt that passed at its deadline has finished the earlier assignment, so a new one renews it.
    await closeExpiredAttempts(run.tx, accountIds, run.now);

    const scope = equalsAny(assignments.orgId, orgIds);
    const previousAssignees = await listUnfinishedAssignees(run.tx, scope);
    const results = await upsertRecords(run, assignments, {
      label: 'assignments',
      keyColumns: ['key', 'orgId'],
      records: records.map((record) => ({ ...record, initialValues: { assignedAt: run.now } })),
    });
    // An unchanged row keeps its people, so importing an old file again assigns nothing.
    await applyChanges(
      run,
      results.filter(({ outcome }) => outcome !== 'unchanged'),
    );
    // The study since a past `countsFrom` can be enough, even if the stored completion began earlier.
    const courseIds = records.flatMap(({ values }) => (values.countsFrom && values.courseId) ?? []);
    if (courseIds.length > 0)
      await runCompletionCheck(run, (tx, now) => recordCourseCompletions(tx, { courseIds, accountIds }, now));
    await announceAssignments(run, scope, previousAssignees);
  },
};
