import type { ReportRow } from '@sonbit/contract/admin-reports';
import { getServiceDate } from '@sonbit/contract/dates';
import { and, eq, isNotNull, isNull, not, or, type SQL, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { accounts, organizations } from '../../modules/auth/tables';
import { assignees, assignments, courses, materials } from '../../modules/catalog/tables';
import { certificates } from '../../modules/certificates/tables';
import { closeExpiredAttempts } from '../../modules/exams/attempt-reads';
import { examAttempts } from '../../modules/exams/tables';
import { formatServiceTime } from '../service-time';
import { ATTEMPT_COUNT, BEST_SCORE, HAS_OPENED_LESSON, STUDY_SECONDS } from './completion-columns';
import { buildKeysetPage, defineKeyset, sortTextSchema } from './keyset';
import type { ReportDefinition } from './report-definition';
import { STAFF_COLUMNS } from './staff-columns';

type CompletionsRow = ReportRow<'completions'>;

const keyset = defineKeyset([accounts.authSubject, sortTextSchema], [assignments.key, sortTextSchema]);

// A finished assignment stays in the register after it is withdrawn, as the record of that training.
const IS_LISTED = or(not(assignments.archived), isNotNull(assignees.completedAt));

// A completed course reports what its certificate states, whatever has been imported since.
const TITLE = sql<string>`coalesce(${certificates.title}, ${courses.title}, ${materials.title})`;
const SECONDS = sql`coalesce(
  case when ${certificates.id} is null then ${STUDY_SECONDS} else ${certificates.durationSec} end, 0
)`.mapWith(Number);

/** Someone whose exam ran out of time may have completed the course without opening the app since. */
async function closeAbandonedAttempts(
  { db, clock }: AppContext,
  accountCondition: SQL | undefined,
): Promise<void> {
  const rows = await db
    .selectDistinct({ id: accounts.id })
    .from(examAttempts)
    .innerJoin(accounts, eq(accounts.id, examAttempts.accountId))
    .where(and(isNull(examAttempts.submittedAt), eq(accounts.type, 'staff'), accountCondition));
  const accountIds = rows.map(({ id }) => id);
  await closeExpiredAttempts(db, accountIds, clock.now());
}

function getStatus(completedAt: Date | null, hasStarted: boolean): CompletionsRow['status'] {
  if (completedAt) return 'completed';
  return hasStarted ? 'in-progress' : 'not-started';
}

export const completionsReport: ReportDefinition<CompletionsRow> = {
  filterNames: ['organization', 'group', 'course'],

  async listRows(context, { accountCondition, courseCondition }, { cursor, limit }) {
    if (!cursor) await closeAbandonedAttempts(context, accountCondition);
    const rows = await context.db
      .select({
        sortKey: keyset.sortKey,
        staff: STAFF_COLUMNS,
        assignment: assignments.key,
        title: TITLE,
        dueDate: assignments.dueDate,
        completedAt: assignees.completedAt,
        hasOpenedLesson: HAS_OPENED_LESSON,
        seconds: SECONDS,
        attemptCount: ATTEMPT_COUNT,
        score: sql<number | null>`coalesce(${certificates.score}, ${BEST_SCORE})`,
        certificateNumber: certificates.number,
      })
      .from(accounts)
      .innerJoin(assignees, eq(assignees.accountId, accounts.id))
      .innerJoin(assignments, eq(assignments.id, assignees.assignmentId))
      .innerJoin(organizations, eq(organizations.id, accounts.orgId))
      .leftJoin(courses, eq(courses.id, assignments.courseId))
      .leftJoin(materials, eq(materials.id, assignments.materialId))
      .leftJoin(certificates, eq(certificates.completionId, assignees.completionId))
      .where(and(IS_LISTED, accountCondition, courseCondition, keyset.buildCondition(cursor)))
      .orderBy(...keyset.orderBy)
      .limit(limit + 1);

    const today = getServiceDate(context.clock.now());
    return buildKeysetPage(rows, limit, (row) => ({
      ...row.staff,
      assignment: row.assignment,
      title: row.title,
      dueDate: row.dueDate,
      status: getStatus(row.completedAt, row.hasOpenedLesson || row.seconds > 0),
      overdue: !row.completedAt && row.dueDate !== null && row.dueDate < today,
      completedAt: row.completedAt?.toISOString() ?? null,
      minutes: Math.round(row.seconds / 60),
      seconds: row.seconds,
      attemptCount: row.attemptCount,
      score: row.score,
      certificateNumber: row.certificateNumber,
    }));
  },

  toCells: (row) => ({ ...row, completedAt: row.completedAt && formatServiceTime(row.completedAt) }),
};
