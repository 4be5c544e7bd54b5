import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gte, inArray, lte, or, type SQL, sql, sum } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { selectValue, toScalar } from '../../database/subqueries';
import { accounts, organizations } from '../auth/tables';
import { buildCountedCondition, selectCourseCountsFrom } from '../catalog/assignments';
import { courseCompletions, courseLessons, courses, studySessions } from '../catalog/tables';
import { issueCertificates } from '../certificates/issue-certificates';
import { certificates } from '../certificates/tables';
import type { AttemptRow } from './tables';

// The app reports the last seconds of a lesson or an exam after its completion, when its screen closes.
const LATE_REPORT_WINDOW_MINUTES = 2;

const COUNTS_FROM = selectCourseCountsFrom(courseCompletions.accountId, courseCompletions.courseId);

const LESSON_IDS = selectValue(courseLessons.materialId)
  .from(courseLessons)
  .where(eq(courseLessons.courseId, courseCompletions.courseId));

/** The time that counts for a new completion: on the course's lessons, practice and exam. */
const STUDY_SECONDS: SQL<number | null> = toScalar(
  selectValue(sum(studySessions.seconds))
    .from(studySessions)
    .where(
      and(
        eq(studySessions.accountId, courseCompletions.accountId),
        or(
          eq(studySessions.courseId, courseCompletions.courseId),
          inArray(studySessions.materialId, LESSON_IDS),
        ),
        buildCountedCondition(studySessions.reportedAt, COUNTS_FROM),
      ),
    ),
).mapWith(Number);

export async function issueCourseCertificates(
  tx: Executor,
  completionIds: string[],
  now: Date,
): Promise<void> {
  const rows = await tx
    .select({
      completionId: courseCompletions.id,
      accountId: courseCompletions.accountId,
      holderName: accounts.displayName,
      title: courseCompletions.title,
      issuer: organizations.name,
      earnedAt: courseCompletions.completedAt,
      durationSec: STUDY_SECONDS,
      score: courseCompletions.score,
    })
    .from(courseCompletions)
    .innerJoin(accounts, eq(accounts.id, courseCompletions.accountId))
    .innerJoin(courses, eq(courses.id, courseCompletions.courseId))
    .leftJoin(organizations, eq(organizations.id, courses.orgId))
    .where(equalsAny(courseCompletions.id, completionIds));
  await issueCertificates(
    tx,
    now,
    rows.map((row) => ({ ...row, kind: 'course', issuer: row.issuer ?? undefined })),
  );
}

/** Recounts the study time of the account's certificates that were issued moments before a study report. */
export async function addLateStudyTime(tx: Executor, accountId: string, now: Date): Promise<void> {
  await tx
    .update(certificates)
    .set({ durationSec: sql`greatest(${certificates.durationSec}, ${STUDY_SECONDS})` })
    .from(courseCompletions)
    .where(
      and(
        eq(courseCompletions.id, certificates.completionId),
        eq(certificates.accountId, accountId),
        gte(certificates.issuedAt, subMinutes(now, LATE_REPORT_WINDOW_MINUTES)),
      ),
    );
}

/** Selects the certificate of the latest completion that satisfies `condition`. */
export function selectCourseCertificateId(condition: SQL | undefined): SQL<string | null> {
  return toScalar(
    selectValue(certificates.id)
      .from(courseCompletions)
      .innerJoin(certificates, eq(certificates.completionId, courseCompletions.id))
      .where(condition)
      .orderBy(desc(courseCompletions.startedAt))
      .limit(1),
  );
}

/** A passed attempt belongs to the latest completion that had started by then, and never to a later renewal. */
export async function findAttemptCertificateId(db: Executor, attempt: AttemptRow): Promise<string | null> {
  if (!attempt.passed) return null;
  const certificateId = selectCourseCertificateId(
    and(
      eq(courseCompletions.accountId, attempt.accountId),
      eq(courseCompletions.courseId, attempt.courseId),
      lte(courseCompletions.startedAt, attempt.startedAt),
    ),
  );
  const [certificate] = await db
    .select({ id: certificates.id })
    .from(certificates)
    .where(eq(certificates.id, certificateId));
  return certificate?.id ?? null;
}
